package order_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
)

const availablePath = "/rider/orders?filter=available"

func TestRidersSeeOnlyAcceptedUnclaimedDeliveryOrders(t *testing.T) {
	f := newFixture(t)
	f.placeOrder()
	f.placeAcceptedOrder(pickup)
	f.placeClaimedOrder()
	expectedID := f.placeAcceptedOrder()
	assert.Equal(t, []uuid.UUID{expectedID}, listOrderIDs(f.rider, availablePath))
}

func TestTwentyRidersClaimingOneOrderHaveOneWinner(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeAcceptedOrder()
	riders := lo.Times(20, func(int) *apptest.Client { return f.NewUser(model.RoleRider) })
	responses := apptest.SendConcurrently(len(riders), func(index int) *apptest.Response {
		return riders[index].Post(buildPath(orderID, "/claim"), nil)
	})
	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 19}, apptest.CountStatuses(responses))
}

func TestRepeatingAClaimSucceeds(t *testing.T) {
	f := newFixture(t)
	f.rider.Post(buildPath(f.placeClaimedOrder(), "/claim"), nil).RequireStatus(http.StatusOK)
}

func TestPendingOrderCannotBeClaimed(t *testing.T) {
	f := newFixture(t)
	f.rider.Post(buildPath(f.placeOrder(), "/claim"), nil).RequireStatus(http.StatusNotFound)
}

func TestRiderOrStoreReturnsAnOrderToTheAvailableList(t *testing.T) {
	f := newFixture(t)
	for _, client := range []*apptest.Client{f.rider, f.merchant} {
		orderID := f.placeClaimedOrder()
		client.Delete(buildPath(orderID, "/claim")).RequireSuccess()
		assert.Contains(t, listOrderIDs(f.rider, availablePath), orderID)
	}
}

func TestClaimCannotBeRemovedAfterPickup(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeClaimedOrder()
	setStatus(f.merchant, orderID, "ready").RequireSuccess()
	setStatus(f.rider, orderID, "delivering").RequireSuccess()
	f.rider.Delete(buildPath(orderID, "/claim")).RequireStatus(http.StatusConflict)
	f.merchant.Delete(buildPath(orderID, "/claim")).RequireStatus(http.StatusConflict)
}

func TestRiderCannotPickUpBeforeTheOrderIsReady(t *testing.T) {
	f := newFixture(t)
	setStatus(f.rider, f.placeClaimedOrder(), "delivering").RequireStatus(http.StatusConflict)
}
