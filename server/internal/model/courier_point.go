package model

import (
	"time"

	"github.com/google/uuid"
)

// CourierPointType is the service that a CourierPoint offers.
type CourierPointType string

// The values of CourierPointType.
const (
	CourierPointExpress CourierPointType = "express"
	CourierPointFreight CourierPointType = "freight"
	CourierPointPickup  CourierPointType = "pickup"
)

// CourierPoint is an entry of the courier directory. Lat and Lng are WGS-84.
type CourierPoint struct {
	ID          uuid.UUID
	Name        string
	Type        CourierPointType
	HoursText   string
	Phone       string
	AddressText string
	Lat         float64
	Lng         float64
	IdentityKey string
	CreatedAt   time.Time
	UpdatedAt   time.Time
}
