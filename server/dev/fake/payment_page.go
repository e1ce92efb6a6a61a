package fake

import (
	"context"
	_ "embed"
	"fmt"
	"html/template"
	"log/slog"
	"net"
	"net/http"
	"time"

	"zhenhao/server/internal/payment"
)

const (
	paymentPagePath = "/dev/payments/"
	// lateCallbackDelay leaves time to cancel the order in the app before the payment arrives.
	lateCallbackDelay = 30 * time.Second
)

//go:embed payment_page.html
var paymentPageSource string

var paymentPageTemplate = template.Must(template.New("payment").Parse(paymentPageSource))

// callbackClient has a transport of its own, which ignores proxy variables.
var callbackClient = &http.Client{Timeout: 10 * time.Second, Transport: &http.Transport{}}

type originKey struct{}

// getOrigin returns the server's address as the current client sees it; a phone and the preview differ.
func getOrigin(ctx context.Context) string {
	if origin, ok := ctx.Value(originKey{}).(string); ok {
		return origin
	}
	return "http://localhost"
}

// ServePaymentPage wraps api with a page on which a payment succeeds, fails or succeeds late.
func (g *PaymentGateway) ServePaymentPage(api http.Handler) http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc(paymentPagePath+"{id}", g.handlePaymentPage)
	mux.HandleFunc("/", func(writer http.ResponseWriter, request *http.Request) {
		api.ServeHTTP(writer, request.WithContext(context.WithValue(request.Context(), originKey{}, "http://"+request.Host)))
	})
	return mux
}

func (g *PaymentGateway) handlePaymentPage(writer http.ResponseWriter, request *http.Request) {
	pending, exists := g.findPayment(request.PathValue("id"))
	if !exists {
		http.Error(writer, "unknown payment ID; the fake gateway forgets payments on restart", http.StatusNotFound)
		return
	}
	// Callbacks go to the address that accepted this connection, which a client cannot choose.
	listenAddress, _ := request.Context().Value(http.LocalAddrContextKey).(net.Addr)
	outcome := request.PostFormValue("outcome")
	switch outcome {
	case "succeed":
		g.deliverCallback(listenAddress, payment.PaymentSucceeded, pending)
	case "fail":
		g.deliverCallback(listenAddress, payment.PaymentFailed, pending)
	case "late":
		time.AfterFunc(lateCallbackDelay, func() { g.deliverCallback(listenAddress, payment.PaymentSucceeded, pending) })
	}
	// Gin presets 404 for a handler that it reaches through NoRoute.
	writer.WriteHeader(http.StatusOK)
	err := paymentPageTemplate.Execute(writer, map[string]any{
		"Description":  pending.Description,
		"Amount":       fmt.Sprintf("%d.%02d", pending.AmountFen/100, pending.AmountFen%100),
		"Outcome":      outcome,
		"DelaySeconds": lateCallbackDelay.Seconds(),
	})
	if err != nil {
		slog.Error("render fake payment page", "error", err)
	}
}

func (g *PaymentGateway) deliverCallback(listenAddress net.Addr, eventType payment.EventType, pending payment.Request) {
	event := payment.Event{Type: eventType, ID: pending.PaymentID, AmountFen: pending.AmountFen}
	request, err := g.BuildCallback(context.Background(), "http://"+listenAddress.String(), event)
	if err != nil {
		slog.Error("build fake payment callback", "error", err)
		return
	}
	response, err := callbackClient.Do(request)
	if err != nil {
		slog.Error("send fake payment callback", "error", err)
		return
	}
	defer response.Body.Close()
	slog.Info("fake payment callback", "type", eventType, "payment_id", event.ID, "status", response.StatusCode)
}
