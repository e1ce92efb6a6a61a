package order

import (
	"context"

	"github.com/google/uuid"

	"zhenhao/server/internal/model"
)

// RetryRefund sends a failing refund to the gateway now, instead of at its next scheduled attempt.
func (s *Service) RetryRefund(ctx context.Context, viewer model.Viewer, refundID uuid.UUID) (View, error) {
	refund, err := findRefund(s.DB.WithContext(ctx), refundID)
	if err != nil {
		return View{}, err
	}
	if !refund.Failing {
		return View{}, errRefundNotFailing
	}
	order, err := s.attemptRefund(ctx, refund)
	if err != nil {
		return View{}, err
	}
	return s.buildView(ctx, viewer, order)
}

// SettleRefund records that a failing refund was paid outside the gateway, which stops its retries.
func (s *Service) SettleRefund(ctx context.Context, viewer model.Viewer, refundID uuid.UUID, rawReason string) (View, error) {
	reason, err := cleanReason(&rawReason, true)
	if err != nil {
		return View{}, err
	}
	refund, err := findRefund(s.DB.WithContext(ctx), refundID)
	if err != nil {
		return View{}, err
	}
	order, err := s.changeRefund(ctx, refund, func(c change, refund *model.Refund) error {
		if !refund.Failing {
			return errRefundNotFailing
		}
		if err := c.recordModeration(viewer, model.AuditSettleRefund, reason); err != nil {
			return err
		}
		return c.completeRefund(refund, model.RefundSettledInPerson)
	})
	if err != nil {
		return View{}, err
	}
	return s.buildView(ctx, viewer, order)
}
