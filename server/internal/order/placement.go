package order

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/idempotency"
	"zhenhao/server/internal/jobs"
	"zhenhao/server/internal/model"
)

// PlaceOrder prices the cart and stores it as a pending order.
func (s *Service) PlaceOrder(ctx context.Context, viewer model.Viewer, cart Cart) (View, error) {
	cart, err := cleanCart(cart)
	if err != nil {
		return View{}, err
	}
	now := s.GetStoredNow()
	var order *model.Order
	orderID, err := idempotency.Create(ctx, s.DB, viewer.ID, now, func(tx *gorm.DB, id uuid.UUID) (err error) {
		if order, err = s.buildOrder(tx, viewer, cart, now); err != nil {
			return err
		}
		if err := s.orderQuota.Consume(tx, viewer.ID.String(), now); err != nil {
			return err
		}
		order.ID = id
		return s.insertOrder(change{tx: tx, now: now, order: order})
	})
	if err != nil {
		return View{}, err
	}
	if isRepeatedRequest := order == nil; isRepeatedRequest {
		return s.GetOrder(ctx, viewer, orderID)
	}
	return s.buildView(ctx, viewer, order)
}

func (s *Service) buildOrder(tx *gorm.DB, viewer model.Viewer, cart Cart, now time.Time) (*model.Order, error) {
	quote, err := s.buildQuote(tx, viewer, cart)
	if err != nil {
		return nil, err
	}
	if len(quote.Blockers) > 0 {
		return nil, quote.Blockers[0].toError()
	}
	if cart.ExpectedTotalFen != nil && *cart.ExpectedTotalFen != quote.TotalFen {
		return nil, apperror.Conflict("total_changed", messageTotalChanged.Format(formatFen(quote.TotalFen)))
	}
	recipient, err := buildRecipient(tx, viewer, quote.address)
	if err != nil {
		return nil, err
	}
	return &model.Order{
		UserID:         &viewer.ID,
		StoreID:        &quote.Store.ID,
		MerchantID:     &quote.Store.OwnerID,
		StoreName:      quote.Store.Name,
		Items:          quote.Items,
		Mode:           cart.Mode,
		Recipient:      recipient,
		DistanceMeters: quote.getRoundedDistance(),
		Note:           cart.Note,
		OrderFees:      quote.OrderFees,
		PayMethod:      cart.PayMethod,
		PayState:       model.PayUnpaid,
		Status:         model.OrderPending,
		CreatedAt:      now,
		EscalatableAt:  now.Add(escalationDelay),
	}, nil
}

// buildRecipient copies the delivery address or, for pickup, the account's nickname and phone.
func buildRecipient(tx *gorm.DB, viewer model.Viewer, address *model.Address) (*model.OrderRecipient, error) {
	if address != nil {
		return &model.OrderRecipient{
			Name: address.ContactName, Phone: address.Phone, Address: address.Detail, Lat: address.Lat, Lng: address.Lng,
		}, nil
	}
	var user model.User
	if err := tx.Select("nickname, phone").Take(&user, "id = ?", viewer.ID).Error; err != nil {
		return nil, fmt.Errorf("find customer %s: %w", viewer.ID, err)
	}
	return &model.OrderRecipient{Name: user.Nickname, Phone: user.Phone}, nil
}

func (s *Service) insertOrder(c change) error {
	if err := s.assignPickupNumber(c); err != nil {
		return err
	}
	var err error
	if c.order.PayMethod == model.PayOnline {
		err = jobs.Schedule(c.tx, paymentTimeoutJob, c.order.ID, c.now.Add(paymentTimeout))
	} else {
		err = c.sendToStore()
	}
	if err != nil {
		return err
	}
	if err := c.tx.Create(c.order).Error; err != nil {
		return fmt.Errorf("insert order: %w", err)
	}
	return publishOrder(c.tx, c.order.ID, getAudience(c.order))
}

// assignPickupNumber takes the store's next number, which restarts from 1 each day in the town's time zone.
func (s *Service) assignPickupNumber(c change) error {
	err := c.tx.Raw(`
		INSERT INTO pickup_counters AS counter (store_id, day, last_number) VALUES (?, ?, 1)
		ON CONFLICT (store_id) DO UPDATE SET
			last_number = CASE WHEN excluded.day > counter.day THEN 1 ELSE counter.last_number + 1 END,
			day = greatest(excluded.day, counter.day)
		RETURNING last_number`,
		c.order.StoreID, c.now.In(s.Town.TimeZone).Format(time.DateOnly)).Scan(&c.order.PickupNumber).Error
	if err != nil {
		return fmt.Errorf("assign pickup number: %w", err)
	}
	return nil
}

// sendToStore shows the order to the merchant and starts the acceptance timers.
func (c change) sendToStore() error {
	c.order.ReceivedAt = &c.now
	if err := jobs.Schedule(c.tx, reminderJob, c.order.ID, c.now.Add(reminderDelay)); err != nil {
		return err
	}
	if err := jobs.Schedule(c.tx, acceptanceTimeoutJob, c.order.ID, c.now.Add(acceptanceTimeout)); err != nil {
		return err
	}
	return c.notifyStore(titleNewOrder)
}
