//go:build deployment

package deploytest

import (
	"context"
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

const (
	// maxRoundCount bounds each customer's work, however long the faults take.
	maxRoundCount = 250
	roundInterval = 400 * time.Millisecond
)

// load makes customers post, like and order through two instances, resending each request as the app would.
type load struct {
	t            *testing.T
	gateway      *gateway
	instanceURLs []string
	orderBody    jsonObject
	likePath     string

	mutex  sync.Mutex
	totals loadTotals
}

// loadTotals holds what the servers acknowledged.
type loadTotals struct {
	listingIDs       []uuid.UUID
	orderIDs         []uuid.UUID
	likeToggleCounts map[uuid.UUID]int
	failureCounts    map[string]int
}

func (l *load) updateTotals(update func(*loadTotals)) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	update(&l.totals)
}

func (l *load) countOrders() int {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return len(l.totals.orderIDs)
}

// runCustomer completes whole rounds until ctx is cancelled.
func (l *load) runCustomer(ctx context.Context, customer user) {
	for round := 0; round < maxRoundCount && ctx.Err() == nil && !l.t.Failed(); round++ {
		listingBody := buildListingBody(fmt.Sprintf("二手缝纫机 %d 号", round))
		listing := l.sendUntilAcknowledged(newRequest(customer.token, http.MethodPost, "/listings", listingBody))
		l.sendUntilAcknowledged(newRequest(customer.token, http.MethodPost, l.likePath, nil))
		orderID := l.payAndCancelOrder(customer)
		l.updateTotals(func(totals *loadTotals) {
			totals.listingIDs = append(totals.listingIDs, listing.ID)
			totals.orderIDs = append(totals.orderIDs, orderID)
			totals.likeToggleCounts[customer.id]++
		})
		time.Sleep(roundInterval)
	}
}

// payAndCancelOrder leaves an order that must be refunded exactly once.
func (l *load) payAndCancelOrder(customer user) uuid.UUID {
	order := l.sendUntilAcknowledged(newRequest(customer.token, http.MethodPost, "/orders", l.orderBody))
	orderPath := "/orders/" + order.ID.String()
	l.sendUntilAcknowledged(newRequest(customer.token, http.MethodPost, orderPath+"/payments", nil))
	callback, err := l.gateway.buildPaymentCallback(order.ID)
	assert.NoError(l.t, err)
	l.sendUntilAcknowledged(callback)
	// A cancellation that committed before its response was lost answers the resend with 409.
	l.sendUntilAcknowledged(newRequest(customer.token, http.MethodPatch, orderPath+"/status", jsonObject{"status": "cancelled"}), http.StatusConflict)
	return order.ID
}

// sendUntilAcknowledged resends request to a random instance. Until it succeeds, the only
// acceptable outcomes are no response or a 503 with a message.
func (l *load) sendUntilAcknowledged(request apiRequest, acceptedStatuses ...int) apiResponse {
	for deadline := time.Now().Add(waitTimeout); time.Now().Before(deadline) && !l.t.Failed(); time.Sleep(pollInterval) {
		response, err := sendRequest(l.instanceURLs[rand.IntN(len(l.instanceURLs))], request)
		failure := "no response"
		if err == nil {
			if response.status < http.StatusMultipleChoices || slices.Contains(acceptedStatuses, response.status) {
				return response
			}
			assert.Equal(l.t, http.StatusServiceUnavailable, response.status, "%s %s answered %s", request.method, request.path, response.body)
			assert.NotEmpty(l.t, response.Message)
			failure = response.Code
		}
		l.updateTotals(func(totals *loadTotals) { totals.failureCounts[failure]++ })
	}
	l.t.Errorf("%s %s was never acknowledged", request.method, request.path)
	return apiResponse{}
}
