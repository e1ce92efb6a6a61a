package news

import (
	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/locale"
)

var (
	errPostNotFound = apperror.NotFound("news_post_not_found", locale.Text{
		Chinese: "这条动态已删除或暂时看不到",
		English: "This post was removed or is not available.",
	})
	errCommentNotFound = apperror.NotFound("comment_not_found", locale.Text{
		Chinese: "这条评论已删除或暂时看不到",
		English: "This comment was removed or is not available.",
	})
	errNotAuthor = apperror.Forbidden("not_author", locale.Text{
		Chinese: "只能修改或删除自己发布的内容",
		English: "You can change or delete only what you posted.",
	})
	errTakenDown = apperror.Conflict("content_taken_down", locale.Text{
		Chinese: "内容已被下架，不能再修改",
		English: "A moderator took this down, so it cannot be edited.",
	})
	errVersionConflict = apperror.Conflict("content_version_conflict", locale.Text{
		Chinese: "内容已在别处修改过，请查看最新内容后再改",
		English: "This was edited elsewhere. Check the latest version first.",
	})
)

var (
	messagePostQuota = locale.Text{
		Chinese: "每天最多发 %d 条动态，明天再来吧",
		English: "You can publish %d posts a day. Try again tomorrow.",
	}
	messageCommentQuota = locale.Text{
		Chinese: "每天最多发 %d 条评论，明天再来吧",
		English: "You can write %d comments a day. Try again tomorrow.",
	}
)
