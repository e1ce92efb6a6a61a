package order

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
)

// mutableColumns are the columns of orders that change after placement.
var mutableColumns = []string{
	"rider_id", "refunded_fen", "pay_state", "payment_failed", "collector", "status", "self_delivered",
	"cancel_cause", "cancel_reason", "received_at", "accepted_at", "ready_at", "delivering_at",
	"finished_at", "escalatable_at", "escalated_at",
}

// change is a modification of one order in a transaction that holds the order's row lock.
// The lock also guards the order's payments, refunds and after-sales case.
type change struct {
	tx    *gorm.DB
	now   time.Time
	order *model.Order
}

// changeOrder locks the order, runs modify, saves the result and publishes it to everyone
// who could see the order before or after.
func changeOrder(tx *gorm.DB, orderID uuid.UUID, now time.Time, modify func(change) error) (*model.Order, error) {
	order, err := findOrder(tx.Clauses(database.ForUpdate), orderID)
	if err != nil {
		return nil, err
	}
	previous := getAudience(order)
	if err := modify(change{tx: tx, now: now, order: order}); err != nil {
		return nil, err
	}
	if err := tx.Model(order).Select(mutableColumns).Updates(order).Error; err != nil {
		return nil, fmt.Errorf("update order %s: %w", orderID, err)
	}
	return order, publishOrder(tx, orderID, previous, getAudience(order))
}

// selectOpenOrdersOfUser matches the open orders whose customer, merchant or rider is userID.
func selectOpenOrdersOfUser(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&model.Order{}).Where("user_id = ? OR merchant_id = ? OR rider_id = ?", userID, userID, userID).
		Where("finished_at IS NULL")
}

// changeOpenOrdersOfUser runs modify on each order that selectOpenOrdersOfUser matches.
func changeOpenOrdersOfUser(tx *gorm.DB, userID uuid.UUID, now time.Time, modify func(change) error) error {
	var orderIDs []uuid.UUID
	if err := selectOpenOrdersOfUser(tx, userID).Order("id").Pluck("id", &orderIDs).Error; err != nil {
		return fmt.Errorf("list open orders of user %s: %w", userID, err)
	}
	for _, orderID := range orderIDs {
		_, err := changeOrder(tx, orderID, now, func(c change) error {
			// The order may have finished while this transaction waited for its lock.
			if !c.order.IsOpen() {
				return nil
			}
			return modify(c)
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// runChange runs changeOrder in a transaction of its own.
func (s *Service) runChange(ctx context.Context, orderID uuid.UUID, modify func(change) error) (*model.Order, error) {
	var order *model.Order
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		order, err = changeOrder(tx, orderID, s.GetStoredNow(), modify)
		return err
	})
	return order, err
}

// runAction runs modify with the first of the candidate actions that the viewer may take.
func (s *Service) runAction(
	ctx context.Context, viewer model.Viewer, orderID uuid.UUID, candidates []Action, modify func(change, Action) error,
) (View, error) {
	order, err := s.runChange(ctx, orderID, func(c change) error {
		action, err := c.authorize(viewer, candidates...)
		if err != nil {
			return err
		}
		return modify(c, action)
	})
	if err != nil {
		return View{}, err
	}
	return s.buildView(ctx, viewer, order)
}

func (c change) authorize(viewer model.Viewer, candidates ...Action) (Action, error) {
	return selectAction(c.order, getParties(c.order, viewer), c.now, candidates)
}

func findOrder(db *gorm.DB, orderID uuid.UUID) (*model.Order, error) {
	var order model.Order
	if err := db.Preload("AfterSale").Scopes(preloadRefunds).Take(&order, "id = ?", orderID).Error; err != nil {
		return nil, database.ReplaceNotFound(err, errOrderNotFound)
	}
	return &order, nil
}

func preloadRefunds(db *gorm.DB) *gorm.DB {
	return db.Preload("Refunds", func(db *gorm.DB) *gorm.DB { return db.Order("created_at, id") })
}
