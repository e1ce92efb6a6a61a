package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"zhenhao/server/internal/audit"
	"zhenhao/server/internal/input"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/order"
)

// GrantRole gives userID a role. Repeating it succeeds.
func (s *Service) GrantRole(ctx context.Context, moderatorID, userID uuid.UUID, role model.Role) (model.ManagedUser, error) {
	return s.runUserAction(ctx, moderatorID, userID, func(a action) error { return a.grantRole(userID, role) })
}

// GrantRoleByPhone grants a role from the command line, creating the account if phone has none.
func (s *Service) GrantRoleByPhone(ctx context.Context, phone string, role model.Role) error {
	var validator input.Validator
	phone = validator.CleanMobilePhone("phone", phone)
	if err := validator.Err(); err != nil {
		return err
	}
	return s.runAction(ctx, uuid.Nil, func(a action) error {
		if err := a.tx.Clauses(clause.OnConflict{DoNothing: true}).Create(new(model.NewUser(phone, a.now))).Error; err != nil {
			return fmt.Errorf("create user: %w", err)
		}
		var user model.User
		if err := a.tx.Take(&user, "phone = ?", phone).Error; err != nil {
			return fmt.Errorf("find user by phone: %w", err)
		}
		return a.grantRole(user.ID, role)
	})
}

func (a action) grantRole(userID uuid.UUID, role model.Role) error {
	user, err := a.lockUser(userID)
	if err != nil || user.HasRole(role) {
		return err
	}
	roleName, isKnown := roleNames[role]
	if !isKnown {
		return errUnknownRole
	}
	if err := a.updateUser(userID, map[string]any{"roles": append(user.Roles, string(role))}); err != nil {
		return err
	}
	if err := a.recordEntry(audit.Entry{Action: model.AuditGrantRole, SubjectID: userID, Summary: string(role)}); err != nil {
		return err
	}
	return a.notifyAccountChange(userID, insertNoun(titleRoleGranted, roleName), bodyRoleGranted)
}

// RevokeRole takes a role from userID, unless they are the last moderator. Repeating it succeeds.
func (s *Service) RevokeRole(ctx context.Context, moderatorID, userID uuid.UUID, role model.Role) (model.ManagedUser, error) {
	if role == model.RoleResident {
		return model.ManagedUser{}, errResidentRole
	}
	return s.runUserAction(ctx, moderatorID, userID, func(a action) error {
		if role == model.RoleModerator {
			if err := audit.RequireRemainingModerator(a.tx, userID); err != nil {
				return err
			}
		}
		user, err := a.lockUser(userID)
		if err != nil || !user.HasRole(role) {
			return err
		}
		if err := a.updateUser(userID, map[string]any{"roles": lo.Without(user.Roles, string(role))}); err != nil {
			return err
		}
		if err := order.ReleaseOrdersOfRoles(a.tx, userID, a.now, role); err != nil {
			return err
		}
		if err := a.recordEntry(audit.Entry{Action: model.AuditRevokeRole, SubjectID: userID, Summary: string(role)}); err != nil {
			return err
		}
		return a.notifyAccountChange(userID, insertNoun(titleRoleRevoked, roleNames[role]), bodyRoleRevoked)
	})
}
