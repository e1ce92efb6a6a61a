package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/account"
	"zhenhao/server/internal/audit"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/listing"
	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/news"
	"zhenhao/server/internal/product"
	"zhenhao/server/internal/realtime"
)

// targetKind describes one branch of the moderation_targets view.
type targetKind struct {
	table string
	// noun names the kind in notifications.
	noun  locale.Text
	topic realtime.Topic
	// applyModeration lets the owning domain update what it derives from status and taken_down_at. It may be nil.
	applyModeration func(tx *gorm.DB, targetType model.TargetType, id uuid.UUID, now time.Time) error
}

var targetKinds = map[model.TargetType]targetKind{
	model.TargetListing: {"listings", locale.Text{Chinese: "信息", English: "listing"}, realtime.TopicListing, listing.ApplyModeration},
	model.TargetProduct: {"products", locale.Text{Chinese: "产品", English: "product"}, realtime.TopicProduct, product.ApplyModeration},
	model.TargetNews:    {"news_posts", locale.Text{Chinese: "动态", English: "post"}, realtime.TopicNews, news.ApplyModeration},
	model.TargetComment: {"comments", locale.Text{Chinese: "评论", English: "comment"}, realtime.TopicNews, news.ApplyModeration},
	model.TargetProfile: {"profile_changes", locale.Text{Chinese: "个人资料", English: "profile"}, realtime.TopicProfile, account.ApplyModeration},
	model.TargetStore:   {"stores", locale.Text{Chinese: "店铺", English: "store"}, realtime.TopicStore, nil},
	model.TargetUser:    {"users", locale.Text{Chinese: "用户", English: "user"}, realtime.TopicAccount, nil},
}

// selectTargets reads the columns of model.ModerationTarget, which leaves out the costly text_fingerprint.
func selectTargets(db *gorm.DB) *gorm.DB {
	return db.Table("moderation_targets").
		Select("target_type, id, owner_id, parent_id, status, content_version, submitted_at, published_at, taken_down_at, content")
}

func findTarget(db *gorm.DB, targetType model.TargetType, id uuid.UUID) (model.ModerationTarget, error) {
	var target model.ModerationTarget
	err := selectTargets(db).Where("target_type = ? AND id = ?", targetType, id).Take(&target).Error
	return target, database.ReplaceNotFound(err, errTargetNotFound)
}

// lockTarget returns a target that no other transaction can edit or decide until the action commits.
// It refuses the moderator's own content while another moderator exists.
func (a action) lockTarget(targetType model.TargetType, id uuid.UUID) (model.ModerationTarget, error) {
	var lockedIDs []uuid.UUID
	err := a.tx.Table(targetKinds[targetType].table).Clauses(database.ForNoKeyUpdate).
		Where("id = ?", id).Pluck("id", &lockedIDs).Error
	if err != nil {
		return model.ModerationTarget{}, fmt.Errorf("lock %s %s: %w", targetType, id, err)
	}
	target, err := findTarget(a.tx, targetType, id)
	if err != nil {
		return target, err
	}
	return target, audit.RequireImpartial(a.tx, a.moderatorID, target.OwnerID)
}

// transition is a change to a target's status or takedown, with the reason that its owner is given.
type transition struct {
	action  model.AuditAction
	columns map[string]any
	reason  string
}

// applyTransition is the only place where moderation changes content. target must come from lockTarget.
func (a action) applyTransition(target model.ModerationTarget, change transition) error {
	kind := targetKinds[target.TargetType]
	if err := a.tx.Table(kind.table).Where("id = ?", target.ID).Updates(change.columns).Error; err != nil {
		return fmt.Errorf("%s %s %s: %w", change.action, target.TargetType, target.ID, err)
	}
	if kind.applyModeration != nil {
		if err := kind.applyModeration(a.tx, target.TargetType, target.ID, a.now); err != nil {
			return err
		}
	}
	err := a.recordEntry(audit.Entry{
		Action:     change.action,
		SubjectID:  target.OwnerID,
		TargetType: target.TargetType,
		TargetID:   target.ID,
		Summary:    target.Content.Data.GetExcerpt(),
		Reason:     change.reason,
	})
	if err != nil {
		return err
	}
	if err := a.notifyOwner(target, change); err != nil {
		return err
	}
	return realtime.PublishToUser(a.tx, kind.topic, target.ID, target.OwnerID)
}

// runTargetAction runs perform and returns the target as perform left it.
func (s *Service) runTargetAction(
	ctx context.Context, moderatorID uuid.UUID, targetType model.TargetType, id uuid.UUID, perform func(action) error,
) (model.ModerationTarget, error) {
	var target model.ModerationTarget
	err := s.runAction(ctx, moderatorID, func(a action) (err error) {
		if err := perform(a); err != nil {
			return err
		}
		target, err = findTarget(a.tx, targetType, id)
		return err
	})
	return target, err
}

// ListUserContent returns the content and store of userID in every state, newest first.
func (s *Service) ListUserContent(ctx context.Context, userID uuid.UUID, cursor *string) (database.Page[model.ModerationTarget], error) {
	query := selectTargets(s.DB.WithContext(ctx)).Where("owner_id = ? AND target_type NOT IN ('profile', 'user')", userID)
	return database.FindPage(query, database.Order{TimeColumn: "submitted_at", IDColumn: "id"}, cursor,
		func(target model.ModerationTarget) database.Cursor {
			return database.Cursor{Time: target.SubmittedAt, ID: target.ID}
		})
}
