//go:build deployment

package deploytest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"image/color"
	"image/jpeg"
	"io"
	"mime/multipart"
	"net/http"
	"testing"
	"time"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

type jsonObject = map[string]any

// httpClient has the app's timeout.
var httpClient = &http.Client{Timeout: 15 * time.Second}

type apiRequest struct {
	method string
	path   string
	header http.Header
	body   []byte
}

// apiResponse holds the fields that these tests read from any response.
type apiResponse struct {
	status int
	body   []byte

	ID      uuid.UUID
	URL     string
	Token   string
	Code    string
	Message string
	User    struct{ ID uuid.UUID }
	Items   []struct{ ID uuid.UUID }
}

// newRequest encodes body as JSON and adds a new idempotency key, which every resend of the request reuses.
func newRequest(token, method, path string, body jsonObject) apiRequest {
	request := apiRequest{method: method, path: path, header: http.Header{"Idempotency-Key": {uuid.NewString()}}}
	if token != "" {
		request.header.Set("Authorization", "Bearer "+token)
	}
	if body != nil {
		request.header.Set("Content-Type", "application/json")
		request.body = lo.Must(json.Marshal(body))
	}
	return request
}

func newUploadRequest(token string) apiRequest {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	lo.Must0(jpeg.Encode(lo.Must(form.CreateFormFile("file", "photo.jpg")), imaging.New(640, 480, color.Gray{Y: 128}), nil))
	lo.Must0(form.Close())
	request := newRequest(token, http.MethodPost, "/media", nil)
	request.header.Set("Content-Type", form.FormDataContentType())
	request.body = body.Bytes()
	return request
}

// sendRequest returns an error only when no response arrives.
func sendRequest(baseURL string, request apiRequest) (apiResponse, error) {
	httpRequest, err := http.NewRequest(request.method, baseURL+request.path, bytes.NewReader(request.body))
	if err != nil {
		return apiResponse{}, err
	}
	httpRequest.Header = request.header
	result, err := httpClient.Do(httpRequest)
	if err != nil {
		return apiResponse{}, err
	}
	defer result.Body.Close()
	response := apiResponse{status: result.StatusCode}
	if response.body, err = io.ReadAll(result.Body); err != nil {
		return apiResponse{}, err
	}
	_ = json.Unmarshal(response.body, &response) // Images and empty bodies leave the fields empty.
	return response, nil
}

// sendForSuccess also returns an error for any status but 2xx.
func sendForSuccess(baseURL string, request apiRequest) (apiResponse, error) {
	response, err := sendRequest(baseURL, request)
	if err == nil && response.status >= http.StatusMultipleChoices {
		err = fmt.Errorf("%s %s answered %d: %s", request.method, request.path, response.status, response.body)
	}
	return response, err
}

func requireSuccess(t *testing.T, baseURL string, request apiRequest) apiResponse {
	t.Helper()
	response, err := sendForSuccess(baseURL, request)
	require.NoError(t, err)
	return response
}
