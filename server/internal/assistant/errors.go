package assistant

import (
	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/locale"
)

var (
	errNotConfigured = apperror.Unavailable("ai_not_configured", locale.Text{
		Chinese: "这项 AI 功能暂未开通",
		English: "This AI feature is not available.",
	})
	errConsentRequired = apperror.Forbidden("ai_consent_required", locale.Text{
		Chinese: "请先同意 AI 数据使用说明",
		English: "Accept the AI data notice first.",
	})
	errProviderBusy = apperror.Unavailable("ai_provider_busy", locale.Text{
		Chinese: "AI 正忙，请稍后重试。本次不计次数",
		English: "The AI service is busy. Try again shortly; this did not count.",
	})
	errProviderTimeout = apperror.Unavailable("ai_provider_timeout", locale.Text{
		Chinese: "AI 响应超时，请重试。本次不计次数",
		English: "The AI service took too long. Try again; this did not count.",
	})
	errProviderFailed = apperror.Unavailable("ai_provider_failed", locale.Text{
		Chinese: "AI 暂时无法回答，请重试。本次不计次数",
		English: "The AI service could not answer. Try again; this did not count.",
	})
	errPolishChangedNumbers = apperror.Unavailable("ai_polish_changed_numbers", locale.Text{
		Chinese: "AI 改动了原文中的数字，结果未采用，请重试。本次不计次数",
		English: "The AI changed a number, so its text was discarded. Try again; this did not count.",
	})
	errAudioTooLarge = apperror.Invalid("file", locale.Text{
		Chinese: "录音不能超过 2 MB",
		English: "The recording must be 2 MB or smaller.",
	})
	errUnsupportedAudio = apperror.Invalid("file", locale.Text{
		Chinese: "只支持 M4A、WAV、MP3、Ogg 或 WebM 格式的录音",
		English: "The recording must be M4A, WAV, MP3, Ogg or WebM.",
	})
	errNoSpeech = apperror.Invalid("file", locale.Text{
		Chinese: "没有听清，请靠近话筒再说一遍",
		English: "No speech was heard. Move closer to the microphone and try again.",
	})
)

var (
	messageRequestQuota = locale.Text{
		Chinese: "今天的 %d 次已用完，0 点后恢复",
		English: "You have used today's %d requests. They reset at midnight.",
	}
	messageTranscriptionQuota = locale.Text{
		Chinese: "今天的 %d 次语音输入已用完，可以继续打字",
		English: "You have used today's %d voice inputs. You can still type.",
	}
	messageAttemptQuota = locale.Text{
		Chinese: "今天失败的次数太多，请明天再试",
		English: "Too many attempts have failed today. Try again tomorrow.",
	}
)
