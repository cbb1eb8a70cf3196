// Package libretranslate translates literally through a LibreTranslate server.
package libretranslate

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"

	"ttobak/api/internal/config"
	"ttobak/api/internal/translation"
)

const koreanCode = "ko"

// Engine implements translation.Engine.
type Engine struct {
	HTTPClient *http.Client
	Settings   config.PlainTranslator
}

type translateRequest struct {
	Lines  []string `json:"q"`
	Source string   `json:"source"`
	Target string   `json:"target"`
	Format string   `json:"format"`
	APIKey string   `json:"api_key,omitempty"`
}

// Translate translates each line into Korean, then back for the gloss.
func (e *Engine) Translate(ctx context.Context, message translation.Message) (translation.Output, error) {
	sourceCode := getLanguageCode(message.SourceLang)
	koreanLines, err := e.translateLines(ctx, translation.SplitLines(message.SourceText), sourceCode, koreanCode)
	if err != nil {
		return translation.Output{}, err
	}
	glossLines, err := e.translateLines(ctx, koreanLines, koreanCode, sourceCode)
	if err != nil {
		return translation.Output{}, err
	}
	return translation.Output{Korean: strings.Join(koreanLines, "\n"), Gloss: strings.Join(glossLines, "\n")}, nil
}

func (e *Engine) translateLines(ctx context.Context, lines []string, source, target string) ([]string, error) {
	body, err := json.Marshal(translateRequest{Lines: lines, Source: source, Target: target, Format: "text", APIKey: e.Settings.APIKey})
	if err != nil {
		return nil, fmt.Errorf("encode LibreTranslate request: %w", err)
	}
	endpoint := strings.TrimRight(e.Settings.URL, "/") + "/translate"
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, bytes.NewReader(body))
	if err != nil {
		return nil, fmt.Errorf("create LibreTranslate request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")

	response, err := e.HTTPClient.Do(request)
	if err != nil {
		return nil, fmt.Errorf("call LibreTranslate: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("LibreTranslate returned status %d: source=%s target=%s", response.StatusCode, source, target)
	}

	var reply struct {
		Lines []string `json:"translatedText"`
	}
	if err := json.NewDecoder(response.Body).Decode(&reply); err != nil {
		return nil, fmt.Errorf("decode LibreTranslate response: %w", err)
	}
	if len(reply.Lines) != len(lines) {
		return nil, fmt.Errorf("LibreTranslate returned %d lines, expected %d", len(reply.Lines), len(lines))
	}
	return reply.Lines, nil
}

// getLanguageCode returns LibreTranslate's code for a BCP 47 tag. Only Filipino differs.
func getLanguageCode(tag string) string {
	if tag == "fil" {
		return "tl"
	}
	return tag
}
