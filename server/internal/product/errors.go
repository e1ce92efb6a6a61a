package product

import (
	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/locale"
)

var (
	errNotFound = apperror.NotFound("product_not_found", locale.Text{
		Chinese: "这个产品已下架或已删除",
		English: "This product has been closed or deleted.",
	})
	errStaleVersion = apperror.Conflict("stale_content_version", locale.Text{
		Chinese: "这个产品刚被修改过，请重新打开后再编辑",
		English: "This product was just changed. Open it again to edit it.",
	})
	errTakenDown = apperror.Conflict("product_taken_down", locale.Text{
		Chinese: "这个产品已被管理员下架，不能修改或重新上架",
		English: "A moderator took this product down, so it cannot be changed or reopened.",
	})
	errNotApproved = apperror.Conflict("product_not_approved", locale.Text{
		Chinese: "只有已发布的产品可以关闭",
		English: "Only a published product can be closed.",
	})
	errNotClosed = apperror.Conflict("product_not_closed", locale.Text{
		Chinese: "只有已关闭的产品可以重新上架",
		English: "Only a closed product can be reopened.",
	})
	errInvalidEntry = apperror.Invalid("listingId", locale.Text{
		Chinese: "请选择你自己的童装供应或订单加工店铺",
		English: "Choose one of your own kidswear or processing storefronts.",
	})
	errEntryTakenDown = apperror.Invalid("listingId", locale.Text{
		Chinese: "这个店铺已被管理员下架，不能添加产品",
		English: "A moderator took this storefront down, so it cannot take products.",
	})
	errEntryChanged = apperror.Invalid("listingId", locale.Text{
		Chinese: "产品不能移到别的店铺",
		English: "A product cannot move to another storefront.",
	})
)

var (
	messageDailyLimit = locale.Text{
		Chinese: "每天最多添加 %d 个产品，请明天再试",
		English: "You can add up to %d products a day. Try again tomorrow.",
	}
	messageEntryFull = locale.Text{
		Chinese: "一个店铺最多 %d 个产品，请先删除一些",
		English: "A storefront holds up to %d products. Delete some first.",
	}
)
