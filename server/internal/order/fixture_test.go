package order_test

import (
	"io"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"zhenhao/server/dev/local"
	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/payment"
)

const (
	noodlePriceFen  = 1500
	packagingFeeFen = 100
	deliveryFeeFen  = 300
	// deliveryTotalFen is the total of the default cart: two bowls of noodles, delivered.
	deliveryTotalFen = 2*noodlePriceFen + packagingFeeFen + deliveryFeeFen
	customerPhone    = "13712345678"
)

var (
	pickup = apptest.JSON{"mode": "pickup"}
	online = apptest.JSON{"payMethod": "online"}

	storeSettings = apptest.JSON{
		"deliveryFeeFen": deliveryFeeFen, "packagingFeeFen": packagingFeeFen, "minOrderFen": 2000,
		"lat": 30.858, "lng": 120.246, "deliveryRadiusMeters": 3000,
	}
)

// fixture is an open store with one menu item, and one user in each role.
type fixture struct {
	*apptest.Server
	t                                    *testing.T
	customer, merchant, rider, moderator *apptest.Client
	storeID, noodleID, addressID         uuid.UUID
}

func newFixture(t *testing.T, options ...apptest.Option) *fixture {
	t.Helper()
	t.Parallel()
	return newFixtureOn(t, apptest.NewServer(t, options...))
}

func newFixtureOn(t *testing.T, server *apptest.Server) *fixture {
	t.Helper()
	f := &fixture{
		Server:    server,
		t:         t,
		customer:  server.NewUser(),
		merchant:  server.NewUser(model.RoleMerchant),
		rider:     server.NewUserWith(local.UserOptions{Nickname: "张师傅", Roles: []model.Role{model.RoleRider}}),
		moderator: server.NewUser(model.RoleModerator),
	}
	f.storeID = f.merchant.CreateStore(storeSettings).ID
	f.noodleID = f.merchant.CreateMenuItem(f.storeID, apptest.JSON{"name": "雪菜肉丝面", "priceFen": noodlePriceFen}).ID
	f.addressID = f.createAddress(apptest.JSON{"lat": 30.868, "lng": 120.246})
	return f
}

func decodeID(response *apptest.Response) uuid.UUID {
	return apptest.Decode[struct{ ID uuid.UUID }](response).ID
}

func (f *fixture) updateStore(overrides apptest.JSON) {
	f.merchant.Put("/stores/"+f.storeID.String(), apptest.BuildStoreBody(lo.Assign(storeSettings, overrides))).RequireSuccess()
}

func (f *fixture) createAddress(coordinates apptest.JSON) uuid.UUID {
	body := apptest.JSON{"contactName": "王小梅", "phone": customerPhone, "detail": "珍贝路 88 号"}
	maps.Copy(body, coordinates)
	return decodeID(f.customer.Post("/addresses", body))
}

// buildCart returns the default cart, paid at handover, with the overrides applied.
func (f *fixture) buildCart(overrides ...apptest.JSON) apptest.JSON {
	cart := apptest.JSON{"storeId": f.storeID, "mode": "delivery", "addressId": f.addressID, "payMethod": "onPickup"}
	return lo.Assign(cart, buildLines(f.noodleID, 2), lo.Assign(overrides...))
}

func buildLines(itemID uuid.UUID, quantities ...int) apptest.JSON {
	return apptest.JSON{"items": lo.Map(quantities, func(quantity, _ int) apptest.JSON {
		return apptest.JSON{"itemId": itemID, "qty": quantity}
	})}
}

func (f *fixture) quoteCart(overrides ...apptest.JSON) openapi.OrderQuote {
	return apptest.Decode[openapi.OrderQuote](f.customer.Post("/orders/quote", f.buildCart(overrides...)))
}

func (f *fixture) postOrder(overrides ...apptest.JSON) *apptest.Response {
	return f.customer.Post("/orders", f.buildCart(overrides...))
}

func (f *fixture) placeOrder(overrides ...apptest.JSON) uuid.UUID {
	return decodeID(f.postOrder(overrides...))
}

func (f *fixture) placePaidOrder() uuid.UUID {
	orderID := f.placeOrder(online)
	f.reportPayment(payment.PaymentSucceeded, f.startPayment(orderID)).RequireSuccess()
	return orderID
}

func (f *fixture) placeAcceptedOrder(overrides ...apptest.JSON) uuid.UUID {
	orderID := f.placeOrder(overrides...)
	setStatus(f.merchant, orderID, "accepted").RequireSuccess()
	return orderID
}

func (f *fixture) placeClaimedOrder() uuid.UUID {
	orderID := f.placeAcceptedOrder()
	f.rider.Post(buildPath(orderID, "/claim"), nil).RequireSuccess()
	return orderID
}

func (f *fixture) placePickedUpOrder() uuid.UUID {
	orderID := f.placeClaimedOrder()
	setStatus(f.merchant, orderID, "ready").RequireSuccess()
	setStatus(f.rider, orderID, "delivering").RequireSuccess()
	return orderID
}

// deliverOrder takes a pending delivery order to completion, through the rider.
func (f *fixture) deliverOrder(orderID uuid.UUID) uuid.UUID {
	setStatus(f.merchant, orderID, "accepted").RequireSuccess()
	f.rider.Post(buildPath(orderID, "/claim"), nil).RequireSuccess()
	setStatus(f.merchant, orderID, "ready").RequireSuccess()
	setStatus(f.rider, orderID, "delivering").RequireSuccess()
	setStatus(f.rider, orderID, "completed").RequireSuccess()
	return orderID
}

func (f *fixture) startPayment(orderID uuid.UUID) uuid.UUID {
	return decodeID(f.customer.Post(buildPath(orderID, "/payments"), nil))
}

func (f *fixture) reportPayment(eventType payment.EventType, id uuid.UUID) *apptest.Response {
	return f.sendCallback(payment.Event{Type: eventType, ID: id, AmountFen: deliveryTotalFen})
}

func (f *fixture) sendCallback(event payment.Event) *apptest.Response {
	request, err := f.Payments.BuildCallback(f.t.Context(), "", event)
	require.NoError(f.t, err)
	body, err := io.ReadAll(request.Body)
	require.NoError(f.t, err)
	client := f.NewGuest()
	for name := range request.Header {
		client = client.WithHeader(name, request.Header.Get(name))
	}
	return client.SendBytes(http.MethodPost, request.URL.Path, "", body)
}

func (f *fixture) runJobsAfter(duration time.Duration) {
	f.Clock.Advance(duration)
	f.RunJobs()
}

func buildPath(orderID uuid.UUID, suffix string) string {
	return "/orders/" + orderID.String() + suffix
}

func getOrder(client *apptest.Client, orderID uuid.UUID) openapi.Order {
	return apptest.Decode[openapi.Order](client.Get(buildPath(orderID, "")))
}

func setStatus(client *apptest.Client, orderID uuid.UUID, status openapi.OrderStatus) *apptest.Response {
	return client.Patch(buildPath(orderID, "/status"), apptest.JSON{"status": status, "reason": "测试原因"})
}

func listOrderIDs(client *apptest.Client, path string) []uuid.UUID {
	return lo.Map(apptest.Decode[openapi.OrderPage](client.Get(path)).Items, func(order openapi.Order, _ int) uuid.UUID { return order.ID })
}
