package realtime_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/realtime"
)

func publishToUser(t *testing.T, server *apptest.Server, topic realtime.Topic, userID uuid.UUID) realtime.Event {
	t.Helper()
	event := realtime.Event{Topic: topic, ID: uuid.New()}
	require.NoError(t, realtime.PublishToUser(server.DB, topic, event.ID, userID))
	return event
}

func publishToModerators(t *testing.T, server *apptest.Server) realtime.Event {
	t.Helper()
	event := realtime.Event{Topic: realtime.TopicModeration, ID: uuid.New()}
	require.NoError(t, realtime.PublishToModerators(server.DB, event.ID))
	return event
}

func requireNextEvent(t *testing.T, socket *apptest.Socket, expected realtime.Event) {
	t.Helper()
	event, err := socket.ReadEvent()
	require.NoError(t, err)
	require.Equal(t, expected, event)
}

func requireClosed(t *testing.T, socket *apptest.Socket) {
	t.Helper()
	_, err := socket.ReadEvent()
	require.True(t, websocket.IsUnexpectedCloseError(err), "expected a closed socket, got %v", err)
}

func TestSocketReceivesOnlyItsOwnEvents(t *testing.T) {
	server := apptest.NewServer(t)
	user := server.NewUser()
	socket := user.OpenSocket()

	publishToUser(t, server, realtime.TopicOrder, server.NewUser().ID)
	publishToModerators(t, server)
	ownEvent := publishToUser(t, server, realtime.TopicOrder, user.ID)

	requireNextEvent(t, socket, ownEvent)
}

func TestEventCrossesInstances(t *testing.T) {
	first := apptest.NewServer(t)
	second := apptest.NewServer(t, apptest.WithVariable("DATABASE_URL", first.DatabaseURL))
	socket := second.NewUser(model.RoleModerator).OpenSocket()

	requireNextEvent(t, socket, publishToModerators(t, first))
}

func TestRolledBackEventIsNotDelivered(t *testing.T) {
	server := apptest.NewServer(t)
	user := server.NewUser()
	socket := user.OpenSocket()

	tx := server.DB.Begin()
	require.NoError(t, realtime.PublishToUser(tx, realtime.TopicOrder, uuid.New(), user.ID))
	require.NoError(t, tx.Rollback().Error)

	requireNextEvent(t, socket, publishToUser(t, server, realtime.TopicListing, user.ID))
}

func TestInvalidTokenClosesSocket(t *testing.T) {
	client := apptest.NewServer(t).NewGuest()
	client.Token = "invalid"

	requireClosed(t, client.DialSocket())
}

func TestRevokedSessionClosesSocket(t *testing.T) {
	server := apptest.NewServer(t)
	user := server.NewUser()
	socket := user.OpenSocket()

	user.Post("/auth/logout", nil).RequireSuccess()

	assert.Equal(t, realtime.TopicAccount, socket.WaitForEvent(realtime.TopicAccount).Topic)
	requireClosed(t, socket)
}

func TestGrantedRoleAppliesToOpenSocket(t *testing.T) {
	server := apptest.NewServer(t)
	user := server.NewUser()
	socket := user.OpenSocket()

	// The rider role receives no event from the grant itself, which could arrive before or after the subscription.
	server.NewUser(model.RoleModerator).Put("/moderation/users/"+user.ID.String()+"/roles/rider", nil).RequireSuccess()
	socket.WaitForEvent(realtime.TopicAccount)

	expected := realtime.Event{Topic: realtime.TopicOrder, ID: uuid.New()}
	require.NoError(t, realtime.Publish(server.DB, expected, realtime.Audience{Role: model.RoleRider}))

	assert.Equal(t, expected, socket.WaitForEvent(realtime.TopicOrder))
}

func TestListenerReconnectClosesSockets(t *testing.T) {
	server := apptest.NewServer(t)
	socket := server.NewUser().OpenSocket()

	require.NoError(t, server.DB.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND query ILIKE 'listen %'`).Error)

	requireClosed(t, socket)
}
