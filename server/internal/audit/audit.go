// Package audit holds what every domain with moderator actions shares: the audit log, the conflict-of-interest
// rule and the protection of the last moderator. It imports no domain, so that any domain can import it.
package audit

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"zhenhao/server/internal/model"
)

// Entry describes a moderator action. Zero fields are stored as NULL.
type Entry struct {
	ModeratorID uuid.UUID
	Action      model.AuditAction
	// SubjectID is the user whose content or account the action concerns.
	SubjectID  uuid.UUID
	TargetType model.TargetType
	TargetID   uuid.UUID
	// Summary identifies the target for a reader, such as a title or a role.
	Summary string
	Reason  string
}

// Record appends entry to the audit log in tx.
func Record(tx *gorm.DB, now time.Time, entry Entry) error {
	err := tx.Create(&model.AuditEntry{
		ID:          model.NewID(),
		ModeratorID: lo.EmptyableToPtr(entry.ModeratorID),
		Action:      entry.Action,
		SubjectID:   lo.EmptyableToPtr(entry.SubjectID),
		TargetType:  lo.EmptyableToPtr(entry.TargetType),
		TargetID:    lo.EmptyableToPtr(entry.TargetID),
		Summary:     entry.Summary,
		Reason:      lo.EmptyableToPtr(entry.Reason),
		CreatedAt:   now,
	}).Error
	if err != nil {
		return fmt.Errorf("record audit action %s: %w", entry.Action, err)
	}
	return nil
}

// RedactUser erases what report snapshots and audit entries quote from userID.
// It must run before the user row is deleted, which clears the references that it follows.
func RedactUser(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Model(&model.Report{}).Where("owner_id = ?", userID).Update("snapshot", nil).Error; err != nil {
		return fmt.Errorf("redact report snapshots: %w", err)
	}
	err := tx.Model(&model.AuditEntry{}).Where("subject_id = ?", userID).
		Updates(map[string]any{"summary": "", "reason": nil, "target_id": nil}).Error
	if err != nil {
		return fmt.Errorf("redact audit entries: %w", err)
	}
	return nil
}
