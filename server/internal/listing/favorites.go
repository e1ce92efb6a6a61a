package listing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
)

const maxFavoriteCount = 500

// Favorite is a saved listing. Listing is nil unless it is still public.
type Favorite struct {
	ListingID uuid.UUID
	SavedAt   time.Time
	Listing   *Summary `gorm:"-"`
	// ClosedTitle is set for a closed listing only: any other hidden title is unreviewed or was hidden on purpose.
	ClosedTitle *string
}

// AddFavorite saves a public listing for viewer. Saving it again changes nothing.
func (s *Service) AddFavorite(ctx context.Context, viewer model.Viewer, id uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	err := db.Select("id").Scopes(model.ScopePublic(table, viewer)).Take(&model.Listing{}, "id = ?", id).Error
	if err != nil {
		return database.ReplaceNotFound(err, ErrNotFound)
	}
	var otherCount int64
	if err := db.Model(&model.Favorite{}).Where("user_id = ? AND listing_id <> ?", viewer.ID, id).Count(&otherCount).Error; err != nil {
		return fmt.Errorf("count favorites: %w", err)
	}
	if otherCount >= maxFavoriteCount {
		return errTooManyFavorites
	}
	favorite := model.Favorite{UserID: viewer.ID, ListingID: id, CreatedAt: s.Clock.Now()}
	return db.Clauses(clause.OnConflict{DoNothing: true}).Create(&favorite).Error
}

// RemoveFavorite removes a listing from viewer's favorites, if it is there.
func (s *Service) RemoveFavorite(ctx context.Context, viewer model.Viewer, id uuid.UUID) error {
	return s.DB.WithContext(ctx).Where("user_id = ? AND listing_id = ?", viewer.ID, id).Delete(&model.Favorite{}).Error
}

// ListFavorites returns a page of viewer's favorites, most recently saved first.
func (s *Service) ListFavorites(ctx context.Context, viewer model.Viewer, cursor *string) (database.Page[Favorite], error) {
	db := s.DB.WithContext(ctx)
	closedTitle := db.Table(table).Select("listings.title").Scopes(model.ScopeVisibleOwner(table, viewer)).
		Where("listings.id = favorites.listing_id AND listings.status = 'closed' AND listings.taken_down_at IS NULL")
	query := db.Table("favorites").Select("listing_id, created_at AS saved_at, (?) AS closed_title", closedTitle).
		Where("user_id = ?", viewer.ID)
	order := database.Order{TimeColumn: "created_at", IDColumn: "listing_id"}
	page, err := database.FindPage(query, order, cursor, func(favorite Favorite) database.Cursor {
		return database.Cursor{Time: favorite.SavedAt, ID: favorite.ListingID}
	})
	if err != nil || len(page.Items) == 0 {
		return page, err
	}

	ids := lo.Map(page.Items, func(favorite Favorite, _ int) uuid.UUID { return favorite.ListingID })
	summaries, err := findSummaries(db.Table(table).Select(summaryColumns).Scopes(model.ScopePublic(table, viewer)).Where("listings.id IN ?", ids))
	if err != nil {
		return page, fmt.Errorf("read favorite listings: %w", err)
	}
	summariesByID := lo.KeyBy(lo.ToSlicePtr(summaries), func(summary *Summary) uuid.UUID { return summary.ID })
	for index, favorite := range page.Items {
		page.Items[index].Listing = summariesByID[favorite.ListingID]
	}
	return page, nil
}
