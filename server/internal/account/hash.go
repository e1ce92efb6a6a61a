package account

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"net/netip"
	"strings"
)

// ipv6SubscriberPrefixBits is the prefix that one IPv6 subscriber controls entirely.
const ipv6SubscriberPrefixBits = 64

// hashValues returns a keyed hash. An unkeyed hash of a phone number or a code could be reversed by enumeration.
func (s *Service) hashValues(values ...string) string {
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write([]byte(strings.Join(values, "\n")))
	return hex.EncodeToString(mac.Sum(nil))
}

func (s *Service) hashPhone(phone string) string { return s.hashValues("phone", phone) }

func (s *Service) hashCode(purpose codePurpose, phone, code string) string {
	return s.hashValues("code", string(purpose), phone, code)
}

func (s *Service) hashClientIP(clientIP string) string {
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		clientIP = netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
	}
	return s.hashValues("ip", clientIP)
}
