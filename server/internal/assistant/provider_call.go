package assistant

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/aiprovider"
	"zhenhao/server/internal/quota"
)

// runWithQuota reserves one use of counter, runs request, and releases the use if request fails.
func (s *Service) runWithQuota(ctx context.Context, counter quota.Counter, userID uuid.UUID, request func() error) error {
	subject, now := userID.String(), s.Clock.Now()
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := counter.Consume(tx, subject, now); err != nil {
			return err
		}
		return s.attemptQuota.Consume(tx, subject, now)
	})
	if err != nil {
		return err
	}
	if err := request(); err != nil {
		// The release must also happen when the client has disconnected.
		return errors.Join(err, counter.Release(s.DB.WithContext(context.WithoutCancel(ctx)), subject, now))
	}
	return nil
}

// convertProviderError returns a 503 error, so that the provider's own 429 is not mistaken for the user's quota.
func convertProviderError(err error) error {
	switch {
	case errors.Is(err, aiprovider.ErrRateLimited):
		return errProviderBusy.WithCause(err)
	case errors.Is(err, aiprovider.ErrTimeout):
		return errProviderTimeout.WithCause(err)
	default:
		return errProviderFailed.WithCause(err)
	}
}

// generateReply returns the chat model's reply to messages, ready to store and show.
func (s *Service) generateReply(ctx context.Context, messages []aiprovider.Message) (string, error) {
	reply, err := s.chatModel.CompleteChat(ctx, messages)
	if err != nil {
		return "", convertProviderError(err)
	}
	return cleanProviderText(reply), nil
}
