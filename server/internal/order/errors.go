package order

import (
	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/model"
)

var (
	errOrderNotFound = apperror.NotFound("order_not_found",
		locale.Text{Chinese: "找不到这个订单", English: "This order was not found."})
	errStoreNotFound = apperror.NotFound("store_not_found",
		locale.Text{Chinese: "这家店已下线", English: "This store is no longer available."})
	errActionForbidden = apperror.Forbidden("order_action_forbidden",
		locale.Text{Chinese: "你不能对这个订单进行此操作", English: "You cannot do that to this order."})
	errNotClaimable = apperror.Conflict("order_not_claimable",
		locale.Text{Chinese: "这一单已被接走或已结束", English: "This order was already taken or has ended."})
	errAfterSaleExists = apperror.Conflict("after_sale_exists",
		locale.Text{Chinese: "这个订单已经申请过售后", English: "This order already has an after-sales request."})
	errAfterSaleExpired = apperror.Conflict("after_sale_expired",
		locale.Text{Chinese: "订单完成已超过 7 天，不能再申请售后", English: "After-sales requests close 7 days after completion."})
	errAfterSaleNotOpen = apperror.Conflict("after_sale_not_open",
		locale.Text{Chinese: "这个售后申请已处理或已转交管理员", English: "This request was already decided or sent to a moderator."})
	errAfterSaleNotEscalatable = apperror.Conflict("after_sale_not_escalatable",
		locale.Text{Chinese: "商家拒绝或 24 小时未处理后，可以请管理员介入一次", English: "You can ask a moderator once, after a denial or 24 hours without an answer."})
	errNotOverdue = apperror.Conflict("order_not_overdue",
		locale.Text{Chinese: "订单超过 3 小时未完成，才能请管理员介入", English: "You can ask a moderator once the order has been open for 3 hours."})
	errAlreadyEscalated = apperror.Conflict("order_already_escalated",
		locale.Text{Chinese: "管理员已在处理这个订单", English: "A moderator already has this order."})
	errNothingToPay = apperror.Conflict("order_not_payable",
		locale.Text{Chinese: "这个订单不需要再在线支付", English: "This order needs no further online payment."})
	errRiderAssigned = apperror.Conflict("order_has_rider",
		locale.Text{Chinese: "已有骑手接单，由骑手配送", English: "A rider has taken this order and will deliver it."})
	errRefundNotFound = apperror.NotFound("refund_not_found",
		locale.Text{Chinese: "找不到这笔退款", English: "This refund was not found."})
	errRefundNotFailing = apperror.Conflict("refund_not_failing",
		locale.Text{Chinese: "这笔退款已不需要处理", English: "This refund no longer needs attention."})
	errPaymentNotFound = apperror.NotFound("payment_not_found",
		locale.Text{Chinese: "找不到这笔支付", English: "This payment was not found."})
	errPaymentUnavailable = apperror.Unavailable("payment_unavailable",
		locale.Text{Chinese: "暂时无法在线支付，请稍后再试", English: "Online payment is unavailable. Try again shortly."})
	errCallbackSignature = apperror.Unauthorized("invalid_signature",
		locale.Text{Chinese: "回调签名无效", English: "The callback signature is not valid."})
	errCallbackBody = apperror.Invalid("body",
		locale.Text{Chinese: "回调内容无效", English: "The callback body is not valid."})
	errCallbackAmount = apperror.Invalid("amountFen",
		locale.Text{Chinese: "回调金额与记录不符", English: "The callback amount differs from the recorded amount."})
	errForeignAddress = apperror.Invalid("addressId",
		locale.Text{Chinese: "找不到这个收货地址，请重新选择", English: "This address was not found. Choose another."})
	errForeignItem = apperror.Invalid("items",
		locale.Text{Chinese: "购物车里有不属于这家店的菜品", English: "The cart has an item from another store."})
	errTotalTooLarge = apperror.Invalid("items",
		locale.Text{Chinese: "订单金额过大，请分开下单", English: "The total is too large. Split the order."})
)

var (
	messageLineCount    = locale.Text{Chinese: "请选择 1 到 %d 种菜品", English: "Choose 1 to %d different items."}
	messageQuantity     = locale.Text{Chinese: "每种菜品的数量须在 1 到 %d 之间", English: "Each quantity must be from 1 to %d."}
	messageImageCount   = locale.Text{Chinese: "最多 %d 张照片", English: "Add at most %d photos."}
	messageRefundAmount = locale.Text{Chinese: "退款金额须在 ¥0.01 到 %s 之间", English: "The refund must be from ¥0.01 to %s."}
	messageOrderQuota   = locale.Text{Chinese: "今天下单次数已达上限，请明天再试", English: "You have reached the daily order limit. Try again tomorrow."}
	messageTotalChanged = locale.Text{Chinese: "价格有变动，现在合计 %s，请确认后再下单", English: "Prices changed. The total is now %s; check it and order again."}
)

var statusConflictMessages = map[model.OrderStatus]locale.Text{
	model.OrderPending:    {Chinese: "商家还没有接单", English: "The store has not accepted this order yet."},
	model.OrderAccepted:   {Chinese: "商家已接单，正在备餐", English: "The store has accepted this order and is preparing it."},
	model.OrderReady:      {Chinese: "订单已出餐，不能进行此操作", English: "That is not possible now that the order is ready."},
	model.OrderDelivering: {Chinese: "订单已在配送中", English: "This order is already on its way."},
	model.OrderCompleted:  {Chinese: "订单已完成", English: "This order is already completed."},
	model.OrderCancelled:  {Chinese: "订单已取消", English: "This order was cancelled."},
}

// newConflictError returns the 409 error that says why the order's state forbids the action.
func newConflictError(action Action, order *model.Order) error {
	switch {
	case action == ActionRequestAfterSale && order.AfterSale != nil:
		return errAfterSaleExists
	case action == ActionRequestAfterSale && order.Status == model.OrderCompleted:
		return errAfterSaleExpired
	case action == ActionDecideAfterSale || action == ActionArbitrateAfterSale:
		return errAfterSaleNotOpen
	case action == ActionEscalateAfterSale:
		return errAfterSaleNotEscalatable
	case action == ActionEscalate && isEscalated(order):
		return errAlreadyEscalated
	case action == ActionEscalate && order.IsOpen():
		return errNotOverdue
	case action == ActionPay && order.IsOpen():
		return errNothingToPay
	case action == ActionSelfDeliver && hasRiderBeforePickup(order):
		return errRiderAssigned
	default:
		return apperror.Conflict("order_status_conflict", statusConflictMessages[order.Status])
	}
}
