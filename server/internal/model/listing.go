package model

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// Category is the section of the classifieds that a listing belongs to.
type Category string

// The listing categories.
const (
	CategoryHire          Category = "hire"
	CategorySeekJob       Category = "seekJob"
	CategorySell          Category = "sell"
	CategoryWantBuy       Category = "wantBuy"
	CategoryPropertyOffer Category = "propertyOffer"
	CategoryPropertyWant  Category = "propertyWant"
	CategoryService       Category = "service"
	CategoryCooperation   Category = "cooperation"
	CategoryProcessing    Category = "processing"
	CategorySurplus       Category = "surplus"
	CategoryKidswear      Category = "kidswear"
)

// IndustryCategories are the categories whose listings are storefronts: they have products and never expire.
var IndustryCategories = []Category{CategoryKidswear, CategoryProcessing}

var imageCategories = []Category{
	CategorySell, CategoryWantBuy, CategoryPropertyOffer, CategoryService,
	CategoryProcessing, CategorySurplus, CategoryKidswear,
}

// AllowsImages reports whether listings of the category may have images.
func (c Category) AllowsImages() bool {
	return slices.Contains(imageCategories, c)
}

// IsIndustry reports whether listings of the category are industry entries.
func (c Category) IsIndustry() bool {
	return slices.Contains(IndustryCategories, c)
}

// IsProperty reports whether listings of the category can be for rent or for sale.
func (c Category) IsProperty() bool {
	return c == CategoryPropertyOffer || c == CategoryPropertyWant
}

// PriceUnit is the quantity that a listing's price pays for.
type PriceUnit string

// The price units.
const (
	PriceUnitTotal PriceUnit = "total"
	PriceUnitHour  PriceUnit = "hour"
	PriceUnitDay   PriceUnit = "day"
	PriceUnitMonth PriceUnit = "month"
	PriceUnitYear  PriceUnit = "year"
	PriceUnitPiece PriceUnit = "piece"
)

// PropertyDeal distinguishes property for rent from property for sale.
type PropertyDeal string

// The property deals.
const (
	PropertyDealRent PropertyDeal = "rent"
	PropertyDealSale PropertyDeal = "sale"
)

// Listing is a classified advertisement. PublishedAt is its sort key, which a renewal can advance.
type Listing struct {
	Content
	Category     Category
	Title        string
	Description  string
	ContactPhone string
	PriceFen     *int64
	PriceMaxFen  *int64
	PriceUnit    *PriceUnit
	PropertyDeal *PropertyDeal
	ImageURLs    StringArray `gorm:"column:image_urls"`
	Lat          *float64
	Lng          *float64
	AreaName     *string
	ExpiresAt    *time.Time
	SearchText   string
}

// Favorite is a listing that a user saved. It outlives the listing.
type Favorite struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	ListingID uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}
