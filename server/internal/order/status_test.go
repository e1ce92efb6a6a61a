package order_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/openapi"
)

func TestRiderDeliveryRecordsTheTimeOfEveryStatus(t *testing.T) {
	f := newFixture(t)
	times := getOrder(f.customer, f.deliverOrder(f.placeOrder())).StatusTimes
	assert.NotContains(t, []*time.Time{times.Accepted, times.Ready, times.Delivering, times.Completed}, (*time.Time)(nil))
	assert.Nil(t, times.Cancelled)
}

func TestCompletionMarksAHandoverOrderPaid(t *testing.T) {
	f := newFixture(t)
	assert.Equal(t, openapi.PayStatePaid, getOrder(f.customer, f.deliverOrder(f.placeOrder())).PayState)
}

func TestPickupOrderCompletesWithoutDelivering(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeAcceptedOrder(pickup)
	setStatus(f.merchant, orderID, "ready").RequireSuccess()
	setStatus(f.merchant, orderID, "delivering").RequireStatus(http.StatusConflict)
	setStatus(f.merchant, orderID, "completed").RequireSuccess()
}

func TestStoreDeliversAnUnclaimedOrderItself(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeAcceptedOrder()
	setStatus(f.merchant, orderID, "ready").RequireSuccess()
	setStatus(f.merchant, orderID, "delivering").RequireSuccess()
	assert.True(t, apptest.Decode[openapi.Order](setStatus(f.merchant, orderID, "completed")).SelfDelivered)
}

func TestStoreCannotDeliverAClaimedOrder(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeClaimedOrder()
	setStatus(f.merchant, orderID, "ready").RequireSuccess()
	setStatus(f.merchant, orderID, "delivering").RequireError(http.StatusConflict, "order_has_rider")
}

func TestCustomerCannotCancelAnAcceptedOrder(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeAcceptedOrder()
	assert.Empty(t, getOrder(f.customer, orderID).Actions)
	setStatus(f.customer, orderID, "cancelled").RequireError(http.StatusConflict, "order_status_conflict")
}

func TestCustomerCannotAcceptTheirOrder(t *testing.T) {
	f := newFixture(t)
	setStatus(f.customer, f.placeOrder(), "accepted").RequireStatus(http.StatusForbidden)
}

func TestStoreMustGiveAReasonToCancel(t *testing.T) {
	f := newFixture(t)
	f.merchant.Patch(buildPath(f.placeOrder(), "/status"), apptest.JSON{"status": "cancelled", "reason": "　"}).RequireInvalidField("reason")
}

func TestCustomerSeesWhyTheStoreCancelled(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeAcceptedOrder()
	setStatus(f.merchant, orderID, "cancelled").RequireSuccess()

	cancelled := getOrder(f.customer, orderID)
	assert.Equal(t, new(openapi.OrderCancelCauseStore), cancelled.CancelCause)
	assert.Equal(t, new("测试原因"), cancelled.CancelReason)
}

func TestAcceptingACancelledOrderConflictsAndLeavesOneRefund(t *testing.T) {
	f := newFixture(t)
	orderID := f.placePaidOrder()
	setStatus(f.customer, orderID, "cancelled").RequireSuccess()
	setStatus(f.merchant, orderID, "accepted").RequireError(http.StatusConflict, "order_status_conflict")
	f.RunJobs()
	assert.Len(t, f.Payments.GetMessages(), 1)
}

func TestCancelAgainstAcceptHasOneWinner(t *testing.T) {
	f := newFixture(t)
	for range 10 {
		orderID := f.placePaidOrder()
		responses := apptest.SendConcurrently(2, func(index int) *apptest.Response {
			if index == 0 {
				return setStatus(f.customer, orderID, "cancelled")
			}
			return setStatus(f.merchant, orderID, "accepted")
		})
		require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, apptest.CountStatuses(responses))
		wasCancelled := responses[0].Status == http.StatusOK
		assert.Equal(t, wasCancelled, len(getOrder(f.customer, orderID).Refunds) == 1)
	}
}
