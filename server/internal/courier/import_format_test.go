package courier_test

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/simplifiedchinese"
	"golang.org/x/text/encoding/unicode"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/openapi"
)

var gb18030File = lo.Must(simplifiedchinese.GB18030.NewEncoder().String(cleanFile))

func listReportedPoints(report openapi.CourierImportReport) []openapi.CourierPointInput {
	return lo.Map(report.Rows, func(row openapi.CourierImportRow, _ int) openapi.CourierPointInput { return row.Point })
}

func TestSpreadsheetVariantsReadLikeTheCleanFile(t *testing.T) {
	t.Parallel()
	moderator := newModerator(apptest.NewServer(t))
	expected := listReportedPoints(previewFile(moderator, "", cleanFile))
	utf16Encoder := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder()
	variants := map[string]string{
		"byte order mark":    "\uFEFF" + cleanFile,
		"CRLF":               strings.ReplaceAll(cleanFile, "\n", "\r\n"),
		"CR":                 strings.ReplaceAll(cleanFile, "\n", "\r"),
		"no final newline":   strings.TrimSuffix(cleanFile, "\n"),
		"blank rows":         "\n" + header + ",,,,,,\n" + firstRow + "\n \n" + secondRow + ",,,,,,\n",
		"title row":          "织里镇快递网点表,,,,,,\n" + cleanFile,
		"semicolons":         strings.ReplaceAll(cleanFile, ",", ";"),
		"Unicode text":       lo.Must(utf16Encoder.String(strings.ReplaceAll(cleanFile, ",", "\t"))),
		"stray spaces":       strings.ReplaceAll(cleanFile, ",", "\u3000\u200b, \u00a0"),
		"trailing delimiter": strings.ReplaceAll(cleanFile, "\n", ",\n"),
		"full-width digits":  strings.ReplaceAll(cleanFile, "30.8627", "３０．８６２７"),
		"line break in cell": strings.ReplaceAll(cleanFile, "利济路 1 号", "\"利济路\n1 号\""),
		"English headers":    "NAME,type,Address,Opening Hours,phone,LAT,Longitude\n" + firstRow + secondRow,
		"notes in headers":   "名称*,类型（快递/物流/驿站）,地址,营业时间（选填）,电话(选填),纬度（WGS-84）,经度(°)\n" + firstRow + secondRow,
		"numbered empty row": "序号," + header + "1," + firstRow + "2," + secondRow + "3,,,,,,,\n",
		"reordered and unknown columns": "序号,经度,纬度,电话,营业时间,地址,类型,名称\n" +
			"1,120.2506,30.8627,0572-3181234,08:00-20:00,利济路 1 号,Express,顺丰速运\n2,120.24,30.85,,,富民路 2 号,pickup,菜鸟驿站\n",
	}
	for name, content := range variants {
		assert.Equal(t, expected, listReportedPoints(previewFile(moderator, "", content)), name)
	}
	assert.Equal(t, expected, listReportedPoints(previewFile(moderator, "?encoding=gb18030", gb18030File)), "GB18030")
}

func TestUnusableFileGetsAMessageThatNamesTheCause(t *testing.T) {
	t.Parallel()
	moderator := newModerator(apptest.NewServer(t))
	testCases := map[string]struct{ query, content, expected string }{
		"empty":                 {"", "", "no header"},
		"no header":             {"", firstRow, "no header"},
		"header only":           {"", header, "no points below the header"},
		"missing columns":       {"", "名称,类型,地址,营业时间,电话\n" + firstRow, "lacks these columns: Latitude, Longitude"},
		"duplicate column":      {"", "Name," + cleanFile, "“Name” and “名称”"},
		"unmatched quote":       {"", header + "\"" + firstRow + secondRow, "Row 2 has an unmatched"},
		"workbook":              {"", "PK\x03\x04", "Save it as CSV"},
		"too large":             {"", strings.Repeat(",", 4<<20+1), "at most 4 MB"},
		"GB18030 read as UTF-8": {"", gb18030File, "set the encoding to GB18030"},
		"UTF-8 read as GB18030": {"?encoding=gb18030", cleanFile, "Set the encoding to UTF-8"},
	}
	for name, testCase := range testCases {
		message := importFile(moderator, testCase.query, testCase.content).RequireInvalidField("file")

		assert.Contains(t, message, testCase.expected, name)
	}
}

func TestInvalidRowGetsOneErrorThatNamesTheCause(t *testing.T) {
	t.Parallel()
	moderator := newModerator(apptest.NewServer(t))
	expectedByRow := map[string]string{
		",快递,珍贝路,,,30.86,120.25":             "Name: This field is required",
		"德邦,邮局,珍贝路,,,30.86,120.25":           "Type “邮局”: Use express",
		"德邦,物流,珍贝路,,,,120.25":                "Latitude: Use decimal degrees",
		"德邦,物流,珍贝路,,,NaN,120.25":             "Latitude “NaN”: Use decimal degrees",
		"德邦,物流,珍贝路,,,30.86,120°15′":          "Longitude “120°15′”: Use decimal degrees",
		"德邦,物流,珍贝路,,,30.86":                  "Longitude: Use decimal degrees",
		"德邦,物流,珍贝路,,,39.9,116.4":             "more than 100 km",
		"德邦,物流,珍贝路,,,30.86,480.25":           "more than 100 km",
		"德邦,物流,珍贝路,,,120.25,30.86":           "swapped",
		"德邦,物流,珍贝路,,1.38E+10,30.86,120.25":   "format the column as text",
		"德邦,物流,珍贝路,,5723181234,30.86,120.25": "format the column as text",
		"德邦,物流,珍贝路,3 号,,,30.86,120.25":       "more cells than the header",
		"顺丰速运,快递,利济路1号,,,30.86,120.25":       "Row 2 has the same name and address",
	}
	for row, expected := range expectedByRow {
		report := previewFile(moderator, "", header+firstRow+row)

		require.Len(t, report.Errors, 1, row)
		assert.Equal(t, 3, report.Errors[0].RowNumber, row)
		assert.Contains(t, report.Errors[0].Message, expected, row)
	}
}

func TestRowNumberIsTheOneThatASpreadsheetShows(t *testing.T) {
	t.Parallel()
	moderator := newModerator(apptest.NewServer(t))
	multilineRow := "顺丰,快递,\"利济路\n1 号\",,,30.86,120.25\n"

	report := previewFile(moderator, "", "标题\n\n"+header+multilineRow+"\n德邦,邮局,珍贝路,,,30.86,120.25\n")

	require.Len(t, report.Errors, 1)
	assert.Equal(t, 6, report.Errors[0].RowNumber)
}
