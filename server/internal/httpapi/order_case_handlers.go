package httpapi

import (
	"context"

	"zhenhao/server/internal/openapi"
)

// EscalateOrder implements openapi.StrictServerInterface.
func (s *Server) EscalateOrder(ctx context.Context, request openapi.EscalateOrderRequestObject) (openapi.EscalateOrderResponseObject, error) {
	view, err := s.Orders.EscalateOrder(ctx, getViewer(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.EscalateOrder200JSONResponse(convertOrder(view)), nil
}

// DismissOrderEscalation implements openapi.StrictServerInterface.
func (s *Server) DismissOrderEscalation(ctx context.Context, request openapi.DismissOrderEscalationRequestObject) (openapi.DismissOrderEscalationResponseObject, error) {
	view, err := s.Orders.DismissEscalation(ctx, getViewer(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.DismissOrderEscalation200JSONResponse(convertOrder(view)), nil
}

// ListOrderCases implements openapi.StrictServerInterface.
func (s *Server) ListOrderCases(ctx context.Context, _ openapi.ListOrderCasesRequestObject) (openapi.ListOrderCasesResponseObject, error) {
	page, err := s.Orders.ListCases(ctx, getViewer(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListOrderCases200JSONResponse(convertOrderPage(page)), nil
}

// RetryRefund implements openapi.StrictServerInterface.
func (s *Server) RetryRefund(ctx context.Context, request openapi.RetryRefundRequestObject) (openapi.RetryRefundResponseObject, error) {
	view, err := s.Orders.RetryRefund(ctx, getViewer(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.RetryRefund200JSONResponse(convertOrder(view)), nil
}

// SettleRefund implements openapi.StrictServerInterface.
func (s *Server) SettleRefund(ctx context.Context, request openapi.SettleRefundRequestObject) (openapi.SettleRefundResponseObject, error) {
	view, err := s.Orders.SettleRefund(ctx, getViewer(ctx), request.ID, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return openapi.SettleRefund200JSONResponse(convertOrder(view)), nil
}
