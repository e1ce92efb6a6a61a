package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/openapi"
)

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t       testing.TB
	request *http.Request
}

// RequireStatus stops the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "%s %s answered %s", r.request.Method, r.request.URL.RequestURI(), r.Body)
	return r
}

// RequireSuccess stops the test unless the status is 2xx.
func (r *Response) RequireSuccess() *Response {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "%s %s answered %s", r.request.Method, r.request.URL.RequestURI(), r.Body)
	return r
}

// RequireError stops the test unless the response is an error with the expected status and code.
func (r *Response) RequireError(expectedStatus int, expectedCode string) openapi.Error {
	r.t.Helper()
	var refusal openapi.Error
	require.NoError(r.t, json.Unmarshal(r.RequireStatus(expectedStatus).Body, &refusal))
	require.Equal(r.t, expectedCode, refusal.Code)
	return refusal
}

// RequireInvalidField stops the test unless the response is a 422 that names field, and returns the field's message.
func (r *Response) RequireInvalidField(field string) string {
	r.t.Helper()
	refusal := r.RequireError(http.StatusUnprocessableEntity, "invalid_input")
	require.NotNil(r.t, refusal.Fields)
	require.Contains(r.t, *refusal.Fields, field)
	return (*refusal.Fields)[field]
}

// Decode returns the JSON body of a successful response.
func Decode[T any](response *Response) T {
	response.t.Helper()
	var value T
	require.NoError(response.t, json.Unmarshal(response.RequireSuccess().Body, &value))
	return value
}

var loadDocumentRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := openapi.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

func (r *Response) checkAgainstDocument() {
	router, err := loadDocumentRouter()
	require.NoError(r.t, err)
	route, pathParameters, err := router.FindRoute(r.request)
	if err != nil {
		assert.Equal(r.t, http.StatusNotFound, r.Status, "%s is not in the OpenAPI document", r.request.URL.Path)
		return
	}
	if _, isDeclared := route.Operation.Responses.Map()["default"]; !isDeclared {
		assert.Fail(r.t, "operation declares no default response", route.Operation.OperationID)
	}
	err = openapi3filter.ValidateResponse(r.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: r.request, PathParams: pathParameters, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   !strings.HasPrefix(r.Header.Get("Content-Type"), "application/json"),
		},
	})
	assert.NoError(r.t, err, "%s %s does not match the OpenAPI document", r.request.Method, r.request.URL.Path)
}
