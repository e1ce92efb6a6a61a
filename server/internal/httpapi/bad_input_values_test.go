package httpapi_test

import (
	"encoding/json"
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

var badJSONValues = []any{
	nil, true, "", " ", "a\x00b", `%_\'"<b>`, strings.Repeat("长", 5000), "00000000-0000-0000-0000-000000000000",
	0, -1, 0.5, int64(1) << 31, 100_000_000_000, json.Number("9223372036854775807"), json.Number("1e400"),
	[]any{}, []any{nil}, map[string]any{},
}

var badParameterValues = []string{
	" ", "a\x00b", "\xff\xfe", `%_\'"`, strings.Repeat("长", 500), "-1", "0.5", "NaN", "2147483648", "9223372036854775807",
	"99999999999999999999", "00000000-0000-0000-0000-000000000000", "f_______________________________", "AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA",
}

var badBodies = []string{
	"", "{", "null", "[]", `"text"`, "{}", "\xff\xfe", "{}{}",
	strings.Repeat("[", 30_000) + strings.Repeat("]", 30_000),
	strings.Repeat(`{"a":`, 9000) + "1" + strings.Repeat("}", 9000),
	`{"text":"` + strings.Repeat("a", 70_000) + `"}`,
}

var badUploadBodies = []string{
	"", "--boundary", "--boundary--\r\n",
	"--boundary\r\nContent-Disposition: form-data; name=\"other\"\r\n\r\nvalue\r\n--boundary--\r\n",
	"--boundary\r\nContent-Disposition: form-data; name=\"file\"; filename=\"a\"\r\n\r\n\r\n--boundary--\r\n",
	"--boundary\r\nContent-Disposition: form-data; name=\"file\"; filename=\"a\"\r\n\r\n\xff\xd8\xff\x00,\"\r\n--boundary--\r\n",
	"--boundary\r\nContent-Disposition: form-data; name=\"file\"; filename=\"a\"\r\n\r\ntruncated",
}

// buildValidValue returns a value that schema accepts, taking it from knownValues where the field's name is listed.
// Objects get their required properties only.
func buildValidValue(name string, schema *openapi3.Schema, knownValues map[string]any) any {
	if known, isKnown := knownValues[name]; isKnown {
		return known
	}
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is("string") && schema.Format == "uuid":
		return knownValues["userId"]
	case schema.Type.Is("string"):
		return "织里童装城十个字的说明"
	case schema.Type.Is("boolean"):
		return true
	case schema.Type.Is("integer"), schema.Type.Is("number"):
		return 1
	case schema.Type.Is("array"):
		return []any{buildValidValue("", schema.Items.Value, knownValues)}
	}
	object := map[string]any{}
	for _, part := range schema.AllOf {
		maps.Copy(object, buildValidValue("", part.Value, knownValues).(map[string]any))
	}
	for _, required := range schema.Required {
		object[required] = buildValidValue(required, schema.Properties[required].Value, knownValues)
	}
	return object
}

// buildMutations returns copies of valid in which the value itself, or one value nested in it, is bad.
func buildMutations(valid any, schema *openapi3.Schema, knownValues map[string]any) []any {
	mutations := slices.Clone(badJSONValues)
	for _, part := range schema.AllOf {
		mutations = append(mutations, buildMutations(valid, part.Value, knownValues)...)
	}
	if schema.Items != nil {
		element := buildValidValue("", schema.Items.Value, knownValues)
		mutations = append(mutations, []any{element, element}, slices.Repeat([]any{element}, 300))
		for _, mutation := range buildMutations(element, schema.Items.Value, knownValues) {
			mutations = append(mutations, []any{mutation})
		}
	}
	for name, property := range schema.Properties {
		for _, mutation := range buildMutations(buildValidValue(name, property.Value, knownValues), property.Value, knownValues) {
			object := maps.Clone(valid.(map[string]any))
			object[name] = mutation
			mutations = append(mutations, object)
		}
	}
	return mutations
}
