package api

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"hometime/server/internal/i18n"
	"hometime/server/internal/model"
)

// Keys of the values that middleware stores in a gin.Context.
const (
	requestTimeKey = "requestTime"
	sessionKey     = "session"
)

// readClock reads the time of the request. Millisecond precision survives both PostgreSQL and
// JavaScript, so a timestamp is the same in every response that holds it.
func (h *handlers) readClock(c *gin.Context) {
	c.Set(requestTimeKey, h.Now().UTC().Truncate(time.Millisecond))
}

func getRequestTime(c *gin.Context) time.Time {
	return c.GetTime(requestTimeKey)
}

func getLanguage(c *gin.Context) string {
	return i18n.MatchLanguage(c.GetHeader("Accept-Language"))
}

func limitDuration(timeout time.Duration) gin.HandlerFunc {
	return func(c *gin.Context) {
		ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
		c.Next()
	}
}

// authenticate loads the session of the Bearer token for getSession.
func (h *handlers) authenticate(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		abortWithError(c, model.NewError(model.ErrorCodeUnauthorized))
		return
	}
	// The lookup fails quickly even on a route with a longer deadline.
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	session, err := h.Authenticator.Authenticate(ctx, strings.TrimSpace(token), getRequestTime(c))
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Set(sessionKey, session)
}

func getSession(c *gin.Context) model.Session {
	return c.MustGet(sessionKey).(model.Session)
}

func requireRole(role model.Role) gin.HandlerFunc {
	return func(c *gin.Context) {
		if getSession(c).Role != role {
			abortWithError(c, model.NewError(model.ErrorCodeForbidden))
		}
	}
}

func requireAdmin(c *gin.Context) {
	if getSession(c).StaffRole != model.StaffRoleAdmin {
		abortWithError(c, model.NewError(model.ErrorCodeForbidden))
	}
}

func allowOrigins(origins []string) gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOrigins:  origins,
		AllowMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:  []string{"Authorization", "Content-Type", "Accept-Language"},
		ExposeHeaders: []string{"Retry-After", "X-Request-Id"},
		MaxAge:        2 * time.Hour,
		// Phones send an Origin of their own with a WebSocket handshake, which carries no credential.
		AllowOriginWithContextFunc: func(c *gin.Context, _ string) bool { return c.IsWebsocket() },
	})
}
