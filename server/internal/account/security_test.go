package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/openapi"
)

const newPhone = "13787654321"

// requestPhoneChange returns a body for POST /me/phone-change with both correct codes.
func requestPhoneChange(server *apptest.Server, client *apptest.Client, phone string) apptest.JSON {
	client.Post("/me/phone-change/codes", apptest.JSON{"newPhone": phone}).RequireSuccess()
	return apptest.JSON{
		"newPhone":         phone,
		"currentPhoneCode": server.SMS.GetLastCode(client.Phone),
		"newPhoneCode":     server.SMS.GetLastCode(phone),
	}
}

func TestSignOutEndsOnlyCurrentSession(t *testing.T) {
	server := apptest.NewServer(t)
	current, _ := signIn(server, testPhone)
	other, _ := signIn(server, testPhone)

	current.Post("/auth/logout", nil).RequireSuccess()

	current.Get("/me").RequireStatus(http.StatusUnauthorized)
	other.Get("/me").RequireSuccess()
}

func TestSignOutOfOtherDevicesKeepsCurrentSession(t *testing.T) {
	server := apptest.NewServer(t)
	current, _ := signIn(server, testPhone)
	other, _ := signIn(server, testPhone)

	result := apptest.Decode[openapi.SignOutResult](current.Delete("/me/other-sessions"))

	assert.Equal(t, 1, result.EndedSessionCount)
	current.Get("/me").RequireSuccess()
	other.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestPhoneChangeMovesAccount(t *testing.T) {
	server := apptest.NewServer(t)
	client, _ := signIn(server, testPhone)

	client.Post("/me/phone-change", requestPhoneChange(server, client, newPhone)).RequireSuccess()

	byNewPhone, _ := signIn(server, newPhone)
	byOldPhone, _ := signIn(server, testPhone)
	assert.Equal(t, client.ID, byNewPhone.ID)
	assert.NotEqual(t, client.ID, byOldPhone.ID)
}

func TestPhoneChangeEndsOtherSessions(t *testing.T) {
	server := apptest.NewServer(t)
	current, _ := signIn(server, testPhone)
	other, _ := signIn(server, testPhone)

	current.Post("/me/phone-change", requestPhoneChange(server, current, newPhone)).RequireSuccess()

	other.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestWrongPhoneChangeCodeConsumesNeitherCode(t *testing.T) {
	for _, field := range []string{"currentPhoneCode", "newPhoneCode"} {
		t.Run(field, func(t *testing.T) {
			server := apptest.NewServer(t)
			client := server.NewUser()
			body := requestPhoneChange(server, client, newPhone)
			code := body[field].(string)

			body[field] = getWrongCode(code)
			client.Post("/me/phone-change", body).RequireInvalidField(field)

			body[field] = code
			client.Post("/me/phone-change", body).RequireSuccess()
		})
	}
}

func TestPhoneChangeRefusesNumberOfAnotherAccount(t *testing.T) {
	server := apptest.NewServer(t)
	client := server.NewUser()
	body := requestPhoneChange(server, client, server.NewUser().Phone)

	client.Post("/me/phone-change", body).RequireError(http.StatusConflict, "phone_in_use")
}

func TestPhoneChangeRefusesCurrentNumber(t *testing.T) {
	client := apptest.NewServer(t).NewUser()

	client.Post("/me/phone-change/codes", apptest.JSON{"newPhone": client.Phone}).RequireInvalidField("newPhone")
}

func TestPhoneChangeCodeDoesNotSignIn(t *testing.T) {
	server := apptest.NewServer(t)
	requestPhoneChange(server, server.NewUser(), newPhone)

	verifyCode(server, newPhone, server.SMS.GetLastCode(newPhone)).RequireInvalidField("code")
}
