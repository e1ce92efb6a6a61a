package moderation_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/openapi"
)

func (f fixture) addKeyword(keyword string) *apptest.Response {
	return f.moderator.Post("/moderation/keywords", JSON{"keyword": keyword})
}

func TestKeywordFlagQuotesThePassageAsWritten(t *testing.T) {
	f := newFixture(t)
	f.addKeyword("先付定金").RequireSuccess()
	f.addKeyword("加VX").RequireSuccess()

	for text, expected := range map[string][]string{
		"整单优先，先付定金再发货":  {"先付定金"},
		"先 付-定*金，谢谢":    {"先 付-定*金"},
		"👉加ｖｘ👈详谈":       {"加ｖｘ"},
		"先付定金，加vx，先付定金": {"加vx", "先付定金"},
		"先看货，不用付定金":     {},
	} {
		assert.Equal(t, expected, f.getQueueItem(f.author.CreateNewsPost(text).ID).Flags.KeywordMatches, text)
	}
}

func TestNewKeywordFlagsTitleAlreadyInQueue(t *testing.T) {
	f := newFixture(t)
	id := f.author.CreateListing(JSON{"title": "在家刷单日结"}).ID

	f.addKeyword("刷单").RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"刷单"}, f.getQueueItem(id).Flags.KeywordMatches)
}

func TestRemovedKeywordNoLongerFlags(t *testing.T) {
	f := newFixture(t)
	keyword := apptest.Decode[openapi.RiskKeyword](f.addKeyword("刷单"))
	id := f.author.CreateNewsPost("在家刷单").ID

	f.moderator.Delete("/moderation/keywords/" + keyword.ID.String()).RequireSuccess()

	assert.Empty(t, f.getQueueItem(id).Flags.KeywordMatches)
}

func TestFlaggedContentCanBeApproved(t *testing.T) {
	f := newFixture(t)
	f.addKeyword("刷单").RequireSuccess()

	approveListing(f.moderator, f.author.CreateListing(JSON{"title": "提醒大家别信刷单"}).ID, 1).RequireSuccess()
}

func TestEquivalentKeywordIsDuplicate(t *testing.T) {
	f := newFixture(t)
	f.addKeyword("加vx").RequireSuccess()

	f.addKeyword(" 加 ＶＸ ").RequireError(http.StatusConflict, "duplicate_keyword")
}

func TestKeywordNeedsTwoToTwentyCharacters(t *testing.T) {
	f := newFixture(t)

	for _, keyword := range []string{"", "贷", "！！！", "贷。", strings.Repeat("贷", 21)} {
		f.addKeyword(keyword).RequireInvalidField("keyword")
	}
}

func TestKeywordListHasLimit(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Exec(`INSERT INTO risk_keywords
		SELECT gen_random_uuid(), 'word' || number, 'word' || number FROM generate_series(1, 500) number`).Error)

	assert.Contains(t, f.addKeyword("刷单").RequireInvalidField("keyword"), "500")
}

func TestDuplicateTextIsFlaggedAcrossTypesAndPunctuation(t *testing.T) {
	f := newFixture(t)
	f.publishListing(JSON{"description": "在家就能做，日赚三百，详情加ＶＸ。"})

	id := f.NewUser().CreateNewsPost("在家就能做 日赚三百!详情加vx").ID

	assert.True(t, f.getQueueItem(id).Flags.HasDuplicateText)
}

func TestEditDoesNotDuplicateItsOwnApprovedText(t *testing.T) {
	f := newFixture(t)
	id := f.publishListing(nil)
	f.editListing(id, JSON{"title": "只改了标题"}).RequireSuccess()

	assert.False(t, f.getQueueItem(id).Flags.HasDuplicateText)
}

func TestShortTextIsNotDuplicate(t *testing.T) {
	f := newFixture(t)
	postID := f.publishPost("夜市开张了")
	f.author.CreateComment(postID, "谢谢分享")

	assert.False(t, f.getQueueItem(f.NewUser().CreateComment(postID, "谢谢分享").ID).Flags.HasDuplicateText)
}

func TestPhoneInListingOfAnotherAccountIsFlagged(t *testing.T) {
	f := newFixture(t)
	f.NewUser().CreateListing(JSON{"contactPhone": "13700001111"})

	assert.True(t, f.getQueueItem(f.author.CreateListing(JSON{"contactPhone": "13700001111"}).ID).Flags.HasSharedPhone)
}

func TestSignInPhoneOfAnotherAccountIsFlagged(t *testing.T) {
	f := newFixture(t)

	assert.True(t, f.getQueueItem(f.author.CreateListing(JSON{"contactPhone": f.NewUser().Phone}).ID).Flags.HasSharedPhone)
}

func TestOwnPhoneIsNotFlagged(t *testing.T) {
	f := newFixture(t)
	f.author.CreateListing(JSON{"contactPhone": f.author.Phone})

	assert.False(t, f.getQueueItem(f.author.CreateListing(JSON{"contactPhone": f.author.Phone}).ID).Flags.HasSharedPhone)
}
