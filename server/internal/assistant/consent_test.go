package assistant_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/app"
	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/openapi"
)

func assertProviderUnreachable(t *testing.T, server *apptest.Server, client *apptest.Client) {
	t.Helper()
	for _, response := range []*apptest.Response{sendChat(client, "你好"), sendPolish(client, "你好"), sendRecording(client)} {
		response.RequireError(http.StatusForbidden, "ai_consent_required")
	}
	assert.False(t, getStatus(client).HasConsent)
	assert.Empty(t, server.ChatModel.GetRequests())
	assert.Zero(t, server.Transcriber.GetRequestCount())
}

func TestNoRequestReachesProviderBeforeConsent(t *testing.T) {
	server := apptest.NewServer(t)

	assertProviderUnreachable(t, server, server.NewUser())
}

func TestNoRequestReachesProviderAfterWithdrawal(t *testing.T) {
	server := apptest.NewServer(t)
	client := newConsentingUser(server)

	account := apptest.Decode[openapi.Account](client.Delete("/me/ai-consent"))

	assert.Nil(t, account.AiConsentAt)
	assertProviderUnreachable(t, server, client)
}

func TestConsentDoesNotCoverAnotherProvider(t *testing.T) {
	first := apptest.NewServer(t)
	token := newConsentingUser(first).Token

	second := apptest.NewServer(t, apptest.WithVariable("DATABASE_URL", first.DatabaseURL), apptest.WithVariable("AI_PROVIDER_NAME", "Other"))
	client := second.NewGuest()
	client.Token = token

	assertProviderUnreachable(t, second, client)
}

func TestRepeatedConsentKeepsFirstTime(t *testing.T) {
	server := apptest.NewServer(t)
	client := newConsentingUser(server)

	server.Clock.Advance(time.Hour)
	account := apptest.Decode[openapi.Account](client.Post("/me/ai-consent", nil))

	assert.Equal(t, apptest.StartTime, account.AiConsentAt.UTC())
}

func TestServerWithoutProviderRefusesAIRoutes(t *testing.T) {
	client := apptest.NewServer(t, apptest.WithDependencies(func(dependencies *app.Dependencies) {
		dependencies.ChatModel, dependencies.Transcriber = nil, nil
	})).NewUser()

	for _, response := range []*apptest.Response{client.Get("/ai/status"), client.Post("/me/ai-consent", nil), sendChat(client, "你好"), sendRecording(client)} {
		response.RequireError(http.StatusServiceUnavailable, "ai_not_configured")
	}
}
