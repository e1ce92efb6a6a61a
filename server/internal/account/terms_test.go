package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/terms"
)

func TestTermsAreReadableWithEndedSession(t *testing.T) {
	client := apptest.NewServer(t).NewUser()
	client.Post("/auth/logout", nil).RequireSuccess()

	texts := apptest.Decode[openapi.Terms](client.Get("/terms"))

	assert.Equal(t, terms.CurrentVersion, texts.Version)
}

func TestTranslationsHaveSameSections(t *testing.T) {
	translations := apptest.Decode[openapi.Terms](apptest.NewServer(t).NewGuest().Get("/terms")).Translations

	assert.Len(t, translations.En.Agreement.Sections, len(translations.ZhCN.Agreement.Sections))
	assert.Len(t, translations.En.PrivacyPolicy.Sections, len(translations.ZhCN.PrivacyPolicy.Sections))
}

func TestAcceptanceKeepsVersionAndFirstTime(t *testing.T) {
	server := apptest.NewServer(t)
	client, _ := signIn(server, testPhone)
	body := apptest.JSON{"termsVersion": terms.CurrentVersion}
	client.Post("/me/terms-acceptance", body).RequireSuccess()

	server.Clock.Advance(time.Hour)
	account := apptest.Decode[openapi.Account](client.Post("/me/terms-acceptance", body))

	assert.Equal(t, new(terms.CurrentVersion), account.TermsVersion)
	require.NotNil(t, account.TermsAcceptedAt)
	assert.Equal(t, apptest.StartTime, account.TermsAcceptedAt.UTC())
}

func TestAcceptanceOfStaleVersionIsRefused(t *testing.T) {
	client, _ := signIn(apptest.NewServer(t), testPhone)

	client.Post("/me/terms-acceptance", apptest.JSON{"termsVersion": "2020-01-01"}).RequireError(http.StatusConflict, "terms_version_stale")

	assert.Nil(t, getAccount(client).TermsAcceptedAt)
}
