package server

import (
	"net/http"

	"ttobak/api/internal/config"
	"ttobak/api/internal/translation"
	"ttobak/api/internal/translation/chat"
	"ttobak/api/internal/translation/libretranslate"
)

// maxIdleEngineConnections replaces net/http's default of 2 per host, with which most concurrent
// translations would open a new TLS connection.
const maxIdleEngineConnections = 256

// NewChatEngines returns engines that serve both modes from one chat-completions endpoint.
func NewChatEngines(settings config.AI) translation.Engines {
	httpClient := newEngineClient()
	return translation.Engines{
		translation.ModeAI:    chat.NewEngine(httpClient, settings, chat.PolitePrompt),
		translation.ModePlain: chat.NewEngine(httpClient, settings, chat.LiteralPrompt),
	}
}

// ApplyPlainTranslator makes LibreTranslate the plain engine if settings has its address.
func ApplyPlainTranslator(engines translation.Engines, settings config.PlainTranslator) {
	if settings.URL != "" {
		engines[translation.ModePlain] = &libretranslate.Engine{HTTPClient: newEngineClient(), Settings: settings}
	}
}

// newEngineClient sets no timeout: each call's context carries ENGINE_TIMEOUT.
func newEngineClient() *http.Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConns = maxIdleEngineConnections
	transport.MaxIdleConnsPerHost = maxIdleEngineConnections
	return &http.Client{Transport: transport}
}
