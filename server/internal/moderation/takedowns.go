package moderation

import (
	"context"

	"github.com/google/uuid"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
)

// TakeDownTarget hides content or a store and resolves its open reports.
// Content that is pending or closed qualifies too once it has been public, so that an edit does not evade a takedown.
func (s *Service) TakeDownTarget(
	ctx context.Context, moderatorID uuid.UUID, targetType model.TargetType, id uuid.UUID, reason string,
) (model.ModerationTarget, error) {
	return s.runTargetAction(ctx, moderatorID, targetType, id, func(a action) error {
		return a.takeDownTarget(targetType, id, reason)
	})
}

func (a action) takeDownTarget(targetType model.TargetType, id uuid.UUID, reason string) error {
	reason, err := cleanReason(reason)
	if err != nil {
		return err
	}
	target, err := a.lockTarget(targetType, id)
	switch {
	case err != nil:
		return err
	case target.TakenDownAt != nil:
		return errAlreadyTakenDown
	case target.PublishedAt == nil:
		return errNeverPublished
	}
	change := transition{action: model.AuditTakeDown, columns: map[string]any{"taken_down_at": a.now}, reason: reason}
	if err := a.applyTransition(target, change); err != nil {
		return err
	}
	return a.closeReports(id, model.OutcomeTakenDown)
}

// RestoreTarget reverses a takedown. The target returns to the status that it had.
func (s *Service) RestoreTarget(ctx context.Context, moderatorID uuid.UUID, targetType model.TargetType, id uuid.UUID) (model.ModerationTarget, error) {
	return s.runTargetAction(ctx, moderatorID, targetType, id, func(a action) error {
		target, err := a.lockTarget(targetType, id)
		if err != nil {
			return err
		}
		if target.TakenDownAt == nil {
			return errNotTakenDown
		}
		return a.applyTransition(target, transition{action: model.AuditRestore, columns: map[string]any{"taken_down_at": nil}})
	})
}

// ListTakedowns returns the targets that are taken down, latest takedown first.
func (s *Service) ListTakedowns(ctx context.Context, cursor *string) (database.Page[model.ModerationTarget], error) {
	query := selectTargets(s.DB.WithContext(ctx)).Where("taken_down_at IS NOT NULL")
	return database.FindPage(query, database.Order{TimeColumn: "taken_down_at", IDColumn: "id"}, cursor,
		func(target model.ModerationTarget) database.Cursor {
			return database.Cursor{Time: *target.TakenDownAt, ID: target.ID}
		})
}
