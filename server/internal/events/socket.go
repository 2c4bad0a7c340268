package events

import (
	"time"

	"github.com/gorilla/websocket"

	"hometime/server/internal/model"
)

const (
	maxQueuedMessageCount = 256
	writeTimeout          = 5 * time.Second
	closeTimeout          = time.Second
	// pingInterval is shorter than the 60 s idle timeout of common reverse proxies.
	pingInterval = 25 * time.Second
	pongTimeout  = 60 * time.Second
)

// socket is one WebSocket connection, with one reading and one writing goroutine.
type socket struct {
	connection *websocket.Conn
	messages   chan *model.EventMessage
	closeCodes chan int
	readerDone chan struct{}
}

func newSocket(connection *websocket.Conn) *socket {
	return &socket{
		connection: connection,
		messages:   make(chan *model.EventMessage, maxQueuedMessageCount),
		closeCodes: make(chan int, 1),
		readerDone: make(chan struct{}),
	}
}

// queueMessage never blocks: a client with a full queue is disconnected, and refetches when it
// reconnects.
func (s *socket) queueMessage(message *model.EventMessage) {
	select {
	case s.messages <- message:
	default:
		s.requestClose(websocket.CloseTryAgainLater)
	}
}

// requestClose never blocks. The client receives the first closeCode that was requested.
func (s *socket) requestClose(closeCode int) {
	select {
	case s.closeCodes <- closeCode:
	default:
	}
}

// writeMessages runs until a write fails or a close is requested, and then closes the connection.
func (s *socket) writeMessages() {
	defer s.connection.Close()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	var err error
	for err == nil {
		select {
		case message := <-s.messages:
			err = s.writeMessage(message)
		case <-pingTicker.C:
			err = s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case closeCode := <-s.closeCodes:
			s.performCloseHandshake(closeCode)
			return
		}
	}
}

func (s *socket) writeMessage(message *model.EventMessage) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteJSON(message)
}

// performCloseHandshake waits for the client's reply, because closing a TCP connection that has
// unread input sends a reset, which can discard closeCode.
func (s *socket) performCloseHandshake(closeCode int) {
	frame := websocket.FormatCloseMessage(closeCode, "")
	if err := s.connection.WriteControl(websocket.CloseMessage, frame, time.Now().Add(closeTimeout)); err != nil {
		return
	}
	select {
	case <-s.readerDone:
	case <-time.After(closeTimeout):
	}
}

// discardMessages reads until the client closes or stops answering pings. An authenticated client
// has nothing to send, but control frames are only processed during a read.
func (s *socket) discardMessages() {
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.connection.SetPongHandler(extendDeadline)

	err := extendDeadline("")
	for err == nil {
		_, _, err = s.connection.ReadMessage()
	}
	close(s.readerDone)
	s.requestClose(websocket.CloseGoingAway)
}
