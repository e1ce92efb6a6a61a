package httpapi

import (
	"context"

	"github.com/samber/lo"

	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/order"
)

// CreateAfterSale implements openapi.StrictServerInterface.
func (s *Server) CreateAfterSale(ctx context.Context, request openapi.CreateAfterSaleRequestObject) (openapi.CreateAfterSaleResponseObject, error) {
	view, err := s.Orders.RequestAfterSale(ctx, getViewer(ctx), request.ID, request.Body.Reason, lo.FromPtr(request.Body.ImageUrls))
	if err != nil {
		return nil, err
	}
	return openapi.CreateAfterSale201JSONResponse(convertOrder(view)), nil
}

// DecideAfterSale implements openapi.StrictServerInterface.
func (s *Server) DecideAfterSale(ctx context.Context, request openapi.DecideAfterSaleRequestObject) (openapi.DecideAfterSaleResponseObject, error) {
	view, err := s.Orders.DecideAfterSale(ctx, getViewer(ctx), request.ID, order.Decision{
		IsApproval: request.Body.Decision == openapi.AfterSaleDecisionApprove,
		RefundFen:  request.Body.RefundFen,
		Reason:     request.Body.Reason,
	})
	if err != nil {
		return nil, err
	}
	return openapi.DecideAfterSale200JSONResponse(convertOrder(view)), nil
}

// EscalateAfterSale implements openapi.StrictServerInterface.
func (s *Server) EscalateAfterSale(ctx context.Context, request openapi.EscalateAfterSaleRequestObject) (openapi.EscalateAfterSaleResponseObject, error) {
	view, err := s.Orders.EscalateAfterSale(ctx, getViewer(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.EscalateAfterSale200JSONResponse(convertOrder(view)), nil
}
