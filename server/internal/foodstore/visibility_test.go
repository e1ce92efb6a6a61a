package foodstore_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func TestHiddenStoreIsAbsentFromListAndDetail(t *testing.T) {
	cases := map[string]func(f fixture, customer *apptest.Client){
		"taken down":      func(f fixture, _ *apptest.Client) { f.TakeDownTarget(model.TargetStore, f.store.ID) },
		"owner suspended": func(f fixture, _ *apptest.Client) { f.SuspendUser(f.merchant.ID) },
		"owner blocked": func(f fixture, customer *apptest.Client) {
			customer.Put("/me/blocks/"+f.merchant.ID.String(), nil).RequireSuccess()
		},
		"owner requested deletion": func(f fixture, _ *apptest.Client) {
			f.merchant.Post("/me/deletion-request", nil).RequireSuccess()
		},
		"merchant role revoked": func(f fixture, _ *apptest.Client) {
			f.NewUser(model.RoleModerator).Delete("/moderation/users/" + f.merchant.ID.String() + "/roles/merchant").RequireSuccess()
		},
	}
	for name, hideStore := range cases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			customer := f.NewUser()

			hideStore(f, customer)

			assert.Empty(t, listStoreNames(customer, ""))
			customer.Get(f.storePath).RequireError(http.StatusNotFound, "store_not_found")
		})
	}
}

func TestOwnerAndModeratorSeeATakenDownStore(t *testing.T) {
	f := newFixture(t)

	f.TakeDownTarget(model.TargetStore, f.store.ID)

	for _, client := range []*apptest.Client{f.merchant, f.NewUser(model.RoleModerator)} {
		assert.NotNil(t, apptest.Decode[openapi.StoreDetail](client.Get(f.storePath)).TakenDownAt)
	}
}

func TestEditDoesNotRestoreATakenDownStore(t *testing.T) {
	f := newFixture(t)
	f.TakeDownTarget(model.TargetStore, f.store.ID)

	f.putStore(apptest.JSON{"name": "新街面馆"}).RequireSuccess()

	f.NewGuest().Get(f.storePath).RequireStatus(http.StatusNotFound)
}

func TestStoreDoesNotRevealTheAccountPhone(t *testing.T) {
	f := newFixture(t)

	assert.NotContains(t, string(f.NewGuest().Get(f.storePath).RequireSuccess().Body), f.merchant.Phone)
}
