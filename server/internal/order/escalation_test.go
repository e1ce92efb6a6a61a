package order_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func (f *fixture) escalateOrder(orderID uuid.UUID) *apptest.Response {
	return f.customer.Post(buildPath(orderID, "/escalation"), nil)
}

func (f *fixture) placeEscalatedOrder() uuid.UUID {
	orderID := f.placePaidOrder()
	setStatus(f.merchant, orderID, "accepted").RequireSuccess()
	f.Clock.Advance(3 * time.Hour)
	f.escalateOrder(orderID).RequireSuccess()
	return orderID
}

func TestOrderCannotBeEscalatedBeforeThreeHours(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeAcceptedOrder()
	f.Clock.Advance(3*time.Hour - time.Second)
	f.escalateOrder(orderID).RequireError(http.StatusConflict, "order_not_overdue")
}

func TestModeratorCancelsAnEscalatedOrderWithARefund(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeEscalatedOrder()
	setStatus(f.moderator, orderID, "cancelled").RequireSuccess()
	f.RunJobs()
	assert.Equal(t, openapi.PayStateRefunded, getOrder(f.customer, orderID).PayState)
}

func TestModeratorSeesNoCustomerData(t *testing.T) {
	f := newFixture(t)
	assert.Nil(t, getOrder(f.moderator, f.placeEscalatedOrder()).AddressSnapshot)
}

func TestCancellationByAModeratorIsAudited(t *testing.T) {
	f := newFixture(t)
	setStatus(f.moderator, f.placeEscalatedOrder(), "cancelled").RequireSuccess()
	var entry model.AuditEntry
	require.NoError(t, f.DB.Take(&entry).Error)
	assert.Equal(t, model.AuditCancelOrder, entry.Action)
}

func TestModeratorCannotDecideTheirOwnOrder(t *testing.T) {
	f := newFixture(t)
	f.customer = f.NewUser(model.RoleModerator)
	f.addressID = f.createAddress(nil)
	setStatus(f.customer, f.placeEscalatedOrder(), "cancelled").RequireError(http.StatusForbidden, "own_case")
}

func TestDismissedOrderCanBeEscalatedAgainAfterThreeHours(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeEscalatedOrder()
	f.moderator.Delete(buildPath(orderID, "/escalation")).RequireSuccess()
	f.escalateOrder(orderID).RequireStatus(http.StatusConflict)
	f.Clock.Advance(3 * time.Hour)
	f.escalateOrder(orderID).RequireSuccess()
}

func TestFinishingAnOrderClosesItsEscalation(t *testing.T) {
	f := newFixture(t)
	setStatus(f.merchant, f.placeEscalatedOrder(), "cancelled").RequireSuccess()
	assert.Empty(t, listOrderIDs(f.moderator, casesPath))
}
