package news

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/idempotency"
	"zhenhao/server/internal/input"
	"zhenhao/server/internal/media"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/realtime"
)

// PostInput is what an author writes.
type PostInput struct {
	Text      string
	ImageURLs []string
}

// CreatePost submits a post for review.
func (s *Service) CreatePost(ctx context.Context, viewer model.Viewer, submitted PostInput) (Post, error) {
	text, err := cleanText(submitted.Text, maxPostLength)
	if err != nil {
		return Post{}, err
	}
	now := s.Clock.Now()
	id, err := idempotency.Create(ctx, s.DB, viewer.ID, now, func(tx *gorm.DB, id uuid.UUID) error {
		if err := s.postQuota.Consume(tx, viewer.ID.String(), now); err != nil {
			return err
		}
		post := model.NewsPost{Content: model.NewContent(id, viewer.ID, now), Text: text, ImageURLs: submitted.ImageURLs}
		if err := tx.Create(&post).Error; err != nil {
			return fmt.Errorf("insert post: %w", err)
		}
		if err := media.SetReferences(tx, viewer.ID, model.TargetNews, id, "imageUrls", submitted.ImageURLs); err != nil {
			return err
		}
		return realtime.PublishToModerators(tx, id)
	})
	if err != nil {
		return Post{}, err
	}
	return s.GetPost(ctx, viewer, id)
}

// UpdatePost replaces version contentVersion of a post and returns it to review. Likes and comments remain.
func (s *Service) UpdatePost(
	ctx context.Context, viewer model.Viewer, id uuid.UUID, contentVersion int, submitted PostInput,
) (Post, error) {
	text, err := cleanText(submitted.Text, maxPostLength)
	if err != nil {
		return Post{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := postsTable.lockEditableContent(tx, viewer, id, contentVersion); err != nil {
			return err
		}
		columns := model.BuildResubmissionColumns(contentVersion, s.Clock.Now())
		columns["text"] = text
		columns["image_urls"] = model.StringArray(submitted.ImageURLs)
		if err := tx.Model(&model.NewsPost{}).Where("id = ?", id).Updates(columns).Error; err != nil {
			return fmt.Errorf("update post %s: %w", id, err)
		}
		if err := media.SetReferences(tx, viewer.ID, model.TargetNews, id, "imageUrls", submitted.ImageURLs); err != nil {
			return err
		}
		return realtime.PublishToModerators(tx, id)
	})
	if err != nil {
		return Post{}, err
	}
	return s.GetPost(ctx, viewer, id)
}

// DeletePost deletes a post of viewer with its comments and likes.
func (s *Service) DeletePost(ctx context.Context, viewer model.Viewer, id uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := postsTable.lockOwnContent(tx, viewer, id); err != nil {
			return err
		}
		if err := tx.Delete(&model.NewsPost{}, "id = ?", id).Error; err != nil {
			return fmt.Errorf("delete post %s: %w", id, err)
		}
		if err := media.DeleteReferences(tx, model.TargetNews, id); err != nil {
			return err
		}
		return realtime.PublishToModerators(tx, id)
	})
}

func cleanText(text string, maxLength int) (string, error) {
	var validator input.Validator
	trimmed := validator.CleanText("text", text, 1, maxLength)
	return trimmed, validator.Err()
}
