// Package input normalises and validates what people type.
package input

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var (
	mobilePattern = regexp.MustCompile(`^1[3-9]\d{9}$`)
	// landlinePattern matches a local number with an optional area code, 400 and 800 numbers, and 95 service numbers.
	landlinePattern      = regexp.MustCompile(`^((0\d{2,3})?[2-9]\d{6,7}|[48]00\d{7}|95\d{3,4}|11183)$`)
	phoneSeparators      = regexp.MustCompile(`[\s\p{Pd}\p{Cf}()]`)
	countryPrefixPattern = regexp.MustCompile(`^(\+86|0086)|^86(1\d{10})$`)
)

// TrimText removes surrounding whitespace, including the byte order mark that JavaScript's trim also removes.
func TrimText(value string) string {
	return strings.TrimFunc(value, func(character rune) bool { return unicode.IsSpace(character) || character == '\uFEFF' })
}

// NormalizeSearchText applies NFKC, lower-casing and whitespace removal.
func NormalizeSearchText(value string) string {
	return strings.Join(SplitSearchTerms(value), "")
}

// SplitSearchTerms returns the normalised, whitespace-separated terms of a query.
func SplitSearchTerms(query string) []string {
	return strings.Fields(strings.ToLower(norm.NFKC.String(query)))
}

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// BuildContainsPattern returns a LIKE pattern that matches term literally at any position.
func BuildContainsPattern(term string) string {
	return "%" + likeEscaper.Replace(term) + "%"
}

// NormalizePhone converts full-width digits and removes separators and the +86 prefix. It does not validate.
func NormalizePhone(value string) string {
	digits := phoneSeparators.ReplaceAllString(norm.NFKC.String(value), "")
	national := countryPrefixPattern.ReplaceAllString(digits, "$2")
	// The international form of a landline drops the area code's leading zero.
	if national != digits && !IsBusinessPhone(national) && IsBusinessPhone("0"+national) {
		return "0" + national
	}
	return national
}

// IsMobilePhone reports whether a normalised phone is an 11-digit mainland mobile number.
func IsMobilePhone(phone string) bool { return mobilePattern.MatchString(phone) }

// IsBusinessPhone reports whether a normalised phone is a mobile, landline or service number.
func IsBusinessPhone(phone string) bool {
	return IsMobilePhone(phone) || landlinePattern.MatchString(phone)
}

// MaskPhone hides the middle four digits of a mobile number, and all of any other value.
func MaskPhone(phone string) string {
	if !IsMobilePhone(phone) {
		return "****"
	}
	return phone[:3] + "****" + phone[7:]
}
