package assistant

import (
	"regexp"
	"strings"

	"github.com/samber/lo"
	"golang.org/x/text/width"
)

var (
	numberPattern = regexp.MustCompile(`\d+(?:\.\d+)?`)
	// thousandsPattern matches an amount with separators, such as 1,280.
	thousandsPattern = regexp.MustCompile(`\b\d{1,3}(?:,\d{3})+\b`)
)

// keepsNumbers reports whether every number in original also occurs in rewritten.
// Full-width digits and thousands separators do not count as a difference.
func keepsNumbers(original, rewritten string) bool {
	rewrittenNumbers := append(findNumbers(rewritten), findNumbers(removeThousandsSeparators(rewritten))...)
	// A comma between digits may separate thousands (1,280) or list sizes (90,100,110), so either reading passes.
	return lo.Every(rewrittenNumbers, findNumbers(original)) ||
		lo.Every(rewrittenNumbers, findNumbers(removeThousandsSeparators(original)))
}

func findNumbers(text string) []string {
	return numberPattern.FindAllString(width.Fold.String(text), -1)
}

func removeThousandsSeparators(text string) string {
	return thousandsPattern.ReplaceAllStringFunc(text, func(amount string) string {
		return strings.ReplaceAll(amount, ",", "")
	})
}
