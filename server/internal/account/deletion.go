package account

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/jobs"
	"zhenhao/server/internal/model"
)

// cancelDeletion makes the account and its content visible again.
func cancelDeletion(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Model(&model.User{ID: userID}).Update("deletion_requested_at", nil).Error; err != nil {
		return err
	}
	return jobs.Cancel(tx, jobPurge, userID)
}
