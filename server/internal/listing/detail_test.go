package listing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func listOwnListings(owner *apptest.Client, query string) openapi.MyListingPage {
	return apptest.Decode[openapi.MyListingPage](owner.Get("/me/listings?" + query))
}

func TestGuestSeesTheContactPhone(t *testing.T) {
	server := apptest.NewServer(t)
	published := publishListing(server, server.NewUser(), apptest.JSON{"category": "hire", "contactPhone": "13912345678"})

	assert.Equal(t, "13912345678", getListing(server.NewGuest(), published).ContactPhone)
}

func TestJobSeekerPhoneIsMaskedForGuestsOnly(t *testing.T) {
	server := apptest.NewServer(t)
	published := publishListing(server, server.NewUser(), apptest.JSON{"category": "seekJob", "contactPhone": "13912345678"})

	asGuest, asUser := getListing(server.NewGuest(), published), getListing(server.NewUser(), published)

	assert.Equal(t, "139****5678", asGuest.ContactPhone)
	assert.True(t, asGuest.IsPhoneMasked)
	assert.Equal(t, "13912345678", asUser.ContactPhone)
	assert.False(t, asUser.IsPhoneMasked)
}

func TestDetailOmitsTheAccountPhone(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	published := publishListing(server, owner, nil)

	assert.NotContains(t, string(server.NewGuest().Get(buildPath(published)).RequireSuccess().Body), owner.Phone)
}

func TestDetailRateLimitAllowsARetryAfterTheStatedDelay(t *testing.T) {
	server := apptest.NewServer(t, apptest.WithVariable("LISTING_DETAILS_PER_HOUR", "2"))
	path := buildPath(publishListing(server, server.NewUser(), nil))
	guest := server.NewGuest()
	guest.Get(path).RequireSuccess()
	guest.Get(path).RequireSuccess()

	refusal := guest.Get(path).RequireError(http.StatusTooManyRequests, "listing_detail_rate_limited")
	server.Clock.Advance(time.Duration(*refusal.RetryAfterSeconds) * time.Second)

	guest.Get(path).RequireSuccess()
}

func TestDetailRateLimitIsPerAccount(t *testing.T) {
	server := apptest.NewServer(t, apptest.WithVariable("LISTING_DETAILS_PER_HOUR", "1"))
	path := buildPath(publishListing(server, server.NewUser(), nil))
	limitedUser := server.NewUser()
	limitedUser.Get(path).RequireSuccess()
	limitedUser.Get(path).RequireStatus(http.StatusTooManyRequests)

	server.NewUser().Get(path).RequireSuccess()
}

func TestOwnListingsCountEveryStatusWhateverTheFilter(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	owner.CreateListing(nil)
	owner.CreateListing(nil)
	publishListing(server, owner, nil)
	closeListing(owner, publishListing(server, owner, nil))
	server.RejectContent(model.TargetListing, owner.CreateListing(nil).ID, "请写明价格")
	server.NewUser().CreateListing(nil)

	page := listOwnListings(owner, "status=rejected")

	assert.Equal(t, openapi.StatusCounts{Pending: 2, Approved: 1, Rejected: 1, Closed: 1}, page.Counts)
	require.Len(t, page.Items, 1)
	assert.Equal(t, new("请写明价格"), page.Items[0].RejectReason)
}

func TestOwnTakenDownListingIsListedAsClosed(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	server.TakeDownTarget(model.TargetListing, publishListing(server, owner, nil).ID)

	page := listOwnListings(owner, "status=closed")

	assert.Equal(t, openapi.StatusCounts{Closed: 1}, page.Counts)
	require.Len(t, page.Items, 1)
	assert.NotNil(t, page.Items[0].TakenDownAt)
}

func TestOwnListingsStartWithTheLatestSubmission(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	older := publishListing(server, owner, nil)
	publishListing(server, owner, nil)
	server.Clock.Advance(time.Minute)

	editListing(owner, older, nil).RequireSuccess()

	assert.Equal(t, older.ID, listOwnListings(owner, "").Items[0].ID)
}
