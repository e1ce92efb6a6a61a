package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zhenhao/server/internal/audit"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
)

// QueueItem is a pending version with everything that a moderator needs to decide it.
type QueueItem struct {
	TargetType     model.TargetType
	ID             uuid.UUID
	ContentVersion int
	SubmittedAt    time.Time
	Content        model.JSON[model.ContentSnapshot]
	// ApprovedContent is the last approved version; it is empty for content that was never approved.
	ApprovedContent  model.JSON[*model.ContentSnapshot]
	ParentContent    model.JSON[*model.ContentSnapshot]
	Author           model.JSON[model.ManagedUser]
	KeywordMatches   []string `gorm:"-"`
	HasDuplicateText bool
	HasSharedPhone   bool
	CanDecide        bool
}

// Counts is the work that waits for moderators.
type Counts struct {
	Listing         int
	News            int
	Comment         int
	Product         int
	Profile         int
	ReportedTargets int
}

// queueColumns completes a QueueItem. PostgreSQL evaluates these subqueries only for the rows of the page.
// A profile change is compared with the user's current profile, which a reset may have changed since its last approval.
const queueColumns = `item.target_type, item.id, item.content_version, item.submitted_at, item.content,
	CASE WHEN item.target_type = 'profile'
		THEN (SELECT content FROM moderation_targets WHERE target_type = 'user' AND id = item.owner_id)
		ELSE (SELECT content FROM approved_snapshots WHERE target_id = item.id)
	END AS approved_content,
	(SELECT content FROM moderation_targets WHERE target_type IN ('listing', 'news') AND id = item.parent_id) AS parent_content,
	(SELECT to_jsonb(managed_users) FROM managed_users WHERE id = item.owner_id) AS author,
	EXISTS (SELECT 1 FROM moderation_targets other WHERE other.text_fingerprint = item.text_fingerprint AND other.id <> item.id)
		AS has_duplicate_text,
	EXISTS (SELECT 1 FROM users WHERE phone = item.content ->> 'contactPhone' AND id <> item.owner_id)
		OR EXISTS (SELECT 1 FROM listings WHERE contact_phone = item.content ->> 'contactPhone' AND owner_id <> item.owner_id)
		AS has_shared_phone,
	item.owner_id <> ? OR ? AS can_decide`

// pendingCondition matches the queue as "item". It leaves out hidden accounts and ignores blocks, hence the guest viewer.
var pendingCondition = gorm.Expr("item.status = 'pending' AND item.taken_down_at IS NULL AND ?",
	model.BuildVisibleUserCondition("item.owner_id", model.Viewer{}))

func selectPending(db *gorm.DB) *gorm.DB {
	return db.Table("moderation_targets AS item").Where(pendingCondition)
}

// QueueFilter selects pending content. Nil fields match everything.
type QueueFilter struct {
	TargetType *model.TargetType
	OwnerID    *uuid.UUID
}

// ListQueue returns the pending content that matches filter, oldest first.
func (s *Service) ListQueue(ctx context.Context, moderatorID uuid.UUID, filter QueueFilter, cursor *string) (database.Page[QueueItem], error) {
	query := selectPending(s.DB.WithContext(ctx)).Select(queueColumns, moderatorID, audit.BuildSoleModeratorCondition(moderatorID))
	if filter.TargetType != nil {
		query = query.Where("item.target_type = ?", *filter.TargetType)
	}
	if filter.OwnerID != nil {
		query = query.Where("item.owner_id = ?", *filter.OwnerID)
	}
	order := database.Order{TimeColumn: "item.submitted_at", IDColumn: "item.id", Ascending: true}
	page, err := database.FindPage(query, order, cursor, func(item QueueItem) database.Cursor {
		return database.Cursor{Time: item.SubmittedAt, ID: item.ID}
	})
	if err != nil {
		return page, err
	}

	keywords, err := s.listNormalizedKeywords(ctx)
	if err != nil {
		return page, err
	}
	for index, item := range page.Items {
		content := item.Content.Data
		page.Items[index].KeywordMatches = findKeywordMatches(keywords, lo.FromPtr(content.Title), lo.FromPtr(content.Text))
	}
	return page, nil
}

// GetCounts counts the pending content per type and the targets with an open report.
func (s *Service) GetCounts(ctx context.Context) (Counts, error) {
	var counts Counts
	err := s.DB.WithContext(ctx).Raw(`SELECT ? AS listing, ? AS news, ? AS comment, ? AS product, ? AS profile,
		(SELECT count(DISTINCT target_id) FROM reports WHERE state = 'open') AS reported_targets`,
		buildPendingCount(model.TargetListing), buildPendingCount(model.TargetNews), buildPendingCount(model.TargetComment),
		buildPendingCount(model.TargetProduct), buildPendingCount(model.TargetProfile)).Find(&counts).Error
	if err != nil {
		return counts, fmt.Errorf("count pending content: %w", err)
	}
	return counts, nil
}

// buildPendingCount writes targetType, which must be a constant, as a literal. The planner then reduces the view
// to one table's index, which takes half the time of one pass over the view with a filter per type.
func buildPendingCount(targetType model.TargetType) clause.Expr {
	return gorm.Expr("(SELECT count(*) FROM moderation_targets AS item WHERE item.target_type = '"+string(targetType)+"' AND ?)",
		pendingCondition)
}
