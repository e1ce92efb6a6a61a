package httpapi

import (
	"net/http"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/locale"
)

var (
	errSignInRequired = apperror.Unauthorized("sign_in_required",
		locale.Text{Chinese: "请先登录", English: "Please sign in first."})
	errAccountSuspended = apperror.Forbidden("account_suspended",
		locale.Text{Chinese: "账号已被停用，如有疑问请联系平台", English: "This account is suspended. Contact the operator if you have questions."})
	errRoleRequired = apperror.Forbidden("role_required",
		locale.Text{Chinese: "你的账号没有这项权限", English: "Your account does not have permission to do this."})
	errTermsRequired = apperror.Forbidden("terms_required",
		locale.Text{Chinese: "请先阅读并同意用户协议和隐私政策", English: "Please accept the user agreement and privacy policy first."})
	errRouteNotFound = apperror.NotFound("route_not_found",
		locale.Text{Chinese: "找不到这项功能，请更新应用", English: "This feature was not found. Please update the app."})
	errMalformedID = apperror.NotFound("not_found",
		locale.Text{Chinese: "这条内容不存在", English: "This item does not exist."})
	errBodyTooLarge = apperror.TooLarge("body_too_large",
		locale.Text{Chinese: "提交的内容太长了", English: "The submitted content is too long."})
	errUploadTooLarge = apperror.TooLarge("upload_too_large",
		locale.Text{Chinese: "文件太大了，不能超过 5 MB", English: "The file is too large. The limit is 5 MB."})
	errUndecodable = apperror.InvalidFields(
		locale.Text{Chinese: "提交的内容无法识别", English: "The submitted content could not be read."}, nil)
	errBodyIncomplete = &apperror.Error{Status: http.StatusRequestTimeout, Code: "body_incomplete",
		Message: locale.Text{Chinese: "网络太慢，内容没有传完，请重试", English: "The connection was too slow to finish sending. Please try again."}}
	errUnavailable = apperror.Unavailable("service_unavailable",
		locale.Text{Chinese: "服务暂时不可用，请稍后重试", English: "The service is unavailable for now. Please try again shortly."})
	errInternal = &apperror.Error{Status: http.StatusInternalServerError, Code: "internal_error",
		Message: locale.Text{Chinese: "出了点问题，请稍后重试", English: "Something went wrong. Please try again shortly."}}
)

var (
	messageInvalidValue         = locale.Text{Chinese: "填写的内容无效", English: "This value is not valid."}
	messageUnsupportedCharacter = locale.Text{Chinese: "含有无法保存的字符", English: "This contains a character that cannot be saved."}
	messageTooFewItems          = locale.Text{Chinese: "至少需要 %d 项", English: "Choose at least %d."}
	messageTooManyItems         = locale.Text{Chinese: "最多 %d 项", English: "Choose at most %d."}
	messageTooSmall             = locale.Text{Chinese: "不能小于 %s", English: "The minimum is %s."}
	messageTooBig               = locale.Text{Chinese: "不能大于 %s", English: "The maximum is %s."}
)
