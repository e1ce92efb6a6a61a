package order

import (
	"context"

	"github.com/google/uuid"

	"zhenhao/server/internal/model"
)

// UpdateStatus moves an order to the target status, if the transition table allows the viewer to.
func (s *Service) UpdateStatus(
	ctx context.Context, viewer model.Viewer, orderID uuid.UUID, target model.OrderStatus, reason *string,
) (View, error) {
	return s.runAction(ctx, viewer, orderID, listActionsWithTarget(target), func(c change, action Action) error {
		switch target {
		case model.OrderAccepted:
			return c.accept()
		case model.OrderReady:
			return c.markReady()
		case model.OrderDelivering:
			return c.startDelivery()
		case model.OrderCompleted:
			return c.complete()
		default:
			return c.cancelAs(viewer, action, reason)
		}
	})
}

func (c change) accept() error {
	c.order.Status, c.order.AcceptedAt = model.OrderAccepted, &c.now
	return c.notifyCustomer(titleAccepted)
}

func (c change) markReady() error {
	c.order.Status, c.order.ReadyAt = model.OrderReady, &c.now
	if c.order.Mode == model.ModePickup {
		return c.notifyCustomer(titleReady)
	}
	return c.notifyRider(titleReady)
}

func (c change) startDelivery() error {
	c.order.Status, c.order.DeliveringAt = model.OrderDelivering, &c.now
	c.order.SelfDelivered = c.order.RiderID == nil
	return c.notifyCustomer(titleDelivering)
}

func (c change) complete() error {
	c.finish(model.OrderCompleted)
	if c.order.PayMethod == model.PayOnPickup {
		c.order.PayState, c.order.Collector = model.PayPaid, new(model.CollectorStore)
		if c.order.RiderID != nil {
			c.order.Collector = new(model.CollectorRider)
		}
	}
	return c.notifyCustomer(titleCompleted)
}

func (c change) finish(status model.OrderStatus) {
	c.order.Status, c.order.FinishedAt, c.order.EscalatedAt = status, &c.now, nil
}

func (c change) cancelAs(viewer model.Viewer, action Action, rawReason *string) error {
	reason, err := cleanReason(rawReason, action != ActionCancel)
	if err != nil {
		return err
	}
	switch action {
	case ActionCancel:
		return c.cancel(model.CancelByCustomer, reason)
	case ActionCancelAsModerator:
		if err := c.recordModeration(viewer, model.AuditCancelOrder, reason); err != nil {
			return err
		}
		return c.cancel(model.CancelByModerator, reason)
	default:
		return c.cancel(model.CancelByStore, reason)
	}
}

// cancel cancels an open order, refunds it if it was paid, and notifies every party but the initiator.
func (c change) cancel(cause model.CancelCause, reason *string) error {
	c.finish(model.OrderCancelled)
	c.order.CancelCause, c.order.CancelReason, c.order.PaymentFailed = &cause, reason, false
	if c.order.PayState == model.PayPaid {
		if err := c.refundOrder(c.order.TotalFen, model.RefundForCancellation); err != nil {
			return err
		}
	}
	title := cancellationTitles[cause]
	if cause != model.CancelByCustomer {
		if err := c.notifyCustomer(title); err != nil {
			return err
		}
	}
	if cause != model.CancelByStore {
		if err := c.notifyStore(title); err != nil {
			return err
		}
	}
	return c.notifyRider(title)
}
