package servertest_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"hometime/server/internal/servertest"
)

func TestValidateDetectsAResponseThatViolatesTheContract(t *testing.T) {
	for expectedError, invalid := range map[string]struct {
		status int
		body   string
	}{
		`"serverTime" is missing`: {http.StatusOK, `{"passes":[]}`},
		"not nullable":            {http.StatusOK, `{"passes":null,"serverTime":"2027-01-12T21:00:00Z"}`},
		"allowed values":          {http.StatusUnauthorized, `{"code":"unknown","message":""}`},
		"status is not supported": {http.StatusInternalServerError, `{"code":"internalError","message":""}`},
	} {
		httpServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
			writer.Header().Set("Content-Type", "application/json")
			writer.WriteHeader(invalid.status)
			_, _ = writer.Write([]byte(invalid.body))
		}))
		t.Cleanup(httpServer.Close)
		client := servertest.Client{URL: httpServer.URL}

		assert.ErrorContains(t, client.SendUnvalidated(t, http.MethodGet, "/passes", nil).Validate(), expectedError)
	}
}
