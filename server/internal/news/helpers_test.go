package news_test

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func publishPost(server *apptest.Server, author *apptest.Client, text string) uuid.UUID {
	server.Clock.Advance(time.Second)
	post := author.CreateNewsPost(text)
	server.ApproveContent(model.TargetNews, post.ID)
	return post.ID
}

func publishComment(server *apptest.Server, author *apptest.Client, postID uuid.UUID, text string) uuid.UUID {
	server.Clock.Advance(time.Second)
	comment := author.CreateComment(postID, text)
	server.ApproveContent(model.TargetComment, comment.ID)
	return comment.ID
}

func buildPostPath(postID uuid.UUID) string { return "/news/" + postID.String() }

func getPost(viewer *apptest.Client, postID uuid.UUID) openapi.NewsPost {
	return apptest.Decode[openapi.NewsPost](viewer.Get(buildPostPath(postID)))
}

func listPostTexts(viewer *apptest.Client, path string) []string {
	page := apptest.Decode[openapi.NewsPostPage](viewer.Get(path))
	return lo.Map(page.Items, func(post openapi.NewsPost, _ int) string { return post.Text })
}

func listComments(viewer *apptest.Client, postID uuid.UUID) []openapi.Comment {
	return apptest.Decode[openapi.CommentPage](viewer.Get(buildPostPath(postID) + "/comments")).Items
}

func blockUser(blocker, blocked *apptest.Client) {
	blocker.Put("/me/blocks/"+blocked.ID.String(), nil).RequireSuccess()
}
