package model

import (
	"time"

	"github.com/google/uuid"
)

// Store is a merchant's food store. It is public without review until TakenDownAt is set.
type Store struct {
	ID                   uuid.UUID
	OwnerID              uuid.UUID
	Name                 string
	SearchText           string
	ImageURL             *string
	LicenseImageURL      *string
	HoursText            string
	Phone                *string
	AddressText          *string
	Open                 bool
	SupportsDelivery     bool
	SupportsPickup       bool
	DeliveryFeeFen       int64
	PackagingFeeFen      int64
	MinOrderFen          int64
	DeliveryRadiusMeters *int
	Lat                  *float64
	Lng                  *float64
	TakenDownAt          *time.Time
	CreatedAt            time.Time
	UpdatedAt            time.Time
}

// MenuItem is a dish or set meal. Available is false while it is sold out.
type MenuItem struct {
	ID          uuid.UUID
	StoreID     uuid.UUID
	Name        string
	SearchText  string
	Description *string
	PriceFen    int64
	IsSetMeal   bool
	ImageURL    *string
	Available   bool
	CreatedAt   time.Time
	UpdatedAt   time.Time
}
