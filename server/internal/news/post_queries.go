package news

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
)

// Post is a news post as one viewer sees it.
type Post struct {
	model.NewsPost
	Author Author `gorm:"embedded;embeddedPrefix:author_"`
	Liked  bool
	// CommentCount excludes the comments of authors who are hidden or whom the viewer blocks.
	CommentCount int
}

// ListPosts returns the public feed, ordered by first approval.
func (s *Service) ListPosts(ctx context.Context, viewer model.Viewer, cursor *string) (database.Page[Post], error) {
	query := s.selectPosts(ctx, viewer).Scopes(model.ScopePublic(postsTable.name, viewer))
	order := database.Order{TimeColumn: "news_posts.published_at", IDColumn: "news_posts.id"}
	return database.FindPage(query, order, cursor, func(post Post) database.Cursor {
		return database.Cursor{Time: *post.PublishedAt, ID: post.ID}
	})
}

// ListOwnPosts returns the posts of viewer in any state.
func (s *Service) ListOwnPosts(ctx context.Context, viewer model.Viewer, cursor *string) (database.Page[Post], error) {
	query := s.selectPosts(ctx, viewer).Where("news_posts.owner_id = ?", viewer.ID)
	order := database.Order{TimeColumn: "news_posts.created_at", IDColumn: "news_posts.id"}
	return database.FindPage(query, order, cursor, func(post Post) database.Cursor {
		return database.Cursor{Time: post.CreatedAt, ID: post.ID}
	})
}

// GetPost returns a public post, or a post of viewer in any state.
func (s *Service) GetPost(ctx context.Context, viewer model.Viewer, id uuid.UUID) (Post, error) {
	var post Post
	err := s.selectPosts(ctx, viewer).Scopes(model.ScopeReadable(postsTable.name, viewer)).Take(&post, "news_posts.id = ?", id).Error
	if err != nil {
		return Post{}, database.ReplaceNotFound(fmt.Errorf("load post %s: %w", id, err), errPostNotFound)
	}
	return post, nil
}

func (s *Service) selectPosts(ctx context.Context, viewer model.Viewer) *gorm.DB {
	return s.DB.WithContext(ctx).Table(postsTable.name).
		Joins("JOIN users ON users.id = news_posts.owner_id").
		Select(`news_posts.*, `+authorColumns+`, ?,
			(SELECT count(*) FROM comments WHERE comments.post_id = news_posts.id AND ?) AS comment_count`,
			buildLikedColumn(viewer), model.BuildPublicCondition(commentsTable.name, viewer))
}
