package jobs

import "time"

// MaxRetryDelay is the longest time between two attempts.
const MaxRetryDelay = time.Hour

// GetRetryDelay doubles firstDelay with each earlier failure, up to MaxRetryDelay.
func GetRetryDelay(firstDelay time.Duration, earlierFailureCount int) time.Duration {
	const maxDoublingCount = 10
	return min(firstDelay<<min(earlierFailureCount, maxDoublingCount), MaxRetryDelay)
}
