package moderation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
)

func (f fixture) resolveReports(targetType model.TargetType, id uuid.UUID, resolution string) *apptest.Response {
	return f.moderator.Post("/moderation/report-resolutions",
		JSON{"targetType": targetType, "targetId": id, "resolution": resolution, "reason": "疑似诈骗"})
}

func TestEveryTargetTypeCanBeReported(t *testing.T) {
	f := newFixture(t)
	entryID, postID := f.publishListing(JSON{"category": "kidswear"}), f.publishPost("夜市开张了")
	productID, commentID := f.author.CreateProduct(entryID, nil).ID, f.author.CreateComment(postID, "几点开始？").ID
	f.ApproveContent(model.TargetProduct, productID)
	f.ApproveContent(model.TargetComment, commentID)
	targets := map[model.TargetType]uuid.UUID{
		model.TargetListing: entryID, model.TargetProduct: productID, model.TargetNews: postID, model.TargetComment: commentID,
		model.TargetStore: f.author.CreateStore(nil).ID, model.TargetUser: f.author.ID,
	}

	for targetType, id := range targets {
		reportTarget(f.NewUser(), targetType, id).RequireStatus(http.StatusCreated)
	}

	assert.Len(t, f.listReportGroups(), len(targets))
}

func TestSecondReportOfTargetIsRefused(t *testing.T) {
	f := newFixture(t)
	id, reporter := f.publishListing(nil), f.NewUser()

	responses := apptest.SendConcurrently(5, func(int) *apptest.Response { return reportTarget(reporter, model.TargetListing, id) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 4}, apptest.CountStatuses(responses))
}

func TestReportOfHiddenContentIsNotFound(t *testing.T) {
	f := newFixture(t)

	reportTarget(f.NewUser(), model.TargetListing, f.author.CreateListing(nil).ID).RequireError(http.StatusNotFound, "target_not_found")
}

func TestReportOfCommentUnderHiddenPostIsNotFound(t *testing.T) {
	f := newFixture(t)
	postID := f.publishPost("夜市开张了")
	commentID := f.author.CreateComment(postID, "几点开始？").ID
	f.ApproveContent(model.TargetComment, commentID)
	f.TakeDownTarget(model.TargetNews, postID)

	reportTarget(f.NewUser(), model.TargetComment, commentID).RequireError(http.StatusNotFound, "target_not_found")
}

func TestReportOfOwnContentIsRefused(t *testing.T) {
	f := newFixture(t)

	reportTarget(f.author, model.TargetListing, f.publishListing(nil)).RequireInvalidField("targetId")
}

func TestBlockedUserCanBeReported(t *testing.T) {
	f := newFixture(t)
	reporter := f.NewUser()
	reporter.Put("/me/blocks/"+f.author.ID.String(), nil).RequireSuccess()

	reportTarget(reporter, model.TargetUser, f.author.ID).RequireStatus(http.StatusCreated)
}

func TestReportsHaveDailyLimit(t *testing.T) {
	f := newFixture(t, apptest.WithVariable("REPORTS_PER_DAY", "1"))
	reporter := f.NewUser()
	reportTarget(reporter, model.TargetUser, f.author.ID).RequireSuccess()

	reportTarget(reporter, model.TargetListing, f.publishListing(nil)).RequireError(http.StatusTooManyRequests, "report_quota_exceeded")
}

func TestReportsAreGroupedByTargetOldestFirst(t *testing.T) {
	f := newFixture(t)
	listingID, postID := f.publishListing(nil), f.publishPost("夜市开张了")
	reportTarget(f.NewUser(), model.TargetNews, postID).RequireSuccess()
	f.Clock.Advance(time.Minute)
	reportTarget(f.NewUser(), model.TargetListing, listingID).RequireSuccess()
	f.Clock.Advance(time.Minute)
	reportTarget(f.NewUser(), model.TargetNews, postID).RequireSuccess()

	groups := f.listReportGroups()

	require.Len(t, groups, 2)
	assert.Equal(t, postID, groups[0].TargetID)
	assert.Equal(t, 2, groups[0].ReportCount)
	assert.Len(t, groups[0].Reports, 2)
	assert.Equal(t, 2, f.getQueue("").Counts.ReportedTargets)
}

func TestReportSnapshotSurvivesEdit(t *testing.T) {
	f := newFixture(t)
	id := f.publishListing(JSON{"title": "被举报的标题"})
	reportTarget(f.NewUser(), model.TargetListing, id).RequireSuccess()
	f.editListing(id, JSON{"title": "修改后的标题"}).RequireSuccess()

	group := f.listReportGroups()[0]

	assert.Equal(t, new("被举报的标题"), group.ReportedContent.Title)
	assert.Equal(t, new("修改后的标题"), group.CurrentContent.Title)
}

func TestReportedImageSurvivesDeletionForModeratorsOnly(t *testing.T) {
	f := newFixture(t)
	imageURL := f.author.UploadImage()
	id := f.publishPost("看图", imageURL)
	reportTarget(f.NewUser(), model.TargetNews, id).RequireSuccess()
	f.author.Delete("/news/" + id.String()).RequireSuccess()

	for range 2 {
		f.Clock.Advance(8 * 24 * time.Hour)
		f.RunJobs()
	}

	assert.Equal(t, []string{imageURL}, f.listReportGroups()[0].ReportedContent.ImageUrls)
	f.moderator.Get(imageURL).RequireStatus(http.StatusOK)
	f.NewGuest().Get(imageURL).RequireStatus(http.StatusNotFound)
}

