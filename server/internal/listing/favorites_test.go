package listing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func buildFavoritePath(target openapi.Listing) string {
	return "/me/favorites/" + target.ID.String()
}

func listFavorites(user *apptest.Client) []openapi.Favorite {
	return apptest.Decode[openapi.FavoritePage](user.Get("/me/favorites")).Items
}

func TestFavoritesStartWithTheLatestSaved(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	older, newer := publishListing(server, owner, nil), publishListing(server, owner, nil)
	user := server.NewUser()

	user.Put(buildFavoritePath(newer), nil).RequireSuccess()
	server.Clock.Advance(time.Second)
	user.Put(buildFavoritePath(older), nil).RequireSuccess()

	savedIDs := lo.Map(listFavorites(user), func(favorite openapi.Favorite, _ int) uuid.UUID { return favorite.Listing.ID })
	assert.Equal(t, []uuid.UUID{older.ID, newer.ID}, savedIDs)
}

func TestDetailShowsTheViewersOwnFavorite(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	published, user := publishListing(server, owner, nil), server.NewUser()

	user.Put(buildFavoritePath(published), nil).RequireSuccess()

	assert.True(t, getListing(user, published).IsFavorite)
	assert.False(t, getListing(owner, published).IsFavorite)
}

func TestSavingAndRemovingAreIdempotent(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	path := buildFavoritePath(publishListing(server, owner, nil))

	owner.Put(path, nil).RequireSuccess()
	owner.Put(path, nil).RequireSuccess()
	assert.Len(t, listFavorites(owner), 1)

	owner.Delete(path).RequireSuccess()
	owner.Delete(path).RequireSuccess()
	assert.Empty(t, listFavorites(owner))
}

func TestPendingListingCannotBeSaved(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()

	server.NewUser().Put(buildFavoritePath(owner.CreateListing(nil)), nil).RequireStatus(http.StatusNotFound)
}

func TestClosedFavoriteKeepsOnlyItsTitle(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	published, user := publishListing(server, owner, nil), server.NewUser()
	user.Put(buildFavoritePath(published), nil).RequireSuccess()

	closeListing(owner, published)

	favorite := listFavorites(user)[0]
	assert.Nil(t, favorite.Listing)
	assert.Equal(t, &published.Title, favorite.ClosedTitle)
}

func TestHiddenFavoritesStayListedWithoutContent(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	user, blockedOwner := server.NewUser(), server.NewUser()
	edited, deleted, takenDown := publishListing(server, owner, nil), publishListing(server, owner, nil), publishListing(server, owner, nil)
	blocked := publishListing(server, blockedOwner, nil)
	for _, target := range []openapi.Listing{edited, deleted, takenDown, blocked} {
		user.Put(buildFavoritePath(target), nil).RequireSuccess()
	}

	editListing(owner, edited, nil).RequireSuccess()
	owner.Delete(buildPath(deleted)).RequireSuccess()
	server.TakeDownTarget(model.TargetListing, takenDown.ID)
	user.Put("/me/blocks/"+blockedOwner.ID.String(), nil).RequireSuccess()

	favorites := listFavorites(user)
	require.Len(t, favorites, 4)
	for _, favorite := range favorites {
		assert.Equal(t, openapi.Favorite{ListingID: favorite.ListingID, SavedAt: favorite.SavedAt}, favorite)
	}
}

func TestFavoritesStopAtFiveHundred(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	saved := lo.Times(500, func(int) model.Favorite { return model.Favorite{UserID: owner.ID, ListingID: model.NewID()} })
	require.NoError(t, server.DB.Create(&saved).Error)

	owner.Put(buildFavoritePath(publishListing(server, owner, nil)), nil).RequireError(http.StatusConflict, "favorite_limit_reached")
}
