package order_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/realtime"
)

func listNotifications(client *apptest.Client) []openapi.Notification {
	return apptest.Decode[openapi.NotificationPage](client.Get("/me/notifications")).Items
}

func TestNewOrderNotifiesTheMerchant(t *testing.T) {
	f := newFixture(t)
	f.placeOrder()
	notifications := listNotifications(f.merchant)
	require.Len(t, notifications, 1)
	assert.Equal(t, "老街面馆 · 取餐号 001 · ¥34.00", notifications[0].Body)
}

func TestUnpaidOnlineOrderNeverNotifiesTheMerchant(t *testing.T) {
	f := newFixture(t)
	setStatus(f.customer, f.placeOrder(online), "cancelled").RequireSuccess()
	assert.Empty(t, listNotifications(f.merchant))
}

func TestStatusChangeReachesTheSocketOfEachParty(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeClaimedOrder()
	sockets := []*apptest.Socket{f.customer.OpenSocket(), f.merchant.OpenSocket(), f.rider.OpenSocket()}
	setStatus(f.merchant, orderID, "ready").RequireSuccess()
	for _, socket := range sockets {
		assert.Equal(t, orderID, waitForOrderID(socket))
	}
}

func TestSocketReceivesNoOrderOfOtherUsers(t *testing.T) {
	f := newFixture(t)
	other := newFixtureOn(t, f.Server)
	sockets := []*apptest.Socket{other.customer.OpenSocket(), other.merchant.OpenSocket(), other.rider.OpenSocket()}
	f.deliverOrder(f.placeOrder())

	// Events arrive in commit order, so the first ID shows that no earlier one was delivered.
	ownOrderID := other.placeClaimedOrder()
	for _, socket := range sockets {
		assert.Equal(t, ownOrderID, waitForOrderID(socket))
	}
}

func TestRidersLearnThatAnOrderBecameAvailable(t *testing.T) {
	f := newFixture(t)
	socket := f.rider.OpenSocket()
	f.placeAcceptedOrder()
	assert.Equal(t, realtime.Event{Topic: realtime.TopicOrder}, socket.WaitForEvent(realtime.TopicOrder))
}

// waitForOrderID skips the events without an ID, which go to a whole role.
func waitForOrderID(socket *apptest.Socket) uuid.UUID {
	for {
		if event := socket.WaitForEvent(realtime.TopicOrder); event.ID != uuid.Nil {
			return event.ID
		}
	}
}
