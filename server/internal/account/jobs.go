package account

import (
	"time"

	"zhenhao/server/internal/jobs"
)

const (
	jobPurge       jobs.Kind = "account_purge"
	jobDeleteCodes jobs.Kind = "account_delete_expired_codes"
)

// RegisterJobs adds the purge and the clean-up of expired codes to registry.
func (s *Service) RegisterJobs(registry *jobs.Registry) {
	registry.Handle(jobPurge, s.purgeUser)
	registry.Repeat(jobDeleteCodes, time.Hour, s.deleteExpiredCodes)
}
