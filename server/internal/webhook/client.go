// Package webhook posts JSON to the operator's gateways, signed per the Standard Webhooks specification.
package webhook

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strconv"
	"time"

	"github.com/samber/lo"
	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
)

const (
	// requestTimeout leaves time to answer the app, whose request timeout is 15 seconds.
	requestTimeout   = 8 * time.Second
	maxResponseBytes = 64 << 10
)

// Config locates one gateway. The application prefixes the variable names, as in SMS_GATEWAY_URL.
type Config struct {
	URL string `env:"URL"`
	// Secret is base64, optionally prefixed with "whsec_".
	Secret string `env:"SECRET"`
}

// Client signs requests to one gateway and verifies its callbacks.
type Client struct {
	baseURL    *url.URL
	signer     *standardwebhooks.Webhook
	httpClient *http.Client
}

// NewClient validates config and returns its client. Each line of the error starts with URL or SECRET.
func NewClient(config Config) (*Client, error) {
	baseURL, err := url.Parse(config.URL)
	isURLValid := err == nil && baseURL.Host != "" && (baseURL.Scheme == "http" || baseURL.Scheme == "https")
	signer, err := standardwebhooks.NewWebhook(config.Secret)
	isSecretValid := err == nil && config.Secret != ""
	if err := errors.Join(
		lo.Validate(isURLValid, "URL must be an absolute http or https URL"),
		lo.Validate(isSecretValid, "SECRET must be a non-empty base64 value"),
	); err != nil {
		return nil, err
	}
	return &Client{baseURL: baseURL, signer: signer, httpClient: &http.Client{Timeout: requestTimeout}}, nil
}

// PostJSON sends payload to path under the gateway's URL and, unless response is nil, decodes the answer into it.
// A retry of the same message must reuse messageID, on which the gateway deduplicates. Any status but 2xx is an error.
func (c *Client) PostJSON(ctx context.Context, path, messageID string, payload, response any) error {
	body, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode payload for %s: %w", path, err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.baseURL.JoinPath(path).String(), bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("build request for %s: %w", path, err)
	}
	if request.Header, err = c.BuildHeader(messageID, body); err != nil {
		return err
	}
	result, err := c.httpClient.Do(request)
	if err != nil {
		return fmt.Errorf("call gateway: %w", err)
	}
	defer result.Body.Close()
	if result.StatusCode < 200 || result.StatusCode > 299 {
		return fmt.Errorf("gateway answered %s with status %d", path, result.StatusCode)
	}
	if response == nil {
		return nil
	}
	if err := json.NewDecoder(io.LimitReader(result.Body, maxResponseBytes)).Decode(response); err != nil {
		return fmt.Errorf("decode gateway response to %s: %w", path, err)
	}
	return nil
}

// BuildHeader returns the content type and signature headers for body.
// It uses wall time, because receivers check the timestamp against theirs.
func (c *Client) BuildHeader(messageID string, body []byte) (http.Header, error) {
	now := time.Now()
	signature, err := c.signer.Sign(messageID, now, body)
	if err != nil {
		return nil, fmt.Errorf("sign message %s: %w", messageID, err)
	}
	header := http.Header{}
	header.Set("Content-Type", "application/json")
	header.Set(standardwebhooks.HeaderWebhookID, messageID)
	header.Set(standardwebhooks.HeaderWebhookTimestamp, strconv.FormatInt(now.Unix(), 10))
	header.Set(standardwebhooks.HeaderWebhookSignature, signature)
	return header, nil
}

// VerifySignature checks the signature and timestamp of a callback. It does not detect replays.
func (c *Client) VerifySignature(header http.Header, body []byte) error {
	return c.signer.Verify(body, header)
}
