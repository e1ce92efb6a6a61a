package product_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func TestNewProductIsPendingAndNotPublic(t *testing.T) {
	fixture := newStorefront(t)

	created := fixture.manager.CreateProduct(fixture.entry.ID, nil)

	assert.Equal(t, openapi.ContentStatusPending, created.Status)
	assert.Empty(t, fixture.listPublicNames())
	fixture.server.NewUser().Get(buildPath(created)).RequireError(http.StatusNotFound, "product_not_found")
}

func TestInvalidFieldIsNamedInTheRefusal(t *testing.T) {
	fixture := newStorefront(t)
	cases := map[string]struct {
		overrides     apptest.JSON
		expectedField string
	}{
		"name of 1 character":            {apptest.JSON{"name": " 裙 "}, "name"},
		"name of 41 characters":          {apptest.JSON{"name": strings.Repeat("裙", 41)}, "name"},
		"description of 2001 characters": {apptest.JSON{"description": strings.Repeat("棉", 2001)}, "description"},
		"reversed price range":           {apptest.JSON{"priceMinFen": 200, "priceMaxFen": 100}, "priceMaxFen"},
		"upper price alone":              {apptest.JSON{"priceMaxFen": 100}, "priceMinFen"},
		"image of another user":          {apptest.JSON{"imageUrls": []string{fixture.server.NewUser().UploadImage()}}, "imageUrls"},
		"unknown entry":                  {apptest.JSON{"listingId": model.NewID()}, "listingId"},
		"listing that is no entry":       {apptest.JSON{"listingId": fixture.manager.CreateListing(nil).ID}, "listingId"},
	}
	for name, testCase := range cases {
		t.Log(name)
		fixture.manager.Post("/products", apptest.BuildProductBody(fixture.entry.ID, testCase.overrides)).RequireInvalidField(testCase.expectedField)
	}
}

func TestProductRoutesRequireTheRoleEvenForTheOwner(t *testing.T) {
	fixture := newStorefront(t)
	published := fixture.publishProduct(nil)

	fixture.server.NewUser(model.RoleModerator).Delete("/moderation/users/" + fixture.manager.ID.String() + "/roles/productManager").RequireSuccess()

	fixture.manager.Get("/me/products").RequireStatus(http.StatusForbidden)
	fixture.manager.Post("/products", apptest.BuildProductBody(fixture.entry.ID, nil)).RequireStatus(http.StatusForbidden)
	editProduct(fixture.manager, published, nil).RequireStatus(http.StatusForbidden)
}

func TestAnotherManagerCannotChangeTheStorefront(t *testing.T) {
	fixture := newStorefront(t)
	published := fixture.publishProduct(nil)
	other := fixture.server.NewUser(model.RoleProductManager)

	other.Post("/products", apptest.BuildProductBody(fixture.entry.ID, nil)).RequireInvalidField("listingId")
	editProduct(other, published, nil).RequireStatus(http.StatusNotFound)
	other.Post(buildPath(published)+"/close", nil).RequireStatus(http.StatusNotFound)
	other.Delete(buildPath(published)).RequireStatus(http.StatusNotFound)
}

func TestRetryCreatesOneProduct(t *testing.T) {
	fixture := newStorefront(t)
	manager := fixture.manager.WithHeader("Idempotency-Key", "draft-1")

	assert.Equal(t, manager.CreateProduct(fixture.entry.ID, nil).ID, manager.CreateProduct(fixture.entry.ID, nil).ID)
}

func TestSimultaneousCreationsStopAtTheEntryLimit(t *testing.T) {
	fixture := newStorefront(t, apptest.WithVariable("PRODUCTS_PER_ENTRY", "3"))

	responses := apptest.SendConcurrently(6, func(int) *apptest.Response {
		return fixture.manager.Post("/products", apptest.BuildProductBody(fixture.entry.ID, nil))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 3, http.StatusConflict: 3}, apptest.CountStatuses(responses))
}

func TestCreationStopsAtTheDailyQuota(t *testing.T) {
	fixture := newStorefront(t, apptest.WithVariable("PRODUCTS_PER_DAY", "1"))
	fixture.manager.CreateProduct(fixture.entry.ID, nil)

	fixture.manager.Post("/products", apptest.BuildProductBody(fixture.entry.ID, nil)).RequireError(http.StatusTooManyRequests, "product_quota_exceeded")
}

func TestEditReturnsAProductToReview(t *testing.T) {
	fixture := newStorefront(t)

	edited := apptest.Decode[openapi.Product](editProduct(fixture.manager, fixture.publishProduct(nil), apptest.JSON{"name": "改过的名称"}))

	assert.Equal(t, openapi.ContentStatusPending, edited.Status)
	assert.Empty(t, fixture.listPublicNames())
}

func TestEditStoresTheNewImageOrder(t *testing.T) {
	fixture := newStorefront(t)
	first, second := fixture.manager.UploadImage(), fixture.manager.UploadImage()
	created := fixture.manager.CreateProduct(fixture.entry.ID, apptest.JSON{"imageUrls": []string{first, second}})

	edited := apptest.Decode[openapi.Product](editProduct(fixture.manager, created, apptest.JSON{"imageUrls": []string{second, first}}))

	assert.Equal(t, []string{second, first}, edited.ImageUrls)
}

func TestEditOfAStaleVersionIsRefused(t *testing.T) {
	fixture := newStorefront(t)
	created := fixture.manager.CreateProduct(fixture.entry.ID, nil)
	editProduct(fixture.manager, created, nil).RequireSuccess()

	editProduct(fixture.manager, created, nil).RequireError(http.StatusConflict, "stale_content_version")
}

func TestProductCannotMoveToAnotherEntry(t *testing.T) {
	fixture := newStorefront(t)
	otherEntry := fixture.manager.CreateListing(apptest.JSON{"category": "processing"})

	editProduct(fixture.manager, fixture.publishProduct(nil), apptest.JSON{"listingId": otherEntry.ID}).RequireInvalidField("listingId")
}

func TestClosedProductReopensWithoutReview(t *testing.T) {
	fixture := newStorefront(t)
	published := fixture.publishProduct(nil)

	fixture.manager.Post(buildPath(published)+"/close", nil).RequireSuccess()
	assert.Empty(t, fixture.listPublicNames())
	fixture.manager.Post(buildPath(published)+"/reopen", nil).RequireSuccess()
	assert.Equal(t, []string{published.Name}, fixture.listPublicNames())
}

func TestPendingProductCanBeNeitherClosedNorReopened(t *testing.T) {
	fixture := newStorefront(t)
	path := buildPath(fixture.manager.CreateProduct(fixture.entry.ID, nil))

	fixture.manager.Post(path+"/close", nil).RequireError(http.StatusConflict, "product_not_approved")
	fixture.manager.Post(path+"/reopen", nil).RequireError(http.StatusConflict, "product_not_closed")
}

func TestTakenDownProductCanOnlyBeDeleted(t *testing.T) {
	fixture := newStorefront(t)
	published := fixture.publishProduct(nil)
	fixture.server.TakeDownTarget(model.TargetProduct, published.ID)

	editProduct(fixture.manager, published, nil).RequireError(http.StatusConflict, "product_taken_down")
	fixture.manager.Post(buildPath(published)+"/reopen", nil).RequireError(http.StatusConflict, "product_taken_down")
	fixture.manager.Delete(buildPath(published)).RequireStatus(http.StatusNoContent)
}
