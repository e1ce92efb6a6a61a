package news

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/idempotency"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/realtime"
)

// Comment is a comment with its author's profile.
type Comment struct {
	model.Comment
	Author Author `gorm:"embedded;embeddedPrefix:author_"`
}

// ListComments returns the public comments of a post, and those of viewer in any state, newest first.
func (s *Service) ListComments(
	ctx context.Context, viewer model.Viewer, postID uuid.UUID, cursor *string,
) (database.Page[Comment], error) {
	if _, err := postsTable.findContent(s.DB.WithContext(ctx).Scopes(model.ScopeReadable(postsTable.name, viewer)), postID); err != nil {
		return database.Page[Comment]{}, err
	}
	query := s.selectComments(ctx, viewer).Where("comments.post_id = ?", postID)
	order := database.Order{TimeColumn: "comments.created_at", IDColumn: "comments.id"}
	return database.FindPage(query, order, cursor, func(comment Comment) database.Cursor {
		return database.Cursor{Time: comment.CreatedAt, ID: comment.ID}
	})
}

// CreateComment submits a comment on a public post for review.
func (s *Service) CreateComment(ctx context.Context, viewer model.Viewer, postID uuid.UUID, text string) (Comment, error) {
	text, err := cleanText(text, maxCommentLength)
	if err != nil {
		return Comment{}, err
	}
	now := s.Clock.Now()
	id, err := idempotency.Create(ctx, s.DB, viewer.ID, now, func(tx *gorm.DB, id uuid.UUID) error {
		// The lock keeps the post from being deleted before the insert.
		publicPosts := tx.Scopes(model.ScopePublic(postsTable.name, viewer)).Clauses(database.ForKeyShare)
		if _, err := postsTable.findContent(publicPosts, postID); err != nil {
			return err
		}
		if err := s.commentQuota.Consume(tx, viewer.ID.String(), now); err != nil {
			return err
		}
		comment := model.Comment{Content: model.NewContent(id, viewer.ID, now), PostID: postID, Text: text}
		if err := tx.Create(&comment).Error; err != nil {
			return fmt.Errorf("insert comment on post %s: %w", postID, err)
		}
		return realtime.PublishToModerators(tx, id)
	})
	if err != nil {
		return Comment{}, err
	}
	return s.getComment(ctx, viewer, id)
}

// UpdateComment replaces version contentVersion of a comment and returns it to review.
func (s *Service) UpdateComment(
	ctx context.Context, viewer model.Viewer, id uuid.UUID, contentVersion int, text string,
) (Comment, error) {
	text, err := cleanText(text, maxCommentLength)
	if err != nil {
		return Comment{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := commentsTable.lockEditableContent(tx, viewer, id, contentVersion); err != nil {
			return err
		}
		columns := model.BuildResubmissionColumns(contentVersion, s.Clock.Now())
		columns["text"] = text
		if err := tx.Model(&model.Comment{}).Where("id = ?", id).Updates(columns).Error; err != nil {
			return fmt.Errorf("update comment %s: %w", id, err)
		}
		return realtime.PublishToModerators(tx, id)
	})
	if err != nil {
		return Comment{}, err
	}
	return s.getComment(ctx, viewer, id)
}

// DeleteComment deletes a comment of viewer.
func (s *Service) DeleteComment(ctx context.Context, viewer model.Viewer, id uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := commentsTable.lockOwnContent(tx, viewer, id); err != nil {
			return err
		}
		if err := tx.Delete(&model.Comment{}, "id = ?", id).Error; err != nil {
			return fmt.Errorf("delete comment %s: %w", id, err)
		}
		return realtime.PublishToModerators(tx, id)
	})
}

func (s *Service) getComment(ctx context.Context, viewer model.Viewer, id uuid.UUID) (Comment, error) {
	var comment Comment
	if err := s.selectComments(ctx, viewer).Take(&comment, "comments.id = ?", id).Error; err != nil {
		return Comment{}, database.ReplaceNotFound(fmt.Errorf("load comment %s: %w", id, err), errCommentNotFound)
	}
	return comment, nil
}

func (s *Service) selectComments(ctx context.Context, viewer model.Viewer) *gorm.DB {
	return s.DB.WithContext(ctx).Table(commentsTable.name).
		Joins("JOIN users ON users.id = comments.owner_id").
		Select("comments.*, " + authorColumns).
		Scopes(model.ScopeReadable(commentsTable.name, viewer))
}
