// Package locale selects between the Chinese and English forms of user-facing text.
package locale

import (
	"context"
	"fmt"

	"golang.org/x/text/language"
)

// Language is a supported BCP 47 tag.
type Language string

// The supported languages. Chinese is the default.
const (
	Chinese Language = "zh-CN"
	English Language = "en"
)

var matcher = language.NewMatcher([]language.Tag{language.SimplifiedChinese, language.English})

// ParseAcceptLanguage returns the supported language that best matches an Accept-Language header.
func ParseAcceptLanguage(header string) Language {
	if _, index := language.MatchStrings(matcher, header); index == 1 {
		return English
	}
	return Chinese
}

type contextKey struct{}

// NewContext returns a copy of ctx that carries the request's language.
func NewContext(ctx context.Context, requested Language) context.Context {
	return context.WithValue(ctx, contextKey{}, requested)
}

// FromContext returns the request's language, or Chinese outside a request.
func FromContext(ctx context.Context) Language {
	if requested, ok := ctx.Value(contextKey{}).(Language); ok {
		return requested
	}
	return Chinese
}

// Text is one user-facing message in every supported language.
type Text struct {
	Chinese string `json:"zh-CN"`
	English string `json:"en"`
}

// Verbatim returns user-written text, which reads the same in every language.
func Verbatim(value string) Text {
	return Text{Chinese: value, English: value}
}

// In returns the message in the requested language.
func (t Text) In(requested Language) string {
	if requested == English {
		return t.English
	}
	return t.Chinese
}

// Format treats both forms as fmt templates and applies args to each.
func (t Text) Format(args ...any) Text {
	return Text{Chinese: fmt.Sprintf(t.Chinese, args...), English: fmt.Sprintf(t.English, args...)}
}
