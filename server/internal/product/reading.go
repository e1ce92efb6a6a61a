package product

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/listing"
	"zhenhao/server/internal/model"
)

// entryColumns select an Entry. The prefix keeps them apart from the columns of a product.
const entryColumns = `listings.id AS entry_id, listings.title AS entry_title, listings.image_urls[1] AS entry_cover_url,
	listings.status = 'approved' AND listings.taken_down_at IS NULL AS entry_is_public, listings.created_at AS entry_created_at`

// Entry is the storefront of an industry entry.
type Entry struct {
	ID        uuid.UUID `gorm:"column:entry_id"`
	Title     string    `gorm:"column:entry_title"`
	CoverURL  *string   `gorm:"column:entry_cover_url"`
	IsPublic  bool      `gorm:"column:entry_is_public"`
	CreatedAt time.Time `gorm:"column:entry_created_at"`
}

// Detail is a whole product with its entry and owner.
type Detail struct {
	model.Product
	Entry          Entry `gorm:"embedded"`
	OwnerNickname  string
	OwnerAvatarURL *string
}

// Summary is what a card shows of a product.
type Summary struct {
	ID          uuid.UUID
	Name        string
	CoverURL    *string
	PriceMinFen *int64
	PriceMaxFen *int64
	PublishedAt time.Time
}

// GetProduct returns a product that is public together with its entry, or viewer's own in any state.
func (s *Service) GetProduct(ctx context.Context, viewer model.Viewer, id uuid.UUID) (Detail, error) {
	var detail Detail
	err := selectDetails(s.DB.WithContext(ctx)).Where("products.id = ?", id).
		Where("products.owner_id = ? OR (? AND ?)", viewer.ID,
			model.BuildPublicCondition(table, viewer), model.BuildPublicCondition("listings", viewer)).
		Take(&detail).Error
	return detail, database.ReplaceNotFound(err, errNotFound)
}

// ListEntryProducts returns a page of the approved products of an entry that viewer may open, newest first.
func (s *Service) ListEntryProducts(
	ctx context.Context, viewer model.Viewer, listingID uuid.UUID, cursor *string,
) (database.Page[Summary], error) {
	db := s.DB.WithContext(ctx)
	err := db.Select("id").Scopes(model.ScopeReadable("listings", viewer)).Take(&model.Listing{}, "id = ?", listingID).Error
	if err != nil {
		return database.Page[Summary]{}, database.ReplaceNotFound(err, listing.ErrNotFound)
	}
	query := db.Table(table).Select("id, name, image_urls[1] AS cover_url, price_min_fen, price_max_fen, published_at").
		Where("listing_id = ?", listingID).Scopes(model.ScopePublic(table, viewer))
	order := database.Order{TimeColumn: "published_at", IDColumn: "id"}
	return database.FindPage(query, order, cursor, func(summary Summary) database.Cursor {
		return database.Cursor{Time: summary.PublishedAt, ID: summary.ID}
	})
}

// ListOwnProducts returns a page of viewer's products with status, or with any status if it is nil, and all totals.
func (s *Service) ListOwnProducts(
	ctx context.Context, viewer model.Viewer, status *model.Status, cursor *string,
) (database.Page[Detail], model.StatusCounts, error) {
	db := s.DB.WithContext(ctx)
	query := selectDetails(db).Scopes(model.ScopeOwned(table, viewer.ID, status))
	order := database.Order{TimeColumn: "products.submitted_at", IDColumn: "products.id"}
	page, err := database.FindPage(query, order, cursor, func(detail Detail) database.Cursor {
		return database.Cursor{Time: detail.SubmittedAt, ID: detail.ID}
	})
	if err != nil {
		return page, nil, err
	}
	counts, err := model.CountOwnedByStatus(db, table, viewer.ID)
	return page, counts, err
}

// ListOwnEntries returns a page of viewer's industry entries that can take products, newest first.
func (s *Service) ListOwnEntries(ctx context.Context, viewer model.Viewer, cursor *string) (database.Page[Entry], error) {
	query := s.DB.WithContext(ctx).Table("listings").Select(entryColumns).
		Where("owner_id = ? AND category IN ? AND taken_down_at IS NULL", viewer.ID, model.IndustryCategories)
	order := database.Order{TimeColumn: "created_at", IDColumn: "id"}
	return database.FindPage(query, order, cursor, func(entry Entry) database.Cursor {
		return database.Cursor{Time: entry.CreatedAt, ID: entry.ID}
	})
}

func selectDetails(db *gorm.DB) *gorm.DB {
	return db.Table(table).
		Select("products.*, users.nickname AS owner_nickname, users.avatar_url AS owner_avatar_url, " + entryColumns).
		Joins("JOIN listings ON listings.id = products.listing_id JOIN users ON users.id = products.owner_id")
}
