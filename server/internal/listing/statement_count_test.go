package listing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
)

func TestListsRunAtMostFourStatements(t *testing.T) {
	server := apptest.NewServer(t)
	user := server.NewUser(model.RoleProductManager)
	rows := insertListings(t, server, user.ID, database.PageSize+1, func(_ int, row *model.Listing) {
		row.Category, row.Title = model.CategoryKidswear, "kidswear"
	})
	for _, row := range rows {
		user.Put("/me/favorites/"+row.ID.String(), nil).RequireSuccess()
		server.ApproveContent(model.TargetProduct, user.CreateProduct(rows[0].ID, nil).ID)
	}

	for _, path := range []string{
		"/listings", "/listings?q=kids", "/listings?q=absent", "/me/listings", "/me/favorites",
		"/me/products", "/me/industry-entries", "/listings/" + rows[0].ID.String() + "/products",
	} {
		queryCount := server.CountQueries(func() { user.Get(path).RequireSuccess() })

		assert.Positive(t, queryCount, path)
		assert.LessOrEqual(t, queryCount, 4, path)
	}
}
