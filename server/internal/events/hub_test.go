package events

import (
	"bufio"
	"context"
	"errors"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
)

// These tests use in-memory connections and the virtual clock of package synctest.
// The tests of package api cover the path through PostgreSQL.

var subscriber = Subscriber{DelegateID: uuid.New(), SessionID: uuid.New()}

func acceptToken(context.Context, string) (Subscriber, error) { return subscriber, nil }

type hijackableRecorder struct {
	*httptest.ResponseRecorder
	connection net.Conn
}

func (r hijackableRecorder) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return r.connection, bufio.NewReadWriter(bufio.NewReader(r.connection), bufio.NewWriter(r.connection)), nil
}

func connectClient(t *testing.T, hub *Hub, authenticate Authenticator) *websocket.Conn {
	t.Helper()
	clientEnd, serverEnd := net.Pipe()
	go func() {
		request, err := http.ReadRequest(bufio.NewReader(serverEnd))
		assert.NoError(t, err)
		connection, err := new(websocket.Upgrader).Upgrade(hijackableRecorder{httptest.NewRecorder(), serverEnd}, request, nil)
		assert.NoError(t, err)
		hub.AttachConnection(t.Context(), connection, authenticate)
	}()
	dialer := websocket.Dialer{NetDial: func(string, string) (net.Conn, error) { return clientEnd, nil }}
	client, response, err := dialer.DialContext(t.Context(), "ws://in-memory/events", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() {
		assert.NoError(t, client.Close())
		hub.drainSockets()
	})
	return client
}

func sendToken(t *testing.T, client *websocket.Conn) {
	t.Helper()
	require.NoError(t, client.WriteJSON(map[string]string{"type": "auth", "token": "example"}))
}

func connectReadyClient(t *testing.T) (*Hub, *websocket.Conn) {
	t.Helper()
	hub := NewHub()
	client := connectClient(t, hub, acceptToken)
	sendToken(t, client)
	synctest.Wait()
	hub.handleListenerStart()
	var message model.EventMessage
	require.NoError(t, client.ReadJSON(&message))
	require.Equal(t, model.EventTypeReady, message.Type)
	return hub, client
}

func readCloseCode(t *testing.T, client *websocket.Conn) int {
	t.Helper()
	var err error
	for err == nil {
		_, _, err = client.ReadMessage()
	}
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	return closeError.Code
}

func TestSilentClientIsClosedAfter10Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		connectedAt := time.Now()
		client := connectClient(t, NewHub(), acceptToken)

		assert.Equal(t, websocket.ClosePolicyViolation, readCloseCode(t, client))
		assert.Equal(t, 10*time.Second, time.Since(connectedAt).Truncate(5*time.Second))
	})
}

func TestMalformedFirstMessageIsUnauthorized(t *testing.T) {
	for _, message := range []string{"not JSON", `{"type":"subscribe"}`, `{"type":"auth","token":1}`} {
		synctest.Test(t, func(t *testing.T) {
			client := connectClient(t, NewHub(), acceptToken)
			require.NoError(t, client.WriteMessage(websocket.TextMessage, []byte(message)))

			assert.Equal(t, CloseUnauthorized, readCloseCode(t, client), message)
		})
	}
}

func TestAuthenticatorFailureIsNotUnauthorized(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client := connectClient(t, NewHub(), func(context.Context, string) (Subscriber, error) {
			return Subscriber{}, errors.New("connection refused")
		})
		sendToken(t, client)

		assert.Equal(t, websocket.CloseTryAgainLater, readCloseCode(t, client))
	})
}

func TestClientIsNotReadyWithoutListener(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client := connectClient(t, NewHub(), acceptToken)
		sendToken(t, client)

		_, _, err := client.ReadMessage()

		assert.True(t, websocket.IsCloseError(err, websocket.CloseTryAgainLater), err)
	})
}

func TestSessionThatEndsDuringHandshakeIsClosed(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := NewHub()
		hub.handleListenerStart()
		hasEnded := false
		client := connectClient(t, hub, func(context.Context, string) (Subscriber, error) {
			if hasEnded {
				return Subscriber{}, model.NewError(model.ErrorCodeUnauthorized)
			}
			hasEnded = true
			hub.dispatchEvent(model.NewSessionEndedEvent(subscriber.SessionID))
			return subscriber, nil
		})
		sendToken(t, client)

		assert.Equal(t, CloseUnauthorized, readCloseCode(t, client))
	})
}

func TestSlowClientIsClosedWithoutBlockingDispatch(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub, client := connectReadyClient(t)

		for range 2 * maxQueuedMessageCount {
			hub.dispatchEvent(model.NewInvitationCreatedEvent(subscriber.DelegateID))
		}

		assert.Equal(t, websocket.CloseTryAgainLater, readCloseCode(t, client))
	})
}

func TestClientThatIgnoresPingsIsClosed(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, client := connectReadyClient(t)
		client.SetPingHandler(func(string) error { return nil })

		assert.Equal(t, websocket.CloseGoingAway, readCloseCode(t, client))
	})
}

func TestClientThatAnswersPingsStaysConnected(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub, client := connectReadyClient(t)
		require.NoError(t, client.SetReadDeadline(time.Now().Add(time.Hour+time.Second)))

		_, _, err := client.ReadMessage()

		require.ErrorContains(t, err, "timeout")
		assert.Equal(t, 1, hub.CountSockets())
	})
}

func TestDisconnectedClientLeavesNoState(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub, client := connectReadyClient(t)

		require.NoError(t, client.Close())
		synctest.Wait()

		assert.Zero(t, hub.CountSockets())
		assert.Empty(t, hub.socketsByDelegate)
		assert.Empty(t, hub.socketsBySession)
	})
}
