package order

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/jobs"
	"zhenhao/server/internal/model"
)

// refundOrder refunds part or all of a paid order: through the gateway, or in person if it was paid at handover.
func (c change) refundOrder(amountFen int64, cause model.RefundCause) error {
	if c.order.PayMethod == model.PayOnPickup {
		return c.createRefund(nil, amountFen, cause)
	}
	var paid model.Payment
	if err := c.tx.Take(&paid, "order_id = ? AND state = ?", c.order.ID, model.PaymentSucceeded).Error; err != nil {
		return fmt.Errorf("find payment of order %s: %w", c.order.ID, err)
	}
	return c.createRefund(&paid.ID, amountFen, cause)
}

// createRefund stores a refund and schedules it. With a nil paymentID it is settled in person at once.
func (c change) createRefund(paymentID *uuid.UUID, amountFen int64, cause model.RefundCause) error {
	c.order.Refunds = append(c.order.Refunds, model.Refund{
		ID: model.NewID(), OrderID: c.order.ID, PaymentID: paymentID, AmountFen: amountFen,
		Cause: cause, State: model.RefundPending, CreatedAt: c.now,
	})
	refund := &c.order.Refunds[len(c.order.Refunds)-1]
	if err := c.tx.Create(refund).Error; err != nil {
		return fmt.Errorf("insert refund of order %s: %w", c.order.ID, err)
	}
	if paymentID == nil {
		return c.completeRefund(refund, model.RefundSettledInPerson)
	}
	return jobs.Schedule(c.tx, refundJob, refund.ID, c.now)
}

// completeRefund moves a pending refund to its final state and adds it to the order's refunded amount.
func (c change) completeRefund(refund *model.Refund, state model.RefundState) error {
	refund.State, refund.CompletedAt, refund.Failing = state, &c.now, false
	if refund.Cause != model.RefundForDuplicatePayment {
		c.order.RefundedFen += refund.AmountFen
		if state == model.RefundSucceeded && c.order.RefundedFen == c.order.TotalFen {
			c.order.PayState = model.PayRefunded
		}
	}
	if err := c.saveRefund(refund); err != nil || state != model.RefundSucceeded {
		return err
	}
	return c.notifyCustomer(titleRefunded.Format(formatFen(refund.AmountFen)))
}

func (c change) saveRefund(refund *model.Refund) error {
	err := c.tx.Model(refund).Select("state", "attempt_count", "last_error", "failing", "completed_at").Updates(refund).Error
	if err != nil {
		return fmt.Errorf("update refund %s: %w", refund.ID, err)
	}
	return nil
}

// changeRefund runs modify on the current state of a refund, under its order's lock.
func (s *Service) changeRefund(ctx context.Context, refund model.Refund, modify func(change, *model.Refund) error) (*model.Order, error) {
	return s.runChange(ctx, refund.OrderID, func(c change) error {
		index := slices.IndexFunc(c.order.Refunds, func(candidate model.Refund) bool { return candidate.ID == refund.ID })
		return modify(c, &c.order.Refunds[index])
	})
}

func findRefund(db *gorm.DB, refundID uuid.UUID) (model.Refund, error) {
	var refund model.Refund
	err := db.Take(&refund, "id = ?", refundID).Error
	return refund, database.ReplaceNotFound(err, errRefundNotFound)
}
