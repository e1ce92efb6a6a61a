package fake_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/dev/fake"
	"zhenhao/server/internal/payment"
)

func TestPaymentPageSendsASignedCallbackForEachOutcome(t *testing.T) {
	gateway := fake.NewPaymentGateway()
	events := make(chan payment.Event, 1)
	server := httptest.NewServer(gateway.ServePaymentPage(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		event, err := gateway.ParseCallback(request.Header, body)
		assert.NoError(t, err)
		events <- event
	})))
	t.Cleanup(server.Close)
	paymentID := uuid.New()
	_, err := gateway.CreatePayment(t.Context(), payment.Request{PaymentID: paymentID, AmountFen: 2900})
	require.NoError(t, err)

	for outcome, expectedType := range map[string]payment.EventType{"succeed": payment.PaymentSucceeded, "fail": payment.PaymentFailed} {
		pageURL := server.URL + "/dev/payments/" + paymentID.String()
		response, err := server.Client().PostForm(pageURL, url.Values{"outcome": {outcome}}) //nolint:noctx // The server is the test's own.
		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
		require.Len(t, events, 1)
		assert.Equal(t, payment.Event{Type: expectedType, ID: paymentID, AmountFen: 2900}, <-events)
	}
}
