package order_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/payment"
)

const casesPath = "/moderation/order-cases"

func (f *fixture) cancelPaidOrder() (orderID, refundID uuid.UUID) {
	cancelled := apptest.Decode[openapi.Order](setStatus(f.customer, f.placePaidOrder(), "cancelled"))
	require.Len(f.t, cancelled.Refunds, 1)
	return cancelled.ID, cancelled.Refunds[0].ID
}

func (f *fixture) createFailingRefund() (orderID, refundID uuid.UUID) {
	f.Payments.SetFailure(errors.New("insufficient balance"))
	orderID, refundID = f.cancelPaidOrder()
	for range 5 {
		require.Empty(f.t, listOrderIDs(f.moderator, casesPath))
		f.runJobsAfter(time.Hour)
	}
	return orderID, refundID
}

func TestOrderBecomesRefundedOnlyWhenTheGatewayConfirms(t *testing.T) {
	f := newFixture(t)
	f.Payments.DeferRefunds()
	orderID, refundID := f.cancelPaidOrder()
	f.RunJobs()
	require.Equal(t, openapi.PayStatePaid, getOrder(f.customer, orderID).PayState)

	f.reportPayment(payment.RefundSucceeded, refundID).RequireSuccess()
	assert.Equal(t, openapi.PayStateRefunded, getOrder(f.customer, orderID).PayState)
}

func TestRepeatedRefundCallbackCountsOnce(t *testing.T) {
	f := newFixture(t)
	orderID, refundID := f.cancelPaidOrder()
	responses := apptest.SendConcurrently(5, func(int) *apptest.Response { return f.reportPayment(payment.RefundSucceeded, refundID) })
	assert.Equal(t, map[int]int{http.StatusNoContent: 5}, apptest.CountStatuses(responses))
	assert.EqualValues(t, deliveryTotalFen, getOrder(f.customer, orderID).RefundedFen)
}

func TestFailedRefundIsRetriedUntilItSucceeds(t *testing.T) {
	f := newFixture(t)
	orderID, _ := f.createFailingRefund()
	f.Payments.SetFailure(nil)
	f.runJobsAfter(time.Hour)
	assert.Equal(t, openapi.PayStateRefunded, getOrder(f.customer, orderID).PayState)
}

func TestOnlyModeratorsSeeWhyARefundKeepsFailing(t *testing.T) {
	f := newFixture(t)
	orderID, _ := f.createFailingRefund()
	require.Equal(t, []uuid.UUID{orderID}, listOrderIDs(f.moderator, casesPath))
	assert.Equal(t, new("insufficient balance"), getOrder(f.moderator, orderID).Refunds[0].LastError)
	assert.Nil(t, getOrder(f.customer, orderID).Refunds[0].LastError)
}

func TestRefundUnconfirmedForADayGoesToModerators(t *testing.T) {
	f := newFixture(t)
	f.Payments.DeferRefunds()
	orderID, _ := f.cancelPaidOrder()
	f.runJobsAfter(23 * time.Hour)
	require.Empty(t, listOrderIDs(f.moderator, casesPath))
	f.runJobsAfter(time.Hour)
	assert.Equal(t, []uuid.UUID{orderID}, listOrderIDs(f.moderator, casesPath))
}

func TestModeratorRetriesAFailingRefund(t *testing.T) {
	f := newFixture(t)
	_, refundID := f.createFailingRefund()
	f.Payments.SetFailure(nil)
	retried := apptest.Decode[openapi.Order](f.moderator.Post("/moderation/refunds/"+refundID.String()+"/retry", nil))
	assert.Equal(t, openapi.PayStateRefunded, retried.PayState)
}

func TestRefundSettledByAModeratorIsNotSentAgain(t *testing.T) {
	f := newFixture(t)
	orderID, refundID := f.createFailingRefund()
	f.moderator.Post("/moderation/refunds/"+refundID.String()+"/settlement", apptest.JSON{"reason": "已转账"}).RequireSuccess()
	f.Payments.SetFailure(nil)
	f.runJobsAfter(time.Hour)

	assert.Empty(t, f.Payments.GetMessages())
	assert.EqualValues(t, deliveryTotalFen, getOrder(f.customer, orderID).RefundedFen)
}

func TestRefundThatIsNotFailingCannotBeSettled(t *testing.T) {
	f := newFixture(t)
	_, refundID := f.cancelPaidOrder()
	f.moderator.Post("/moderation/refunds/"+refundID.String()+"/settlement", apptest.JSON{"reason": "已转账"}).
		RequireError(http.StatusConflict, "refund_not_failing")
}
