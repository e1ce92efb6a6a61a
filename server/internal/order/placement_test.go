package order_test

import (
	"math"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/openapi"
)

func TestDeliveryOrderAddsPackagingAndDelivery(t *testing.T) {
	f := newFixture(t)
	placed := apptest.Decode[openapi.Order](f.postOrder().RequireStatus(http.StatusCreated))
	assert.Equal(t, []int64{3000, 100, 300, 3400}, []int64{placed.ItemsFen, placed.PackagingFen, placed.DeliveryFen, placed.TotalFen})
}

func TestPickupOrderHasPackagingButNoDeliveryFee(t *testing.T) {
	f := newFixture(t)
	quote := f.quoteCart(pickup)
	assert.Equal(t, []int64{100, 0, 3100}, []int64{quote.PackagingFen, quote.DeliveryFen, quote.TotalFen})
}

func TestOrderKeepsSnapshotsOfItemsAndAddress(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeOrder()
	f.merchant.Delete("/menu-items/" + f.noodleID.String()).RequireSuccess()
	f.customer.Delete("/addresses/" + f.addressID.String()).RequireSuccess()

	placed := getOrder(f.customer, orderID)
	assert.Equal(t, []openapi.OrderItem{{ItemID: f.noodleID, Name: "雪菜肉丝面", PriceFen: noodlePriceFen, Qty: 2}}, placed.Items)
	assert.Equal(t, "珍贝路 88 号", placed.AddressSnapshot.Detail)
}

func TestLinesOfOneItemAreMerged(t *testing.T) {
	f := newFixture(t)
	items := f.quoteCart(buildLines(f.noodleID, 1, 2)).Items
	require.Len(t, items, 1)
	assert.Equal(t, 3, items[0].Qty)
}

func TestInvalidQuantitiesAreRefused(t *testing.T) {
	f := newFixture(t)
	for _, quantities := range [][]int{{}, {0}, {-1}, {100}, {math.MaxInt32}, {60, 60}, {5, -3}} {
		f.postOrder(buildLines(f.noodleID, quantities...)).RequireInvalidField("items")
	}
}

func TestOverlongNoteIsRefused(t *testing.T) {
	f := newFixture(t)
	f.postOrder(apptest.JSON{"note": strings.Repeat("辣", 101)}).RequireInvalidField("note")
}

func TestItemOfAnotherStoreIsRefused(t *testing.T) {
	f := newFixture(t)
	other := newFixtureOn(t, f.Server)
	assert.Contains(t, f.postOrder(buildLines(other.noodleID, 2)).RequireInvalidField("items"), "不属于这家店")
}

func TestAddressOfAnotherUserIsRefused(t *testing.T) {
	f := newFixture(t)
	f.NewUser().Post("/orders", f.buildCart()).RequireInvalidField("addressId")
}

func TestDeliveryNeedsAnAddress(t *testing.T) {
	f := newFixture(t)
	f.customer.Post("/orders", lo.OmitByKeys(f.buildCart(), []string{"addressId"})).RequireInvalidField("addressId")
}

func TestAddressOutsideTheRadiusIsRefused(t *testing.T) {
	f := newFixture(t)
	addressID := f.createAddress(apptest.JSON{"lat": 30.9, "lng": 120.246})
	assert.Contains(t, f.postOrder(apptest.JSON{"addressId": addressID}).RequireInvalidField("addressId"), "3.0 公里")
}

func TestAddressWithoutPinSkipsTheRadiusCheck(t *testing.T) {
	f := newFixture(t)
	orderID := f.placeOrder(apptest.JSON{"addressId": f.createAddress(nil)})
	assert.Nil(t, getOrder(f.merchant, orderID).AddressSnapshot.Lat)
}

func TestCartBelowTheMinimumIsRefusedWithTheShortfall(t *testing.T) {
	f := newFixture(t)
	assert.Contains(t, f.postOrder(buildLines(f.noodleID, 1)).RequireInvalidField("items"), "¥5.00")
}

