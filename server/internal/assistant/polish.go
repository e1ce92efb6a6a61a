package assistant

import (
	"context"

	"github.com/google/uuid"

	"zhenhao/server/internal/aiprovider"
)

// PolishText rewrites text. It refuses a rewrite that lost a number, because that is usually a price or a size.
func (s *Service) PolishText(ctx context.Context, userID uuid.UUID, text string) (string, error) {
	if err := s.requireConsent(ctx, userID); err != nil {
		return "", err
	}
	original, err := cleanUserText(text)
	if err != nil {
		return "", err
	}
	var polished string
	err = s.runWithQuota(ctx, s.requestQuota, userID, func() (err error) {
		polished, err = s.generateReply(ctx, []aiprovider.Message{
			{Role: aiprovider.RoleSystem, Text: PolishPrompt},
			{Role: aiprovider.RoleUser, Text: original},
		})
		if err == nil && !keepsNumbers(original, polished) {
			return errPolishChangedNumbers
		}
		return err
	})
	return polished, err
}
