package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/audit"
	"zhenhao/server/internal/jobs"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/order"
)

// GracePeriodDays is how long after a deletion request a sign-in still restores the account.
const GracePeriodDays = 15

const gracePeriod = GracePeriodDays * 24 * time.Hour

// RequestDeletion hides the account at once, ends its sessions, settles its open orders and returns the time of the purge.
// The visibility scope hides the account's content, so no content row changes until the purge.
func (s *Service) RequestDeletion(ctx context.Context, viewer model.Viewer) (time.Time, error) {
	now := s.Clock.Now()
	purgeAt := now.Add(gracePeriod)
	return purgeAt, s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if viewer.HasRole(model.RoleModerator) {
			if err := audit.RequireRemainingModerator(tx, viewer.ID); err != nil {
				return err
			}
		}
		if err := tx.Model(&model.User{ID: viewer.ID}).Update("deletion_requested_at", now).Error; err != nil {
			return fmt.Errorf("mark user %s for deletion: %w", viewer.ID, err)
		}
		if err := tx.Delete(&model.Session{}, "user_id = ?", viewer.ID).Error; err != nil {
			return fmt.Errorf("delete sessions of user %s: %w", viewer.ID, err)
		}
		if err := order.CancelForDeletedUser(tx, viewer.ID, now); err != nil {
			return err
		}
		if err := jobs.Schedule(tx, jobPurge, viewer.ID, purgeAt); err != nil {
			return err
		}
		return publishAccountChange(tx, viewer.ID)
	})
}

// cancelDeletion makes the account and its content visible again.
func cancelDeletion(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Model(&model.User{ID: userID}).Update("deletion_requested_at", nil).Error; err != nil {
		return fmt.Errorf("restore user %s: %w", userID, err)
	}
	return jobs.Cancel(tx, jobPurge, userID)
}
