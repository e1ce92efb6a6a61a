package news_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/dev/local"
	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/terms"
)

func TestCommunityRoutesRequireAcceptedTerms(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.NewUser()
	postID := publishPost(server, author, "夜市开了")
	postPath, commentPath := buildPostPath(postID), "/comments/"+publishComment(server, author, postID, "几点").String()
	// The header counts for guests only.
	user := server.NewUserWith(local.UserOptions{TermsAccepted: new(false)}).WithHeader("X-Terms-Version", terms.CurrentVersion)
	body := apptest.JSON{"text": "text", "contentVersion": 1}

	for _, response := range []*apptest.Response{
		user.Get("/news"), user.Post("/news", body), user.Get(postPath), user.Put(postPath, body),
		user.Post(postPath+"/like", nil), user.Get(postPath + "/comments"), user.Post(postPath+"/comments", body),
		user.Put(commentPath, body),
	} {
		response.RequireError(http.StatusForbidden, "terms_required")
	}
}

func TestGuestReadsOnlyWithTheCurrentTermsVersion(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	postPath := buildPostPath(publishPost(server, server.NewUser(), "夜市开了"))
	guest := server.NewGuest()

	for _, path := range []string{"/news", postPath, postPath + "/comments"} {
		guest.Get(path).RequireError(http.StatusForbidden, "terms_required")
		guest.WithHeader("X-Terms-Version", "2000-01-01").Get(path).RequireError(http.StatusForbidden, "terms_required")
		guest.WithHeader("X-Terms-Version", terms.CurrentVersion).Get(path).RequireStatus(http.StatusOK)
	}
}

func TestDeletingOwnContentNeedsNoAcceptance(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.NewUser()
	postID := publishPost(server, author, "夜市开了")
	commentID := publishComment(server, author, postID, "几点")
	require.NoError(t, server.DB.Model(&model.User{ID: author.ID}).Update("terms_version", "2000-01-01").Error)

	assert.Len(t, listPostTexts(author, "/me/news"), 1)
	author.Delete("/comments/" + commentID.String()).RequireStatus(http.StatusNoContent)
	author.Delete(buildPostPath(postID)).RequireStatus(http.StatusNoContent)
}
