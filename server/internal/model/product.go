package model

import "github.com/google/uuid"

// Product is an item in the storefront of an industry entry. It is public only while the entry is public too.
type Product struct {
	Content
	ListingID   uuid.UUID
	Name        string
	Description string
	ImageURLs   StringArray `gorm:"column:image_urls"`
	PriceMinFen *int64
	PriceMaxFen *int64
}
