package httpapi

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"time"
	"unicode/utf8"

	"github.com/gin-gonic/gin"
)

const (
	maxBodyBytes = 64 << 10
	// maxUploadBytes exceeds every file limit, so that the domain can name the file's own limit.
	maxUploadBytes  = 8 << 20
	bodyReadTimeout = 10 * time.Second
)

// readBody bounds the body's size and read time. It buffers and returns any body but an upload, which handlers stream.
func readBody(c *gin.Context, requested operation) ([]byte, error) {
	request := c.Request
	if request.ContentLength == 0 {
		return nil, nil
	}
	limit, timeout, errTooLarge := int64(maxBodyBytes), bodyReadTimeout, errBodyTooLarge
	if requested.isUpload {
		limit, timeout, errTooLarge = maxUploadBytes, uploadTimeout, errUploadTooLarge
	}
	if request.ContentLength > limit {
		return nil, errTooLarge
	}
	if err := http.NewResponseController(c.Writer).SetReadDeadline(time.Now().Add(timeout)); err != nil {
		return nil, err
	}
	request.Body = http.MaxBytesReader(c.Writer, request.Body, limit)
	if requested.isUpload {
		return nil, nil
	}
	body, err := io.ReadAll(request.Body)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, errTooLarge
	}
	if err != nil {
		return nil, errBodyIncomplete
	}
	if !utf8.Valid(body) {
		return nil, errUndecodable
	}
	request.Body = io.NopCloser(bytes.NewReader(body))
	return body, nil
}
