package httpapi

import (
	"context"

	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func (s *Server) QuoteOrder(ctx context.Context, request openapi.QuoteOrderRequestObject) (openapi.QuoteOrderResponseObject, error) {
	quote, err := s.Orders.QuoteCart(ctx, getViewer(ctx), convertOrderInput(request.Body))
	return openapi.QuoteOrder200JSONResponse(convertOrderQuote(quote, locale.FromContext(ctx))), err
}

func (s *Server) CreateOrder(ctx context.Context, request openapi.CreateOrderRequestObject) (openapi.CreateOrderResponseObject, error) {
	view, err := s.Orders.PlaceOrder(ctx, getViewer(ctx), convertOrderInput(request.Body))
	return openapi.CreateOrder201JSONResponse(convertOrder(view)), err
}

func (s *Server) ListMyOrders(ctx context.Context, request openapi.ListMyOrdersRequestObject) (openapi.ListMyOrdersResponseObject, error) {
	page, err := s.Orders.ListCustomerOrders(ctx, getViewer(ctx), request.Params.Cursor)
	return openapi.ListMyOrders200JSONResponse(convertOrderPage(page)), err
}

func (s *Server) GetOrder(ctx context.Context, request openapi.GetOrderRequestObject) (openapi.GetOrderResponseObject, error) {
	view, err := s.Orders.GetOrder(ctx, getViewer(ctx), request.ID)
	return openapi.GetOrder200JSONResponse(convertOrder(view)), err
}

func (s *Server) UpdateOrderStatus(
	ctx context.Context, request openapi.UpdateOrderStatusRequestObject,
) (openapi.UpdateOrderStatusResponseObject, error) {
	view, err := s.Orders.UpdateStatus(ctx, getViewer(ctx), request.ID, model.OrderStatus(request.Body.Status), request.Body.Reason)
	return openapi.UpdateOrderStatus200JSONResponse(convertOrder(view)), err
}

func (s *Server) ClaimOrder(ctx context.Context, request openapi.ClaimOrderRequestObject) (openapi.ClaimOrderResponseObject, error) {
	view, err := s.Orders.ClaimOrder(ctx, getViewer(ctx), request.ID)
	return openapi.ClaimOrder200JSONResponse(convertOrder(view)), err
}

func (s *Server) DeleteOrderClaim(
	ctx context.Context, request openapi.DeleteOrderClaimRequestObject,
) (openapi.DeleteOrderClaimResponseObject, error) {
	view, err := s.Orders.DeleteClaim(ctx, getViewer(ctx), request.ID)
	return openapi.DeleteOrderClaim200JSONResponse(convertOrder(view)), err
}
