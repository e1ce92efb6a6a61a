package httpapi

import (
	"context"
	"fmt"
	"io"
	"net/http"

	"github.com/samber/lo"
	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"

	"zhenhao/server/internal/openapi"
)

func (s *Server) CreateOrderPayment(
	ctx context.Context, request openapi.CreateOrderPaymentRequestObject,
) (openapi.CreateOrderPaymentResponseObject, error) {
	attempt, err := s.Orders.StartPayment(ctx, getViewer(ctx), request.ID)
	return openapi.CreateOrderPayment201JSONResponse{ID: attempt.ID, PaymentURL: lo.FromPtr(attempt.PaymentURL)}, err
}

func (s *Server) ReceivePaymentCallback(
	ctx context.Context, request openapi.ReceivePaymentCallbackRequestObject,
) (openapi.ReceivePaymentCallbackResponseObject, error) {
	body, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, fmt.Errorf("read callback body: %w", err)
	}
	header := http.Header{}
	header.Set(standardwebhooks.HeaderWebhookID, lo.FromPtr(request.Params.WebhookID))
	header.Set(standardwebhooks.HeaderWebhookTimestamp, lo.FromPtr(request.Params.WebhookTimestamp))
	header.Set(standardwebhooks.HeaderWebhookSignature, lo.FromPtr(request.Params.WebhookSignature))
	if err := s.Orders.HandleCallback(ctx, header, body); err != nil {
		return nil, err
	}
	return openapi.ReceivePaymentCallback204Response{}, nil
}
