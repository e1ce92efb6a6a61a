package courier

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/simplifiedchinese"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// Limits of an import file.
const (
	maxImportRows      = 5000
	maxImportMegabytes = 4
	// maxHeaderRowNumber bounds the title rows above the header.
	maxHeaderRowNumber = 20
)

// Encoding is the character encoding of an import file.
type Encoding string

// The values of Encoding.
const (
	UTF8    Encoding = "utf8"
	GB18030 Encoding = "gb18030"
)

// delimiters are those that Excel and WPS write, depending on the locale and the chosen format.
var delimiters = []rune{',', '\t', ';'}

// workbookSignatures start .xlsx and .xls files.
var workbookSignatures = []string{"PK\x03\x04", "\xd0\xcf\x11\xe0"}

// A record is a non-blank row of a CSV file.
type record struct {
	// rowNumber is the number that a spreadsheet shows for the row.
	rowNumber int
	cells     []string
}

// A table is the data rows of an import file, with the position of each column.
type table struct {
	indexesByField map[string]int
	headerWidth    int
	records        []record
}

// hasPointData is false for a row that fills only ignored columns, such as a prefilled serial number.
func (t table) hasPointData(row record) bool {
	for _, index := range t.indexesByField {
		if index < len(row.cells) && row.cells[index] != "" {
			return true
		}
	}
	return false
}

// readTable returns an error when the file as a whole is unusable. It does not validate cells.
func readTable(data []byte, encoding Encoding) (table, error) {
	text, err := decodeText(data, encoding)
	if err != nil {
		return table{}, err
	}
	for _, delimiter := range delimiters {
		reader := newRecordReader(text, delimiter)
		if header, found := findHeader(reader); found {
			return readTableBody(reader, header)
		}
	}
	return table{}, errHeaderMissing
}

// decodeText decodes data and converts its line endings to "\n".
func decodeText(data []byte, encoding Encoding) (string, error) {
	if len(data) > maxImportMegabytes<<20 {
		return "", errFileTooLarge
	}
	for _, signature := range workbookSignatures {
		if bytes.HasPrefix(data, []byte(signature)) {
			return "", errFileIsWorkbook
		}
	}

	decoder := unicode.UTF8.NewDecoder()
	if encoding == GB18030 {
		// Most UTF-8 text also decodes as GB18030, to wrong characters and without an error.
		if utf8.Valid(data) && utf8.RuneCount(data) < len(data) {
			return "", errFileIsUTF8
		}
		decoder = simplifiedchinese.GB18030.NewDecoder()
	}
	decoded, _, err := transform.Bytes(unicode.BOMOverride(decoder), data)
	if err != nil || bytes.ContainsAny(decoded, "\x00\ufffd") {
		return "", newEncodingError(encoding)
	}
	return strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(string(decoded)), nil
}

// findHeader advances reader past the first row that names at least two columns.
func findHeader(reader *recordReader) (header record, found bool) {
	for reader.rowNumber < maxHeaderRowNumber {
		candidate, err := reader.readRecord()
		if errors.Is(err, io.EOF) {
			break
		}
		knownCount := 0
		for _, cell := range candidate.cells {
			if _, isKnown := findField(cell); isKnown {
				knownCount++
			}
		}
		if knownCount >= 2 {
			return candidate, true
		}
	}
	return record{}, false
}

func readTableBody(reader *recordReader, header record) (table, error) {
	indexesByField, err := indexColumns(header.cells)
	if err != nil {
		return table{}, err
	}
	result := table{indexesByField: indexesByField, headerWidth: len(header.cells)}
	for {
		next, err := reader.readRecord()
		switch {
		case errors.Is(err, io.EOF) && len(result.records) == 0:
			return table{}, errNoDataRows
		case errors.Is(err, io.EOF):
			return result, nil
		case err != nil:
			return table{}, err
		case !result.hasPointData(next):
			continue
		case len(result.records) == maxImportRows:
			return table{}, errTooManyRows
		}
		result.records = append(result.records, next)
	}
}

// indexColumns requires each column exactly once and ignores unknown headers.
func indexColumns(headers []string) (map[string]int, error) {
	indexesByField := map[string]int{}
	for index, header := range headers {
		field, isKnown := findField(header)
		if !isKnown {
			continue
		}
		if firstIndex, isDuplicate := indexesByField[field]; isDuplicate {
			return nil, newDuplicateColumnError(headers[firstIndex], header)
		}
		indexesByField[field] = index
	}
	missing := slices.DeleteFunc(slices.Clone(columns), func(column column) bool {
		_, isPresent := indexesByField[column.field]
		return isPresent
	})
	if len(missing) > 0 {
		return nil, newMissingColumnsError(missing)
	}
	return indexesByField, nil
}

// recordReader reads CSV and numbers the rows as a spreadsheet does.
type recordReader struct {
	csv       *csv.Reader
	rowNumber int
	// quotedNewlineCount is the line breaks inside cells so far, which start no row.
	quotedNewlineCount int
}

func newRecordReader(text string, delimiter rune) *recordReader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	// With a tab delimiter, trimming would also remove empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return &recordReader{csv: reader}
}

// readRecord skips blank rows and returns io.EOF after the last row.
func (r *recordReader) readRecord() (record, error) {
	for {
		cells, err := r.csv.Read()
		if parseError, isParseError := errors.AsType[*csv.ParseError](err); isParseError {
			r.rowNumber = parseError.StartLine - r.quotedNewlineCount
			return record{}, newQuoteError(r.rowNumber)
		}
		if err != nil {
			return record{}, err
		}
		lineNumber, _ := r.csv.FieldPos(0)
		r.rowNumber = lineNumber - r.quotedNewlineCount
		for index, cell := range cells {
			r.quotedNewlineCount += strings.Count(cell, "\n")
			cells[index] = collapseSpaces(cell)
		}
		if !areCellsBlank(cells) {
			return record{rowNumber: r.rowNumber, cells: cells}, nil
		}
	}
}

func areCellsBlank(cells []string) bool {
	return !slices.ContainsFunc(cells, func(cell string) bool { return cell != "" })
}
