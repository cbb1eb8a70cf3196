// Package chat translates through an OpenAI-compatible chat-completions endpoint.
package chat

import (
	"context"
	_ "embed"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/sashabaranov/go-openai"

	"ttobak/api/internal/config"
	"ttobak/api/internal/translation"
)

// maxOutputTokens caps the cost of one call. It leaves room for a gloss in a script that takes
// several tokens per character.
const maxOutputTokens = 4096

// PolitePrompt is the system prompt of the ai mode.
//
//go:embed prompts/polite.txt
var PolitePrompt string

// LiteralPrompt is the system prompt of the plain mode.
//
//go:embed prompts/literal.txt
var LiteralPrompt string

// Engine implements translation.Engine. It does not retry.
type Engine struct {
	client       *openai.Client
	settings     config.AI
	systemPrompt string
}

// NewEngine returns an engine that sends systemPrompt with every message.
func NewEngine(httpClient *http.Client, settings config.AI, systemPrompt string) *Engine {
	clientConfig := openai.DefaultConfig(settings.APIKey)
	clientConfig.BaseURL = settings.BaseURL
	clientConfig.HTTPClient = httpClient
	return &Engine{client: openai.NewClientWithConfig(clientConfig), settings: settings, systemPrompt: systemPrompt}
}

// Translate implements translation.Engine.
func (e *Engine) Translate(ctx context.Context, message translation.Message) (translation.Output, error) {
	request, err := e.buildRequest(message)
	if err != nil {
		return translation.Output{}, err
	}
	response, err := e.client.CreateChatCompletion(ctx, request)
	if err != nil {
		return translation.Output{}, redactError(err)
	}
	if len(response.Choices) == 0 {
		return translation.Output{}, errors.New("chat completion has no choices")
	}
	return parseChoice(response.Choices[0])
}

// buildRequest sends the fan's text as JSON in the user turn, never as part of the system prompt.
func (e *Engine) buildRequest(message translation.Message) (openai.ChatCompletionRequest, error) {
	var messageJSON strings.Builder
	encoder := json.NewEncoder(&messageJSON)
	encoder.SetEscapeHTML(false) // The model should read "<3" and "&TEAM" as the fan typed them.
	if err := encoder.Encode(message); err != nil {
		return openai.ChatCompletionRequest{}, fmt.Errorf("encode message: %w", err)
	}
	request := openai.ChatCompletionRequest{
		Model: e.settings.Model,
		Messages: []openai.ChatCompletionMessage{
			{Role: openai.ChatMessageRoleSystem, Content: e.systemPrompt},
			{Role: openai.ChatMessageRoleUser, Content: messageJSON.String()},
		},
		// More providers accept json_object than json_schema.
		ResponseFormat: &openai.ChatCompletionResponseFormat{Type: openai.ChatCompletionResponseFormatTypeJSONObject},
	}
	if e.settings.TokenLimitField == config.FieldMaxTokens {
		request.MaxTokens = maxOutputTokens
	} else {
		request.MaxCompletionTokens = maxOutputTokens
	}
	return request, nil
}

func parseChoice(choice openai.ChatCompletionChoice) (translation.Output, error) {
	if choice.Message.Refusal != "" || choice.FinishReason == openai.FinishReasonContentFilter {
		return translation.Output{}, translation.ErrEngineRefused
	}
	if choice.FinishReason != openai.FinishReasonStop {
		return translation.Output{}, fmt.Errorf("chat completion has finish_reason=%q, expected stop", choice.FinishReason)
	}
	var reply struct {
		translation.Output
		IsRefused bool `json:"refused"`
	}
	if err := json.Unmarshal([]byte(choice.Message.Content), &reply); err != nil {
		return translation.Output{}, fmt.Errorf("decode chat completion content: %w", err)
	}
	if reply.IsRefused {
		return translation.Output{}, translation.ErrEngineRefused
	}
	return reply.Output, nil
}

// redactError keeps only the status of an error response, whose body can quote the message.
func redactError(err error) error {
	if requestError, isRequestError := errors.AsType[*openai.RequestError](err); isRequestError {
		return fmt.Errorf("chat endpoint returned status %d", requestError.HTTPStatusCode)
	}
	if apiError, isAPIError := errors.AsType[*openai.APIError](err); isAPIError {
		return fmt.Errorf("chat endpoint returned status %d, code=%v", apiError.HTTPStatusCode, apiError.Code)
	}
	return fmt.Errorf("call chat endpoint: %w", err)
}
