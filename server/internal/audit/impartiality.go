package audit

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/locale"
)

// activeModeratorCondition matches the rows of users that can act as a moderator.
const activeModeratorCondition = `'moderator' = ANY (roles) AND suspended_at IS NULL AND deletion_requested_at IS NULL`

var errOwnCase = apperror.Forbidden("own_case", locale.Text{
	Chinese: "这与你本人有关，请交给其他审核员处理",
	English: "This concerns you, so another moderator must decide it.",
})

// BuildSoleModeratorCondition is true while no moderator other than moderatorID is active.
func BuildSoleModeratorCondition(moderatorID uuid.UUID) clause.Expr {
	return gorm.Expr(`NOT EXISTS (SELECT 1 FROM users WHERE `+activeModeratorCondition+` AND id <> ?)`, moderatorID)
}

// RequireImpartial returns a 403 error when moderatorID is one of partyIDs and another moderator is active.
func RequireImpartial(tx *gorm.DB, moderatorID uuid.UUID, partyIDs ...uuid.UUID) error {
	if !slices.Contains(partyIDs, moderatorID) {
		return nil
	}
	var isSoleModerator bool
	if err := tx.Raw("SELECT ?", BuildSoleModeratorCondition(moderatorID)).Scan(&isSoleModerator).Error; err != nil {
		return fmt.Errorf("look for another moderator: %w", err)
	}
	if !isSoleModerator {
		return errOwnCase
	}
	return nil
}
