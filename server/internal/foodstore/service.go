// Package foodstore manages food stores and their menus.
package foodstore

import "zhenhao/server/internal/core"

// Config holds the operator's settings for stores.
type Config struct {
	MaxMenuItemCount int `env:"MENU_ITEMS_PER_STORE" envDefault:"200"`
}

// Service reads and edits stores and menus.
type Service struct {
	core.Core
	config Config
}

// NewService returns the store service.
func NewService(c core.Core, config Config) *Service {
	return &Service{Core: c, config: config}
}
