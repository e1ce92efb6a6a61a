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
)

// CreateItem adds an item to the menu of viewer's store.
func (s *Service) CreateItem(ctx context.Context, viewer model.Viewer, storeID uuid.UUID, in ItemInput) (model.MenuItem, error) {
	now := s.Clock.Now()
	id, err := idempotency.Create(ctx, s.DB, viewer.ID, now, func(tx *gorm.DB, id uuid.UUID) error {
		store, err := lockOwnStore(tx, viewer, storeID)
		if err != nil {
			return err
		}
		item := model.MenuItem{ID: id, StoreID: storeID, Available: true, CreatedAt: now, UpdatedAt: now}
		if err := in.applyTo(&item); err != nil {
			return err
		}
		if err := s.checkMenuCapacity(tx, storeID); err != nil {
			return err
		}
		if err := tx.Create(&item).Error; err != nil {
			return fmt.Errorf("create item in store %s: %w", storeID, err)
		}
		if err := setItemImage(tx, viewer, item); err != nil {
			return err
		}
		return publishStoreChange(tx, store)
	})
	if err != nil {
		return model.MenuItem{}, err
	}
	return loadItem(s.DB.WithContext(ctx), id)
}

// UpdateItem replaces an item on the menu of viewer's store.
func (s *Service) UpdateItem(ctx context.Context, viewer model.Viewer, id uuid.UUID, in ItemInput) (model.MenuItem, error) {
	return s.editItem(ctx, viewer, id, func(tx *gorm.DB, item *model.MenuItem) error {
		if err := in.applyTo(item); err != nil {
			return err
		}
		if err := tx.Select("*").Updates(item).Error; err != nil {
			return fmt.Errorf("update item %s: %w", id, err)
		}
		return setItemImage(tx, viewer, *item)
	})
}

// SetItemAvailability marks an item as available or sold out.
func (s *Service) SetItemAvailability(ctx context.Context, viewer model.Viewer, id uuid.UUID, isAvailable bool) (model.MenuItem, error) {
	return s.editItem(ctx, viewer, id, func(tx *gorm.DB, item *model.MenuItem) error {
		item.Available = isAvailable
		return tx.Model(item).Update("available", isAvailable).Error
	})
}

// DeleteItem removes an item from the menu. Orders keep their own snapshot of it.
func (s *Service) DeleteItem(ctx context.Context, viewer model.Viewer, id uuid.UUID) error {
	_, err := s.editItem(ctx, viewer, id, func(tx *gorm.DB, item *model.MenuItem) error {
		if err := tx.Delete(item).Error; err != nil {
			return fmt.Errorf("delete item %s: %w", id, err)
		}
		return media.DeleteReferences(tx, model.TargetMenuItem, id)
	})
	return err
}

// editItem runs edit under the lock of the item's store and returns the edited item.
func (s *Service) editItem(
	ctx context.Context, viewer model.Viewer, id uuid.UUID, edit func(tx *gorm.DB, item *model.MenuItem) error,
) (model.MenuItem, error) {
	item, err := loadItem(s.DB.WithContext(ctx), id)
	if err != nil {
		return model.MenuItem{}, err
	}
	err = s.editStore(ctx, viewer, item.StoreID, func(tx *gorm.DB, _ model.Store) error {
		// The item may have changed while this transaction waited for the lock.
		if item, err = loadItem(tx, id); err != nil {
			return err
		}
		return edit(tx, &item)
	})
	return item, err
}

func (s *Service) checkMenuCapacity(tx *gorm.DB, storeID uuid.UUID) error {
	var itemCount int64
	if err := tx.Model(&model.MenuItem{}).Where("store_id = ?", storeID).Count(&itemCount).Error; err != nil {
		return fmt.Errorf("count items of store %s: %w", storeID, err)
	}
	if int(itemCount) >= s.config.MaxMenuItemCount {
		return newMenuFullError(s.config.MaxMenuItemCount)
	}
	return nil
}

func loadItem(db *gorm.DB, id uuid.UUID) (model.MenuItem, error) {
	var item model.MenuItem
	err := db.Take(&item, "id = ?", id).Error
	return item, database.ReplaceNotFound(err, errItemNotFound)
}

func setItemImage(tx *gorm.DB, owner model.Viewer, item model.MenuItem) error {
	return media.SetOptionalReference(tx, owner.ID, model.TargetMenuItem, item.ID, "imageUrl", item.ImageURL)
}
