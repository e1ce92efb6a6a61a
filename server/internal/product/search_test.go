package product_test

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func TestProductNameFindsItsEntryOnceApproved(t *testing.T) {
	fixture := newStorefront(t)
	created := fixture.manager.CreateProduct(fixture.entry.ID, apptest.JSON{"name": "儿童汉服"})
	require.Zero(t, fixture.countSearchResults("汉服"))

	fixture.server.ApproveContent(model.TargetProduct, created.ID)

	assert.Equal(t, 1, fixture.countSearchResults("林姐 汉服"))
}

func TestHiddenProductNameLeavesTheSearch(t *testing.T) {
	fixture := newStorefront(t)
	hidingActions := map[string]func(openapi.Product){
		"closed": func(target openapi.Product) { fixture.manager.Post(buildPath(target)+"/close", nil).RequireSuccess() },
		"edited": func(target openapi.Product) {
			editProduct(fixture.manager, target, apptest.JSON{"name": target.Name}).RequireSuccess()
		},
		"deleted":    func(target openapi.Product) { fixture.manager.Delete(buildPath(target)).RequireSuccess() },
		"taken down": func(target openapi.Product) { fixture.server.TakeDownTarget(model.TargetProduct, target.ID) },
	}
	for name, hideProduct := range hidingActions {
		published := fixture.publishProduct(apptest.JSON{"name": name})
		require.Equal(t, 1, fixture.countSearchResults(name), name)

		hideProduct(published)

		assert.Zero(t, fixture.countSearchResults(name), name)
	}
}

func TestProductNamesSurviveAnEditOfTheEntry(t *testing.T) {
	fixture := newStorefront(t)
	fixture.publishProduct(apptest.JSON{"name": "儿童汉服"})

	fixture.editEntry(apptest.JSON{"category": "kidswear", "title": "改名后的工厂"}).RequireSuccess()
	fixture.server.ApproveContent(model.TargetListing, fixture.entry.ID)

	assert.Equal(t, 1, fixture.countSearchResults("改名 汉服"))
}

func TestSimultaneousApprovalsAddEveryName(t *testing.T) {
	fixture := newStorefront(t)
	moderator := fixture.server.NewUser(model.RoleModerator)
	names := []string{"汉服", "泳衣", "卫衣", "园服"}
	created := lo.Map(names, func(name string, _ int) openapi.Product {
		return fixture.manager.CreateProduct(fixture.entry.ID, apptest.JSON{"name": name})
	})

	apptest.SendConcurrently(len(created), func(index int) *apptest.Response {
		return moderator.Post("/moderation/decisions", apptest.JSON{
			"targetType": "product", "targetId": created[index].ID, "contentVersion": 1, "decision": "approve",
		})
	})

	assert.Equal(t, 1, fixture.countSearchResults(strings.Join(names, " ")))
}
