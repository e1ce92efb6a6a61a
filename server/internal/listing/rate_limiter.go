package listing

import (
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/samber/lo"
	"golang.org/x/time/rate"

	"zhenhao/server/internal/model"
	"zhenhao/server/internal/quota"
)

const maxTrackedClientCount = 50_000

// rateLimiter keeps a token bucket per client in memory, so that reading a listing writes nothing to the database.
type rateLimiter struct {
	refillRate rate.Limit
	capacity   int
	buckets    *lru.Cache[string, *rate.Limiter]
}

func newRateLimiter(requestCount int, period time.Duration) *rateLimiter {
	return &rateLimiter{
		refillRate: rate.Limit(float64(requestCount) / period.Seconds()),
		capacity:   requestCount,
		buckets:    lo.Must(lru.New[string, *rate.Limiter](maxTrackedClientCount)),
	}
}

// consumeToken returns zero if clientKey may proceed, and otherwise the time until it may.
func (l *rateLimiter) consumeToken(clientKey string, now time.Time) time.Duration {
	bucket, isTracked := l.buckets.Get(clientKey)
	if !isTracked {
		bucket = rate.NewLimiter(l.refillRate, l.capacity)
		l.buckets.Add(clientKey, bucket)
	}
	reservation := bucket.ReserveN(now, 1)
	delay := reservation.DelayFrom(now)
	if delay > 0 {
		reservation.CancelAt(now)
	}
	return delay
}

func getClientKey(viewer model.Viewer, clientIP string) string {
	if !viewer.IsGuest() {
		return viewer.ID.String()
	}
	return quota.GetSubscriberNetwork(clientIP)
}
