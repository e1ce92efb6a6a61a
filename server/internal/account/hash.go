package account

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"strings"

	"zhenhao/server/internal/quota"
)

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
	return s.hashValues("ip", quota.GetSubscriberNetwork(clientIP))
}
