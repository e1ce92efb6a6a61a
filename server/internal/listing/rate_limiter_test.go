package listing

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/model"
)

func TestGuestsInOneIPv6NetworkShareAKey(t *testing.T) {
	guest := model.Viewer{}

	assert.Equal(t, getClientKey(guest, "2001:db8::1"), getClientKey(guest, "2001:db8::2"))
	assert.NotEqual(t, getClientKey(guest, "2001:db8::1"), getClientKey(guest, "2001:db8:0:1::1"))
}

func TestGuestsWithDifferentIPv4AddressesHaveDifferentKeys(t *testing.T) {
	assert.NotEqual(t, getClientKey(model.Viewer{}, "192.0.2.1"), getClientKey(model.Viewer{}, "192.0.2.2"))
}
