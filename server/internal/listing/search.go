package listing

import (
	"fmt"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/input"
	"zhenhao/server/internal/model"
)

const (
	// recentCandidateCount is the number of newest listings that a search scans before it uses the index.
	recentCandidateCount = 400
	// matchColumns select the whole description, from which buildExcerpt cuts the matching part.
	matchColumns = cardColumns + ", listings.description AS excerpt"
)

// search finds the listings whose search text contains every term.
type search struct {
	db *gorm.DB
	// candidates selects the listings that pass the filters and follow the cursor.
	candidates *gorm.DB
	viewer     model.Viewer
	terms      []string
	category   *model.Category
}

// findMatches first scans the newest listings, which fills the page of a frequent term without reading
// its thousands of index entries. Rarer terms fall through to the index.
func (s search) findMatches() ([]Summary, error) {
	// A session lets several subqueries extend the same conditions.
	s.candidates = s.candidates.Where("listings.status = 'approved'").Session(&gorm.Session{})

	matches, err := s.findRecentMatches()
	if err == nil && len(matches) <= database.PageSize {
		matches, err = s.findIndexedMatches()
	}
	if err != nil {
		return nil, fmt.Errorf("search listings: %w", err)
	}
	for index := range matches {
		matches[index].Excerpt = buildExcerpt(matches[index].Excerpt, s.terms)
	}
	return matches, nil
}

func (s search) findRecentMatches() ([]Summary, error) {
	recent := s.candidates.Order(newestFirst).Clauses(database.ConstantLimit(recentCandidateCount))
	return findSummaries(s.selectMatches(s.db.Table("(?) AS listings", recent)).Order(newestFirst).Clauses(database.PageLimit))
}

// findIndexedMatches probes the token index once per week of publication, newest week first. Sorting by the
// week's position lets PostgreSQL stop at the weeks that fill the page; OFFSET 0 keeps it from flattening the join.
func (s search) findIndexedMatches() ([]Summary, error) {
	newestWeek := s.candidates.Select("get_week_number(max(listings.published_at))")
	oldestWeek := s.candidates.Select("get_week_number(min(listings.published_at))")
	weekMatches := s.selectMatches(s.candidates).Where(
		`get_search_tokens(listings.search_text, listings.category, get_week_number(listings.published_at))
			@> prefix_with_week(?::text[], weeks.number)`, buildQueryTokens(s.terms, s.category))

	return findSummaries(s.db.Table(`generate_series((?), (?), -1) WITH ORDINALITY AS weeks (number, position)
		CROSS JOIN LATERAL (? OFFSET 0) AS listings`, newestWeek, oldestWeek, weekMatches).
		Select("listings.*").Order("weeks.position, " + newestFirst).Clauses(database.PageLimit))
}

// selectMatches passes the patterns through a subquery. The planner's estimate is then the same for all terms,
// so PostgreSQL reuses one plan; planning takes longer than the search for a rare term.
func (s search) selectMatches(source *gorm.DB) *gorm.DB {
	patterns := model.StringArray(lo.Map(s.terms, func(term string, _ int) string { return input.BuildContainsPattern(term) }))
	return source.Select(matchColumns).
		Where("listings.search_text LIKE ALL ((SELECT ?::text[])::text[])", patterns).
		Where(model.BuildPublicCondition(table, s.viewer))
}

// buildQueryTokens returns the tokens that the SQL function get_search_tokens yields for every matching listing,
// without their week prefix.
func buildQueryTokens(terms []string, category *model.Category) model.StringArray {
	var tokens []string
	for _, term := range terms {
		characters := []rune(term)
		if len(characters) == 1 {
			tokens = append(tokens, term)
		}
		for index := range len(characters) - 1 {
			tokens = append(tokens, string(characters[index:index+2]))
		}
	}
	if category != nil {
		tokens = append(tokens, "category:"+string(*category))
	}
	return lo.Uniq(tokens)
}
