package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/openapi"
)

func TestExportCoversEveryDomain(t *testing.T) {
	f := newFixture(t)
	f.createUserData()

	sections := apptest.Decode[openapi.AccountExport](f.subject.Get("/me/export")).Sections

	for _, name := range []string{
		"account", "sessions", "profileChanges", "blocks", "images", "listings", "products", "newsPosts", "comments", "likes",
		"reports", "addresses", "stores", "menuItems", "orders", "afterSales", "notifications", "aiMessages",
	} {
		assert.NotEmpty(t, sections[name], name)
	}
	require.Len(t, sections["listings"], 1)
	assert.Equal(t, contactPhone, sections["listings"][0]["contactPhone"])
}

func TestExportOmitsOtherPeoplesData(t *testing.T) {
	f := newFixture(t)
	f.createUserData()

	export := string(f.neighbour.Get("/me/export").RequireSuccess().Body)

	assert.Contains(t, export, f.neighbour.Phone)
	assert.NotRegexp(t, marker+"|"+contactPhone+"|"+testPhone, export)
}

func TestExportNeedsNoTermsAcceptance(t *testing.T) {
	client, _ := signIn(apptest.NewServer(t), testPhone)

	client.Get("/me/export").RequireSuccess()
}
