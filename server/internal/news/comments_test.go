package news_test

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

func TestPendingCommentIsListedOnlyForItsAuthorAndNotCounted(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	poster, commenter := server.NewUser(), server.NewUser()
	postID := publishPost(server, poster, "夜市开了")

	comment := commenter.CreateComment(postID, "几点")

	assert.Equal(t, []openapi.Comment{comment}, listComments(commenter, postID))
	assert.Empty(t, listComments(poster, postID))
	assert.Zero(t, getPost(commenter, postID).CommentCount)
}

func TestCommentsAreListedNewestFirst(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	user := server.NewUser()
	postID := publishPost(server, user, "夜市开了")
	publishComment(server, user, postID, "older")
	publishComment(server, user, postID, "newer")

	comments := listComments(server.NewUser(), postID)

	require.Len(t, comments, 2)
	assert.Equal(t, "newer", comments[0].Text)
}

func TestCommentCountEqualsTheCommentsThatTheViewerSees(t *testing.T) {
	t.Parallel()
	hideCommentByCause := map[string]func(server *apptest.Server, viewer, commenter *apptest.Client, comment openapi.Comment){
		"block": func(_ *apptest.Server, viewer, commenter *apptest.Client, _ openapi.Comment) {
			blockUser(viewer, commenter)
		},
		"suspension": func(server *apptest.Server, _, commenter *apptest.Client, _ openapi.Comment) {
			server.SuspendUser(commenter.ID)
		},
		"deletion request": func(_ *apptest.Server, _, commenter *apptest.Client, _ openapi.Comment) {
			commenter.Post("/me/deletion-request", nil).RequireSuccess()
		},
		"takedown": func(server *apptest.Server, _, _ *apptest.Client, comment openapi.Comment) {
			server.TakeDownTarget(model.TargetComment, comment.ID)
		},
		"edit": func(_ *apptest.Server, _, commenter *apptest.Client, comment openapi.Comment) {
			commenter.Put("/comments/"+comment.ID.String(), apptest.JSON{"text": "edited", "contentVersion": 1}).RequireSuccess()
		},
		"delete": func(_ *apptest.Server, _, commenter *apptest.Client, comment openapi.Comment) {
			commenter.Delete("/comments/" + comment.ID.String()).RequireSuccess()
		},
	}
	for cause, hideComment := range hideCommentByCause {
		t.Run(cause, func(t *testing.T) {
			server := apptest.NewServer(t)
			viewer, commenter := server.NewUser(), server.NewUser()
			postID := publishPost(server, viewer, "夜市开了")
			publishComment(server, server.NewUser(), postID, "visible")
			publishComment(server, commenter, postID, "hidden")

			hideComment(server, viewer, commenter, listComments(viewer, postID)[0])

			assert.Len(t, listComments(viewer, postID), 1)
			assert.Equal(t, 1, getPost(viewer, postID).CommentCount)
		})
	}
}

func TestBlockLeavesTheCommentCountOfOtherViewers(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	poster, commenter := server.NewUser(), server.NewUser()
	postID := publishPost(server, poster, "夜市开了")
	publishComment(server, commenter, postID, "几点")

	blockUser(poster, commenter)

	assert.Equal(t, 1, getPost(server.NewUser(), postID).CommentCount)
}

func TestPendingPostTakesNoComments(t *testing.T) {
	t.Parallel()
	author := apptest.NewServer(t).NewUser()
	post := author.CreateNewsPost("夜市开了")

	author.Post(buildPostPath(post.ID)+"/comments", apptest.JSON{"text": "几点"}).RequireStatus(http.StatusNotFound)
}

func TestCommentsOfAHiddenPostAreNotListed(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	reader := server.NewUser()
	postID := publishPost(server, server.NewUser(), "夜市开了")
	publishComment(server, reader, postID, "几点")

	server.TakeDownTarget(model.TargetNews, postID)

	reader.Get(buildPostPath(postID) + "/comments").RequireStatus(http.StatusNotFound)
}

func TestCommentLengthIsAtMost500(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	user := server.NewUser()
	path := buildPostPath(publishPost(server, user, "夜市开了")) + "/comments"

	user.Post(path, apptest.JSON{"text": strings.Repeat("好", 500)}).RequireStatus(http.StatusCreated)
	user.Post(path, apptest.JSON{"text": strings.Repeat("好", 501)}).RequireInvalidField("text")
}

func TestCommentQuotaRefusesFurtherComments(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, apptest.WithVariable("COMMENTS_PER_DAY", "1"))
	user := server.NewUser()
	postID := publishPost(server, user, "夜市开了")
	user.CreateComment(postID, "first")

	response := user.Post(buildPostPath(postID)+"/comments", apptest.JSON{"text": "second"})

	response.RequireError(http.StatusTooManyRequests, "comment_quota_exceeded")
}

func TestPostAuthorCannotChangeTheCommentOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	poster := server.NewUser()
	path := "/comments/" + publishComment(server, server.NewUser(), publishPost(server, poster, "夜市开了"), "几点").String()

	poster.Put(path, apptest.JSON{"text": "edited", "contentVersion": 1}).RequireError(http.StatusForbidden, "not_author")
	poster.Delete(path).RequireError(http.StatusForbidden, "not_author")
}

func TestOnlyTheFirstApprovalOfACommentNotifiesThePostAuthor(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	poster, commenter := server.NewUser(), server.NewUser()
	postID := publishPost(server, poster, "夜市开了")
	commentID := publishComment(server, commenter, postID, "几点")

	commenter.Put("/comments/"+commentID.String(), apptest.JSON{"text": "edited", "contentVersion": 1}).RequireSuccess()
	server.ApproveContent(model.TargetComment, commentID)

	var notifications []model.Notification
	require.NoError(t, server.DB.Find(&notifications, "user_id = ? AND actor_id = ?", poster.ID, commenter.ID).Error)
	require.Len(t, notifications, 1)
	assert.Equal(t, postID, notifications[0].TargetID)
}
