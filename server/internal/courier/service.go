// Package courier implements the directory of courier, freight and parcel pickup points.
package courier

import "zhenhao/server/internal/core"

// Config holds the directory's settings.
type Config struct {
	// MaxDistanceKM is how far from the town centre a point may be.
	MaxDistanceKM int `env:"COURIER_MAX_DISTANCE_KM" envDefault:"100"`
}

// Service reads, edits and imports courier points.
type Service struct {
	core.Core
	config Config
}

// NewService returns a Service for the town in c.
func NewService(c core.Core, config Config) *Service {
	return &Service{Core: c, config: config}
}
