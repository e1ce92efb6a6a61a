package product

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/idempotency"
	"zhenhao/server/internal/input"
	"zhenhao/server/internal/listing"
	"zhenhao/server/internal/media"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/realtime"
)

const (
	minNameLength        = 2
	maxNameLength        = 40
	maxDescriptionLength = 2000
)

// Input holds the fields that a product manager edits.
type Input struct {
	ListingID   uuid.UUID
	Name        string
	Description string
	ImageURLs   []string
	PriceMinFen *int64
	PriceMaxFen *int64
}

// CreateProduct stores a pending product in one of viewer's industry entries.
func (s *Service) CreateProduct(ctx context.Context, viewer model.Viewer, submitted Input) (Detail, error) {
	product, err := buildProduct(submitted)
	if err != nil {
		return Detail{}, err
	}
	now := s.Clock.Now()
	id, err := idempotency.Create(ctx, s.DB, viewer.ID, now, func(tx *gorm.DB, id uuid.UUID) error {
		if err := s.requireEntryCapacity(tx, viewer, product.ListingID); err != nil {
			return err
		}
		if err := s.creationQuota.Consume(tx, viewer.ID.String(), now); err != nil {
			return err
		}
		product.Content = model.NewContent(id, viewer.ID, now)
		if err := tx.Create(&product).Error; err != nil {
			return fmt.Errorf("insert product: %w", err)
		}
		if err := media.SetReferences(tx, viewer.ID, model.TargetProduct, id, "imageUrls", product.ImageURLs); err != nil {
			return err
		}
		return realtime.PublishToModerators(tx, id)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetProduct(ctx, viewer, id)
}

// UpdateProduct replaces version contentVersion of viewer's product and returns it to the moderation queue.
func (s *Service) UpdateProduct(
	ctx context.Context, viewer model.Viewer, id uuid.UUID, contentVersion int, submitted Input,
) (Detail, error) {
	edited, err := buildProduct(submitted)
	if err != nil {
		return Detail{}, err
	}
	err = s.changeProduct(ctx, viewer, id, func(tx *gorm.DB, current model.Product) error {
		switch {
		case current.TakenDownAt != nil:
			return errTakenDown
		case current.ContentVersion != contentVersion:
			return errStaleVersion
		case current.ListingID != edited.ListingID:
			return errEntryChanged
		}
		columns := model.BuildResubmissionColumns(contentVersion, s.Clock.Now())
		columns["name"] = edited.Name
		columns["description"] = edited.Description
		columns["image_urls"] = edited.ImageURLs
		columns["price_min_fen"] = edited.PriceMinFen
		columns["price_max_fen"] = edited.PriceMaxFen
		if err := tx.Model(&current).Updates(columns).Error; err != nil {
			return fmt.Errorf("update product %s: %w", id, err)
		}
		if err := media.SetReferences(tx, viewer.ID, model.TargetProduct, id, "imageUrls", edited.ImageURLs); err != nil {
			return err
		}
		return realtime.PublishToModerators(tx, id)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetProduct(ctx, viewer, id)
}

// DeleteProduct deletes viewer's product in any state.
func (s *Service) DeleteProduct(ctx context.Context, viewer model.Viewer, id uuid.UUID) error {
	return s.changeProduct(ctx, viewer, id, func(tx *gorm.DB, current model.Product) error {
		if err := tx.Delete(&current).Error; err != nil {
			return fmt.Errorf("delete product %s: %w", id, err)
		}
		if err := media.DeleteReferences(tx, model.TargetProduct, id); err != nil {
			return err
		}
		return realtime.PublishToModerators(tx, id)
	})
}

func buildProduct(submitted Input) (model.Product, error) {
	var validator input.Validator
	product := model.Product{
		ListingID:   submitted.ListingID,
		Name:        validator.CleanText("name", submitted.Name, minNameLength, maxNameLength),
		Description: validator.CleanText("description", submitted.Description, 0, maxDescriptionLength),
		ImageURLs:   submitted.ImageURLs,
		PriceMinFen: submitted.PriceMinFen,
		PriceMaxFen: validator.CleanPriceRange("priceMinFen", submitted.PriceMinFen, "priceMaxFen", submitted.PriceMaxFen),
	}
	return product, validator.Err()
}

// requireEntryCapacity checks that viewer's industry entry can take one more product. It locks the entry,
// so that neither its category nor its product count changes before tx ends.
func (s *Service) requireEntryCapacity(tx *gorm.DB, viewer model.Viewer, listingID uuid.UUID) error {
	entry, err := listing.LockListing(tx.Where("owner_id = ? AND category IN ?", viewer.ID, model.IndustryCategories), listingID)
	switch {
	case errors.Is(err, listing.ErrNotFound):
		return errInvalidEntry
	case err != nil:
		return err
	case entry.TakenDownAt != nil:
		return errEntryTakenDown
	}
	var productCount int64
	if err := tx.Model(&model.Product{}).Where("listing_id = ?", listingID).Count(&productCount).Error; err != nil {
		return fmt.Errorf("count products of listing %s: %w", listingID, err)
	}
	if productCount >= int64(s.config.ProductsPerEntry) {
		return apperror.Conflict("product_limit_reached", messageEntryFull.Format(s.config.ProductsPerEntry))
	}
	return nil
}
