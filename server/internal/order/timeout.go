package order

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"zhenhao/server/internal/model"
	"zhenhao/server/internal/sms"
)

func (s *Service) cancelUnpaidOrder(ctx context.Context, orderID uuid.UUID) error {
	return s.cancelExpiredOrder(ctx, orderID, isAwaitingPayment, model.CancelByPaymentTimeout)
}

func (s *Service) cancelUnacceptedOrder(ctx context.Context, orderID uuid.UUID) error {
	return s.cancelExpiredOrder(ctx, orderID, isAwaitingAcceptance, model.CancelByAcceptanceTimeout)
}

func (s *Service) cancelExpiredOrder(ctx context.Context, orderID uuid.UUID, isExpired func(*model.Order) bool, cause model.CancelCause) error {
	// Most orders have left the status when their timeout fires; the unlocked check avoids a write and an event.
	order, err := findOrder(s.DB.WithContext(ctx), orderID)
	if err != nil || !isExpired(order) {
		return err
	}
	_, err = s.runChange(ctx, orderID, func(c change) error {
		if !isExpired(c.order) {
			return nil
		}
		return c.cancel(cause, nil)
	})
	return err
}

// sendReminder sends the merchant one SMS about an order that still awaits acceptance.
func (s *Service) sendReminder(ctx context.Context, orderID uuid.UUID) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	order, err := findOrder(db, orderID)
	if err != nil || !isAwaitingAcceptance(order) || order.ReminderSentAt != nil || order.MerchantID == nil {
		return err
	}
	var merchant model.User
	if err := db.Select("id, phone").Take(&merchant, "id = ?", order.MerchantID).Error; err != nil {
		return fmt.Errorf("find merchant of order %s: %w", orderID, err)
	}
	err = s.reminderQuota.Consume(db, merchant.ID.String(), now)
	if errors.Is(err, s.reminderQuota.NewExceededError(now)) {
		s.Logger.WarnContext(ctx, "order reminder skipped: daily limit reached", "order_id", orderID)
		return nil
	}
	if err != nil {
		return err
	}
	err = s.smsGateway.Send(ctx, sms.Message{
		Phone:      merchant.Phone,
		Template:   sms.TemplateOrderReminder,
		Parameters: map[string]string{"pickupNumber": formatPickupNumber(order)},
	})
	if err != nil {
		return errors.Join(fmt.Errorf("send order reminder: %w", err), s.reminderQuota.Release(db, merchant.ID.String(), now))
	}
	return db.Model(&model.Order{ID: orderID}).Update("reminder_sent_at", now).Error
}
