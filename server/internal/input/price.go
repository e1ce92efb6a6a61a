package input

import "zhenhao/server/internal/locale"

var (
	messageMinPriceMissing = locale.Text{Chinese: "请先填写最低价", English: "Enter the lowest price too."}
	messageMaxPriceTooLow  = locale.Text{Chinese: "最高价不能低于最低价", English: "The highest price cannot be below the lowest."}
)

// CleanPriceRange checks an optional price range and returns its upper bound, which is nil for a single price.
func (v *Validator) CleanPriceRange(minField string, minFen *int64, maxField string, maxFen *int64) *int64 {
	if maxFen == nil {
		return nil
	}
	v.Check(minFen != nil, minField, messageMinPriceMissing)
	if minFen == nil || *minFen == *maxFen {
		return nil
	}
	v.Check(*minFen < *maxFen, maxField, messageMaxPriceTooLow)
	return maxFen
}
