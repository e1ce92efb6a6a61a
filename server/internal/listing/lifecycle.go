package listing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/model"
	"zhenhao/server/internal/notification"
	"zhenhao/server/internal/realtime"
)

const expiryBatchSize = 100

// ApplyModeration publishes a listing that a moderator just approved. Restoring one after a takedown
// changes nothing, because only a first version and an edit have no expiry time.
func ApplyModeration(tx *gorm.DB, _ model.TargetType, id uuid.UUID, now time.Time) error {
	current, err := LockListing(tx, id)
	if err != nil {
		return err
	}
	if current.Status != model.StatusApproved || current.ExpiresAt != nil {
		return nil
	}
	columns := map[string]any{"expires_at": GetExpiryTime(current.Category, now)}
	if current.PublishedAt == nil {
		columns["published_at"] = now
	}
	return updateColumns(tx, id, columns)
}

// CloseListing hides viewer's approved listing from the public.
func (s *Service) CloseListing(ctx context.Context, viewer model.Viewer, id uuid.UUID) (Detail, error) {
	return s.changeListing(ctx, viewer, id, func(tx *gorm.DB, current model.Listing) error {
		if current.Status != model.StatusApproved {
			return errNotApproved
		}
		return updateColumns(tx, id, map[string]any{"status": model.StatusClosed, "expires_at": nil})
	})
}

// RenewListing republishes viewer's closed listing. It needs no review, because only an approved version
// can close and an edit makes the listing pending.
func (s *Service) RenewListing(ctx context.Context, viewer model.Viewer, id uuid.UUID) (Detail, error) {
	return s.changeListing(ctx, viewer, id, func(tx *gorm.DB, current model.Listing) error {
		if current.Status != model.StatusClosed {
			return errNotClosed
		}
		now := s.Clock.Now()
		columns := map[string]any{"status": model.StatusApproved, "expires_at": GetExpiryTime(current.Category, now)}
		if current.PublishedAt == nil || now.Sub(*current.PublishedAt) >= bumpInterval {
			columns["published_at"] = now
		}
		return updateColumns(tx, id, columns)
	})
}

// GetExpiryTime returns when a listing that is approved or renewed at now closes, or nil for an industry entry.
func GetExpiryTime(category model.Category, now time.Time) *time.Time {
	if category.IsIndustry() {
		return nil
	}
	return new(now.Add(Lifetime))
}

func updateColumns(tx *gorm.DB, id uuid.UUID, columns map[string]any) error {
	if err := tx.Model(&model.Listing{}).Where("id = ?", id).Updates(columns).Error; err != nil {
		return fmt.Errorf("update listing %s: %w", id, err)
	}
	return nil
}

func (s *Service) closeExpiredListings(ctx context.Context) error {
	for {
		var closedCount int
		err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
			closedCount, err = closeExpiredBatch(tx, s.Clock.Now())
			return err
		})
		if err != nil || closedCount < expiryBatchSize {
			return err
		}
	}
}

// closeExpiredBatch skips taken-down listings, whose owners cannot renew them; they expire once restored.
func closeExpiredBatch(tx *gorm.DB, now time.Time) (int, error) {
	var expired []model.Listing
	err := tx.Raw(`
		UPDATE listings SET status = 'closed', updated_at = ?
		WHERE id = ANY (ARRAY(
			SELECT id FROM listings WHERE status = 'approved' AND expires_at <= ? AND taken_down_at IS NULL
			LIMIT ? FOR NO KEY UPDATE SKIP LOCKED))
		RETURNING id, owner_id, title`, now, now, expiryBatchSize).Find(&expired).Error
	if err != nil {
		return 0, fmt.Errorf("close expired listings: %w", err)
	}
	for _, listing := range expired {
		err := notification.Send(tx, now, notification.Message{
			UserID:     listing.OwnerID,
			Title:      messageExpiredTitle,
			Body:       messageExpiredBody.Format(listing.Title, int(Lifetime/day)),
			TargetType: model.TargetListing,
			TargetID:   listing.ID,
		})
		if err != nil {
			return 0, err
		}
		if err := realtime.PublishToUser(tx, realtime.TopicListing, listing.ID, listing.OwnerID); err != nil {
			return 0, err
		}
	}
	return len(expired), nil
}
