// Package product implements the products that industry entries show in their storefronts.
package product

import (
	"zhenhao/server/internal/core"
	"zhenhao/server/internal/quota"
)

const table = "products"

// Config holds the limits that an operator can change.
type Config struct {
	ProductsPerDay   int `env:"PRODUCTS_PER_DAY" envDefault:"100"`
	ProductsPerEntry int `env:"PRODUCTS_PER_ENTRY" envDefault:"1000"`
}

// Service owns the products table.
type Service struct {
	core.Core
	config        Config
	creationQuota quota.Counter
}

// NewService returns the product service.
func NewService(c core.Core, config Config) *Service {
	return &Service{
		Core:   c,
		config: config,
		creationQuota: quota.Counter{
			Name: "product", Limit: config.ProductsPerDay, Town: c.Town,
			Message: messageDailyLimit.Format(config.ProductsPerDay),
		},
	}
}
