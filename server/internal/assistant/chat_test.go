package assistant_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/aiprovider"
	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/assistant"
	"zhenhao/server/internal/openapi"
)

func newConsentingUser(server *apptest.Server) *apptest.Client {
	client := server.NewUser()
	client.Post("/me/ai-consent", nil).RequireSuccess()
	return client
}

func sendChat(client *apptest.Client, text string) *apptest.Response {
	return client.Post("/ai/chat", apptest.JSON{"text": text})
}

func sendPolish(client *apptest.Client, text string) *apptest.Response {
	return client.Post("/ai/polish", apptest.JSON{"text": text})
}

func sendRecording(client *apptest.Client) *apptest.Response {
	return client.PostFile("/ai/transcribe", "my-note.m4a", []byte("\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00isommp42"))
}

func getStatus(client *apptest.Client) openapi.AiStatus {
	return apptest.Decode[openapi.AiStatus](client.Get("/ai/status"))
}

func listHistoryTexts(client *apptest.Client) []string {
	page := apptest.Decode[openapi.AiMessagePage](client.Get("/ai/messages"))
	return lo.Map(page.Items, func(message openapi.AiMessage, _ int) string { return message.Text })
}

func TestChatStoresExchangeNewestFirst(t *testing.T) {
	client := newConsentingUser(apptest.NewServer(t))

	reply := apptest.Decode[openapi.AiChatReply](sendChat(client, " 你好 "))

	assert.Equal(t, []string{reply.Text, "你好"}, listHistoryTexts(client))
}

func TestHistoryIsPrivate(t *testing.T) {
	server := apptest.NewServer(t)

	sendChat(newConsentingUser(server), "你好").RequireSuccess()

	assert.Empty(t, listHistoryTexts(newConsentingUser(server)))
}

func TestProviderReceivesOnlyPromptRecentTurnsAndQuestion(t *testing.T) {
	server := apptest.NewServer(t)
	client := newConsentingUser(server)
	var turns []aiprovider.Message
	for index := range 6 {
		question := fmt.Sprintf("问题%d", index)
		reply := apptest.Decode[openapi.AiChatReply](sendChat(client, question))
		turns = append(turns, aiprovider.Message{Role: aiprovider.RoleUser, Text: question}, aiprovider.Message{Role: aiprovider.RoleAssistant, Text: reply.Text})
	}

	sendChat(client, "最后一问").RequireSuccess()

	expected := append([]aiprovider.Message{{Role: aiprovider.RoleSystem, Text: assistant.ChatPrompt}}, turns[2:]...)
	expected = append(expected, aiprovider.Message{Role: aiprovider.RoleUser, Text: "最后一问"})
	assert.Equal(t, expected, server.ChatModel.GetRequests()[6])
}

func TestInvalidQuestionCostsNoQuota(t *testing.T) {
	client := newConsentingUser(apptest.NewServer(t))

	sendChat(client, "  ").RequireInvalidField("text")
	sendChat(client, strings.Repeat("字", 1001)).RequireInvalidField("text")

	assert.Equal(t, 20, getStatus(client).RemainingRequests)
}

func TestFortySimultaneousRequestsYieldTwentyReplies(t *testing.T) {
	server := apptest.NewServer(t)
	client := newConsentingUser(server)

	responses := apptest.SendConcurrently(40, func(int) *apptest.Response { return sendChat(client, "你好") })

	assert.Equal(t, map[int]int{http.StatusOK: 20, http.StatusTooManyRequests: 20}, apptest.CountStatuses(responses))
	assert.Len(t, server.ChatModel.GetRequests(), 20)
}

func TestQuotaResetsAtLocalMidnight(t *testing.T) {
	server := apptest.NewServer(t, apptest.WithVariable("AI_REQUESTS_PER_DAY", "1"))
	client := newConsentingUser(server)
	sendChat(client, "你好").RequireSuccess()
	midnight := time.Date(2027, time.March, 2, 0, 0, 0, 0, server.Town.TimeZone)
	require.True(t, midnight.Equal(getStatus(client).ResetsAt))

	server.Clock.Advance(server.Clock.Until(midnight) - time.Second)
	sendChat(client, "你好").RequireError(http.StatusTooManyRequests, "ai_quota_exceeded")

	server.Clock.Advance(time.Second)
	sendChat(client, "你好").RequireSuccess()
}

func TestClearingHistoryKeepsQuota(t *testing.T) {
	client := newConsentingUser(apptest.NewServer(t))
	sendChat(client, "你好").RequireSuccess()

	client.Delete("/ai/messages").RequireSuccess()

	assert.Empty(t, listHistoryTexts(client))
	assert.Equal(t, 19, getStatus(client).RemainingRequests)
}

func TestPolishSharesQuotaButNotHistory(t *testing.T) {
	client := newConsentingUser(apptest.NewServer(t))

	sendPolish(client, "卫衣100件").RequireSuccess()

	assert.Equal(t, 19, getStatus(client).RemainingRequests)
	assert.Empty(t, listHistoryTexts(client))
}

func TestSpokenQuestionCostsOneRequest(t *testing.T) {
	client := newConsentingUser(apptest.NewServer(t))

	sendChat(client, apptest.Decode[openapi.AiText](sendRecording(client)).Text).RequireSuccess()

	status := getStatus(client)
	assert.Equal(t, 19, status.RemainingRequests)
	assert.Equal(t, 19, status.RemainingTranscriptions)
}

func TestTranscriptionStopsWithRequests(t *testing.T) {
	client := newConsentingUser(apptest.NewServer(t, apptest.WithVariable("AI_REQUESTS_PER_DAY", "1")))
	sendChat(client, "你好").RequireSuccess()

	sendRecording(client).RequireError(http.StatusTooManyRequests, "ai_quota_exceeded")
}

func TestTranscriptionHasOwnQuota(t *testing.T) {
	client := newConsentingUser(apptest.NewServer(t, apptest.WithVariable("AI_REQUESTS_PER_DAY", "1")))
	sendRecording(client).RequireSuccess()

	sendRecording(client).RequireError(http.StatusTooManyRequests, "ai_transcription_quota_exceeded")
	sendChat(client, "你好").RequireSuccess()
}

func TestUnusableAudioDoesNotReachProvider(t *testing.T) {
	server := apptest.NewServer(t)
	client := newConsentingUser(server).WithHeader("Accept-Language", "en")

	assert.Contains(t, client.PostFile("/ai/transcribe", "note.m4a", []byte("not audio")).RequireInvalidField("file"), "M4A")
	assert.Contains(t, client.PostFile("/ai/transcribe", "note.m4a", make([]byte, 3<<20)).RequireInvalidField("file"), "2 MB")

	assert.Zero(t, server.Transcriber.GetRequestCount())
}
