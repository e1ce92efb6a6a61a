// Package httpapi maps the OpenAPI operations onto the domain services.
// Handlers only convert types; rules live in the domains.
package httpapi

import (
	"context"

	"zhenhao/server/internal/account"
	"zhenhao/server/internal/address"
	"zhenhao/server/internal/assistant"
	"zhenhao/server/internal/courier"
	"zhenhao/server/internal/foodstore"
	"zhenhao/server/internal/listing"
	"zhenhao/server/internal/media"
	"zhenhao/server/internal/moderation"
	"zhenhao/server/internal/news"
	"zhenhao/server/internal/notification"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/order"
	"zhenhao/server/internal/product"
)

// Server implements openapi.StrictServerInterface.
type Server struct {
	Accounts      *account.Service
	Addresses     *address.Service
	Assistant     *assistant.Service
	Couriers      *courier.Service
	Listings      *listing.Service
	Media         *media.Service
	Moderation    *moderation.Service
	News          *news.Service
	Notifications *notification.Service
	Orders        *order.Service
	Products      *product.Service
	Stores        *foodstore.Service

	PublicConfig openapi.AppConfig
	// PingDatabase decides the answer to the readiness probe.
	PingDatabase func(ctx context.Context) error
}
