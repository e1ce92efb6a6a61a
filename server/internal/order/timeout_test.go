package order_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/payment"
	"zhenhao/server/internal/sms"
)

func TestUnpaidOrderCancelsAfterFifteenMinutes(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeOrder(online)
	f.runJobsAfter(15*time.Minute - time.Second)
	require.Equal(t, openapi.OrderStatusPending, getOrder(f.customer, orderID).Status)
	f.runJobsAfter(time.Second)
	assert.Equal(t, new(openapi.OrderCancelCausePaymentTimeout), getOrder(f.customer, orderID).CancelCause)
}

func TestUnacceptedOrderCancelsTenMinutesAfterReachingTheStore(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeOrder(online)
	f.runJobsAfter(9 * time.Minute)
	f.reportPayment(payment.PaymentSucceeded, f.startPayment(orderID)).RequireSuccess()

	f.runJobsAfter(10*time.Minute - time.Second)
	require.Equal(t, openapi.OrderStatusPending, getOrder(f.customer, orderID).Status)
	f.runJobsAfter(time.Second)
	assert.Equal(t, new(openapi.OrderCancelCauseAcceptanceTimeout), getOrder(f.customer, orderID).CancelCause)
}

func TestAcceptedOrderGetsNeitherReminderNorTimeout(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeAcceptedOrder()
	f.runJobsAfter(time.Hour)
	assert.Empty(t, f.SMS.GetMessages())
	assert.Equal(t, openapi.OrderStatusAccepted, getOrder(f.customer, orderID).Status)
}

func TestMerchantGetsOneReminderAfterTwoMinutes(t *testing.T) {
	f := newFixture(t)
	f.placeOrder()
	f.runJobsAfter(2*time.Minute - time.Second)
	require.Empty(t, f.SMS.GetMessages())
	f.runJobsAfter(time.Second)
	f.runJobsAfter(5 * time.Minute)

	expected := sms.Message{Phone: f.merchant.Phone, Template: sms.TemplateOrderReminder, Parameters: map[string]string{"pickupNumber": "001"}}
	assert.Equal(t, []sms.Message{expected}, f.SMS.GetMessages())
}

func TestRemindersStopAtTheDailyLimit(t *testing.T) {
	f := newFixture(t, apptest.WithVariable("ORDER_REMINDERS_PER_DAY", "2"))
	for range 3 {
		f.placeOrder()
	}
	f.runJobsAfter(2 * time.Minute)
	assert.Len(t, f.SMS.GetMessages(), 2)
}

func TestFailedReminderIsRetriedWithoutUsingTheLimit(t *testing.T) {
	f := newFixture(t, apptest.WithVariable("ORDER_REMINDERS_PER_DAY", "1"))
	f.placeOrder()
	f.SMS.SetFailure(errors.New("gateway is down"))
	f.Clock.Advance(2 * time.Minute)
	require.Error(t, f.Jobs.RunDueJobs(t.Context()))

	f.SMS.SetFailure(nil)
	f.runJobsAfter(time.Minute)
	assert.Len(t, f.SMS.GetMessages(), 1)
}
