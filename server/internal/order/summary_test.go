package order_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/openapi"
)

func TestMerchantSummarySplitsTodaysSalesByCollector(t *testing.T) {
	f := newFixture(t)
	f.deliverOrder(f.placeOrder())
	decideAfterSale(f.merchant, f.openAfterSale(f.placePaidOrder()), apptest.JSON{"decision": "approve", "refundFen": 500}).RequireSuccess()
	pickupID := f.placeAcceptedOrder(pickup)
	setStatus(f.merchant, pickupID, "ready").RequireSuccess()
	setStatus(f.merchant, pickupID, "completed").RequireSuccess()
	setStatus(f.merchant, f.placeOrder(), "cancelled").RequireSuccess()
	f.placeOrder()

	expected := openapi.MerchantSummary{
		PendingCount: 1, CompletedCount: 3, CancelledCount: 1, SalesFen: 9900, OnlineFen: 3400, StoreCashFen: 3100, RefundFen: 500,
		RiderCash: []openapi.CashTotal{{Name: "张师傅", OrderCount: 1, AmountFen: 3400}},
	}
	assert.Equal(t, expected, apptest.Decode[openapi.MerchantSummary](f.merchant.Get("/merchant/summary")))
}

func TestRiderSummaryTotalsOnlyHandoverPaymentsPerStore(t *testing.T) {
	f := newFixture(t)
	f.deliverOrder(f.placeOrder())
	f.deliverOrder(f.placeOrder())
	f.deliverOrder(f.placePaidOrder())

	expected := openapi.RiderSummary{
		CompletedCount: 3, DeliveryFen: 900, StoreCash: []openapi.CashTotal{{Name: "老街面馆", OrderCount: 2, AmountFen: 6800}},
	}
	assert.Equal(t, expected, apptest.Decode[openapi.RiderSummary](f.rider.Get("/rider/summary")))
}

func TestSummaryResetsAtMidnightInTheTown(t *testing.T) {
	f := newFixture(t)
	f.deliverOrder(f.placeOrder())
	f.Clock.Advance(14 * time.Hour)
	assert.Zero(t, apptest.Decode[openapi.MerchantSummary](f.merchant.Get("/merchant/summary")).SalesFen)
}
