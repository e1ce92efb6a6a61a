package foodstore_test

import (
	"testing"

	"github.com/samber/lo"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

// fixture is a server with one merchant and that merchant's store.
type fixture struct {
	*apptest.Server
	merchant  *apptest.Client
	store     openapi.StoreDetail
	storePath string
}

func newFixture(t *testing.T, options ...apptest.Option) fixture {
	t.Parallel()
	server := apptest.NewServer(t, options...)
	merchant := server.NewUser(model.RoleMerchant)
	store := merchant.CreateStore(nil)
	return fixture{Server: server, merchant: merchant, store: store, storePath: "/stores/" + store.ID.String()}
}

func (f fixture) addStore(overrides apptest.JSON) openapi.StoreDetail {
	return f.NewUser(model.RoleMerchant).CreateStore(overrides)
}

func (f fixture) addItem(overrides apptest.JSON) openapi.MenuItem {
	return f.merchant.CreateMenuItem(f.store.ID, overrides)
}

func (f fixture) putStore(overrides apptest.JSON) *apptest.Response {
	return f.merchant.Put(f.storePath, apptest.BuildStoreBody(overrides))
}

func (f fixture) getPublicStore() openapi.StoreDetail {
	return apptest.Decode[openapi.StoreDetail](f.NewGuest().Get(f.storePath))
}

func getItemPath(item openapi.MenuItem) string {
	return "/menu-items/" + item.ID.String()
}

func listStoreNames(client *apptest.Client, query string) []string {
	page := apptest.Decode[openapi.StorePage](client.Get("/stores?" + query))
	return lo.Map(page.Items, func(store openapi.Store, _ int) string { return store.Name })
}
