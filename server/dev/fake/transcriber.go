package fake

import (
	"context"
	"sync/atomic"

	"zhenhao/server/internal/aiprovider"
)

// Transcript is the text that Transcriber returns for every recording.
const Transcript = "纯棉儿童卫衣，90到140码，100件起订"

// Transcriber is a deterministic aiprovider.Transcriber that counts its requests.
type Transcriber struct {
	requestCount atomic.Int64
}

// NewTranscriber returns a Transcriber without requests.
func NewTranscriber() *Transcriber { return &Transcriber{} }

// TranscribeAudio implements aiprovider.Transcriber.
func (t *Transcriber) TranscribeAudio(context.Context, aiprovider.Audio) (string, error) {
	t.requestCount.Add(1)
	return Transcript, nil
}

// GetRequestCount returns the number of recordings received so far.
func (t *Transcriber) GetRequestCount() int { return int(t.requestCount.Load()) }
