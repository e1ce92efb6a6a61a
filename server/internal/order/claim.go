package order

import (
	"context"

	"github.com/google/uuid"

	"zhenhao/server/internal/model"
)

// ClaimOrder assigns a delivery order to the viewer. Repeating one's own claim succeeds.
func (s *Service) ClaimOrder(ctx context.Context, viewer model.Viewer, orderID uuid.UUID) (View, error) {
	order, err := s.runChange(ctx, orderID, func(c change) error {
		if isSameUser(c.order.RiderID, viewer.ID) && hasRiderBeforePickup(c.order) {
			return nil
		}
		// A rider who loses the race is no party any more, but must get 409 instead of 404.
		wasClaimable := c.order.Mode == model.ModeDelivery && c.order.AcceptedAt != nil
		if wasClaimable && !isClaimable(c.order) {
			return errNotClaimable
		}
		if _, err := c.authorize(viewer, ActionClaim); err != nil {
			return err
		}
		c.order.RiderID = &viewer.ID
		return nil
	})
	if err != nil {
		return View{}, err
	}
	return s.buildView(ctx, viewer, order)
}

// DeleteClaim offers the order to all riders again. The viewer is its rider or its store.
func (s *Service) DeleteClaim(ctx context.Context, viewer model.Viewer, orderID uuid.UUID) (View, error) {
	candidates := []Action{ActionRelease, ActionUnassignRider}
	return s.runAction(ctx, viewer, orderID, candidates, func(c change, action Action) error {
		if action == ActionRelease {
			return c.returnToStore()
		}
		if err := c.notifyRider(titleRiderUnassigned); err != nil {
			return err
		}
		c.order.RiderID = nil
		return nil
	})
}

// returnToStore removes the rider. If the order has left the store, the store takes over the delivery.
func (c change) returnToStore() error {
	c.order.RiderID = nil
	c.order.SelfDelivered = c.order.Status == model.OrderDelivering
	return c.notifyStore(titleRiderReleased)
}
