package listing_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/openapi"
)

func TestInvalidFieldIsNamedInTheRefusal(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	imageURL := owner.UploadImage()
	cases := map[string]struct {
		overrides     apptest.JSON
		expectedField string
	}{
		"title of 3 characters":          {apptest.JSON{"title": "自行车"}, "title"},
		"title padded with spaces":       {apptest.JSON{"title": " 自行车\u3000"}, "title"},
		"title of 41 characters":         {apptest.JSON{"title": strings.Repeat("车", 41)}, "title"},
		"description of 9 characters":    {apptest.JSON{"description": strings.Repeat("好", 9)}, "description"},
		"description of 2001 characters": {apptest.JSON{"description": strings.Repeat("好", 2001)}, "description"},
		"unknown category":               {apptest.JSON{"category": "pets"}, "category"},
		"landline":                       {apptest.JSON{"contactPhone": "0572-3188888"}, "contactPhone"},
		"phone of 10 digits":             {apptest.JSON{"contactPhone": "1391234567"}, "contactPhone"},
		"negative price":                 {apptest.JSON{"priceFen": -1}, "priceFen"},
		"fractional fen":                 {apptest.JSON{"priceFen": 19.9}, "priceFen"},
		"price above the maximum":        {apptest.JSON{"priceFen": 100_000_000_001}, "priceFen"},
		"reversed price range":           {apptest.JSON{"priceFen": 200, "priceMaxFen": 100}, "priceMaxFen"},
		"upper price alone":              {apptest.JSON{"priceMaxFen": 100}, "priceFen"},
		"latitude alone":                 {apptest.JSON{"lat": 30.8}, "lng"},
		"area outside the list":          {apptest.JSON{"areaName": "月球"}, "areaName"},
		"rent outside property":          {apptest.JSON{"propertyDeal": "rent"}, "propertyDeal"},
		"ten images":                     {apptest.JSON{"imageUrls": slices.Repeat([]string{imageURL}, 10)}, "imageUrls"},
		"external image":                 {apptest.JSON{"imageUrls": []string{"https://example.com/a.jpg"}}, "imageUrls"},
		"image of another user":          {apptest.JSON{"imageUrls": []string{server.NewUser().UploadImage()}}, "imageUrls"},
	}
	for name, testCase := range cases {
		t.Log(name)
		owner.Post("/listings", apptest.BuildListingBody(testCase.overrides)).RequireInvalidField(testCase.expectedField)
	}
}

func TestOneRefusalNamesEveryInvalidField(t *testing.T) {
	body := apptest.BuildListingBody(apptest.JSON{"title": "车", "description": "好", "contactPhone": "110"})

	refusal := apptest.NewServer(t).NewUser().Post("/listings", body).RequireError(http.StatusUnprocessableEntity, "invalid_input")

	assert.ElementsMatch(t, []string{"title", "description", "contactPhone"}, lo.Keys(*refusal.Fields))
}

func TestLengthsCountCodePointsAfterTrimming(t *testing.T) {
	title := strings.Repeat("🚲", 40)

	created := apptest.NewServer(t).NewUser().CreateListing(apptest.JSON{"title": "  " + title + "\n"})

	assert.Equal(t, title, created.Title)
}

func TestPhoneIsStoredAsElevenDigits(t *testing.T) {
	created := apptest.NewServer(t).NewUser().CreateListing(apptest.JSON{"contactPhone": "+86 １３９-1234 5678"})

	assert.Equal(t, "13912345678", created.ContactPhone)
}

func TestOnlyPhotoCategoriesAcceptImages(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	imageURLs := []string{owner.UploadImage()}

	for _, category := range []string{"sell", "wantBuy", "propertyOffer", "service", "processing", "surplus", "kidswear"} {
		assert.Equal(t, imageURLs, owner.CreateListing(apptest.JSON{"category": category, "imageUrls": imageURLs}).ImageUrls)
	}
	for _, category := range []string{"hire", "seekJob", "propertyWant", "cooperation"} {
		body := apptest.BuildListingBody(apptest.JSON{"category": category, "imageUrls": imageURLs})
		owner.Post("/listings", body).RequireInvalidField("imageUrls")
	}
}

func TestPriceWithoutUnitIsATotal(t *testing.T) {
	created := apptest.NewServer(t).NewUser().CreateListing(apptest.JSON{"priceFen": 1990})

	assert.Equal(t, new(openapi.PriceUnitTotal), created.PriceUnit)
}

func TestUnitWithoutPriceIsDropped(t *testing.T) {
	created := apptest.NewServer(t).NewUser().CreateListing(apptest.JSON{"priceUnit": "month"})

	assert.Nil(t, created.PriceUnit)
}

func TestZeroIsAPrice(t *testing.T) {
	created := apptest.NewServer(t).NewUser().CreateListing(apptest.JSON{"priceFen": 0})

	assert.Equal(t, new(int64(0)), created.PriceFen)
}

func TestRangeWithEqualEndsIsASinglePrice(t *testing.T) {
	created := apptest.NewServer(t).NewUser().CreateListing(apptest.JSON{"priceFen": 500, "priceMaxFen": 500})

	assert.Nil(t, created.PriceMaxFen)
}

func TestPropertyOfferDefaultsToRent(t *testing.T) {
	created := apptest.NewServer(t).NewUser().CreateListing(apptest.JSON{"category": "propertyOffer"})

	assert.Equal(t, new(openapi.PropertyDealRent), created.PropertyDeal)
}
