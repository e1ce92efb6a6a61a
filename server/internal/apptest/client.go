package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// JSON is a request body written in place.
type JSON = map[string]any

// Client calls the API as one user or as a guest. Every response is checked against the OpenAPI document.
// It is safe for concurrent use.
type Client struct {
	ID    uuid.UUID
	Phone string
	Token string

	server  *Server
	headers map[string]string
}

// WithHeader returns a copy of the client that also sends the header.
func (c *Client) WithHeader(name, value string) *Client {
	copied := *c
	copied.headers = map[string]string{}
	maps.Copy(copied.headers, c.headers)
	copied.headers[name] = value
	return &copied
}

// Get sends a GET request. path may include a query string.
func (c *Client) Get(path string) *Response { return c.SendJSON(http.MethodGet, path, nil) }

// Post sends a POST request with body as JSON, or without a body when it is nil.
func (c *Client) Post(path string, body any) *Response {
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends a PUT request like Post.
func (c *Client) Put(path string, body any) *Response { return c.SendJSON(http.MethodPut, path, body) }

// Patch sends a PATCH request like Post.
func (c *Client) Patch(path string, body any) *Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.SendJSON(http.MethodDelete, path, nil) }

// SendJSON sends a request with body as JSON, or without a body when it is nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	if body == nil {
		return c.SendBytes(method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.SendBytes(method, path, "application/json", encoded)
}

// PostFile sends content as the multipart part "file".
func (c *Client) PostFile(path, fileName string, content []byte) *Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", fileName)
	require.NoError(c.server.t, err)
	_, err = part.Write(content)
	require.NoError(c.server.t, err)
	require.NoError(c.server.t, form.Close())
	return c.SendBytes(http.MethodPost, path, form.FormDataContentType(), body.Bytes())
}

// SendBytes sends body unchanged.
func (c *Client) SendBytes(method, path, contentType string, body []byte) *Response {
	t := c.server.t
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(body))
	require.NoError(t, err)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	for name, value := range c.headers {
		request.Header.Set(name, value)
	}
	result, err := c.server.httpServer.Client().Do(request)
	require.NoError(t, err)
	defer result.Body.Close()
	responseBody, err := io.ReadAll(result.Body)
	require.NoError(t, err)

	response := &Response{Status: result.StatusCode, Header: result.Header, Body: responseBody, t: t, request: request}
	response.checkAgainstDocument()
	return response
}
