// Package assistant serves chat, polish and transcription behind the user's consent and daily quotas.
package assistant

import (
	"zhenhao/server/internal/aiprovider"
	"zhenhao/server/internal/core"
	"zhenhao/server/internal/quota"
)

// Config names the provider and sets the daily limit.
type Config struct {
	// ProviderName appears in the disclosure. Changing it invalidates every consent.
	ProviderName string `env:"AI_PROVIDER_NAME"`
	// RequestsPerDay limits chat and polish together, and transcription separately.
	RequestsPerDay int `env:"AI_REQUESTS_PER_DAY" envDefault:"20"`
}

// attemptsPerRequest bounds the provider's bill: a failed call is free for the user but not for the operator.
const attemptsPerRequest = 10

// Service is the AI assistant.
type Service struct {
	core.Core
	providerName       string
	chatModel          aiprovider.ChatModel
	transcriber        aiprovider.Transcriber
	requestQuota       quota.Counter
	transcriptionQuota quota.Counter
	attemptQuota       quota.Counter
}

// NewService returns the assistant. A nil chatModel disables it; a nil transcriber disables voice input.
func NewService(c core.Core, config Config, chatModel aiprovider.ChatModel, transcriber aiprovider.Transcriber) *Service {
	limit := config.RequestsPerDay
	return &Service{
		Core:               c,
		providerName:       config.ProviderName,
		chatModel:          chatModel,
		transcriber:        transcriber,
		requestQuota:       quota.Counter{Name: "ai", Limit: limit, Message: messageRequestQuota.Format(limit), Town: c.Town},
		transcriptionQuota: quota.Counter{Name: "ai_transcription", Limit: limit, Message: messageTranscriptionQuota.Format(limit), Town: c.Town},
		attemptQuota:       quota.Counter{Name: "ai_attempt", Limit: limit * attemptsPerRequest, Message: messageAttemptQuota, Town: c.Town},
	}
}
