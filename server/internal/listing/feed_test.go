package listing_test

import (
	"bytes"
	"compress/gzip"
	"errors"
	"fmt"
	"math/rand/v2"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
)

func TestFeedIsOrderedByApprovalNotSubmission(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	submittedFirst := owner.CreateListing(apptest.JSON{"title": "先提交后通过"})
	publishListing(server, owner, apptest.JSON{"title": "后提交先通过"})
	server.Clock.Advance(time.Second)

	server.ApproveContent(model.TargetListing, submittedFirst.ID)

	assert.Equal(t, []string{"先提交后通过", "后提交先通过"}, listTitles(server.NewGuest(), ""))
}

func TestFeedPagesThroughEqualTimesWithoutGapOrOverlap(t *testing.T) {
	server := apptest.NewServer(t)
	rows := insertListings(t, server, server.NewUser().ID, 2*database.PageSize+1, func(index int, row *model.Listing) {
		row.Title = fmt.Sprintf("第 %d 条", index)
	})

	expectedTitles := lo.Map(rows, func(row model.Listing, _ int) string { return row.Title })
	assert.ElementsMatch(t, expectedTitles, listTitles(server.NewGuest(), ""))
}

func TestListsOmitTheContactPhone(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	published := publishListing(server, owner, nil)

	for _, path := range []string{"/listings", "/listings?q=" + url.QueryEscape(published.Title)} {
		body := string(owner.Get(path).RequireSuccess().Body)
		assert.Contains(t, body, published.Title)
		assert.NotContains(t, body, published.ContactPhone)
	}
}

func TestCardHasTheFirstImageAndOneLineOfTheDescription(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	imageURLs := []string{owner.UploadImage(), owner.UploadImage()}
	publishListing(server, owner, apptest.JSON{"imageUrls": imageURLs, "description": "第一行\n" + strings.Repeat("长", 100)})

	card := listAllPages(owner, "")[0]

	assert.Equal(t, &imageURLs[0], card.CoverURL)
	assert.Equal(t, "第一行 "+strings.Repeat("长", 36), card.Excerpt)
}

func TestFiltersNarrowTheFeedAndTheSearchAlike(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	landlord := server.NewUser()
	const sale, rent, job, temporaryJob = "出售住房", "出租单间", "招平车工", "招临时工"
	publishListing(server, landlord, apptest.JSON{"title": sale, "category": "propertyOffer", "propertyDeal": "sale", "priceFen": 900000})
	server.Clock.Advance(3 * day)
	publishListing(server, landlord, apptest.JSON{
		"title": rent, "category": "propertyOffer", "priceFen": 80000, "priceUnit": "month", "areaName": "利济路",
	})
	publishListing(server, owner, apptest.JSON{
		"title": job, "category": "hire", "priceFen": 800000, "priceMaxFen": 1200000, "priceUnit": "month", "areaName": "珍贝路",
	})
	publishListing(server, owner, apptest.JSON{"title": temporaryJob, "category": "hire", "areaName": "利济路"})
	area := "areaName=" + url.QueryEscape("利济路")

	expectedTitlesByQuery := map[string][]string{
		"category=&areaName=":                 {temporaryJob, job, rent, sale},
		"category=hire":                       {temporaryJob, job},
		"category=surplus":                    {},
		"ownerId=" + landlord.ID.String():     {rent, sale},
		area:                                  {temporaryJob, rent},
		area + "&category=hire":               {temporaryJob},
		"propertyDeal=sale":                   {sale},
		"maxAgeDays=1":                        {temporaryJob, job, rent},
		"priceUnit=month":                     {job, rent},
		"priceUnit=month&maxPriceFen=80000":   {rent},
		"priceUnit=month&minPriceFen=1200000": {job},
		"priceUnit=month&minPriceFen=1200001": {},
		"priceUnit=month&minPriceFen=850000&maxPriceFen=950000": {job},
	}
	for query, expectedTitles := range expectedTitlesByQuery {
		assert.Equal(t, expectedTitles, listTitles(owner, query), query)
		assert.Equal(t, expectedTitles, listTitles(owner, query+"&q="+url.QueryEscape("电池")), "search with "+query)
	}
}

func TestInvalidFilterIsNamedInTheRefusal(t *testing.T) {
	guest := apptest.NewServer(t).NewGuest()

	for query, expectedField := range map[string]string{
		"minPriceFen=100": "priceUnit",
		"priceUnit=month&minPriceFen=2&maxPriceFen=1": "maxPriceFen",
		"maxAgeDays=0":                  "maxAgeDays",
		"category=pets":                 "category",
		"cursor=invalid":                "cursor",
		"q=a&cursor=invalid":            "cursor",
		"q=" + strings.Repeat("a", 101): "q",
	} {
		guest.Get("/listings?" + query).RequireInvalidField(expectedField)
	}
}

func TestBlockHidesListingsFromTheBlockerOnly(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	published := publishListing(server, owner, nil)
	blocker := server.NewUser()

	blocker.Put("/me/blocks/"+owner.ID.String(), nil).RequireSuccess()

	assert.Empty(t, listTitles(blocker, ""))
	assert.Empty(t, searchTitles(blocker, published.Title))
	blocker.Get(buildPath(published)).RequireStatus(http.StatusNotFound)
	assert.Len(t, listTitles(server.NewUser(), ""), 1)
}

func TestLargestFirstPageIsUnderTenKilobytesCompressed(t *testing.T) {
	server := apptest.NewServer(t)
	random := rand.New(rand.NewPCG(1, 1))
	generateText := func(length int) string {
		return string(lo.Times(length, func(int) rune { return '一' + random.Int32N(20_000) }))
	}
	insertListings(t, server, server.NewUser().ID, database.PageSize+1, func(_ int, row *model.Listing) {
		row.Title, row.Description = generateText(40), generateText(2000)
		row.ImageURLs = lo.Times(9, func(int) string { return model.MediaURLPrefix + uuid.NewString() })
	})

	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err := writer.Write(server.NewGuest().Get("/listings").RequireSuccess().Body)
	require.NoError(t, errors.Join(err, writer.Close()))

	assert.Less(t, compressed.Len(), 10_000)
}
