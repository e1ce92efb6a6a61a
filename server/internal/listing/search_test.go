package listing_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
)

func TestSearchMatchesSubstringsAfterNormalization(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	const job, phone, discount = "急招平车工包吃住", "iPhone 15 转让", `100%纯棉_特价\清仓`
	publishListing(server, owner, apptest.JSON{"title": job, "description": "做童装卫衣，货源稳定，工资月结。"})
	publishListing(server, owner, apptest.JSON{"title": phone, "description": "自用一年，无拆无修，送ＡＢＣ手机壳📱。"})
	publishListing(server, owner, apptest.JSON{"title": discount, "description": `it's "new" {a,b} NULL ? @name`})

	expectedTitlesByQuery := map[string][]string{
		"车工":            {job},
		"车":             {job},
		"月结 平车":         {job},
		"月结\u3000平车":    {job},
		"平车 转让":         {},
		"工车":            {},
		"包吃住做童装":        {},
		"IPHONE15":      {phone},
		"ｉＰｈｏｎｅ １５":     {phone},
		"abc":           {phone},
		"壳📱":            {phone},
		"%":             {discount},
		"_":             {discount},
		`\`:             {discount},
		"1%棉":           {},
		`'s"new"{a,b}`:  {discount},
		"null ? @name":  {discount},
		"category:sell": {},
		"  ":            {discount, phone, job},
	}
	for query, expectedTitles := range expectedTitlesByQuery {
		assert.Equal(t, expectedTitles, searchTitles(server.NewGuest(), query), "query %q", query)
	}
}

func TestClosedListingIsNotSearchable(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()

	closeListing(owner, publishListing(server, owner, apptest.JSON{"title": "库存童裤"}))

	assert.Empty(t, searchTitles(owner, "库存童裤"))
}

func TestSearchFollowsAnApprovedEdit(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	published := publishListing(server, owner, apptest.JSON{"title": "库存童裤"})

	editListing(owner, published, apptest.JSON{"title": "库存卫衣"}).RequireSuccess()
	server.ApproveContent(model.TargetListing, published.ID)

	assert.Empty(t, searchTitles(owner, "童裤"))
	assert.Equal(t, []string{"库存卫衣"}, searchTitles(owner, "卫衣"))
}

func TestSearchFindsAnEntryBehindYearsOfNewerListings(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	publishListing(server, owner, apptest.JSON{"category": "kidswear", "title": "老牌汉服工厂"})
	server.Clock.Advance(5 * 365 * day)
	insertListings(t, server, owner.ID, 450, func(int, *model.Listing) {})

	assert.Equal(t, []string{"老牌汉服工厂"}, searchTitles(server.NewGuest(), "汉服"))
}

func TestSearchExcerptStartsJustBeforeTheMatch(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.NewUser()
	publishListing(server, owner, apptest.JSON{"description": strings.Repeat("前", 100) + "一二三四五六Jack缝纫机"})

	assert.Equal(t, "…一二三四五六Jack缝纫机", listAllPages(owner, "q=jack")[0].Excerpt)
}
