package events

import (
	"context"
	"log/slog"
	"time"

	"github.com/gorilla/websocket"

	"hometime/server/internal/store"
)

const reconnectDelay = time.Second

// Run forwards the events of database to the sockets, reconnecting after a failure. When ctx ends,
// it closes every socket and returns once they are closed.
func (h *Hub) Run(ctx context.Context, database *store.Store) {
	for {
		err := database.ListenForEvents(ctx, h.handleListenerStart, h.dispatchEvent)
		if ctx.Err() != nil {
			h.drainSockets()
			return
		}
		slog.ErrorContext(ctx, "event listener failed", "error", err)
		h.handleListenerFailure()
		select {
		case <-time.After(reconnectDelay):
		case <-ctx.Done():
		}
	}
}

func (h *Hub) handleListenerStart() {
	slog.Info("event listener started")
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = true
	close(h.listenerStarted)
}

// handleListenerFailure disconnects every client, because PostgreSQL does not replay the events
// that the listener misses. Clients refetch when they reconnect.
func (h *Hub) handleListenerFailure() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isListening {
		return
	}
	h.isListening = false
	h.listenerStarted = make(chan struct{})
	for client := range h.subscribers {
		client.requestClose(websocket.CloseTryAgainLater)
	}
}

func (h *Hub) drainSockets() {
	h.mutex.Lock()
	h.isStopped = true
	for client := range h.subscribers {
		client.requestClose(websocket.CloseGoingAway)
	}
	h.mutex.Unlock()
	h.writers.Wait()
}
