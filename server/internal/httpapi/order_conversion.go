package httpapi

import (
	"github.com/samber/lo"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/order"
)

func convertOrderInput(body *openapi.OrderInput) order.Cart {
	return order.Cart{
		StoreID: body.StoreID,
		Lines: lo.Map(body.Items, func(item openapi.OrderItemInput, _ int) order.Line {
			return order.Line{ItemID: item.ItemID, Quantity: item.Qty}
		}),
		Mode:             model.OrderMode(body.Mode),
		AddressID:        body.AddressID,
		PayMethod:        model.PayMethod(body.PayMethod),
		ExpectedTotalFen: body.ExpectedTotalFen,
		Note:             body.Note,
	}
}

func convertOrderQuote(quote order.Quote, language locale.Language) openapi.OrderQuote {
	return openapi.OrderQuote{
		Items: convertOrderItems(quote.Items),
		UnavailableItems: lo.Map(quote.UnavailableItems, func(item order.UnavailableItem, _ int) openapi.UnavailableOrderItem {
			return openapi.UnavailableOrderItem{ItemID: item.ItemID, Name: item.Name}
		}),
		ItemsFen:     quote.ItemsFen,
		PackagingFen: quote.PackagingFen,
		DeliveryFen:  quote.DeliveryFen,
		TotalFen:     quote.TotalFen,
		MinOrderFen:  quote.Store.MinOrderFen,
		Blockers: lo.Map(quote.Blockers, func(blocker order.Blocker, _ int) openapi.OrderBlocker {
			return openapi.OrderBlocker{Code: openapi.OrderBlockerCode(blocker.Code), Message: blocker.Message.In(language)}
		}),
	}
}

func convertOrderItems(items []model.OrderItem) []openapi.OrderItem {
	return lo.Map(items, func(item model.OrderItem, _ int) openapi.OrderItem {
		return openapi.OrderItem{ItemID: item.ItemID, Name: item.Name, PriceFen: item.PriceFen, Qty: item.Quantity}
	})
}

func convertOrderPage(page database.Page[order.View]) openapi.OrderPage {
	return openapi.OrderPage{
		Items:      lo.Map(page.Items, func(view order.View, _ int) openapi.Order { return convertOrder(view) }),
		NextCursor: page.NextCursor,
	}
}

func convertOrder(view order.View) openapi.Order {
	result := openapi.Order{
		ID:      view.ID,
		UserID:  view.UserID,
		StoreID: view.StoreID,
		Store: openapi.OrderStore{
			Name: view.StoreName, ImageURL: view.Store.ImageURL, Phone: view.Store.Phone,
			AddressText: view.Store.AddressText, Lat: view.Store.Lat, Lng: view.Store.Lng,
		},
		Items:              convertOrderItems(view.Items),
		Mode:               openapi.OrderMode(view.Mode),
		DistanceMeters:     view.DistanceMeters,
		Note:               view.Note,
		ItemsFen:           view.ItemsFen,
		PackagingFen:       view.PackagingFen,
		DeliveryFen:        view.DeliveryFen,
		TotalFen:           view.TotalFen,
		RefundedFen:        view.RefundedFen,
		PayMethod:          openapi.PayMethod(view.PayMethod),
		PayState:           openapi.PayState(view.PayState),
		PaymentFailed:      view.PaymentFailed,
		Status:             openapi.OrderStatus(view.Status),
		PickupNumber:       view.PickupNumber,
		RiderID:            view.RiderID,
		SelfDelivered:      view.SelfDelivered,
		CancelCause:        (*openapi.OrderCancelCause)(view.CancelCause),
		CancelReason:       view.CancelReason,
		CreatedAt:          view.CreatedAt,
		StatusTimes:        convertStatusTimes(view.Order),
		PaymentDeadline:    view.PaymentDeadline,
		AcceptanceDeadline: view.AcceptanceDeadline,
		EscalatableAt:      view.NextEscalationAt,
		EscalatedAt:        view.EscalatedAt,
		AfterSaleDeadline:  view.AfterSaleDeadline,
		AfterSale:          convertAfterSale(view.AfterSale),
		Refunds:            lo.Map(view.Refunds, func(refund model.Refund, _ int) openapi.Refund { return convertRefund(refund) }),
		Actions:            lo.Map(view.Actions, func(action order.Action, _ int) openapi.OrderAction { return openapi.OrderAction(action) }),
	}
	if view.Rider != nil {
		result.Rider = &openapi.OrderContact{Name: view.Rider.Name, Phone: view.Rider.Phone}
	}
	if recipient := view.Recipient; recipient != nil {
		result.Customer = &openapi.OrderContact{Name: recipient.Name, Phone: &recipient.Phone}
		if view.Mode == model.ModeDelivery {
			result.AddressSnapshot = &openapi.OrderAddress{
				ContactName: recipient.Name, Phone: recipient.Phone, Detail: recipient.Address, Lat: recipient.Lat, Lng: recipient.Lng,
			}
		}
	}
	return result
}

func convertStatusTimes(source model.Order) openapi.OrderStatusTimes {
	times := openapi.OrderStatusTimes{
		Pending: source.CreatedAt, Accepted: source.AcceptedAt, Ready: source.ReadyAt, Delivering: source.DeliveringAt,
	}
	if source.Status == model.OrderCancelled {
		times.Cancelled = source.FinishedAt
	} else {
		times.Completed = source.FinishedAt
	}
	return times
}

func convertAfterSale(afterSale *model.AfterSale) *openapi.AfterSale {
	if afterSale == nil {
		return nil
	}
	return &openapi.AfterSale{
		ID:               afterSale.ID,
		OrderID:          afterSale.OrderID,
		Reason:           afterSale.Reason,
		ImageUrls:        afterSale.ImageURLs,
		State:            openapi.AfterSaleState(afterSale.State),
		RefundFen:        afterSale.RefundFen,
		StoreReason:      afterSale.StoreReason,
		ModeratorReason:  afterSale.ModeratorReason,
		CreatedAt:        afterSale.CreatedAt,
		ResponseDeadline: order.GetResponseDeadline(afterSale),
		EscalatedAt:      afterSale.EscalatedAt,
		DecidedAt:        afterSale.DecidedAt,
	}
}

func convertRefund(refund model.Refund) openapi.Refund {
	return openapi.Refund{
		ID:          refund.ID,
		AmountFen:   refund.AmountFen,
		Cause:       openapi.RefundCause(refund.Cause),
		State:       openapi.RefundState(refund.State),
		Failing:     refund.Failing,
		LastError:   refund.LastError,
		CreatedAt:   refund.CreatedAt,
		CompletedAt: refund.CompletedAt,
	}
}
