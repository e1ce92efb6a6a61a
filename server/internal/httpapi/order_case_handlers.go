package httpapi

import (
	"context"

	"zhenhao/server/internal/openapi"
)

func (s *Server) EscalateOrder(
	ctx context.Context, request openapi.EscalateOrderRequestObject,
) (openapi.EscalateOrderResponseObject, error) {
	view, err := s.Orders.EscalateOrder(ctx, getViewer(ctx), request.ID)
	return openapi.EscalateOrder200JSONResponse(convertOrder(view)), err
}

func (s *Server) DismissOrderEscalation(
	ctx context.Context, request openapi.DismissOrderEscalationRequestObject,
) (openapi.DismissOrderEscalationResponseObject, error) {
	view, err := s.Orders.DismissEscalation(ctx, getViewer(ctx), request.ID)
	return openapi.DismissOrderEscalation200JSONResponse(convertOrder(view)), err
}

func (s *Server) ListOrderCases(ctx context.Context, _ openapi.ListOrderCasesRequestObject) (openapi.ListOrderCasesResponseObject, error) {
	page, err := s.Orders.ListCases(ctx, getViewer(ctx))
	return openapi.ListOrderCases200JSONResponse(convertOrderPage(page)), err
}

func (s *Server) RetryRefund(ctx context.Context, request openapi.RetryRefundRequestObject) (openapi.RetryRefundResponseObject, error) {
	view, err := s.Orders.RetryRefund(ctx, getViewer(ctx), request.ID)
	return openapi.RetryRefund200JSONResponse(convertOrder(view)), err
}

func (s *Server) SettleRefund(ctx context.Context, request openapi.SettleRefundRequestObject) (openapi.SettleRefundResponseObject, error) {
	view, err := s.Orders.SettleRefund(ctx, getViewer(ctx), request.ID, request.Body.Reason)
	return openapi.SettleRefund200JSONResponse(convertOrder(view)), err
}
