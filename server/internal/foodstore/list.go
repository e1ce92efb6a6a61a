package foodstore

import (
	"context"
	"time"

	"github.com/samber/lo"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/input"
	"zhenhao/server/internal/model"
)

// Filter restricts the store list. The zero value matches every store.
type Filter string

// The filters.
const (
	FilterOpen     Filter = "open"
	FilterDelivery Filter = "delivery"
	FilterPickup   Filter = "pickup"
)

var filterConditions = map[Filter]string{
	FilterOpen:     "stores.open",
	FilterDelivery: "stores.supports_delivery",
	FilterPickup:   "stores.supports_pickup",
}

// ListQuery selects one page of stores.
type ListQuery struct {
	Text   string
	Filter Filter
	Cursor *string
}

// Summary is a row of the store list. MatchedItemNames is empty unless the query has text.
type Summary struct {
	model.Store
	MatchedItemNames model.StringArray
}

// listOrder sorts closed stores last by giving them the earliest time. It matches stores_list_idx.
var listOrder = database.Order{
	TimeColumn: "CASE WHEN stores.open THEN stores.created_at ELSE 'epoch' END",
	IDColumn:   "stores.id",
}

func getListCursor(row Summary) database.Cursor {
	return database.Cursor{Time: lo.Ternary(row.Open, row.CreatedAt, time.Unix(0, 0)), ID: row.ID}
}

const (
	termCondition = `(stores.search_text LIKE @pattern OR stores.id IN (
		SELECT store_id FROM menu_items WHERE search_text LIKE @pattern))`
	searchColumns = `stores.*, ARRAY(
		SELECT name FROM menu_items WHERE store_id = stores.id AND search_text LIKE ANY (?::text[])
		ORDER BY available DESC, id LIMIT 3) AS matched_item_names`
)

// ListStores returns the public stores, open ones first. Each term of the query's text must
// occur in the store's name or in the name of one of its dishes.
func (s *Service) ListStores(ctx context.Context, viewer model.Viewer, query ListQuery) (database.Page[Summary], error) {
	db := s.DB.WithContext(ctx).Table("stores").Scopes(model.ScopePublicStores(viewer))
	if condition, isFiltered := filterConditions[query.Filter]; isFiltered {
		db = db.Where(condition)
	}
	var patterns model.StringArray
	for _, term := range lo.Uniq(input.SplitSearchTerms(query.Text)) {
		pattern := input.BuildContainsPattern(term)
		patterns = append(patterns, pattern)
		db = db.Where(termCondition, map[string]any{"pattern": pattern})
	}
	if len(patterns) > 0 {
		db = db.Select(searchColumns, patterns)
	}
	return database.FindPage(db, listOrder, query.Cursor, getListCursor)
}
