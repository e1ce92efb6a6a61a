// Package apperror defines the errors that are safe to show to API clients.
// Any other error is logged and answered with a generic message.
package apperror

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"zhenhao/server/internal/locale"
)

// Error is a refusal with an HTTP status, a technical code and a message for the user.
type Error struct {
	Status  int
	Code    string
	Message locale.Text
	// Fields maps the JSON name of each invalid field to its message.
	Fields     map[string]locale.Text
	RetryAfter time.Duration
	// ResourceID names the existing resource that a conflict refers to.
	ResourceID uuid.UUID
	// Cause is logged and never sent to the client.
	Cause error
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return e.Code + ": " + e.Cause.Error()
	}
	return e.Code + ": " + e.Message.English
}

func (e *Error) Unwrap() error { return e.Cause }

// Is matches errors by code, so that errors.Is also recognises modified copies.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}

// WithCause returns a copy that records cause for the log.
func (e *Error) WithCause(cause error) *Error {
	copied := *e
	copied.Cause = cause
	return &copied
}

// WithResourceID returns a copy that names the conflicting resource.
func (e *Error) WithResourceID(id uuid.UUID) *Error {
	copied := *e
	copied.ResourceID = id
	return &copied
}

// Unauthorized returns a 401 error; the app ends its session on it.
func Unauthorized(code string, message locale.Text) *Error {
	return &Error{Status: http.StatusUnauthorized, Code: code, Message: message}
}

// Forbidden returns a 403 error.
func Forbidden(code string, message locale.Text) *Error {
	return &Error{Status: http.StatusForbidden, Code: code, Message: message}
}

// NotFound returns a 404 error, also used for content that the caller may not see.
func NotFound(code string, message locale.Text) *Error {
	return &Error{Status: http.StatusNotFound, Code: code, Message: message}
}

// Conflict returns a 409 error for a state conflict or a duplicate.
func Conflict(code string, message locale.Text) *Error {
	return &Error{Status: http.StatusConflict, Code: code, Message: message}
}

// TooLarge returns a 413 error.
func TooLarge(code string, message locale.Text) *Error {
	return &Error{Status: http.StatusRequestEntityTooLarge, Code: code, Message: message}
}

// Invalid returns a 422 error for one field.
func Invalid(field string, message locale.Text) *Error {
	return InvalidFields(message, map[string]locale.Text{field: message})
}

// InvalidFields returns a 422 error for any number of fields.
func InvalidFields(message locale.Text, fields map[string]locale.Text) *Error {
	return &Error{Status: http.StatusUnprocessableEntity, Code: "invalid_input", Message: message, Fields: fields}
}

// RateLimited returns a 429 error that sets the Retry-After header.
func RateLimited(code string, message locale.Text, retryAfter time.Duration) *Error {
	return &Error{Status: http.StatusTooManyRequests, Code: code, Message: message, RetryAfter: retryAfter}
}

// Unavailable returns a 503 error for a dependency that failed or is not configured.
func Unavailable(code string, message locale.Text) *Error {
	return &Error{Status: http.StatusServiceUnavailable, Code: code, Message: message}
}
