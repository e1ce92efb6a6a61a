package httpapi

import (
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/locale"
)

var errFileMissing = apperror.Invalid("file", locale.Text{
	Chinese: "没有收到完整的文件，请重试",
	English: "The file did not arrive in full. Try again.",
})

// readFilePart returns the content of the part named "file". readBody has already bounded its size.
func readFilePart(form *multipart.Reader) ([]byte, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return nil, convertUploadError(err)
		}
		if part.FormName() == "file" {
			data, err := io.ReadAll(part)
			return data, convertUploadError(err)
		}
	}
}

func convertUploadError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); err == nil || isTooLarge {
		return err
	}
	return errFileMissing
}
