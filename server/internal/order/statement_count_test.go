package order_test

import (
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

func TestOrderListRunsFourStatementsIncludingAuthentication(t *testing.T) {
	f := newFixture(t)
	f.deliverOrder(f.placeOrder())
	var statementCount atomic.Int32
	require.NoError(t, f.DB.Callback().Query().Register("test:count", func(*gorm.DB) { statementCount.Add(1) }))

	f.customer.Get("/orders").RequireSuccess()

	assert.EqualValues(t, 4, statementCount.Load())
}
