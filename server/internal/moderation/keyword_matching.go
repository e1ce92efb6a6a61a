package moderation

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/samber/lo"

	"zhenhao/server/internal/input"
)

// span is a range of byte offsets.
type span struct{ start, end int }

// normalizedText is text reduced to its lower-case, half-width letters and digits, so that "加 Ｖ-X" matches "加vx".
type normalizedText struct {
	value string
	// sourceSpans holds, for each byte of value, the span of the source character that produced it.
	sourceSpans []span
}

func normalizeText(source string) normalizedText {
	var builder strings.Builder
	sourceSpans := make([]span, 0, len(source))
	for offset, character := range source {
		for _, folded := range foldCharacter(character) {
			if unicode.IsLetter(folded) || unicode.IsDigit(folded) {
				builder.WriteRune(folded)
			}
		}
		for len(sourceSpans) < builder.Len() {
			sourceSpans = append(sourceSpans, span{start: offset, end: offset + utf8.RuneLen(character)})
		}
	}
	return normalizedText{value: builder.String(), sourceSpans: sourceSpans}
}

func foldCharacter(character rune) string {
	// Nearly all input is Han, which has no case or width; skipping it keeps a queue page fast.
	if unicode.Is(unicode.Unified_Ideograph, character) {
		return string(character)
	}
	return input.NormalizeSearchText(string(character))
}

// findKeywordMatches returns the first passage of each text that matches each keyword, as the author wrote it.
func findKeywordMatches(normalizedKeywords []string, texts ...string) []string {
	matches := []string{}
	for _, text := range texts {
		normalized := normalizeText(text)
		for _, keyword := range normalizedKeywords {
			first := strings.Index(normalized.value, keyword)
			if first < 0 {
				continue
			}
			last := first + len(keyword) - 1
			matches = append(matches, text[normalized.sourceSpans[first].start:normalized.sourceSpans[last].end])
		}
	}
	return lo.Uniq(matches)
}
