package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func submitProfile(client *apptest.Client, body apptest.JSON) openapi.Account {
	return apptest.Decode[openapi.Account](client.Put("/me/profile", body))
}

func TestPreviousNicknameShowsDuringReview(t *testing.T) {
	client := apptest.NewServer(t).NewUser()
	previousNickname := getAccount(client).Nickname

	account := submitProfile(client, apptest.JSON{"nickname": " 阿强 "})

	assert.Equal(t, previousNickname, account.Nickname)
	require.NotNil(t, account.ProfileChange)
	assert.Equal(t, "阿强", account.ProfileChange.Nickname)
}

func TestApprovalPublishesProfile(t *testing.T) {
	server := apptest.NewServer(t)
	client := server.NewUser()
	avatarURL := client.UploadImage()
	change := submitProfile(client, apptest.JSON{"nickname": "阿强", "avatarUrl": avatarURL}).ProfileChange

	server.ApproveContent(model.TargetProfile, change.ID)

	account := getAccount(client)
	assert.Equal(t, "阿强", account.Nickname)
	assert.Equal(t, &avatarURL, account.AvatarURL)
	assert.Nil(t, account.ProfileChange)
}

func TestRejectionKeepsProfileAndGivesReason(t *testing.T) {
	server := apptest.NewServer(t)
	client := server.NewUser()
	submitted := submitProfile(client, apptest.JSON{"nickname": "官方客服"})

	server.RejectContent(model.TargetProfile, submitted.ProfileChange.ID, "冒充官方")

	account := getAccount(client)
	assert.Equal(t, submitted.Nickname, account.Nickname)
	assert.Equal(t, new("冒充官方"), account.ProfileChange.RejectReason)
}

func TestResubmissionInvalidatesOpenModerationCard(t *testing.T) {
	server := apptest.NewServer(t)
	client := server.NewUser()
	seen := submitProfile(client, apptest.JSON{"nickname": "阿强"}).ProfileChange

	submitProfile(client, apptest.JSON{"nickname": "官方客服"})

	server.NewUser(model.RoleModerator).Post("/moderation/decisions", apptest.JSON{
		"targetType": "profile", "targetId": seen.ID, "contentVersion": seen.ContentVersion, "decision": "approve",
	}).RequireStatus(http.StatusConflict)
}

func TestSubmittingApprovedValuesWithdrawsChange(t *testing.T) {
	client := apptest.NewServer(t).NewUser()
	submitted := submitProfile(client, apptest.JSON{"nickname": "阿强"})

	assert.Nil(t, submitProfile(client, apptest.JSON{"nickname": submitted.Nickname}).ProfileChange)
}

func TestProfileChangeCanBeWithdrawn(t *testing.T) {
	client := apptest.NewServer(t).NewUser()
	submitProfile(client, apptest.JSON{"nickname": "阿强"})

	assert.Nil(t, apptest.Decode[openapi.Account](client.Delete("/me/profile-change")).ProfileChange)
}

func TestInvalidNicknameIsRefused(t *testing.T) {
	client := apptest.NewServer(t).NewUser()

	for _, nickname := range []string{"  ", "强", strings.Repeat("强", 21), "阿\n强", "阿\u202e强"} {
		client.Put("/me/profile", apptest.JSON{"nickname": nickname}).RequireInvalidField("nickname")
	}
}
