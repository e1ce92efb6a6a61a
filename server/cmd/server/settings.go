package main

import (
	"errors"
	"log/slog"

	"github.com/samber/lo"

	"zhenhao/server/internal/aiprovider"
	"zhenhao/server/internal/app"
	"zhenhao/server/internal/mailer"
	"zhenhao/server/internal/storage"
	"zhenhao/server/internal/webhook"
)

// settings holds every variable that docs/configuration.md describes.
type settings struct {
	App            app.Config
	ListenAddress  string     `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress string     `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9090"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	RedisURL       string     `env:"REDIS_URL,notEmpty"`

	Storage       storage.Config
	SMS           webhook.Config `envPrefix:"SMS_GATEWAY_"`
	Payment       webhook.Config `envPrefix:"PAYMENT_GATEWAY_"`
	Push          webhook.Config `envPrefix:"PUSH_GATEWAY_"`
	Mail          mailer.Config
	Chat          aiprovider.ChatConfig
	Transcription aiprovider.TranscriptionConfig
}

// loadSettings parses and checks variables, and builds the clients that they describe. It opens no connection.
// The error names every missing or invalid variable.
func loadSettings(variables map[string]string) (settings, app.Dependencies, error) {
	parsed, parseError := app.ParseEnvironment[settings](variables)
	dependencies, dependencyError := buildDependencies(parsed)
	return parsed, dependencies, errors.Join(parseError, parsed.validate(), dependencyError)
}

func (s settings) validate() error {
	hasChat, hasTranscription := s.Chat.BaseURL != "", s.Transcription.BaseURL != ""
	return errors.Join(
		s.App.Validate(),
		lo.Validate(s.ListenAddress != s.MetricsAddress, "METRICS_ADDRESS must differ from LISTEN_ADDRESS"),
		lo.Validate(!hasChat || s.Chat.Model != "", "AI_CHAT_MODEL is required with AI_CHAT_BASE_URL"),
		lo.Validate(!hasChat || s.App.Assistant.ProviderName != "", "AI_PROVIDER_NAME is required with AI_CHAT_BASE_URL"),
		lo.Validate(!hasTranscription || s.Transcription.Model != "", "AI_TRANSCRIPTION_MODEL is required with AI_TRANSCRIPTION_BASE_URL"),
		lo.Validate(!hasTranscription || hasChat, "AI_CHAT_BASE_URL is required with AI_TRANSCRIPTION_BASE_URL"),
	)
}
