package account

import (
	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/locale"
)

var (
	errSMSUnavailable = apperror.Unavailable("sms_unavailable", locale.Text{
		Chinese: "短信发送失败，请稍后重试",
		English: "The text message could not be sent. Try again shortly.",
	})
	errTermsVersionStale = apperror.Conflict("terms_version_stale", locale.Text{
		Chinese: "协议刚刚更新，请阅读新版本后再同意",
		English: "The terms have just changed. Please read the new version.",
	})
	errPhoneInUse = apperror.Conflict("phone_in_use", locale.Text{
		Chinese: "这个手机号已绑定其他账号",
		English: "That number belongs to another account.",
	})
	errUserNotFound = apperror.NotFound("user_not_found", locale.Text{
		Chinese: "用户不存在",
		English: "This user does not exist.",
	})
	errSelfBlock = apperror.Invalid("userId", locale.Text{
		Chinese: "不能屏蔽自己",
		English: "You cannot block yourself.",
	})
	errBlockLimit = apperror.Conflict("block_limit", locale.Text{
		Chinese: "最多屏蔽 %d 人，请先解除一些屏蔽",
		English: "You can block at most %d people. Unblock someone first.",
	}.Format(maxBlockCount))
)

var (
	messageResendTooSoon = locale.Text{Chinese: "请 %d 秒后再获取验证码", English: "Wait %d seconds before requesting another code."}
	messagePhoneQuota    = locale.Text{Chinese: "这个手机号今天获取验证码的次数已达上限，请明天再试", English: "This number has reached today's limit for codes. Try again tomorrow."}
	messageIPQuota       = locale.Text{Chinese: "当前网络今天获取验证码的次数过多，请换个网络或明天再试", English: "Too many codes were requested from this network today. Use another network or try again tomorrow."}
	messageGlobalQuota   = locale.Text{Chinese: "今天的验证码短信已发完，请明天再试", English: "No more codes can be sent today. Try again tomorrow."}

	messageCodeFormat  = locale.Text{Chinese: "请输入 6 位验证码", English: "Enter the 6-digit code."}
	messageCodeWrong   = locale.Text{Chinese: "验证码不正确，还可以试 %d 次", English: "That code is wrong. Attempts left: %d."}
	messageCodeVoided  = locale.Text{Chinese: "错误次数过多，请重新获取验证码", English: "Too many wrong attempts. Request a new code."}
	messageCodeExpired = locale.Text{Chinese: "验证码已失效，请重新获取", English: "That code has expired. Request a new one."}

	messageSamePhone          = locale.Text{Chinese: "新手机号不能与当前手机号相同", English: "That is already your number."}
	messageNicknameCharacters = locale.Text{Chinese: "昵称不能包含换行或控制字符", English: "A nickname cannot contain line breaks or control characters."}
)
