package order

import (
	"github.com/google/uuid"

	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/notification"
)

var (
	titleNewOrder            = locale.Text{Chinese: "有新订单", English: "New order"}
	titleAccepted            = locale.Text{Chinese: "商家已接单", English: "Order accepted"}
	titleReady               = locale.Text{Chinese: "已出餐，可以取餐了", English: "Ready for pickup"}
	titleDelivering          = locale.Text{Chinese: "订单正在配送", English: "Order on its way"}
	titleCompleted           = locale.Text{Chinese: "订单已完成", English: "Order completed"}
	titleRiderUnassigned     = locale.Text{Chinese: "商家取消了你的配送", English: "The store unassigned you"}
	titleRiderReleased       = locale.Text{Chinese: "骑手不再配送这一单", English: "The rider left this order"}
	titleEscalated           = locale.Text{Chinese: "顾客已请管理员介入", English: "The customer asked for a moderator"}
	titleEscalationDismissed = locale.Text{Chinese: "管理员已核实，订单继续进行", English: "A moderator kept the order open"}
	titleAfterSaleRequested  = locale.Text{Chinese: "有新的售后申请", English: "New after-sales request"}
	titleAfterSaleApproved   = locale.Text{Chinese: "售后已通过，退款 %s", English: "After-sales approved: %s refund"}
	titleAfterSaleDenied     = locale.Text{Chinese: "售后申请未通过", English: "After-sales request denied"}
	titleRefunded            = locale.Text{Chinese: "已退款 %s", English: "%s refunded"}

	bodyOrder = locale.Text{Chinese: "%s · 取餐号 %s · %s", English: "%s · No. %s · %s"}
)

var cancellationTitles = map[model.CancelCause]locale.Text{
	model.CancelByCustomer:          {Chinese: "顾客取消了订单", English: "The customer cancelled the order"},
	model.CancelByStore:             {Chinese: "商家取消了订单", English: "The store cancelled the order"},
	model.CancelByModerator:         {Chinese: "管理员取消了订单", English: "A moderator cancelled the order"},
	model.CancelByPaymentTimeout:    {Chinese: "超时未支付，订单已取消", English: "Order cancelled: not paid in time"},
	model.CancelByAcceptanceTimeout: {Chinese: "超时未接单，订单已取消", English: "Order cancelled: not accepted in time"},
	model.CancelByAccountDeletion:   {Chinese: "账号注销，订单已取消", English: "Order cancelled: account deleted"},
}

func (c change) notifyCustomer(title locale.Text) error {
	return c.notifyUser(c.order.UserID, model.TargetOrder, title)
}

// notifyStore does nothing for an order that has not reached the store.
func (c change) notifyStore(title locale.Text) error {
	if c.order.ReceivedAt == nil {
		return nil
	}
	return c.notifyUser(c.order.MerchantID, model.TargetMerchantOrder, title)
}

func (c change) notifyRider(title locale.Text) error {
	return c.notifyUser(c.order.RiderID, model.TargetRiderOrder, title)
}

func (c change) notifyUser(userID *uuid.UUID, targetType model.TargetType, title locale.Text) error {
	if userID == nil {
		return nil
	}
	return notification.Send(c.tx, c.now, notification.Message{
		UserID:     *userID,
		Title:      title,
		Body:       bodyOrder.Format(c.order.StoreName, formatPickupNumber(c.order), formatFen(c.order.TotalFen)),
		TargetType: targetType,
		TargetID:   c.order.ID,
	})
}
