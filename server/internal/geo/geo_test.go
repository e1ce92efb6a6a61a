package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/geo"
)

// The figure is from the documentation of the Python package "haversine".
func TestDistanceMatchesPublishedLyonParisDistance(t *testing.T) {
	lyon := geo.Point{Lat: 45.7597, Lng: 4.8422}
	paris := geo.Point{Lat: 48.8567, Lng: 2.3508}

	assert.InDelta(t, 392_217.26, geo.MeasureDistanceMeters(lyon, paris), 0.1)
}

// The inputs are the output of gcoord, which the app uses, so both sides agree.
func TestConvertToWGS84InvertsGcoord(t *testing.T) {
	huzhou := geo.Point{Lat: 30.8627, Lng: 120.2506}
	urumqi := geo.Point{Lat: 43.8256, Lng: 87.6168}
	paris := geo.Point{Lat: 48.8567, Lng: 2.3508}
	testCases := map[string]struct {
		datum           geo.Datum
		input, expected geo.Point
	}{
		"GCJ-02 in Huzhou":     {geo.GCJ02, geo.Point{Lat: 30.86045753, Lng: 120.25512402}, huzhou},
		"GCJ-02 in Urumqi":     {geo.GCJ02, geo.Point{Lat: 43.82680539, Lng: 87.61964995}, urumqi},
		"GCJ-02 outside China": {geo.GCJ02, paris, paris},
		"BD-09 in Huzhou":      {geo.BD09, geo.Point{Lat: 30.86671534, Lng: 120.26157599}, huzhou},
		"WGS-84":               {geo.WGS84, huzhou, huzhou},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual := geo.ConvertToWGS84(testCase.input, testCase.datum)

			assert.Less(t, geo.MeasureDistanceMeters(testCase.expected, actual), 0.2)
		})
	}
}
