package api_test

import (
	"net/http"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"

	"hometime/server/internal/config"
	"hometime/server/internal/model"
)

func TestUnknownRouteIsAJSONNotFound(t *testing.T) {
	client := startParallelServer(t).NewClient()

	requireNotFound(t, client.SendUnvalidated(t, http.MethodGet, "/unknown", nil))
	requireNotFound(t, client.SendUnvalidated(t, http.MethodGet, "/passes/", nil))
	requireNotFound(t, client.SendUnvalidated(t, http.MethodPatch, "/passes", nil))
}

func TestErrorMessageFollowsAcceptLanguage(t *testing.T) {
	client := startParallelServer(t).NewClient()

	for acceptLanguage, expectedMessage := range map[string]string{
		"es-MX,es;q=0.9": "Tu sesión se cerró. Inicia sesión de nuevo.",
		"de":             "You are signed out. Sign in again.",
		";;;":            "You are signed out. Sign in again.",
	} {
		response := client.WithHeader("Accept-Language", acceptLanguage).Get(t, "/me")
		assert.Equal(t, expectedMessage, response.RequireError(t, http.StatusUnauthorized, model.ErrorCodeUnauthorized).Message)
	}
}

func TestPanicBecomesA500WithoutItsText(t *testing.T) {
	s := startParallelServer(t)
	s.Router.GET("/panic", func(*gin.Context) { panic("internal detail") })

	response := s.NewClient().SendUnvalidated(t, http.MethodGet, "/panic", nil)

	response.RequireError(t, http.StatusInternalServerError, model.ErrorCodeInternalError)
	assert.NotContains(t, string(response.Body), "internal detail")
}

func TestAuthenticatedResponsesAreNotCacheable(t *testing.T) {
	delegate := startParallelServer(t).SignInDelegate(t, testPhone)

	assert.Equal(t, "no-store", delegate.Get(t, "/passes").Header.Get("Cache-Control"))
}

const allowedOrigin = "https://staff.example.com"

func allowOneOrigin(settings *config.Config) {
	settings.CORSOrigins = []string{allowedOrigin}
}

func TestCORSAllowsOnlyConfiguredOriginsToSendAToken(t *testing.T) {
	client := startParallelServer(t, allowOneOrigin).NewClient().WithHeader("Access-Control-Request-Method", http.MethodGet)

	allowed := client.WithHeader("Origin", allowedOrigin).SendUnvalidated(t, http.MethodOptions, "/me", nil)
	refused := client.WithHeader("Origin", "https://other.example.com").SendUnvalidated(t, http.MethodOptions, "/me", nil)

	assert.Equal(t, allowedOrigin, allowed.Header.Get("Access-Control-Allow-Origin"))
	assert.Contains(t, allowed.Header.Get("Access-Control-Allow-Headers"), "Authorization")
	assert.Empty(t, refused.Header.Get("Access-Control-Allow-Origin"))
}

func TestCORSDoesNotRefuseTheWebSocketOfAPhone(t *testing.T) {
	delegate := startParallelServer(t, allowOneOrigin).SignInDelegate(t, testPhone)

	socket := delegate.WithHeader("Origin", "https://hometime.example.com:443").DialSocket(t)

	assert.Equal(t, model.EventTypeReady, socket.ReadEvent(t).Type)
}
