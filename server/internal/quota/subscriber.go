package quota

import "net/netip"

// ipv6SubscriberPrefixBits is the length of the prefix that one IPv6 subscriber controls entirely.
const ipv6SubscriberPrefixBits = 64

// GetSubscriberNetwork returns the subject of a per-address limit: an IPv6 clientIP's prefix, or else clientIP itself.
func GetSubscriberNetwork(clientIP string) string {
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
	}
	return clientIP
}
