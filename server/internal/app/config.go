package app

import (
	"errors"
	"math"
	_ "time/tzdata" // TOWN_TIME_ZONE must resolve on hosts without a zone database.

	"github.com/samber/lo"

	"zhenhao/server/internal/account"
	"zhenhao/server/internal/address"
	"zhenhao/server/internal/assistant"
	"zhenhao/server/internal/core"
	"zhenhao/server/internal/courier"
	"zhenhao/server/internal/foodstore"
	"zhenhao/server/internal/listing"
	"zhenhao/server/internal/media"
	"zhenhao/server/internal/moderation"
	"zhenhao/server/internal/news"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/order"
	"zhenhao/server/internal/product"
)

const minSecretLength = 32

// Config holds the settings that every entry point shares.
type Config struct {
	DatabaseURL             string   `env:"DATABASE_URL,notEmpty"`
	DatabaseConnectionCount int      `env:"DATABASE_CONNECTIONS" envDefault:"20"`
	Secret                  string   `env:"APP_SECRET"`
	TrustedProxies          []string `env:"TRUSTED_PROXIES"`

	Town            core.Town
	MapStyleURL     string           `env:"MAP_STYLE_URL"`
	MapDatum        openapi.MapDatum `env:"MAP_DATUM" envDefault:"gcj02"`
	OperatorName    string           `env:"OPERATOR_NAME,notEmpty"`
	OperatorContact string           `env:"OPERATOR_CONTACT,notEmpty"`
	ICPNumber       string           `env:"ICP_NUMBER"`

	Account    account.Config
	Address    address.Config
	Assistant  assistant.Config
	Courier    courier.Config
	Listing    listing.Config
	Media      media.Config
	Moderation moderation.Config
	News       news.Config
	Order      order.Config
	Product    product.Config
	Store      foodstore.Config
}

// Validate reports every setting that is out of range.
func (c Config) Validate() error {
	return errors.Join(
		lo.Validate(len(c.Secret) >= minSecretLength, "APP_SECRET must have at least %d characters", minSecretLength),
		lo.Validate(c.DatabaseConnectionCount >= 2, "DATABASE_CONNECTIONS must be at least 2"),
		lo.Validate(math.Abs(c.Town.Lat) <= 90, "TOWN_LAT must be between -90 and 90"),
		lo.Validate(math.Abs(c.Town.Lng) <= 180, "TOWN_LNG must be between -180 and 180"),
		lo.Validate(c.MapDatum.Valid(), "MAP_DATUM must be gcj02 or wgs84"),
		lo.Validate(c.Media.MaxConcurrentDecodes >= 1, "MEDIA_MAX_CONCURRENT_DECODES must be at least 1"),
	)
}
