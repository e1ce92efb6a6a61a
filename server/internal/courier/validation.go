package courier

import (
	"math"
	"strings"
	"unicode"

	"zhenhao/server/internal/geo"
	"zhenhao/server/internal/input"
	"zhenhao/server/internal/model"
)

// Length limits, in code points.
const (
	maxNameLength    = 40
	maxAddressLength = 120
	maxHoursLength   = 60
)

// PointInput is the editable part of a point. Position is WGS-84.
type PointInput struct {
	Name        string
	Type        model.CourierPointType
	HoursText   string
	Phone       string
	AddressText string
	Position    geo.Point
}

// cleanPoint returns the values to store and records each invalid field in validator.
func (s *Service) cleanPoint(validator *input.Validator, point PointInput) PointInput {
	point.Name = validator.CleanText("name", collapseSpaces(point.Name), 1, maxNameLength)
	point.AddressText = validator.CleanText("addressText", collapseSpaces(point.AddressText), 1, maxAddressLength)
	point.HoursText = validator.CleanText("hoursText", collapseSpaces(point.HoursText), 0, maxHoursLength)
	if point.Phone = collapseSpaces(point.Phone); point.Phone != "" {
		point.Phone = validator.CleanBusinessPhone("phone", point.Phone)
	}
	if !s.isNearTown(point.Position) {
		message := messageFarFromTown.Format(s.config.MaxDistanceKM)
		if s.isNearTown(geo.Point{Lat: point.Position.Lng, Lng: point.Position.Lat}) {
			message = messageSwappedCoordinates
		}
		validator.Check(false, "lat", message)
	}
	return point
}

func (s *Service) isNearTown(position geo.Point) bool {
	distanceKM := geo.MeasureDistanceMeters(geo.Point{Lat: s.Town.Lat, Lng: s.Town.Lng}, position) / 1000
	// The haversine formula is periodic, so an angle that is out of range could appear near.
	return math.Abs(position.Lat) <= 90 && math.Abs(position.Lng) <= 180 && distanceKM <= float64(s.config.MaxDistanceKM)
}

// collapseSpaces removes invisible characters, trims text and replaces each run of whitespace with one space.
func collapseSpaces(text string) string {
	const emojiJoiner = '\u200d'
	visible := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Cf) && !unicode.IsSpace(character) && character != emojiJoiner {
			return -1
		}
		return character
	}, text)
	return strings.Join(strings.Fields(visible), " ")
}

// buildIdentityKey gives equal keys to points whose names and addresses differ only in case, width or spaces.
func buildIdentityKey(point PointInput) string {
	return input.NormalizeSearchText(point.Name) + "\n" + input.NormalizeSearchText(point.AddressText)
}
