package order

import (
	"zhenhao/server/internal/core"
	"zhenhao/server/internal/jobs"
	"zhenhao/server/internal/payment"
	"zhenhao/server/internal/sms"
)

type Config struct{}
type Service struct{ core.Core }

func NewService(c core.Core, _ Config, _ payment.Gateway, _ sms.Gateway) *Service {
	return &Service{Core: c}
}
func (s *Service) RegisterJobs(*jobs.Registry) {}
