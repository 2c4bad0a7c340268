package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"hometime/server"
	"hometime/server/internal/model"
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	openapi3filter.RegisterBodyDecoder("image/jpeg", openapi3filter.FileBodyDecoder)
	openapi3filter.RegisterBodyDecoder("text/html", openapi3filter.PlainBodyDecoder)
	return gorillamux.NewRouter(server.Contract)
})

// Response is a complete HTTP response.
type Response struct {
	Status  int
	Header  http.Header
	Body    []byte
	request *http.Request
}

// Validate checks the status, headers and body against the request's operation in openapi.yaml.
func (r *Response) Validate() error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, _, err := router.FindRoute(r.request)
	if err != nil {
		return err
	}
	return openapi3filter.ValidateResponse(r.request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: r.request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r *Response) RequireStatus(t testing.TB, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, r.Status, "%s %s: %s", r.request.Method, r.request.URL.Path, r.Body)
}

// RequireError fails the test unless the response is a translated error with expectedStatus and
// expectedCode, which it returns.
func (r *Response) RequireError(t testing.TB, expectedStatus int, expectedCode model.ErrorCode) model.ErrorResponse {
	t.Helper()
	refusal := Decode[model.ErrorResponse](t, r, expectedStatus)
	require.Equal(t, expectedCode, refusal.Code, refusal.Message)
	require.NotRegexp(t, `^error\.`, refusal.Message, "the message has no translation")
	return refusal
}

// Decode returns the JSON body of a response that must have expectedStatus.
func Decode[Body any](t testing.TB, response *Response, expectedStatus int) (body Body) {
	t.Helper()
	response.RequireStatus(t, expectedStatus)
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// Fetch returns the JSON body of a GET request that must succeed.
func Fetch[Body any](t testing.TB, client *Client, path string) Body {
	t.Helper()
	return Decode[Body](t, client.Get(t, path), http.StatusOK)
}
