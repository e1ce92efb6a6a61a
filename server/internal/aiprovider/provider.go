// Package aiprovider talks to OpenAI-compatible chat and transcription services.
package aiprovider

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/sashabaranov/go-openai"
)

// Failures that callers report differently from any other.
var (
	ErrRateLimited = errors.New("provider rate limit reached")
	ErrTimeout     = errors.New("provider timed out")
)

// Role is the author of a Message.
type Role string

// The roles of the chat completions API.
const (
	RoleSystem    Role = openai.ChatMessageRoleSystem
	RoleUser      Role = openai.ChatMessageRoleUser
	RoleAssistant Role = openai.ChatMessageRoleAssistant
)

// Message is one turn of a conversation.
type Message struct {
	Role Role
	Text string
}

// Audio is a recording. Providers detect the format from the extension of FileName.
type Audio struct {
	FileName string
	Data     []byte
}

// ChatModel continues a conversation.
type ChatModel interface {
	// CompleteChat returns a non-empty reply to messages.
	CompleteChat(ctx context.Context, messages []Message) (string, error)
}

// Transcriber converts speech to text.
type Transcriber interface {
	// TranscribeAudio returns the empty string when audio contains no speech.
	TranscribeAudio(ctx context.Context, audio Audio) (string, error)
}

func newOpenAIClient(baseURL, apiKey string) *openai.Client {
	config := openai.DefaultConfig(apiKey)
	config.BaseURL = baseURL
	return openai.NewClientWithConfig(config)
}

// classifyError maps a go-openai error to ErrTimeout, ErrRateLimited or a generic failure.
// It omits the response body, which may quote the user's text and would reach the log.
func classifyError(err error) error {
	if errors.Is(err, context.DeadlineExceeded) {
		return ErrTimeout
	}
	switch status := getHTTPStatus(err); status {
	case 0:
		return fmt.Errorf("call provider: %w", err)
	case http.StatusTooManyRequests:
		return ErrRateLimited
	default:
		return fmt.Errorf("provider responded with status %d", status)
	}
}

func getHTTPStatus(err error) int {
	if requestError, ok := errors.AsType[*openai.RequestError](err); ok {
		return requestError.HTTPStatusCode
	}
	if apiError, ok := errors.AsType[*openai.APIError](err); ok {
		return apiError.HTTPStatusCode
	}
	return 0
}
