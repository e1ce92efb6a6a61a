package model

import (
	"time"

	"github.com/google/uuid"
)

// Address is a user's delivery address. Lat and Lng (WGS-84) are both nil when it has no map pin.
type Address struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	ContactName string
	Phone       string
	Detail      string
	Lat         *float64
	Lng         *float64
	CreatedAt   time.Time
	UpdatedAt   time.Time
}
