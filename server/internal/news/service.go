package news

import (
	"zhenhao/server/internal/core"
)

type Config struct{}
type Service struct{ core.Core }

func NewService(c core.Core, _ Config) *Service { return &Service{Core: c} }
