package fake

import (
	"context"
	"strings"
	"sync"

	"zhenhao/server/internal/aiprovider"
	"zhenhao/server/internal/assistant"
)

// maxRecordedRequestCount keeps the fake from inflating the memory that a benchmark measures.
const maxRecordedRequestCount = 100

// cannedReplies maps a keyword of the question to a reply. The first match wins.
var cannedReplies = []struct{ keyword, reply string }{
	{"招工", "可以这样写：\n\n急招平车工 5 名，做童装卫衣，货源稳定。计件工资，月结不拖欠，包吃住。有一年以上经验优先，欢迎到厂看货试工。\n\n发布前记得补上工资范围和厂址。"},
	{"租房", "签约前先确认三件事：\n\n1. 看房产证和房东身份证，确认是本人出租。\n2. 水电单价、押金和退租条件写进合同。\n3. 入住当天给房间和水电表拍照。\n\n没看到房子之前，不要转定金。"},
	{"job", "Here is a draft:\n\nHiring 5 sewing machinists for children's hoodies. Steady work, piece rates paid monthly, meals and a room included.\n\nAdd the pay range and the address before you post it."},
}

// ChatModel is a deterministic aiprovider.ChatModel that records its requests.
type ChatModel struct {
	mutex    sync.Mutex
	requests [][]aiprovider.Message
}

// NewChatModel returns a ChatModel without requests.
func NewChatModel() *ChatModel { return &ChatModel{} }

// CompleteChat implements aiprovider.ChatModel.
func (m *ChatModel) CompleteChat(_ context.Context, messages []aiprovider.Message) (string, error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if len(m.requests) < maxRecordedRequestCount {
		m.requests = append(m.requests, messages)
	}

	text := messages[len(messages)-1].Text
	if messages[0].Text == assistant.PolishPrompt {
		return polishText(text), nil
	}
	for _, canned := range cannedReplies {
		if strings.Contains(text, canned.keyword) {
			return canned.reply, nil
		}
	}
	return "这是开发环境的示例回答。你的问题是：" + text, nil
}

// GetRequests returns the first conversations received, oldest first.
func (m *ChatModel) GetRequests() [][]aiprovider.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return append([][]aiprovider.Message(nil), m.requests...)
}

func polishText(text string) string {
	return strings.TrimRight(text, "。.") + "。欢迎来电咨询。"
}
