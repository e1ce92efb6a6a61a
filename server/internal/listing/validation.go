package listing

import (
	"cmp"
	"slices"

	"github.com/samber/lo"

	"zhenhao/server/internal/input"
	"zhenhao/server/internal/model"
)

const (
	minTitleLength       = 4
	maxTitleLength       = 40
	minDescriptionLength = 10
	maxDescriptionLength = 2000
)

// Input holds the fields that a poster edits.
type Input struct {
	Category     model.Category
	Title        string
	Description  string
	ContactPhone string
	PriceFen     *int64
	PriceMaxFen  *int64
	PriceUnit    *model.PriceUnit
	PropertyDeal *model.PropertyDeal
	ImageURLs    []string
	Lat          *float64
	Lng          *float64
	AreaName     *string
}

// editableColumns are the columns that buildListing fills.
var editableColumns = []string{
	"category", "title", "description", "contact_phone", "price_fen", "price_max_fen", "price_unit",
	"property_deal", "image_urls", "lat", "lng", "area_name", "search_text",
}

// buildListing validates submitted and returns a listing with its editable columns set.
func buildListing(submitted Input, areas []string) (model.Listing, error) {
	var validator input.Validator
	listing := model.Listing{
		Category:     submitted.Category,
		Title:        validator.CleanText("title", submitted.Title, minTitleLength, maxTitleLength),
		Description:  validator.CleanText("description", submitted.Description, minDescriptionLength, maxDescriptionLength),
		ContactPhone: validator.CleanMobilePhone("contactPhone", submitted.ContactPhone),
		PriceFen:     submitted.PriceFen,
		PriceMaxFen:  validator.CleanPriceRange("priceFen", submitted.PriceFen, "priceMaxFen", submitted.PriceMaxFen),
		PropertyDeal: submitted.PropertyDeal,
		ImageURLs:    lo.CoalesceSliceOrEmpty(submitted.ImageURLs),
		Lat:          submitted.Lat,
		Lng:          submitted.Lng,
	}
	validator.CheckCoordinatePair(listing.Lat, listing.Lng)
	validator.Check(len(listing.ImageURLs) == 0 || listing.Category.AllowsImages(), "imageUrls", messageImagesNotAllowed)
	validator.Check(listing.PropertyDeal == nil || listing.Category.IsProperty(), "propertyDeal", messageDealNotAllowed)

	if submitted.AreaName != nil && *submitted.AreaName != "" {
		validator.Check(slices.Contains(areas, *submitted.AreaName), "areaName", messageUnknownArea)
		listing.AreaName = submitted.AreaName
	}
	if listing.PriceFen != nil {
		listing.PriceUnit = cmp.Or(submitted.PriceUnit, new(model.PriceUnitTotal))
	}
	if listing.Category == model.CategoryPropertyOffer && listing.PropertyDeal == nil {
		listing.PropertyDeal = new(model.PropertyDealRent)
	}
	listing.SearchText = BuildSearchText(listing.Title, listing.Description)
	return listing, validator.Err()
}
