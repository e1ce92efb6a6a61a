package moderation_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func (f fixture) restoreTarget(targetType model.TargetType, id uuid.UUID) *apptest.Response {
	return f.moderator.Delete(fmt.Sprintf("/moderation/takedowns/%s/%s", targetType, id))
}

func TestRestoreRepublishesListingInItsPosition(t *testing.T) {
	f := newFixture(t)
	id := f.publishListing(nil)
	takenDown := apptest.Decode[openapi.ModerationTarget](takeDownTarget(f.moderator, model.TargetListing, id))
	f.Clock.Advance(time.Hour)

	restored := apptest.Decode[openapi.ModerationTarget](f.restoreTarget(model.TargetListing, id))

	assert.Equal(t, takenDown.PublishedAt, restored.PublishedAt)
	f.NewGuest().Get("/listings/" + id.String()).RequireStatus(http.StatusOK)
}

func TestRestoreRepublishesStore(t *testing.T) {
	f := newFixture(t)
	id := f.author.CreateStore(nil).ID
	takeDownTarget(f.moderator, model.TargetStore, id).RequireSuccess()

	f.restoreTarget(model.TargetStore, id).RequireSuccess()

	f.NewGuest().Get("/stores/" + id.String()).RequireStatus(http.StatusOK)
}

func TestTakedownBlocksEdits(t *testing.T) {
	f := newFixture(t)
	id := f.publishListing(nil)
	takeDownTarget(f.moderator, model.TargetListing, id).RequireSuccess()

	f.editListing(id, JSON{"title": "换个标题再发"}).RequireStatus(http.StatusConflict)
}

func TestEditDoesNotEvadeTakedown(t *testing.T) {
	f := newFixture(t)
	id := f.publishListing(nil)
	f.editListing(id, JSON{"title": "换个标题再发"}).RequireSuccess()

	takeDownTarget(f.moderator, model.TargetListing, id).RequireSuccess()

	assert.Empty(t, f.getQueue("").Items)
	approveListing(f.moderator, id, 2).RequireError(http.StatusConflict, "already_taken_down")
}

func TestRestoreDoesNotPublishUnreviewedEdit(t *testing.T) {
	f := newFixture(t)
	id := f.publishListing(nil)
	f.editListing(id, JSON{"title": "换个标题再发"}).RequireSuccess()
	f.TakeDownTarget(model.TargetListing, id)

	f.restoreTarget(model.TargetListing, id).RequireSuccess()

	assert.Equal(t, []uuid.UUID{id}, listTargetIDs(f.getQueue("").Items))
}

func TestTakedownOfUnpublishedContentIsRefused(t *testing.T) {
	f := newFixture(t)

	takeDownTarget(f.moderator, model.TargetListing, f.author.CreateListing(nil).ID).RequireError(http.StatusConflict, "never_published")
}

func TestSecondTakedownIsRefused(t *testing.T) {
	f := newFixture(t)
	id := f.publishListing(nil)
	f.TakeDownTarget(model.TargetListing, id)

	takeDownTarget(f.moderator, model.TargetListing, id).RequireError(http.StatusConflict, "already_taken_down")
}

func TestRestoreOfPublicContentIsRefused(t *testing.T) {
	f := newFixture(t)

	f.restoreTarget(model.TargetListing, f.publishListing(nil)).RequireError(http.StatusConflict, "not_taken_down")
}

func TestModeratorCannotRestoreOwnContentWhileAnotherExists(t *testing.T) {
	f := newFixture(t)
	id := f.moderator.CreateListing(nil).ID
	f.ApproveContent(model.TargetListing, id)
	takeDownTarget(f.NewUser(model.RoleModerator), model.TargetListing, id).RequireSuccess()

	f.restoreTarget(model.TargetListing, id).RequireError(http.StatusForbidden, "own_case")
}

func TestTakedownsAreListedLatestFirst(t *testing.T) {
	f := newFixture(t)
	storeID, postID := f.author.CreateStore(nil).ID, f.publishPost("夜市开张了")
	f.publishListing(nil)
	f.TakeDownTarget(model.TargetNews, postID)
	f.Clock.Advance(time.Minute)
	f.TakeDownTarget(model.TargetStore, storeID)

	targets := apptest.Decode[openapi.ModerationTargetPage](f.moderator.Get("/moderation/takedowns")).Items

	require.Len(t, targets, 2)
	assert.Equal(t, []uuid.UUID{storeID, postID}, []uuid.UUID{targets[0].TargetID, targets[1].TargetID})
}
