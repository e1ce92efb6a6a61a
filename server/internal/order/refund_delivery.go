package order

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"zhenhao/server/internal/jobs"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/payment"
)

const (
	// A refund is listed for moderators after this many failed attempts, or when it stays unconfirmed for this long.
	failingAttemptCount = 5
	confirmationTimeout = 24 * time.Hour

	minRefundRetryDelay = time.Minute
)

var (
	errNoGateway      = errors.New("no payment gateway is configured")
	errRefundRejected = errors.New("the gateway reported the refund as failed")
	errUnconfirmed    = errors.New("the gateway has not confirmed the refund within 24 hours")
)

// sendRefund is the refund job. It schedules itself again until the refund is no longer pending.
func (s *Service) sendRefund(ctx context.Context, refundID uuid.UUID) error {
	refund, err := findRefund(s.DB.WithContext(ctx), refundID)
	if err != nil || refund.State != model.RefundPending {
		return err
	}
	_, err = s.attemptRefund(ctx, refund)
	return err
}

func (s *Service) attemptRefund(ctx context.Context, refund model.Refund) (*model.Order, error) {
	if s.paymentGateway == nil {
		return s.recordRefundResult(ctx, refund, false, errNoGateway)
	}
	isConfirmed, failure := s.paymentGateway.CreateRefund(ctx, payment.RefundRequest{
		RefundID: refund.ID, PaymentID: *refund.PaymentID, AmountFen: refund.AmountFen,
	})
	if failure == nil && !isConfirmed && s.Clock.Since(refund.CreatedAt) >= confirmationTimeout {
		failure = errUnconfirmed
	}
	return s.recordRefundResult(ctx, refund, isConfirmed, failure)
}

func (s *Service) handleRefundEvent(ctx context.Context, event payment.Event) error {
	refund, err := findRefund(s.DB.WithContext(ctx), event.ID)
	if err != nil {
		return err
	}
	if event.AmountFen != refund.AmountFen {
		return errCallbackAmount
	}
	if event.Type == payment.RefundSucceeded {
		_, err = s.recordRefundResult(ctx, refund, true, nil)
	} else {
		_, err = s.recordRefundResult(ctx, refund, false, errRefundRejected)
	}
	return err
}

func (s *Service) recordRefundResult(ctx context.Context, refund model.Refund, isConfirmed bool, failure error) (*model.Order, error) {
	return s.changeRefund(ctx, refund, func(c change, refund *model.Refund) error {
		if isConfirmed && refund.State == model.RefundSettledInPerson {
			s.Logger.ErrorContext(ctx, "gateway confirmed a refund that was already settled in person", "refund_id", refund.ID)
		}
		if refund.State != model.RefundPending {
			return nil
		}
		if isConfirmed {
			return c.completeRefund(refund, model.RefundSucceeded)
		}
		if failure == nil {
			return jobs.Schedule(c.tx, refundJob, refund.ID, c.now.Add(jobs.MaxRetryDelay))
		}
		s.Logger.WarnContext(ctx, "refund attempt failed", "refund_id", refund.ID, "error", failure)
		return c.recordRefundFailure(refund, failure)
	})
}

func (c change) recordRefundFailure(refund *model.Refund, failure error) error {
	retryDelay := jobs.GetRetryDelay(minRefundRetryDelay, refund.AttemptCount)
	refund.AttemptCount++
	refund.LastError = new(failure.Error())
	refund.Failing = refund.Failing || refund.AttemptCount >= failingAttemptCount || errors.Is(failure, errUnconfirmed)
	if err := c.saveRefund(refund); err != nil {
		return err
	}
	return jobs.Schedule(c.tx, refundJob, refund.ID, c.now.Add(retryDelay))
}
