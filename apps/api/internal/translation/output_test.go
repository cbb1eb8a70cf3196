package translation_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"ttobak/api/internal/translation"
)

func TestNormalizeOutputComposesAndTrimsLines(t *testing.T) {
	output := translation.Output{Korean: norm.NFD.String(" 감사해요.\r\n\r\n사랑해요. \n"), Gloss: "Thank you.\nI love you."}

	actual, err := translation.NormalizeOutput(translation.Message{}, output)

	require.NoError(t, err)
	assert.Equal(t, "감사해요.\n사랑해요.", actual.Korean)
}

func TestNormalizeOutputChecksReply(t *testing.T) {
	cases := map[string]struct {
		korean, gloss string
		expected      error
	}{
		"300 decomposed syllables": {norm.NFD.String(strings.Repeat("한", 300)), "Gloss", nil},
		"301 syllables":            {strings.Repeat("한", 301), "Gloss", translation.ErrOutputTooLong},
		"no Hangul":                {"Thank you", "Gloss", translation.ErrEngineFailed},
		"blank gloss":              {"감사해요", " ", translation.ErrEngineFailed},
		"unequal line counts":      {"감사해요\n사랑해요", "Gloss", translation.ErrEngineFailed},
		"oversized gloss":          {"감사해요", strings.Repeat("a", 2001), translation.ErrEngineFailed},
	}

	for name, testCase := range cases {
		_, err := translation.NormalizeOutput(translation.Message{}, translation.Output{Korean: testCase.korean, Gloss: testCase.gloss})

		assert.ErrorIs(t, err, testCase.expected, name)
	}
}

func TestNormalizeOutputKeepsOnlyUsefulNameSuggestion(t *testing.T) {
	cases := map[string]struct{ recipient, suggestion, expected string }{
		"Latin recipient":      {"Jimin", " 지민\n", "지민"},
		"no recipient":         {"", "지민", ""},
		"Hangul recipient":     {"지민", "지민", ""},
		"Latin suggestion":     {"Jimin", "Jimin", ""},
		"oversized suggestion": {"Jimin", strings.Repeat("민", 41), ""},
	}

	for name, testCase := range cases {
		output := translation.Output{Korean: "감사해요", Gloss: "Thank you", RecipientHangul: testCase.suggestion}

		actual, err := translation.NormalizeOutput(translation.Message{Recipient: testCase.recipient}, output)

		require.NoError(t, err, name)
		assert.Equal(t, testCase.expected, actual.RecipientHangul, name)
	}
}
