package address_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/openapi"
)

func startServer(t *testing.T, options ...apptest.Option) (*apptest.Server, *apptest.Client) {
	t.Parallel()
	server := apptest.NewServer(t, options...)
	return server, server.NewUser()
}

func listAddresses(client *apptest.Client) []openapi.Address {
	return apptest.Decode[openapi.AddressList](client.Get("/addresses")).Items
}

func getPath(address openapi.Address) string {
	return "/addresses/" + address.ID.String()
}

func TestTypedPhoneIsStoredAsElevenDigits(t *testing.T) {
	_, user := startServer(t)

	assert.Equal(t, "13912345678", user.CreateAddress(apptest.JSON{"phone": "+86 １３９-1234-5678"}).Phone)
}

func TestAddressCanBeSavedWithoutAPin(t *testing.T) {
	_, user := startServer(t)

	address := apptest.Decode[openapi.Address](user.Post("/addresses", apptest.JSON{"contactName": "阿强", "phone": "13912345678", "detail": "轧村 3 号"}))

	assert.Nil(t, address.Lat)
}

func TestLatitudeWithoutLongitudeIsRefused(t *testing.T) {
	_, user := startServer(t)
	body := apptest.BuildAddressBody(nil)
	delete(body, "lng")

	user.Post("/addresses", body).RequireInvalidField("lng")
}

func TestInvalidAddressNamesTheField(t *testing.T) {
	_, user := startServer(t)
	for field, value := range (apptest.JSON{"contactName": " ", "phone": "05723001101", "detail": strings.Repeat("路", 101), "lat": 91}) {
		user.Post("/addresses", apptest.BuildAddressBody(apptest.JSON{field: value})).RequireInvalidField(field)
	}
}

func TestEditedAddressMovesToTheTop(t *testing.T) {
	server, user := startServer(t)
	home, workshop := user.CreateAddress(nil), user.CreateAddress(apptest.JSON{"detail": "童装城 B 区"})
	server.Clock.Advance(time.Minute)

	user.Put(getPath(home), apptest.BuildAddressBody(apptest.JSON{"detail": "富民路 9 号"})).RequireSuccess()

	home.Detail = "富民路 9 号"
	assert.Equal(t, []openapi.Address{home, workshop}, listAddresses(user))
}

func TestDeletedAddressLeavesTheList(t *testing.T) {
	_, user := startServer(t)

	user.Delete(getPath(user.CreateAddress(nil))).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listAddresses(user))
}

func TestAddressIsPrivateToItsUser(t *testing.T) {
	server, user := startServer(t)
	address := user.CreateAddress(nil)
	other := server.NewUser()

	assert.Empty(t, listAddresses(other))
	other.Put(getPath(address), apptest.BuildAddressBody(apptest.JSON{"detail": "别处"})).RequireError(http.StatusNotFound, "address_not_found")
	other.Delete(getPath(address)).RequireError(http.StatusNotFound, "address_not_found")
	assert.Equal(t, []openapi.Address{address}, listAddresses(user))
}

func TestRetriedCreateAddsOneAddress(t *testing.T) {
	_, user := startServer(t)
	retryingUser := user.WithHeader("Idempotency-Key", "create-address")

	retryingUser.CreateAddress(nil)
	retryingUser.CreateAddress(nil)

	assert.Len(t, listAddresses(user), 1)
}

func TestSimultaneousCreatesRespectTheLimit(t *testing.T) {
	_, user := startServer(t, apptest.WithVariable("ADDRESSES_PER_USER", "2"))

	responses := apptest.SendConcurrently(6, func(int) *apptest.Response { return user.Post("/addresses", apptest.BuildAddressBody(nil)) })

	assert.Equal(t, map[int]int{http.StatusCreated: 2, http.StatusConflict: 4}, apptest.CountStatuses(responses))
}
