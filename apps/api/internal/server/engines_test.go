package server_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ttobak/api/internal/config"
	"ttobak/api/internal/server"
	"ttobak/api/internal/translation"
	"ttobak/api/internal/translation/chat"
	"ttobak/api/internal/translation/libretranslate"
)

func TestPlainModeUsesLibreTranslateOnlyWhenConfigured(t *testing.T) {
	expectedByURL := map[string]translation.Engine{"": &chat.Engine{}, "https://plain.example.com": &libretranslate.Engine{}}

	for address, expected := range expectedByURL {
		engines := server.NewChatEngines(config.AI{})

		server.ApplyPlainTranslator(engines, config.PlainTranslator{URL: address})

		assert.IsType(t, expected, engines[translation.ModePlain])
	}
}
