package foodstore

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
)

// Detail is a store with its owner's public profile and its whole menu.
type Detail struct {
	model.Store
	OwnerNickname  string
	OwnerAvatarURL *string
	Items          []model.MenuItem `gorm:"-"`
}

// GetStore returns a public store. Its owner and moderators also get one that is not public.
func (s *Service) GetStore(ctx context.Context, viewer model.Viewer, id uuid.UUID) (Detail, error) {
	detail, err := s.loadDetail(ctx, model.ScopePublicStores(viewer), scopeID(id))
	switch {
	case !errors.Is(err, errStoreNotFound) || viewer.IsGuest():
		return detail, err
	case viewer.HasRole(model.RoleModerator):
		return s.loadDetail(ctx, scopeID(id))
	default:
		return s.loadDetail(ctx, scopeID(id), scopeOwner(viewer))
	}
}

// FindOwnStore returns viewer's store, and false if viewer has not created one.
func (s *Service) FindOwnStore(ctx context.Context, viewer model.Viewer) (Detail, bool, error) {
	detail, err := s.loadDetail(ctx, scopeOwner(viewer))
	if errors.Is(err, errStoreNotFound) {
		return Detail{}, false, nil
	}
	return detail, err == nil, err
}

func (s *Service) loadDetail(ctx context.Context, scopes ...func(*gorm.DB) *gorm.DB) (Detail, error) {
	db := s.DB.WithContext(ctx)
	var detail Detail
	err := db.Table("stores").Scopes(scopes...).
		Select("stores.*, users.nickname AS owner_nickname, users.avatar_url AS owner_avatar_url").
		Joins("JOIN users ON users.id = stores.owner_id").
		Take(&detail).Error
	if err != nil {
		return Detail{}, database.ReplaceNotFound(err, errStoreNotFound)
	}
	if err := db.Order("is_set_meal DESC, id").Find(&detail.Items, "store_id = ?", detail.ID).Error; err != nil {
		return Detail{}, fmt.Errorf("load menu of store %s: %w", detail.ID, err)
	}
	return detail, nil
}

func scopeID(id uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB { return db.Where("stores.id = ?", id) }
}

func scopeOwner(viewer model.Viewer) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB { return db.Where("stores.owner_id = ?", viewer.ID) }
}
