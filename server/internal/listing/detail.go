package listing

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/input"
	"zhenhao/server/internal/model"
)

// detailColumns names the categories of model.IndustryCategories, so that other listings skip the product count.
const detailColumns = `listings.id, listings.owner_id, listings.status, listings.content_version, listings.reject_reason,
	listings.submitted_at, listings.published_at, listings.expires_at, listings.taken_down_at, listings.created_at,
	listings.updated_at, listings.category, listings.title, listings.description, listings.contact_phone,
	listings.price_fen, listings.price_max_fen, listings.price_unit, listings.property_deal, listings.image_urls,
	listings.lat, listings.lng, listings.area_name,
	users.nickname AS owner_nickname, users.avatar_url AS owner_avatar_url,
	EXISTS (SELECT 1 FROM favorites WHERE favorites.user_id = ? AND favorites.listing_id = listings.id) AS is_favorite,
	(SELECT count(*) FROM products WHERE listings.category IN ('kidswear', 'processing') AND products.listing_id = listings.id
		AND products.status = 'approved' AND products.taken_down_at IS NULL) AS product_count`

// Detail is a whole listing as one viewer sees it.
type Detail struct {
	model.Listing
	OwnerNickname  string
	OwnerAvatarURL *string
	IsFavorite     bool
	ProductCount   int
	IsPhoneMasked  bool `gorm:"-"`
}

// GetListing returns a public listing, or viewer's own in any state. clientIP identifies a guest to the rate limit.
func (s *Service) GetListing(ctx context.Context, viewer model.Viewer, clientIP string, id uuid.UUID) (Detail, error) {
	if delay := s.detailLimiter.consumeToken(getClientKey(viewer, clientIP), s.Clock.Now()); delay > 0 {
		return Detail{}, apperror.RateLimited("listing_detail_rate_limited", messageDetailLimit, delay)
	}
	detail, err := s.findDetail(ctx, viewer, id)
	if err != nil {
		return Detail{}, err
	}
	if detail.Category == model.CategorySeekJob && viewer.IsGuest() {
		detail.ContactPhone, detail.IsPhoneMasked = input.MaskPhone(detail.ContactPhone), true
	}
	return detail, nil
}

// ListOwnListings returns a page of viewer's listings with status, or with any status if it is nil, and all totals.
func (s *Service) ListOwnListings(
	ctx context.Context, viewer model.Viewer, status *model.Status, cursor *string,
) (database.Page[Detail], model.StatusCounts, error) {
	db := s.DB.WithContext(ctx)
	query := selectDetails(db, viewer).Scopes(model.ScopeOwned(table, viewer.ID, status))
	order := database.Order{TimeColumn: "listings.submitted_at", IDColumn: "listings.id"}
	page, err := database.FindPage(query, order, cursor, func(detail Detail) database.Cursor {
		return database.Cursor{Time: detail.SubmittedAt, ID: detail.ID}
	})
	if err != nil {
		return page, nil, err
	}
	counts, err := model.CountOwnedByStatus(db, table, viewer.ID)
	return page, counts, err
}

func (s *Service) findDetail(ctx context.Context, viewer model.Viewer, id uuid.UUID) (Detail, error) {
	var detail Detail
	result := selectDetails(s.DB.WithContext(ctx), viewer).Scopes(model.ScopeReadable(table, viewer)).Where("listings.id = ?", id).Find(&detail)
	if result.Error == nil && result.RowsAffected == 0 {
		return Detail{}, ErrNotFound
	}
	return detail, result.Error
}

func selectDetails(db *gorm.DB, viewer model.Viewer) *gorm.DB {
	return db.Table(table).Select(detailColumns, viewer.ID).Joins("JOIN users ON users.id = listings.owner_id")
}
