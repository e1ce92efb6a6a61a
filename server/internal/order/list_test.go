package order_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/openapi"
)

func TestMerchantQueueHoldsEveryOpenOrderOldestFirst(t *testing.T) {
	f := newFixture(t)
	expectedIDs := lo.Times(25, func(int) uuid.UUID { return f.placeOrder() })
	assert.Equal(t, expectedIDs, listOrderIDs(f.merchant, merchantQueuePath))
}

func TestCustomerListIsPaginatedNewestFirst(t *testing.T) {
	f := newFixture(t)
	orderIDs := lo.Times(21, func(int) uuid.UUID { return f.placeOrder() })
	firstPage := apptest.Decode[openapi.OrderPage](f.customer.Get("/orders"))
	assert.Equal(t, orderIDs[20], firstPage.Items[0].ID)
	assert.Equal(t, orderIDs[:1], listOrderIDs(f.customer, "/orders?cursor="+*firstPage.NextCursor))
}

func TestCompletedOrderMovesToTheFinishedLists(t *testing.T) {
	f := newFixture(t)
	expectedIDs := []uuid.UUID{f.deliverOrder(f.placeOrder())}
	assert.Empty(t, listOrderIDs(f.merchant, merchantQueuePath))
	assert.Empty(t, listOrderIDs(f.rider, "/rider/orders?filter=assigned"))
	assert.Equal(t, expectedIDs, listOrderIDs(f.merchant, "/merchant/orders?filter=finished"))
	assert.Equal(t, expectedIDs, listOrderIDs(f.rider, "/rider/orders?filter=finished"))
}

func TestMerchantListsOnlyUndecidedAfterSales(t *testing.T) {
	f := newFixture(t)
	decideAfterSale(f.merchant, f.openAfterSale(f.placeOrder()), denial).RequireSuccess()
	expectedIDs := []uuid.UUID{f.openAfterSale(f.placeOrder())}
	assert.Equal(t, expectedIDs, listOrderIDs(f.merchant, "/merchant/orders?filter=openAfterSale"))
}
