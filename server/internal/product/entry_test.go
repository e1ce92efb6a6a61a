package product_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func TestEntryPagesThroughItsProductsNewestFirst(t *testing.T) {
	fixture := newStorefront(t)
	var expectedNames []string
	for index := range database.PageSize + 1 {
		published := fixture.publishProduct(apptest.JSON{"name": fmt.Sprintf("款号 %d", index)})
		expectedNames = slices.Insert(expectedNames, 0, published.Name)
	}

	assert.Equal(t, expectedNames, fixture.listPublicNames())
}

func TestEntryCountsOnlyPublicProducts(t *testing.T) {
	fixture := newStorefront(t)
	fixture.publishProduct(nil)
	fixture.manager.CreateProduct(fixture.entry.ID, nil)
	fixture.server.TakeDownTarget(model.TargetProduct, fixture.publishProduct(nil).ID)

	assert.Equal(t, 1, apptest.Decode[openapi.Listing](fixture.server.NewGuest().Get(fixture.getEntryPath())).ProductCount)
}

func TestProductIsHiddenWithItsEntry(t *testing.T) {
	hidingActions := map[string]func(storefront){
		"closed":          func(s storefront) { s.manager.Post(s.getEntryPath()+"/close", nil).RequireSuccess() },
		"edited":          func(s storefront) { s.editEntry(apptest.JSON{"category": "kidswear"}).RequireSuccess() },
		"deleted":         func(s storefront) { s.manager.Delete(s.getEntryPath()).RequireSuccess() },
		"taken down":      func(s storefront) { s.server.TakeDownTarget(model.TargetListing, s.entry.ID) },
		"owner suspended": func(s storefront) { s.server.SuspendUser(s.manager.ID) },
	}
	for name, hideEntry := range hidingActions {
		t.Run(name, func(t *testing.T) {
			fixture := newStorefront(t)
			published := fixture.publishProduct(apptest.JSON{"imageUrls": []string{fixture.manager.UploadImage()}})
			guest := fixture.server.NewGuest()
			guest.Get(buildPath(published)).RequireSuccess()

			hideEntry(fixture)

			guest.Get(buildPath(published)).RequireStatus(http.StatusNotFound)
			guest.Get(fixture.getEntryPath() + "/products").RequireStatus(http.StatusNotFound)
			guest.Get(published.ImageUrls[0]).RequireStatus(http.StatusNotFound)
		})
	}
}

func TestOwnerLearnsThatTheEntryIsHidden(t *testing.T) {
	fixture := newStorefront(t)
	published := fixture.publishProduct(nil)
	require.True(t, published.Entry.IsPublic)

	fixture.manager.Post(fixture.getEntryPath()+"/close", nil).RequireSuccess()

	assert.False(t, apptest.Decode[openapi.Product](fixture.manager.Get(buildPath(published))).Entry.IsPublic)
}

func TestEntryWithProductsCannotLeaveTheIndustryCategories(t *testing.T) {
	fixture := newStorefront(t)
	fixture.publishProduct(nil)

	fixture.editEntry(apptest.JSON{"category": "sell"}).RequireInvalidField("category")
	fixture.editEntry(apptest.JSON{"category": "processing"}).RequireSuccess()
}

func TestOwnEntriesAreTheIndustryListingsThatAreNotTakenDown(t *testing.T) {
	fixture := newStorefront(t)
	pendingEntry := fixture.manager.CreateListing(apptest.JSON{"category": "processing"})
	fixture.manager.CreateListing(apptest.JSON{"category": "surplus"})
	fixture.server.NewUser().CreateListing(apptest.JSON{"category": "kidswear"})
	fixture.server.TakeDownTarget(model.TargetListing, fixture.entry.ID)

	page := apptest.Decode[openapi.IndustryEntryPage](fixture.manager.Get("/me/industry-entries"))

	assert.Equal(t, []openapi.IndustryEntry{{ID: pendingEntry.ID, Title: pendingEntry.Title}}, page.Items)
}

func TestOwnProductsCountEveryStatusWhateverTheFilter(t *testing.T) {
	fixture := newStorefront(t)
	fixture.publishProduct(nil)
	fixture.publishProduct(nil)
	pending := fixture.manager.CreateProduct(fixture.entry.ID, nil)

	page := apptest.Decode[openapi.MyProductPage](fixture.manager.Get("/me/products?status=pending"))

	assert.Equal(t, openapi.StatusCounts{Pending: 1, Approved: 2}, page.Counts)
	assert.Equal(t, []openapi.Product{pending}, page.Items)
}
