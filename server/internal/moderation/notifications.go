package moderation

import (
	"github.com/google/uuid"

	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/notification"
	"zhenhao/server/internal/realtime"
)

// transitionTitles are templates that take the noun of the target's kind.
var transitionTitles = map[model.AuditAction]locale.Text{
	model.AuditApprove:  {Chinese: "你的%s已通过审核", English: "Your %s was approved"},
	model.AuditReject:   {Chinese: "你的%s未通过审核", English: "Your %s was not approved"},
	model.AuditTakeDown: {Chinese: "你的%s已被下架", English: "Your %s was taken down"},
	model.AuditRestore:  {Chinese: "你的%s已恢复", English: "Your %s was restored"},
}

// outcomeTitles are templates that take the noun of the target's kind.
var outcomeTitles = map[model.ReportOutcome]locale.Text{
	model.OutcomeDismissed:     {Chinese: "你举报的%s暂未发现违规", English: "The %s you reported does not break the rules"},
	model.OutcomeTargetDeleted: {Chinese: "你举报的%s已不存在", English: "The %s you reported no longer exists"},
	model.OutcomeTakenDown:     {Chinese: "你举报的%s已被下架", English: "The %s you reported was taken down"},
	model.OutcomeProfileReset:  {Chinese: "你举报的%s已被重置资料", English: "The %s you reported had their profile reset"},
	model.OutcomeSuspended:     {Chinese: "你举报的%s已处理，账号已被封禁", English: "The %s you reported led to a suspension"},
}

var roleNames = map[model.Role]locale.Text{
	model.RoleMerchant:       {Chinese: "商家", English: "merchant"},
	model.RoleRider:          {Chinese: "骑手", English: "rider"},
	model.RoleProductManager: {Chinese: "产品管理", English: "product manager"},
	model.RoleModerator:      {Chinese: "审核员", English: "moderator"},
}

var (
	bodyExcerptWithReason = locale.Text{Chinese: "“%s”\n原因：%s", English: "“%s”\nReason: %s"}
	bodyReason            = locale.Text{Chinese: "原因：%s", English: "Reason: %s"}
	bodyReportThanks      = locale.Text{Chinese: "你的举报理由：%s\n感谢你的反馈。", English: "Your report: %s\nThank you for telling us."}

	titleSuspended        = locale.Text{Chinese: "你的账号已被封禁", English: "Your account was suspended"}
	titleSuspensionLifted = locale.Text{Chinese: "你的账号已解除封禁", English: "Your suspension was lifted"}
	bodySuspensionLifted  = locale.Text{Chinese: "你发布的内容已恢复显示。", English: "What you published is visible again."}
	titleProfileReset     = locale.Text{Chinese: "你的昵称和头像已被重置", English: "Your nickname and avatar were reset"}
	titleRoleGranted      = locale.Text{Chinese: "已为你开通%s权限", English: "You now have the %s role"}
	bodyRoleGranted       = locale.Text{Chinese: "在“我的”页面可以找到入口。", English: "You will find its tools in Me."}
	titleRoleRevoked      = locale.Text{Chinese: "你的%s权限已被取消", English: "You no longer have the %s role"}
	bodyRoleRevoked       = locale.Text{Chinese: "如有疑问，请联系运营方。", English: "Contact the operator if you have questions."}
)

// insertNoun fills each language of template with the same language of noun.
func insertNoun(template, noun locale.Text) locale.Text {
	return locale.Text{Chinese: template.Format(noun.Chinese).Chinese, English: template.Format(noun.English).English}
}

func (a action) notifyOwner(target model.ModerationTarget, change transition) error {
	excerpt := target.Content.Data.GetExcerpt()
	message := notification.Message{
		UserID:     target.OwnerID,
		Title:      insertNoun(transitionTitles[change.action], targetKinds[target.TargetType].noun),
		Body:       locale.Verbatim(excerpt),
		TargetType: target.TargetType,
		TargetID:   target.ID,
	}
	if change.reason != "" {
		message.Body = bodyExcerptWithReason.Format(excerpt, change.reason)
	}
	// A comment has no screen of its own, so its notification opens the post.
	if target.TargetType == model.TargetComment {
		message.TargetType, message.TargetID = model.TargetNews, *target.ParentID
	}
	return notification.Send(a.tx, a.now, message)
}

// notifyReporter quotes the reporter's own reason and nothing of the target, which may be hidden by now.
func (a action) notifyReporter(report model.Report, outcome model.ReportOutcome) error {
	return notification.Send(a.tx, a.now, notification.Message{
		UserID:     report.ReporterID,
		Title:      insertNoun(outcomeTitles[outcome], targetKinds[report.TargetType].noun),
		Body:       bodyReportThanks.Format(report.Reason),
		TargetType: model.TargetReport,
		TargetID:   report.ID,
	})
}

// notifyAccountChange also makes the user's app and sockets reload the account.
func (a action) notifyAccountChange(userID uuid.UUID, title, body locale.Text) error {
	message := notification.Message{UserID: userID, Title: title, Body: body, TargetType: model.TargetUser, TargetID: userID}
	if err := notification.Send(a.tx, a.now, message); err != nil {
		return err
	}
	return realtime.PublishToUser(a.tx, realtime.TopicAccount, userID, userID)
}
