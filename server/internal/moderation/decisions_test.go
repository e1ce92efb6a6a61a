package moderation_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/realtime"
)

func TestApprovalPublishesListing(t *testing.T) {
	f := newFixture(t)
	id := f.author.CreateListing(nil).ID

	decided := apptest.Decode[openapi.ModerationTarget](approveListing(f.moderator, id, 1))

	assert.Equal(t, openapi.ContentStatusApproved, decided.Status)
	f.NewGuest().Get("/listings/" + id.String()).RequireStatus(http.StatusOK)
}

func TestRejectionShowsReasonToOwner(t *testing.T) {
	f := newFixture(t)
	id := f.author.CreateListing(nil).ID

	rejectListing(f.moderator, id, "  请写明价格 ").RequireSuccess()

	listing := f.getOwnListing(id)
	assert.Equal(t, openapi.ContentStatusRejected, listing.Status)
	assert.Equal(t, new("请写明价格"), listing.RejectReason)
}

func TestRejectionRequiresReasonOfValidLength(t *testing.T) {
	f := newFixture(t)
	id := f.author.CreateListing(nil).ID

	for _, reason := range []string{"", " \u3000 ", strings.Repeat("长", 201)} {
		rejectListing(f.moderator, id, reason).RequireInvalidField("reason")
	}
	assert.Equal(t, openapi.ContentStatusPending, f.getOwnListing(id).Status)
}

func TestApprovalOfUnseenEditIsRefused(t *testing.T) {
	f := newFixture(t)
	id := f.author.CreateListing(nil).ID
	seenVersion := f.getQueueItem(id).ContentVersion
	f.editListing(id, JSON{"title": "审核员没看过的标题"}).RequireSuccess()

	approveListing(f.moderator, id, seenVersion).RequireError(http.StatusConflict, "stale_content_version")

	assert.Equal(t, openapi.ContentStatusPending, f.getOwnListing(id).Status)
}

func TestConcurrentEditIsNeverPublishedUnseen(t *testing.T) {
	f := newFixture(t)
	for range 10 {
		id := f.author.CreateListing(nil).ID

		apptest.SendConcurrently(2, func(index int) *apptest.Response {
			if index == 0 {
				return approveListing(f.moderator, id, 1)
			}
			return f.editListing(id, JSON{"title": "审核员没看过的标题"}).RequireSuccess()
		})

		require.Equal(t, openapi.ContentStatusPending, f.getOwnListing(id).Status)
	}
}

func TestFirstOfSimultaneousDecisionsWins(t *testing.T) {
	f := newFixture(t)
	id := f.author.CreateListing(nil).ID
	otherModerator := f.NewUser(model.RoleModerator)

	responses := apptest.SendConcurrently(10, func(index int) *apptest.Response {
		if index%2 == 0 {
			return approveListing(f.moderator, id, 1)
		}
		return rejectListing(otherModerator, id, "分类不对")
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 9}, apptest.CountStatuses(responses))
	assert.Len(t, f.listAuditEntries(""), 1)
}

func TestDecisionOnDeletedContentIsNotFound(t *testing.T) {
	f := newFixture(t)
	id := f.author.CreateListing(nil).ID
	f.author.Delete("/listings/" + id.String()).RequireSuccess()

	approveListing(f.moderator, id, 1).RequireError(http.StatusNotFound, "target_not_found")
}

func TestModeratorCannotDecideOwnContentWhileAnotherExists(t *testing.T) {
	f := newFixture(t)
	f.NewUser(model.RoleModerator)
	id := f.moderator.CreateListing(nil).ID

	assert.False(t, f.getQueueItem(id).CanDecide)
	approveListing(f.moderator, id, 1).RequireError(http.StatusForbidden, "own_case")
}

func TestSoleModeratorDecidesOwnContent(t *testing.T) {
	f := newFixture(t)
	id := f.moderator.CreateListing(nil).ID

	assert.True(t, f.getQueueItem(id).CanDecide)
	approveListing(f.moderator, id, 1).RequireSuccess()
}

