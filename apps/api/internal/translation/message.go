package translation

import (
	"errors"
	"fmt"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

const (
	maxSourceLength    = 500
	maxRecipientLength = 40
)

// ErrInvalidText means that a message is blank, too long or holds NUL.
var ErrInvalidText = errors.New("invalid text")

// Message is what a fan asks to have translated. Only SourceLang and SourceText are required.
type Message struct {
	SourceLang     string `json:"sourceLang"`
	SourceText     string `json:"sourceText"`
	Recipient      string `json:"recipient,omitempty"`
	AddressTerm    string `json:"addressTerm,omitempty"`
	Occasion       string `json:"occasion,omitempty"`
	ToneAdjustment string `json:"toneAdjustment,omitempty"`
}

// NormalizeMessage returns message with its texts trimmed and in NFC, or ErrInvalidText.
func NormalizeMessage(message Message) (Message, error) {
	message.SourceText = normalizeText(message.SourceText)
	message.Recipient = normalizeText(message.Recipient)
	if !strings.ContainsFunc(message.SourceText, isVisible) {
		return Message{}, fmt.Errorf("%w: sourceText is blank", ErrInvalidText)
	}
	if err := validateText("sourceText", message.SourceText, maxSourceLength); err != nil {
		return Message{}, err
	}
	if err := validateText("recipient", message.Recipient, maxRecipientLength); err != nil {
		return Message{}, err
	}
	return message, nil
}

// ContainsHangul reports whether text has a Hangul syllable or letter.
func ContainsHangul(text string) bool {
	return strings.ContainsFunc(text, func(character rune) bool { return unicode.Is(unicode.Hangul, character) })
}

func validateText(name, text string, maxLength int) error {
	if strings.ContainsRune(text, 0) {
		return fmt.Errorf("%w: %s contains NUL", ErrInvalidText, name)
	}
	if length := utf8.RuneCountInString(text); length > maxLength {
		return fmt.Errorf("%w: %s has %d code points, expected at most %d", ErrInvalidText, name, length, maxLength)
	}
	return nil
}

func normalizeText(text string) string {
	return strings.TrimSpace(norm.NFC.String(text))
}

func isVisible(character rune) bool {
	return !unicode.In(character, unicode.White_Space, unicode.Cc, unicode.Cf)
}
