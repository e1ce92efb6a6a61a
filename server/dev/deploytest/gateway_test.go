//go:build deployment

package deploytest

import (
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/payment"
	"zhenhao/server/internal/sms"
	"zhenhao/server/internal/webhook"
)

// gateway simulates the operator's SMS and payment adapter, as docs/gateways.md and docs/payments.md specify it.
type gateway struct {
	url    string
	signer *webhook.Client
	// isHanging makes every request wait until its caller disconnects.
	isHanging atomic.Bool

	mutex        sync.Mutex
	codesByPhone map[string]string
	// paymentsByOrder holds the latest payment request of each order.
	paymentsByOrder map[uuid.UUID]payment.Request
	refunds         map[uuid.UUID]payment.RefundRequest
}

func startGateway(t *testing.T) *gateway {
	t.Helper()
	g := &gateway{
		codesByPhone:    map[string]string{},
		paymentsByOrder: map[uuid.UUID]payment.Request{},
		refunds:         map[uuid.UUID]payment.RefundRequest{},
	}
	routes := http.NewServeMux()
	routes.Handle("POST /messages", handleSigned(t, g, func(message sms.Message) any {
		g.codesByPhone[message.Phone] = message.Parameters["code"]
		return nil
	}))
	routes.Handle("POST /payments", handleSigned(t, g, func(request payment.Request) any {
		g.paymentsByOrder[request.OrderID] = request
		return jsonObject{"paymentUrl": g.url + "/pay"}
	}))
	routes.Handle("POST /refunds", handleSigned(t, g, func(request payment.RefundRequest) any {
		g.refunds[request.RefundID] = request
		return jsonObject{"status": "succeeded"}
	}))
	server := httptest.NewServer(routes)
	t.Cleanup(server.Close)
	signer, err := webhook.NewClient(webhook.Config{URL: server.URL, Secret: gatewaySecret})
	require.NoError(t, err)
	g.url, g.signer = server.URL, signer
	return g
}

// handleSigned verifies and decodes a request, then calls answer with the gateway's lock held.
func handleSigned[T any](t *testing.T, g *gateway, answer func(T) any) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		if err != nil || g.isHanging.Load() {
			<-request.Context().Done()
			return
		}
		var payload T
		assert.NoError(t, g.signer.VerifySignature(request.Header, body))
		assert.NoError(t, json.Unmarshal(body, &payload))
		g.mutex.Lock()
		defer g.mutex.Unlock()
		_ = json.NewEncoder(writer).Encode(answer(payload))
	}
}

func (g *gateway) getCode(phone string) string {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return g.codesByPhone[phone]
}

func (g *gateway) getRefunds() map[uuid.UUID]payment.RefundRequest {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return maps.Clone(g.refunds)
}

// buildPaymentCallback returns the signed request that reports the order's latest payment as successful.
func (g *gateway) buildPaymentCallback(orderID uuid.UUID) (apiRequest, error) {
	g.mutex.Lock()
	requested := g.paymentsByOrder[orderID]
	g.mutex.Unlock()
	body, err := json.Marshal(payment.Event{Type: payment.PaymentSucceeded, ID: requested.PaymentID, AmountFen: requested.AmountFen})
	if err != nil {
		return apiRequest{}, err
	}
	header, err := g.signer.BuildHeader("paid-"+requested.PaymentID.String(), body)
	return apiRequest{method: http.MethodPost, path: "/payments/callback", header: header, body: body}, err
}
