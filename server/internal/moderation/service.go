package moderation

import (
	"zhenhao/server/internal/core"
	"zhenhao/server/internal/jobs"
	"zhenhao/server/internal/mailer"
)

type Config struct{}
type Service struct{ core.Core }

func NewService(c core.Core, _ Config, _ mailer.Mailer) *Service { return &Service{Core: c} }
func (s *Service) RegisterJobs(*jobs.Registry)                   {}
