package fake

import (
	"bytes"
	"context"
	"crypto/rand"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"net/http"
	"sync"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zhenhao/server/internal/payment"
	"zhenhao/server/internal/webhook"
)

// PaymentGateway records payments and refunds without moving money. Its callbacks are signed,
// and verified by the production code. GetMessages returns the refund requests, and SetFailure fails them.
type PaymentGateway struct {
	recorder[payment.RefundRequest]
	signer *webhook.Client

	stateMutex       sync.Mutex
	payments         map[uuid.UUID]payment.Request
	isRefundDeferred bool
}

// NewPaymentGateway returns a gateway with a random signing secret.
func NewPaymentGateway() *PaymentGateway {
	secret := base64.StdEncoding.EncodeToString([]byte(rand.Text()))
	return &PaymentGateway{
		// The client only signs and verifies, so its URL is never requested.
		signer:   lo.Must(webhook.NewClient(webhook.Config{URL: "http://payments.invalid", Secret: secret})),
		payments: map[uuid.UUID]payment.Request{},
	}
}

// CreatePayment implements payment.Gateway. The URL leads to the page that ServePaymentPage adds.
func (g *PaymentGateway) CreatePayment(ctx context.Context, request payment.Request) (string, error) {
	g.stateMutex.Lock()
	defer g.stateMutex.Unlock()
	g.payments[request.PaymentID] = request
	return getOrigin(ctx) + paymentPagePath + request.PaymentID.String(), nil
}

// CreateRefund implements payment.Gateway.
func (g *PaymentGateway) CreateRefund(_ context.Context, request payment.RefundRequest) (bool, error) {
	if err := g.recordMessage(request); err != nil {
		return false, err
	}
	g.stateMutex.Lock()
	defer g.stateMutex.Unlock()
	return !g.isRefundDeferred, nil
}

// ParseCallback implements payment.Gateway.
func (g *PaymentGateway) ParseCallback(header http.Header, body []byte) (payment.Event, error) {
	return payment.HTTPGateway{Client: g.signer}.ParseCallback(header, body)
}

// DeferRefunds makes every later refund stay unconfirmed until a callback reports it.
func (g *PaymentGateway) DeferRefunds() {
	g.stateMutex.Lock()
	defer g.stateMutex.Unlock()
	g.isRefundDeferred = true
}

// BuildCallback returns the signed request that reports event to the server at origin.
func (g *PaymentGateway) BuildCallback(ctx context.Context, origin string, event payment.Event) (*http.Request, error) {
	body, err := json.Marshal(event)
	if err != nil {
		return nil, fmt.Errorf("encode callback: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, origin+"/payments/callback", bytes.NewReader(body))
	if err != nil {
		return nil, fmt.Errorf("build callback: %w", err)
	}
	request.Header, err = g.signer.BuildHeader(uuid.NewString(), body)
	return request, err
}

func (g *PaymentGateway) findPayment(encodedID string) (payment.Request, bool) {
	paymentID, err := uuid.Parse(encodedID)
	if err != nil {
		return payment.Request{}, false
	}
	g.stateMutex.Lock()
	defer g.stateMutex.Unlock()
	request, exists := g.payments[paymentID]
	return request, exists
}
