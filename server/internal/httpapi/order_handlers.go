package httpapi

import (
	"context"

	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

// QuoteOrder implements openapi.StrictServerInterface.
func (s *Server) QuoteOrder(ctx context.Context, request openapi.QuoteOrderRequestObject) (openapi.QuoteOrderResponseObject, error) {
	quote, err := s.Orders.QuoteCart(ctx, getViewer(ctx), convertOrderInput(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.QuoteOrder200JSONResponse(convertOrderQuote(quote, locale.FromContext(ctx))), nil
}

// CreateOrder implements openapi.StrictServerInterface.
func (s *Server) CreateOrder(ctx context.Context, request openapi.CreateOrderRequestObject) (openapi.CreateOrderResponseObject, error) {
	view, err := s.Orders.PlaceOrder(ctx, getViewer(ctx), convertOrderInput(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateOrder201JSONResponse(convertOrder(view)), nil
}

// ListMyOrders implements openapi.StrictServerInterface.
func (s *Server) ListMyOrders(ctx context.Context, request openapi.ListMyOrdersRequestObject) (openapi.ListMyOrdersResponseObject, error) {
	page, err := s.Orders.ListCustomerOrders(ctx, getViewer(ctx), request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListMyOrders200JSONResponse(convertOrderPage(page)), nil
}

// GetOrder implements openapi.StrictServerInterface.
func (s *Server) GetOrder(ctx context.Context, request openapi.GetOrderRequestObject) (openapi.GetOrderResponseObject, error) {
	view, err := s.Orders.GetOrder(ctx, getViewer(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetOrder200JSONResponse(convertOrder(view)), nil
}

// UpdateOrderStatus implements openapi.StrictServerInterface.
func (s *Server) UpdateOrderStatus(ctx context.Context, request openapi.UpdateOrderStatusRequestObject) (openapi.UpdateOrderStatusResponseObject, error) {
	view, err := s.Orders.UpdateStatus(ctx, getViewer(ctx), request.ID, model.OrderStatus(request.Body.Status), request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateOrderStatus200JSONResponse(convertOrder(view)), nil
}

// ClaimOrder implements openapi.StrictServerInterface.
func (s *Server) ClaimOrder(ctx context.Context, request openapi.ClaimOrderRequestObject) (openapi.ClaimOrderResponseObject, error) {
	view, err := s.Orders.ClaimOrder(ctx, getViewer(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ClaimOrder200JSONResponse(convertOrder(view)), nil
}

// DeleteOrderClaim implements openapi.StrictServerInterface.
func (s *Server) DeleteOrderClaim(ctx context.Context, request openapi.DeleteOrderClaimRequestObject) (openapi.DeleteOrderClaimResponseObject, error) {
	view, err := s.Orders.DeleteClaim(ctx, getViewer(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.DeleteOrderClaim200JSONResponse(convertOrder(view)), nil
}
