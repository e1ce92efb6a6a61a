package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/input"
	"zhenhao/server/internal/model"
)

// UserFilter selects users. Zero fields match everyone.
type UserFilter struct {
	// Query is part of a phone number or of a nickname.
	Query       string
	Role        model.Role
	IsSuspended *bool
}

// SearchUsers returns the users that match filter, newest first.
func (s *Service) SearchUsers(ctx context.Context, filter UserFilter, cursor *string) (database.Page[model.ManagedUser], error) {
	db := s.DB.WithContext(ctx)
	query := db.Model(&model.ManagedUser{})
	if text := input.TrimText(filter.Query); text != "" {
		matches := db.Where("nickname ILIKE ?", input.BuildContainsPattern(text))
		if digits := input.NormalizePhone(text); digits != "" {
			matches = matches.Or("phone LIKE ?", input.BuildContainsPattern(digits))
		}
		query = query.Where(matches)
	}
	if filter.Role != "" {
		query = query.Where("? = ANY (roles)", filter.Role)
	}
	if filter.IsSuspended != nil {
		query = query.Where("(suspended_at IS NOT NULL) = ?", *filter.IsSuspended)
	}
	return database.FindPage(query, database.Order{TimeColumn: "created_at", IDColumn: "id"}, cursor,
		func(user model.ManagedUser) database.Cursor {
			return database.Cursor{Time: user.CreatedAt, ID: user.ID}
		})
}

// GetUser returns a user with their moderation record.
func (s *Service) GetUser(ctx context.Context, id uuid.UUID) (model.ManagedUser, error) {
	return findManagedUser(s.DB.WithContext(ctx), id)
}

func findManagedUser(db *gorm.DB, id uuid.UUID) (model.ManagedUser, error) {
	var user model.ManagedUser
	err := db.Take(&user, "id = ?", id).Error
	return user, database.ReplaceNotFound(err, errUserNotFound)
}

// runUserAction runs perform and returns the user as perform left them.
func (s *Service) runUserAction(ctx context.Context, moderatorID, userID uuid.UUID, perform func(action) error) (model.ManagedUser, error) {
	var user model.ManagedUser
	err := s.runAction(ctx, moderatorID, func(a action) (err error) {
		if err := perform(a); err != nil {
			return err
		}
		user, err = findManagedUser(a.tx, userID)
		return err
	})
	return user, err
}

// lockUser returns a user whom nobody else can change until the action commits.
func (a action) lockUser(id uuid.UUID) (model.User, error) {
	var user model.User
	err := a.tx.Clauses(database.ForNoKeyUpdate).Take(&user, "id = ?", id).Error
	return user, database.ReplaceNotFound(err, errUserNotFound)
}

func (a action) updateUser(id uuid.UUID, columns map[string]any) error {
	if err := a.tx.Model(&model.User{}).Where("id = ?", id).Updates(columns).Error; err != nil {
		return fmt.Errorf("update user %s: %w", id, err)
	}
	return nil
}
