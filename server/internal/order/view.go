package order

import (
	"context"
	"time"

	"github.com/google/uuid"

	"zhenhao/server/internal/model"
)

// View is an order without the data that its viewer may not see.
type View struct {
	model.Order
	// Store has the store's current contact data. It is zero once the store is deleted.
	Store   Contact
	Rider   *Rider
	Actions []Action

	PaymentDeadline    *time.Time
	AcceptanceDeadline *time.Time
	NextEscalationAt   *time.Time
	AfterSaleDeadline  *time.Time
}

// Rider is the rider of an order. Name may be masked, and Phone is nil unless the viewer is the store.
type Rider struct {
	Name  string
	Phone *string
}

// GetOrder returns the order if the viewer is one of its parties.
func (s *Service) GetOrder(ctx context.Context, viewer model.Viewer, orderID uuid.UUID) (View, error) {
	order, err := findOrder(s.DB.WithContext(ctx), orderID)
	if err != nil {
		return View{}, err
	}
	if len(getParties(order, viewer)) == 0 {
		return View{}, errOrderNotFound
	}
	return s.buildView(ctx, viewer, order)
}

func (s *Service) buildView(ctx context.Context, viewer model.Viewer, order *model.Order) (View, error) {
	views, err := s.buildViews(ctx, viewer, []model.Order{*order})
	if err != nil {
		return View{}, err
	}
	return views[0], nil
}

func (s *Service) buildViews(ctx context.Context, viewer model.Viewer, orders []model.Order) ([]View, error) {
	contacts, err := findContacts(s.DB.WithContext(ctx), orders)
	if err != nil {
		return nil, err
	}
	now := s.Clock.Now()
	views := make([]View, len(orders))
	for index, order := range orders {
		parties := getParties(&order, viewer)
		view := View{Order: maskOrder(order, parties), Actions: listActions(&order, parties, now)}
		view.setDeadlines()
		if order.StoreID != nil {
			view.Store = contacts[*order.StoreID]
		}
		if order.RiderID != nil {
			view.Rider = maskRider(contacts[*order.RiderID], &order, parties)
		}
		views[index] = view
	}
	return views, nil
}

func (v *View) setDeadlines() {
	if isAwaitingPayment(&v.Order) {
		v.PaymentDeadline = new(v.CreatedAt.Add(paymentTimeout))
	}
	if isAwaitingAcceptance(&v.Order) {
		v.AcceptanceDeadline = new(v.ReceivedAt.Add(acceptanceTimeout))
	}
	if v.IsOpen() && !isEscalated(&v.Order) {
		v.NextEscalationAt = new(v.EscalatableAt)
	}
	if v.Status == model.OrderCompleted {
		v.AfterSaleDeadline = new(v.FinishedAt.Add(afterSaleWindow))
	}
}