func TestReporterLearnsOutcome(t *testing.T) {
	t.Parallel()
	for resolution, expected := range map[string]struct {
		title         string
		listingStatus int
	}{
		"dismiss":  {"The listing you reported does not break the rules", http.StatusOK},
		"takeDown": {"The listing you reported was taken down", http.StatusNotFound},
		"suspend":  {"The listing you reported led to a suspension", http.StatusNotFound},
	} {
		t.Run(resolution, func(t *testing.T) {
			f := newFixture(t)
			id, reporter := f.publishListing(nil), f.NewUser()
			reportTarget(reporter, model.TargetListing, id).RequireSuccess()

			f.resolveReports(model.TargetListing, id, resolution).RequireSuccess()

			notifications := listNotifications(reporter)
			require.Len(t, notifications, 1)
			assert.Equal(t, expected.title, notifications[0].Title)
			reporter.Get("/listings/" + id.String()).RequireStatus(expected.listingStatus)
			assert.Empty(t, f.listReportGroups())
		})
	}
}

func TestReporterLearnsThatTargetWasDeleted(t *testing.T) {
	f := newFixture(t)
	id, reporter := f.publishListing(nil), f.NewUser()
	reportTarget(reporter, model.TargetListing, id).RequireSuccess()
	f.author.Delete("/listings/" + id.String()).RequireSuccess()

	f.resolveReports(model.TargetListing, id, "dismiss").RequireSuccess()

	assert.Equal(t, "The listing you reported no longer exists", listNotifications(reporter)[0].Title)
}

func TestDirectTakedownResolvesReports(t *testing.T) {
	f := newFixture(t)
	id := f.publishListing(nil)
	reportTarget(f.NewUser(), model.TargetListing, id).RequireSuccess()

	takeDownTarget(f.moderator, model.TargetListing, id).RequireSuccess()

	assert.Empty(t, f.listReportGroups())
}

func TestResolutionIsRefusedAfterUnseenReport(t *testing.T) {
	f := newFixture(t)
	id := f.publishListing(nil)
	reportTarget(f.NewUser(), model.TargetListing, id).RequireSuccess()
	reportTarget(f.NewUser(), model.TargetListing, id).RequireSuccess()

	f.moderator.Post("/moderation/report-resolutions", JSON{"targetType": "listing", "targetId": id, "resolution": "dismiss", "reportCount": 1}).
		RequireError(http.StatusConflict, "reports_changed")
}

func TestFirstOfSimultaneousResolutionsWins(t *testing.T) {
	f := newFixture(t)
	id := f.publishListing(nil)
	reportTarget(f.NewUser(), model.TargetListing, id).RequireSuccess()

	responses := apptest.SendConcurrently(6, func(index int) *apptest.Response {
		return f.resolveReports(model.TargetListing, id, []string{"dismiss", "takeDown"}[index%2])
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 5}, apptest.CountStatuses(responses))
}

func TestUserCannotBeTakenDown(t *testing.T) {
	f := newFixture(t)
	reportTarget(f.NewUser(), model.TargetUser, f.author.ID).RequireSuccess()

	f.resolveReports(model.TargetUser, f.author.ID, "takeDown").RequireInvalidField("resolution")
}

func TestModeratorCannotDismissReportsAboutThemselves(t *testing.T) {
	f := newFixture(t)
	reportTarget(f.NewUser(model.RoleModerator), model.TargetUser, f.moderator.ID).RequireSuccess()

	assert.False(t, f.listReportGroups()[0].CanDecide)
	f.resolveReports(model.TargetUser, f.moderator.ID, "dismiss").RequireError(http.StatusForbidden, "own_case")
}

func TestModeratorDoesNotLearnWhoReportedThem(t *testing.T) {
	f := newFixture(t)
	reporter := f.NewUser()
	reportTarget(reporter, model.TargetUser, f.author.ID).RequireSuccess()
	reportTarget(reporter, model.TargetUser, f.moderator.ID).RequireSuccess()

	groups := f.listReportGroups()

	assert.NotEmpty(t, groups[0].Reports[0].ReporterNickname)
	assert.Empty(t, groups[1].Reports[0].ReporterNickname)
}

func TestPurgeRedactsReportSnapshotsAndAuditEntries(t *testing.T) {
	f := newFixture(t)
	id := f.publishListing(JSON{"title": "注销前发布的标题"})
	reportTarget(f.NewUser(), model.TargetListing, id).RequireSuccess()
	f.author.Post("/me/deletion-request", nil).RequireSuccess()

	f.Clock.Advance(16 * 24 * time.Hour)
	f.RunJobs()

	group, entry := f.listReportGroups()[0], f.listAuditEntries("")[0]
	assert.Nil(t, group.ReportedContent)
	assert.Nil(t, group.Owner)
	assert.Empty(t, entry.Summary)
	assert.Nil(t, entry.Subject)
	f.resolveReports(model.TargetListing, id, "dismiss").RequireSuccess()
}
