package geo

import "math"

// Datum is a coordinate system.
type Datum string

// The values of Datum.
const (
	// WGS84 is what GPS reports and what the database stores.
	WGS84 Datum = "wgs84"
	// GCJ02 is what AMap, Tencent Maps and Apple Maps in China use.
	GCJ02 Datum = "gcj02"
	// BD09 is what Baidu Maps uses.
	BD09 Datum = "bd09"
)

// The Krasovsky 1940 ellipsoid, on which the GCJ-02 offset is defined.
const (
	semiMajorAxisMeters = 6378245.0
	eccentricitySquared = 0.00669342162296594323
)

// ConvertToWGS84 converts a point from datum, to within about 20 cm.
func ConvertToWGS84(point Point, datum Datum) Point {
	switch datum {
	case GCJ02:
		return convertGCJ02ToWGS84(point)
	case BD09:
		return convertGCJ02ToWGS84(convertBD09ToGCJ02(point))
	default:
		return point
	}
}

// convertGCJ02ToWGS84 inverts the offset by fixed-point iteration, since it has no closed form.
func convertGCJ02ToWGS84(point Point) Point {
	const iterationCount = 3
	if !isInsideChina(point) {
		return point
	}
	estimate := point
	for range iterationCount {
		offset := getGCJ02Offset(estimate)
		estimate = Point{Lat: point.Lat - offset.Lat, Lng: point.Lng - offset.Lng}
	}
	return estimate
}

// isInsideChina tests the bounding box outside which GCJ-02 equals WGS-84.
func isInsideChina(point Point) bool {
	return point.Lng >= 72.004 && point.Lng <= 137.8347 && point.Lat >= 0.8293 && point.Lat <= 55.8271
}

// getGCJ02Offset returns the degrees that GCJ-02 adds to a WGS-84 point.
func getGCJ02Offset(point Point) Point {
	x, y := point.Lng-105, point.Lat-35
	sinPi := func(value float64) float64 { return math.Sin(value * math.Pi) }
	ripple := 20*sinPi(6*x) + 20*sinPi(2*x)

	northMeters := -100 + 2*x + 3*y + 0.2*y*y + 0.1*x*y + 0.2*math.Sqrt(math.Abs(x)) +
		(ripple+20*sinPi(y)+40*sinPi(y/3)+160*sinPi(y/12)+320*sinPi(y/30))*2/3
	eastMeters := 300 + x + 2*y + 0.1*x*x + 0.1*x*y + 0.1*math.Sqrt(math.Abs(x)) +
		(ripple+20*sinPi(x)+40*sinPi(x/3)+150*sinPi(x/12)+300*sinPi(x/30))*2/3

	latSine, latCosine := math.Sincos(toRadians(point.Lat))
	curvature := 1 - eccentricitySquared*latSine*latSine
	meridianRadius := semiMajorAxisMeters * (1 - eccentricitySquared) / (curvature * math.Sqrt(curvature))
	parallelRadius := semiMajorAxisMeters / math.Sqrt(curvature) * latCosine
	return Point{Lat: northMeters / toRadians(meridianRadius), Lng: eastMeters / toRadians(parallelRadius)}
}

func convertBD09ToGCJ02(point Point) Point {
	const frequency = math.Pi * 3000 / 180
	x, y := point.Lng-0.0065, point.Lat-0.006
	radius := math.Hypot(x, y) - 0.00002*math.Sin(y*frequency)
	angle := math.Atan2(y, x) - 0.000003*math.Cos(x*frequency)
	return Point{Lat: radius * math.Sin(angle), Lng: radius * math.Cos(angle)}
}
