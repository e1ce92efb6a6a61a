package realtime

import (
	"context"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

const (
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	pingInterval          = 30 * time.Second
	pongTimeout           = 75 * time.Second
	maxMessageBytes       = 1024
	queueLength           = 64
)

var upgrader = websocket.Upgrader{
	ReadBufferSize:  512,
	WriteBufferSize: 512,
	WriteBufferPool: &sync.Pool{},
	// A socket authenticates with a token in its first message, never with a cookie, so the origin grants nothing.
	CheckOrigin: func(*http.Request) bool { return true },
}

type socket struct {
	connection *websocket.Conn
	token      string
	userID     uuid.UUID
	queue      chan Event
	cancel     context.CancelFunc
}

// enqueueEvent never blocks: a socket whose queue is full is closed, and its app reconnects and refetches.
func (s *socket) enqueueEvent(event Event) {
	select {
	case s.queue <- event:
	default:
		s.cancel()
	}
}

// ServeHTTP upgrades the request. The client's first message must be {"token": "<session token>"}.
func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the error response.
	}
	// Returning from the handler releases the HTTP server's buffers for the life of the socket.
	go h.serveSocket(connection)
}

func (h *Hub) serveSocket(connection *websocket.Conn) {
	defer connection.Close()
	token, err := readToken(connection)
	if err != nil {
		return
	}
	ctx, cancel := context.WithCancel(context.Background())
	defer cancel()
	subscriber := &socket{connection: connection, token: token, queue: make(chan Event, queueLength), cancel: cancel}
	defer h.unsubscribe(subscriber)
	if !h.authorizeSocket(ctx, subscriber) || subscriber.writeEvent(Event{Topic: TopicReady}) != nil {
		return
	}
	go subscriber.readUntilClosed()
	h.runWriter(ctx, subscriber)
}

func readToken(connection *websocket.Conn) (string, error) {
	connection.SetReadLimit(maxMessageBytes)
	if err := connection.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return "", err
	}
	var message struct {
		Token string `json:"token"`
	}
	err := connection.ReadJSON(&message)
	return message.Token, err
}

// authorizeSocket checks the session and subscribes the socket with the account's current roles.
func (h *Hub) authorizeSocket(ctx context.Context, subscriber *socket) bool {
	ctx, cancel := context.WithTimeout(ctx, authenticationTimeout)
	defer cancel()
	select {
	case <-h.listening:
	case <-ctx.Done():
		return false
	}
	viewer, err := h.authenticate(ctx, subscriber.token)
	return err == nil && h.subscribe(subscriber, viewer)
}

// runWriter is the only writer of the connection, as gorilla/websocket requires.
func (h *Hub) runWriter(ctx context.Context, subscriber *socket) {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-pingTicker.C:
			if subscriber.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)) != nil {
				return
			}
		case event := <-subscriber.queue:
			// A revoked session still receives the account event, which makes its app refetch and sign out.
			isAuthorized := event.Topic != TopicAccount || h.authorizeSocket(ctx, subscriber)
			if subscriber.writeEvent(event) != nil || !isAuthorized {
				return
			}
		}
	}
}

func (s *socket) writeEvent(event Event) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteJSON(event)
}

// readUntilClosed processes control frames and discards any other message.
func (s *socket) readUntilClosed() {
	defer s.cancel()
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = s.connection.NextReader()
	}
}
