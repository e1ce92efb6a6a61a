package listing_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/listing"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

const day = 24 * time.Hour

// publishListing returns an approved listing that is one second newer than the previous one.
func publishListing(server *apptest.Server, owner *apptest.Client, overrides apptest.JSON) openapi.Listing {
	server.Clock.Advance(time.Second)
	created := owner.CreateListing(overrides)
	server.ApproveContent(model.TargetListing, created.ID)
	return getListing(owner, created)
}

// insertListings stores rowCount approved listings directly, for tests that need more than the daily quota.
func insertListings(
	t *testing.T, server *apptest.Server, ownerID uuid.UUID, rowCount int, adjust func(index int, row *model.Listing),
) []model.Listing {
	t.Helper()
	now := server.Clock.Now()
	rows := lo.Times(rowCount, func(index int) model.Listing {
		row := model.Listing{Content: model.NewContent(model.NewID(), ownerID, now), Category: model.CategorySell, Title: "二手自行车"}
		row.Status, row.PublishedAt = model.StatusApproved, &now
		adjust(index, &row)
		row.SearchText = listing.BuildSearchText(row.Title, row.Description)
		return row
	})
	require.NoError(t, server.DB.Create(&rows).Error)
	return rows
}

func buildPath(target openapi.Listing) string {
	return "/listings/" + target.ID.String()
}

func getListing(client *apptest.Client, target openapi.Listing) openapi.Listing {
	return apptest.Decode[openapi.Listing](client.Get(buildPath(target)))
}

func editListing(client *apptest.Client, target openapi.Listing, overrides apptest.JSON) *apptest.Response {
	body := apptest.BuildListingBody(overrides)
	body["contentVersion"] = target.ContentVersion
	return client.Put(buildPath(target), body)
}

func closeListing(owner *apptest.Client, target openapi.Listing) {
	owner.Post(buildPath(target)+"/close", nil).RequireSuccess()
}

func renewListing(owner *apptest.Client, target openapi.Listing) *apptest.Response {
	return owner.Post(buildPath(target)+"/renew", nil)
}

// listAllPages follows nextCursor to the end of GET /listings?query.
func listAllPages(client *apptest.Client, query string) []openapi.ListingSummary {
	var items []openapi.ListingSummary
	for cursor := new(""); cursor != nil; {
		page := apptest.Decode[openapi.ListingPage](client.Get("/listings?" + query + "&cursor=" + *cursor))
		items, cursor = append(items, page.Items...), page.NextCursor
	}
	return items
}

func listTitles(client *apptest.Client, query string) []string {
	return lo.Map(listAllPages(client, query), func(item openapi.ListingSummary, _ int) string { return item.Title })
}

func searchTitles(client *apptest.Client, text string) []string {
	return listTitles(client, "q="+url.QueryEscape(text))
}
