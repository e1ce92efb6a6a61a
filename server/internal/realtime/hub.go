package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"maps"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"

	"zhenhao/server/internal/model"
)

const (
	listenerReconnectDelay = time.Second
	maxSocketsPerUser      = 10
)

// Authenticator resolves a session token to its viewer.
type Authenticator func(ctx context.Context, token string) (model.Viewer, error)

type socketSet map[*socket]struct{}

// Hub forwards events from PostgreSQL to the sockets of this instance.
type Hub struct {
	authenticate Authenticator
	logger       *slog.Logger

	// listening is closed once the first LISTEN is active.
	listening     chan struct{}
	markListening func()

	mutex  sync.RWMutex
	byUser map[uuid.UUID]socketSet
	byRole map[model.Role]socketSet
}

// NewHub returns a hub that delivers nothing until Run is called.
func NewHub(authenticate Authenticator, logger *slog.Logger) *Hub {
	listening := make(chan struct{})
	return &Hub{
		authenticate:  authenticate,
		logger:        logger,
		listening:     listening,
		markListening: sync.OnceFunc(func() { close(listening) }),
		byUser:        map[uuid.UUID]socketSet{},
		byRole:        map[model.Role]socketSet{},
	}
}

// Run listens on its own connection to databaseURL until ctx is cancelled, then closes every socket.
func (h *Hub) Run(ctx context.Context, databaseURL string) error {
	defer h.closeSockets()
	listener := pgxlisten.Listener{
		Connect:        func(ctx context.Context) (*pgx.Conn, error) { return pgx.Connect(ctx, databaseURL) },
		ReconnectDelay: listenerReconnectDelay,
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				h.logger.Error("listen for events", "error", err)
			}
		},
	}
	listener.Handle(channel, h)
	if err := listener.Listen(ctx); ctx.Err() == nil {
		return fmt.Errorf("listen on %s: %w", channel, err)
	}
	return nil
}

// HandleBacklog runs after each LISTEN. Events sent while the listener was disconnected are
// lost, so it closes every socket, which makes the apps reconnect and refetch.
func (h *Hub) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.closeSockets()
	h.markListening()
	return nil
}

// HandleNotification forwards one event to each socket in its audience, once.
func (h *Hub) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	var received envelope
	if err := json.Unmarshal([]byte(notification.Payload), &received); err != nil {
		return fmt.Errorf("decode event: %w", err)
	}
	recipients := socketSet{}
	h.mutex.RLock()
	for _, userID := range received.Audience.UserIDs {
		maps.Copy(recipients, h.byUser[userID])
	}
	maps.Copy(recipients, h.byRole[received.Audience.Role])
	h.mutex.RUnlock()
	for recipient := range recipients {
		recipient.enqueueEvent(received.Event)
	}
	return nil
}

// CountSockets returns the number of authenticated sockets.
func (h *Hub) CountSockets() int {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	socketCount := 0
	for _, sockets := range h.byUser {
		socketCount += len(sockets)
	}
	return socketCount
}

// subscribe indexes subscriber by viewer's ID and current roles. It returns false when the user has too many sockets.
func (h *Hub) subscribe(subscriber *socket, viewer model.Viewer) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeSocket(subscriber)
	if len(h.byUser[viewer.ID]) >= maxSocketsPerUser {
		return false
	}
	subscriber.userID = viewer.ID
	addToIndex(h.byUser, viewer.ID, subscriber)
	for _, name := range viewer.Roles {
		if role := model.Role(name); viewer.HasRole(role) {
			addToIndex(h.byRole, role, subscriber)
		}
	}
	return true
}

func (h *Hub) unsubscribe(subscriber *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeSocket(subscriber)
}

// removeSocket requires the write lock.
func (h *Hub) removeSocket(subscriber *socket) {
	delete(h.byUser[subscriber.userID], subscriber)
	if len(h.byUser[subscriber.userID]) == 0 {
		delete(h.byUser, subscriber.userID)
	}
	for _, sockets := range h.byRole {
		delete(sockets, subscriber)
	}
}

func (h *Hub) closeSockets() {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, sockets := range h.byUser {
		for subscriber := range sockets {
			subscriber.cancel()
		}
	}
}

func addToIndex[K comparable](index map[K]socketSet, key K, subscriber *socket) {
	if index[key] == nil {
		index[key] = socketSet{}
	}
	index[key][subscriber] = struct{}{}
}
