package httpapi

import (
	"context"
	"errors"
	"maps"
	"net/url"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"zhenhao/server/internal/input"
	"zhenhao/server/internal/locale"
)

var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate)),
	// The details embed the refused value as indented JSON, which takes gigabytes for a deeply nested body.
	openapi3.DisableSchemaErrorDetails(),
}

// validateRequest checks parameters and body against the OpenAPI document, and refuses text that PostgreSQL cannot store.
func validateRequest(ctx context.Context, c *gin.Context, requested operation) error {
	query, err := url.ParseQuery(c.Request.URL.RawQuery)
	if err != nil {
		return errUndecodable
	}
	maps.DeleteFunc(query, func(_ string, values []string) bool { return strings.Join(values, "") == "" })
	c.Request.URL.RawQuery = query.Encode()

	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	// A truncated link names no resource, and the app shows its removed state for a 404.
	if id, hasID := pathParameters["id"]; hasID && uuid.Validate(id) != nil {
		return errMalformedID
	}
	err = openapi3filter.ValidateRequest(ctx, &openapi3filter.RequestValidationInput{
		Request: c.Request, PathParams: pathParameters, QueryParams: query, Route: requested.route,
		Options: &openapi3filter.Options{
			AuthenticationFunc:      openapi3filter.NoopAuthenticationFunc,
			ExcludeRequestBody:      requested.isUpload,
			KeepValidatedValue:      true,
			MultiError:              true,
			SchemaValidationOptions: schemaOptions,
		},
	})
	var validator input.Validator
	collectFieldErrors(&validator, "body", err)

	checkStorable(&validator, "Idempotency-Key", c.GetHeader("Idempotency-Key"))
	for name, values := range query {
		checkStorable(&validator, name, strings.Join(values, ""))
	}
	for name, value := range pathParameters {
		checkStorable(&validator, name, value)
	}
	if body, ok := c.Request.Body.(interface{ ValidatedValue() any }); ok {
		checkStorable(&validator, "", body.ValidatedValue())
	}
	return validator.Err()
}

// collectFieldErrors walks kin-openapi's error tree. It uses none of its messages, which quote schemas and values.
func collectFieldErrors(validator *input.Validator, field string, err error) {
	switch cause := err.(type) { //nolint:errorlint // Each level of the tree is visited in turn.
	case nil:
	case openapi3.MultiError:
		for _, child := range cause {
			collectFieldErrors(validator, field, child)
		}
	case *openapi3filter.RequestError:
		if cause.Parameter != nil {
			field = cause.Parameter.Name
		}
		collectFieldErrors(validator, field, cause.Err)
		validator.Check(cause.Err != nil, field, messageInvalidValue)
	case *openapi3.SchemaError:
		if pointer := cause.JSONPointer(); len(pointer) > 0 && field == "body" {
			field = strings.Join(pointer, ".")
		}
		if parts, hasParts := errors.AsType[openapi3.MultiError](cause.Origin); hasParts && cause.SchemaField == "allOf" {
			collectFieldErrors(validator, field, parts)
			return
		}
		validator.Check(false, field, describeSchemaError(cause))
	default:
		validator.Check(false, field, messageInvalidValue)
	}
}

func describeSchemaError(err *openapi3.SchemaError) locale.Text {
	schema := err.Schema
	switch err.SchemaField {
	case "required":
		return input.MessageRequired
	case "minLength":
		return input.MessageTooShort.Format(schema.MinLength)
	case "maxLength":
		return input.MessageTooLong.Format(*schema.MaxLength)
	case "minItems":
		return messageTooFewItems.Format(schema.MinItems)
	case "maxItems":
		return messageTooManyItems.Format(*schema.MaxItems)
	case "minimum":
		return messageTooSmall.Format(strconv.FormatFloat(*schema.Min, 'f', -1, 64))
	case "maximum":
		return messageTooBig.Format(strconv.FormatFloat(*schema.Max, 'f', -1, 64))
	default:
		return messageInvalidValue
	}
}

// checkStorable reports each string in a decoded JSON value that holds NUL or invalid UTF-8.
func checkStorable(validator *input.Validator, field string, value any) {
	switch typed := value.(type) {
	case string:
		validator.Check(utf8.ValidString(typed) && !strings.ContainsRune(typed, 0), field, messageUnsupportedCharacter)
	case []any:
		for index, element := range typed {
			checkStorable(validator, extendFieldPath(field, strconv.Itoa(index)), element)
		}
	case map[string]any:
		for _, name := range slices.Sorted(maps.Keys(typed)) {
			checkStorable(validator, extendFieldPath(field, name), typed[name])
		}
	}
}

// extendFieldPath leaves a path of maxFieldPathBytes unchanged. Copying it at every level of a
// deeply nested body would take memory quadratic in the body's size.
func extendFieldPath(path, segment string) string {
	const maxFieldPathBytes = 100
	if len(path) >= maxFieldPathBytes {
		return path
	}
	return strings.TrimPrefix(path+"."+segment, ".")
}
