package model

import (
	"time"

	"github.com/google/uuid"
)

// OrderStatus is an order's position in its life cycle.
type OrderStatus string

// Order statuses.
const (
	OrderPending    OrderStatus = "pending"
	OrderAccepted   OrderStatus = "accepted"
	OrderReady      OrderStatus = "ready"
	OrderDelivering OrderStatus = "delivering"
	OrderCompleted  OrderStatus = "completed"
	OrderCancelled  OrderStatus = "cancelled"
)

// OrderMode is how an order reaches the customer.
type OrderMode string

// Order modes.
const (
	ModeDelivery OrderMode = "delivery"
	ModePickup   OrderMode = "pickup"
)

// PayMethod is how an order is paid.
type PayMethod string

// Payment methods. PayOnPickup means paying at handover, in both modes.
const (
	PayOnline   PayMethod = "online"
	PayOnPickup PayMethod = "onPickup"
)

// PayState is an order's payment state.
type PayState string

// Payment states. PayRefunded requires the gateway's confirmation of a full refund.
const (
	PayUnpaid   PayState = "unpaid"
	PayPaid     PayState = "paid"
	PayRefunded PayState = "refunded"
)

// Collector is the party that took a payment at handover.
type Collector string

// Collectors.
const (
	CollectorStore Collector = "store"
	CollectorRider Collector = "rider"
)

// CancelCause is the party or event that cancelled an order.
type CancelCause string

// Cancellation causes.
const (
	CancelByCustomer          CancelCause = "customer"
	CancelByStore             CancelCause = "store"
	CancelByModerator         CancelCause = "moderator"
	CancelByPaymentTimeout    CancelCause = "paymentTimeout"
	CancelByAcceptanceTimeout CancelCause = "acceptanceTimeout"
	CancelByAccountDeletion   CancelCause = "accountDeleted"
)

// OrderItem is the snapshot of a menu item in an order.
type OrderItem struct {
	ItemID   uuid.UUID `json:"itemId"`
	Name     string    `json:"name"`
	PriceFen int64     `json:"priceFen"`
	Quantity int       `json:"qty"`
}

// OrderRecipient is the snapshot of the customer's contact data. A pickup order has only Name and Phone.
type OrderRecipient struct {
	Name    string   `json:"name"`
	Phone   string   `json:"phone"`
	Address string   `json:"address,omitempty"`
	Lat     *float64 `json:"lat,omitempty"`
	Lng     *float64 `json:"lng,omitempty"`
}

// OrderFees is the price of an order. TotalFen is the sum of the other fields.
type OrderFees struct {
	ItemsFen     int64
	PackagingFen int64
	DeliveryFen  int64
	TotalFen     int64
}

// Order is a food order. It outlives its customer, store and rider, so their IDs can be nil.
type Order struct {
	ID             uuid.UUID
	UserID         *uuid.UUID
	StoreID        *uuid.UUID
	MerchantID     *uuid.UUID
	RiderID        *uuid.UUID
	StoreName      string
	Items          []OrderItem `gorm:"serializer:json"`
	Mode           OrderMode
	Recipient      *OrderRecipient `gorm:"serializer:json"`
	DistanceMeters *int
	Note           *string
	OrderFees
	// RefundedFen is the sum of completed refunds, excluding those of duplicate payments.
	RefundedFen   int64
	PayMethod     PayMethod
	PayState      PayState
	PaymentFailed bool
	Collector     *Collector
	Status        OrderStatus
	PickupNumber  int
	SelfDelivered bool
	CancelCause   *CancelCause
	CancelReason  *string
	CreatedAt     time.Time
	// ReceivedAt is when the order reached the store: at once, or on payment if it is paid online.
	ReceivedAt   *time.Time
	AcceptedAt   *time.Time
	ReadyAt      *time.Time
	DeliveringAt *time.Time
	// FinishedAt is the time of completion or cancellation.
	FinishedAt     *time.Time
	ReminderSentAt *time.Time
	EscalatableAt  time.Time
	// EscalatedAt is set only while the escalation awaits a moderator.
	EscalatedAt *time.Time

	AfterSale *AfterSale
	Refunds   []Refund
}

// IsOpen reports whether the order is neither completed nor cancelled.
func (o *Order) IsOpen() bool {
	return o.FinishedAt == nil
}
