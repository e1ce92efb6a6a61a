// Package account owns sign-in, the profile, blocks, security settings, the data export and deletion.
package account

import (
	"time"

	"zhenhao/server/internal/core"
	"zhenhao/server/internal/quota"
	"zhenhao/server/internal/session"
	"zhenhao/server/internal/sms"
)

// Config holds the limits on verification codes.
type Config struct {
	CodeResendInterval  time.Duration `env:"CODE_RESEND_INTERVAL" envDefault:"60s"`
	CodesPerPhonePerDay int           `env:"CODES_PER_PHONE_PER_DAY" envDefault:"10"`
	// CodesPerIPPerDay is generous because a factory or a mobile carrier puts many people behind one address.
	CodesPerIPPerDay int `env:"CODES_PER_IP_PER_DAY" envDefault:"100"`
	CodesPerDay      int `env:"CODES_PER_DAY" envDefault:"5000"`
}

// Service manages accounts.
type Service struct {
	core.Core
	sessions       *session.Manager
	smsGateway     sms.Gateway
	resendInterval time.Duration
	phoneQuota     quota.Counter
	ipQuota        quota.Counter
	globalQuota    quota.Counter
}

// NewService returns a service that sends verification codes through smsGateway.
func NewService(c core.Core, config Config, sessions *session.Manager, smsGateway sms.Gateway) *Service {
	return &Service{
		Core:           c,
		sessions:       sessions,
		smsGateway:     smsGateway,
		resendInterval: config.CodeResendInterval,
		phoneQuota:     quota.Counter{Name: "code_phone", Limit: config.CodesPerPhonePerDay, Message: messagePhoneQuota, Town: c.Town},
		ipQuota:        quota.Counter{Name: "code_ip", Limit: config.CodesPerIPPerDay, Message: messageIPQuota, Town: c.Town},
		globalQuota:    quota.Counter{Name: "code_global", Limit: config.CodesPerDay, Message: messageGlobalQuota, Town: c.Town},
	}
}
