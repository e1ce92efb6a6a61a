package courier_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func newModerator(server *apptest.Server) *apptest.Client {
	return server.NewUser(model.RoleModerator).WithHeader("Accept-Language", "en")
}

func buildPointBody(overrides apptest.JSON) apptest.JSON {
	body := apptest.JSON{"name": "顺丰速运", "type": "express", "addressText": "利济路 1 号", "lat": 30.86, "lng": 120.25}
	maps.Copy(body, overrides)
	return body
}

func createPoint(moderator *apptest.Client, overrides apptest.JSON) openapi.CourierPoint {
	return apptest.Decode[openapi.CourierPoint](moderator.Post("/courier-points", buildPointBody(overrides)))
}

func listPoints(client *apptest.Client) []openapi.CourierPoint {
	return apptest.Decode[openapi.CourierPointList](client.Get("/courier-points")).Items
}

func TestGuestListsPointsInPinyinOrder(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	moderator := newModerator(server)
	for _, name := range []string{"中通快递", "圆通速递", "安能物流", "菜鸟驿站"} {
		createPoint(moderator, apptest.JSON{"name": name})
	}

	names := lo.Map(listPoints(server.NewGuest()), func(point openapi.CourierPoint, _ int) string { return point.Name })

	assert.Equal(t, []string{"安能物流", "菜鸟驿站", "圆通速递", "中通快递"}, names)
}

func TestResidentCannotAddAPoint(t *testing.T) {
	t.Parallel()
	apptest.NewServer(t).NewUser().Post("/courier-points", buildPointBody(nil)).RequireStatus(http.StatusForbidden)
}

func TestPointPhoneIsNormalized(t *testing.T) {
	t.Parallel()
	moderator := newModerator(apptest.NewServer(t))

	assert.Equal(t, "05723181234", createPoint(moderator, apptest.JSON{"phone": "０５７２-318 1234"}).Phone)
}

func TestPointNameLosesControlCharactersAndKeepsEmoji(t *testing.T) {
	t.Parallel()
	moderator := newModerator(apptest.NewServer(t))

	assert.Equal(t, "顺丰 👨\u200d🔧", createPoint(moderator, apptest.JSON{"name": "\x1b顺丰\t👨\u200d🔧"}).Name)
}

func TestInvalidPointFieldIsNamed(t *testing.T) {
	t.Parallel()
	moderator := newModerator(apptest.NewServer(t))
	invalidValuesByField := apptest.JSON{
		"name": strings.Repeat("名", 41), "addressText": "\u200b ", "hoursText": strings.Repeat("时", 61),
		"phone": "12345", "type": "postal", "lat": 39.9,
	}

	for field, value := range invalidValuesByField {
		moderator.Post("/courier-points", buildPointBody(apptest.JSON{field: value})).RequireInvalidField(field)
	}
}

func TestPointWithTheSameNameAndAddressIsRefused(t *testing.T) {
	t.Parallel()
	moderator := newModerator(apptest.NewServer(t))
	createPoint(moderator, nil)

	response := moderator.Post("/courier-points", buildPointBody(apptest.JSON{"addressText": "利济路１号"}))

	response.RequireError(http.StatusConflict, "courier_point_exists")
}

func TestEditClearsOmittedOptionalFields(t *testing.T) {
	t.Parallel()
	moderator := newModerator(apptest.NewServer(t))
	point := createPoint(moderator, apptest.JSON{"phone": "95338"})

	moderator.Put("/courier-points/"+point.ID.String(), buildPointBody(apptest.JSON{"name": "顺丰利济路店"})).RequireSuccess()

	point.Name, point.Phone = "顺丰利济路店", ""
	assert.Equal(t, []openapi.CourierPoint{point}, listPoints(moderator))
}

func TestDeletedPointCannotBeEdited(t *testing.T) {
	t.Parallel()
	moderator := newModerator(apptest.NewServer(t))
	path := "/courier-points/" + createPoint(moderator, nil).ID.String()

	moderator.Delete(path).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listPoints(moderator))
	moderator.Put(path, buildPointBody(nil)).RequireError(http.StatusNotFound, "courier_point_not_found")
}

func TestEveryChangeIsAudited(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	moderator := newModerator(server)
	path := "/courier-points/" + createPoint(moderator, nil).ID.String()
	moderator.Put(path, buildPointBody(nil)).RequireSuccess()
	moderator.Delete(path).RequireSuccess()
	importFile(moderator, "", cleanFile).RequireSuccess()

	var actions []model.AuditAction
	require.NoError(t, server.DB.Model(&model.AuditEntry{}).Order("id").Pluck("action", &actions).Error)

	assert.Equal(t, []model.AuditAction{
		model.AuditCreateCourierPoint, model.AuditUpdateCourierPoint, model.AuditDeleteCourierPoint, model.AuditImportCourierPoints,
	}, actions)
}
