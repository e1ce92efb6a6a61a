package account_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/openapi"
)

func TestRepeatedBlockIsStoredOnce(t *testing.T) {
	server := apptest.NewServer(t)
	blocker, blocked := server.NewUser(), server.NewUser()

	blocker.Put("/me/blocks/"+blocked.ID.String(), nil).RequireSuccess()
	blocker.Put("/me/blocks/"+blocked.ID.String(), nil).RequireSuccess()

	assert.Equal(t, []uuid.UUID{blocked.ID}, getAccount(blocker).BlockedUserIds)
	assert.Empty(t, getAccount(blocked).BlockedUserIds)
}

func TestUnblockRemovesBlock(t *testing.T) {
	server := apptest.NewServer(t)
	blocker, path := server.NewUser(), "/me/blocks/"+server.NewUser().ID.String()
	blocker.Put(path, nil).RequireSuccess()

	blocker.Delete(path).RequireSuccess()

	assert.Empty(t, getAccount(blocker).BlockedUserIds)
}

func TestBlockListIsPaged(t *testing.T) {
	server := apptest.NewServer(t)
	blocker := server.NewUser()
	for range database.PageSize + 1 {
		blocker.Put("/me/blocks/"+server.NewUser().ID.String(), nil).RequireSuccess()
	}

	firstPage := apptest.Decode[openapi.BlockedUserPage](blocker.Get("/me/blocks"))
	require.NotNil(t, firstPage.NextCursor)
	secondPage := apptest.Decode[openapi.BlockedUserPage](blocker.Get("/me/blocks?cursor=" + *firstPage.NextCursor))

	require.Len(t, secondPage.Items, 1)
	assert.NotContains(t, firstPage.Items, secondPage.Items[0])
}

func TestSelfBlockIsRefused(t *testing.T) {
	client := apptest.NewServer(t).NewUser()

	client.Put("/me/blocks/"+client.ID.String(), nil).RequireInvalidField("userId")
}

func TestBlockOfUnknownUserIsNotFound(t *testing.T) {
	apptest.NewServer(t).NewUser().Put("/me/blocks/"+uuid.NewString(), nil).RequireError(http.StatusNotFound, "user_not_found")
}
