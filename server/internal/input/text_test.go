package input_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/input"
)

func TestNormalizePhoneAcceptsTypedForms(t *testing.T) {
	for _, typed := range []string{
		"13912345678", " 139 1234 5678 ", "139-1234-5678", "+86 139 1234 5678", "0086-13912345678", "8613912345678",
		"（+86）１３９１２３４５６７８", "139\u30001234\u00a05678", "\u202d139 1234 5678\u202c", "139—1234—5678",
	} {
		assert.Equal(t, "13912345678", input.NormalizePhone(typed), typed)
	}
}

func TestIsMobilePhoneRefusesOtherNumbers(t *testing.T) {
	for _, phone := range []string{"", "1391234567", "139123456789", "12912345678", "05723181234", "1391234567a"} {
		assert.False(t, input.IsMobilePhone(phone), phone)
	}
}

func TestIsBusinessPhoneAcceptsLandlinesAndServiceNumbers(t *testing.T) {
	for _, typed := range []string{"0572-3181234", "(021) 6123 4567", "3181234", "86123456", "400-811-1111", "95338", "+86 572 3181234"} {
		assert.True(t, input.IsBusinessPhone(input.NormalizePhone(typed)), typed)
	}
}

func TestSplitSearchTermsFoldsWidthAndCase(t *testing.T) {
	assert.Equal(t, []string{"iphone15", "二手"}, input.SplitSearchTerms(" ｉＰｈｏｎｅ１５\u3000二手 "))
}

func TestBuildContainsPatternEscapesWildcards(t *testing.T) {
	assert.Equal(t, `%100\%\_\\%`, input.BuildContainsPattern(`100%_\`))
}

func TestCleanTextCountsCodePointsAfterTrimming(t *testing.T) {
	var validator input.Validator

	cleaned := validator.CleanText("title", "\u3000𠮷👕童装\n", 4, 4)

	assert.NoError(t, validator.Err())
	assert.Equal(t, "𠮷👕童装", cleaned)
}

func FuzzNormalizePhone(f *testing.F) {
	f.Add("+86 139-1234-5678")
	f.Add("（0572）3181234")
	f.Fuzz(func(t *testing.T, typed string) {
		if phone := input.NormalizePhone(typed); input.IsBusinessPhone(phone) {
			assert.Equal(t, phone, input.NormalizePhone(phone))
			assert.Regexp(t, `^[0-9]{5,12}$`, phone)
		}
	})
}
