package order_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/openapi"
)

func (f *fixture) suspendUser(user *apptest.Client) {
	f.moderator.Put("/moderation/users/"+user.ID.String()+"/suspension", apptest.JSON{"reason": "多次违规"}).RequireSuccess()
}

func (f *fixture) revokeRole(user *apptest.Client, role string) {
	f.moderator.Delete("/moderation/users/" + user.ID.String() + "/roles/" + role).RequireSuccess()
}

func TestSuspendingARiderLetsTheStoreFinishTheDelivery(t *testing.T) {
	f := newFixture(t)
	orderID := f.placePickedUpOrder()
	f.suspendUser(f.rider)
	setStatus(f.merchant, orderID, "completed").RequireSuccess()
}

func TestRevokingTheRiderRoleOffersTheOrderAgain(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeClaimedOrder()
	f.revokeRole(f.rider, "rider")
	assert.Nil(t, getOrder(f.merchant, orderID).Rider)
}

func TestRevokingTheMerchantRoleRefundsOpenOrders(t *testing.T) {
	f := newFixture(t)
	orderID := f.placePaidOrder()
	setStatus(f.merchant, orderID, "accepted").RequireSuccess()
	f.revokeRole(f.merchant, "merchant")
	f.RunJobs()
	assert.Equal(t, openapi.PayStateRefunded, getOrder(f.customer, orderID).PayState)
}

func TestSuspendingAMerchantLetsTheRiderFinishTheDelivery(t *testing.T) {
	f := newFixture(t)
	orderID := f.placePickedUpOrder()
	f.suspendUser(f.merchant)
	setStatus(f.rider, orderID, "completed").RequireSuccess()
}

func TestSuspendingACustomerKeepsTheirOrder(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeOrder()
	f.suspendUser(f.customer)
	assert.Equal(t, openapi.OrderStatusPending, getOrder(f.merchant, orderID).Status)
}
