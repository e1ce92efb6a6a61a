// Package payment defines the vendor-neutral payment gateway that docs/payments.md specifies.
package payment

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
)

// ErrInvalidSignature reports a callback that is unsigned, wrongly signed or outdated.
var ErrInvalidSignature = errors.New("invalid callback signature")

// Gateway takes payments and refunds. Both create calls are idempotent on the ID in their request.
type Gateway interface {
	// CreatePayment returns the URL at which the customer pays. The result arrives as a callback.
	CreatePayment(ctx context.Context, request Request) (paymentURL string, err error)
	// CreateRefund reports whether the money was returned. If not, a callback or a repeated call confirms it later.
	CreateRefund(ctx context.Context, request RefundRequest) (isConfirmed bool, err error)
	// ParseCallback verifies a callback's signature and decodes its body.
	ParseCallback(header http.Header, body []byte) (Event, error)
}

// Request asks for one payment.
type Request struct {
	PaymentID   uuid.UUID `json:"paymentId"`
	OrderID     uuid.UUID `json:"orderId"`
	AmountFen   int64     `json:"amountFen"`
	Description string    `json:"description"`
	ExpiresAt   time.Time `json:"expiresAt"`
}

// RefundRequest asks for the return of part or all of a payment.
type RefundRequest struct {
	RefundID  uuid.UUID `json:"refundId"`
	PaymentID uuid.UUID `json:"paymentId"`
	AmountFen int64     `json:"amountFen"`
}

// EventType is the result that a callback reports.
type EventType string

// The callback types.
const (
	PaymentSucceeded EventType = "payment.succeeded"
	PaymentFailed    EventType = "payment.failed"
	RefundSucceeded  EventType = "refund.succeeded"
	RefundFailed     EventType = "refund.failed"
)

// Event is the body of a callback. ID is the PaymentID or RefundID of the request, according to Type.
type Event struct {
	Type      EventType `json:"type"`
	ID        uuid.UUID `json:"id"`
	AmountFen int64     `json:"amountFen"`
}
