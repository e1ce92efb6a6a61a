package assistant

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestKeepsNumbers(t *testing.T) {
	cases := []struct {
		name, original, rewritten string
		expected                  bool
	}{
		{"reordered", "100件起订 19.9元", "单价 19.9 元，100 件起订。", true},
		{"no numbers", "纯棉卫衣", "纯棉卫衣，柔软透气。", true},
		{"full-width digits", "１００件", "100 件", true},
		{"thousands separator added", "1280元", "1,280 元", true},
		{"thousands separator removed", "1,280元", "1280 元", true},
		{"comma-separated sizes", "90,100,110码", "尺码 90、100、110", true},
		{"changed price", "19.9元", "199 元", false},
		{"number extended", "100件", "1000 件", false},
		{"dropped phone number", "电话13800000001", "欢迎来电", false},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, keepsNumbers(testCase.original, testCase.rewritten))
		})
	}
}
