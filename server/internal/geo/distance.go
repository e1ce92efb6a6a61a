// Package geo measures distances and converts between the coordinate systems used in China.
package geo

import "math"

// earthRadiusMeters is the IUGG mean radius.
const earthRadiusMeters = 6_371_008.8

// Point is a position in decimal degrees.
type Point struct {
	Lat float64
	Lng float64
}

// MeasureDistanceMeters returns the great-circle distance by the haversine formula.
func MeasureDistanceMeters(from, to Point) float64 {
	latSine := math.Sin(toRadians(to.Lat-from.Lat) / 2)
	lngSine := math.Sin(toRadians(to.Lng-from.Lng) / 2)
	haversine := latSine*latSine + math.Cos(toRadians(from.Lat))*math.Cos(toRadians(to.Lat))*lngSine*lngSine
	return 2 * earthRadiusMeters * math.Asin(math.Sqrt(min(haversine, 1)))
}

func toRadians(degrees float64) float64 {
	return degrees * math.Pi / 180
}
