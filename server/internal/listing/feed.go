package listing

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/input"
	"zhenhao/server/internal/model"
)

const maxQueryLength = 100

var (
	feedOrder   = database.Order{TimeColumn: "listings.published_at", IDColumn: "listings.id"}
	newestFirst = feedOrder.String()
)

// Filter narrows the public listings. A nil or empty field does not filter.
type Filter struct {
	Query        string
	Category     *model.Category
	OwnerID      *uuid.UUID
	AreaName     *string
	PriceUnit    *model.PriceUnit
	MinPriceFen  *int64
	MaxPriceFen  *int64
	MaxAgeDays   *int
	PropertyDeal *model.PropertyDeal
}

// ListListings returns a page of the public listings that match filter, newest first.
func (s *Service) ListListings(
	ctx context.Context, viewer model.Viewer, filter Filter, cursor *string,
) (database.Page[Summary], error) {
	if err := validateFilter(filter); err != nil {
		return database.Page[Summary]{}, err
	}
	db := s.DB.WithContext(ctx)
	candidates, err := feedOrder.SelectAfter(applyFilter(db.Table(table), filter, s.Clock.Now()), cursor)
	if err != nil {
		return database.Page[Summary]{}, err
	}
	var summaries []Summary
	if terms := input.SplitSearchTerms(filter.Query); len(terms) > 0 {
		summaries, err = search{db: db, candidates: candidates, viewer: viewer, terms: terms, category: filter.Category}.findMatches()
	} else {
		summaries, err = findSummaries(candidates.Select(summaryColumns).Scopes(model.ScopePublic(table, viewer)).
			Order(newestFirst).Clauses(database.PageLimit))
	}
	return database.NewPage(summaries, getFeedCursor), err
}

func validateFilter(filter Filter) error {
	var validator input.Validator
	validator.CleanText("q", filter.Query, 0, maxQueryLength)
	hasMin, hasMax := filter.MinPriceFen != nil, filter.MaxPriceFen != nil
	if hasMin || hasMax {
		validator.Check(filter.PriceUnit != nil, "priceUnit", messagePriceUnitMissing)
	}
	if hasMin && hasMax {
		validator.Check(*filter.MinPriceFen <= *filter.MaxPriceFen, "maxPriceFen", messageEmptyPriceFilter)
	}
	return validator.Err()
}

// applyFilter adds every condition of filter except Query. A listing's price range matches if it overlaps the filter's.
func applyFilter(query *gorm.DB, filter Filter, now time.Time) *gorm.DB {
	query = whereIfSet(query, "listings.category = ?", filter.Category)
	query = whereIfSet(query, "listings.owner_id = ?", filter.OwnerID)
	query = whereIfSet(query, "listings.area_name = ?", filter.AreaName)
	query = whereIfSet(query, "listings.property_deal = ?", filter.PropertyDeal)
	query = whereIfSet(query, "listings.price_unit = ?", filter.PriceUnit)
	query = whereIfSet(query, "coalesce(listings.price_max_fen, listings.price_fen) >= ?", filter.MinPriceFen)
	query = whereIfSet(query, "listings.price_fen <= ?", filter.MaxPriceFen)
	if filter.MaxAgeDays != nil {
		// The subquery hides the bound from the planner. Its statistics include the closed listings, so it would
		// expect far too few recent ones, plan every request anew and skip the search index.
		query = query.Where("listings.published_at >= (SELECT ?::timestamptz)", now.Add(-time.Duration(*filter.MaxAgeDays)*day))
	}
	return query
}

func whereIfSet[T any](query *gorm.DB, condition string, value *T) *gorm.DB {
	if value == nil {
		return query
	}
	return query.Where(condition, *value)
}
