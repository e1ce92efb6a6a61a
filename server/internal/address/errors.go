package address

import (
	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/locale"
)

var errNotFound = apperror.NotFound("address_not_found", locale.Text{
	Chinese: "这个地址已被删除",
	English: "This address has been deleted.",
})

var messageLimitReached = locale.Text{
	Chinese: "最多保存 %d 个地址，请先删除不用的",
	English: "You can save at most %d addresses. Delete one first.",
}

func newLimitError(maxCount int) error {
	return apperror.Conflict("address_limit_reached", messageLimitReached.Format(maxCount))
}
