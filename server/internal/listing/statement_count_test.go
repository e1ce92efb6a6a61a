package listing_test

import (
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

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

	var statementCount atomic.Int32
	countStatement := func(db *gorm.DB) {
		// GORM builds each subquery in a dry run.
		if !db.DryRun {
			statementCount.Add(1)
		}
	}
	require.NoError(t, server.DB.Callback().Query().Register("count", countStatement))
	require.NoError(t, server.DB.Callback().Row().Register("count", countStatement))

	for _, path := range []string{
		"/listings", "/listings?q=kids", "/listings?q=absent", "/me/listings", "/me/favorites",
		"/me/products", "/me/industry-entries", "/listings/" + rows[0].ID.String() + "/products",
	} {
		statementCount.Store(0)
		user.Get(path).RequireSuccess()
		assert.Positive(t, statementCount.Load(), path)
		assert.LessOrEqual(t, statementCount.Load(), int32(4), path)
	}
}
