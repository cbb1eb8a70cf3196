package auth_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttobak/api/internal/auth"
)

func TestNormalizeEmailAcceptsAddressAsTyped(t *testing.T) {
	expectedByInput := map[string]string{
		" Fan@Example.com\n": "fan@example.com",
		"ｆａｎ＠ｅｘａｍｐｌｅ．ｃｏｍ\u3000":        "fan@example.com",
		"\u200ffan@example.com \u200e": "fan@example.com",
		"o'neil+kpop@mail.example.org": "o'neil+kpop@mail.example.org",
	}

	for input, expected := range expectedByInput {
		actual, err := auth.NormalizeEmail(input)

		require.NoError(t, err, input)
		assert.Equal(t, expected, actual)
	}
}

func TestNormalizeEmailRefusesAnythingButOneBareAddress(t *testing.T) {
	inputs := []string{
		"", "fan", "fan@", "fan@example", "fan@example.", "fan@example,com", "f an@example.com", "fan@[192.0.2.1]",
		"Fan <fan@example.com>", "a@example.com, b@example.com", "fan@example.com\r\nBcc: b@example.com",
		"f\x00an@example.com", strings.Repeat("a", 243) + "@example.com",
	}

	for _, input := range inputs {
		_, err := auth.NormalizeEmail(input)

		assert.ErrorIs(t, err, auth.ErrInvalidEmail, input)
	}
}

func TestNormalizeCodeAcceptsCodeAsTyped(t *testing.T) {
	inputs := []string{"012789", " 012 789\n", "012-789", "０１２７８９", "\u200f٠١٢٧٨٩", "۰۱۲۷۸۹", "०१२७८९", "০১২৭৮৯", "๐๑๒๗๘๙", "𝟘𝟙𝟚𝟟𝟠𝟡"}

	for _, input := range inputs {
		assert.Equal(t, "012789", auth.NormalizeCode(input), input)
	}
}
