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
	"zhenhao/server/internal/openapi"
)

func (f fixture) suspendThroughAPI(user *apptest.Client) *apptest.Response {
	return f.moderator.Put(buildUserPath(user, "/suspension"), JSON{"reason": "诈骗"})
}

func TestUserContentListsEveryStateNewestFirst(t *testing.T) {
	f := newFixture(t)
	f.NewUser().CreateListing(nil)
	publishedID := f.publishListing(nil)
	f.Clock.Advance(time.Minute)
	pendingID := f.author.CreateNewsPost("今天停水").ID

	targets := apptest.Decode[openapi.ModerationTargetPage](f.moderator.Get(buildUserPath(f.author, "/content"))).Items

	require.Len(t, targets, 2)
	assert.Equal(t, []uuid.UUID{pendingID, publishedID}, []uuid.UUID{targets[0].TargetID, targets[1].TargetID})
}

func TestRoleChangesApplyToTheNextRequest(t *testing.T) {
	f := newFixture(t)
	user := f.NewUser()

	f.moderator.Put(buildUserPath(user, "/roles/productManager"), nil).RequireSuccess()
	user.Get("/me/products").RequireStatus(http.StatusOK)

	f.moderator.Delete(buildUserPath(user, "/roles/productManager")).RequireSuccess()
	user.Get("/me/products").RequireError(http.StatusForbidden, "role_required")
}

func TestRepeatedGrantChangesNothing(t *testing.T) {
	f := newFixture(t)
	user := f.NewUser()

	for range 2 {
		f.moderator.Put(buildUserPath(user, "/roles/rider"), nil).RequireSuccess()
	}

	assert.Equal(t, []openapi.Role{openapi.RoleResident, openapi.RoleRider}, f.getManagedUser(user).Roles)
	assert.Len(t, listNotifications(user), 1)
}

func TestGrantToUnknownUserIsNotFound(t *testing.T) {
	f := newFixture(t)

	f.moderator.Put("/moderation/users/"+uuid.NewString()+"/roles/rider", nil).RequireError(http.StatusNotFound, "user_not_found")
}

func TestResidentRoleCannotBeRevoked(t *testing.T) {
	f := newFixture(t)

	f.moderator.Delete(buildUserPath(f.author, "/roles/resident")).RequireInvalidField("role")
}

func TestLastModeratorCannotBeRevoked(t *testing.T) {
	f := newFixture(t)

	f.moderator.Delete(buildUserPath(f.moderator, "/roles/moderator")).RequireError(http.StatusConflict, "last_moderator")
}

func TestSimultaneousRevocationsLeaveOneModerator(t *testing.T) {
	f := newFixture(t)
	moderators := []*apptest.Client{f.moderator, f.NewUser(model.RoleModerator), f.NewUser(model.RoleModerator)}

	responses := apptest.SendConcurrently(len(moderators), func(index int) *apptest.Response {
		return moderators[index].Delete(buildUserPath(moderators[index], "/roles/moderator"))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 2, http.StatusConflict: 1}, apptest.CountStatuses(responses))
}

func TestGrantRoleByPhoneCreatesMissingAccount(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.Services.Moderation.GrantRoleByPhone(t.Context(), "+86 137 1234 5678", model.RoleModerator))

	assert.Len(t, f.searchUserIDs("role=moderator&q=13712345678"), 1)
}

func TestGrantRoleByPhoneKeepsExistingAccount(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.Services.Moderation.GrantRoleByPhone(t.Context(), f.author.Phone, model.RoleModerator))

	f.author.Get("/moderation/queue").RequireStatus(http.StatusOK)
}

func TestGrantRoleByPhoneRefusesUnknownRole(t *testing.T) {
	f := newFixture(t)

	require.Error(t, f.Services.Moderation.GrantRoleByPhone(t.Context(), "13712345678", "admin"))

	assert.Empty(t, f.searchUserIDs("q=13712345678"))
}

func TestSuspensionRefusesWritesAndGivesTheReason(t *testing.T) {
	f := newFixture(t)

	f.suspendThroughAPI(f.author).RequireSuccess()

	f.author.Post("/listings", apptest.BuildListingBody(nil)).RequireError(http.StatusForbidden, "account_suspended")
	assert.Equal(t, "Reason: 诈骗", listNotifications(f.author)[0].Body)
}

func TestLiftingSuspensionRepublishesContent(t *testing.T) {
	f := newFixture(t)
	id := f.publishListing(nil)
	f.SuspendUser(f.author.ID)

	f.moderator.Delete(buildUserPath(f.author, "/suspension")).RequireSuccess()

	f.NewGuest().Get("/listings/" + id.String()).RequireStatus(http.StatusOK)
}

func TestModeratorCannotBeSuspended(t *testing.T) {
	f := newFixture(t)

	f.suspendThroughAPI(f.moderator).RequireError(http.StatusConflict, "moderator_not_suspendable")
}

func TestProfileResetRemovesNicknameAndAvatar(t *testing.T) {
	f := newFixture(t)
	avatarURL := f.author.UploadImage()
	f.author.Put("/me/profile", JSON{"nickname": "镇政府官方", "avatarUrl": avatarURL}).RequireSuccess()
	f.ApproveContent(model.TargetProfile, f.getQueue("").Items[0].TargetID)
	require.Equal(t, "镇政府官方", f.getManagedUser(f.author).Nickname)

	user := apptest.Decode[openapi.ManagedUser](f.moderator.Post(buildUserPath(f.author, "/profile-reset"), JSON{"reason": "冒充机构"}))

	assert.NotEqual(t, "镇政府官方", user.Nickname)
	assert.Nil(t, user.AvatarURL)
	f.NewGuest().Get(avatarURL).RequireStatus(http.StatusNotFound)
}
