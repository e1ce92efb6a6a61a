//go:build deployment

package deploytest

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/payment"
	"zhenhao/server/internal/realtime"
)

const (
	customerCount  = 4
	outageDuration = 3 * time.Second
)

// TestFaults breaks each dependency in turn under load, then audits what the instances acknowledged.
func TestFaults(t *testing.T) {
	town := newDeployment(t)
	town.extraEnvironment = []string{"LISTINGS_PER_DAY=1000", "ORDERS_PER_DAY=1000"}
	// Both instances migrate the empty database at the same time.
	first, second := town.startInstance(), town.startInstance()
	first.waitUntilReady()
	second.waitUntilReady()
	town.newCommand("grant-role", moderatorPhone, "moderator").runToCompletion()
	moderator, merchant := town.signIn(first, moderatorPhone), town.signIn(second, "13700000003")
	post := first.call(merchant, http.MethodPost, "/news", jsonObject{"text": "今天夜市照常开放"})
	approveContent(first, moderator, "news", post.ID)

	traffic := &load{
		t: t, gateway: town.gateway, instanceURLs: []string{first.url, second.url},
		orderBody: openStore(first, moderator, merchant, "online"), likePath: "/news/" + post.ID.String() + "/like",
		totals: loadTotals{likeToggleCounts: map[uuid.UUID]int{}, failureCounts: map[string]int{}},
	}
	ctx, cancelLoad := context.WithCancel(t.Context())
	var customers sync.WaitGroup
	stopLoad := func() { cancelLoad(); customers.Wait() }
	defer stopLoad()
	for index := range customerCount {
		customer := town.signIn(first, fmt.Sprintf("1370000010%d", index))
		customers.Go(func() { traffic.runCustomer(ctx, customer) })
	}

	faults := []struct {
		name   string
		inject func(t *testing.T)
	}{
		{"an instance is killed", func(*testing.T) { interruptProcess(first.process, syscall.SIGKILL) }},
		// SIGQUIT is PostgreSQL's immediate shutdown, after which it runs crash recovery.
		{"PostgreSQL crashes", func(*testing.T) { interruptProcess(town.postgres.process, syscall.SIGQUIT) }},
		{"Redis is killed and loses its data", func(*testing.T) { interruptProcess(town.redis.process, syscall.SIGKILL) }},
		{"Redis freezes", func(*testing.T) { freezeProcess(town.redis.process, func() { time.Sleep(outageDuration) }) }},
		{"the object store stops", func(t *testing.T) {
			_ = town.objectStore.stop(syscall.SIGTERM)
			requireUnavailable(t, second.url, newUploadRequest(merchant.token))
			town.objectStore.start()
			traffic.sendUntilAcknowledged(newUploadRequest(merchant.token))
		}},
		{"the object store freezes", func(t *testing.T) {
			freezeProcess(town.objectStore.process, func() { requireUnavailable(t, second.url, newUploadRequest(merchant.token)) })
			traffic.sendUntilAcknowledged(newUploadRequest(merchant.token))
		}},
		{"the SMS and payment gateways hang", func(t *testing.T) {
			town.gateway.isHanging.Store(true)
			requireUnavailable(t, second.url, newRequest("", http.MethodPost, "/auth/code", jsonObject{"phone": "13700000004"}))
			town.gateway.isHanging.Store(false)
			town.signIn(second, "13700000004")
		}},
	}
	for _, fault := range faults {
		waitForProgress(t, traffic)
		t.Run("recovers when "+fault.name, func(t *testing.T) {
			fault.inject(t)
			first.waitUntilReady()
			second.waitUntilReady()
			waitForProgress(t, traffic)
		})
	}
	stopLoad()
	t.Logf("%d rounds acknowledged; failed attempts: %v", len(traffic.totals.orderIDs), traffic.totals.failureCounts)

	auditWrites(t, town, traffic.totals)
	t.Run("events cross instances", func(t *testing.T) { requireEventAcrossInstances(t, first, second, moderator, merchant) })
}

func interruptProcess(target *process, signal syscall.Signal) {
	_ = target.stop(signal)
	time.Sleep(outageDuration)
	target.start()
}

func freezeProcess(target *process, whileFrozen func()) {
	target.sendSignal(syscall.SIGSTOP)
	defer target.sendSignal(syscall.SIGCONT)
	whileFrozen()
}

func requireUnavailable(t *testing.T, baseURL string, request apiRequest) {
	t.Helper()
	response, err := sendRequest(baseURL, request)
	require.NoError(t, err, "the server must answer within the app's timeout")
	require.Equal(t, http.StatusServiceUnavailable, response.status, string(response.body))
	require.NotEmpty(t, response.Message)
}

func waitForProgress(t *testing.T, traffic *load) {
	t.Helper()
	expectedCount := traffic.countOrders() + customerCount
	require.Eventually(t, func() bool { return traffic.countOrders() >= expectedCount }, waitTimeout, pollInterval)
}

func queryColumn[T any](t require.TestingT, connection *pgx.Conn, statement string) []T {
	rows, err := connection.Query(context.Background(), statement)
	require.NoError(t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[T])
	require.NoError(t, err)
	return values
}

func auditWrites(t *testing.T, town *deployment, totals loadTotals) {
	connection, err := pgx.Connect(t.Context(), town.postgres.url)
	require.NoError(t, err)
	defer connection.Close(t.Context())

	t.Run("each acknowledged listing exists once", func(t *testing.T) {
		assert.ElementsMatch(t, totals.listingIDs, queryColumn[uuid.UUID](t, connection, "SELECT id FROM listings"))
	})
	t.Run("each acknowledged order exists once", func(t *testing.T) {
		assert.ElementsMatch(t, totals.orderIDs, queryColumn[uuid.UUID](t, connection, "SELECT id FROM orders"))
	})
	t.Run("each like toggle applied once", func(t *testing.T) {
		expectedCount := lo.CountBy(lo.Values(totals.likeToggleCounts), func(toggleCount int) bool { return toggleCount%2 == 1 })
		assert.Equal(t, []int{expectedCount}, queryColumn[int](t, connection, "SELECT like_count FROM news_posts"))
	})
	t.Run("each order is refunded once", func(t *testing.T) {
		require.EventuallyWithT(t, func(collect *assert.CollectT) {
			assert.Empty(collect, queryColumn[uuid.UUID](collect, connection, "SELECT id FROM orders WHERE pay_state <> 'refunded'"))
		}, waitTimeout, time.Second)
		refundedPayments := lo.MapToSlice(town.gateway.getRefunds(), func(_ uuid.UUID, refund payment.RefundRequest) uuid.UUID { return refund.PaymentID })
		assert.Len(t, refundedPayments, len(totals.orderIDs))
		assert.Empty(t, lo.FindDuplicates(refundedPayments))
	})
}

func requireEventAcrossInstances(t *testing.T, listening, writing instance, moderator, author user) {
	socket, response, err := websocket.DefaultDialer.Dial(strings.Replace(listening.url, "http", "ws", 1)+"/ws", nil)
	require.NoError(t, err)
	defer response.Body.Close()
	defer socket.Close()
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	require.NoError(t, socket.WriteJSON(jsonObject{"token": author.token}))
	var event realtime.Event
	require.NoError(t, socket.ReadJSON(&event))

	listing := writing.call(author, http.MethodPost, "/listings", buildListingBody("二手货架转让"))
	approveContent(writing, moderator, "listing", listing.ID)

	for event != (realtime.Event{Topic: realtime.TopicListing, ID: listing.ID}) {
		require.NoError(t, socket.ReadJSON(&event))
	}
}
