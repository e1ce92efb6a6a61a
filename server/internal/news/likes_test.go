package news_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/news"
	"zhenhao/server/internal/openapi"
)

func toggleLike(user *apptest.Client, postID uuid.UUID) openapi.LikeState {
	return apptest.Decode[openapi.LikeState](user.Post(buildPostPath(postID)+"/like", nil))
}

func TestSecondToggleRemovesTheLike(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	user := server.NewUser()
	postID := publishPost(server, server.NewUser(), "夜市开了")

	assert.Equal(t, openapi.LikeState{Liked: true, LikeCount: 1}, toggleLike(user, postID))
	assert.Equal(t, openapi.LikeState{Liked: false, LikeCount: 0}, toggleLike(user, postID))
}

func TestLikedIsSpecificToTheViewer(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, liker := server.NewUser(), server.NewUser()
	postID := publishPost(server, author, "夜市开了")

	toggleLike(liker, postID)

	assert.True(t, getPost(liker, postID).Liked)
	assert.False(t, getPost(author, postID).Liked)
}

func TestSimultaneousTogglesKeepTheCountEqualToTheRows(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	users := lo.Times(30, func(int) *apptest.Client { return server.NewUser() })
	postID := publishPost(server, users[0], "夜市开了")

	// 20 users toggle 7 times and 10 users toggle 6 times.
	responses := apptest.SendConcurrently(200, func(index int) *apptest.Response {
		return users[index%len(users)].Post(buildPostPath(postID)+"/like", nil)
	})

	require.Equal(t, map[int]int{http.StatusOK: 200}, apptest.CountStatuses(responses))
	var rowCount int64
	require.NoError(t, server.DB.Model(&model.Like{}).Where("post_id = ?", postID).Count(&rowCount).Error)
	assert.EqualValues(t, 20, rowCount)
	assert.Equal(t, 20, getPost(users[0], postID).LikeCount)
}

func TestRepeatedIdempotencyKeyTogglesOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	user := server.NewUser().WithHeader("Idempotency-Key", "tap-1")
	postID := publishPost(server, server.NewUser(), "夜市开了")

	responses := apptest.SendConcurrently(4, func(int) *apptest.Response { return user.Post(buildPostPath(postID)+"/like", nil) })

	for _, response := range responses {
		assert.Equal(t, openapi.LikeState{Liked: true, LikeCount: 1}, apptest.Decode[openapi.LikeState](response))
	}
}

func TestPendingPostTakesNoLikes(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).NewUser()
	post := author.CreateNewsPost("夜市开了")

	author.Post(buildPostPath(post.ID)+"/like", nil).RequireStatus(http.StatusNotFound)
}

func TestDeleteLikesOfUserCorrectsTheCount(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, leavingUser := server.NewUser(), server.NewUser()
	postID := publishPost(server, author, "夜市开了")
	toggleLike(author, postID)
	toggleLike(leavingUser, postID)

	require.NoError(t, news.DeleteLikesOfUser(server.DB, leavingUser.ID))

	assert.Equal(t, 1, getPost(author, postID).LikeCount)
}
