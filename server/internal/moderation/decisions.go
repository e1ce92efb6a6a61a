package moderation

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/model"
)

// Decision approves or rejects the version of pending content that a moderator saw.
type Decision struct {
	TargetType     model.TargetType
	TargetID       uuid.UUID
	ContentVersion int
	IsApproved     bool
	// Reason is required for a rejection and ignored for an approval.
	Reason string
}

// DecideContent applies decision. It returns a 409 error when the content was edited or decided meanwhile.
func (s *Service) DecideContent(ctx context.Context, moderatorID uuid.UUID, decision Decision) (model.ModerationTarget, error) {
	return s.runTargetAction(ctx, moderatorID, decision.TargetType, decision.TargetID, func(a action) error {
		if decision.IsApproved {
			return a.approveContent(decision)
		}
		return a.rejectContent(decision)
	})
}

// CommentVersion names the version of a comment that a moderator saw.
type CommentVersion struct {
	ID             uuid.UUID
	ContentVersion int
}

// BulkResult splits the comments of a bulk approval by outcome.
type BulkResult struct {
	ApprovedIDs []uuid.UUID
	SkippedIDs  []uuid.UUID
}

// ApproveComments approves each comment in its own transaction and skips those that DecideContent would refuse.
func (s *Service) ApproveComments(ctx context.Context, moderatorID uuid.UUID, comments []CommentVersion) (BulkResult, error) {
	result := BulkResult{ApprovedIDs: []uuid.UUID{}, SkippedIDs: []uuid.UUID{}}
	for _, comment := range comments {
		err := s.runAction(ctx, moderatorID, func(a action) error {
			return a.approveContent(Decision{TargetType: model.TargetComment, TargetID: comment.ID, ContentVersion: comment.ContentVersion})
		})
		switch _, isRefusal := errors.AsType[*apperror.Error](err); {
		case err == nil:
			result.ApprovedIDs = append(result.ApprovedIDs, comment.ID)
		case isRefusal:
			result.SkippedIDs = append(result.SkippedIDs, comment.ID)
		default:
			return BulkResult{}, err
		}
	}
	return result, nil
}

func (a action) approveContent(decision Decision) error {
	target, err := a.lockPendingTarget(decision)
	if err != nil {
		return err
	}
	snapshot := model.ApprovedSnapshot{TargetID: target.ID, OwnerID: target.OwnerID, Content: target.Content}
	if err := a.tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&snapshot).Error; err != nil {
		return fmt.Errorf("store approved snapshot of %s: %w", target.ID, err)
	}
	return a.applyTransition(target, transition{
		action:  model.AuditApprove,
		columns: map[string]any{"status": model.StatusApproved, "updated_at": a.now},
	})
}

func (a action) rejectContent(decision Decision) error {
	reason, err := cleanReason(decision.Reason)
	if err != nil {
		return err
	}
	target, err := a.lockPendingTarget(decision)
	if err != nil {
		return err
	}
	return a.applyTransition(target, transition{
		action:  model.AuditReject,
		columns: map[string]any{"status": model.StatusRejected, "reject_reason": reason, "updated_at": a.now},
		reason:  reason,
	})
}

func (a action) lockPendingTarget(decision Decision) (model.ModerationTarget, error) {
	target, err := a.lockTarget(decision.TargetType, decision.TargetID)
	switch {
	case err != nil:
		return target, err
	case target.TakenDownAt != nil:
		return target, errAlreadyTakenDown
	case target.Status != model.StatusPending:
		return target, errAlreadyDecided
	case target.ContentVersion != decision.ContentVersion:
		return target, errStaleVersion
	}
	return target, nil
}

// deleteOrphanedSnapshots removes the approved snapshots of content that its owner deleted.
func (s *Service) deleteOrphanedSnapshots(ctx context.Context) error {
	return s.DB.WithContext(ctx).
		Where("NOT EXISTS (SELECT 1 FROM moderation_targets WHERE moderation_targets.id = approved_snapshots.target_id)").
		Delete(&model.ApprovedSnapshot{}).Error
}
