package assistant

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/model"
	"zhenhao/server/internal/realtime"
)

// Status is what the app shows before a request.
type Status struct {
	ProviderName            string
	HasConsent              bool
	SupportsVoice           bool
	DailyLimit              int
	RemainingRequests       int
	RemainingTranscriptions int
	ResetsAt                time.Time
}

// GetStatus returns the consent and the remaining quotas of userID.
func (s *Service) GetStatus(ctx context.Context, userID uuid.UUID) (Status, error) {
	if s.chatModel == nil {
		return Status{}, errNotConfigured
	}
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	status := Status{
		ProviderName:  s.providerName,
		SupportsVoice: s.transcriber != nil,
		DailyLimit:    s.requestQuota.Limit,
		ResetsAt:      s.Town.GetNextMidnight(now),
	}
	var err error
	if status.HasConsent, err = s.hasConsent(db, userID); err != nil {
		return Status{}, err
	}
	if status.RemainingRequests, err = s.requestQuota.GetRemaining(db, userID.String(), now); err != nil {
		return Status{}, err
	}
	if status.RemainingRequests > 0 {
		status.RemainingTranscriptions, err = s.transcriptionQuota.GetRemaining(db, userID.String(), now)
	}
	return status, err
}

// GrantConsent records consent for the configured provider. Repeating it keeps the first time.
func (s *Service) GrantConsent(ctx context.Context, userID uuid.UUID) error {
	if s.chatModel == nil {
		return errNotConfigured
	}
	return s.updateConsent(ctx, userID, &s.providerName, new(s.Clock.Now()))
}

// WithdrawConsent stops all requests of userID to the provider.
func (s *Service) WithdrawConsent(ctx context.Context, userID uuid.UUID) error {
	return s.updateConsent(ctx, userID, nil, nil)
}

func (s *Service) updateConsent(ctx context.Context, userID uuid.UUID, providerName *string, consentAt *time.Time) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Model(&model.User{}).Where("id = ? AND ai_consent_provider IS DISTINCT FROM ?", userID, providerName).
			Updates(map[string]any{"ai_consent_provider": providerName, "ai_consent_at": consentAt}).Error
		if err != nil {
			return fmt.Errorf("update AI consent: %w", err)
		}
		return realtime.PublishToUser(tx, realtime.TopicAccount, userID, userID)
	})
}

func (s *Service) hasConsent(db *gorm.DB, userID uuid.UUID) (bool, error) {
	var rowCount int64
	err := db.Model(&model.User{}).Where("id = ? AND ai_consent_provider = ?", userID, s.providerName).Count(&rowCount).Error
	if err != nil {
		return false, fmt.Errorf("read AI consent: %w", err)
	}
	return rowCount > 0, nil
}

// requireConsent must precede every call to the provider.
func (s *Service) requireConsent(ctx context.Context, userID uuid.UUID) error {
	if s.chatModel == nil {
		return errNotConfigured
	}
	hasConsent, err := s.hasConsent(s.DB.WithContext(ctx), userID)
	if err == nil && !hasConsent {
		return errConsentRequired
	}
	return err
}
