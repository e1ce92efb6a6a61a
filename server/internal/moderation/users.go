package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
)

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

// lockUser returns a user that no other transaction can change until the action commits.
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
