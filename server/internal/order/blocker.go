package order

import (
	"strings"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/model"
)

// Blocker is a reason why a cart cannot be ordered.
type Blocker struct {
	Code    string
	Message locale.Text
	// field is the request field at fault. It is empty when the store's state is the cause.
	field string
}

var (
	messageStoreClosed     = locale.Text{Chinese: "店铺休息中，暂时不能下单", English: "The store is closed and is not taking orders."}
	messageItemsSoldOut    = locale.Text{Chinese: "%s已售完，请移除后再下单", English: "Sold out: %s. Remove it to continue."}
	messageItemsDeleted    = locale.Text{Chinese: "有菜品已下架，请移除后再下单", English: "An item is no longer on the menu. Remove it to continue."}
	messageNoDelivery      = locale.Text{Chinese: "这家店不提供配送", English: "This store does not deliver."}
	messageNoPickup        = locale.Text{Chinese: "这家店不支持自取", English: "This store does not offer pickup."}
	messageBelowMinimum    = locale.Text{Chinese: "还差 %s 达到最低消费", English: "Add %s more to reach the minimum order."}
	messageAddressRequired = locale.Text{Chinese: "请选择收货地址", English: "Choose a delivery address."}
	messageOutsideRadius   = locale.Text{Chinese: "地址超出 %.1f 公里配送范围", English: "The address is outside the %.1f km delivery area."}
	messageNoOnlinePayment = locale.Text{Chinese: "暂不支持在线支付，请选择当面付款", English: "Online payment is not offered. Pay at handover instead."}
)

func (s *Service) listBlockers(quote Quote, cart Cart) []Blocker {
	var blockers []Blocker
	add := func(code, field string, message locale.Text) {
		blockers = append(blockers, Blocker{Code: code, Message: message, field: field})
	}
	store, isDelivery := quote.Store, cart.Mode == model.ModeDelivery

	if !store.Open {
		add("store_closed", "", messageStoreClosed)
	}
	if len(quote.UnavailableItems) > 0 {
		add("item_unavailable", "", describeUnavailableItems(quote.UnavailableItems))
	}
	if isDelivery && !store.SupportsDelivery {
		add("mode_unsupported", "mode", messageNoDelivery)
	}
	if !isDelivery && !store.SupportsPickup {
		add("mode_unsupported", "mode", messageNoPickup)
	}
	if quote.ItemsFen < store.MinOrderFen {
		add("below_minimum", "items", messageBelowMinimum.Format(formatFen(store.MinOrderFen-quote.ItemsFen)))
	}
	if isDelivery && quote.address == nil {
		add("address_required", "addressId", messageAddressRequired)
	}
	if meters, ok := quote.measureDistance(); ok && store.DeliveryRadiusMeters != nil && meters > float64(*store.DeliveryRadiusMeters) {
		add("outside_delivery_radius", "addressId", messageOutsideRadius.Format(float64(*store.DeliveryRadiusMeters)/1000))
	}
	if cart.PayMethod == model.PayOnline && s.paymentGateway == nil {
		add("online_payment_unavailable", "payMethod", messageNoOnlinePayment)
	}
	return blockers
}

func describeUnavailableItems(items []UnavailableItem) locale.Text {
	var names []string
	for _, item := range items {
		if item.Name != nil {
			names = append(names, *item.Name)
		}
	}
	if len(names) == 0 {
		return messageItemsDeleted
	}
	return messageItemsSoldOut.Format(strings.Join(names, "、"))
}

// toError returns 422 for a fault in the request and 409 for one in the store's state.
func (b Blocker) toError() error {
	if b.field == "" {
		return apperror.Conflict(b.Code, b.Message)
	}
	return apperror.Invalid(b.field, b.Message)
}
