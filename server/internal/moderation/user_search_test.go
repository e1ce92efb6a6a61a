package moderation_test

import (
	"net/url"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"zhenhao/server/dev/local"
	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func (f fixture) searchUserIDs(query string) []uuid.UUID {
	users := apptest.Decode[openapi.ManagedUserPage](f.moderator.Get("/moderation/users?" + query)).Items
	return lo.Map(users, func(user openapi.ManagedUser, _ int) uuid.UUID { return user.ID })
}

func TestUserSearchAcceptsPhonesAndNicknamesAsTyped(t *testing.T) {
	f := newFixture(t)
	user := f.NewUserWith(local.UserOptions{Phone: "13712345678", Nickname: "Lily童装"})

	for _, query := range []string{"13712345678", "+86 137-1234-5678", "１３７１２３４５６７８", "12345678", " lily ", "童装"} {
		assert.Equal(t, []uuid.UUID{user.ID}, f.searchUserIDs("q="+url.QueryEscape(query)), query)
	}
}

func TestUserSearchTreatsWildcardsLiterally(t *testing.T) {
	f := newFixture(t)

	for _, query := range []string{"%", "_", "-"} {
		assert.Empty(t, f.searchUserIDs("q="+url.QueryEscape(query)), query)
	}
}

func TestUserSearchCombinesQueryAndRole(t *testing.T) {
	f := newFixture(t)
	f.NewUserWith(local.UserOptions{Nickname: "张阿姨"})
	rider := f.NewUserWith(local.UserOptions{Nickname: "张师傅", Roles: []model.Role{model.RoleRider}})

	assert.Equal(t, []uuid.UUID{rider.ID}, f.searchUserIDs("role=rider&q="+url.QueryEscape("张")))
}

func TestUserSearchFiltersSuspended(t *testing.T) {
	f := newFixture(t)
	f.SuspendUser(f.author.ID)

	assert.Equal(t, []uuid.UUID{f.author.ID}, f.searchUserIDs("suspended=true"))
}

func TestUserSearchFindsEverySubstringOfNicknameAndPhone(t *testing.T) {
	f := newFixture(t)
	user := f.NewUserWith(local.UserOptions{Phone: "13712345678", Nickname: "阿强A b童装"})

	for _, value := range []string{"阿强A b童装", user.Phone} {
		characters := []rune(value)
		for start := range characters {
			for end := start + 1; end <= len(characters); end++ {
				query := string(characters[start:end])
				assert.Contains(t, f.searchUserIDs("q="+url.QueryEscape(query)), user.ID, query)
			}
		}
	}
}

func TestUserSearchRequiresTheWholeQuery(t *testing.T) {
	f := newFixture(t)
	f.NewUserWith(local.UserOptions{Phone: "13712345678"})

	assert.Empty(t, f.searchUserIDs("q=13800005678"))
}

func TestUserSearchPagesNewestFirst(t *testing.T) {
	f := newFixture(t)
	ids := lo.Times(database.PageSize+1, func(int) uuid.UUID { return f.NewUserWith(local.UserOptions{Nickname: "lily"}).ID })
	slices.Reverse(ids)

	firstPage := apptest.Decode[openapi.ManagedUserPage](f.moderator.Get("/moderation/users?q=lily"))

	assert.Equal(t, ids[:database.PageSize], f.searchUserIDs("q=lily"))
	assert.Equal(t, ids[database.PageSize:], f.searchUserIDs("q=lily&cursor="+*firstPage.NextCursor))
}
