package assistant

import (
	"context"

	"github.com/google/uuid"
)

// TranscribeAudio returns the speech in a recording, which it does not store.
// It has its own quota, so that a spoken question costs one request, but stops when the requests run out.
func (s *Service) TranscribeAudio(ctx context.Context, userID uuid.UUID, data []byte) (string, error) {
	if s.transcriber == nil {
		return "", errNotConfigured
	}
	if err := s.requireConsent(ctx, userID); err != nil {
		return "", err
	}
	audio, err := parseAudio(data)
	if err != nil {
		return "", err
	}
	if err := s.requireRemainingRequest(ctx, userID); err != nil {
		return "", err
	}
	var transcript string
	err = s.runWithQuota(ctx, s.transcriptionQuota, userID, func() (err error) {
		if transcript, err = s.transcriber.TranscribeAudio(ctx, audio); err != nil {
			return convertProviderError(err)
		}
		if transcript == "" {
			return errNoSpeech
		}
		return nil
	})
	return cleanProviderText(transcript), err
}

func (s *Service) requireRemainingRequest(ctx context.Context, userID uuid.UUID) error {
	now := s.Clock.Now()
	remaining, err := s.requestQuota.GetRemaining(s.DB.WithContext(ctx), userID.String(), now)
	if err == nil && remaining == 0 {
		return s.requestQuota.NewExceededError(now)
	}
	return err
}
