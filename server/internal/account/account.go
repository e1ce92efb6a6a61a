package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/model"
	"zhenhao/server/internal/realtime"
	"zhenhao/server/internal/terms"
)

// Account is a user as shown to that user.
type Account struct {
	model.User
	BlockedUserIDs []uuid.UUID
	// ProfileChange is nil unless a change is pending or was rejected.
	ProfileChange *model.ProfileChange
}

// GetAccount returns the account of userID.
func (s *Service) GetAccount(ctx context.Context, userID uuid.UUID) (Account, error) {
	return loadAccount(s.DB.WithContext(ctx), userID)
}

// AcceptTerms records that userID accepted version. Repeating it keeps the first time.
func (s *Service) AcceptTerms(ctx context.Context, userID uuid.UUID, version string) (Account, error) {
	if version != terms.CurrentVersion {
		return Account{}, errTermsVersionStale
	}
	return s.updateAccount(ctx, userID, func(tx *gorm.DB) error {
		return tx.Model(&model.User{}).Where("id = ? AND terms_version IS DISTINCT FROM ?", userID, version).
			Updates(map[string]any{"terms_version": version, "terms_accepted_at": s.Clock.Now()}).Error
	})
}

// updateAccount runs update in a transaction, notifies the user's devices and returns the updated account.
func (s *Service) updateAccount(ctx context.Context, userID uuid.UUID, update func(tx *gorm.DB) error) (Account, error) {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := update(tx); err != nil {
			return err
		}
		return publishAccountChange(tx, userID)
	})
	if err != nil {
		return Account{}, err
	}
	return s.GetAccount(ctx, userID)
}

// publishAccountChange makes the user's devices refetch the account, and closes the sockets of ended sessions.
func publishAccountChange(tx *gorm.DB, userID uuid.UUID) error {
	return realtime.PublishToUser(tx, realtime.TopicAccount, userID, userID)
}

func loadAccount(db *gorm.DB, userID uuid.UUID) (Account, error) {
	account := Account{BlockedUserIDs: []uuid.UUID{}}
	if err := db.Take(&account.User, "id = ?", userID).Error; err != nil {
		return Account{}, fmt.Errorf("load user %s: %w", userID, err)
	}
	if err := db.Model(&model.Block{}).Where("blocker_id = ?", userID).Pluck("blocked_id", &account.BlockedUserIDs).Error; err != nil {
		return Account{}, fmt.Errorf("load blocks of user %s: %w", userID, err)
	}
	var change model.ProfileChange
	result := db.Find(&change, "owner_id = ? AND status <> ?", userID, model.StatusApproved)
	if result.RowsAffected > 0 {
		account.ProfileChange = &change
	}
	return account, result.Error
}
