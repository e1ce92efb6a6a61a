package notification_test

import (
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/notification"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/realtime"
)

func sendNotification(t *testing.T, server *apptest.Server, userID, actorID uuid.UUID) {
	t.Helper()
	require.NoError(t, notification.Send(server.DB, server.Clock.Now(), notification.Message{
		UserID: userID, ActorID: actorID, TargetType: model.TargetListing, TargetID: model.NewID(),
		Title: locale.Text{Chinese: "已通过", English: "Approved"}, Body: locale.Verbatim("自行车"),
	}))
}

func listNotifications(user *apptest.Client, query string) openapi.NotificationPage {
	return apptest.Decode[openapi.NotificationPage](user.Get("/me/notifications" + query))
}

func countUnread(user *apptest.Client) int {
	return apptest.Decode[struct{ Count int }](user.Get("/me/notifications/unread-count")).Count
}

func registerDevice(user *apptest.Client, token string) {
	user.Put("/me/push-token", apptest.JSON{"token": token, "platform": "android"}).RequireSuccess()
}

func TestInboxUsesRequestLanguage(t *testing.T) {
	server := apptest.NewServer(t)
	user := server.NewUser()
	sendNotification(t, server, user.ID, uuid.Nil)

	assert.Equal(t, "已通过", listNotifications(user, "").Items[0].Title)
	assert.Equal(t, "Approved", listNotifications(user.WithHeader("Accept-Language", "en-US"), "").Items[0].Title)
}

func TestInboxPagesWithoutGapOrOverlap(t *testing.T) {
	server := apptest.NewServer(t)
	user := server.NewUser()
	for range database.PageSize + 1 {
		sendNotification(t, server, user.ID, uuid.Nil)
	}

	firstPage := listNotifications(user, "")
	secondPage := listNotifications(user, "?cursor="+*firstPage.NextCursor)

	require.Len(t, secondPage.Items, 1)
	assert.Nil(t, secondPage.NextCursor)
	assert.NotContains(t, firstPage.Items, secondPage.Items[0])
}

func TestMarkingOneEntryLeavesOthersUnread(t *testing.T) {
	server := apptest.NewServer(t)
	user := server.NewUser()
	sendNotification(t, server, user.ID, uuid.Nil)
	sendNotification(t, server, user.ID, uuid.Nil)

	user.Post("/me/notifications/read", apptest.JSON{"ids": []uuid.UUID{listNotifications(user, "").Items[0].ID}}).RequireSuccess()

	assert.Equal(t, 1, countUnread(user))
}

func TestMarkingAllReadAffectsOnlyOwnInbox(t *testing.T) {
	server := apptest.NewServer(t)
	user, otherUser := server.NewUser(), server.NewUser()
	sendNotification(t, server, user.ID, uuid.Nil)
	sendNotification(t, server, otherUser.ID, uuid.Nil)

	user.Post("/me/notifications/read", apptest.JSON{}).RequireSuccess()

	assert.Equal(t, 0, countUnread(user))
	assert.Equal(t, 1, countUnread(otherUser))
}

func TestBlockedActorIsNeitherListedNorPushed(t *testing.T) {
	server := apptest.NewServer(t)
	user, actor := server.NewUser(), server.NewUser()
	require.NoError(t, server.DB.Create(&model.Block{BlockerID: user.ID, BlockedID: actor.ID}).Error)

	sendNotification(t, server, user.ID, actor.ID)
	server.RunJobs()

	assert.Empty(t, listNotifications(user, "").Items)
	assert.Zero(t, countUnread(user))
	assert.Empty(t, server.Push.GetMessages())
}

func TestNotificationReachesOpenSocket(t *testing.T) {
	server := apptest.NewServer(t)
	user := server.NewUser()
	socket := user.OpenSocket()

	sendNotification(t, server, user.ID, uuid.Nil)

	assert.Equal(t, listNotifications(user, "").Items[0].ID, socket.WaitForEvent(realtime.TopicNotification).ID)
}

func TestPushTokenMovesToLatestAccount(t *testing.T) {
	server := apptest.NewServer(t)
	previousUser, currentUser := server.NewUser(), server.NewUser()
	registerDevice(previousUser, "installation")
	registerDevice(currentUser, "installation")

	sendNotification(t, server, previousUser.ID, uuid.Nil)
	sendNotification(t, server, currentUser.ID, uuid.Nil)
	server.RunJobs()

	deliveries := server.Push.GetMessages()
	require.Len(t, deliveries, 2)
	assert.Empty(t, deliveries[0].Devices)
	assert.Equal(t, "installation", deliveries[1].Devices[0].Token)
}

func TestFailedPushIsRetried(t *testing.T) {
	server := apptest.NewServer(t)
	sendNotification(t, server, server.NewUser().ID, uuid.Nil)
	server.Push.SetFailure(errors.New("gateway unavailable"))
	require.Error(t, server.Jobs.RunDueJobs(t.Context()))

	server.Push.SetFailure(nil)
	server.Clock.Advance(time.Minute)
	server.RunJobs()

	assert.Len(t, server.Push.GetMessages(), 1)
}
