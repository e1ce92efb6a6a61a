package order_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/openapi"
)

var (
	approval = apptest.JSON{"decision": "approve"}
	denial   = apptest.JSON{"decision": "deny", "reason": "出餐时已核对"}
)

func (f *fixture) requestAfterSale(orderID uuid.UUID) *apptest.Response {
	return f.customer.Post(buildPath(orderID, "/after-sale"), apptest.JSON{"reason": "少送了一碗面"})
}

// openAfterSale completes the pending order and opens its case.
func (f *fixture) openAfterSale(orderID uuid.UUID) uuid.UUID {
	f.requestAfterSale(f.deliverOrder(orderID)).RequireStatus(http.StatusCreated)
	return orderID
}

func (f *fixture) escalateAfterSale(orderID uuid.UUID) *apptest.Response {
	return f.customer.Post(buildPath(orderID, "/after-sale/escalation"), nil)
}

func decideAfterSale(client *apptest.Client, orderID uuid.UUID, decision apptest.JSON) *apptest.Response {
	return client.Post(buildPath(orderID, "/after-sale/decision"), decision)
}

func TestAfterSaleNeedsACompletedOrder(t *testing.T) {
	f := newFixture(t)
	f.requestAfterSale(f.placeAcceptedOrder()).RequireStatus(http.StatusConflict)
}

func TestAfterSaleClosesSevenDaysAfterCompletion(t *testing.T) {
	f := newFixture(t)
	firstID, secondID := f.deliverOrder(f.placeOrder()), f.deliverOrder(f.placeOrder())
	f.Clock.Advance(7 * 24 * time.Hour)
	f.requestAfterSale(firstID).RequireSuccess()
	f.Clock.Advance(time.Second)
	f.requestAfterSale(secondID).RequireError(http.StatusConflict, "after_sale_expired")
}

func TestOrderHasOnlyOneAfterSale(t *testing.T) {
	f := newFixture(t)
	f.requestAfterSale(f.openAfterSale(f.placeOrder())).RequireError(http.StatusConflict, "after_sale_exists")
}

func TestAfterSalePhotoIsServedToTheStoreButNotTheRider(t *testing.T) {
	f := newFixture(t)
	url := f.customer.UploadImage()
	orderID := f.deliverOrder(f.placeOrder())
	f.customer.Post(buildPath(orderID, "/after-sale"), apptest.JSON{"reason": "汤洒了", "imageUrls": []string{url}}).RequireSuccess()

	f.merchant.Get(url).RequireStatus(http.StatusOK)
	f.rider.Get(url).RequireStatus(http.StatusNotFound)
}

func TestApprovalRefundsTheTotalByDefault(t *testing.T) {
	f := newFixture(t)
	orderID := f.openAfterSale(f.placePaidOrder())
	decideAfterSale(f.merchant, orderID, approval).RequireSuccess()
	f.RunJobs()
	assert.Equal(t, openapi.PayStateRefunded, getOrder(f.customer, orderID).PayState)
}

func TestPartialRefundLeavesTheOrderPaid(t *testing.T) {
	f := newFixture(t)
	orderID := f.openAfterSale(f.placePaidOrder())
	decideAfterSale(f.merchant, orderID, apptest.JSON{"decision": "approve", "refundFen": 1500}).RequireSuccess()
	f.RunJobs()

	refunded := getOrder(f.customer, orderID)
	assert.EqualValues(t, 1500, refunded.RefundedFen)
	assert.Equal(t, openapi.PayStatePaid, refunded.PayState)
}

func TestRefundOutsideTheTotalIsRefused(t *testing.T) {
	f := newFixture(t)
	orderID := f.openAfterSale(f.placePaidOrder())
	for _, refundFen := range []int{0, -1, deliveryTotalFen + 1} {
		decideAfterSale(f.merchant, orderID, apptest.JSON{"decision": "approve", "refundFen": refundFen}).RequireInvalidField("refundFen")
	}
}

func TestRefundOfAHandoverOrderIsSettledInPerson(t *testing.T) {
	f := newFixture(t)
	approved := apptest.Decode[openapi.Order](decideAfterSale(f.merchant, f.openAfterSale(f.placeOrder()), approval))
	f.RunJobs()
	assert.Equal(t, openapi.RefundStateSettledInPerson, approved.Refunds[0].State)
	assert.Empty(t, f.Payments.GetMessages())
}

func TestDenialNeedsAReason(t *testing.T) {
	f := newFixture(t)
	decideAfterSale(f.merchant, f.openAfterSale(f.placeOrder()), apptest.JSON{"decision": "deny"}).RequireInvalidField("reason")
}

func TestSimultaneousApprovalsRefundOnce(t *testing.T) {
	f := newFixture(t)
	orderID := f.openAfterSale(f.placePaidOrder())
	responses := apptest.SendConcurrently(5, func(int) *apptest.Response { return decideAfterSale(f.merchant, orderID, approval) })
	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 4}, apptest.CountStatuses(responses))
	assert.Len(t, getOrder(f.customer, orderID).Refunds, 1)
}

func TestUnansweredAfterSaleCanBeEscalatedAfterADay(t *testing.T) {
	f := newFixture(t)
	orderID := f.openAfterSale(f.placeOrder())
	f.Clock.Advance(24*time.Hour - time.Second)
	f.escalateAfterSale(orderID).RequireStatus(http.StatusConflict)
	f.Clock.Advance(time.Second)
	f.escalateAfterSale(orderID).RequireSuccess()
	assert.Equal(t, []uuid.UUID{orderID}, listOrderIDs(f.moderator, casesPath))
}

func TestModeratorOverturnsADenial(t *testing.T) {
	f := newFixture(t)
	orderID := f.openAfterSale(f.placePaidOrder())
	decideAfterSale(f.merchant, orderID, denial).RequireSuccess()
	f.escalateAfterSale(orderID).RequireSuccess()
	decideAfterSale(f.moderator, orderID, approval).RequireSuccess()
	f.RunJobs()
	assert.EqualValues(t, deliveryTotalFen, getOrder(f.customer, orderID).RefundedFen)
}

func TestDenialByAModeratorIsFinal(t *testing.T) {
	f := newFixture(t)
	orderID := f.openAfterSale(f.placeOrder())
	decideAfterSale(f.merchant, orderID, denial).RequireSuccess()
	f.escalateAfterSale(orderID).RequireSuccess()
	decideAfterSale(f.moderator, orderID, denial).RequireSuccess()
	f.escalateAfterSale(orderID).RequireError(http.StatusConflict, "after_sale_not_escalatable")
}
