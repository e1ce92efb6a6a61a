package assistant_test

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/aiprovider"
	"zhenhao/server/internal/app"
	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/openapi"
)

const (
	shortTimeout = 50 * time.Millisecond
	longTimeout  = 10 * time.Second
)

// newUserWithProvider returns a consenting user of a server whose real provider clients call handler.
func newUserWithProvider(t *testing.T, timeout time.Duration, handler http.HandlerFunc, options ...apptest.Option) *apptest.Client {
	provider := httptest.NewServer(handler)
	t.Cleanup(provider.Close)
	return newConsentingUser(apptest.NewServer(t, append(options, apptest.WithDependencies(func(dependencies *app.Dependencies) {
		dependencies.ChatModel = aiprovider.NewChatClient(aiprovider.ChatConfig{BaseURL: provider.URL, APIKey: "key", Model: "chat", Timeout: timeout})
		dependencies.Transcriber = aiprovider.NewTranscriptionClient(aiprovider.TranscriptionConfig{BaseURL: provider.URL, Model: "speech", Timeout: timeout})
	}))...))
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

func respondWithContent(content string) http.HandlerFunc {
	encoded, _ := json.Marshal(content)
	return respondWith(http.StatusOK, `{"choices":[{"message":{"role":"assistant","content":`+string(encoded)+`}}]}`)
}

func waitUntilDisconnect(_ http.ResponseWriter, request *http.Request) {
	_, _ = io.Copy(io.Discard, request.Body)
	<-request.Context().Done()
}

type providerFailure struct {
	name         string
	handler      http.HandlerFunc
	timeout      time.Duration
	expectedCode string
}

var transportFailures = []providerFailure{
	{"429", respondWith(http.StatusTooManyRequests, `{"error":{"message":"slow down"}}`), longTimeout, "ai_provider_busy"},
	{"429 from a proxy", respondWith(http.StatusTooManyRequests, `<html></html>`), longTimeout, "ai_provider_busy"},
	{"503", respondWith(http.StatusServiceUnavailable, `unavailable`), longTimeout, "ai_provider_failed"},
	{"timeout", waitUntilDisconnect, shortTimeout, "ai_provider_timeout"},
}

func TestChatFailureCostsNoQuotaAndStoresNothing(t *testing.T) {
	failures := append([]providerFailure{
		{"empty choices", respondWith(http.StatusOK, `{"choices":[]}`), longTimeout, "ai_provider_failed"},
		{"null content", respondWith(http.StatusOK, `{"choices":[{"message":{"content":null}}]}`), longTimeout, "ai_provider_failed"},
		{"error body with status 200", respondWith(http.StatusOK, `{"error":{"message":"no credit"}}`), longTimeout, "ai_provider_failed"},
		{"unfinished reasoning", respondWithContent("<think>first I"), longTimeout, "ai_provider_failed"},
	}, transportFailures...)
	for _, failure := range failures {
		t.Run(failure.name, func(t *testing.T) {
			client := newUserWithProvider(t, failure.timeout, failure.handler)

			sendChat(client, "你好").RequireError(http.StatusServiceUnavailable, failure.expectedCode)

			assert.Equal(t, 20, getStatus(client).RemainingRequests)
			assert.Empty(t, listHistoryTexts(client))
		})
	}
}

func TestTranscriptionFailureCostsNoQuota(t *testing.T) {
	for _, failure := range transportFailures {
		t.Run(failure.name, func(t *testing.T) {
			client := newUserWithProvider(t, failure.timeout, failure.handler)

			sendRecording(client).RequireError(http.StatusServiceUnavailable, failure.expectedCode)

			assert.Equal(t, 20, getStatus(client).RemainingTranscriptions)
		})
	}
}

func TestRecordingWithoutSpeechCostsNoQuota(t *testing.T) {
	client := newUserWithProvider(t, longTimeout, respondWith(http.StatusOK, `{"text":" "}`))

	sendRecording(client).RequireInvalidField("file")

	assert.Equal(t, 20, getStatus(client).RemainingTranscriptions)
}

func TestFailedAttemptsAreBounded(t *testing.T) {
	client := newUserWithProvider(t, longTimeout, respondWith(http.StatusOK, `{"text":""}`), apptest.WithVariable("AI_REQUESTS_PER_DAY", "1"))
	for range 10 {
		sendRecording(client).RequireInvalidField("file")
	}

	sendRecording(client).RequireError(http.StatusTooManyRequests, "ai_attempt_quota_exceeded")
}

func TestOverlongReplyIsCutToOneThousandCharacters(t *testing.T) {
	client := newUserWithProvider(t, longTimeout, respondWithContent(strings.Repeat("𠮷", 1500)))

	reply := apptest.Decode[openapi.AiChatReply](sendChat(client, "你好"))

	assert.Equal(t, strings.Repeat("𠮷", 999)+"…", reply.Text)
}

func TestReasoningIsRemovedFromReply(t *testing.T) {
	client := newUserWithProvider(t, longTimeout, respondWithContent("<think>\nThe user greets me.\n</think>\n\n你好！"))

	assert.Equal(t, "你好！", apptest.Decode[openapi.AiChatReply](sendChat(client, "你好")).Text)
}

func TestPolishThatChangesNumberIsDiscarded(t *testing.T) {
	client := newUserWithProvider(t, longTimeout, respondWithContent("纯棉卫衣，每件 199 元。"))

	sendPolish(client, "卫衣19.9一件").RequireError(http.StatusServiceUnavailable, "ai_polish_changed_numbers")

	assert.Equal(t, 20, getStatus(client).RemainingRequests)
}

func TestChatRequestHasNoUserIdentifier(t *testing.T) {
	bodies := make(chan map[string]any, 1)
	client := newUserWithProvider(t, longTimeout, func(writer http.ResponseWriter, request *http.Request) {
		var body map[string]any
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&body))
		bodies <- body
		respondWithContent("你好！")(writer, request)
	})

	sendChat(client, "你好").RequireSuccess()

	assert.ElementsMatch(t, []string{"model", "messages", "stream"}, lo.Keys(<-bodies))
}

func TestProviderDoesNotReceiveClientFileName(t *testing.T) {
	fileNames := make(chan string, 1)
	client := newUserWithProvider(t, longTimeout, func(writer http.ResponseWriter, request *http.Request) {
		if _, header, err := request.FormFile("file"); assert.NoError(t, err) {
			fileNames <- header.Filename
			respondWith(http.StatusOK, `{"text":"你好"}`)(writer, request)
		}
	})

	sendRecording(client).RequireSuccess()

	require.Equal(t, "recording.m4a", <-fileNames)
}
