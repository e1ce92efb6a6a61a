package listing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/realtime"
)

func TestEditReturnsAListingInAnyStatusToReview(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	pending, rejected := owner.CreateListing(nil), owner.CreateListing(nil)
	approved, closed := publishListing(server, owner, nil), publishListing(server, owner, nil)
	server.RejectContent(model.TargetListing, rejected.ID, "信息不完整")
	closeListing(owner, closed)

	for _, target := range []openapi.Listing{pending, rejected, approved, closed} {
		edited := apptest.Decode[openapi.Listing](editListing(owner, target, apptest.JSON{"title": "改过的标题"}))

		assert.Equal(t, openapi.ContentStatusPending, edited.Status)
		assert.Equal(t, 2, edited.ContentVersion)
		assert.Nil(t, edited.RejectReason)
	}
	assert.Empty(t, listTitles(server.NewGuest(), ""))
}

func TestEditClearsOmittedFields(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	created := owner.CreateListing(apptest.JSON{
		"priceFen": 100, "areaName": "利济路", "lat": 30.8, "lng": 120.2, "imageUrls": []string{owner.UploadImage()},
	})

	edited := apptest.Decode[openapi.Listing](editListing(owner, created, nil))

	assert.Nil(t, edited.PriceFen)
	assert.Nil(t, edited.AreaName)
	assert.Nil(t, edited.Lat)
	assert.Empty(t, edited.ImageUrls)
}

func TestEditDoesNotMoveAListingUp(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	older := publishListing(server, owner, nil)
	publishListing(server, owner, apptest.JSON{"title": "较新的信息"})
	server.Clock.Advance(10 * day)

	editListing(owner, older, apptest.JSON{"title": "改过的标题"}).RequireSuccess()
	server.ApproveContent(model.TargetListing, older.ID)

	assert.Equal(t, []string{"较新的信息", "改过的标题"}, listTitles(server.NewGuest(), ""))
}

func TestOneOfSimultaneousEditsWins(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	created := owner.CreateListing(nil)

	responses := apptest.SendConcurrently(6, func(int) *apptest.Response { return editListing(owner, created, nil) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 5}, apptest.CountStatuses(responses))
}

func TestApprovalOfTheVersionBeforeAnEditIsRefused(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	created := owner.CreateListing(nil)
	editListing(owner, created, apptest.JSON{"title": "改过的标题"}).RequireSuccess()

	server.NewUser(model.RoleModerator).Post("/moderation/decisions", apptest.JSON{
		"targetType": "listing", "targetId": created.ID, "contentVersion": created.ContentVersion, "decision": "approve",
	}).RequireStatus(http.StatusConflict)

	assert.Equal(t, openapi.ContentStatusPending, getListing(owner, created).Status)
}

func TestOnlyTheOwnerChangesAListing(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	published := publishListing(server, owner, nil)
	other := server.NewUser(model.RoleModerator)

	editListing(other, published, nil).RequireStatus(http.StatusNotFound)
	other.Post(buildPath(published)+"/close", nil).RequireStatus(http.StatusNotFound)
	renewListing(other, published).RequireStatus(http.StatusNotFound)
	other.Delete(buildPath(published)).RequireStatus(http.StatusNotFound)
}

func TestTakedownBlocksEdits(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	published := publishListing(server, owner, nil)
	server.TakeDownTarget(model.TargetListing, published.ID)

	editListing(owner, published, nil).RequireError(http.StatusConflict, "listing_taken_down")
}

func TestDeletedListingIsGoneForItsOwnerToo(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	published := publishListing(server, owner, nil)

	owner.Delete(buildPath(published)).RequireStatus(http.StatusNoContent)

	owner.Get(buildPath(published)).RequireStatus(http.StatusNotFound)
}

func TestImageStopsBeingPublicWhenAnEditRemovesIt(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	imageURL := owner.UploadImage()
	published := publishListing(server, owner, apptest.JSON{"imageUrls": []string{imageURL}})
	server.NewGuest().Get(imageURL).RequireSuccess()

	editListing(owner, published, nil).RequireSuccess()
	server.ApproveContent(model.TargetListing, published.ID)

	server.NewGuest().Get(imageURL).RequireStatus(http.StatusNotFound)
}

func TestEditReachesTheOwnersOtherDevices(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	created := owner.CreateListing(nil)
	socket := owner.OpenSocket()

	editListing(owner, created, nil).RequireSuccess()

	assert.Equal(t, created.ID, socket.WaitForEvent(realtime.TopicListing).ID)
}
