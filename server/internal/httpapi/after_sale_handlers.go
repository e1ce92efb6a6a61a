package httpapi

import (
	"context"

	"github.com/samber/lo"

	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/order"
)

func (s *Server) CreateAfterSale(
	ctx context.Context, request openapi.CreateAfterSaleRequestObject,
) (openapi.CreateAfterSaleResponseObject, error) {
	view, err := s.Orders.RequestAfterSale(ctx, getViewer(ctx), request.ID, request.Body.Reason, lo.FromPtr(request.Body.ImageUrls))
	return openapi.CreateAfterSale201JSONResponse(convertOrder(view)), err
}

func (s *Server) DecideAfterSale(
	ctx context.Context, request openapi.DecideAfterSaleRequestObject,
) (openapi.DecideAfterSaleResponseObject, error) {
	view, err := s.Orders.DecideAfterSale(ctx, getViewer(ctx), request.ID, order.Decision{
		IsApproval: request.Body.Decision == openapi.AfterSaleDecisionApprove,
		RefundFen:  request.Body.RefundFen,
		Reason:     request.Body.Reason,
	})
	return openapi.DecideAfterSale200JSONResponse(convertOrder(view)), err
}

func (s *Server) EscalateAfterSale(
	ctx context.Context, request openapi.EscalateAfterSaleRequestObject,
) (openapi.EscalateAfterSaleResponseObject, error) {
	view, err := s.Orders.EscalateAfterSale(ctx, getViewer(ctx), request.ID)
	return openapi.EscalateAfterSale200JSONResponse(convertOrder(view)), err
}
