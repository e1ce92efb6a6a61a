package input

import (
	"unicode/utf8"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/locale"
)

// Field messages shared with the request validation in httpapi.
var (
	MessageRequired = locale.Text{Chinese: "请填写此项", English: "This field is required."}
	MessageTooShort = locale.Text{Chinese: "至少 %d 个字", English: "Use at least %d characters."}
	MessageTooLong  = locale.Text{Chinese: "最多 %d 个字", English: "Use at most %d characters."}
)

var (
	messageMobilePhone   = locale.Text{Chinese: "请输入 11 位手机号", English: "Enter an 11-digit mobile number."}
	messageBusinessPhone = locale.Text{Chinese: "请输入手机号或座机号", English: "Enter a mobile or landline number."}
	messageCoordinates   = locale.Text{Chinese: "经度和纬度需要同时填写", English: "Give both latitude and longitude, or neither."}
)

// Validator collects one message per invalid field. The zero value is ready to use.
// Each Clean method returns the value to store, which is meaningful only if Err returns nil.
type Validator struct {
	fields       map[string]locale.Text
	firstMessage locale.Text
}

// Check records message for field unless isValid, keeping a field's first message.
func (v *Validator) Check(isValid bool, field string, message locale.Text) {
	if _, hasMessage := v.fields[field]; isValid || hasMessage {
		return
	}
	if v.fields == nil {
		v.fields = map[string]locale.Text{}
		v.firstMessage = message
	}
	v.fields[field] = message
}

// CleanText trims value and checks its length in code points.
func (v *Validator) CleanText(field, value string, minLength, maxLength int) string {
	trimmed := TrimText(value)
	length := utf8.RuneCountInString(trimmed)
	switch {
	case length == 0 && minLength > 0:
		v.Check(false, field, MessageRequired)
	case length < minLength:
		v.Check(false, field, MessageTooShort.Format(minLength))
	case length > maxLength:
		v.Check(false, field, MessageTooLong.Format(maxLength))
	}
	return trimmed
}

// CleanOptionalText is CleanText for an optional field; an absent or blank value gives nil.
func (v *Validator) CleanOptionalText(field string, value *string, maxLength int) *string {
	if value == nil || TrimText(*value) == "" {
		return nil
	}
	return new(v.CleanText(field, *value, 1, maxLength))
}

// CleanMobilePhone returns the 11 digits of a mobile number.
func (v *Validator) CleanMobilePhone(field, value string) string {
	phone := NormalizePhone(value)
	v.Check(IsMobilePhone(phone), field, messageMobilePhone)
	return phone
}

// CleanBusinessPhone returns the digits of a mobile, landline or service number.
func (v *Validator) CleanBusinessPhone(field, value string) string {
	phone := NormalizePhone(value)
	v.Check(IsBusinessPhone(phone), field, messageBusinessPhone)
	return phone
}

// CheckCoordinatePair requires lat and lng to be both present or both absent.
func (v *Validator) CheckCoordinatePair(lat, lng *float64) {
	v.Check(lat != nil || lng == nil, "lat", messageCoordinates)
	v.Check(lng != nil || lat == nil, "lng", messageCoordinates)
}

// Err returns a 422 error that names every invalid field, or nil.
func (v *Validator) Err() error {
	if v.fields == nil {
		return nil
	}
	return apperror.InvalidFields(v.firstMessage, v.fields)
}
