// Package listing implements the classifieds: posting, browsing, search, favorites and expiry.
package listing

import (
	"time"

	"zhenhao/server/internal/core"
	"zhenhao/server/internal/jobs"
	"zhenhao/server/internal/quota"
)

const (
	table = "listings"
	day   = 24 * time.Hour
	// Lifetime is the time from an approval or renewal to expiry.
	Lifetime = 30 * day
	// bumpInterval is the minimum time between two moves to the top of the lists.
	bumpInterval       = 7 * day
	expiryScanInterval = time.Minute
)

// Config holds the limits that an operator can change.
type Config struct {
	ListingsPerDay int `env:"LISTINGS_PER_DAY" envDefault:"20"`
	// DetailsPerHour limits each account, or each guest IP address, on each instance.
	DetailsPerHour int `env:"LISTING_DETAILS_PER_HOUR" envDefault:"600"`
}

// Service owns the listings and favorites tables.
type Service struct {
	core.Core
	creationQuota quota.Counter
	detailLimiter *rateLimiter
}

// NewService returns the listing service.
func NewService(c core.Core, config Config) *Service {
	return &Service{
		Core: c,
		creationQuota: quota.Counter{
			Name: "listing", Limit: config.ListingsPerDay, Town: c.Town,
			Message: messageDailyLimit.Format(config.ListingsPerDay),
		},
		detailLimiter: newRateLimiter(config.DetailsPerHour, time.Hour),
	}
}

// RegisterJobs adds the scan that closes expired listings.
func (s *Service) RegisterJobs(registry *jobs.Registry) {
	registry.Repeat("listing_expiry", expiryScanInterval, s.closeExpiredListings)
}
