package translation

import (
	"fmt"
	"strings"
	"unicode/utf8"
)

const (
	// MaxKoreanLength is the number of code points that fit on a card.
	MaxKoreanLength = 300
	// maxGlossLength keeps the gloss from serving as a general-purpose completion.
	maxGlossLength = 2000
)

// Output is an engine's translation. Gloss has one line per line of Korean.
type Output struct {
	Korean          string `json:"korean"`
	Gloss           string `json:"gloss"`
	RecipientHangul string `json:"recipientHangul,omitempty"`
}

// NormalizeOutput returns an engine's output for message in NFC and without blank lines, or
// ErrOutputTooLong, or ErrEngineFailed if the output is unusable.
func NormalizeOutput(message Message, output Output) (Output, error) {
	koreanLines, glossLines := SplitLines(output.Korean), SplitLines(output.Gloss)
	korean, gloss := strings.Join(koreanLines, "\n"), strings.Join(glossLines, "\n")
	koreanLength, glossLength := utf8.RuneCountInString(korean), utf8.RuneCountInString(gloss)

	switch {
	case !ContainsHangul(korean):
		return Output{}, fmt.Errorf("%w: korean contains no Hangul", ErrEngineFailed)
	case koreanLength > MaxKoreanLength:
		return Output{}, fmt.Errorf("%w: korean has %d code points, expected at most %d", ErrOutputTooLong, koreanLength, MaxKoreanLength)
	case len(glossLines) != len(koreanLines):
		return Output{}, fmt.Errorf("%w: gloss has %d lines, expected %d", ErrEngineFailed, len(glossLines), len(koreanLines))
	case glossLength > maxGlossLength:
		return Output{}, fmt.Errorf("%w: gloss has %d code points, expected at most %d", ErrEngineFailed, glossLength, maxGlossLength)
	}
	return Output{
		Korean:          korean,
		Gloss:           gloss,
		RecipientHangul: normalizeSuggestion(message.Recipient, output.RecipientHangul),
	}, nil
}

// SplitLines returns the non-blank lines of text, each trimmed and in NFC.
func SplitLines(text string) []string {
	var lines []string
	for line := range strings.Lines(text) {
		if strings.ContainsFunc(line, isVisible) {
			lines = append(lines, normalizeText(line))
		}
	}
	return lines
}

// normalizeSuggestion returns "" unless suggestion is a Hangul spelling that recipient needs.
func normalizeSuggestion(recipient, suggestion string) string {
	if recipient == "" || ContainsHangul(recipient) {
		return ""
	}
	suggestion = strings.Join(SplitLines(suggestion), " ")
	if !ContainsHangul(suggestion) || utf8.RuneCountInString(suggestion) > maxRecipientLength {
		return ""
	}
	return suggestion
}
