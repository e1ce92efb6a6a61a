package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/input"
	"zhenhao/server/internal/model"
)

// PhoneChange holds a new number and the codes sent to both numbers, as typed.
type PhoneChange struct {
	NewPhone         string
	CurrentPhoneCode string
	NewPhoneCode     string
}

// SignOut ends the viewer's session.
func (s *Service) SignOut(ctx context.Context, viewer model.Viewer) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&model.Session{ID: viewer.SessionID}).Error; err != nil {
			return fmt.Errorf("delete session: %w", err)
		}
		return publishAccountChange(tx, viewer.ID)
	})
}

// SignOutOtherDevices ends the viewer's other sessions and returns their number.
func (s *Service) SignOutOtherDevices(ctx context.Context, viewer model.Viewer) (sessionCount int, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if sessionCount, err = deleteOtherSessions(tx, viewer); err != nil {
			return err
		}
		return publishAccountChange(tx, viewer.ID)
	})
	return sessionCount, err
}

// RequestPhoneChangeCodes sends a code to the current number and one to the new number.
// Whether the new number has an account is revealed only to somebody who has its code.
func (s *Service) RequestPhoneChangeCodes(ctx context.Context, userID uuid.UUID, typedNewPhone, clientIP string) (CodeDelivery, error) {
	currentPhone, err := s.getPhone(ctx, userID)
	if err != nil {
		return CodeDelivery{}, err
	}
	var validator input.Validator
	newPhone := cleanNewPhone(&validator, currentPhone, typedNewPhone)
	if err := validator.Err(); err != nil {
		return CodeDelivery{}, err
	}
	return s.sendCodes(ctx, purposePhoneChange, clientIP, currentPhone, newPhone)
}

// ChangePhone moves the account to a new number and ends its other sessions.
func (s *Service) ChangePhone(ctx context.Context, viewer model.Viewer, change PhoneChange) (Account, error) {
	currentPhone, err := s.getPhone(ctx, viewer.ID)
	if err != nil {
		return Account{}, err
	}
	var validator input.Validator
	newPhone := cleanNewPhone(&validator, currentPhone, change.NewPhone)
	attempts := []codeAttempt{
		s.parseCodeAttempt(&validator, "currentPhoneCode", purposePhoneChange, currentPhone, change.CurrentPhoneCode),
		s.parseCodeAttempt(&validator, "newPhoneCode", purposePhoneChange, newPhone, change.NewPhoneCode),
	}
	if err := validator.Err(); err != nil {
		return Account{}, err
	}
	for _, attempt := range attempts {
		if err := s.checkCode(ctx, attempt); err != nil {
			return Account{}, err
		}
	}
	return s.updateAccount(ctx, viewer.ID, func(tx *gorm.DB) error {
		for _, attempt := range attempts {
			if err := consumeCode(tx, attempt, s.Clock.Now()); err != nil {
				return err
			}
		}
		if err := s.assignPhone(tx, viewer.ID, newPhone); err != nil {
			return err
		}
		_, err := deleteOtherSessions(tx, viewer)
		return err
	})
}

// assignPhone refuses a number that has an account or that a purged account's suspension still holds.
func (s *Service) assignPhone(tx *gorm.DB, userID uuid.UUID, phone string) error {
	result := tx.Model(&model.User{ID: userID}).
		Where("NOT EXISTS (SELECT 1 FROM suspended_phones WHERE phone_hash = ?)", s.hashPhone(phone)).
		Update("phone", phone)
	if database.IsUniqueViolation(result.Error) || (result.Error == nil && result.RowsAffected == 0) {
		return errPhoneInUse
	}
	return result.Error
}

func (s *Service) getPhone(ctx context.Context, userID uuid.UUID) (string, error) {
	var user model.User
	err := s.DB.WithContext(ctx).Select("phone").Take(&user, "id = ?", userID).Error
	return user.Phone, err
}

func cleanNewPhone(validator *input.Validator, currentPhone, typedNewPhone string) string {
	newPhone := validator.CleanMobilePhone("newPhone", typedNewPhone)
	validator.Check(newPhone != currentPhone, "newPhone", messageSamePhone)
	return newPhone
}

func deleteOtherSessions(tx *gorm.DB, viewer model.Viewer) (int, error) {
	result := tx.Delete(&model.Session{}, "user_id = ? AND id <> ?", viewer.ID, viewer.SessionID)
	return int(result.RowsAffected), result.Error
}
