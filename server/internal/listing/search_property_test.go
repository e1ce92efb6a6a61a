package listing_test

import (
	"bytes"
	"cmp"
	"flag"
	"maps"
	"math/rand/v2"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

// foldedCharacters maps each character of the generated texts to its normalized form, independently of the server.
var foldedCharacters = map[rune]string{
	'童': "童", '装': "装", '车': "车", '工': "工", '房': "房", '𠮷': "𠮷",
	'a': "a", 'A': "a", 'Ａ': "a", '1': "1", '１': "1", '㎡': "m2", 'm': "m", '2': "2",
	'%': "%", '_': "_", '\\': `\`, ' ': " ", '\u3000': " ",
}

func foldText(text string) string {
	return strings.Join(lo.Map([]rune(text), func(character rune, _ int) string { return foldedCharacters[character] }), "")
}

func containsEveryTerm(row model.Listing, query string) bool {
	title, description := strings.ReplaceAll(foldText(row.Title), " ", ""), strings.ReplaceAll(foldText(row.Description), " ", "")
	return lo.EveryBy(strings.Fields(foldText(query)), func(term string) bool {
		return strings.Contains(title, term) || strings.Contains(description, term)
	})
}

func TestSearchPagesEqualASubstringScan(t *testing.T) {
	if flag.Lookup("rapid.seed").Value.String() == "0" {
		require.NoError(t, flag.Set("rapid.seed", "1"))
	}
	server := apptest.NewServer(t)
	viewer, author, blockedAuthor := server.NewUser(), server.NewUser(), server.NewUser()
	viewer.Put("/me/blocks/"+blockedAuthor.ID.String(), nil).RequireSuccess()
	alphabet := slices.Sorted(maps.Keys(foldedCharacters))
	categories := []model.Category{model.CategorySell, model.CategoryKidswear}

	// There are more rows than the scan of recent listings covers, and many share a publication time.
	random := rand.New(rand.NewPCG(1, 1))
	generateText := func(length int) string {
		return string(lo.Times(length, func(int) rune { return alphabet[random.IntN(len(alphabet))] }))
	}
	rows := insertListings(t, server, author.ID, 700, func(_ int, row *model.Listing) {
		row.Title, row.Description, row.Category = generateText(4), generateText(10), categories[random.IntN(2)]
		row.PublishedAt = new(apptest.StartTime.Add(-time.Duration(random.IntN(300)) * 12 * time.Hour))
		switch random.IntN(12) {
		case 0:
			row.Status = model.StatusClosed
		case 1:
			row.TakenDownAt = &apptest.StartTime
		case 2:
			row.OwnerID = blockedAuthor.ID
		}
	})
	slices.SortFunc(rows, func(a, b model.Listing) int {
		return cmp.Or(b.PublishedAt.Compare(*a.PublishedAt), bytes.Compare(b.ID[:], a.ID[:]))
	})

	rapid.Check(t, func(t *rapid.T) {
		term := rapid.StringOfN(rapid.SampledFrom(alphabet), 1, 3, -1)
		query := strings.Join(rapid.SliceOfN(term, 1, 2).Draw(t, "terms"), " ")
		category := rapid.SampledFrom(append(categories, "")).Draw(t, "category")

		expectedIDs := lo.FilterMap(rows, func(row model.Listing, _ int) (uuid.UUID, bool) {
			isPublic := row.Status == model.StatusApproved && row.TakenDownAt == nil && row.OwnerID == author.ID
			return row.ID, isPublic && (category == "" || row.Category == category) && containsEveryTerm(row, query)
		})
		found := listAllPages(viewer, url.Values{"q": {query}, "category": {string(category)}}.Encode())

		require.Equal(t, expectedIDs, lo.Map(found, func(item openapi.ListingSummary, _ int) uuid.UUID { return item.ID }))
	})
}
