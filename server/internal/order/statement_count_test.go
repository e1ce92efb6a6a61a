package order_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestOrderListRunsFourStatementsIncludingAuthentication(t *testing.T) {
	f := newFixture(t)
	f.deliverOrder(f.placeOrder())

	assert.Equal(t, 4, f.CountQueries(func() { f.customer.Get("/orders").RequireSuccess() }))
}
