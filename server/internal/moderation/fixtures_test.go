package moderation_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

type JSON = apptest.JSON

// fixture is a server with one moderator and one author.
type fixture struct {
	*apptest.Server
	t         *testing.T
	moderator *apptest.Client
	author    *apptest.Client
}

func newFixture(t *testing.T, options ...apptest.Option) fixture {
	t.Helper()
	t.Parallel()
	server := apptest.NewServer(t, options...)
	return fixture{
		Server: server, t: t,
		moderator: server.NewUser(model.RoleModerator),
		author:    server.NewUser(model.RoleProductManager, model.RoleMerchant),
	}
}

func (f fixture) publishListing(overrides JSON) uuid.UUID {
	id := f.author.CreateListing(overrides).ID
	f.ApproveContent(model.TargetListing, id)
	return id
}

func (f fixture) publishPost(text string, imageURLs ...string) uuid.UUID {
	id := f.author.CreateNewsPost(text, imageURLs...).ID
	f.ApproveContent(model.TargetNews, id)
	return id
}

// editListing submits the author's second version of a listing.
func (f fixture) editListing(id uuid.UUID, overrides JSON) *apptest.Response {
	return f.author.Put("/listings/"+id.String(), apptest.BuildListingBody(lo.Assign(overrides, JSON{"contentVersion": 1})))
}

func (f fixture) getOwnListing(id uuid.UUID) openapi.Listing {
	return apptest.Decode[openapi.Listing](f.author.Get("/listings/" + id.String()))
}

func (f fixture) getQueue(query string) openapi.ModerationQueuePage {
	return apptest.Decode[openapi.ModerationQueuePage](f.moderator.Get("/moderation/queue" + query))
}

func (f fixture) getQueueItem(id uuid.UUID) openapi.ModerationQueueItem {
	f.t.Helper()
	item, isFound := lo.Find(f.getQueue("").Items, func(item openapi.ModerationQueueItem) bool { return item.TargetID == id })
	require.True(f.t, isFound, "target %s is not in the queue", id)
	return item
}

func (f fixture) listReportGroups() []openapi.ReportGroup {
	return apptest.Decode[openapi.ReportGroupPage](f.moderator.Get("/moderation/reports")).Items
}

func (f fixture) listAuditEntries(query string) []openapi.AuditEntry {
	return apptest.Decode[openapi.AuditEntryPage](f.moderator.Get("/moderation/audit-log" + query)).Items
}

func (f fixture) getManagedUser(user *apptest.Client) openapi.ManagedUser {
	return apptest.Decode[openapi.ManagedUser](f.moderator.Get(buildUserPath(user, "")))
}

func buildUserPath(user *apptest.Client, suffix string) string {
	return "/moderation/users/" + user.ID.String() + suffix
}

func approveListing(moderator *apptest.Client, id uuid.UUID, contentVersion int) *apptest.Response {
	return moderator.Post("/moderation/decisions",
		JSON{"targetType": "listing", "targetId": id, "contentVersion": contentVersion, "decision": "approve"})
}

func rejectListing(moderator *apptest.Client, id uuid.UUID, reason string) *apptest.Response {
	return moderator.Post("/moderation/decisions",
		JSON{"targetType": "listing", "targetId": id, "contentVersion": 1, "decision": "reject", "reason": reason})
}

func takeDownTarget(moderator *apptest.Client, targetType model.TargetType, id uuid.UUID) *apptest.Response {
	return moderator.Post("/moderation/takedowns", JSON{"targetType": targetType, "targetId": id, "reason": "疑似诈骗"})
}

func reportTarget(reporter *apptest.Client, targetType model.TargetType, id uuid.UUID) *apptest.Response {
	return reporter.Post("/reports", JSON{"targetType": targetType, "targetId": id, "reason": "信息不真实"})
}

// listNotifications returns the user's inbox in English, newest first.
func listNotifications(user *apptest.Client) []openapi.Notification {
	return apptest.Decode[struct{ Items []openapi.Notification }](user.WithHeader("Accept-Language", "en").Get("/me/notifications")).Items
}

func listTargetIDs(items []openapi.ModerationQueueItem) []uuid.UUID {
	return lo.Map(items, func(item openapi.ModerationQueueItem, _ int) uuid.UUID { return item.TargetID })
}
