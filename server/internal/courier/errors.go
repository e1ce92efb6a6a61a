package courier

import (
	"fmt"
	"strings"

	"github.com/samber/lo"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/locale"
)

var (
	errPointNotFound = apperror.NotFound("courier_point_not_found", locale.Text{
		Chinese: "这个网点已被删除",
		English: "This point was deleted.",
	})
	errDuplicatePoint = apperror.Conflict("courier_point_exists", locale.Text{
		Chinese: "已经有名称和地址都相同的网点了",
		English: "A point with this name and address already exists.",
	})
)

// Faults of an import file as a whole.
var (
	errFileTooLarge = newFileError(locale.Text{
		Chinese: "文件不能超过 %d MB",
		English: "The file can be at most %d MB.",
	}.Format(maxImportMegabytes))
	errTooManyRows = newFileError(locale.Text{
		Chinese: "一次最多导入 %d 行，请把文件分成几份",
		English: "An import takes at most %d rows. Split the file.",
	}.Format(maxImportRows))
	errFileIsWorkbook = newFileError(locale.Text{
		Chinese: "这是 Excel 或 WPS 表格文件，请先“另存为”CSV 格式",
		English: "This is an Excel or WPS workbook. Save it as CSV first.",
	})
	errFileIsUTF8 = newFileError(locale.Text{
		Chinese: "这个文件是 UTF-8 编码，请把“文件编码”改为 UTF-8",
		English: "This file is UTF-8. Set the encoding to UTF-8.",
	})
	errHeaderMissing = newFileError(locale.Text{
		Chinese: "前 %d 行里没有找到表头，请按模板填写列名",
		English: "The first %d rows have no header. Use the column names of the template.",
	}.Format(maxHeaderRowNumber))
	errNoDataRows = newFileError(locale.Text{
		Chinese: "表头下面没有网点",
		English: "There are no points below the header.",
	})
)

// Faults of one point or row.
var (
	messageFarFromTown = locale.Text{
		Chinese: "位置离本镇超过 %d 公里，请检查经纬度",
		English: "The position is more than %d km from the town. Check the latitude and longitude.",
	}
	messageSwappedCoordinates = locale.Text{
		Chinese: "纬度和经度写反了",
		English: "The latitude and longitude are swapped.",
	}
	messageMalformedDegrees = locale.Text{
		Chinese: "请填写带小数点的度数，例如 30.8627",
		English: "Use decimal degrees with a point, such as 30.8627.",
	}
	messageUnknownType = locale.Text{
		Chinese: "请填写快递、物流或驿站",
		English: "Use express, freight or pickup.",
	}
	messageAlteredPhone = locale.Text{
		Chinese: "号码不完整。如果是表格改写了数字，请把这一列设为“文本”后重新填写",
		English: "The number is incomplete. If the spreadsheet altered it, format the column as text and type it again.",
	}
	messageExtraCells = locale.Text{
		Chinese: "这一行的列数比表头多，带逗号的内容要用英文双引号括起来",
		English: "This row has more cells than the header. Put double quotes around text that contains a comma.",
	}
	messageConflictingRow = locale.Text{
		Chinese: "名称和地址与第 %d 行相同，其他内容却不一样，请只留一行",
		English: "Row %d has the same name and address but other details. Keep one of the two.",
	}
)

// maxQuotedLength bounds how much of a cell a message repeats.
const maxQuotedLength = 24

func newFileError(message locale.Text) *apperror.Error {
	return apperror.Invalid("file", message)
}

func newEncodingError(encoding Encoding) error {
	if encoding == GB18030 {
		return newFileError(locale.Text{
			Chinese: "这个文件不是 GB18030 编码，请另存为“CSV UTF-8”后再导入",
			English: "This file is not GB18030. Save it as “CSV UTF-8” and import that.",
		})
	}
	return newFileError(locale.Text{
		Chinese: "这个文件不是 UTF-8 编码。如果是中文版 Excel 或 WPS 保存的，请把“文件编码”改为 GB18030",
		English: "This file is not UTF-8. If a Chinese Excel or WPS saved it, set the encoding to GB18030.",
	})
}

func newQuoteError(rowNumber int) error {
	return newFileError(locale.Text{
		Chinese: "第 %d 行的英文双引号不成对或位置不对",
		English: "Row %d has an unmatched or misplaced double quote.",
	}.Format(rowNumber))
}

func newDuplicateColumnError(firstHeader, secondHeader string) error {
	return newFileError(locale.Text{
		Chinese: "“%s”和“%s”两列重复，请只留一列",
		English: "The columns “%s” and “%s” mean the same. Keep one of the two.",
	}.Format(lo.Ellipsis(firstHeader, maxQuotedLength), lo.Ellipsis(secondHeader, maxQuotedLength)))
}

func newMissingColumnsError(missing []column) error {
	listHeaders := func(language locale.Language) []string {
		return lo.Map(missing, func(column column, _ int) string { return column.header.In(language) })
	}
	return newFileError(locale.Text{
		Chinese: "表头缺少这些列：" + strings.Join(listHeaders(locale.Chinese), "、"),
		English: "The header lacks these columns: " + strings.Join(listHeaders(locale.English), ", "),
	})
}

func newInvalidRowsError(plan ImportPlan) error {
	first, rowCount := plan.Errors[0], plan.CountInvalidRows()
	return newFileError(locale.Text{
		Chinese: fmt.Sprintf("有 %d 行出错，没有导入任何网点。第 %d 行：%s", rowCount, first.RowNumber, first.Message.Chinese),
		English: fmt.Sprintf("Nothing was imported. Rows with errors: %d. Row %d: %s", rowCount, first.RowNumber, first.Message.English),
	})
}

// describeCell prefixes message with the header and the value of the cell that it concerns.
func describeCell(column column, value string, message locale.Text) locale.Text {
	chinese, english := column.header.Chinese, column.header.English
	if value != "" {
		quoted := "“" + lo.Ellipsis(value, maxQuotedLength) + "”"
		chinese, english = chinese+quoted, english+" "+quoted
	}
	return locale.Text{Chinese: chinese + "：" + message.Chinese, English: english + ": " + message.English}
}
