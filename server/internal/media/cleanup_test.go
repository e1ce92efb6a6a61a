package media_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
)

const day = 24 * time.Hour

func (u upload) runJobsAfter(duration time.Duration) {
	u.Clock.Advance(duration)
	u.RunJobs()
}

func TestUnreferencedUploadIsDeletedAfterSevenDays(t *testing.T) {
	u := newUpload(t)
	u.runJobsAfter(6 * day)
	u.owner.Get(u.url).RequireSuccess()

	u.runJobsAfter(day)

	u.owner.Get(u.url).RequireStatus(http.StatusNotFound)
	assert.Empty(t, u.ListObjectKeys())
}

func TestImageOfPendingContentIsKept(t *testing.T) {
	u := newUpload(t)
	u.submitListing()

	u.runJobsAfter(10 * day)
	u.runJobsAfter(10 * day)

	u.owner.Get(u.url).RequireSuccess()
}

func TestRetentionRestartsWhenLastReferenceIsRemoved(t *testing.T) {
	u := newUpload(t)
	listingID := u.submitListing()
	u.runJobsAfter(10 * day)
	u.owner.Delete("/listings/" + listingID.String()).RequireSuccess()

	u.runJobsAfter(time.Hour)
	u.owner.Get(u.url).RequireSuccess()

	u.runJobsAfter(7 * day)
	assert.Empty(t, u.ListObjectKeys())
}

func TestImageOfProductIsDeletedWithItsEntry(t *testing.T) {
	u := newUpload(t)
	entryID := u.owner.CreateListing(apptest.JSON{"category": "kidswear"}).ID
	u.owner.CreateProduct(entryID, apptest.JSON{"imageUrls": []string{u.url}})
	u.owner.Delete("/listings/" + entryID.String()).RequireSuccess()

	u.runJobsAfter(time.Hour)
	u.runJobsAfter(7 * day)

	assert.Empty(t, u.ListObjectKeys())
}

func TestReportSnapshotKeepsImageOfDeletedContent(t *testing.T) {
	u := newUpload(t)
	listingID := u.publishListing()
	u.NewUser().Post("/reports", apptest.JSON{"targetType": model.TargetListing, "targetId": listingID, "reason": "盗图"}).RequireSuccess()
	u.owner.Delete("/listings/" + listingID.String()).RequireSuccess()

	u.runJobsAfter(time.Hour)
	u.runJobsAfter(7 * day)

	u.assertPrivate()
}
