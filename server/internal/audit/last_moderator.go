package audit

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/model"
)

var errLastModerator = apperror.Conflict("last_moderator", locale.Text{
	Chinese: "这是最后一位审核员，请先授权另一位",
	English: "This is the last moderator. Grant the role to someone else first.",
})

// RequireRemainingModerator returns a 409 error when leavingUserID is the only active moderator.
// It locks every moderator until tx ends, so that two who leave together cannot both succeed.
func RequireRemainingModerator(tx *gorm.DB, leavingUserID uuid.UUID) error {
	var moderatorIDs []uuid.UUID
	err := tx.Model(&model.User{}).Clauses(database.ForNoKeyUpdate).
		Where(activeModeratorCondition).Order("id").Pluck("id", &moderatorIDs).Error
	if err != nil {
		return fmt.Errorf("lock moderators: %w", err)
	}
	if slices.Equal(moderatorIDs, []uuid.UUID{leavingUserID}) {
		return errLastModerator
	}
	return nil
}
