package aiprovider

import (
	"context"
	"errors"
	"regexp"
	"strings"
	"time"

	"github.com/sashabaranov/go-openai"
)

// reasoningPattern matches a reasoning block, including one that the provider truncated
// and one whose opening tag was part of the provider's prompt template.
var reasoningPattern = regexp.MustCompile(`(?s)^.*</think>|<think>.*$`)

// ChatConfig locates a chat completions API. An empty BaseURL disables the assistant.
type ChatConfig struct {
	BaseURL string `env:"AI_CHAT_BASE_URL"`
	APIKey  string `env:"AI_CHAT_API_KEY"`
	Model   string `env:"AI_CHAT_MODEL"`
	// Timeout must stay below the app's request timeout of 15 seconds.
	Timeout time.Duration `env:"AI_CHAT_TIMEOUT" envDefault:"13s"`
}

// ChatClient is a ChatModel backed by POST {BaseURL}/chat/completions.
type ChatClient struct {
	client *openai.Client
	config ChatConfig
}

// NewChatClient returns a client for the API in config.
func NewChatClient(config ChatConfig) *ChatClient {
	return &ChatClient{client: newOpenAIClient(config.BaseURL, config.APIKey), config: config}
}

// CompleteChat implements ChatModel.
func (c *ChatClient) CompleteChat(ctx context.Context, messages []Message) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, c.config.Timeout)
	defer cancel()

	request := openai.ChatCompletionRequest{Model: c.config.Model}
	for _, message := range messages {
		request.Messages = append(request.Messages, openai.ChatCompletionMessage{Role: string(message.Role), Content: message.Text})
	}
	response, err := c.client.CreateChatCompletion(ctx, request)
	if err != nil {
		return "", classifyError(err)
	}
	if len(response.Choices) == 0 {
		return "", errors.New("chat completion has no choices")
	}
	reply := strings.TrimSpace(reasoningPattern.ReplaceAllString(response.Choices[0].Message.Content, ""))
	if reply == "" {
		return "", errors.New("chat completion has empty content")
	}
	return reply, nil
}