func TestUnsupportedModeIsRefused(t *testing.T) {
	f := newFixture(t)
	f.updateStore(apptest.JSON{"supportsDelivery": false})
	f.postOrder().RequireInvalidField("mode")
}

func TestStoreThatClosedDuringCheckoutRefusesTheOrder(t *testing.T) {
	f := newFixture(t)
	require.Empty(t, f.quoteCart().Blockers)
	f.updateStore(apptest.JSON{"open": false})
	f.postOrder().RequireError(http.StatusConflict, "store_closed")
}

func TestSoldOutItemIsNamedInTheRefusal(t *testing.T) {
	f := newFixture(t)
	f.merchant.Put("/menu-items/"+f.noodleID.String()+"/availability", apptest.JSON{"available": false}).RequireSuccess()
	assert.Contains(t, f.postOrder().RequireError(http.StatusConflict, "item_unavailable").Message, "雪菜肉丝面")
}

func TestQuoteLeavesASoldOutItemOutOfTheTotal(t *testing.T) {
	f := newFixture(t)
	soldOutID := f.merchant.CreateMenuItem(f.storeID, apptest.JSON{"name": "煎饺", "available": false}).ID

	quote := f.quoteCart(apptest.JSON{"items": []apptest.JSON{{"itemId": f.noodleID, "qty": 2}, {"itemId": soldOutID, "qty": 1}}})
	assert.Equal(t, []openapi.UnavailableOrderItem{{ItemID: soldOutID, Name: new("煎饺")}}, quote.UnavailableItems)
	assert.EqualValues(t, deliveryTotalFen, quote.TotalFen)
}

func TestChangedTotalIsRefusedWithTheNewTotal(t *testing.T) {
	f := newFixture(t)
	f.updateStore(apptest.JSON{"deliveryFeeFen": 500})
	refusal := f.postOrder(apptest.JSON{"expectedTotalFen": deliveryTotalFen}).RequireError(http.StatusConflict, "total_changed")
	assert.Contains(t, refusal.Message, "¥36.00")
}

func TestResentOrderWithTheSameKeyIsPlacedOnce(t *testing.T) {
	f := newFixture(t)
	client := f.customer.WithHeader("Idempotency-Key", uuid.NewString())
	responses := apptest.SendConcurrently(5, func(int) *apptest.Response { return client.Post("/orders", f.buildCart()) })

	assert.Equal(t, map[int]int{http.StatusCreated: 5}, apptest.CountStatuses(responses))
	assert.Len(t, listOrderIDs(f.customer, "/orders"), 1)
}

func TestSimultaneousOrdersGetConsecutivePickupNumbers(t *testing.T) {
	f := newFixture(t)
	responses := apptest.SendConcurrently(12, func(int) *apptest.Response { return f.postOrder() })
	numbers := lo.Map(responses, func(response *apptest.Response, _ int) int {
		return apptest.Decode[openapi.Order](response).PickupNumber
	})
	assert.ElementsMatch(t, lo.RangeFrom(1, 12), numbers)
}

func TestPickupNumbersRestartAtMidnightInTheTown(t *testing.T) {
	f := newFixture(t)
	f.placeOrder()
	f.Clock.Advance(13*time.Hour + 59*time.Minute)
	assert.Equal(t, 2, getOrder(f.customer, f.placeOrder()).PickupNumber)
	f.Clock.Advance(time.Minute)
	assert.Equal(t, 1, getOrder(f.customer, f.placeOrder()).PickupNumber)
}

func TestOrdersBeyondTheDailyLimitAreRefused(t *testing.T) {
	f := newFixture(t, apptest.WithVariable("ORDERS_PER_DAY", "1"))
	f.placeOrder()
	f.postOrder().RequireStatus(http.StatusTooManyRequests)
}
