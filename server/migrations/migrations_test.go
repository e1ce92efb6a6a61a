package migrations_test

import (
	"net/url"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/dev/local"
	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/migrations"
)

// firstReleaseVersion is the last migration of release 1.0.0.
const firstReleaseVersion = 11

func TestUserOfFirstReleaseIsSearchableAfterUpgrade(t *testing.T) {
	server := apptest.NewServer(t)
	pool, err := server.DB.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.DownTo(t.Context(), firstReleaseVersion)
	require.NoError(t, err)
	user := server.NewUserWith(local.UserOptions{Nickname: "阿强"})

	require.NoError(t, database.Migrate(t.Context(), server.DatabaseURL))

	page := apptest.Decode[openapi.ManagedUserPage](server.NewUser(model.RoleModerator).Get("/moderation/users?q=" + url.QueryEscape("阿强")))
	require.Len(t, page.Items, 1)
	assert.Equal(t, user.ID, page.Items[0].ID)
}
