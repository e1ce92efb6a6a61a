package order_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/app"
	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/payment"
)

const merchantQueuePath = "/merchant/orders?filter=open"

func TestOnlineOrderReachesTheMerchantOncePaid(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeOrder(online)
	require.Empty(t, listOrderIDs(f.merchant, merchantQueuePath))
	setStatus(f.merchant, orderID, "accepted").RequireStatus(http.StatusNotFound)

	f.reportPayment(payment.PaymentSucceeded, f.startPayment(orderID)).RequireStatus(http.StatusNoContent)
	assert.Equal(t, []uuid.UUID{orderID}, listOrderIDs(f.merchant, merchantQueuePath))
}

func TestOnlinePaymentIsRefusedWithoutAGateway(t *testing.T) {
	f := newFixture(t, apptest.WithDependencies(func(dependencies *app.Dependencies) { dependencies.Payment = nil }))
	f.postOrder(online).RequireInvalidField("payMethod")
}

func TestPayingAgainResumesThePendingPayment(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeOrder(online)
	firstID := f.startPayment(orderID)
	assert.Equal(t, firstID, f.startPayment(orderID))
}

func TestFailedPaymentCanBeRetriedWithANewPayment(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeOrder(online)
	failedID := f.startPayment(orderID)
	f.reportPayment(payment.PaymentFailed, failedID).RequireSuccess()
	require.True(t, getOrder(f.customer, orderID).PaymentFailed)
	assert.NotEqual(t, failedID, f.startPayment(orderID))
}

func TestPaidOrderCannotBePaidAgain(t *testing.T) {
	f := newFixture(t)
	f.customer.Post(buildPath(f.placePaidOrder(), "/payments"), nil).RequireError(http.StatusConflict, "order_not_payable")
}

func TestUnsignedCallbackIsRefused(t *testing.T) {
	f := newFixture(t)
	event := payment.Event{Type: payment.PaymentSucceeded, ID: f.startPayment(f.placeOrder(online)), AmountFen: deliveryTotalFen}
	f.NewGuest().Post("/payments/callback", event).RequireError(http.StatusUnauthorized, "invalid_signature")
}

func TestCallbackWithAnotherAmountIsRefused(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeOrder(online)
	f.sendCallback(payment.Event{Type: payment.PaymentSucceeded, ID: f.startPayment(orderID), AmountFen: 1}).RequireInvalidField("amountFen")
	assert.Equal(t, openapi.PayStateUnpaid, getOrder(f.customer, orderID).PayState)
}

func TestRepeatedCallbackPaysOnce(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeOrder(online)
	paymentID := f.startPayment(orderID)
	responses := apptest.SendConcurrently(10, func(int) *apptest.Response { return f.reportPayment(payment.PaymentSucceeded, paymentID) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 10}, apptest.CountStatuses(responses))
	assert.Empty(t, getOrder(f.customer, orderID).Refunds)
	assert.Len(t, listNotifications(f.merchant), 1)
}

func TestFailureReportedAfterSuccessIsIgnored(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeOrder(online)
	paymentID := f.startPayment(orderID)
	f.reportPayment(payment.PaymentSucceeded, paymentID).RequireSuccess()
	f.reportPayment(payment.PaymentFailed, paymentID).RequireSuccess()
	assert.Equal(t, openapi.PayStatePaid, getOrder(f.customer, orderID).PayState)
}

func TestLatePaymentIsRefundedAndNeverReachesTheStore(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeOrder(online)
	paymentID := f.startPayment(orderID)
	f.runJobsAfter(15 * time.Minute)
	f.reportPayment(payment.PaymentSucceeded, paymentID).RequireSuccess()
	f.RunJobs()

	assert.Equal(t, openapi.PayStateRefunded, getOrder(f.customer, orderID).PayState)
	f.merchant.Get(buildPath(orderID, "")).RequireStatus(http.StatusNotFound)
}

func TestSecondPaymentIsRefundedAndTheOrderStaysPaid(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeOrder(online)
	firstID := f.startPayment(orderID)
	f.reportPayment(payment.PaymentFailed, firstID).RequireSuccess()
	f.reportPayment(payment.PaymentSucceeded, f.startPayment(orderID)).RequireSuccess()
	f.reportPayment(payment.PaymentSucceeded, firstID).RequireSuccess()
	f.RunJobs()

	require.Len(t, f.Payments.GetMessages(), 1)
	assert.Equal(t, firstID, f.Payments.GetMessages()[0].PaymentID)
	paid := getOrder(f.customer, orderID)
	assert.Equal(t, openapi.PayStatePaid, paid.PayState)
	assert.Zero(t, paid.RefundedFen)
}

func TestPaymentAgainstTimeoutEitherPaysOrRefunds(t *testing.T) {
	f := newFixture(t)
	for range 10 {
		orderID := f.placeOrder(online)
		paymentID := f.startPayment(orderID)
		f.Clock.Advance(15 * time.Minute)
		var group sync.WaitGroup
		group.Go(f.RunJobs)
		group.Go(func() { f.reportPayment(payment.PaymentSucceeded, paymentID) })
		group.Wait()
		f.RunJobs()

		result := getOrder(f.customer, orderID)
		expectedPayStates := map[openapi.OrderStatus]openapi.PayState{"pending": "paid", "cancelled": "refunded"}
		assert.Equal(t, expectedPayStates[result.Status], result.PayState)
	}
}
