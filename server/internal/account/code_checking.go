package account

import (
	"context"
	"fmt"
	"regexp"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/input"
	"zhenhao/server/internal/model"
)

const maxFailedAttemptCount = 5

var codePattern = regexp.MustCompile(`^\d{6}$`)

// codeAttempt is a code as submitted in one request field.
type codeAttempt struct {
	field     string
	phoneHash string
	codeHash  string
}

// parseCodeAttempt accepts spaces and full-width digits. A malformed code does not count as an attempt.
func (s *Service) parseCodeAttempt(validator *input.Validator, field string, purpose codePurpose, phone, typedCode string) codeAttempt {
	code := input.NormalizeSearchText(typedCode)
	validator.Check(codePattern.MatchString(code), field, messageCodeFormat)
	return codeAttempt{field: field, phoneHash: s.hashPhone(phone), codeHash: s.hashCode(purpose, phone, code)}
}

// checkCode compares the code and counts a failure in one statement, so that simultaneous guesses
// cannot exceed the limit. It runs outside the caller's transaction, whose rollback would undo the count.
func (s *Service) checkCode(ctx context.Context, attempt codeAttempt) error {
	var stored model.VerificationCode
	result := s.DB.WithContext(ctx).Model(&stored).Clauses(clause.Returning{}).
		Where("phone_hash = ? AND used_at IS NULL AND sent_at > ?", attempt.phoneHash, s.Clock.Now().Add(-codeLifetime)).
		Update("failed_attempt_count", gorm.Expr("failed_attempt_count + (code_hash <> ?)::integer", attempt.codeHash))
	switch {
	case result.Error != nil:
		return fmt.Errorf("check verification code: %w", result.Error)
	case result.RowsAffected == 0:
		return apperror.Invalid(attempt.field, messageCodeExpired)
	case stored.FailedAttemptCount >= maxFailedAttemptCount:
		return apperror.Invalid(attempt.field, messageCodeVoided)
	case stored.CodeHash != attempt.codeHash:
		return apperror.Invalid(attempt.field, messageCodeWrong.Format(maxFailedAttemptCount-stored.FailedAttemptCount))
	default:
		return nil
	}
}

// consumeCode marks a code that passed checkCode as used. Of two simultaneous callers, one fails.
func consumeCode(tx *gorm.DB, attempt codeAttempt, now time.Time) error {
	result := tx.Model(&model.VerificationCode{}).
		Where("phone_hash = ? AND code_hash = ? AND used_at IS NULL", attempt.phoneHash, attempt.codeHash).
		Update("used_at", now)
	if result.Error != nil {
		return fmt.Errorf("consume verification code: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.Invalid(attempt.field, messageCodeExpired)
	}
	return nil
}

func (s *Service) deleteExpiredCodes(ctx context.Context) error {
	cutoff := s.Clock.Now().Add(-max(codeLifetime, s.resendInterval))
	return s.DB.WithContext(ctx).Delete(&model.VerificationCode{}, "sent_at < ?", cutoff).Error
}
