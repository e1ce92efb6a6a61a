package seed

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"zhenhao/server/internal/listing"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/product"
)

const (
	productAgeStep    = 25 * time.Minute
	pendingProductAge = 6 * time.Minute
)

func (s *seeder) seedProducts(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	for _, sampleEntry := range industryListings {
		var entry model.Listing
		if err := db.Take(&entry, "title = ?", sampleEntry.title).Error; err != nil {
			return fmt.Errorf("find entry %q: %w", sampleEntry.title, err)
		}
		for index, sample := range sampleEntry.products {
			postedAt := s.Clock.Now().Add(-time.Duration(index+1) * productAgeStep)
			if sample.status == model.StatusPending {
				postedAt = s.Clock.Now().Add(-pendingProductAge)
			}
			if err := s.createProduct(ctx, entry, sample, postedAt); err != nil {
				return fmt.Errorf("seed product %q: %w", sample.name, err)
			}
		}
		if err := listing.RefreshSearchText(db, entry.ID); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) createProduct(ctx context.Context, entry model.Listing, sample sampleProduct, postedAt time.Time) error {
	imageURLs, err := s.uploadPictures(ctx, entry.OwnerID, strings.Fields(sample.pictures)...)
	if err != nil {
		return err
	}
	created, err := s.Services.Products.CreateProduct(ctx, model.Viewer{ID: entry.OwnerID}, product.Input{
		ListingID: entry.ID, Name: sample.name, Description: sample.description, ImageURLs: imageURLs,
		PriceMinFen: convertToFen(sample.minPrice), PriceMaxFen: convertToFen(sample.maxPrice),
	})
	if err != nil {
		return err
	}
	columns := buildReviewedColumns(cmp.Or(sample.status, model.StatusApproved), sample.rejectReason, postedAt)
	return s.DB.WithContext(ctx).Model(&created.Product).Updates(columns).Error
}
