package payment_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/payment"
	"zhenhao/server/internal/webhook"
)

const secret = "c2VjcmV0LWZvci10ZXN0cw=="

var paymentID = uuid.MustParse("0195f3c2-0000-7000-8000-000000000001")

type receivedRequest struct {
	path   string
	header http.Header
	body   []byte
}

// startProvider returns a gateway whose provider answers with responseBody, and the last request that it received.
func startProvider(t *testing.T, responseBody string) (payment.HTTPGateway, *receivedRequest) {
	t.Helper()
	received := &receivedRequest{}
	provider := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		*received = receivedRequest{path: request.URL.Path, header: request.Header, body: body}
		_, err = io.WriteString(writer, responseBody)
		assert.NoError(t, err)
	}))
	t.Cleanup(provider.Close)
	client, err := webhook.NewClient(webhook.Config{URL: provider.URL, Secret: secret})
	require.NoError(t, err)
	return payment.HTTPGateway{Client: client}, received
}

func TestCreatePaymentSendsASignedRequestKeyedByPaymentID(t *testing.T) {
	gateway, received := startProvider(t, `{"paymentUrl": "https://pay.example.com/1"}`)
	paymentURL, err := gateway.CreatePayment(t.Context(), payment.Request{PaymentID: paymentID, AmountFen: 2900})

	require.NoError(t, err)
	assert.Equal(t, "https://pay.example.com/1", paymentURL)
	assert.Equal(t, "/payments", received.path)
	assert.Equal(t, paymentID.String(), received.header.Get("webhook-id"))
	assert.NoError(t, gateway.Client.VerifySignature(received.header, received.body))
}

func TestCreatePaymentFailsWithoutAnAbsoluteURL(t *testing.T) {
	for _, responseBody := range []string{`{}`, `{"paymentUrl": "/pay"}`, `<html>`} {
		gateway, _ := startProvider(t, responseBody)
		_, err := gateway.CreatePayment(t.Context(), payment.Request{PaymentID: paymentID})
		assert.Error(t, err, responseBody)
	}
}

func TestCreateRefundIsConfirmedOnlyByStatusSucceeded(t *testing.T) {
	for status, expected := range map[string]bool{"succeeded": true, "pending": false} {
		gateway, _ := startProvider(t, `{"status": "`+status+`"}`)
		isConfirmed, err := gateway.CreateRefund(t.Context(), payment.RefundRequest{PaymentID: paymentID})
		require.NoError(t, err)
		assert.Equal(t, expected, isConfirmed)
	}
}

func TestCreateRefundFailsOnAnyOtherStatus(t *testing.T) {
	gateway, _ := startProvider(t, `{"status": "failed"}`)
	_, err := gateway.CreateRefund(t.Context(), payment.RefundRequest{PaymentID: paymentID})
	assert.ErrorContains(t, err, "failed")
}

func TestParseCallbackRefusesAModifiedBody(t *testing.T) {
	gateway, _ := startProvider(t, "")
	header, err := gateway.Client.BuildHeader("message-1", []byte(`{"type": "payment.failed"}`))
	require.NoError(t, err)
	_, err = gateway.ParseCallback(header, []byte(`{"type": "payment.succeeded"}`))
	assert.ErrorIs(t, err, payment.ErrInvalidSignature)
}

func TestParseCallbackRefusesAnUnknownType(t *testing.T) {
	gateway, _ := startProvider(t, "")
	body := []byte(`{"type": "payment.disputed"}`)
	header, err := gateway.Client.BuildHeader("message-1", body)
	require.NoError(t, err)
	_, err = gateway.ParseCallback(header, body)
	assert.ErrorContains(t, err, "unknown callback type")
}
