package listing

import (
	"strings"
	"unicode/utf8"
)

const (
	excerptLength = 40
	// excerptColumn is the excerpt of a list without search terms; its length equals excerptLength.
	excerptColumn = `translate(left(listings.description, 40), E'\r\n', '  ') AS excerpt`
	// excerptLeadLength is the number of characters that an excerpt keeps before a match.
	excerptLeadLength = 6
)

// buildExcerpt returns one line of description that starts just before the first of terms that it contains.
func buildExcerpt(description string, terms []string) string {
	line := strings.Join(strings.Fields(description), " ")
	lowerLine := strings.ToLower(line)
	start := 0
	for _, term := range terms {
		if before, _, isFound := strings.Cut(lowerLine, term); isFound {
			start = max(0, utf8.RuneCountInString(before)-excerptLeadLength)
			break
		}
	}
	characters := []rune(line)
	excerpt := string(characters[start:min(len(characters), start+excerptLength)])
	if start > 0 {
		return "…" + excerpt
	}
	return excerpt
}
