package media

import (
	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/locale"
)

var (
	errMediaNotFound = apperror.NotFound("media_not_found", locale.Text{
		Chinese: "图片不存在或已删除",
		English: "This image is no longer available.",
	})
	errStorageUnavailable = apperror.Unavailable("storage_unavailable", locale.Text{
		Chinese: "图片服务暂时不可用，请稍后重试",
		English: "Images are unavailable right now. Try again shortly.",
	})
	errFileTooLarge = apperror.Invalid("file", locale.Text{
		Chinese: "图片不能超过 5 MB",
		English: "The image must be 5 MB or smaller.",
	})
	errUnsupportedFormat = apperror.Invalid("file", locale.Text{
		Chinese: "只支持 JPEG、PNG 或 WebP 格式的图片",
		English: "The file must be a JPEG, PNG or WebP image.",
	})
	errTooManyPixels = apperror.Invalid("file", locale.Text{
		Chinese: "图片尺寸过大，不能超过 2500 万像素",
		English: "The image must be 25 megapixels or smaller.",
	})
	errDamagedImage = apperror.Invalid("file", locale.Text{
		Chinese: "图片已损坏，请换一张",
		English: "The image is damaged. Choose another one.",
	})
)

func newUnknownImageError(field string) error {
	return apperror.Invalid(field, locale.Text{
		Chinese: "有图片已失效，请重新上传",
		English: "An image is no longer available. Upload it again.",
	})
}

var messageUploadLimit = locale.Text{
	Chinese: "今天上传的图片已达上限，请明天再试",
	English: "You have reached today's upload limit. Try again tomorrow.",
}
