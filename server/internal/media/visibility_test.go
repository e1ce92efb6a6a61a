package media_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

// upload is one image of an owner who holds every publishing role.
type upload struct {
	*apptest.Server
	t     *testing.T
	owner *apptest.Client
	url   string
}

func newUpload(t *testing.T) upload {
	server := apptest.NewServer(t)
	owner := server.NewUser(model.RoleMerchant, model.RoleProductManager)
	return upload{Server: server, t: t, owner: owner, url: owner.UploadImage()}
}

func (u upload) submitListing() uuid.UUID {
	return u.owner.CreateListing(apptest.JSON{"imageUrls": []string{u.url}}).ID
}

func (u upload) publishListing() uuid.UUID {
	listingID := u.submitListing()
	u.ApproveContent(model.TargetListing, listingID)
	return listingID
}

func (u upload) assertPublic() {
	u.t.Helper()
	assert.Equal(u.t, "public, max-age=300", u.NewGuest().Get(u.url).RequireSuccess().Header.Get("Cache-Control"))
}

// assertPrivate checks that only the owner and moderators get the image, and that no cache may keep it.
func (u upload) assertPrivate() {
	u.t.Helper()
	for _, client := range []*apptest.Client{u.NewGuest(), u.NewUser()} {
		client.Get(u.url).RequireStatus(http.StatusNotFound)
		client.Get(u.url + "?size=thumbnail").RequireStatus(http.StatusNotFound)
	}
	for _, client := range []*apptest.Client{u.owner, u.NewUser(model.RoleModerator)} {
		assert.Equal(u.t, "private, no-store", client.Get(u.url).RequireSuccess().Header.Get("Cache-Control"))
	}
}

func TestListingImageIsPrivateUnlessListingIsPublic(t *testing.T) {
	arrangements := map[string]func(upload){
		"unreferenced": func(upload) {},
		"pending":      func(u upload) { u.submitListing() },
		"rejected":     func(u upload) { u.RejectContent(model.TargetListing, u.submitListing(), "图片不清楚") },
		"taken down":   func(u upload) { u.TakeDownTarget(model.TargetListing, u.publishListing()) },
		"closed":       func(u upload) { u.owner.Post("/listings/"+u.publishListing().String()+"/close", nil).RequireSuccess() },
		"deleted":      func(u upload) { u.owner.Delete("/listings/" + u.publishListing().String()).RequireSuccess() },
		"suspended":    func(u upload) { u.publishListing(); u.SuspendUser(u.owner.ID) },
	}
	for name, arrange := range arrangements {
		t.Run(name, func(t *testing.T) {
			u := newUpload(t)
			arrange(u)
			u.assertPrivate()
		})
	}
}

func TestImageIsPublicWhileAnyOfItsContentIs(t *testing.T) {
	u := newUpload(t)
	u.submitListing()

	u.publishListing()

	u.assertPublic()
}

func TestNewsImageBecomesPublicOnApproval(t *testing.T) {
	u := newUpload(t)
	postID := u.owner.CreateNewsPost("今晚广场放电影", u.url).ID
	u.assertPrivate()

	u.ApproveContent(model.TargetNews, postID)

	u.assertPublic()
}

func TestProductImageFollowsItsEntry(t *testing.T) {
	u := newUpload(t)
	entryID := u.owner.CreateListing(apptest.JSON{"category": "kidswear"}).ID
	u.ApproveContent(model.TargetListing, entryID)
	u.ApproveContent(model.TargetProduct, u.owner.CreateProduct(entryID, apptest.JSON{"imageUrls": []string{u.url}}).ID)
	u.assertPublic()

	u.TakeDownTarget(model.TargetListing, entryID)

	u.assertPrivate()
}

func TestAvatarBecomesPublicOnApproval(t *testing.T) {
	u := newUpload(t)
	account := apptest.Decode[openapi.Account](u.owner.Put("/me/profile", apptest.JSON{"nickname": "阿强", "avatarUrl": u.url}))
	u.assertPrivate()

	u.ApproveContent(model.TargetProfile, account.ProfileChange.ID)

	u.assertPublic()
}

func TestStoreImageFollowsStore(t *testing.T) {
	u := newUpload(t)
	storeID := u.owner.CreateStore(apptest.JSON{"imageUrl": u.url}).ID
	u.assertPublic()

	u.TakeDownTarget(model.TargetStore, storeID)

	u.assertPrivate()
}

func TestMenuItemImageFollowsStore(t *testing.T) {
	u := newUpload(t)
	storeID := u.owner.CreateStore(nil).ID
	u.owner.CreateMenuItem(storeID, apptest.JSON{"imageUrl": u.url})
	u.assertPublic()

	u.TakeDownTarget(model.TargetStore, storeID)

	u.assertPrivate()
}

func TestAfterSaleImageIsSharedOnlyWithOrdersMerchant(t *testing.T) {
	u := newUpload(t)
	merchant := u.NewUser(model.RoleMerchant)
	storeID := merchant.CreateStore(apptest.JSON{"minOrderFen": 0}).ID
	items := []apptest.JSON{{"itemId": merchant.CreateMenuItem(storeID, nil).ID, "qty": 1}}
	placed := apptest.Decode[openapi.Order](u.owner.Post("/orders", apptest.JSON{"storeId": storeID, "items": items, "mode": "pickup", "payMethod": "onPickup"}))
	orderPath := "/orders/" + placed.ID.String()
	for _, status := range []string{"accepted", "ready", "completed"} {
		merchant.Patch(orderPath+"/status", apptest.JSON{"status": status}).RequireSuccess()
	}

	u.owner.Post(orderPath+"/after-sale", apptest.JSON{"reason": "汤洒了", "imageUrls": []string{u.url}}).RequireSuccess()

	merchant.Get(u.url).RequireSuccess()
	u.NewUser(model.RoleMerchant).Get(u.url).RequireStatus(http.StatusNotFound)
	u.assertPrivate()
}

func TestContentMayReferenceOnlyItsAuthorsUploads(t *testing.T) {
	u := newUpload(t)
	author := u.NewUser()
	ownURL := author.UploadImage()

	for _, url := range []string{u.url, model.MediaURLPrefix + uuid.NewString(), "https://example.com" + ownURL, ownURL + "?size=thumbnail"} {
		author.Post("/listings", apptest.BuildListingBody(apptest.JSON{"imageUrls": []string{url}})).RequireInvalidField("imageUrls")
	}
}
