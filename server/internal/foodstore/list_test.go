package foodstore_test

import (
	"fmt"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/openapi"
)

func TestPagesListOpenStoresBeforeClosedOnes(t *testing.T) {
	f := newFixture(t)
	namesByOpen := map[bool][]string{true: {f.store.Name}}
	for index := range 2*database.PageSize + 5 {
		f.Clock.Advance(time.Second)
		store := f.addStore(apptest.JSON{"name": fmt.Sprintf("店铺 %d", index), "open": index%2 == 0})
		namesByOpen[store.Open] = slices.Insert(namesByOpen[store.Open], 0, store.Name)
	}

	var names []string
	for cursor := new(""); cursor != nil; {
		page := apptest.Decode[openapi.StorePage](f.NewGuest().Get("/stores?cursor=" + *cursor))
		for _, store := range page.Items {
			names = append(names, store.Name)
		}
		cursor = page.NextCursor
	}

	assert.Equal(t, slices.Concat(namesByOpen[true], namesByOpen[false]), names)
}

func TestFiltersSelectByStateAndMode(t *testing.T) {
	f := newFixture(t)
	f.putStore(apptest.JSON{"name": "休息店", "open": false}).RequireSuccess()
	f.addStore(apptest.JSON{"name": "自取店", "supportsDelivery": false})
	f.addStore(apptest.JSON{"name": "配送店", "supportsPickup": false})

	for filter, expected := range map[string][]string{
		"open":     {"配送店", "自取店"},
		"delivery": {"配送店", "休息店"},
		"pickup":   {"自取店", "休息店"},
	} {
		assert.Equal(t, expected, listStoreNames(f.NewGuest(), "filter="+filter), filter)
	}
}

func TestSearchMatchesSubstringsOfStoreAndDishNames(t *testing.T) {
	f := newFixture(t)
	f.addItem(apptest.JSON{"name": "雪菜肉丝面"})
	f.addStore(apptest.JSON{"name": "CoCo 茶铺"})

	for query, expected := range map[string][]string{
		"面馆":         {"老街面馆"},
		"肉丝":         {"老街面馆"},
		"老街 肉丝":      {"老街面馆"},
		"ＣＯＣＯ茶":      {"CoCo 茶铺"},
		"茶铺 肉丝":      {},
		"%":          {},
		"_":          {},
		`"{\,`:       {},
		"@pattern ?": {},
	} {
		assert.Equal(t, expected, listStoreNames(f.NewGuest(), "q="+url.QueryEscape(query)), query)
	}
}

func TestSearchNamesTheMatchingDishes(t *testing.T) {
	f := newFixture(t)
	f.addItem(apptest.JSON{"name": "鲜肉煎饺"})
	f.addItem(apptest.JSON{"name": "冰豆浆"})

	page := apptest.Decode[openapi.StorePage](f.NewGuest().Get("/stores?q=" + url.QueryEscape("饺")))

	require.Len(t, page.Items, 1)
	assert.Equal(t, &[]string{"鲜肉煎饺"}, page.Items[0].MatchedItemNames)
}

func TestSearchFollowsARenamedDish(t *testing.T) {
	f := newFixture(t)
	item := f.addItem(apptest.JSON{"name": "煎饺"})

	f.merchant.Put(getItemPath(item), apptest.BuildMenuItemBody(apptest.JSON{"name": "锅贴"})).RequireSuccess()

	assert.Empty(t, listStoreNames(f.NewGuest(), "q="+url.QueryEscape("煎饺")))
	assert.Len(t, listStoreNames(f.NewGuest(), "q="+url.QueryEscape("锅贴")), 1)
}
