package moderation

import (
	"context"
	"time"

	"github.com/google/uuid"

	"zhenhao/server/internal/audit"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
)

// ReportSummary is one report within its group.
type ReportSummary struct {
	ID               uuid.UUID `json:"id"`
	ReporterNickname string    `json:"nickname"`
	Reason           string    `json:"reason"`
	CreatedAt        time.Time `json:"created_at"`
}

// ReportGroup is the open reports of one target.
type ReportGroup struct {
	// Report is the oldest of them.
	model.Report
	ReportCount int
	// Reports holds the 20 oldest.
	Reports model.JSON[[]ReportSummary]
	// CurrentContent is empty once the target is deleted, and Owner once its account is purged.
	CurrentContent model.JSON[*model.ContentSnapshot]
	Owner          model.JSON[*model.ManagedUser]
	CanDecide      bool
}

// reportGroupColumns completes a ReportGroup. A moderator does not learn who reported them.
const reportGroupColumns = `oldest.*,
	(SELECT count(*) FROM reports WHERE state = 'open' AND target_id = oldest.target_id) AS report_count,
	(SELECT jsonb_agg(summary) FROM (
		SELECT reports.id, CASE WHEN reports.owner_id = ? THEN '' ELSE users.nickname END AS nickname, reports.reason, reports.created_at
		FROM reports JOIN users ON users.id = reports.reporter_id
		WHERE state = 'open' AND target_id = oldest.target_id
		ORDER BY reports.created_at, reports.id LIMIT 20) summary) AS reports,
	(SELECT content FROM moderation_targets WHERE target_type = oldest.target_type AND id = oldest.target_id) AS current_content,
	(SELECT to_jsonb(managed_users) FROM managed_users WHERE id = oldest.owner_id) AS owner,
	oldest.owner_id IS DISTINCT FROM ? OR ? AS can_decide`

// ListReportGroups returns the open reports grouped by target, the longest waiting first.
// A non-nil ownerID keeps the targets of that user.
func (s *Service) ListReportGroups(
	ctx context.Context, moderatorID uuid.UUID, ownerID *uuid.UUID, cursor *string,
) (database.Page[ReportGroup], error) {
	query := s.DB.WithContext(ctx).
		Table("(SELECT DISTINCT ON (target_id) * FROM reports WHERE state = 'open' ORDER BY target_id, created_at, id) AS oldest").
		Select(reportGroupColumns, moderatorID, moderatorID, audit.BuildSoleModeratorCondition(moderatorID))
	if ownerID != nil {
		query = query.Where("oldest.owner_id = ?", *ownerID)
	}
	order := database.Order{TimeColumn: "oldest.created_at", IDColumn: "oldest.id", Ascending: true}
	return database.FindPage(query, order, cursor, func(group ReportGroup) database.Cursor {
		return database.Cursor{Time: group.CreatedAt, ID: group.ID}
	})
}
