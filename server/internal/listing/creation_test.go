package listing_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/dev/local"
	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/realtime"
)

func TestNewListingIsPendingAndNotPublic(t *testing.T) {
	server := apptest.NewServer(t)

	created := server.NewUser().CreateListing(nil)

	assert.Equal(t, openapi.ContentStatusPending, created.Status)
	assert.Empty(t, listTitles(server.NewGuest(), ""))
	server.NewUser().Get(buildPath(created)).RequireError(http.StatusNotFound, "listing_not_found")
}

func TestEveryFieldIsStored(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	body := apptest.BuildListingBody(apptest.JSON{
		"category": "propertyOffer", "propertyDeal": "sale", "priceFen": 99_999_999_999, "priceMaxFen": 100_000_000_000,
		"priceUnit": "total", "areaName": "利济路", "lat": 30.861234, "lng": 120.251234,
		"imageUrls": []string{owner.UploadImage(), owner.UploadImage(), owner.UploadImage()},
	})

	stored := apptest.Decode[apptest.JSON](owner.Post("/listings", body))

	assert.JSONEq(t, string(lo.Must(json.Marshal(body))), string(lo.Must(json.Marshal(lo.PickByKeys(stored, lo.Keys(body))))))
}

func TestCreationResponseEqualsALaterRead(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	require.NoError(t, server.DB.Model(&model.User{ID: owner.ID}).Update("avatar_url", owner.UploadImage()).Error)
	server.Clock.Advance(1500 * time.Nanosecond)

	response := owner.Post("/listings", apptest.BuildListingBody(nil))

	laterRead := owner.Get(buildPath(apptest.Decode[openapi.Listing](response)))
	assert.JSONEq(t, string(laterRead.Body), string(response.Body))
}

func TestPostingRequiresTheTerms(t *testing.T) {
	user := apptest.NewServer(t).NewUserWith(local.UserOptions{TermsAccepted: new(false)})

	user.Post("/listings", apptest.BuildListingBody(nil)).RequireError(http.StatusForbidden, "terms_required")
}

func TestNewListingNotifiesModerators(t *testing.T) {
	server := apptest.NewServer(t)
	socket := server.NewUser(model.RoleModerator).OpenSocket()

	created := server.NewUser().CreateListing(nil)

	assert.Equal(t, created.ID, socket.WaitForEvent(realtime.TopicModeration).ID)
}

func TestSimultaneousRetriesCreateOneListing(t *testing.T) {
	owner := apptest.NewServer(t).NewUser().WithHeader("Idempotency-Key", "draft-1")

	responses := apptest.SendConcurrently(8, func(int) *apptest.Response { return owner.Post("/listings", apptest.BuildListingBody(nil)) })

	assert.Equal(t, map[int]int{http.StatusCreated: 8}, apptest.CountStatuses(responses))
	assert.Len(t, listOwnListings(owner, "").Items, 1)
}

func TestReusedKeyWithAnotherBodyNamesTheFirstListing(t *testing.T) {
	owner := apptest.NewServer(t).NewUser().WithHeader("Idempotency-Key", "draft-1")
	first := owner.CreateListing(nil)

	response := owner.Post("/listings", apptest.BuildListingBody(apptest.JSON{"title": "改过的标题"})).RequireStatus(http.StatusConflict)

	assert.Contains(t, string(response.Body), first.ID.String())
}

func TestSimultaneousPostsStopAtTheDailyQuota(t *testing.T) {
	owner := apptest.NewServer(t).NewUser()

	responses := apptest.SendConcurrently(25, func(int) *apptest.Response { return owner.Post("/listings", apptest.BuildListingBody(nil)) })

	assert.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusTooManyRequests: 5}, apptest.CountStatuses(responses))
}

func TestDailyQuotaResetsAtTownMidnight(t *testing.T) {
	server := apptest.NewServer(t, apptest.WithVariable("LISTINGS_PER_DAY", "1"))
	owner := server.NewUser()
	owner.CreateListing(nil)

	server.Clock.Advance(server.Town.GetNextMidnight(apptest.StartTime).Sub(apptest.StartTime) - time.Second)
	owner.Post("/listings", apptest.BuildListingBody(nil)).RequireError(http.StatusTooManyRequests, "listing_quota_exceeded")
	server.Clock.Advance(time.Second)
	owner.Post("/listings", apptest.BuildListingBody(nil)).RequireStatus(http.StatusCreated)
}

func TestDeletingAListingDoesNotRestoreTheQuota(t *testing.T) {
	owner := apptest.NewServer(t, apptest.WithVariable("LISTINGS_PER_DAY", "1")).NewUser()
	owner.Delete(buildPath(owner.CreateListing(nil))).RequireSuccess()

	owner.Post("/listings", apptest.BuildListingBody(nil)).RequireStatus(http.StatusTooManyRequests)
}

func TestRefusedPostCostsNoQuota(t *testing.T) {
	owner := apptest.NewServer(t, apptest.WithVariable("LISTINGS_PER_DAY", "1")).NewUser()
	unknownImage := apptest.JSON{"imageUrls": []string{"/media/" + uuid.NewString()}}
	owner.Post("/listings", apptest.BuildListingBody(unknownImage)).RequireInvalidField("imageUrls")

	owner.Post("/listings", apptest.BuildListingBody(nil)).RequireStatus(http.StatusCreated)
}
