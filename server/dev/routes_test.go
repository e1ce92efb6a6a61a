package main

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"

	"zhenhao/server/dev/fake"
	"zhenhao/server/dev/local"
	"zhenhao/server/internal/app"
)

const lanAddress = "192.0.2.10:50000"

// serveInMemory passes request to the router as if it came from remoteAddress.
func serveInMemory(request *http.Request, remoteAddress string) *httptest.ResponseRecorder {
	gin.SetMode(gin.TestMode)
	router := newRouter(&app.App{Handler: http.NotFoundHandler()}, &local.Fakes{Payments: &fake.PaymentGateway{}})
	request.RemoteAddr = remoteAddress
	response := httptest.NewRecorder()
	router.ServeHTTP(response, request)
	return response
}

func TestSignInRoutesRefuseOtherMachines(t *testing.T) {
	for path, method := range map[string]string{"/dev/sms": http.MethodGet, "/dev/sessions": http.MethodPost} {
		request := httptest.NewRequestWithContext(t.Context(), method, path, nil)

		require.Equal(t, http.StatusForbidden, serveInMemory(request, lanAddress).Code, path)
	}
}

func TestSignInRoutesIgnoreForwardedFor(t *testing.T) {
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/dev/sessions", nil)
	request.Header.Set("X-Forwarded-For", "127.0.0.1")

	require.Equal(t, http.StatusForbidden, serveInMemory(request, lanAddress).Code)
}

func TestSignInRoutesAnswerLoopback(t *testing.T) {
	for _, remoteAddress := range []string{"127.0.0.1:50000", "[::1]:50000"} {
		requestWithoutBody := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/dev/sessions", nil)

		require.Equal(t, http.StatusBadRequest, serveInMemory(requestWithoutBody, remoteAddress).Code, remoteAddress)
	}
}

func TestResponseToRequestWithoutOriginAllowsEveryOrigin(t *testing.T) {
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/media/id", nil)

	require.Equal(t, "*", serveInMemory(request, lanAddress).Header().Get("Access-Control-Allow-Origin"))
}
