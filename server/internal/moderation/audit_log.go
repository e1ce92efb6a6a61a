package moderation

import (
	"context"

	"github.com/google/uuid"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
)

// AuditLogEntry is an audit entry with the current nicknames of the users that it names.
type AuditLogEntry struct {
	model.AuditEntry
	ModeratorNickname string
	SubjectNickname   string
}

// ListAuditEntries returns moderator actions, newest first: those that concern subjectID, or all when it is nil.
func (s *Service) ListAuditEntries(ctx context.Context, subjectID *uuid.UUID, cursor *string) (database.Page[AuditLogEntry], error) {
	query := s.DB.WithContext(ctx).Table("audit_entries").Select(`audit_entries.*,
		(SELECT nickname FROM users WHERE id = moderator_id) AS moderator_nickname,
		(SELECT nickname FROM users WHERE id = subject_id) AS subject_nickname`)
	if subjectID != nil {
		query = query.Where("subject_id = ?", *subjectID)
	}
	return database.FindPage(query, database.Order{TimeColumn: "created_at", IDColumn: "id"}, cursor,
		func(entry AuditLogEntry) database.Cursor { return database.Cursor{Time: entry.CreatedAt, ID: entry.ID} })
}
