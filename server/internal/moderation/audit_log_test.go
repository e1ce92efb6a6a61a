package moderation_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func TestEveryActionIsAuditedNewestFirst(t *testing.T) {
	f := newFixture(t)
	id := f.author.CreateListing(nil).ID
	approveListing(f.moderator, id, 1).RequireSuccess()
	rejectListing(f.moderator, f.author.CreateListing(nil).ID, "重复发布").RequireSuccess()
	reportTarget(f.NewUser(), model.TargetListing, id).RequireSuccess()
	f.resolveReports(model.TargetListing, id, "dismiss").RequireSuccess()
	takeDownTarget(f.moderator, model.TargetListing, id).RequireSuccess()
	f.restoreTarget(model.TargetListing, id).RequireSuccess()
	f.suspendThroughAPI(f.author).RequireSuccess()
	f.moderator.Delete(buildUserPath(f.author, "/suspension")).RequireSuccess()
	f.moderator.Post(buildUserPath(f.author, "/profile-reset"), JSON{"reason": "冒充机构"}).RequireSuccess()
	f.moderator.Put(buildUserPath(f.author, "/roles/rider"), nil).RequireSuccess()
	f.moderator.Delete(buildUserPath(f.author, "/roles/rider")).RequireSuccess()
	f.moderator.Delete("/moderation/keywords/" + apptest.Decode[openapi.RiskKeyword](f.addKeyword("刷单")).ID.String()).RequireSuccess()

	actions := lo.Map(f.listAuditEntries(""), func(entry openapi.AuditEntry, _ int) string { return string(entry.Action) })

	assert.Equal(t, []string{
		"removeKeyword", "addKeyword", "revokeRole", "grantRole", "resetProfile", "liftSuspension", "suspend",
		"restore", "takeDown", "dismissReports", "reject", "approve",
	}, actions)
}

func TestAuditEntryNamesModeratorSubjectTargetAndReason(t *testing.T) {
	f := newFixture(t)
	id := f.author.CreateListing(JSON{"title": "九成新电动车"}).ID
	rejectListing(f.moderator, id, "分类不对").RequireSuccess()

	entry := f.listAuditEntries("")[0]

	assert.Equal(t, f.moderator.ID, entry.Moderator.ID)
	assert.Equal(t, f.author.ID, entry.Subject.ID)
	assert.Equal(t, &id, entry.TargetID)
	assert.Equal(t, "九成新电动车", entry.Summary)
	assert.Equal(t, new("分类不对"), entry.Reason)
}

func TestAuditLogFiltersBySubject(t *testing.T) {
	f := newFixture(t)
	id := f.publishListing(nil)
	f.SuspendUser(f.NewUser().ID)

	entries := f.listAuditEntries("?subjectId=" + f.author.ID.String())

	require.Len(t, entries, 1)
	assert.Equal(t, &id, entries[0].TargetID)
}
