// Package address manages each user's private delivery addresses.
package address

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/core"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/idempotency"
	"zhenhao/server/internal/model"
)

// Config holds the operator's settings for addresses.
type Config struct {
	MaxCountPerUser int `env:"ADDRESSES_PER_USER" envDefault:"20"`
}

// Service reads and edits addresses.
type Service struct {
	core.Core
	config Config
}

// NewService returns the address service.
func NewService(c core.Core, config Config) *Service {
	return &Service{Core: c, config: config}
}

// ListAddresses returns all of viewer's addresses, most recently saved first.
func (s *Service) ListAddresses(ctx context.Context, viewer model.Viewer) ([]model.Address, error) {
	var addresses []model.Address
	if err := s.queryOwn(ctx, viewer).Order("updated_at DESC, id DESC").Find(&addresses).Error; err != nil {
		return nil, fmt.Errorf("list addresses: %w", err)
	}
	return addresses, nil
}

// CreateAddress adds an address for viewer.
func (s *Service) CreateAddress(ctx context.Context, viewer model.Viewer, in Input) (model.Address, error) {
	now := s.Clock.Now()
	id, err := idempotency.Create(ctx, s.DB, viewer.ID, now, func(tx *gorm.DB, id uuid.UUID) error {
		address := model.Address{ID: id, UserID: viewer.ID, CreatedAt: now, UpdatedAt: now}
		if err := in.applyTo(&address); err != nil {
			return err
		}
		if err := s.checkCapacity(tx, viewer); err != nil {
			return err
		}
		return tx.Create(&address).Error
	})
	if err != nil {
		return model.Address{}, err
	}
	return s.loadAddress(ctx, viewer, id)
}

// UpdateAddress replaces one of viewer's addresses.
func (s *Service) UpdateAddress(ctx context.Context, viewer model.Viewer, id uuid.UUID, in Input) (model.Address, error) {
	address := model.Address{UpdatedAt: s.Clock.Now()}
	if err := in.applyTo(&address); err != nil {
		return model.Address{}, err
	}
	err := s.queryOwn(ctx, viewer).Where("id = ?", id).
		Select("contact_name", "phone", "detail", "lat", "lng", "updated_at").Updates(&address).Error
	if err != nil {
		return model.Address{}, fmt.Errorf("update address %s: %w", id, err)
	}
	return s.loadAddress(ctx, viewer, id)
}

// DeleteAddress removes one of viewer's addresses. Orders keep their own snapshot of it.
func (s *Service) DeleteAddress(ctx context.Context, viewer model.Viewer, id uuid.UUID) error {
	result := s.queryOwn(ctx, viewer).Delete(&model.Address{}, "id = ?", id)
	if result.Error != nil {
		return fmt.Errorf("delete address %s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return errNotFound
	}
	return nil
}

// checkCapacity locks viewer's row, so that simultaneous creates cannot exceed the limit.
func (s *Service) checkCapacity(tx *gorm.DB, viewer model.Viewer) error {
	if err := tx.Exec("SELECT 1 FROM users WHERE id = ? FOR NO KEY UPDATE", viewer.ID).Error; err != nil {
		return fmt.Errorf("lock user %s: %w", viewer.ID, err)
	}
	var addressCount int64
	if err := tx.Model(&model.Address{}).Where("user_id = ?", viewer.ID).Count(&addressCount).Error; err != nil {
		return fmt.Errorf("count addresses: %w", err)
	}
	if int(addressCount) >= s.config.MaxCountPerUser {
		return newLimitError(s.config.MaxCountPerUser)
	}
	return nil
}

func (s *Service) loadAddress(ctx context.Context, viewer model.Viewer, id uuid.UUID) (model.Address, error) {
	var address model.Address
	err := s.queryOwn(ctx, viewer).Take(&address, "id = ?", id).Error
	return address, database.ReplaceNotFound(err, errNotFound)
}

func (s *Service) queryOwn(ctx context.Context, viewer model.Viewer) *gorm.DB {
	return s.DB.WithContext(ctx).Model(&model.Address{}).Where("user_id = ?", viewer.ID)
}
