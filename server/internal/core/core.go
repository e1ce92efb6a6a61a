// Package core holds the dependencies that every domain service shares.
package core

import (
	"log/slog"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
)

// Core is passed to each domain's constructor.
type Core struct {
	DB     *gorm.DB
	Clock  clockwork.Clock
	Town   Town
	Logger *slog.Logger
	// Secret keys the hashes of sign-in codes and phone numbers.
	Secret []byte
}

// GetStoredNow returns the current time as PostgreSQL would return it, so that a response matches later reads.
func (c Core) GetStoredNow() time.Time {
	return c.Clock.Now().Truncate(time.Microsecond).Local()
}

// Town describes the town that a deployment serves. Coordinates are WGS-84.
type Town struct {
	Name     string         `env:"TOWN_NAME,notEmpty"`
	Lat      float64        `env:"TOWN_LAT,notEmpty"`
	Lng      float64        `env:"TOWN_LNG,notEmpty"`
	Areas    []string       `env:"TOWN_AREAS,notEmpty"`
	TimeZone *time.Location `env:"TOWN_TIME_ZONE" envDefault:"Asia/Shanghai"`
}

// GetStartOfDay returns the town's last midnight at or before instant.
func (t Town) GetStartOfDay(instant time.Time) time.Time {
	year, month, day := instant.In(t.TimeZone).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, t.TimeZone)
}

// GetNextMidnight returns the town's first midnight after instant.
func (t Town) GetNextMidnight(instant time.Time) time.Time {
	return t.GetStartOfDay(instant).AddDate(0, 0, 1)
}
