package order

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"zhenhao/server/internal/media"
	"zhenhao/server/internal/model"
)

// DeletionEffect is what the deletion of a party's account does to an open order.
type DeletionEffect string

// The deletion effects.
const (
	EffectCancel        DeletionEffect = "cancel"
	EffectReturnToStore DeletionEffect = "returnToStore"
	EffectProceed       DeletionEffect = "proceed"
)

// DeletionPreview is an open order with what CancelForDeletedUser would do to it.
type DeletionPreview struct {
	model.Order
	// Party is customer, merchant or rider.
	Party  string
	Effect DeletionEffect
}

// PreviewAccountDeletion returns the open orders in which userID has a part, oldest first.
func (s *Service) PreviewAccountDeletion(ctx context.Context, userID uuid.UUID) ([]DeletionPreview, error) {
	var orders []model.Order
	if err := selectOpenOrdersOfUser(s.DB.WithContext(ctx), userID).Order("created_at, id").Find(&orders).Error; err != nil {
		return nil, fmt.Errorf("list open orders of user %s: %w", userID, err)
	}
	return lo.Map(orders, func(order model.Order, _ int) DeletionPreview {
		return DeletionPreview{Order: order, Party: getPartyName(&order, userID), Effect: getDeletionEffect(&order, userID)}
	}), nil
}

// CancelForDeletedUser cancels the user's pending orders and the open orders of the user's store,
// with refunds, and returns the orders that the user was delivering to their stores.
func CancelForDeletedUser(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	return changeOpenOrdersOfUser(tx, userID, now, func(c change) error {
		switch getDeletionEffect(c.order, userID) {
		case EffectCancel:
			return c.cancel(model.CancelByAccountDeletion, nil)
		case EffectReturnToStore:
			return c.returnToStore()
		default:
			return nil
		}
	})
}

func getDeletionEffect(order *model.Order, userID uuid.UUID) DeletionEffect {
	isOwnPendingOrder := isSameUser(order.UserID, userID) && order.Status == model.OrderPending
	switch {
	case isOwnPendingOrder || isSameUser(order.MerchantID, userID):
		return EffectCancel
	case isSameUser(order.RiderID, userID):
		return EffectReturnToStore
	default:
		return EffectProceed
	}
}

func getPartyName(order *model.Order, userID uuid.UUID) string {
	switch {
	case isSameUser(order.MerchantID, userID):
		return "merchant"
	case isSameUser(order.UserID, userID):
		return "customer"
	default:
		return "rider"
	}
}

// HasOutstandingRefunds reports whether a refund to the user, or from the user's store, is still pending.
func HasOutstandingRefunds(tx *gorm.DB, userID uuid.UUID) (bool, error) {
	var refundCount int64
	err := tx.Model(&model.Refund{}).
		Joins("JOIN orders ON orders.id = refunds.order_id").
		Where("refunds.state = ? AND ? IN (orders.user_id, orders.merchant_id)", model.RefundPending, userID).
		Count(&refundCount).Error
	if err != nil {
		return false, fmt.Errorf("count pending refunds of user %s: %w", userID, err)
	}
	return refundCount > 0, nil
}

var redactionStatements = []string{
	`UPDATE orders SET recipient = NULL, distance_meters = NULL, note = NULL, cancel_reason = NULL WHERE user_id = ?`,
	`UPDATE orders SET cancel_reason = NULL WHERE merchant_id = ? AND cancel_cause = 'store'`,
	`UPDATE after_sales SET store_reason = NULL WHERE order_id IN (SELECT id FROM orders WHERE merchant_id = ?)`,
}

// RedactUser removes the personal data and free text that the user left in orders. Call it before
// deleting the user's row, which clears the user's ID in them.
func RedactUser(tx *gorm.DB, userID uuid.UUID) error {
	var afterSaleIDs []uuid.UUID
	err := tx.Raw(`
		UPDATE after_sales SET reason = '', image_urls = '{}', store_reason = NULL, moderator_reason = NULL
		WHERE order_id IN (SELECT id FROM orders WHERE user_id = ?)
		RETURNING id`, userID).Scan(&afterSaleIDs).Error
	if err != nil {
		return fmt.Errorf("redact after-sales cases of user %s: %w", userID, err)
	}
	for _, afterSaleID := range afterSaleIDs {
		if err := media.DeleteReferences(tx, model.TargetAfterSale, afterSaleID); err != nil {
			return err
		}
	}
	for _, statement := range redactionStatements {
		if err := tx.Exec(statement, userID).Error; err != nil {
			return fmt.Errorf("redact orders of user %s: %w", userID, err)
		}
	}
	return nil
}
