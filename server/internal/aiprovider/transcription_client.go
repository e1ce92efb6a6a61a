package aiprovider

import (
	"bytes"
	"context"
	"strings"
	"time"

	"github.com/sashabaranov/go-openai"
)

// scriptPrompt steers Whisper-style models, which imitate the prompt's script, to Simplified Chinese.
const scriptPrompt = "以下内容如为中文，请使用简体中文。"

// TranscriptionConfig locates a transcription API. An empty BaseURL disables voice input.
type TranscriptionConfig struct {
	BaseURL string `env:"AI_TRANSCRIPTION_BASE_URL"`
	APIKey  string `env:"AI_TRANSCRIPTION_API_KEY"`
	Model   string `env:"AI_TRANSCRIPTION_MODEL"`
	// Timeout must leave time for the upload within the app's request timeout of 15 seconds.
	Timeout time.Duration `env:"AI_TRANSCRIPTION_TIMEOUT" envDefault:"10s"`
}

// TranscriptionClient is a Transcriber backed by POST {BaseURL}/audio/transcriptions.
type TranscriptionClient struct {
	client *openai.Client
	config TranscriptionConfig
}

// NewTranscriptionClient returns a client for the API in config.
func NewTranscriptionClient(config TranscriptionConfig) *TranscriptionClient {
	return &TranscriptionClient{client: newOpenAIClient(config.BaseURL, config.APIKey), config: config}
}

// TranscribeAudio implements Transcriber.
func (c *TranscriptionClient) TranscribeAudio(ctx context.Context, audio Audio) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, c.config.Timeout)
	defer cancel()

	response, err := c.client.CreateTranscription(ctx, openai.AudioRequest{
		Model:    c.config.Model,
		FilePath: audio.FileName,
		Reader:   bytes.NewReader(audio.Data),
		Prompt:   scriptPrompt,
	})
	if err != nil {
		return "", classifyError(err)
	}
	// Given silence, such models tend to repeat the prompt.
	return strings.TrimSpace(strings.ReplaceAll(response.Text, scriptPrompt, "")), nil
}
