package integration

import (
	"context"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/unicode/norm"

	"ttobak/api/dev/fakes"
	"ttobak/api/internal/httpapi/contract"
	"ttobak/api/internal/translation"
)

func TestTranslateReturnsPoliteKoreanWithGloss(t *testing.T) {
	guest := startServer(t).newGuest()

	actual := decodeBody[contract.TranslateResponse](guest.translateMessage())

	assert.Equal(t, "생일 진심으로 축하드려요!\n좋은 음악 들려주셔서 항상 감사해요.\n늘 건강하세요.", actual.Korean)
	assert.Len(t, strings.Split(actual.Gloss, "\n"), 3)
	assert.Equal(t, contract.EngineAi, actual.Engine)
}

func TestTranslateReturnsQuotaAfterCounting(t *testing.T) {
	guest := startServer(t).newGuest()

	actual := decodeBody[contract.TranslateResponse](guest.translateMessage())

	assert.Equal(t, 1, actual.Quota.Used)
	assert.Equal(t, guest.getQuota(), actual.Quota)
}

func TestTranslatePassesNormalizedMessageToEngine(t *testing.T) {
	env := newEnvironment(t)
	messages := make(chan translation.Message, 1)
	env.setEngine(func(ctx context.Context, message translation.Message) (translation.Output, error) {
		messages <- message
		return fakes.TranslatePolitely(ctx, message)
	})

	env.startInstance().newGuest().postTranslation(fields{
		"sourceLang": "pt-BR", "sourceText": " Parabe\u0301ns \n", "recipient": " Jimin ",
		"addressTerm": "oppa", "occasion": "birthday", "toneAdjustment": "warmer",
	}, nil).requireSuccess()

	expected := translation.Message{
		SourceLang: "pt-BR", SourceText: "Parabéns", Recipient: "Jimin",
		AddressTerm: "oppa", Occasion: "birthday", ToneAdjustment: "warmer",
	}
	assert.Equal(t, expected, receiveValue(t, messages))
}

func TestTranslateSuggestsHangulForLatinRecipient(t *testing.T) {
	guest := startServer(t).newGuest()

	actual := decodeBody[contract.TranslateResponse](guest.postTranslation(fields{"recipient": "Jimin"}, nil))

	assert.Equal(t, new("지민"), actual.RecipientHangul)
}

func TestPlainModeCountsWhileAIEngineFails(t *testing.T) {
	env := newEnvironment(t)
	env.setEngine(newFaultyEngine(fakes.Fault{Failure: "error"}))
	guest := env.startInstance().newGuest()

	actual := decodeBody[contract.TranslateResponse](guest.postTranslation(fields{"mode": "plain"}, nil))

	assert.Equal(t, contract.EnginePlain, actual.Engine)
	assert.Equal(t, 1, actual.Quota.Used)
}

func TestEngineFailureHasOwnCodeAndIsNotCounted(t *testing.T) {
	cases := map[string]struct {
		expectedStatus int
		expectedCode   contract.ErrorCode
	}{
		"timeout":  {http.StatusGatewayTimeout, contract.ErrorCodeEngineTimeout},
		"refusal":  {http.StatusUnprocessableEntity, contract.ErrorCodeEngineRefused},
		"error":    {http.StatusBadGateway, contract.ErrorCodeEngineFailed},
		"too_long": {http.StatusUnprocessableEntity, contract.ErrorCodeOutputTooLong},
	}
	for failure, testCase := range cases {
		t.Run(failure, func(t *testing.T) {
			env := newEnvironment(t)
			env.setEngine(newFaultyEngine(fakes.Fault{Failure: failure}))
			guest := env.startInstance().newGuest()

			guest.translateMessage().requireError(testCase.expectedStatus, testCase.expectedCode)

			assert.Zero(t, guest.getQuota().Used)
			assert.Zero(t, env.countRows("quota_reservations"))
		})
	}
}

func TestTranslateRejectsInvalidInput(t *testing.T) {
	guest := startServer(t).newGuest()
	cases := map[string]struct {
		overrides fields
		expected  contract.ErrorCode
	}{
		"blank text":         {fields{"sourceText": " \n\u3000\u200b"}, contract.ErrorCodeInvalidText},
		"NUL":                {fields{"sourceText": "a\x00b"}, contract.ErrorCodeInvalidText},
		"501 code points":    {fields{"sourceText": strings.Repeat("💜", 501)}, contract.ErrorCodeInvalidText},
		"long recipient":     {fields{"recipient": strings.Repeat("a", 41)}, contract.ErrorCodeInvalidText},
		"unknown language":   {fields{"sourceLang": "xx"}, contract.ErrorCodeInvalidRequest},
		"unknown mode":       {fields{"mode": "poetic"}, contract.ErrorCodeInvalidRequest},
		"nonexistent date":   {fields{"localDate": "2026-02-30"}, contract.ErrorCodeInvalidRequest},
		"date two days away": {fields{"localDate": "2026-03-12"}, contract.ErrorCodeInvalidLocalDate},
		"oversized body":     {fields{"sourceText": strings.Repeat("a", 17<<10)}, contract.ErrorCodeSizeLimitExceeded},
	}

	for name, testCase := range cases {
		assert.Equal(t, testCase.expected, guest.postTranslation(testCase.overrides, nil).getCode(), name)
	}
}

func TestTranslateCountsCodePointsAfterNFC(t *testing.T) {
	guest := startServer(t).newGuest()

	for _, character := range []string{"💜", norm.NFD.String("한")} {
		actual := guest.postTranslation(fields{"sourceText": strings.Repeat(character, 500)}, nil)

		assert.Equal(t, codeSuccess, actual.getCode(), character)
	}
}

func TestTranslateIgnoresKeyThatDiffersOnlyInCase(t *testing.T) {
	guest := startServer(t).newGuest()
	body := `{"sourceLang":"en","sourceText":"Hi","localDate":"2026-03-10","mode":"ai","MODE":"unvalidated"}`

	actual := decodeBody[contract.TranslateResponse](guest.sendRequest(http.MethodPost, "/translate", []byte(body), nil))

	assert.Equal(t, contract.EngineAi, actual.Engine)
}
