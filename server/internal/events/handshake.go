package events

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/gorilla/websocket"

	"hometime/server/internal/model"
)

const (
	maxMessageByteCount = 4 << 10
	authMessageTimeout  = 10 * time.Second
	subscribeTimeout    = 4 * time.Second
)

// Authenticator resolves a token. Any error other than an unauthorized refusal is a server failure.
type Authenticator func(ctx context.Context, token string) (Subscriber, error)

// AttachConnection takes ownership of connection and returns at once, so that the goroutine and
// the buffers of the HTTP request can be freed.
func (h *Hub) AttachConnection(ctx context.Context, connection *websocket.Conn, authenticate Authenticator) {
	connection.SetReadLimit(maxMessageByteCount)
	client := newSocket(connection)
	h.addSocket(client)
	go func() {
		h.performHandshake(context.WithoutCancel(ctx), client, authenticate)
		// A new goroutine, because the database query has grown the stack of this one.
		go client.discardMessages()
	}()
}

func (h *Hub) performHandshake(ctx context.Context, client *socket, authenticate Authenticator) {
	firstMessage, err := readFirstMessage(client.connection)
	if err != nil {
		// Not CloseUnauthorized: a slow network says nothing about the session.
		client.requestClose(websocket.ClosePolicyViolation)
		return
	}
	ctx, cancel := context.WithTimeout(ctx, subscribeTimeout)
	defer cancel()
	err = h.authenticateSocket(ctx, client, firstMessage, authenticate)
	if model.GetErrorCode(err) == model.ErrorCodeUnauthorized {
		client.requestClose(CloseUnauthorized)
	} else if err != nil {
		slog.ErrorContext(ctx, "socket handshake failed", "error", err)
		client.requestClose(websocket.CloseTryAgainLater)
	}
}

func readFirstMessage(connection *websocket.Conn) ([]byte, error) {
	if err := connection.SetReadDeadline(time.Now().Add(authMessageTimeout)); err != nil {
		return nil, err
	}
	_, message, err := connection.ReadMessage()
	return message, err
}

func (h *Hub) authenticateSocket(ctx context.Context, client *socket, message []byte, authenticate Authenticator) error {
	var request struct {
		Type  string `json:"type"`
		Token string `json:"token"`
	}
	if err := json.Unmarshal(message, &request); err != nil || request.Type != "auth" {
		return model.NewError(model.ErrorCodeUnauthorized)
	}
	subscriber, err := authenticate(ctx, request.Token)
	if err != nil {
		return err
	}
	if err := h.subscribeSocket(ctx, client, subscriber); err != nil {
		return err
	}
	// A session that ended between the first check and the subscription produced no event for client.
	_, err = authenticate(ctx, request.Token)
	return err
}
