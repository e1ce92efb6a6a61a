package listing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func advanceAndRunJobs(server *apptest.Server, duration time.Duration) {
	server.Clock.Advance(duration)
	server.RunJobs()
}

func countExpiryNotifications(owner *apptest.Client) int {
	inbox := apptest.Decode[openapi.NotificationPage](owner.Get("/me/notifications"))
	return lo.CountBy(inbox.Items, func(item openapi.Notification) bool { return item.Title == "信息已到期" })
}

func TestClosedListingIsVisibleToItsOwnerOnly(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	published := publishListing(server, owner, nil)

	closeListing(owner, published)

	assert.Equal(t, openapi.ContentStatusClosed, getListing(owner, published).Status)
	server.NewGuest().Get(buildPath(published)).RequireStatus(http.StatusNotFound)
}

func TestPendingListingCannotBeClosed(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()

	owner.Post(buildPath(owner.CreateListing(nil))+"/close", nil).RequireError(http.StatusConflict, "listing_not_approved")
}

func TestListingClosesThirtyDaysAfterApproval(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	published := publishListing(server, owner, nil)

	advanceAndRunJobs(server, 30*day-time.Minute)
	require.Equal(t, openapi.ContentStatusApproved, getListing(owner, published).Status)
	advanceAndRunJobs(server, time.Minute)

	assert.Equal(t, openapi.ContentStatusClosed, getListing(owner, published).Status)
}

func TestExpiryNotifiesTheOwnerOnce(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	publishListing(server, owner, nil)

	advanceAndRunJobs(server, 30*day)
	advanceAndRunJobs(server, day)

	assert.Equal(t, 1, countExpiryNotifications(owner))
}

func TestOneScanClosesSeveralBatches(t *testing.T) {
	server := apptest.NewServer(t)
	insertListings(t, server, server.NewUser().ID, 130, func(_ int, row *model.Listing) { row.ExpiresAt = &apptest.StartTime })

	advanceAndRunJobs(server, time.Minute)

	assert.Empty(t, listTitles(server.NewGuest(), ""))
}

func TestIndustryEntriesNeverExpire(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	publishListing(server, owner, apptest.JSON{"category": "kidswear"})
	publishListing(server, owner, apptest.JSON{"category": "processing"})

	advanceAndRunJobs(server, 1000*day)

	assert.Len(t, listTitles(server.NewGuest(), ""), 2)
}

func TestApprovalOfAnEditRestartsTheLifetime(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	published := publishListing(server, owner, nil)
	server.Clock.Advance(20 * day)

	editListing(owner, published, nil).RequireSuccess()
	server.ApproveContent(model.TargetListing, published.ID)

	assert.WithinDuration(t, server.Clock.Now().Add(30*day), *getListing(owner, published).ExpiresAt, 0)
}

func TestRestoringATakedownKeepsTheExpiryTime(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	published := publishListing(server, owner, nil)
	server.TakeDownTarget(model.TargetListing, published.ID)
	server.Clock.Advance(5 * day)

	server.NewUser(model.RoleModerator).Delete("/moderation/takedowns/listing/" + published.ID.String()).RequireSuccess()

	assert.Equal(t, published.ExpiresAt, getListing(owner, published).ExpiresAt)
}

func TestTakenDownListingSendsNoExpiryNotification(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	server.TakeDownTarget(model.TargetListing, publishListing(server, owner, nil).ID)

	advanceAndRunJobs(server, 31*day)

	assert.Zero(t, countExpiryNotifications(owner))
}

func TestRenewalRepublishesTheApprovedVersionForThirtyDays(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	published := publishListing(server, owner, nil)
	advanceAndRunJobs(server, 31*day)

	renewListing(owner, published).RequireSuccess()

	renewed := getListing(server.NewGuest(), published)
	assert.Equal(t, published.ContentVersion, renewed.ContentVersion)
	assert.WithinDuration(t, server.Clock.Now().Add(30*day), *renewed.ExpiresAt, 0)
}

func TestRenewalMovesAListingUpAtMostOnceInSevenDays(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	published := publishListing(server, owner, nil)
	renewAfter := func(duration time.Duration) time.Duration {
		server.Clock.Advance(duration)
		closeListing(owner, published)
		return apptest.Decode[openapi.Listing](renewListing(owner, published)).PublishedAt.Sub(*published.PublishedAt)
	}

	assert.Zero(t, renewAfter(6*day))
	assert.Equal(t, 7*day, renewAfter(day))
	assert.Equal(t, 7*day, renewAfter(6*day))
}

func TestRenewalCannotPublishAnUnreviewedEdit(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	published := publishListing(server, owner, nil)
	closeListing(owner, published)
	editListing(owner, published, apptest.JSON{"title": "没审核过的标题"}).RequireSuccess()

	renewListing(owner, published).RequireError(http.StatusConflict, "listing_not_closed")
}

func TestTakedownBlocksRenewal(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	published := publishListing(server, owner, nil)
	server.TakeDownTarget(model.TargetListing, published.ID)

	renewListing(owner, published).RequireError(http.StatusConflict, "listing_taken_down")
}
