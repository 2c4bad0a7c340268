package servertest

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"hometime/server"
	"hometime/server/internal/model"
)

// Socket is a client of GET /events.
type Socket struct {
	*websocket.Conn
}

// DialSocket connects and sends the client's token, without waiting for the answer.
func (c *Client) DialSocket(t testing.TB) Socket {
	t.Helper()
	socketURL := strings.Replace(c.URL, "http", "ws", 1) + "/events"
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), socketURL, c.header)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.WriteJSON(map[string]string{"type": "auth", "token": c.Token}))
	return Socket{connection}
}

// OpenSocket is DialSocket for a token that must be accepted.
func (c *Client) OpenSocket(t testing.TB) Socket {
	t.Helper()
	socket := c.DialSocket(t)
	require.Equal(t, model.EventMessage{Type: model.EventTypeReady}, socket.ReadEvent(t))
	return socket
}

// ReadEvent returns the next message, which must match the Event schema of openapi.yaml.
func (s Socket) ReadEvent(t testing.TB) (event model.EventMessage) {
	t.Helper()
	message, err := s.readWithTimeout()
	require.NoError(t, err)
	var document any
	require.NoError(t, json.Unmarshal(message, &document))
	require.NoError(t, server.Contract.Components.Schemas["Event"].Value.VisitJSON(document))
	require.NoError(t, json.Unmarshal(message, &event))
	return event
}

// WaitForEvent reads until expected arrives, and returns the messages before it. NOTIFY is
// asynchronous, so these can include the events of requests that ended before the socket opened.
func (s Socket) WaitForEvent(t testing.TB, expected model.EventMessage) (earlierEvents []model.EventMessage) {
	t.Helper()
	for event := s.ReadEvent(t); event != expected; event = s.ReadEvent(t) {
		earlierEvents = append(earlierEvents, event)
	}
	return earlierEvents
}

// WaitForPassState is WaitForEvent for the message that reports expectedState for pass.
func (s Socket) WaitForPassState(t testing.TB, pass model.Pass, expectedState model.PassState) []model.EventMessage {
	t.Helper()
	return s.WaitForEvent(t, model.EventMessage{Type: "pass.updated", PassID: pass.ID, State: expectedState})
}

// RequireClose reads until the socket closes, which must be with expectedCode.
func (s Socket) RequireClose(t testing.TB, expectedCode int) {
	t.Helper()
	var err error
	for err == nil {
		_, err = s.readWithTimeout()
	}
	require.True(t, websocket.IsCloseError(err, expectedCode), "expected close code %d, actual error: %v", expectedCode, err)
}

func (s Socket) readWithTimeout() ([]byte, error) {
	if err := s.SetReadDeadline(time.Now().Add(WaitTimeout)); err != nil {
		return nil, err
	}
	_, message, err := s.ReadMessage()
	return message, err
}
