package listing

import (
	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/locale"
)

// ErrNotFound reports a listing that does not exist or that the caller may not see.
var ErrNotFound = apperror.NotFound("listing_not_found", locale.Text{
	Chinese: "这条信息已关闭或已删除",
	English: "This listing has been closed or deleted.",
})

var (
	errStaleVersion = apperror.Conflict("stale_content_version", locale.Text{
		Chinese: "这条信息刚被修改过，请重新打开后再编辑",
		English: "This listing was just changed. Open it again to edit it.",
	})
	errTakenDown = apperror.Conflict("listing_taken_down", locale.Text{
		Chinese: "这条信息已被管理员下架，不能修改或重新发布",
		English: "A moderator took this listing down, so it cannot be changed or renewed.",
	})
	errNotApproved = apperror.Conflict("listing_not_approved", locale.Text{
		Chinese: "只有已发布的信息可以关闭",
		English: "Only a published listing can be closed.",
	})
	errNotClosed = apperror.Conflict("listing_not_closed", locale.Text{
		Chinese: "只有已关闭的信息可以重新发布",
		English: "Only a closed listing can be renewed.",
	})
	errHasProducts = apperror.Invalid("category", locale.Text{
		Chinese: "这个店铺还有产品，先删除产品才能换成其他分类",
		English: "Delete this storefront's products before moving it to this category.",
	})
	errTooManyFavorites = apperror.Conflict("favorite_limit_reached", locale.Text{
		Chinese: "最多收藏 %d 条，请先移除一些",
		English: "You can save up to %d listings. Remove some first.",
	}.Format(maxFavoriteCount))
)

var (
	messageDailyLimit = locale.Text{
		Chinese: "每天最多发布 %d 条信息，请明天再发",
		English: "You can post up to %d listings a day. Try again tomorrow.",
	}
	messageDetailLimit      = locale.Text{Chinese: "浏览太频繁了，请稍后再试", English: "You are opening listings too quickly. Try again shortly."}
	messageImagesNotAllowed = locale.Text{Chinese: "这个分类不能添加图片", English: "This category does not allow images."}
	messageDealNotAllowed   = locale.Text{Chinese: "只有房屋信息可以选择出租或出售", English: "Only property listings are for rent or for sale."}
	messageUnknownArea      = locale.Text{Chinese: "请从列表中选择区域", English: "Choose an area from the list."}
	messagePriceUnitMissing = locale.Text{Chinese: "按价格筛选时请选择单位", English: "Choose a unit to filter by price."}
	messageEmptyPriceFilter = locale.Text{Chinese: "最高价不能低于最低价", English: "The highest price cannot be below the lowest."}
	messageExpiredTitle     = locale.Text{Chinese: "信息已到期", English: "Your listing has expired"}
	messageExpiredBody      = locale.Text{
		Chinese: "“%s”已满 %d 天，已自动关闭。如果仍然有效，可以重新发布，不用再审核。",
		English: "“%s” closed after %d days. If it still applies, renew it without another review.",
	}
)
