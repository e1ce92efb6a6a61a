package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/openapi"
)

// statusClientClosedRequest is nginx's status for a request that its client abandoned.
const statusClientClosedRequest = 499

// writeError is the only place that renders an error. Only an apperror's text reaches the client.
func writeError(c *gin.Context, err error) {
	if errors.Is(c.Request.Context().Err(), context.Canceled) && errors.Is(err, context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	refusal := classifyError(err)
	if refusal.Status >= http.StatusInternalServerError {
		_ = c.Error(err) // observeRequests logs it.
	}
	if c.Writer.Written() {
		c.Abort()
		return
	}
	language := locale.FromContext(c.Request.Context())
	body := openapi.Error{Code: refusal.Code, Message: refusal.Message.In(language), ResourceID: lo.EmptyableToPtr(refusal.ResourceID)}
	if refusal.Fields != nil {
		body.Fields = new(lo.MapValues(refusal.Fields, func(message locale.Text, _ string) string { return message.In(language) }))
	}
	if refusal.Status == http.StatusTooManyRequests {
		seconds := max(int(math.Ceil(refusal.RetryAfter.Seconds())), 1)
		body.RetryAfterSeconds = &seconds
		c.Header("Retry-After", strconv.Itoa(seconds))
	}
	c.AbortWithStatusJSON(refusal.Status, body)
}

func classifyError(err error) *apperror.Error {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return refusal
	}
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return errUploadTooLarge
	}
	if database.IsTransient(err) {
		return errUnavailable
	}
	return errInternal
}

// writeDecodeError renders a failure of the generated parameter and body decoders.
func writeDecodeError(c *gin.Context, err error) {
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		writeError(c, apperror.Invalid(typeError.Field, messageInvalidValue))
		return
	}
	writeError(c, errUndecodable)
}

func recoverPanic(c *gin.Context) {
	defer func() {
		if recovered := recover(); recovered != nil {
			writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}

func detectLanguage(c *gin.Context) {
	language := locale.ParseAcceptLanguage(c.GetHeader("Accept-Language"))
	c.Request = c.Request.WithContext(locale.NewContext(c.Request.Context(), language))
}
