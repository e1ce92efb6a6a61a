package courier

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/core"
	"zhenhao/server/internal/geo"
	"zhenhao/server/internal/input"
)

// FuzzPlanImport checks that any file gives either a message for the user or a plan that
// accounts for every row and holds only storable points.
func FuzzPlanImport(f *testing.F) {
	const header = "名称,类型,地址,营业时间,电话,纬度,经度\n"
	f.Add([]byte(header+"顺丰,快递,利济路,08:00-20:00,95338,30.86,120.25\n"), false)
	f.Add([]byte("\uFEFFtitle\r\n\r\n"+header+"\"a\r\nb\",pickup,\"c,\"\"d\",,,30.86,120.25,\r\n"), false)
	f.Add([]byte("name;type;address;hours;phone;lat;lng\n\xcb\xb3;freight;x;;1.3E+10;120.25;30.86"), true)
	f.Add([]byte("\xff\xfen\x00\t\x00"), false)
	service := NewService(core.Core{Town: core.Town{Lat: 30.86, Lng: 120.25}}, Config{MaxDistanceKM: 100})

	f.Fuzz(func(t *testing.T, content []byte, isGB18030 bool) {
		encoding := UTF8
		if isGB18030 {
			encoding = GB18030
		}
		source, err := readTable(content, encoding)
		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
			return
		}

		plan := service.planImport(source, geo.GCJ02, nil)

		require.Len(t, source.records, len(plan.Rows)+plan.CountInvalidRows())
		for _, row := range plan.Rows {
			var validator input.Validator
			require.Equal(t, row.Point, service.cleanPoint(&validator, row.Point))
			require.NoError(t, validator.Err())
			text := row.Point.Name + row.Point.AddressText + row.Point.HoursText
			require.True(t, utf8.ValidString(text))
			require.NotContains(t, text, "\x00")
		}
	})
}
