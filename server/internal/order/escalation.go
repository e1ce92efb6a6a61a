package order

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zhenhao/server/internal/audit"
	"zhenhao/server/internal/model"
)

// EscalateOrder sends an overdue order to the moderators.
func (s *Service) EscalateOrder(ctx context.Context, viewer model.Viewer, orderID uuid.UUID) (View, error) {
	return s.runAction(ctx, viewer, orderID, []Action{ActionEscalate}, func(c change, _ Action) error {
		c.order.EscalatedAt = &c.now
		return c.notifyStore(titleEscalated)
	})
}

// DismissEscalation leaves the order open. The customer can escalate again after escalationDelay.
func (s *Service) DismissEscalation(ctx context.Context, viewer model.Viewer, orderID uuid.UUID) (View, error) {
	return s.runAction(ctx, viewer, orderID, []Action{ActionDismissEscalation}, func(c change, _ Action) error {
		if err := c.recordModeration(viewer, model.AuditDismissOrderCase, nil); err != nil {
			return err
		}
		c.order.EscalatedAt, c.order.EscalatableAt = nil, c.now.Add(escalationDelay)
		return c.notifyCustomer(titleEscalationDismissed)
	})
}

// recordModeration writes the audit entry of a moderator's action, and refuses a moderator's own case.
func (c change) recordModeration(viewer model.Viewer, action model.AuditAction, reason *string) error {
	if err := audit.RequireImpartial(c.tx, viewer.ID, getPartyIDs(c.order)...); err != nil {
		return err
	}
	return audit.Record(c.tx, c.now, audit.Entry{
		ModeratorID: viewer.ID,
		Action:      action,
		SubjectID:   lo.FromPtr(c.order.UserID),
		TargetType:  model.TargetOrder,
		TargetID:    c.order.ID,
		Summary:     formatOrderLabel(c.order),
		Reason:      lo.FromPtr(reason),
	})
}
