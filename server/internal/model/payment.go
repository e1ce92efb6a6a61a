package model

import (
	"time"

	"github.com/google/uuid"
)

// PaymentState is the state of one online payment attempt.
type PaymentState string

// Payment attempt states. PaymentDuplicate is a successful payment of an order that was already paid.
const (
	PaymentPending   PaymentState = "pending"
	PaymentFailed    PaymentState = "failed"
	PaymentSucceeded PaymentState = "succeeded"
	PaymentDuplicate PaymentState = "duplicate"
)

// Payment is one attempt to pay an order online.
type Payment struct {
	ID         uuid.UUID
	OrderID    uuid.UUID
	AmountFen  int64
	State      PaymentState
	PaymentURL *string
	CreatedAt  time.Time
	PaidAt     *time.Time
}

// RefundCause is the reason for a refund.
type RefundCause string

// Refund causes.
const (
	RefundForCancellation     RefundCause = "cancellation"
	RefundForAfterSale        RefundCause = "afterSale"
	RefundForDuplicatePayment RefundCause = "duplicatePayment"
)

// RefundState is the state of a refund.
type RefundState string

// Refund states.
const (
	RefundPending         RefundState = "pending"
	RefundSucceeded       RefundState = "succeeded"
	RefundSettledInPerson RefundState = "settledInPerson"
)

// Refund returns money to a customer. PaymentID is nil if the order was paid at handover.
type Refund struct {
	ID           uuid.UUID
	OrderID      uuid.UUID
	PaymentID    *uuid.UUID
	AmountFen    int64
	Cause        RefundCause
	State        RefundState
	AttemptCount int
	LastError    *string
	// Failing marks a pending refund that is listed for moderators.
	Failing     bool
	CreatedAt   time.Time
	CompletedAt *time.Time
}
