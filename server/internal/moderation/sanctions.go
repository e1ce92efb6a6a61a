package moderation

import (
	"context"

	"github.com/google/uuid"

	"zhenhao/server/internal/account"
	"zhenhao/server/internal/audit"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/order"
)

// SuspendUser hides a user's content and refuses their writes until LiftSuspension. Repeating it succeeds.
func (s *Service) SuspendUser(ctx context.Context, moderatorID, userID uuid.UUID, reason string) (model.ManagedUser, error) {
	return s.runUserAction(ctx, moderatorID, userID, func(a action) error { return a.suspendUser(userID, reason) })
}

func (a action) suspendUser(userID uuid.UUID, reason string) error {
	reason, err := cleanReason(reason)
	if err != nil {
		return err
	}
	user, err := a.lockUser(userID)
	switch {
	case err != nil:
		return err
	case user.SuspendedAt != nil:
		return nil
	case user.HasRole(model.RoleModerator):
		return errModeratorSuspension
	}
	if err := a.updateUser(userID, map[string]any{"suspended_at": a.now, "suspension_reason": reason}); err != nil {
		return err
	}
	if err := order.ReleaseOrdersOfRoles(a.tx, userID, a.now, model.RoleRider, model.RoleMerchant); err != nil {
		return err
	}
	if err := a.recordUserEntry(model.AuditSuspend, user, reason); err != nil {
		return err
	}
	if err := a.notifyAccountChange(userID, titleSuspended, bodyReason.Format(reason)); err != nil {
		return err
	}
	return a.closeReports(userID, model.OutcomeSuspended)
}

// LiftSuspension reverses SuspendUser. Repeating it succeeds.
func (s *Service) LiftSuspension(ctx context.Context, moderatorID, userID uuid.UUID) (model.ManagedUser, error) {
	return s.runUserAction(ctx, moderatorID, userID, func(a action) error {
		user, err := a.lockUser(userID)
		if err != nil || user.SuspendedAt == nil {
			return err
		}
		if err := a.updateUser(userID, map[string]any{"suspended_at": nil, "suspension_reason": nil}); err != nil {
			return err
		}
		if err := a.recordUserEntry(model.AuditLiftSuspension, user, ""); err != nil {
			return err
		}
		return a.notifyAccountChange(userID, titleSuspensionLifted, bodySuspensionLifted)
	})
}

// ResetProfile gives a user the default nickname and no avatar, and discards their submitted profile change.
func (s *Service) ResetProfile(ctx context.Context, moderatorID, userID uuid.UUID, reason string) (model.ManagedUser, error) {
	return s.runUserAction(ctx, moderatorID, userID, func(a action) error { return a.resetProfile(userID, reason) })
}

func (a action) resetProfile(userID uuid.UUID, reason string) error {
	reason, err := cleanReason(reason)
	if err != nil {
		return err
	}
	if err := audit.RequireImpartial(a.tx, a.moderatorID, userID); err != nil {
		return err
	}
	user, err := a.lockUser(userID)
	if err != nil {
		return err
	}
	if err := account.ResetProfile(a.tx, userID, a.now); err != nil {
		return err
	}
	if err := a.recordUserEntry(model.AuditResetProfile, user, reason); err != nil {
		return err
	}
	if err := a.notifyAccountChange(userID, titleProfileReset, bodyReason.Format(reason)); err != nil {
		return err
	}
	return a.closeReports(userID, model.OutcomeProfileReset)
}

func (a action) recordUserEntry(auditAction model.AuditAction, user model.User, reason string) error {
	return a.recordEntry(audit.Entry{
		Action: auditAction, SubjectID: user.ID, TargetType: model.TargetUser, TargetID: user.ID, Summary: user.Nickname, Reason: reason,
	})
}
