package order

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/payment"
)

// StartPayment returns the order's pending payment with its PaymentURL, creating it if the last one failed.
func (s *Service) StartPayment(ctx context.Context, viewer model.Viewer, orderID uuid.UUID) (model.Payment, error) {
	var attempt model.Payment
	order, err := s.runChange(ctx, orderID, func(c change) error {
		if _, err := c.authorize(viewer, ActionPay); err != nil {
			return err
		}
		if s.paymentGateway == nil {
			return errPaymentUnavailable
		}
		c.order.PaymentFailed = false
		return c.tx.Where(model.Payment{OrderID: orderID, State: model.PaymentPending}).
			Attrs(model.Payment{ID: model.NewID(), AmountFen: c.order.TotalFen, CreatedAt: c.now}).
			FirstOrCreate(&attempt).Error
	})
	if err != nil || attempt.PaymentURL != nil {
		return attempt, err
	}
	paymentURL, err := s.paymentGateway.CreatePayment(ctx, payment.Request{
		PaymentID:   attempt.ID,
		OrderID:     orderID,
		AmountFen:   attempt.AmountFen,
		Description: formatOrderLabel(order),
		ExpiresAt:   order.CreatedAt.Add(paymentTimeout),
	})
	if err != nil {
		return attempt, errPaymentUnavailable.WithCause(err)
	}
	attempt.PaymentURL = &paymentURL
	return attempt, s.DB.WithContext(ctx).Model(&attempt).Update("payment_url", paymentURL).Error
}

// HandleCallback verifies and stores a result from the gateway. Repeating a callback changes nothing.
func (s *Service) HandleCallback(ctx context.Context, header http.Header, body []byte) error {
	if s.paymentGateway == nil {
		return errPaymentUnavailable
	}
	event, err := s.paymentGateway.ParseCallback(header, body)
	switch {
	case errors.Is(err, payment.ErrInvalidSignature):
		return errCallbackSignature.WithCause(err)
	case err != nil:
		return errCallbackBody.WithCause(err)
	case event.Type == payment.RefundSucceeded || event.Type == payment.RefundFailed:
		return s.handleRefundEvent(ctx, event)
	default:
		return s.handlePaymentEvent(ctx, event)
	}
}

func (s *Service) handlePaymentEvent(ctx context.Context, event payment.Event) error {
	var attempt model.Payment
	if err := s.DB.WithContext(ctx).Take(&attempt, "id = ?", event.ID).Error; err != nil {
		return database.ReplaceNotFound(err, errPaymentNotFound)
	}
	if event.AmountFen != attempt.AmountFen {
		return errCallbackAmount
	}
	_, err := s.runChange(ctx, attempt.OrderID, func(c change) error {
		if event.Type == payment.PaymentSucceeded {
			return c.recordPayment(attempt)
		}
		return c.recordFailedPayment(attempt)
	})
	return err
}

// recordPayment sends the order to the store, or refunds the payment if it is late or the second one.
func (c change) recordPayment(attempt model.Payment) error {
	state := model.PaymentSucceeded
	if c.order.PayState != model.PayUnpaid {
		state = model.PaymentDuplicate
	}
	result := c.tx.Model(&attempt).Where("paid_at IS NULL").Updates(map[string]any{"state": state, "paid_at": c.now})
	if result.Error != nil {
		return fmt.Errorf("record payment %s: %w", attempt.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	if state == model.PaymentDuplicate {
		return c.createRefund(&attempt.ID, attempt.AmountFen, model.RefundForDuplicatePayment)
	}
	c.order.PayState, c.order.PaymentFailed = model.PayPaid, false
	if c.order.Status == model.OrderCancelled {
		return c.createRefund(&attempt.ID, attempt.AmountFen, model.RefundForCancellation)
	}
	return c.sendToStore()
}

func (c change) recordFailedPayment(attempt model.Payment) error {
	result := c.tx.Model(&attempt).Where("state = ?", model.PaymentPending).Update("state", model.PaymentFailed)
	if result.Error != nil {
		return fmt.Errorf("record failure of payment %s: %w", attempt.ID, result.Error)
	}
	if result.RowsAffected == 1 && isAwaitingPayment(c.order) {
		c.order.PaymentFailed = true
	}
	return nil
}
