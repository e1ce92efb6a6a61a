package account_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"zhenhao/server/dev/local"
	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/payment"
)

const (
	// marker is part of every text that the subject writes, so that a scan can find any remainder.
	marker       = "梅兰竹菊"
	contactPhone = "13655550000"
	itemPriceFen = 2500
)

// fixture is a server with a subject, whose account the test deletes or exports, and a neighbour who runs a store.
type fixture struct {
	*apptest.Server
	t                  *testing.T
	subject, neighbour *apptest.Client
	moderator          *apptest.Client
	storeID, itemID    uuid.UUID
}

// userData names what createUserData made.
type userData struct {
	// publicPaths are readable by the neighbour while the subject's account is visible.
	publicPaths     []string
	neighbourPostID uuid.UUID
	orderID         uuid.UUID
}

func newFixture(t *testing.T) *fixture {
	server := apptest.NewServer(t)
	roles := []model.Role{model.RoleMerchant, model.RoleProductManager}
	neighbour := server.NewUser(model.RoleMerchant)
	storeID := neighbour.CreateStore(apptest.JSON{"minOrderFen": 0}).ID
	return &fixture{
		Server:    server,
		t:         t,
		subject:   server.NewUserWith(local.UserOptions{Phone: testPhone, Nickname: marker, Roles: roles}),
		neighbour: neighbour,
		moderator: server.NewUser(model.RoleModerator),
		storeID:   storeID,
		itemID:    neighbour.CreateMenuItem(storeID, apptest.JSON{"priceFen": itemPriceFen}).ID,
	}
}

// createUserData makes the subject use every feature that stores something.
func (f *fixture) createUserData() userData {
	created := userData{publicPaths: f.publishContent()}

	created.neighbourPostID = f.neighbour.CreateNewsPost("今晚广场放电影").ID
	f.ApproveContent(model.TargetNews, created.neighbourPostID)
	for _, client := range []*apptest.Client{f.subject, f.neighbour} {
		client.Post("/news/"+created.neighbourPostID.String()+"/like", nil).RequireSuccess()
	}
	f.ApproveContent(model.TargetComment, f.subject.CreateComment(created.neighbourPostID, marker).ID)
	f.subject.Post("/reports", apptest.JSON{"targetType": "news", "targetId": created.neighbourPostID, "reason": marker}).RequireSuccess()

	addressID := f.subject.CreateAddress(apptest.JSON{"contactName": marker, "phone": contactPhone, "detail": marker + "路 1 号"}).ID
	created.orderID = f.placeOrder(apptest.JSON{"mode": "delivery", "addressId": addressID, "note": marker}).ID
	f.setOrderStatuses(created.orderID, "accepted", "ready", "delivering", "completed")
	afterSale := apptest.JSON{"reason": marker, "imageUrls": []string{f.subject.UploadImage()}}
	f.subject.Post("/orders/"+created.orderID.String()+"/after-sale", afterSale).RequireSuccess()

	f.subject.Post("/me/ai-consent", nil).RequireSuccess()
	f.subject.Post("/ai/chat", apptest.JSON{"text": marker}).RequireSuccess()
	f.subject.Put("/me/blocks/"+f.moderator.ID.String(), nil).RequireSuccess()
	f.subject.UploadImage()
	return created
}

// publishContent publishes one item of each kind, has the neighbour report and save some, and returns their paths.
func (f *fixture) publishContent() []string {
	imageURLs := []string{f.subject.UploadImage()}
	listingID := f.subject.CreateListing(apptest.JSON{
		"category": "kidswear", "title": marker, "description": marker + "童装厂，欢迎看货", "contactPhone": contactPhone, "imageUrls": imageURLs,
	}).ID
	f.ApproveContent(model.TargetListing, listingID)
	productID := f.subject.CreateProduct(listingID, apptest.JSON{"name": marker, "imageUrls": imageURLs}).ID
	f.ApproveContent(model.TargetProduct, productID)
	postID := f.subject.CreateNewsPost(marker, imageURLs...).ID
	f.ApproveContent(model.TargetNews, postID)
	f.ApproveContent(model.TargetComment, f.neighbour.CreateComment(postID, "说得好").ID)
	f.ApproveContent(model.TargetProfile, submitProfile(f.subject, apptest.JSON{"nickname": marker + "2", "avatarUrl": imageURLs[0]}).ProfileChange.ID)
	storeID := f.subject.CreateStore(apptest.JSON{"name": marker, "phone": contactPhone, "addressText": marker, "imageUrl": imageURLs[0]}).ID
	f.subject.CreateMenuItem(storeID, apptest.JSON{"name": marker})

	for targetType, id := range map[string]uuid.UUID{"listing": listingID, "news": postID, "store": storeID, "user": f.subject.ID} {
		f.neighbour.Post("/reports", apptest.JSON{"targetType": targetType, "targetId": id, "reason": "虚假信息"}).RequireSuccess()
	}
	f.moderator.Post("/moderation/report-resolutions", apptest.JSON{"targetType": "listing", "targetId": listingID, "resolution": "dismiss"}).RequireSuccess()
	f.neighbour.Put("/me/favorites/"+listingID.String(), nil).RequireSuccess()
	return []string{"/listings/" + listingID.String(), "/products/" + productID.String(), "/news/" + postID.String(), "/stores/" + storeID.String(), imageURLs[0]}
}

// placeOrder places the subject's order at the neighbour's store, by default for pickup and paid at handover.
func (f *fixture) placeOrder(overrides apptest.JSON) openapi.Order {
	body := apptest.JSON{"storeId": f.storeID, "items": []apptest.JSON{{"itemId": f.itemID, "qty": 1}}, "mode": "pickup", "payMethod": "onPickup"}
	maps.Copy(body, overrides)
	return apptest.Decode[openapi.Order](f.subject.Post("/orders", body))
}

func (f *fixture) placePaidOrder() openapi.Order {
	placed := f.placeOrder(apptest.JSON{"payMethod": "online"})
	started := apptest.Decode[struct{ ID uuid.UUID }](f.subject.Post("/orders/"+placed.ID.String()+"/payments", nil))
	callback, err := f.Payments.BuildCallback(f.t.Context(), f.URL, payment.Event{Type: payment.PaymentSucceeded, ID: started.ID, AmountFen: placed.TotalFen})
	require.NoError(f.t, err)
	response, err := http.DefaultClient.Do(callback)
	require.NoError(f.t, err)
	require.NoError(f.t, response.Body.Close())
	require.Less(f.t, response.StatusCode, http.StatusMultipleChoices)
	return placed
}

func (f *fixture) setOrderStatuses(orderID uuid.UUID, statuses ...string) {
	for _, status := range statuses {
		f.neighbour.Patch("/orders/"+orderID.String()+"/status", apptest.JSON{"status": status}).RequireSuccess()
	}
}

func (f *fixture) getOrder(orderID uuid.UUID) openapi.Order {
	return apptest.Decode[openapi.Order](f.neighbour.Get("/orders/" + orderID.String()))
}