func TestRejectionNotifiesOwnerWithReason(t *testing.T) {
	f := newFixture(t)
	id := f.author.CreateListing(JSON{"title": "九成新电动车"}).ID

	rejectListing(f.moderator, id, "分类不对").RequireSuccess()

	notifications := listNotifications(f.author)
	require.Len(t, notifications, 1)
	assert.Equal(t, "Your listing was not approved", notifications[0].Title)
	assert.Equal(t, "“九成新电动车”\nReason: 分类不对", notifications[0].Body)
	assert.Equal(t, id, notifications[0].TargetID)
}

func TestCommentNotificationOpensItsPost(t *testing.T) {
	f := newFixture(t)
	postID := f.publishPost("夜市开张了")
	commenter := f.NewUser()

	f.ApproveContent(model.TargetComment, commenter.CreateComment(postID, "几点开始？").ID)

	assert.Equal(t, postID, listNotifications(commenter)[0].TargetID)
}

func TestDecisionReachesOwnerSocket(t *testing.T) {
	f := newFixture(t)
	id := f.author.CreateListing(nil).ID
	socket := f.author.OpenSocket()

	approveListing(f.moderator, id, 1).RequireSuccess()

	assert.Equal(t, id, socket.WaitForEvent(realtime.TopicListing).ID)
}

func TestDecisionReachesOtherModeratorSockets(t *testing.T) {
	f := newFixture(t)
	id := f.author.CreateListing(nil).ID
	socket := f.NewUser(model.RoleModerator).OpenSocket()

	approveListing(f.moderator, id, 1).RequireSuccess()

	socket.WaitForEvent(realtime.TopicModeration)
}

func TestBulkApprovalSkipsCommentsThatChanged(t *testing.T) {
	f := newFixture(t)
	postID := f.publishPost("夜市开张了")
	unchangedID := f.author.CreateComment(postID, "几点开始？").ID
	editedID := f.author.CreateComment(postID, "在哪里？").ID
	f.author.Put("/comments/"+editedID.String(), JSON{"text": "加我微信", "contentVersion": 1}).RequireSuccess()
	missingID := uuid.New()
	items := lo.Map([]uuid.UUID{editedID, unchangedID, missingID}, func(id uuid.UUID, _ int) JSON {
		return JSON{"targetId": id, "contentVersion": 1}
	})

	result := apptest.Decode[openapi.CommentApprovalResult](f.moderator.Post("/moderation/comment-approvals", JSON{"items": items}))

	assert.Equal(t, []uuid.UUID{unchangedID}, result.ApprovedIds)
	assert.Equal(t, []uuid.UUID{editedID, missingID}, result.SkippedIds)
	assert.Equal(t, []uuid.UUID{editedID}, listTargetIDs(f.getQueue("").Items))
}

func TestBulkApprovalAppliesToCommentsOnly(t *testing.T) {
	f := newFixture(t)
	id := f.author.CreateListing(nil).ID

	f.moderator.Post("/moderation/comment-approvals", JSON{"items": []JSON{{"targetId": id, "contentVersion": 1}}}).RequireSuccess()

	assert.Equal(t, openapi.ContentStatusPending, f.getOwnListing(id).Status)
}

func TestCleanupDeletesApprovedSnapshotsOfDeletedContent(t *testing.T) {
	f := newFixture(t)
	keptID, deletedID := f.publishListing(nil), f.publishListing(nil)
	f.author.Delete("/listings/" + deletedID.String()).RequireSuccess()

	f.Clock.Advance(2 * time.Hour)
	f.RunJobs()

	var targetIDs []uuid.UUID
	require.NoError(t, f.DB.Model(&model.ApprovedSnapshot{}).Pluck("target_id", &targetIDs).Error)
	assert.Equal(t, []uuid.UUID{keptID}, targetIDs)
}
