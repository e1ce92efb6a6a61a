package courier

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"strconv"

	"zhenhao/server/internal/locale"
)

// BuildImportTemplate returns the header and one example row, located at the town centre.
func (s *Service) BuildImportTemplate(language locale.Language) ([]byte, error) {
	examplesByField := map[string]locale.Text{
		"name":        {Chinese: "示例网点（请替换这一行）", English: "Example point (replace this row)"},
		"type":        {Chinese: "快递", English: "express"},
		"addressText": {Chinese: "人民路 1 号", English: "1 Renmin Road"},
		"hoursText":   locale.Verbatim("08:00-20:00"),
		"phone":       locale.Verbatim("0572-3000000"),
		"lat":         locale.Verbatim(strconv.FormatFloat(s.Town.Lat, 'f', 6, 64)),
		"lng":         locale.Verbatim(strconv.FormatFloat(s.Town.Lng, 'f', 6, 64)),
	}
	var headers, examples []string
	for _, column := range columns {
		headers = append(headers, column.header.In(language))
		examples = append(examples, examplesByField[column.field].In(language))
	}

	// Without a byte order mark, Excel reads the file in the system's code page.
	template := bytes.NewBufferString("\uFEFF")
	writer := csv.NewWriter(template)
	writer.UseCRLF = true
	if err := writer.WriteAll([][]string{headers, examples}); err != nil {
		return nil, fmt.Errorf("write import template: %w", err)
	}
	return template.Bytes(), nil
}
