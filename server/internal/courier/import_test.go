package courier_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/geo"
	"zhenhao/server/internal/openapi"
)

const (
	header    = "名称,类型,地址,营业时间,电话,纬度,经度\n"
	firstRow  = "顺丰速运,快递,利济路 1 号,08:00-20:00,0572-3181234,30.8627,120.2506\n"
	secondRow = "菜鸟驿站,驿站,富民路 2 号,,,30.85,120.24\n"
	cleanFile = header + firstRow + secondRow
)

func importFile(moderator *apptest.Client, query, content string) *apptest.Response {
	return moderator.PostFile("/courier-points/import"+query, "points.csv", []byte(content))
}

func previewFile(moderator *apptest.Client, query, content string) openapi.CourierImportReport {
	return apptest.Decode[openapi.CourierImportReport](moderator.PostFile("/courier-points/import-preview"+query, "points.csv", []byte(content)))
}

func buildFile(rowCount int) string {
	var file strings.Builder
	file.WriteString(header)
	for index := range rowCount {
		fmt.Fprintf(&file, "网点 %d,快递,利济路,,,30.86,120.25\n", index)
	}
	return file.String()
}

func TestImportSavesEveryField(t *testing.T) {
	t.Parallel()
	moderator := newModerator(apptest.NewServer(t))

	importFile(moderator, "", header+firstRow).RequireSuccess()

	points := listPoints(moderator)
	require.Len(t, points, 1)
	assert.Equal(t, openapi.CourierPoint{
		ID: points[0].ID, Name: "顺丰速运", Type: "express", AddressText: "利济路 1 号", HoursText: "08:00-20:00",
		Phone: "05723181234", Lat: 30.8627, Lng: 120.2506,
	}, points[0])
}

func TestPreviewSavesNothing(t *testing.T) {
	t.Parallel()
	moderator := newModerator(apptest.NewServer(t))

	assert.Equal(t, 2, previewFile(moderator, "", cleanFile).CreateCount)
	assert.Empty(t, listPoints(moderator))
}

func TestOneInvalidRowPreventsTheWholeImport(t *testing.T) {
	t.Parallel()
	moderator := newModerator(apptest.NewServer(t))

	message := importFile(moderator, "", cleanFile+"德邦,物流,珍贝路,,,north,120.24\n").RequireInvalidField("file")

	assert.Contains(t, message, "Row 4: Latitude “north”")
	assert.Empty(t, listPoints(moderator))
}

func TestRepeatedImportAddsNoDuplicates(t *testing.T) {
	t.Parallel()
	moderator := newModerator(apptest.NewServer(t))
	importFile(moderator, "?datum=gcj02", cleanFile).RequireSuccess()

	report := apptest.Decode[openapi.CourierImportReport](importFile(moderator, "?datum=gcj02", cleanFile))

	assert.Equal(t, 2, report.UnchangedCount)
	assert.Len(t, listPoints(moderator), 2)
}

func TestSimultaneousImportsAddNoDuplicates(t *testing.T) {
	t.Parallel()
	moderator := newModerator(apptest.NewServer(t))

	responses := apptest.SendConcurrently(4, func(int) *apptest.Response { return importFile(moderator, "", cleanFile) })

	assert.Equal(t, map[int]int{200: 4}, apptest.CountStatuses(responses))
	assert.Len(t, listPoints(moderator), 2)
}

func TestImportUpdatesThePointWithTheSameNameAndAddress(t *testing.T) {
	t.Parallel()
	moderator := newModerator(apptest.NewServer(t))
	existing := createPoint(moderator, apptest.JSON{"addressText": "利济路1号"})

	report := apptest.Decode[openapi.CourierImportReport](importFile(moderator, "", header+firstRow))

	assert.Equal(t, 1, report.UpdateCount)
	assert.Equal(t, existing.ID, listPoints(moderator)[0].ID)
	assert.Equal(t, "08:00-20:00", listPoints(moderator)[0].HoursText)
}

func TestIdenticalRowsImportOnce(t *testing.T) {
	t.Parallel()
	moderator := newModerator(apptest.NewServer(t))

	importFile(moderator, "", header+firstRow+firstRow).RequireSuccess()

	assert.Len(t, listPoints(moderator), 1)
}

func TestImportConvertsTheStatedDatum(t *testing.T) {
	t.Parallel()
	moderator := newModerator(apptest.NewServer(t))
	expected := geo.Point{Lat: 30.8627, Lng: 120.2506}

	for datum, coordinates := range map[string]string{"gcj02": "30.860458,120.255124", "bd09": "30.866715,120.261576"} {
		point := previewFile(moderator, "?datum="+datum, header+"顺丰,快递,利济路,,,"+coordinates).Rows[0].Point

		assert.Less(t, geo.MeasureDistanceMeters(expected, geo.Point{Lat: point.Lat, Lng: point.Lng}), 1.0, datum)
	}
}

func TestImportTakesAtMost5000Rows(t *testing.T) {
	t.Parallel()
	moderator := newModerator(apptest.NewServer(t))

	assert.Contains(t, importFile(moderator, "", buildFile(5001)).RequireInvalidField("file"), "at most 5000 rows")
	importFile(moderator, "", buildFile(5000)).RequireSuccess()
	assert.Len(t, listPoints(moderator), 5000)
}

func TestTemplateImportsInEachLanguage(t *testing.T) {
	t.Parallel()
	moderator := newModerator(apptest.NewServer(t))

	for _, language := range []string{"zh-CN", "en"} {
		template := moderator.WithHeader("Accept-Language", language).Get("/courier-points/import-template").RequireSuccess()

		assert.Equal(t, 1, previewFile(moderator, "", string(template.Body)).CreateCount, language)
	}
}
