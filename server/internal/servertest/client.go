package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

// Client sends requests as one user. It sends no Authorization header while Token is empty.
type Client struct {
	URL    string
	Phone  string
	Token  string
	header http.Header
}

// WithHeader returns a copy of the client that also sends the header.
func (c *Client) WithHeader(name, value string) *Client {
	copied := *c
	copied.header = http.Header{}
	maps.Copy(copied.header, c.header)
	copied.header.Set(name, value)
	return &copied
}

// Send is SendUnvalidated, and fails the test when the response violates openapi.yaml.
func (c *Client) Send(t testing.TB, method, path string, body any) *Response {
	t.Helper()
	response := c.SendUnvalidated(t, method, path, body)
	require.NoError(t, response.Validate(), "%s %s: %d %s", method, path, response.Status, response.Body)
	return response
}

// SendUnvalidated makes one request. A body of type []byte is sent unchanged, and any other body
// except nil is encoded as JSON.
func (c *Client) SendUnvalidated(t testing.TB, method, path string, body any) *Response {
	t.Helper()
	content, isEncoded := body.([]byte)
	if !isEncoded && body != nil {
		content = EncodeJSON(t, body)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.URL+path, bytes.NewReader(content))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(request.Header, c.header)

	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return &Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, request: request}
}

// Get sends a GET request.
func (c *Client) Get(t testing.TB, path string) *Response {
	t.Helper()
	return c.Send(t, http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(t testing.TB, path string, body any) *Response {
	t.Helper()
	return c.Send(t, http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(t testing.TB, path string, body any) *Response {
	t.Helper()
	return c.Send(t, http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(t testing.TB, path string, body any) *Response {
	t.Helper()
	return c.Send(t, http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(t testing.TB, path string) *Response {
	t.Helper()
	return c.Send(t, http.MethodDelete, path, nil)
}

// EncodeJSON returns value as JSON.
func EncodeJSON(t testing.TB, value any) []byte {
	t.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return encoded
}
