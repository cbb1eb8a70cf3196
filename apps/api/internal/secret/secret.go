// Package secret derives keyed hashes from the server's secret.
package secret

import (
	"crypto/hmac"
	"crypto/sha256"
	"strings"
)

// Key is the value of JWT_SECRET.
type Key []byte

// Hash returns the HMAC-SHA256 of values. Hashes with different purposes are independent.
func (k Key) Hash(purpose string, values ...string) []byte {
	mac := hmac.New(sha256.New, k)
	mac.Write([]byte(purpose + "\x00" + strings.Join(values, "\x00")))
	return mac.Sum(nil)
}
