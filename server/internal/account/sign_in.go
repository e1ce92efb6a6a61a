package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/input"
	"zhenhao/server/internal/model"
)

// SignInResult is a new session.
type SignInResult struct {
	Token   string
	Account Account
	// IsRestored reports that the sign-in cancelled a deletion request.
	IsRestored bool
}

// RequestSignInCode sends a code to phone. The result does not reveal whether phone has an account.
func (s *Service) RequestSignInCode(ctx context.Context, typedPhone, clientIP string) (CodeDelivery, error) {
	var validator input.Validator
	phone := validator.CleanMobilePhone("phone", typedPhone)
	if err := validator.Err(); err != nil {
		return CodeDelivery{}, err
	}
	return s.sendCodes(ctx, purposeSignIn, clientIP, phone)
}

// SignIn exchanges a code for a session, creating the account or cancelling its deletion as needed.
func (s *Service) SignIn(ctx context.Context, typedPhone, typedCode string) (SignInResult, error) {
	var validator input.Validator
	phone := validator.CleanMobilePhone("phone", typedPhone)
	attempt := s.parseCodeAttempt(&validator, "code", purposeSignIn, phone, typedCode)
	if err := validator.Err(); err != nil {
		return SignInResult{}, err
	}
	if err := s.checkCode(ctx, attempt); err != nil {
		return SignInResult{}, err
	}
	var result SignInResult
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		now := s.Clock.Now()
		if err := consumeCode(tx, attempt, now); err != nil {
			return err
		}
		user, err := s.findOrCreateUser(tx, phone, now)
		if err != nil {
			return err
		}
		if result.IsRestored = user.DeletionRequestedAt != nil; result.IsRestored {
			if err := cancelDeletion(tx, user.ID); err != nil {
				return err
			}
		}
		if result.Token, err = s.sessions.Create(tx, user.ID); err != nil {
			return err
		}
		result.Account, err = loadAccount(tx, user.ID)
		return err
	})
	return result, err
}

// findOrCreateUser locks an existing user, so that a sign-in and a purge cannot interleave.
func (s *Service) findOrCreateUser(tx *gorm.DB, phone string, now time.Time) (model.User, error) {
	var user model.User
	err := tx.Clauses(database.ForNoKeyUpdate).Take(&user, "phone = ?", phone).Error
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return user, err
	}
	user = model.NewUser(phone, now)

	// A suspension that outlived its purged account moves to the new one, where a moderator can lift it.
	suspension := model.SuspendedPhone{PhoneHash: s.hashPhone(phone)}
	result := tx.Clauses(clause.Returning{}).Delete(&suspension)
	if result.Error != nil {
		return model.User{}, fmt.Errorf("transfer phone suspension: %w", result.Error)
	}
	if result.RowsAffected > 0 {
		user.SuspendedAt = &suspension.SuspendedAt
	}
	return user, tx.Create(&user).Error
}
