package webhook_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/webhook"
)

const secret = "whsec_c2VjcmV0LWZvci10ZXN0cw=="

func newClient(t *testing.T, handler http.HandlerFunc) *webhook.Client {
	t.Helper()
	gateway := httptest.NewServer(handler)
	t.Cleanup(gateway.Close)
	client, err := webhook.NewClient(webhook.Config{URL: gateway.URL + "/v1/", Secret: secret})
	require.NoError(t, err)
	return client
}

func TestRequestVerifiesWithReferenceLibrary(t *testing.T) {
	verifier, err := standardwebhooks.NewWebhook(secret)
	require.NoError(t, err)
	client := newClient(t, func(_ http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		assert.NoError(t, verifier.Verify(body, request.Header))
		assert.Equal(t, "/v1/messages", request.URL.Path)
	})

	require.NoError(t, client.PostJSON(t.Context(), "/messages", "message-1", map[string]string{"text": "你好"}, nil))
}

func TestFailureStatusIsAnError(t *testing.T) {
	client := newClient(t, func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusBadGateway) })

	assert.ErrorContains(t, client.PostJSON(t.Context(), "/messages", "message-1", nil, nil), "502")
}

func TestChangedBodyFailsVerification(t *testing.T) {
	client := newClient(t, nil)
	header, err := client.BuildHeader("message-1", []byte(`{"amountFen":100}`))
	require.NoError(t, err)

	assert.Error(t, client.VerifySignature(header, []byte(`{"amountFen":1}`)))
}
