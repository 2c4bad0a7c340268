// Package events forwards PostgreSQL notifications to the WebSocket clients of this replica.
package events

import (
	"context"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"hometime/server/internal/model"
)

// CloseUnauthorized is the close code for a session that is invalid or has ended.
const CloseUnauthorized = 4401

// Subscriber identifies the session behind an authenticated socket.
type Subscriber struct {
	DelegateID uuid.UUID
	SessionID  uuid.UUID
}

// Hub holds the open sockets of this replica.
type Hub struct {
	writers sync.WaitGroup

	mutex sync.Mutex
	// subscribers has the zero Subscriber for a socket that has not authenticated.
	subscribers       map[*socket]Subscriber
	socketsByDelegate socketIndex
	socketsBySession  socketIndex
	isStopped         bool
	isListening       bool
	// listenerStarted is closed when isListening becomes true.
	listenerStarted chan struct{}
}

// NewHub returns a Hub, which delivers events while Run is running.
func NewHub() *Hub {
	return &Hub{
		subscribers:       map[*socket]Subscriber{},
		socketsByDelegate: socketIndex{},
		socketsBySession:  socketIndex{},
		listenerStarted:   make(chan struct{}),
	}
}

// CountSockets returns the number of open sockets, authenticated or not.
func (h *Hub) CountSockets() int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return len(h.subscribers)
}

// addSocket starts the writer of client, and tracks client until the writer returns.
func (h *Hub) addSocket(client *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isStopped {
		client.requestClose(websocket.CloseGoingAway)
		go client.writeMessages()
		return
	}
	h.subscribers[client] = Subscriber{}
	h.writers.Go(func() {
		client.writeMessages()
		h.removeSocket(client)
	})
}

func (h *Hub) removeSocket(client *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	subscriber := h.subscribers[client]
	delete(h.subscribers, client)
	h.socketsByDelegate.remove(subscriber.DelegateID, client)
	h.socketsBySession.remove(subscriber.SessionID, client)
}

// subscribeSocket waits for the listener, so that a client that has received "ready" misses no
// later event.
func (h *Hub) subscribeSocket(ctx context.Context, client *socket, subscriber Subscriber) error {
	h.mutex.Lock()
	for !h.isListening {
		listenerStarted := h.listenerStarted
		h.mutex.Unlock()
		select {
		case <-listenerStarted:
		case <-ctx.Done():
			return ctx.Err()
		}
		h.mutex.Lock()
	}
	defer h.mutex.Unlock()

	if _, isOpen := h.subscribers[client]; isOpen {
		h.subscribers[client] = subscriber
		h.socketsByDelegate.add(subscriber.DelegateID, client)
		h.socketsBySession.add(subscriber.SessionID, client)
		client.queueMessage(&model.EventMessage{Type: model.EventTypeReady})
	}
	return nil
}

func (h *Hub) dispatchEvent(event model.Event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if event.Message.Type == model.EventTypeSessionEnded {
		for _, client := range h.socketsBySession[event.SessionID] {
			client.requestClose(CloseUnauthorized)
		}
		return
	}
	for _, client := range h.socketsByDelegate[event.DelegateID] {
		client.queueMessage(&event.Message)
	}
}

type socketIndex map[uuid.UUID][]*socket

func (i socketIndex) add(key uuid.UUID, client *socket) {
	i[key] = append(i[key], client)
}

func (i socketIndex) remove(key uuid.UUID, client *socket) {
	i[key] = slices.DeleteFunc(i[key], func(candidate *socket) bool { return candidate == client })
	if len(i[key]) == 0 {
		delete(i, key)
	}
}
