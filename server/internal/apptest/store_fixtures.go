package apptest

import (
	"maps"

	"github.com/google/uuid"

	"zhenhao/server/internal/openapi"
)

// BuildStoreBody returns a valid body for POST /stores with overrides applied:
// an open store that offers both modes and has no minimum order.
func BuildStoreBody(overrides JSON) JSON {
	body := JSON{
		"name": "老街面馆", "hoursText": "10:00–21:00", "open": true, "supportsDelivery": true, "supportsPickup": true,
		"deliveryFeeFen": 300, "packagingFeeFen": 100, "minOrderFen": 0, "lat": 30.8585, "lng": 120.2465,
	}
	maps.Copy(body, overrides)
	return body
}

// CreateStore creates the store of a client that has the merchant role.
func (c *Client) CreateStore(overrides JSON) openapi.StoreDetail {
	c.server.t.Helper()
	return Decode[openapi.StoreDetail](c.Post("/stores", BuildStoreBody(overrides)))
}

// BuildMenuItemBody returns a valid body for POST /stores/{id}/items with overrides applied.
func BuildMenuItemBody(overrides JSON) JSON {
	body := JSON{"name": "雪菜肉丝面", "priceFen": 1500}
	maps.Copy(body, overrides)
	return body
}

// CreateMenuItem adds an item to the client's store.
func (c *Client) CreateMenuItem(storeID uuid.UUID, overrides JSON) openapi.MenuItem {
	c.server.t.Helper()
	return Decode[openapi.MenuItem](c.Post("/stores/"+storeID.String()+"/items", BuildMenuItemBody(overrides)))
}

// BuildAddressBody returns a valid body for POST /addresses with overrides applied.
// Its pin is about 400 m from the pin of BuildStoreBody.
func BuildAddressBody(overrides JSON) JSON {
	body := JSON{"contactName": "阿强", "phone": "13912345678", "detail": "珍贝路 88 号 3 楼", "lat": 30.8612, "lng": 120.2493}
	maps.Copy(body, overrides)
	return body
}

// CreateAddress adds a delivery address for the client.
func (c *Client) CreateAddress(overrides JSON) openapi.Address {
	c.server.t.Helper()
	return Decode[openapi.Address](c.Post("/addresses", BuildAddressBody(overrides)))
}
