package order

import (
	"slices"
	"unicode/utf8"

	"zhenhao/server/internal/model"
)

// maskOrder returns a copy of the order without the fields that the parties may not see.
func maskOrder(order model.Order, parties partySet) model.Order {
	isFulfilling := order.IsOpen() && (parties.has(partyStore) || parties.has(partyAssignedRider))
	if !parties.has(partyCustomer) && !isFulfilling {
		order.UserID, order.Recipient, order.Note = nil, nil, nil
	}
	if !parties.has(partyCustomer) && !parties.has(partyStore) && !parties.has(partyModerator) {
		order.AfterSale, order.Refunds = nil, nil
		// A refund of a completed order would reveal its after-sales case.
		if order.Status == model.OrderCompleted {
			order.RefundedFen, order.PayState = 0, model.PayPaid
		}
	}
	// The rider's ID would lead to the full nickname that maskRider hides.
	if !parties.has(partyStore) && !parties.has(partyAssignedRider) {
		order.RiderID = nil
	}
	if !parties.has(partyModerator) {
		order.Refunds = slices.Clone(order.Refunds)
		for index := range order.Refunds {
			order.Refunds[index].LastError = nil
		}
	}
	return order
}

func maskRider(rider Contact, order *model.Order, parties partySet) *Rider {
	switch {
	case parties.has(partyStore) && order.IsOpen():
		return &Rider{Name: rider.Name, Phone: rider.Phone}
	case parties.has(partyStore) || parties.has(partyAssignedRider):
		return &Rider{Name: rider.Name}
	default:
		firstCharacter, _ := utf8.DecodeRuneInString(rider.Name)
		return &Rider{Name: string(firstCharacter) + "**"}
	}
}
