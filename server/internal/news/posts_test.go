package news_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func TestNewPostIsVisibleOnlyToItsAuthor(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, reader := server.NewUser(), server.NewUser()

	post := author.CreateNewsPost("夜市开了")

	assert.Equal(t, openapi.ContentStatusPending, getPost(author, post.ID).Status)
	assert.Equal(t, []string{"夜市开了"}, listPostTexts(author, "/me/news"))
	assert.Empty(t, listPostTexts(reader, "/news"))
	reader.Get(buildPostPath(post.ID)).RequireError(http.StatusNotFound, "news_post_not_found")
}

func TestFeedIsOrderedByFirstApproval(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.NewUser()
	approvedLast := author.CreateNewsPost("approved last")
	publishPost(server, author, "approved first")

	server.Clock.Advance(time.Minute)
	server.ApproveContent(model.TargetNews, approvedLast.ID)

	assert.Equal(t, []string{"approved last", "approved first"}, listPostTexts(server.NewUser(), "/news"))
}

func TestFeedContinuesAtTheCursor(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, apptest.WithVariable("NEWS_POSTS_PER_DAY", "100"))
	author := server.NewUser()
	for index := range database.PageSize + 2 {
		publishPost(server, author, strconv.Itoa(index))
	}

	firstPage := apptest.Decode[openapi.NewsPostPage](author.Get("/news"))

	require.NotNil(t, firstPage.NextCursor)
	assert.Equal(t, []string{"1", "0"}, listPostTexts(author, "/news?cursor="+*firstPage.NextCursor))
}

func TestBlockHidesPostsFromTheBlockerOnly(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, blocker := server.NewUser(), server.NewUser()
	postID := publishPost(server, author, "夜市开了")

	blockUser(blocker, author)

	assert.Empty(t, listPostTexts(blocker, "/news"))
	blocker.Get(buildPostPath(postID)).RequireStatus(http.StatusNotFound)
	assert.Len(t, listPostTexts(server.NewUser(), "/news"), 1)
}

func TestPostLengthCountsCodePointsAfterTrimming(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).NewUser()
	longestText := strings.Repeat("😀", 2000)

	assert.Equal(t, longestText, author.CreateNewsPost(" "+longestText+"\n").Text)
	author.Post("/news", apptest.JSON{"text": longestText + "多"}).RequireInvalidField("text")
	author.Post("/news", apptest.JSON{"text": " \u3000\n"}).RequireInvalidField("text")
}

func TestPostKeepsTheOrderOfItsImages(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).NewUser()
	first, second := author.UploadImage(), author.UploadImage()

	assert.Equal(t, []string{second, first}, author.CreateNewsPost("夜市开了", second, first).ImageUrls)
}

func TestPostCannotUseTheUploadOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	body := apptest.JSON{"text": "夜市开了", "imageUrls": []string{server.NewUser().UploadImage()}}

	server.NewUser().Post("/news", body).RequireInvalidField("imageUrls")
}

func TestRepeatedIdempotencyKeyCreatesOnePost(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).NewUser().WithHeader("Idempotency-Key", "draft-1")

	first, second := author.CreateNewsPost("夜市开了"), author.CreateNewsPost("夜市开了")

	assert.Equal(t, first.ID, second.ID)
	assert.Len(t, listPostTexts(author, "/me/news"), 1)
}

func TestPostQuotaResetsTheNextDay(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, apptest.WithVariable("NEWS_POSTS_PER_DAY", "1"))
	author := server.NewUser()
	author.CreateNewsPost("first")

	author.Post("/news", apptest.JSON{"text": "second"}).RequireError(http.StatusTooManyRequests, "news_post_quota_exceeded")
	server.Clock.Advance(24 * time.Hour)
	author.Post("/news", apptest.JSON{"text": "second"}).RequireStatus(http.StatusCreated)
}

func TestAuthorSeesTheRejectReason(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.NewUser()
	post := author.CreateNewsPost("加微信")

	server.RejectContent(model.TargetNews, post.ID, "含有广告")

	assert.Equal(t, new("含有广告"), getPost(author, post.ID).RejectReason)
}

func TestEditReturnsPostToReview(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.NewUser()
	postID := publishPost(server, author, "before")

	edited := apptest.Decode[openapi.NewsPost](author.Put(buildPostPath(postID), apptest.JSON{"text": "after", "contentVersion": 1}))

	assert.Equal(t, "after", edited.Text)
	assert.Equal(t, openapi.ContentStatusPending, edited.Status)
	assert.Equal(t, 2, edited.ContentVersion)
	assert.Empty(t, listPostTexts(server.NewUser(), "/news"))
}

func TestApprovedEditKeepsItsFeedPosition(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.NewUser()
	olderID := publishPost(server, author, "older")
	publishPost(server, author, "newer")

	author.Put(buildPostPath(olderID), apptest.JSON{"text": "edited", "contentVersion": 1}).RequireSuccess()
	server.Clock.Advance(time.Hour)
	server.ApproveContent(model.TargetNews, olderID)

	assert.Equal(t, []string{"newer", "edited"}, listPostTexts(author, "/news"))
}

func TestOneOfSimultaneousEditsOfAVersionSucceeds(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).NewUser()
	post := author.CreateNewsPost("before")

	responses := apptest.SendConcurrently(4, func(int) *apptest.Response {
		return author.Put(buildPostPath(post.ID), apptest.JSON{"text": "after", "contentVersion": 1})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 3}, apptest.CountStatuses(responses))
}

func TestTakenDownPostCannotBeEdited(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.NewUser()
	postID := publishPost(server, author, "before")
	server.TakeDownTarget(model.TargetNews, postID)

	response := author.Put(buildPostPath(postID), apptest.JSON{"text": "after", "contentVersion": 1})

	response.RequireError(http.StatusConflict, "content_taken_down")
}

func TestOnlyTheAuthorChangesAPost(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	path := buildPostPath(publishPost(server, server.NewUser(), "before"))
	otherUser := server.NewUser()

	otherUser.Put(path, apptest.JSON{"text": "after", "contentVersion": 1}).RequireError(http.StatusForbidden, "not_author")
	otherUser.Delete(path).RequireError(http.StatusForbidden, "not_author")
}

func TestDeleteRemovesAPostThatHasCommentsAndLikes(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, reader := server.NewUser(), server.NewUser()
	postID := publishPost(server, author, "夜市开了")
	publishComment(server, reader, postID, "几点")
	toggleLike(reader, postID)

	author.Delete(buildPostPath(postID)).RequireStatus(http.StatusNoContent)

	author.Get(buildPostPath(postID)).RequireStatus(http.StatusNotFound)
}
