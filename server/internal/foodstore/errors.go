package foodstore

import (
	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/locale"
)

var (
	errStoreNotFound = apperror.NotFound("store_not_found", locale.Text{
		Chinese: "这家店铺不存在或已下线",
		English: "This store is no longer available.",
	})
	errItemNotFound = apperror.NotFound("menu_item_not_found", locale.Text{
		Chinese: "这个菜品已被删除",
		English: "This dish has been deleted.",
	})
	errNotOwner = apperror.Forbidden("not_store_owner", locale.Text{
		Chinese: "只有店主可以修改店铺",
		English: "Only the owner can change this store.",
	})
	errStoreExists = apperror.Conflict("store_exists", locale.Text{
		Chinese: "每位商家只能开一家店",
		English: "A merchant can have only one store.",
	})
)

var (
	messageModeRequired = locale.Text{Chinese: "配送和自取至少选一项", English: "Offer delivery, pickup or both."}
	messageAmountRange  = locale.Text{
		Chinese: "金额不能超过 %d 元",
		English: "The amount cannot exceed ¥%d.",
	}
	messagePricePositive = locale.Text{Chinese: "价格需要大于 0", English: "The price must be above 0."}
	messageRadiusRange   = locale.Text{
		Chinese: "配送范围需在 0.1 到 50 公里之间",
		English: "The delivery radius must be between 0.1 and 50 km.",
	}
	messageRadiusNeedsPin = locale.Text{
		Chinese: "先标出店铺位置，才能设置配送范围",
		English: "Set the store's location before limiting the delivery radius.",
	}
	messageMenuFull = locale.Text{
		Chinese: "菜单最多 %d 个菜品，请先删除不用的",
		English: "A menu holds at most %d dishes. Delete one first.",
	}
)

func newMenuFullError(maxItemCount int) error {
	return apperror.Conflict("menu_full", messageMenuFull.Format(maxItemCount))
}
