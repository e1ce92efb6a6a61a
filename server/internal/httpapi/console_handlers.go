package httpapi

import (
	"context"

	"github.com/samber/lo"

	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/order"
)

func (s *Server) ListMerchantOrders(
	ctx context.Context, request openapi.ListMerchantOrdersRequestObject,
) (openapi.ListMerchantOrdersResponseObject, error) {
	page, err := s.Orders.ListMerchantOrders(ctx, getViewer(ctx), order.Filter(request.Params.Filter), request.Params.Cursor)
	return openapi.ListMerchantOrders200JSONResponse(convertOrderPage(page)), err
}

func (s *Server) ListRiderOrders(
	ctx context.Context, request openapi.ListRiderOrdersRequestObject,
) (openapi.ListRiderOrdersResponseObject, error) {
	page, err := s.Orders.ListRiderOrders(ctx, getViewer(ctx), order.Filter(request.Params.Filter), request.Params.Cursor)
	return openapi.ListRiderOrders200JSONResponse(convertOrderPage(page)), err
}

func (s *Server) GetMerchantSummary(
	ctx context.Context, _ openapi.GetMerchantSummaryRequestObject,
) (openapi.GetMerchantSummaryResponseObject, error) {
	summary, err := s.Orders.GetMerchantSummary(ctx, getViewer(ctx))
	return openapi.GetMerchantSummary200JSONResponse{
		PendingCount:       summary.PendingCount,
		OpenAfterSaleCount: summary.OpenAfterSaleCount,
		CompletedCount:     summary.CompletedCount,
		CancelledCount:     summary.CancelledCount,
		SalesFen:           summary.SalesFen,
		OnlineFen:          summary.OnlineFen,
		StoreCashFen:       summary.StoreCashFen,
		RefundFen:          summary.RefundFen,
		RiderCash:          convertCashTotals(summary.RiderCash),
	}, err
}

func (s *Server) GetRiderSummary(
	ctx context.Context, _ openapi.GetRiderSummaryRequestObject,
) (openapi.GetRiderSummaryResponseObject, error) {
	summary, err := s.Orders.GetRiderSummary(ctx, getViewer(ctx))
	return openapi.GetRiderSummary200JSONResponse{
		CompletedCount: summary.CompletedCount,
		DeliveryFen:    summary.DeliveryFen,
		StoreCash:      convertCashTotals(summary.StoreCash),
	}, err
}

func convertCashTotals(totals []order.CashTotal) []openapi.CashTotal {
	return lo.Map(totals, func(total order.CashTotal, _ int) openapi.CashTotal {
		return openapi.CashTotal{Name: total.Name, OrderCount: total.OrderCount, AmountFen: total.AmountFen}
	})
}
