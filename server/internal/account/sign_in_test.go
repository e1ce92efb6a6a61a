package account_test

import (
	"errors"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

const testPhone = "13912345678"

func requestCode(server *apptest.Server, phone string) *apptest.Response {
	return server.NewGuest().Post("/auth/code", apptest.JSON{"phone": phone})
}

func verifyCode(server *apptest.Server, phone, code string) *apptest.Response {
	return server.NewGuest().WithHeader("Accept-Language", "en").Post("/auth/verify", apptest.JSON{"phone": phone, "code": code})
}

func receiveCode(server *apptest.Server, phone string) string {
	requestCode(server, phone).RequireSuccess()
	return server.SMS.GetLastCode(phone)
}

// signIn goes through the SMS flow and returns a client for the new session.
func signIn(server *apptest.Server, phone string) (*apptest.Client, openapi.SignInResult) {
	result := apptest.Decode[openapi.SignInResult](verifyCode(server, phone, receiveCode(server, phone)))
	client := server.NewGuest()
	client.ID, client.Phone, client.Token = result.User.ID, phone, result.Token
	return client, result
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func getAccount(client *apptest.Client) openapi.Account {
	return apptest.Decode[openapi.Account](client.Get("/me"))
}

func TestFirstSignInCreatesResident(t *testing.T) {
	client, result := signIn(apptest.NewServer(t), testPhone)

	assert.False(t, result.Restored)
	assert.Equal(t, testPhone, getAccount(client).Phone)
	assert.Equal(t, []openapi.Role{openapi.RoleResident}, result.User.Roles)
	assert.Nil(t, result.User.TermsAcceptedAt)
}

func TestSecondSignInReturnsSameAccount(t *testing.T) {
	server := apptest.NewServer(t)

	first, _ := signIn(server, testPhone)
	second, _ := signIn(server, testPhone)

	assert.Equal(t, first.ID, second.ID)
}

func TestSignInAcceptsInputAsTyped(t *testing.T) {
	server := apptest.NewServer(t)
	requestCode(server, "+86 139-1234-5678").RequireSuccess()
	code := server.SMS.GetLastCode(testPhone)

	result := apptest.Decode[openapi.SignInResult](verifyCode(server, "１３９１２３４５６７８", code[:3]+" "+code[3:]))

	assert.Equal(t, testPhone, result.User.Phone)
}

func TestInvalidPhoneGetsNoMessage(t *testing.T) {
	server := apptest.NewServer(t)

	requestCode(server, "12912345678").RequireInvalidField("phone")

	assert.Empty(t, server.SMS.GetMessages())
}

func TestCodeAndPhoneAreStoredHashed(t *testing.T) {
	server := apptest.NewServer(t)
	code := receiveCode(server, testPhone)

	var stored model.VerificationCode
	require.NoError(t, server.DB.Take(&stored).Error)

	assert.NotContains(t, stored.CodeHash, code)
	assert.NotContains(t, stored.PhoneHash, testPhone)
}

func TestCodeWorksOnce(t *testing.T) {
	server := apptest.NewServer(t)
	code := receiveCode(server, testPhone)

	verifyCode(server, testPhone, code).RequireSuccess()

	verifyCode(server, testPhone, code).RequireInvalidField("code")
}

func TestSimultaneousVerificationsSucceedOnce(t *testing.T) {
	server := apptest.NewServer(t)
	code := receiveCode(server, testPhone)

	responses := apptest.SendConcurrently(20, func(int) *apptest.Response { return verifyCode(server, testPhone, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 19}, apptest.CountStatuses(responses))
}

func TestCodeExpiresAfterFiveMinutes(t *testing.T) {
	server := apptest.NewServer(t)
	code := receiveCode(server, testPhone)

	server.Clock.Advance(5 * time.Minute)

	assert.Contains(t, verifyCode(server, testPhone, code).RequireInvalidField("code"), "expired")
}

func TestCodeSurvivesFourWrongAttempts(t *testing.T) {
	server := apptest.NewServer(t)
	code := receiveCode(server, testPhone)

	for remaining := 4; remaining > 0; remaining-- {
		message := verifyCode(server, testPhone, getWrongCode(code)).RequireInvalidField("code")
		assert.Contains(t, message, fmt.Sprintf("Attempts left: %d", remaining))
	}

	verifyCode(server, testPhone, code).RequireSuccess()
}

func TestFiveWrongAttemptsVoidCode(t *testing.T) {
	server := apptest.NewServer(t)
	code := receiveCode(server, testPhone)

	apptest.SendConcurrently(5, func(int) *apptest.Response { return verifyCode(server, testPhone, getWrongCode(code)) })

	assert.Contains(t, verifyCode(server, testPhone, code).RequireInvalidField("code"), "Too many wrong attempts")
}

func TestNewCodeResetsAttempts(t *testing.T) {
	server := apptest.NewServer(t)
	code := receiveCode(server, testPhone)
	for range 5 {
		verifyCode(server, testPhone, getWrongCode(code))
	}

	server.Clock.Advance(time.Minute)

	verifyCode(server, testPhone, receiveCode(server, testPhone)).RequireSuccess()
}

func TestResendWaitsSixtySeconds(t *testing.T) {
	server := apptest.NewServer(t)
	requestCode(server, testPhone).RequireSuccess()

	server.Clock.Advance(45 * time.Second)
	response := requestCode(server, testPhone)

	response.RequireError(http.StatusTooManyRequests, "code_resend_too_soon")
	assert.Equal(t, "15", response.Header.Get("Retry-After"))
}

func TestSimultaneousCodeRequestsSendOneMessage(t *testing.T) {
	server := apptest.NewServer(t)

	responses := apptest.SendConcurrently(10, func(int) *apptest.Response { return requestCode(server, testPhone) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusTooManyRequests: 9}, apptest.CountStatuses(responses))
	assert.Len(t, server.SMS.GetMessages(), 1)
}

func TestPhoneGetsTenCodesPerDay(t *testing.T) {
	server := apptest.NewServer(t)
	for range 10 {
		requestCode(server, testPhone).RequireSuccess()
		server.Clock.Advance(time.Minute)
	}

	requestCode(server, testPhone).RequireError(http.StatusTooManyRequests, "code_phone_quota_exceeded")

	server.Clock.Advance(24 * time.Hour)
	requestCode(server, testPhone).RequireSuccess()
}

func TestSharedLimitsApplyAcrossPhones(t *testing.T) {
	codesByVariable := map[string]string{"CODES_PER_IP_PER_DAY": "code_ip_quota_exceeded", "CODES_PER_DAY": "code_global_quota_exceeded"}
	for variable, expectedCode := range codesByVariable {
		t.Run(variable, func(t *testing.T) {
			server := apptest.NewServer(t, apptest.WithVariable(variable, "1"))
			requestCode(server, testPhone).RequireSuccess()

			requestCode(server, "13912345679").RequireError(http.StatusTooManyRequests, expectedCode)
		})
	}
}

func TestGatewayFailureAllowsImmediateRetry(t *testing.T) {
	server := apptest.NewServer(t, apptest.WithVariable("CODES_PER_PHONE_PER_DAY", "1"))
	server.SMS.SetFailure(errors.New("gateway unavailable"))
	requestCode(server, testPhone).RequireError(http.StatusServiceUnavailable, "sms_unavailable")

	server.SMS.SetFailure(nil)

	requestCode(server, testPhone).RequireSuccess()
}
