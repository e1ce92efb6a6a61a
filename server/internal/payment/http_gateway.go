package payment

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"

	"zhenhao/server/internal/webhook"
)

// HTTPGateway calls the operator's gateway with requests signed per Standard Webhooks.
type HTTPGateway struct {
	Client *webhook.Client
}

// CreatePayment implements Gateway.
func (g HTTPGateway) CreatePayment(ctx context.Context, request Request) (string, error) {
	var response struct {
		PaymentURL string `json:"paymentUrl"`
	}
	if err := g.Client.PostJSON(ctx, "/payments", request.PaymentID.String(), request, &response); err != nil {
		return "", err
	}
	if parsed, err := url.Parse(response.PaymentURL); err != nil || !parsed.IsAbs() {
		return "", errors.New("gateway response has no absolute paymentUrl")
	}
	return response.PaymentURL, nil
}

// CreateRefund implements Gateway.
func (g HTTPGateway) CreateRefund(ctx context.Context, request RefundRequest) (bool, error) {
	var response struct {
		Status string `json:"status"`
	}
	if err := g.Client.PostJSON(ctx, "/refunds", request.RefundID.String(), request, &response); err != nil {
		return false, err
	}
	switch response.Status {
	case "succeeded":
		return true, nil
	case "pending":
		return false, nil
	default:
		return false, fmt.Errorf("gateway answered the refund with status %.40q", response.Status)
	}
}

// ParseCallback implements Gateway.
func (g HTTPGateway) ParseCallback(header http.Header, body []byte) (Event, error) {
	if err := g.Client.VerifySignature(header, body); err != nil {
		return Event{}, fmt.Errorf("%w: %w", ErrInvalidSignature, err)
	}
	var event Event
	if err := json.Unmarshal(body, &event); err != nil {
		return Event{}, fmt.Errorf("decode callback body: %w", err)
	}
	switch event.Type {
	case PaymentSucceeded, PaymentFailed, RefundSucceeded, RefundFailed:
		return event, nil
	default:
		return Event{}, fmt.Errorf("unknown callback type %.40q", event.Type)
	}
}
