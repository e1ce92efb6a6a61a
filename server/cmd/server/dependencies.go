package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"strings"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"

	"zhenhao/server/internal/aiprovider"
	"zhenhao/server/internal/app"
	"zhenhao/server/internal/mailer"
	"zhenhao/server/internal/payment"
	"zhenhao/server/internal/push"
	"zhenhao/server/internal/sms"
	"zhenhao/server/internal/storage"
	"zhenhao/server/internal/webhook"
)

const startupCheckTimeout = 10 * time.Second

// buildDependencies returns the real clients. An optional service without an address stays nil.
func buildDependencies(s settings) (app.Dependencies, error) {
	var problems []error
	newGatewayClient := func(prefix string, config webhook.Config) *webhook.Client {
		client, err := webhook.NewClient(config)
		if err != nil {
			for line := range strings.SplitSeq(err.Error(), "\n") {
				problems = append(problems, fmt.Errorf("%s_%s", prefix, line))
			}
		}
		return client
	}
	dependencies := app.Dependencies{
		Clock:  clockwork.NewRealClock(),
		Logger: slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: s.LogLevel})),
		Bucket: storage.NewBucket(s.Storage),
		SMS:    sms.HTTPGateway{Client: newGatewayClient("SMS_GATEWAY", s.SMS)},
	}
	if s.Payment.URL != "" {
		dependencies.Payment = payment.HTTPGateway{Client: newGatewayClient("PAYMENT_GATEWAY", s.Payment)}
	}
	if s.Push.URL != "" {
		dependencies.Push = push.HTTPService{Client: newGatewayClient("PUSH_GATEWAY", s.Push)}
	}
	if s.Mail.Host != "" {
		smtpMailer, err := mailer.NewSMTPMailer(s.Mail)
		dependencies.Mailer, problems = smtpMailer, append(problems, err)
	}
	if s.Chat.BaseURL != "" {
		dependencies.ChatModel = aiprovider.NewChatClient(s.Chat)
	}
	if s.Transcription.BaseURL != "" {
		dependencies.Transcriber = aiprovider.NewTranscriptionClient(s.Transcription)
	}
	return dependencies, errors.Join(problems...)
}

// checkRequiredServices reveals a wrong address or credential at start-up instead of on a user's first request.
func checkRequiredServices(ctx context.Context, redisClient *redis.Client, bucket *storage.Bucket) error {
	ctx, cancel := context.WithTimeout(ctx, startupCheckTimeout)
	defer cancel()
	if err := redisClient.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("connect to REDIS_URL: %w", err)
	}
	if err := bucket.CheckAccess(ctx); err != nil {
		return fmt.Errorf("access S3_BUCKET at S3_ENDPOINT: %w", err)
	}
	return nil
}
