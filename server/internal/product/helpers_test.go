package product_test

import (
	"net/url"
	"testing"
	"time"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

// storefront is an approved industry entry and its product manager.
type storefront struct {
	server  *apptest.Server
	manager *apptest.Client
	entry   openapi.Listing
}

func newStorefront(t *testing.T, options ...apptest.Option) storefront {
	t.Helper()
	server := apptest.NewServer(t, options...)
	manager := server.NewUser(model.RoleProductManager)
	entry := manager.CreateListing(apptest.JSON{"category": "kidswear", "title": "林姐童装"})
	server.ApproveContent(model.TargetListing, entry.ID)
	return storefront{server: server, manager: manager, entry: entry}
}

// publishProduct returns an approved product that is one second newer than the previous one.
func (s storefront) publishProduct(overrides apptest.JSON) openapi.Product {
	s.server.Clock.Advance(time.Second)
	created := s.manager.CreateProduct(s.entry.ID, overrides)
	s.server.ApproveContent(model.TargetProduct, created.ID)
	return created
}

func (s storefront) getEntryPath() string {
	return "/listings/" + s.entry.ID.String()
}

func (s storefront) editEntry(overrides apptest.JSON) *apptest.Response {
	body := apptest.BuildListingBody(overrides)
	body["contentVersion"] = s.entry.ContentVersion
	return s.manager.Put(s.getEntryPath(), body)
}

func (s storefront) listPublicNames() []string {
	var names []string
	for cursor := new(""); cursor != nil; {
		page := apptest.Decode[openapi.ProductPage](s.server.NewGuest().Get(s.getEntryPath() + "/products?cursor=" + *cursor))
		for _, item := range page.Items {
			names = append(names, item.Name)
		}
		cursor = page.NextCursor
	}
	return names
}

func (s storefront) countSearchResults(text string) int {
	return len(apptest.Decode[openapi.ListingPage](s.server.NewGuest().Get("/listings?q=" + url.QueryEscape(text))).Items)
}

func buildPath(target openapi.Product) string {
	return "/products/" + target.ID.String()
}

func editProduct(client *apptest.Client, target openapi.Product, overrides apptest.JSON) *apptest.Response {
	body := apptest.BuildProductBody(target.ListingID, overrides)
	body["contentVersion"] = target.ContentVersion
	return client.Put(buildPath(target), body)
}
