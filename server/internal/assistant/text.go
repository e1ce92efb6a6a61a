package assistant

import (
	"strings"

	"zhenhao/server/internal/input"
)

// maxTextLength limits a question, a text to polish and every provider output, in code points.
const maxTextLength = 1000

func cleanUserText(text string) (string, error) {
	var validator input.Validator
	cleaned := validator.CleanText("text", text, 1, maxTextLength)
	return cleaned, validator.Err()
}

// cleanProviderText removes NUL, which PostgreSQL rejects, and truncates to maxTextLength with an ellipsis.
func cleanProviderText(text string) string {
	characters := []rune(strings.ReplaceAll(text, "\x00", ""))
	if len(characters) <= maxTextLength {
		return string(characters)
	}
	return string(characters[:maxTextLength-1]) + "…"
}
