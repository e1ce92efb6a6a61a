package courier

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/model"
)

// A column is a required column of an import file.
type column struct {
	// field is the name of the corresponding API field.
	field string
	// header is what the template and error messages call the column.
	header locale.Text
	// aliases are further accepted headers, in the form that normalizeLabel returns.
	aliases []string
}

// columns is in the order of the template.
var columns = []column{
	{"name", locale.Text{Chinese: "名称", English: "Name"}, []string{"网点名称", "站点名称", "网点"}},
	{"type", locale.Text{Chinese: "类型", English: "Type"}, []string{"网点类型", "类别"}},
	{"addressText", locale.Text{Chinese: "地址", English: "Address"}, []string{"addresstext", "详细地址", "网点地址"}},
	{"hoursText", locale.Text{Chinese: "营业时间", English: "Hours"}, []string{"hourstext", "openinghours", "工作时间"}},
	{"phone", locale.Text{Chinese: "电话", English: "Phone"}, []string{"telephone", "tel", "联系电话", "手机号"}},
	{"lat", locale.Text{Chinese: "纬度", English: "Latitude"}, []string{"lat"}},
	{"lng", locale.Text{Chinese: "经度", English: "Longitude"}, []string{"lng", "lon"}},
}

// fieldsByHeader maps each accepted header, normalized, to its API field.
var fieldsByHeader = indexFieldsByHeader()

// typesByLabel maps each accepted value of the type column, normalized, to its type.
var typesByLabel = map[string]model.CourierPointType{
	"express": model.CourierPointExpress,
	"快递":      model.CourierPointExpress,
	"freight": model.CourierPointFreight,
	"物流":      model.CourierPointFreight,
	"货运":      model.CourierPointFreight,
	"pickup":  model.CourierPointPickup,
	"驿站":      model.CourierPointPickup,
	"自提点":     model.CourierPointPickup,
	"代收点":     model.CourierPointPickup,
}

func indexFieldsByHeader() map[string]string {
	fields := map[string]string{}
	for _, column := range columns {
		fields[normalizeLabel(column.header.Chinese)] = column.field
		fields[normalizeLabel(column.header.English)] = column.field
		for _, alias := range column.aliases {
			fields[alias] = column.field
		}
	}
	return fields
}

// headerNotePattern matches a bracketed note, as in "电话（选填）".
var headerNotePattern = regexp.MustCompile(`[(（].*[)）]`)

// findField returns the API field that header names.
func findField(header string) (field string, isKnown bool) {
	field, isKnown = fieldsByHeader[normalizeLabel(headerNotePattern.ReplaceAllString(header, ""))]
	return field, isKnown
}

// normalizeLabel keeps only the letters and digits of label, in lower case and half width.
func normalizeLabel(label string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFKC.String(label))
}
