package media

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/jobs"
	"zhenhao/server/internal/model"
)

const (
	jobCleanUp       jobs.Kind = "media_cleanup"
	jobDeleteObjects jobs.Kind = "media_delete_objects"

	cleanUpInterval       = time.Hour
	cleanUpBatchSize      = 2000
	unreferencedRetention = 7 * 24 * time.Hour

	unreferencedCondition = "NOT EXISTS (SELECT 1 FROM media_references WHERE media_references.media_id = media.id)"
)

// RegisterJobs adds the clean-up jobs to registry.
func (s *Service) RegisterJobs(registry *jobs.Registry) {
	registry.Repeat(jobCleanUp, cleanUpInterval, s.deleteUnreferencedImages)
	registry.Handle(jobDeleteObjects, s.deleteObjects)
}

// DeleteImagesOfUser deletes every upload of userID, referenced or not.
func DeleteImagesOfUser(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	return deleteMedia(tx, now, gorm.Expr("owner_id = ?", userID))
}

func (s *Service) deleteUnreferencedImages(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	if err := deleteDanglingReferences(db); err != nil {
		return err
	}
	err := db.Model(&model.Media{}).Where("unreferenced_at IS NULL").Where(unreferencedCondition).Update("unreferenced_at", now).Error
	if err != nil {
		return fmt.Errorf("mark unreferenced media: %w", err)
	}
	return db.Transaction(func(tx *gorm.DB) error {
		// The lock skips an image that SetReferences is claiming.
		expiredIDs := tx.Model(&model.Media{}).Select("id").
			Where("unreferenced_at <= ?", now.Add(-unreferencedRetention)).Where(unreferencedCondition).
			Clauses(database.ConstantLimit(cleanUpBatchSize), clause.Locking{Strength: "UPDATE", Options: "SKIP LOCKED"})
		return deleteMedia(tx, now, gorm.Expr("id IN (?)", expiredIDs))
	})
}

// deleteDanglingReferences removes the references of rows that a cascade deleted, such as a listing's products.
func deleteDanglingReferences(db *gorm.DB) error {
	for targetType, target := range targets {
		err := db.Where("target_type = ?", targetType).
			Where("NOT EXISTS (SELECT 1 FROM " + target.table + " WHERE id = media_references.target_id)").
			Delete(&model.MediaReference{}).Error
		if err != nil {
			return fmt.Errorf("delete dangling references to %s: %w", target.table, err)
		}
	}
	return nil
}

// deleteMedia deletes the rows that match condition and schedules the deletion of their objects.
func deleteMedia(tx *gorm.DB, now time.Time, condition clause.Expr) error {
	var deleted []model.Media
	if err := tx.Clauses(clause.Returning{}).Where(condition).Delete(&deleted).Error; err != nil {
		return fmt.Errorf("delete media rows: %w", err)
	}
	for _, row := range deleted {
		if err := jobs.Schedule(tx, jobDeleteObjects, row.ID, now); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) deleteObjects(ctx context.Context, mediaID uuid.UUID) error {
	return errors.Join(
		s.bucket.DeleteObject(ctx, buildObjectKey(mediaID, SizeFull)),
		s.bucket.DeleteObject(ctx, buildObjectKey(mediaID, SizeThumbnail)),
	)
}
