package foodstore

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/idempotency"
	"zhenhao/server/internal/media"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/realtime"
)

// CreateStore creates viewer's only store.
func (s *Service) CreateStore(ctx context.Context, viewer model.Viewer, in StoreInput) (Detail, error) {
	now := s.Clock.Now()
	id, err := idempotency.Create(ctx, s.DB, viewer.ID, now, func(tx *gorm.DB, id uuid.UUID) error {
		store := model.Store{ID: id, OwnerID: viewer.ID, CreatedAt: now, UpdatedAt: now}
		if err := in.applyTo(&store); err != nil {
			return err
		}
		err := tx.Create(&store).Error
		if database.IsUniqueViolation(err) {
			return errStoreExists
		}
		if err != nil {
			return fmt.Errorf("create store: %w", err)
		}
		if err := setStoreImages(tx, store); err != nil {
			return err
		}
		return publishStoreChange(tx, store)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.loadDetail(ctx, scopeID(id))
}

// UpdateStore replaces the settings of viewer's store.
func (s *Service) UpdateStore(ctx context.Context, viewer model.Viewer, id uuid.UUID, in StoreInput) (Detail, error) {
	err := s.editStore(ctx, viewer, id, func(tx *gorm.DB, store model.Store) error {
		if err := in.applyTo(&store); err != nil {
			return err
		}
		if err := tx.Select("*").Updates(&store).Error; err != nil {
			return fmt.Errorf("update store %s: %w", id, err)
		}
		return setStoreImages(tx, store)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.loadDetail(ctx, scopeID(id))
}

// SetOpen opens or closes viewer's store.
func (s *Service) SetOpen(ctx context.Context, viewer model.Viewer, id uuid.UUID, isOpen bool) (Detail, error) {
	err := s.editStore(ctx, viewer, id, func(tx *gorm.DB, store model.Store) error {
		return tx.Model(&store).Update("open", isOpen).Error
	})
	if err != nil {
		return Detail{}, err
	}
	return s.loadDetail(ctx, scopeID(id))
}

// editStore runs edit in a transaction that holds the lock on viewer's store.
func (s *Service) editStore(
	ctx context.Context, viewer model.Viewer, id uuid.UUID, edit func(tx *gorm.DB, store model.Store) error,
) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		store, err := lockOwnStore(tx, viewer, id)
		if err != nil {
			return err
		}
		if err := edit(tx, store); err != nil {
			return err
		}
		return publishStoreChange(tx, store)
	})
}

// lockOwnStore serialises all edits of a store and its menu.
func lockOwnStore(tx *gorm.DB, viewer model.Viewer, id uuid.UUID) (model.Store, error) {
	var store model.Store
	if err := tx.Clauses(database.ForNoKeyUpdate).Take(&store, "id = ?", id).Error; err != nil {
		return model.Store{}, database.ReplaceNotFound(err, errStoreNotFound)
	}
	if store.OwnerID != viewer.ID {
		return model.Store{}, errNotOwner
	}
	return store, nil
}

func setStoreImages(tx *gorm.DB, store model.Store) error {
	if err := media.SetOptionalReference(tx, store.OwnerID, model.TargetStore, store.ID, "imageUrl", store.ImageURL); err != nil {
		return err
	}
	return media.SetOptionalReference(tx, store.OwnerID, model.TargetStore, store.ID, "licenseImageUrl", store.LicenseImageURL)
}

// publishStoreChange keeps the owner's other devices current.
func publishStoreChange(tx *gorm.DB, store model.Store) error {
	return realtime.PublishToUser(tx, realtime.TopicStore, store.ID, store.OwnerID)
}
