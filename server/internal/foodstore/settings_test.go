package foodstore_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func TestSettingsArePublicWithoutReview(t *testing.T) {
	f := newFixture(t)
	f.putStore(apptest.JSON{"name": " 新街面馆 ", "phone": "（0572）300-1101", "addressText": "利济路 1 号", "deliveryRadiusMeters": 3000}).RequireSuccess()

	store := f.getPublicStore()

	assert.Equal(t, "新街面馆", store.Name)
	assert.Equal(t, new("05723001101"), store.Phone)
	assert.Equal(t, new("利济路 1 号"), store.AddressText)
	assert.Equal(t, new(3000), store.DeliveryRadiusMeters)
}

func TestUpdateStoresZeroValues(t *testing.T) {
	f := newFixture(t)
	f.putStore(apptest.JSON{"supportsDelivery": false, "packagingFeeFen": 0}).RequireSuccess()

	store := f.getPublicStore()

	assert.False(t, store.SupportsDelivery)
	assert.Zero(t, store.PackagingFeeFen)
}

func TestUpdateWithoutOpenKeepsTheState(t *testing.T) {
	f := newFixture(t)
	body := apptest.BuildStoreBody(nil)
	delete(body, "open")

	f.merchant.Put(f.storePath, body).RequireSuccess()

	assert.True(t, f.getPublicStore().Open)
}

func TestMerchantClosesTheStore(t *testing.T) {
	f := newFixture(t)

	f.merchant.Put(f.storePath+"/open", apptest.JSON{"open": false}).RequireSuccess()

	assert.False(t, f.getPublicStore().Open)
}

func TestInvalidSettingsNameTheField(t *testing.T) {
	f := newFixture(t)
	cases := map[string]apptest.JSON{
		"name":                 {"name": strings.Repeat("面", 31)},
		"hoursText":            {"hoursText": "  "},
		"phone":                {"phone": "12345"},
		"addressText":          {"addressText": strings.Repeat("路", 101)},
		"supportsPickup":       {"supportsDelivery": false, "supportsPickup": false},
		"deliveryFeeFen":       {"deliveryFeeFen": -1},
		"minOrderFen":          {"minOrderFen": 1_000_001},
		"deliveryRadiusMeters": {"deliveryRadiusMeters": 50_001},
	}
	for field, overrides := range cases {
		f.putStore(overrides).RequireInvalidField(field)
	}
}

func TestRadiusRequiresAPin(t *testing.T) {
	f := newFixture(t)
	body := apptest.BuildStoreBody(apptest.JSON{"deliveryRadiusMeters": 3000})
	delete(body, "lat")
	delete(body, "lng")

	f.merchant.Put(f.storePath, body).RequireInvalidField("deliveryRadiusMeters")
}

func TestSimultaneousCreatesGiveAMerchantOneStore(t *testing.T) {
	merchant := newFixture(t).NewUser(model.RoleMerchant)

	responses := apptest.SendConcurrently(5, func(int) *apptest.Response { return merchant.Post("/stores", apptest.BuildStoreBody(nil)) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 4}, apptest.CountStatuses(responses))
}

func TestRetriedCreateReturnsTheSameStore(t *testing.T) {
	merchant := newFixture(t).NewUser(model.RoleMerchant).WithHeader("Idempotency-Key", "create-store")

	first, second := merchant.CreateStore(nil), merchant.CreateStore(nil)

	assert.Equal(t, first.ID, second.ID)
}

func TestOwnStoreIsOmittedUntilCreated(t *testing.T) {
	merchant := newFixture(t).NewUser(model.RoleMerchant)

	assert.Nil(t, apptest.Decode[openapi.MyStore](merchant.Get("/me/store")).Store)
}

func TestOwnStoreIncludesTheMenu(t *testing.T) {
	f := newFixture(t)
	item := f.addItem(nil)

	assert.Equal(t, []openapi.MenuItem{item}, apptest.Decode[openapi.MyStore](f.merchant.Get("/me/store")).Store.Items)
}

func TestAnotherMerchantCannotEditTheStoreOrItsMenu(t *testing.T) {
	f := newFixture(t)
	itemPath := getItemPath(f.addItem(nil))
	other := f.NewUser(model.RoleMerchant, model.RoleModerator)

	for _, response := range []*apptest.Response{
		other.Put(f.storePath, apptest.BuildStoreBody(nil)),
		other.Put(f.storePath+"/open", apptest.JSON{"open": false}),
		other.Post(f.storePath+"/items", apptest.BuildMenuItemBody(nil)),
		other.Put(itemPath, apptest.BuildMenuItemBody(nil)),
		other.Put(itemPath+"/availability", apptest.JSON{"available": false}),
		other.Delete(itemPath),
	} {
		response.RequireError(http.StatusForbidden, "not_store_owner")
	}
}

func TestStoreImagesArePublic(t *testing.T) {
	f := newFixture(t)
	imageURL, licenseURL := f.merchant.UploadImage(), f.merchant.UploadImage()

	f.putStore(apptest.JSON{"imageUrl": imageURL, "licenseImageUrl": licenseURL}).RequireSuccess()

	f.NewGuest().Get(imageURL).RequireStatus(http.StatusOK)
	f.NewGuest().Get(licenseURL).RequireStatus(http.StatusOK)
}

func TestBlankImageURLRemovesTheImage(t *testing.T) {
	f := newFixture(t)
	imageURL := f.merchant.UploadImage()
	f.putStore(apptest.JSON{"imageUrl": imageURL}).RequireSuccess()

	f.putStore(apptest.JSON{"imageUrl": " "}).RequireSuccess()

	assert.Nil(t, f.getPublicStore().ImageURL)
	f.NewGuest().Get(imageURL).RequireStatus(http.StatusNotFound)
}

func TestImageOfAnotherUserIsRefused(t *testing.T) {
	f := newFixture(t)

	f.putStore(apptest.JSON{"imageUrl": f.NewUser().UploadImage()}).RequireInvalidField("imageUrl")
}
