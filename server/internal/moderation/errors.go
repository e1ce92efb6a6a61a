package moderation

import (
	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/locale"
)

var (
	errTargetNotFound = apperror.NotFound("target_not_found", locale.Text{
		Chinese: "内容不存在或已被删除",
		English: "This no longer exists.",
	})
	errUserNotFound = apperror.NotFound("user_not_found", locale.Text{
		Chinese: "用户不存在或已注销",
		English: "This user no longer exists.",
	})
	errStaleVersion = apperror.Conflict("stale_content_version", locale.Text{
		Chinese: "作者刚刚修改了内容，请重新查看",
		English: "The author has just edited this. Please read it again.",
	})
	errAlreadyDecided = apperror.Conflict("already_decided", locale.Text{
		Chinese: "这条内容已经处理过了",
		English: "This has already been decided.",
	})
	errNeverPublished = apperror.Conflict("never_published", locale.Text{
		Chinese: "内容尚未公开，请在待审列表中驳回",
		English: "This was never public. Reject it in the queue instead.",
	})
	errAlreadyTakenDown = apperror.Conflict("already_taken_down", locale.Text{
		Chinese: "这条内容已经下架",
		English: "This has already been taken down.",
	})
	errNotTakenDown = apperror.Conflict("not_taken_down", locale.Text{
		Chinese: "这条内容没有被下架",
		English: "This is not taken down.",
	})
	errModeratorSuspension = apperror.Conflict("moderator_not_suspendable", locale.Text{
		Chinese: "请先取消对方的审核员身份，再封禁",
		English: "Revoke the moderator role before suspending this user.",
	})
	errResidentRole = apperror.Invalid("role", locale.Text{
		Chinese: "居民身份不能取消",
		English: "The resident role cannot be revoked.",
	})
	errUnknownRole = apperror.Invalid("role", locale.Text{
		Chinese: "身份须为 merchant、rider、productManager 或 moderator",
		English: "The role must be merchant, rider, productManager or moderator.",
	})
	errDuplicateReport = apperror.Conflict("already_reported", locale.Text{
		Chinese: "你已经举报过了，处理结果会在消息里通知你",
		English: "You have already reported this. The outcome goes to your inbox.",
	})
	errOwnTargetReport = apperror.Invalid("targetId", locale.Text{
		Chinese: "不能举报自己或自己发布的内容",
		English: "You cannot report yourself or your own content.",
	})
	errReportsResolved = apperror.Conflict("reports_already_resolved", locale.Text{
		Chinese: "这些举报已经处理过了",
		English: "These reports have already been resolved.",
	})
	errReportsChanged = apperror.Conflict("reports_changed", locale.Text{
		Chinese: "刚刚收到新的举报，请重新查看",
		English: "A new report has just arrived. Please read it first.",
	})
	errUnsuitableResolution = apperror.Invalid("resolution", locale.Text{
		Chinese: "这种处理方式不适用于被举报的对象",
		English: "This resolution does not apply to what was reported.",
	})
	errDuplicateKeyword = apperror.Conflict("duplicate_keyword", locale.Text{
		Chinese: "这个风险词已经有了",
		English: "This keyword is already on the list.",
	})

	messageKeywordCharacters = locale.Text{Chinese: "至少包含 %d 个汉字、字母或数字", English: "Use at least %d letters or digits."}
	messageKeywordLimit      = locale.Text{Chinese: "最多 %d 个风险词，请先删除不用的", English: "The list holds at most %d keywords. Remove one first."}
	messageReportQuota       = locale.Text{Chinese: "今天的举报次数已用完，请明天再试", English: "You have reached today's limit for reports. Try again tomorrow."}
)
