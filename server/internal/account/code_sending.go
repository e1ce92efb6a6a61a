package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math"
	"math/big"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/sms"
)

const codeLifetime = 5 * time.Minute

// codePurpose is part of a code's hash, so that a code works only for what it was sent for.
type codePurpose string

const (
	purposeSignIn      codePurpose = "signIn"
	purposePhoneChange codePurpose = "phoneChange"
)

// CodeDelivery tells the client when it may resend and how long the code lasts.
type CodeDelivery struct {
	ResendInterval time.Duration
	Lifetime       time.Duration
}

// sendCodes sends a new code to each of phones, or to none if a limit refuses one.
func (s *Service) sendCodes(ctx context.Context, purpose codePurpose, clientIP string, phones ...string) (CodeDelivery, error) {
	now := s.Clock.Now()
	codesByPhone := map[string]string{}
	for _, phone := range phones {
		codesByPhone[phone] = generateCode()
	}
	// The transaction ends before the gateway call, which would otherwise hold the lock on the global counter.
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Locking phones in sorted order, and the shared counters last, prevents deadlocks.
		for _, phone := range slices.Sorted(slices.Values(phones)) {
			if err := s.storeCode(tx, phone, s.hashCode(purpose, phone, codesByPhone[phone]), now); err != nil {
				return err
			}
		}
		return s.consumeSharedQuotas(tx, clientIP, len(phones), now)
	})
	if err != nil {
		return CodeDelivery{}, err
	}
	for phone, code := range codesByPhone {
		message := sms.Message{Phone: phone, Template: sms.TemplateVerificationCode, Parameters: map[string]string{"code": code}}
		if err := s.smsGateway.Send(ctx, message); err != nil {
			return CodeDelivery{}, errSMSUnavailable.WithCause(errors.Join(err, s.revokeCodes(ctx, phones, now)))
		}
	}
	return CodeDelivery{ResendInterval: s.resendInterval, Lifetime: codeLifetime}, nil
}

// storeCode replaces the phone's code, unless that is unused and younger than the resend interval.
func (s *Service) storeCode(tx *gorm.DB, phone, codeHash string, now time.Time) error {
	phoneHash := s.hashPhone(phone)
	isReplaceable := gorm.Expr("verification_codes.used_at IS NOT NULL OR verification_codes.sent_at <= ?", now.Add(-s.resendInterval))
	result := tx.Clauses(clause.OnConflict{UpdateAll: true, Where: clause.Where{Exprs: []clause.Expression{isReplaceable}}}).
		Create(&model.VerificationCode{PhoneHash: phoneHash, CodeHash: codeHash, SentAt: now})
	if result.Error != nil {
		return fmt.Errorf("store verification code: %w", result.Error)
	}
	if result.RowsAffected > 0 {
		return s.phoneQuota.Consume(tx, phoneHash, now)
	}
	var previous model.VerificationCode
	if err := tx.Take(&previous, "phone_hash = ?", phoneHash).Error; err != nil {
		return fmt.Errorf("read previous verification code: %w", err)
	}
	retryAfter := previous.SentAt.Add(s.resendInterval).Sub(now)
	return apperror.RateLimited("code_resend_too_soon", messageResendTooSoon.Format(int(math.Ceil(retryAfter.Seconds()))), retryAfter)
}

func (s *Service) consumeSharedQuotas(tx *gorm.DB, clientIP string, codeCount int, now time.Time) error {
	for range codeCount {
		if err := s.ipQuota.Consume(tx, s.hashClientIP(clientIP), now); err != nil {
			return err
		}
		if err := s.globalQuota.Consume(tx, "all", now); err != nil {
			return err
		}
	}
	return nil
}

// revokeCodes lets the user retry at once after a gateway failure. The IP and global
// counts stay, because a gateway that timed out may still have sent and billed the message.
func (s *Service) revokeCodes(ctx context.Context, phones []string, sentAt time.Time) error {
	db := s.DB.WithContext(context.WithoutCancel(ctx))
	var failures error
	for _, phone := range phones {
		phoneHash := s.hashPhone(phone)
		failures = errors.Join(failures,
			db.Delete(&model.VerificationCode{PhoneHash: phoneHash}).Error,
			s.phoneQuota.Release(db, phoneHash, sentAt))
	}
	return failures
}

func generateCode() string {
	// rand.Int fails only if its reader does, and the default reader never returns an error.
	number, _ := rand.Int(rand.Reader, big.NewInt(1_000_000))
	return fmt.Sprintf("%06d", number)
}
