package model

import (
	"time"

	"github.com/google/uuid"
)

// AfterSaleState is the state of an after-sales case.
type AfterSaleState string

// After-sales states. An open case awaits the store and an escalated one a moderator.
const (
	AfterSaleOpen      AfterSaleState = "open"
	AfterSaleApproved  AfterSaleState = "approved"
	AfterSaleDenied    AfterSaleState = "denied"
	AfterSaleEscalated AfterSaleState = "escalated"
)

// AfterSale is a customer's complaint about a completed order.
type AfterSale struct {
	ID              uuid.UUID
	OrderID         uuid.UUID
	Reason          string
	ImageURLs       StringArray `gorm:"column:image_urls"`
	State           AfterSaleState
	RefundFen       *int64
	StoreReason     *string
	ModeratorReason *string
	CreatedAt       time.Time
	EscalatedAt     *time.Time
	DecidedAt       *time.Time
}
