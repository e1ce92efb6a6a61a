package moderation_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

// submitEveryType leaves one pending item of each type, a minute apart, and returns their IDs in that order.
func (f fixture) submitEveryType() []uuid.UUID {
	entryID, postID := f.publishListing(JSON{"category": "kidswear"}), f.publishPost("夜市开张了")
	submissions := []func() uuid.UUID{
		func() uuid.UUID { return f.author.CreateComment(postID, "几点开始？").ID },
		func() uuid.UUID { return f.author.CreateListing(nil).ID },
		func() uuid.UUID { return f.submitNickname("新昵称") },
		func() uuid.UUID { return f.author.CreateProduct(entryID, nil).ID },
		func() uuid.UUID { return f.author.CreateNewsPost("今天停水").ID },
	}
	return lo.Map(submissions, func(submit func() uuid.UUID, _ int) uuid.UUID {
		f.Clock.Advance(time.Minute)
		return submit()
	})
}

// submitNickname returns the ID of the author's pending profile change.
func (f fixture) submitNickname(nickname string) uuid.UUID {
	f.author.Put("/me/profile", JSON{"nickname": nickname}).RequireSuccess()
	return f.getQueue("?targetType=profile").Items[0].TargetID
}

func TestQueueMergesEveryTypeOldestFirst(t *testing.T) {
	f := newFixture(t)
	expectedIDs := f.submitEveryType()

	assert.Equal(t, expectedIDs, listTargetIDs(f.getQueue("").Items))
}

func TestQueueCountsEveryTypeWhateverTheFilter(t *testing.T) {
	f := newFixture(t)
	f.submitEveryType()
	f.author.CreateListing(nil)

	page := f.getQueue("?targetType=comment")

	assert.Len(t, page.Items, 1)
	assert.Equal(t, openapi.ModerationCounts{Listing: 2, News: 1, Comment: 1, Product: 1, Profile: 1}, page.Counts)
}

func TestQueueFiltersByOwner(t *testing.T) {
	f := newFixture(t)
	f.NewUser().CreateListing(nil)
	id := f.author.CreateListing(nil).ID

	assert.Equal(t, []uuid.UUID{id}, listTargetIDs(f.getQueue("?ownerId="+f.author.ID.String()).Items))
}

func TestQueuePagesReturnEachItemOnceDespiteDecisions(t *testing.T) {
	f := newFixture(t)
	postID := f.publishPost("夜市开张了")
	expectedIDs := lo.Times(database.PageSize+5, func(int) uuid.UUID { return f.author.CreateComment(postID, "好").ID })

	first := f.getQueue("")
	f.ApproveContent(model.TargetComment, expectedIDs[0])
	second := f.getQueue("?cursor=" + *first.NextCursor)

	assert.Equal(t, expectedIDs, append(listTargetIDs(first.Items), listTargetIDs(second.Items)...))
	assert.Nil(t, second.NextCursor)
}

func TestQueueItemShowsEveryPublishedListingField(t *testing.T) {
	f := newFixture(t)
	imageURL := f.author.UploadImage()
	id := f.author.CreateListing(JSON{
		"category": "propertyOffer", "propertyDeal": "rent", "title": "两室一厅出租", "description": "精装修，拎包入住，近学校。",
		"contactPhone": "13912345678", "priceFen": 120000, "priceMaxFen": 150000, "priceUnit": "month",
		"imageUrls": []string{imageURL}, "areaName": f.Town.Areas[0], "lat": f.Town.Lat, "lng": f.Town.Lng,
	}).ID

	assert.Equal(t, openapi.ContentSnapshot{
		Category: new(openapi.ListingCategoryPropertyOffer), PropertyDeal: new(openapi.PropertyDealRent),
		Title: new("两室一厅出租"), Text: new("精装修，拎包入住，近学校。"), ContactPhone: new("13912345678"),
		PriceFen: new(int64(120000)), PriceMaxFen: new(int64(150000)), PriceUnit: new(openapi.PriceUnitMonth),
		ImageUrls: []string{imageURL}, AreaName: &f.Town.Areas[0], Lat: &f.Town.Lat, Lng: &f.Town.Lng,
	}, f.getQueueItem(id).Content)
}

func TestQueueItemNamesItsParent(t *testing.T) {
	f := newFixture(t)
	id := f.author.CreateComment(f.publishPost("夜市开张了"), "几点开始？").ID

	assert.Equal(t, new("夜市开张了"), f.getQueueItem(id).ParentExcerpt)
}

func TestFirstVersionHasNoApprovedContent(t *testing.T) {
	f := newFixture(t)

	assert.Nil(t, f.getQueueItem(f.author.CreateListing(nil).ID).ApprovedContent)
}

func TestEditIsComparedWithLastApprovedVersionNotARejectedOne(t *testing.T) {
	f := newFixture(t)
	id := f.publishListing(JSON{"title": "通过的标题"})
	f.editListing(id, JSON{"title": "被驳回的标题"}).RequireSuccess()
	f.RejectContent(model.TargetListing, id, "分类不对")
	f.author.Put("/listings/"+id.String(), apptest.BuildListingBody(JSON{"title": "最新的标题", "contentVersion": 2})).RequireSuccess()

	item := f.getQueueItem(id)

	assert.Equal(t, new("通过的标题"), item.ApprovedContent.Title)
	assert.Equal(t, new("最新的标题"), item.Content.Title)
}

func TestProfileChangeIsComparedWithCurrentProfile(t *testing.T) {
	f := newFixture(t)

	item := f.getQueueItem(f.submitNickname("新昵称"))

	assert.Equal(t, &item.Author.Nickname, item.ApprovedContent.Title)
	assert.Equal(t, new("新昵称"), item.Content.Title)
}

func TestAuthorRecordCountsDecisionsAndStandingTakedowns(t *testing.T) {
	f := newFixture(t)
	takenDownID, restoredID := f.publishListing(nil), f.publishListing(nil)
	f.TakeDownTarget(model.TargetListing, takenDownID)
	f.TakeDownTarget(model.TargetListing, restoredID)
	f.moderator.Delete("/moderation/takedowns/listing/" + restoredID.String()).RequireSuccess()
	f.RejectContent(model.TargetNews, f.author.CreateNewsPost("加我微信").ID, "垃圾广告")

	record := f.getQueueItem(f.author.CreateListing(nil).ID).Author.Record

	assert.Equal(t, openapi.ModerationRecord{ApprovedCount: 2, RejectedCount: 1, TakedownCount: 1}, record)
}

func TestQueueIgnoresBlocks(t *testing.T) {
	f := newFixture(t)
	id := f.author.CreateNewsPost("今天停水").ID
	f.author.Put("/me/blocks/"+f.moderator.ID.String(), nil).RequireSuccess()
	f.moderator.Put("/me/blocks/"+f.author.ID.String(), nil).RequireSuccess()

	page := f.getQueue("")

	assert.Equal(t, []uuid.UUID{id}, listTargetIDs(page.Items))
	assert.Equal(t, 1, page.Counts.News)
}

func TestQueueOmitsSuspendedAuthors(t *testing.T) {
	f := newFixture(t)
	f.author.CreateListing(nil)
	f.SuspendUser(f.author.ID)

	page := f.getQueue("")

	assert.Empty(t, page.Items)
	assert.Zero(t, page.Counts)
}

func TestQueueRequestRunsFourStatementsIncludingAuthentication(t *testing.T) {
	f := newFixture(t)
	f.submitEveryType()

	assert.Equal(t, 4, f.CountQueries(func() { f.getQueue("") }))
}
