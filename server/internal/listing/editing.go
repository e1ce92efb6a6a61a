package listing

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/idempotency"
	"zhenhao/server/internal/media"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/realtime"
)

// resubmissionColumns are the columns that an edit resets. An edit keeps published_at, and so its position.
var resubmissionColumns = []string{"status", "content_version", "reject_reason", "submitted_at", "updated_at", "expires_at"}

// CreateListing stores a pending listing of viewer.
func (s *Service) CreateListing(ctx context.Context, viewer model.Viewer, submitted Input) (Detail, error) {
	listing, err := buildListing(submitted, s.Town.Areas)
	if err != nil {
		return Detail{}, err
	}
	now := s.GetStoredNow()
	id, err := idempotency.Create(ctx, s.DB, viewer.ID, now, func(tx *gorm.DB, id uuid.UUID) error {
		if err := s.creationQuota.Consume(tx, viewer.ID.String(), now); err != nil {
			return err
		}
		listing.Content = model.NewContent(id, viewer.ID, now)
		if err := tx.Create(&listing).Error; err != nil {
			return fmt.Errorf("insert listing: %w", err)
		}
		if len(listing.ImageURLs) > 0 {
			if err := setImageReferences(tx, listing); err != nil {
				return err
			}
		}
		return realtime.PublishToModerators(tx, id)
	})
	if err != nil {
		return Detail{}, err
	}
	if isRepeatedRequest := listing.ID != id; isRepeatedRequest {
		return s.findDetail(ctx, viewer, id)
	}
	// A new listing has no favorites and no products, so its detail needs no query.
	return Detail{Listing: listing, OwnerNickname: viewer.Nickname, OwnerAvatarURL: viewer.AvatarURL}, nil
}

// UpdateListing replaces version contentVersion of viewer's listing and returns it to the moderation queue.
func (s *Service) UpdateListing(
	ctx context.Context, viewer model.Viewer, id uuid.UUID, contentVersion int, submitted Input,
) (Detail, error) {
	edited, err := buildListing(submitted, s.Town.Areas)
	if err != nil {
		return Detail{}, err
	}
	return s.changeListing(ctx, viewer, id, func(tx *gorm.DB, current model.Listing) error {
		if current.ContentVersion != contentVersion {
			return errStaleVersion
		}
		if current.Category.IsIndustry() && !edited.Category.IsIndustry() {
			if err := requireNoProducts(tx, id); err != nil {
				return err
			}
		}
		edited.Content = model.NewContent(id, viewer.ID, s.Clock.Now())
		edited.ContentVersion = contentVersion + 1
		if err := tx.Select(slices.Concat(editableColumns, resubmissionColumns)).Updates(&edited).Error; err != nil {
			return fmt.Errorf("update listing %s: %w", id, err)
		}
		if edited.Category.IsIndustry() {
			if err := RefreshSearchText(tx, id); err != nil {
				return err
			}
		}
		if err := setImageReferences(tx, edited); err != nil {
			return err
		}
		return realtime.PublishToModerators(tx, id)
	})
}

// DeleteListing deletes viewer's listing, in any state, and its products.
func (s *Service) DeleteListing(ctx context.Context, viewer model.Viewer, id uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Where("id = ? AND owner_id = ?", id, viewer.ID).Delete(&model.Listing{})
		if result.Error != nil {
			return fmt.Errorf("delete listing %s: %w", id, result.Error)
		}
		if result.RowsAffected == 0 {
			return ErrNotFound
		}
		if err := media.DeleteReferences(tx, model.TargetListing, id); err != nil {
			return err
		}
		if err := realtime.PublishToModerators(tx, id); err != nil {
			return err
		}
		return realtime.PublishToUser(tx, realtime.TopicListing, id, viewer.ID)
	})
}

// changeListing runs change on viewer's locked listing, unless it is taken down, and returns the result.
func (s *Service) changeListing(
	ctx context.Context, viewer model.Viewer, id uuid.UUID, change func(tx *gorm.DB, current model.Listing) error,
) (Detail, error) {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		current, err := LockListing(tx.Where("owner_id = ?", viewer.ID), id)
		if err != nil {
			return err
		}
		if current.TakenDownAt != nil {
			return errTakenDown
		}
		if err := change(tx, current); err != nil {
			return err
		}
		return realtime.PublishToUser(tx, realtime.TopicListing, id, viewer.ID)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.findDetail(ctx, viewer, id)
}

// LockListing reads a listing, without its search text, and locks the row until tx ends.
func LockListing(tx *gorm.DB, id uuid.UUID) (model.Listing, error) {
	var listing model.Listing
	err := tx.Omit("search_text").Clauses(database.ForNoKeyUpdate).Take(&listing, "id = ?", id).Error
	return listing, database.ReplaceNotFound(err, ErrNotFound)
}

func setImageReferences(tx *gorm.DB, listing model.Listing) error {
	return media.SetReferences(tx, listing.OwnerID, model.TargetListing, listing.ID, "imageUrls", listing.ImageURLs)
}

func requireNoProducts(tx *gorm.DB, id uuid.UUID) error {
	var productCount int64
	if err := tx.Model(&model.Product{}).Where("listing_id = ?", id).Count(&productCount).Error; err != nil {
		return fmt.Errorf("count products of listing %s: %w", id, err)
	}
	if productCount > 0 {
		return errHasProducts
	}
	return nil
}
