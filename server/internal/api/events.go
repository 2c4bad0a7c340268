package api

import (
	"context"
	"net/http"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"hometime/server/internal/events"
	"hometime/server/internal/model"
)

// socketBufferByteCount holds a whole auth message or event.
const socketBufferByteCount = 512

// socketWriteBuffers lends a buffer for each write, so an idle socket has none.
var socketWriteBuffers sync.Pool

func (h *handlers) streamEvents(c *gin.Context) {
	upgrader := websocket.Upgrader{
		HandshakeTimeout: requestTimeout,
		ReadBufferSize:   socketBufferByteCount,
		WriteBufferSize:  socketBufferByteCount,
		WriteBufferPool:  &socketWriteBuffers,
		// The credential is a message and not a cookie, so a page of another origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(http.ResponseWriter, *http.Request, int, error) {
			abortWithError(c, model.NewFieldError("Upgrade", "value"))
		},
	}
	// For the access log: Upgrade writes its response directly to the connection.
	c.Status(http.StatusSwitchingProtocols)
	if connection, err := upgrader.Upgrade(c.Writer, c.Request, nil); err == nil {
		h.Hub.AttachConnection(c.Request.Context(), connection, h.authenticateSocket)
	}
}

func (h *handlers) authenticateSocket(ctx context.Context, token string) (events.Subscriber, error) {
	session, err := h.Authenticator.Authenticate(ctx, token, h.Now())
	if err == nil && session.Role != model.RoleDelegate {
		err = model.NewError(model.ErrorCodeUnauthorized)
	}
	return events.Subscriber{DelegateID: session.DelegateID, SessionID: session.ID}, err
}
