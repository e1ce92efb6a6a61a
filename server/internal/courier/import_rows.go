package courier

import (
	"errors"
	"regexp"
	"strconv"

	"golang.org/x/text/unicode/norm"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/geo"
	"zhenhao/server/internal/input"
	"zhenhao/server/internal/locale"
)

var (
	// degreesPattern excludes what strconv.ParseFloat would also accept: NaN, Inf, hexadecimal and exponents.
	degreesPattern = regexp.MustCompile(`^[+-]?\d{1,3}(\.\d+)?$`)
	// alteredPhonePattern matches what a spreadsheet makes of a phone number in a numeric cell:
	// scientific notation, or a landline without the leading zero of its area code.
	alteredPhonePattern = regexp.MustCompile(`^(\d(\.\d+)?[eE]\+?\d+|[1-9]\d{9,10})$`)
)

// parseRecord returns the point in row, or one message for each invalid cell.
func (s *Service) parseRecord(source table, row record, datum geo.Datum) (PointInput, []locale.Text) {
	if len(row.cells) > source.headerWidth && !areCellsBlank(row.cells[source.headerWidth:]) {
		return PointInput{}, []locale.Text{messageExtraCells}
	}
	getCell := func(field string) string {
		if index := source.indexesByField[field]; index < len(row.cells) {
			return row.cells[index]
		}
		return ""
	}

	var validator input.Validator
	pointType, isKnownType := typesByLabel[normalizeLabel(getCell("type"))]
	validator.Check(isKnownType, "type", messageUnknownType)
	phone := input.NormalizePhone(getCell("phone"))
	validator.Check(input.IsBusinessPhone(phone) || !alteredPhonePattern.MatchString(phone), "phone", messageAlteredPhone)

	lat, isValidLat := parseDegrees(getCell("lat"))
	lng, isValidLng := parseDegrees(getCell("lng"))
	validator.Check(isValidLat, "lat", messageMalformedDegrees)
	validator.Check(isValidLng, "lng", messageMalformedDegrees)
	position := geo.ConvertToWGS84(geo.Point{Lat: lat, Lng: lng}, datum)
	if !isValidLat || !isValidLng {
		// A substitute keeps the distance check from reporting the same cells again.
		position = geo.Point{Lat: s.Town.Lat, Lng: s.Town.Lng}
	}

	point := s.cleanPoint(&validator, PointInput{
		Name: getCell("name"), Type: pointType, HoursText: getCell("hoursText"), Phone: getCell("phone"),
		AddressText: getCell("addressText"), Position: position,
	})
	validationError, isInvalid := errors.AsType[*apperror.Error](validator.Err())
	if !isInvalid {
		return point, nil
	}
	var messages []locale.Text
	for _, column := range columns {
		if message, hasMessage := validationError.Fields[column.field]; hasMessage {
			messages = append(messages, describeCell(column, getCell(column.field), message))
		}
	}
	return PointInput{}, messages
}

func parseDegrees(cell string) (degrees float64, isValid bool) {
	text := norm.NFKC.String(cell)
	degrees, err := strconv.ParseFloat(text, 64)
	return degrees, err == nil && degreesPattern.MatchString(text)
}
