package httpapi_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/openapi"
)

func TestInvalidTokenIsRefusedOnPublicRoute(t *testing.T) {
	client := apptest.NewServer(t).NewGuest().WithHeader("Authorization", "Bearer invalid")

	client.Get("/listings").RequireError(http.StatusUnauthorized, "session_expired")
}

func TestInvalidTokenIsIgnoredByConfig(t *testing.T) {
	client := apptest.NewServer(t).NewGuest().WithHeader("Authorization", "Bearer invalid")

	assert.Equal(t, "织里镇", apptest.Decode[openapi.AppConfig](client.Get("/config")).Town.Name)
}

func TestErrorMessageFollowsAcceptLanguage(t *testing.T) {
	guest := apptest.NewServer(t).NewGuest().WithHeader("Accept-Language", "fr, en-GB;q=0.8")

	assert.Equal(t, "Please sign in first.", guest.Get("/me").RequireError(http.StatusUnauthorized, "sign_in_required").Message)
}

func TestEmptyQueryValueCountsAsAbsent(t *testing.T) {
	apptest.NewServer(t).NewGuest().Get("/listings?category=&q=&cursor=").RequireStatus(http.StatusOK)
}

func TestInvalidQueryValueIsNamed(t *testing.T) {
	apptest.NewServer(t).NewGuest().Get("/listings?category=cars").RequireInvalidField("category")
}

func TestMalformedPathIDIsNotFound(t *testing.T) {
	apptest.NewServer(t).NewGuest().Get("/listings/0198c3f2").RequireError(http.StatusNotFound, "not_found")
}

func TestMissingBodyFieldIsNamed(t *testing.T) {
	apptest.NewServer(t).NewUser().Post("/listings", apptest.JSON{"category": "sell"}).RequireInvalidField("title")
}

func TestNestedInvalidFieldIsNamedByPath(t *testing.T) {
	body := apptest.JSON{"storeId": uuid.New(), "mode": "pickup", "payMethod": "onPickup", "items": []apptest.JSON{{"itemId": "x", "qty": 1}}}

	apptest.NewServer(t).NewUser().Post("/orders", body).RequireInvalidField("items.0.itemId")
}

func TestInvalidFieldOfComposedSchemaIsNamed(t *testing.T) {
	body := apptest.BuildListingBody(apptest.JSON{"contentVersion": 1, "priceFen": -1})

	apptest.NewServer(t).NewUser().Put("/listings/"+uuid.NewString(), body).RequireInvalidField("priceFen")
}

func TestNULInBodyIsNamed(t *testing.T) {
	body := apptest.BuildListingBody(apptest.JSON{"title": "二手\x00自行车"})

	apptest.NewServer(t).NewUser().Post("/listings", body).RequireInvalidField("title")
}

func TestFieldInOtherCaseCannotReplaceValidatedField(t *testing.T) {
	body := []byte(`{"category":"sell","title":"二手自行车","description":"骑了半年，车况很好，可以试骑。","contactPhone":"13912345678","priceFen":100,"PRICEFEN":-1}`)

	created := apptest.Decode[struct{ PriceFen int }](apptest.NewServer(t).NewUser().SendBytes(http.MethodPost, "/listings", "application/json", body))

	assert.Equal(t, 100, created.PriceFen)
}

func TestOversizedBodyIsRefused(t *testing.T) {
	user := apptest.NewServer(t).NewUser()

	user.SendBytes(http.MethodPost, "/listings", "application/json", bytes.Repeat([]byte(" "), 65<<10)).
		RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestUnknownRouteAnswersWithErrorBody(t *testing.T) {
	apptest.NewServer(t).NewGuest().Get("/metrics").RequireError(http.StatusNotFound, "route_not_found")
}

func TestDatabaseErrorTextStaysOutOfResponse(t *testing.T) {
	server := apptest.NewServer(t)
	user := server.NewUser()
	assert.NoError(t, server.DB.Exec("DROP TABLE notifications").Error)

	response := user.Get("/me/notifications")

	response.RequireError(http.StatusInternalServerError, "internal_error")
	assert.NotContains(t, string(response.Body), "notifications")
}

func TestSimultaneousRequestsWithOneKeyCreateOneResource(t *testing.T) {
	user := apptest.NewServer(t).NewUser().WithHeader("Idempotency-Key", "draft-1")
	body := apptest.BuildListingBody(nil)

	responses := apptest.SendConcurrently(10, func(int) *apptest.Response { return user.Post("/listings", body) })

	createdIDs := map[uuid.UUID]bool{}
	for _, response := range responses {
		createdIDs[apptest.Decode[struct{ ID uuid.UUID }](response).ID] = true
	}
	assert.Len(t, createdIDs, 1)
}

func TestIdempotencyKeyIsScopedToUser(t *testing.T) {
	server := apptest.NewServer(t)
	createListing := func() uuid.UUID {
		user := server.NewUser().WithHeader("Idempotency-Key", "draft-1")
		return apptest.Decode[struct{ ID uuid.UUID }](user.Post("/listings", apptest.BuildListingBody(nil))).ID
	}

	assert.NotEqual(t, createListing(), createListing())
}
