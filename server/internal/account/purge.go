package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zhenhao/server/internal/audit"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/jobs"
	"zhenhao/server/internal/media"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/news"
	"zhenhao/server/internal/order"
)

const refundRecheckInterval = time.Hour

// purgeUser deletes an account whose grace period has ended, unless a refund is still outstanding.
func (s *Service) purgeUser(ctx context.Context, userID uuid.UUID) error {
	now := s.Clock.Now()
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var user model.User
		result := tx.Clauses(database.ForNoKeyUpdate).Find(&user, "id = ? AND deletion_requested_at <= ?", userID, now.Add(-gracePeriod))
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		hasOutstandingRefunds, err := order.HasOutstandingRefunds(tx, userID)
		if err != nil {
			return err
		}
		if hasOutstandingRefunds {
			return jobs.Schedule(tx, jobPurge, userID, now.Add(refundRecheckInterval))
		}
		if err := s.preserveSuspension(tx, user); err != nil {
			return err
		}
		return deleteUserData(tx, userID, now)
	})
}

func (s *Service) preserveSuspension(tx *gorm.DB, user model.User) error {
	if user.SuspendedAt == nil {
		return nil
	}
	suspension := model.SuspendedPhone{PhoneHash: s.hashPhone(user.Phone), SuspendedAt: *user.SuspendedAt}
	return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&suspension).Error
}

// deleteUserData first does what foreign keys cannot, then lets them delete or detach every other row.
func deleteUserData(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	steps := []func(*gorm.DB, uuid.UUID) error{news.DeleteLikesOfUser, order.RedactUser, audit.RedactUser, deleteReportsAboutUser}
	for _, step := range steps {
		if err := step(tx, userID); err != nil {
			return err
		}
	}
	if err := media.DeleteImagesOfUser(tx, userID, now); err != nil {
		return err
	}
	if err := tx.Delete(&model.User{ID: userID}).Error; err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	return nil
}

// deleteReportsAboutUser removes the reports of the account itself, whose target ID would still identify it.
func deleteReportsAboutUser(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Delete(&model.Report{}, "owner_id = ? AND target_type = ?", userID, model.TargetUser).Error
}
