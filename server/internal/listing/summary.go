package listing

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
)

const (
	// cardColumns are the columns of a Summary apart from its excerpt, in the order that findSummaries scans.
	cardColumns = `listings.id, listings.owner_id, listings.category, listings.title, listings.image_urls[1] AS cover_url,
		listings.price_fen, listings.price_max_fen, listings.price_unit, listings.property_deal, listings.area_name,
		listings.published_at`
	summaryColumns = cardColumns + ", " + excerptColumn
)

// Summary is what a card shows of a public listing.
type Summary struct {
	ID           uuid.UUID
	OwnerID      uuid.UUID
	Category     model.Category
	Title        string
	Excerpt      string
	CoverURL     *string
	PriceFen     *int64
	PriceMaxFen  *int64
	PriceUnit    *model.PriceUnit
	PropertyDeal *model.PropertyDeal
	AreaName     *string
	PublishedAt  time.Time
}

// findSummaries runs a query that selects cardColumns and then an excerpt.
// It scans by position, because Find's reflection would take a fifth of the server's time for a feed request.
func findSummaries(query *gorm.DB) ([]Summary, error) {
	rows, err := query.Rows()
	if err != nil {
		return nil, fmt.Errorf("query listing summaries: %w", err)
	}
	defer rows.Close()

	summaries := make([]Summary, 0, database.PageLimit)
	var row Summary
	for rows.Next() {
		err := rows.Scan(&row.ID, &row.OwnerID, &row.Category, &row.Title, &row.CoverURL,
			&row.PriceFen, &row.PriceMaxFen, &row.PriceUnit, &row.PropertyDeal, &row.AreaName,
			&row.PublishedAt, &row.Excerpt)
		if err != nil {
			return nil, fmt.Errorf("scan listing summary: %w", err)
		}
		summaries = append(summaries, row)
	}
	return summaries, rows.Err()
}

func getFeedCursor(summary Summary) database.Cursor {
	return database.Cursor{Time: summary.PublishedAt, ID: summary.ID}
}
