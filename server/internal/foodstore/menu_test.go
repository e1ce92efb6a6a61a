package foodstore_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/openapi"
)

func TestMenuListsSetMealsFirst(t *testing.T) {
	f := newFixture(t)
	noodles := f.addItem(nil)
	dumplings := f.addItem(apptest.JSON{"name": "煎饺"})
	setMeal := f.addItem(apptest.JSON{"name": "工作日套餐", "isSetMeal": true})

	assert.Equal(t, []openapi.MenuItem{setMeal, noodles, dumplings}, f.getPublicStore().Items)
}

func TestNewItemIsAvailable(t *testing.T) {
	assert.True(t, newFixture(t).addItem(nil).Available)
}

func TestSoldOutItemStaysOnTheMenu(t *testing.T) {
	f := newFixture(t)

	f.merchant.Put(getItemPath(f.addItem(nil))+"/availability", apptest.JSON{"available": false}).RequireSuccess()

	assert.False(t, f.getPublicStore().Items[0].Available)
}

func TestEditReplacesTheItemAndKeepsItSoldOut(t *testing.T) {
	f := newFixture(t)
	item := f.addItem(apptest.JSON{"available": false, "isSetMeal": true, "description": "加蛋"})

	f.merchant.Put(getItemPath(item), apptest.JSON{"name": "大排面", "priceFen": 1990}).RequireSuccess()

	expected := openapi.MenuItem{ID: item.ID, StoreID: f.store.ID, Name: "大排面", PriceFen: 1990}
	assert.Equal(t, []openapi.MenuItem{expected}, f.getPublicStore().Items)
}

func TestDeletedItemLeavesTheMenu(t *testing.T) {
	f := newFixture(t)

	f.merchant.Delete(getItemPath(f.addItem(nil))).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.getPublicStore().Items)
}

func TestDeletedItemCannotBeEdited(t *testing.T) {
	f := newFixture(t)
	itemPath := getItemPath(f.addItem(nil))
	f.merchant.Delete(itemPath).RequireSuccess()

	f.merchant.Put(itemPath, apptest.BuildMenuItemBody(nil)).RequireError(http.StatusNotFound, "menu_item_not_found")
}

func TestItemImageIsPublicUntilTheItemIsDeleted(t *testing.T) {
	f := newFixture(t)
	imageURL := f.merchant.UploadImage()
	item := f.addItem(apptest.JSON{"imageUrl": imageURL})
	f.NewGuest().Get(imageURL).RequireStatus(http.StatusOK)

	f.merchant.Delete(getItemPath(item)).RequireSuccess()

	f.NewGuest().Get(imageURL).RequireStatus(http.StatusNotFound)
}

func TestInvalidItemNamesTheField(t *testing.T) {
	f := newFixture(t)
	cases := []struct {
		field string
		value any
	}{{"name", " "}, {"description", strings.Repeat("面", 101)}, {"priceFen", 0}, {"priceFen", 1_000_001}, {"priceFen", 19.9}}
	for _, invalid := range cases {
		body := apptest.BuildMenuItemBody(apptest.JSON{invalid.field: invalid.value})
		f.merchant.Post(f.storePath+"/items", body).RequireInvalidField(invalid.field)
	}
}

func TestSimultaneousCreatesRespectTheMenuLimit(t *testing.T) {
	f := newFixture(t, apptest.WithVariable("MENU_ITEMS_PER_STORE", "2"))

	responses := apptest.SendConcurrently(6, func(int) *apptest.Response {
		return f.merchant.Post(f.storePath+"/items", apptest.BuildMenuItemBody(nil))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 2, http.StatusConflict: 4}, apptest.CountStatuses(responses))
}
