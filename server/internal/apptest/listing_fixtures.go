package apptest

import (
	"maps"

	"github.com/google/uuid"

	"zhenhao/server/internal/openapi"
)

// BuildListingBody returns a valid body for POST /listings with overrides applied.
func BuildListingBody(overrides JSON) JSON {
	body := JSON{"category": "sell", "title": "九成新电动车", "description": "去年三月买的，电池刚换，有发票。", "contactPhone": "13912345678"}
	maps.Copy(body, overrides)
	return body
}

// CreateListing submits a pending listing.
func (c *Client) CreateListing(overrides JSON) openapi.Listing {
	c.server.t.Helper()
	return Decode[openapi.Listing](c.Post("/listings", BuildListingBody(overrides)))
}

// BuildProductBody returns a valid body for POST /products with overrides applied.
func BuildProductBody(listingID uuid.UUID, overrides JSON) JSON {
	body := JSON{"listingId": listingID, "name": "碎花连衣裙", "description": "纯棉，90 到 140 码。"}
	maps.Copy(body, overrides)
	return body
}

// CreateProduct submits a pending product to the client's industry entry.
func (c *Client) CreateProduct(listingID uuid.UUID, overrides JSON) openapi.Product {
	c.server.t.Helper()
	return Decode[openapi.Product](c.Post("/products", BuildProductBody(listingID, overrides)))
}
