package order

import (
	"slices"
	"time"

	"zhenhao/server/internal/model"
)

func isClaimable(order *model.Order) bool {
	return order.Mode == model.ModeDelivery && order.RiderID == nil && isBeforePickup(order)
}

func isBeforePickup(order *model.Order) bool {
	return order.Status == model.OrderAccepted || order.Status == model.OrderReady
}

func isAwaitingPayment(order *model.Order) bool {
	return order.Status == model.OrderPending && order.ReceivedAt == nil
}

func isAwaitingAcceptance(order *model.Order) bool {
	return order.Status == model.OrderPending && order.ReceivedAt != nil
}

func isModeratorCase(order *model.Order) bool {
	hasEscalatedAfterSale := order.AfterSale != nil && order.AfterSale.EscalatedAt != nil
	return order.EscalatedAt != nil || hasEscalatedAfterSale || hasFailingRefund(order)
}

func hasFailingRefund(order *model.Order) bool {
	return slices.ContainsFunc(order.Refunds, func(refund model.Refund) bool { return refund.Failing })
}

func isInProgress(order *model.Order) bool {
	return order.IsOpen() && order.Status != model.OrderPending
}

func isReadyWithoutRider(order *model.Order) bool {
	return order.Status == model.OrderReady && isClaimable(order)
}

func hasRiderBeforePickup(order *model.Order) bool {
	return order.RiderID != nil && isBeforePickup(order)
}

func isHandedOverByStore(order *model.Order) bool {
	if order.Mode == model.ModePickup {
		return order.Status == model.OrderReady
	}
	return order.Status == model.OrderDelivering && order.SelfDelivered
}

func isEscalated(order *model.Order) bool {
	return order.EscalatedAt != nil
}

func isOverdue(order *model.Order, now time.Time) bool {
	return order.IsOpen() && !isEscalated(order) && !now.Before(order.EscalatableAt)
}

func isAfterSaleRequestable(order *model.Order, now time.Time) bool {
	return order.Status == model.OrderCompleted && order.AfterSale == nil && !now.After(order.FinishedAt.Add(afterSaleWindow))
}

func isAfterSaleEscalatable(order *model.Order, now time.Time) bool {
	afterSale := order.AfterSale
	if afterSale == nil || afterSale.EscalatedAt != nil {
		return false
	}
	isUnanswered := afterSale.State == model.AfterSaleOpen && !now.Before(GetResponseDeadline(afterSale))
	return isUnanswered || afterSale.State == model.AfterSaleDenied
}
