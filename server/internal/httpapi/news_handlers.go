package httpapi

import (
	"context"

	"github.com/samber/lo"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/news"
	"zhenhao/server/internal/openapi"
)

func (s *Server) ListNewsPosts(
	ctx context.Context, request openapi.ListNewsPostsRequestObject,
) (openapi.ListNewsPostsResponseObject, error) {
	page, err := s.News.ListPosts(ctx, getViewer(ctx), request.Params.Cursor)
	return openapi.ListNewsPosts200JSONResponse(convertNewsPostPage(page)), err
}

func (s *Server) ListMyNewsPosts(
	ctx context.Context, request openapi.ListMyNewsPostsRequestObject,
) (openapi.ListMyNewsPostsResponseObject, error) {
	page, err := s.News.ListOwnPosts(ctx, getViewer(ctx), request.Params.Cursor)
	return openapi.ListMyNewsPosts200JSONResponse(convertNewsPostPage(page)), err
}

func (s *Server) GetNewsPost(
	ctx context.Context, request openapi.GetNewsPostRequestObject,
) (openapi.GetNewsPostResponseObject, error) {
	post, err := s.News.GetPost(ctx, getViewer(ctx), request.ID)
	return openapi.GetNewsPost200JSONResponse(convertNewsPost(post)), err
}

func (s *Server) CreateNewsPost(
	ctx context.Context, request openapi.CreateNewsPostRequestObject,
) (openapi.CreateNewsPostResponseObject, error) {
	submitted := news.PostInput{Text: request.Body.Text, ImageURLs: lo.FromPtr(request.Body.ImageUrls)}
	post, err := s.News.CreatePost(ctx, getViewer(ctx), submitted)
	return openapi.CreateNewsPost201JSONResponse(convertNewsPost(post)), err
}

func (s *Server) UpdateNewsPost(
	ctx context.Context, request openapi.UpdateNewsPostRequestObject,
) (openapi.UpdateNewsPostResponseObject, error) {
	submitted := news.PostInput{Text: request.Body.Text, ImageURLs: lo.FromPtr(request.Body.ImageUrls)}
	post, err := s.News.UpdatePost(ctx, getViewer(ctx), request.ID, int(request.Body.ContentVersion), submitted)
	return openapi.UpdateNewsPost200JSONResponse(convertNewsPost(post)), err
}

func (s *Server) DeleteNewsPost(
	ctx context.Context, request openapi.DeleteNewsPostRequestObject,
) (openapi.DeleteNewsPostResponseObject, error) {
	return openapi.DeleteNewsPost204Response{}, s.News.DeletePost(ctx, getViewer(ctx), request.ID)
}

func (s *Server) ToggleNewsLike(
	ctx context.Context, request openapi.ToggleNewsLikeRequestObject,
) (openapi.ToggleNewsLikeResponseObject, error) {
	state, err := s.News.ToggleLike(ctx, getViewer(ctx), request.ID)
	return openapi.ToggleNewsLike200JSONResponse{Liked: state.Liked, LikeCount: state.LikeCount}, err
}

func (s *Server) ListComments(
	ctx context.Context, request openapi.ListCommentsRequestObject,
) (openapi.ListCommentsResponseObject, error) {
	page, err := s.News.ListComments(ctx, getViewer(ctx), request.ID, request.Params.Cursor)
	items := lo.Map(page.Items, func(comment news.Comment, _ int) openapi.Comment { return convertComment(comment) })
	return openapi.ListComments200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (s *Server) CreateComment(
	ctx context.Context, request openapi.CreateCommentRequestObject,
) (openapi.CreateCommentResponseObject, error) {
	comment, err := s.News.CreateComment(ctx, getViewer(ctx), request.ID, request.Body.Text)
	return openapi.CreateComment201JSONResponse(convertComment(comment)), err
}

func (s *Server) UpdateComment(
	ctx context.Context, request openapi.UpdateCommentRequestObject,
) (openapi.UpdateCommentResponseObject, error) {
	comment, err := s.News.UpdateComment(ctx, getViewer(ctx), request.ID, int(request.Body.ContentVersion), request.Body.Text)
	return openapi.UpdateComment200JSONResponse(convertComment(comment)), err
}

func (s *Server) DeleteComment(
	ctx context.Context, request openapi.DeleteCommentRequestObject,
) (openapi.DeleteCommentResponseObject, error) {
	return openapi.DeleteComment204Response{}, s.News.DeleteComment(ctx, getViewer(ctx), request.ID)
}

func convertNewsPostPage(page database.Page[news.Post]) openapi.NewsPostPage {
	items := lo.Map(page.Items, func(post news.Post, _ int) openapi.NewsPost { return convertNewsPost(post) })
	return openapi.NewsPostPage{Items: items, NextCursor: page.NextCursor}
}

func convertNewsPost(post news.Post) openapi.NewsPost {
	return openapi.NewsPost{
		ID:             post.ID,
		AuthorID:       post.OwnerID,
		Author:         convertNewsAuthor(post.Author),
		Text:           post.Text,
		ImageUrls:      post.ImageURLs,
		LikeCount:      post.LikeCount,
		Liked:          post.Liked,
		CommentCount:   post.CommentCount,
		Status:         openapi.ContentStatus(post.Status),
		ContentVersion: post.ContentVersion,
		RejectReason:   post.RejectReason,
		TakenDown:      post.TakenDownAt != nil,
		CreatedAt:      post.CreatedAt,
		PublishedAt:    post.PublishedAt,
	}
}

func convertComment(comment news.Comment) openapi.Comment {
	return openapi.Comment{
		ID:             comment.ID,
		PostID:         comment.PostID,
		AuthorID:       comment.OwnerID,
		Author:         convertNewsAuthor(comment.Author),
		Text:           comment.Text,
		Status:         openapi.ContentStatus(comment.Status),
		ContentVersion: comment.ContentVersion,
		RejectReason:   comment.RejectReason,
		TakenDown:      comment.TakenDownAt != nil,
		CreatedAt:      comment.CreatedAt,
	}
}

func convertNewsAuthor(author news.Author) openapi.PublicUser {
	return openapi.PublicUser{ID: author.ID, Nickname: author.Nickname, AvatarURL: author.AvatarURL}
}
