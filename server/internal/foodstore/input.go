package foodstore

import (
	"github.com/samber/lo"

	"zhenhao/server/internal/input"
	"zhenhao/server/internal/model"
)

const (
	minStoreNameLength   = 2
	maxNameLength        = 30
	maxHoursLength       = 40
	maxAddressLength     = 100
	maxDescriptionLength = 100
	minRadiusMeters      = 100
	maxRadiusMeters      = 50_000
	// maxAmountYuan keeps the total of the largest order far below the API's limit for an amount.
	maxAmountYuan = 10_000
	fenPerYuan    = 100
)

// StoreInput is the settings that a merchant submits. A nil Open keeps the current state.
type StoreInput struct {
	Name                 string
	ImageURL             *string
	LicenseImageURL      *string
	HoursText            string
	Phone                *string
	AddressText          *string
	Open                 *bool
	SupportsDelivery     bool
	SupportsPickup       bool
	DeliveryFeeFen       int64
	PackagingFeeFen      int64
	MinOrderFen          int64
	DeliveryRadiusMeters *int
	Lat                  *float64
	Lng                  *float64
}

// applyTo validates the input and copies its cleaned values to store.
func (in StoreInput) applyTo(store *model.Store) error {
	var validator input.Validator
	store.Name = validator.CleanText("name", in.Name, minStoreNameLength, maxNameLength)
	store.SearchText = input.NormalizeSearchText(store.Name)
	store.ImageURL = omitBlank(in.ImageURL)
	store.LicenseImageURL = omitBlank(in.LicenseImageURL)
	store.HoursText = validator.CleanText("hoursText", in.HoursText, 1, maxHoursLength)
	store.AddressText = validator.CleanOptionalText("addressText", in.AddressText, maxAddressLength)
	store.Phone = omitBlank(in.Phone)
	if store.Phone != nil {
		store.Phone = new(validator.CleanBusinessPhone("phone", *store.Phone))
	}
	store.Open = lo.FromPtrOr(in.Open, store.Open)

	validator.Check(in.SupportsDelivery || in.SupportsPickup, "supportsPickup", messageModeRequired)
	store.SupportsDelivery, store.SupportsPickup = in.SupportsDelivery, in.SupportsPickup
	store.DeliveryFeeFen = cleanAmount(&validator, "deliveryFeeFen", in.DeliveryFeeFen)
	store.PackagingFeeFen = cleanAmount(&validator, "packagingFeeFen", in.PackagingFeeFen)
	store.MinOrderFen = cleanAmount(&validator, "minOrderFen", in.MinOrderFen)

	validator.CheckCoordinatePair(in.Lat, in.Lng)
	if radius := in.DeliveryRadiusMeters; radius != nil {
		validator.Check(*radius >= minRadiusMeters && *radius <= maxRadiusMeters, "deliveryRadiusMeters", messageRadiusRange)
		validator.Check(in.Lat != nil, "deliveryRadiusMeters", messageRadiusNeedsPin)
	}
	store.Lat, store.Lng, store.DeliveryRadiusMeters = in.Lat, in.Lng, in.DeliveryRadiusMeters
	return validator.Err()
}

// ItemInput is the menu item that a merchant submits. A nil Available keeps the current state.
type ItemInput struct {
	Name        string
	Description *string
	PriceFen    int64
	IsSetMeal   bool
	ImageURL    *string
	Available   *bool
}

// applyTo validates the input and copies its cleaned values to item.
func (in ItemInput) applyTo(item *model.MenuItem) error {
	var validator input.Validator
	item.Name = validator.CleanText("name", in.Name, 1, maxNameLength)
	item.SearchText = input.NormalizeSearchText(item.Name)
	item.Description = validator.CleanOptionalText("description", in.Description, maxDescriptionLength)
	validator.Check(in.PriceFen > 0, "priceFen", messagePricePositive)
	item.PriceFen = cleanAmount(&validator, "priceFen", in.PriceFen)
	item.IsSetMeal = in.IsSetMeal
	item.ImageURL = omitBlank(in.ImageURL)
	item.Available = lo.FromPtrOr(in.Available, item.Available)
	return validator.Err()
}

func cleanAmount(validator *input.Validator, field string, amountFen int64) int64 {
	validator.Check(amountFen <= maxAmountYuan*fenPerYuan, field, messageAmountRange.Format(maxAmountYuan))
	return amountFen
}

func omitBlank(value *string) *string {
	return lo.EmptyableToPtr(input.TrimText(lo.FromPtr(value)))
}
