package auth

import (
	"errors"
	"net/mail"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const maxEmailByteCount = 254

// ErrInvalidEmail means that a text is not a single, bare e-mail address.
var ErrInvalidEmail = errors.New("email is not a valid address")

// NormalizeEmail returns the form of an address that identifies its account: NFKC (for full-width
// keyboards), without direction marks or surrounding spaces, in lower case.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(removeCharacters(norm.NFKC.String(input), unicode.Cf)))
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || len(email) > maxEmailByteCount {
		return "", ErrInvalidEmail
	}
	_, domain, _ := strings.Cut(email, "@")
	if !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", ErrInvalidEmail
	}
	return email, nil
}

// NormalizeCode removes spaces, hyphens and direction marks, and converts the decimal digits of
// every script to ASCII.
func NormalizeCode(input string) string {
	return strings.Map(convertDigitToASCII, removeCharacters(input, unicode.White_Space, unicode.Dash, unicode.Cf))
}

// convertDigitToASCII relies on Unicode encoding each script's digits as one run from 0 to 9.
func convertDigitToASCII(character rune) rune {
	if !unicode.IsDigit(character) {
		return character
	}
	zero := character
	for unicode.IsDigit(zero - 1) {
		zero--
	}
	return '0' + (character-zero)%10
}

func removeCharacters(text string, categories ...*unicode.RangeTable) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, categories...) {
			return -1
		}
		return character
	}, text)
}
