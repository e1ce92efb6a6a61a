package product

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/listing"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/realtime"
)

// ApplyModeration records a product's first approval and updates the search text of its entry.
func ApplyModeration(tx *gorm.DB, _ model.TargetType, id uuid.UUID, now time.Time) error {
	current, err := lockProduct(tx, id)
	if err != nil {
		return err
	}
	if current.Status == model.StatusApproved && current.PublishedAt == nil {
		if err := tx.Model(&current).Update("published_at", now).Error; err != nil {
			return fmt.Errorf("publish product %s: %w", id, err)
		}
	}
	return listing.RefreshSearchText(tx, current.ListingID)
}

// CloseProduct hides viewer's approved product from the public.
func (s *Service) CloseProduct(ctx context.Context, viewer model.Viewer, id uuid.UUID) (Detail, error) {
	return s.changeStatus(ctx, viewer, id, model.StatusApproved, model.StatusClosed, errNotApproved)
}

// ReopenProduct republishes viewer's closed product. It needs no review, because only an approved version
// can close and an edit makes the product pending.
func (s *Service) ReopenProduct(ctx context.Context, viewer model.Viewer, id uuid.UUID) (Detail, error) {
	return s.changeStatus(ctx, viewer, id, model.StatusClosed, model.StatusApproved, errNotClosed)
}

func (s *Service) changeStatus(
	ctx context.Context, viewer model.Viewer, id uuid.UUID, from, to model.Status, errWrongStatus error,
) (Detail, error) {
	err := s.changeProduct(ctx, viewer, id, func(tx *gorm.DB, current model.Product) error {
		if current.TakenDownAt != nil {
			return errTakenDown
		}
		if current.Status != from {
			return errWrongStatus
		}
		return tx.Model(&current).Update("status", to).Error
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetProduct(ctx, viewer, id)
}

// changeProduct runs change on viewer's locked product, then updates the search text of its entry.
func (s *Service) changeProduct(
	ctx context.Context, viewer model.Viewer, id uuid.UUID, change func(tx *gorm.DB, current model.Product) error,
) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		current, err := lockProduct(tx.Where("owner_id = ?", viewer.ID), id)
		if err != nil {
			return err
		}
		if err := change(tx, current); err != nil {
			return err
		}
		if err := listing.RefreshSearchText(tx, current.ListingID); err != nil {
			return err
		}
		return realtime.PublishToUser(tx, realtime.TopicProduct, id, viewer.ID)
	})
}

func lockProduct(tx *gorm.DB, id uuid.UUID) (model.Product, error) {
	var product model.Product
	err := tx.Clauses(database.ForUpdate).Take(&product, "id = ?", id).Error
	return product, database.ReplaceNotFound(err, errNotFound)
}
