package order_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func TestOrderIsHiddenFromUsersWhoAreNoParty(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeClaimedOrder()
	for _, outsider := range []*apptest.Client{f.NewUser(), f.NewUser(model.RoleMerchant), f.NewUser(model.RoleRider), f.moderator} {
		outsider.Get(buildPath(orderID, "")).RequireError(http.StatusNotFound, "order_not_found")
		setStatus(outsider, orderID, "cancelled").RequireError(http.StatusNotFound, "order_not_found")
	}
}

func TestCandidateRiderSeesTheDistanceButNoCustomerData(t *testing.T) {
	f := newFixture(t)
	offered := getOrder(f.rider, f.placeAcceptedOrder(apptest.JSON{"note": "放在门口"}))
	assert.Equal(t, new(1100), offered.DistanceMeters)
	assert.Nil(t, offered.UserID)
	assert.Nil(t, offered.Customer)
	assert.Nil(t, offered.AddressSnapshot)
	assert.Nil(t, offered.Note)
}

func TestStoreAndAssignedRiderSeeTheCustomerWhileTheOrderIsOpen(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeClaimedOrder()
	assert.Equal(t, customerPhone, getOrder(f.merchant, orderID).AddressSnapshot.Phone)
	assert.Equal(t, customerPhone, getOrder(f.rider, orderID).AddressSnapshot.Phone)
}

func TestStoreAndRiderLoseTheCustomerDataOnCompletion(t *testing.T) {
	f := newFixture(t)
	orderID := f.deliverOrder(f.placeOrder())
	for _, client := range []*apptest.Client{f.merchant, f.rider} {
		body := string(client.Get(buildPath(orderID, "")).RequireSuccess().Body)
		assert.NotRegexp(t, customerPhone+"|王小梅|珍贝路", body)
	}
}

func TestCustomerSeesOnlyAMaskedRiderName(t *testing.T) {
	f := newFixture(t)
	assert.Equal(t, &openapi.OrderContact{Name: "张**"}, getOrder(f.customer, f.placeClaimedOrder()).Rider)
}

func TestBlockDoesNotAffectAnOpenOrder(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeOrder()
	f.customer.Put("/me/blocks/"+f.merchant.ID.String(), nil).RequireSuccess()
	setStatus(f.merchant, orderID, "accepted").RequireSuccess()
	assert.Equal(t, "老街面馆", getOrder(f.customer, orderID).Store.Name)
}

func TestCustomerDoesNotLearnTheRidersID(t *testing.T) {
	f := newFixture(t)
	response := f.customer.Get(buildPath(f.placeClaimedOrder(), "")).RequireSuccess()
	assert.NotContains(t, string(response.Body), f.rider.ID.String())
}

func TestRiderDoesNotSeeAnAfterSaleRefund(t *testing.T) {
	f := newFixture(t)
	orderID := f.openAfterSale(f.placePaidOrder())
	decideAfterSale(f.merchant, orderID, approval).RequireSuccess()
	f.RunJobs()
	require.Equal(t, openapi.PayStateRefunded, getOrder(f.customer, orderID).PayState)

	riderView := getOrder(f.rider, orderID)

	assert.Zero(t, riderView.RefundedFen)
	assert.Equal(t, openapi.PayStatePaid, riderView.PayState)
}
