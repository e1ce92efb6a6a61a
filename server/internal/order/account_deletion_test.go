package order_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/order"
)

func (f *fixture) cancelForDeletedUser(user *apptest.Client) {
	require.NoError(f.t, f.DB.Transaction(func(tx *gorm.DB) error { return order.CancelForDeletedUser(tx, user.ID, f.Clock.Now()) }))
}

func TestDeletingACustomerCancelsOnlyPendingOrders(t *testing.T) {
	f := newFixture(t)
	pendingID, acceptedID := f.placeOrder(), f.placeAcceptedOrder()
	f.cancelForDeletedUser(f.customer)
	assert.Equal(t, openapi.OrderStatusCancelled, getOrder(f.merchant, pendingID).Status)
	assert.Equal(t, openapi.OrderStatusAccepted, getOrder(f.merchant, acceptedID).Status)
}

func TestDeletingAMerchantRefundsTheStoresOpenOrders(t *testing.T) {
	f := newFixture(t)
	orderID := f.placePaidOrder()
	setStatus(f.merchant, orderID, "accepted").RequireSuccess()
	f.cancelForDeletedUser(f.merchant)
	f.RunJobs()
	assert.Equal(t, openapi.PayStateRefunded, getOrder(f.customer, orderID).PayState)
}

func TestDeletingARiderLetsTheStoreFinishTheDelivery(t *testing.T) {
	f := newFixture(t)
	orderID := f.placePickedUpOrder()
	f.cancelForDeletedUser(f.rider)
	setStatus(f.merchant, orderID, "completed").RequireSuccess()
}

func TestRefundIsOutstandingUntilConfirmed(t *testing.T) {
	f := newFixture(t)
	f.cancelPaidOrder()
	assert.True(t, lo.Must(order.HasOutstandingRefunds(f.DB, f.customer.ID)))
	f.RunJobs()
	assert.False(t, lo.Must(order.HasOutstandingRefunds(f.DB, f.customer.ID)))
}

func TestRedactedOrderKeepsItsTotalButNoPersonalData(t *testing.T) {
	f := newFixture(t)
	orderID := f.openAfterSale(f.placeOrder(apptest.JSON{"note": "王小梅收"}))
	require.NoError(t, order.RedactUser(f.DB, f.customer.ID))

	response := f.customer.Get(buildPath(orderID, ""))
	assert.NotRegexp(t, customerPhone+"|王小梅|珍贝路|少送", string(response.Body))
	assert.EqualValues(t, deliveryTotalFen, apptest.Decode[openapi.Order](response).TotalFen)
}

func TestOrderOutlivesItsStoreAndRider(t *testing.T) {
	f := newFixture(t)
	orderID := f.deliverOrder(f.placeOrder())
	require.NoError(t, f.DB.Delete(&model.User{}, []uuid.UUID{f.merchant.ID, f.rider.ID}).Error)
	assert.Equal(t, openapi.OrderStore{Name: "老街面馆"}, getOrder(f.customer, orderID).Store)
}
