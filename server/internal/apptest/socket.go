package apptest

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/realtime"
)

const eventTimeout = 20 * time.Second

// Socket is a WebSocket connection to the server.
type Socket struct {
	connection *websocket.Conn
	t          testing.TB
}

// DialSocket connects and sends the client's token, without waiting for the answer.
func (c *Client) DialSocket() *Socket {
	t := c.server.t
	t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(c.server.URL, "http", "ws", 1)+"/ws", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.WriteJSON(JSON{"token": c.Token}))
	return &Socket{connection: connection, t: t}
}

// OpenSocket returns a socket that is subscribed to the user's events.
func (c *Client) OpenSocket() *Socket {
	c.server.t.Helper()
	socket := c.DialSocket()
	socket.WaitForEvent(realtime.TopicReady)
	return socket
}

// ReadEvent returns the next event, or an error when the socket is closed or stays silent.
func (s *Socket) ReadEvent() (realtime.Event, error) {
	var event realtime.Event
	if err := s.connection.SetReadDeadline(time.Now().Add(eventTimeout)); err != nil {
		return event, err
	}
	err := s.connection.ReadJSON(&event)
	return event, err
}

// WaitForEvent returns the next event of topic, skipping the others.
func (s *Socket) WaitForEvent(topic realtime.Topic) realtime.Event {
	s.t.Helper()
	for {
		event, err := s.ReadEvent()
		require.NoError(s.t, err, "no %s event arrived", topic)
		if event.Topic == topic {
			return event
		}
	}
}
