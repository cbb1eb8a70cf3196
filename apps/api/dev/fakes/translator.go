// Package fakes holds the stand-ins for the translation engines, the mail server and the stores.
package fakes

import (
	"cmp"
	"context"
	"strings"

	"ttobak/api/internal/translation"
)

const defaultRecipientHangul = "지민"

var outputsByToneAdjustment = map[string]translation.Output{
	"": {
		Korean: "생일 진심으로 축하드려요!\n좋은 음악 들려주셔서 항상 감사해요.\n늘 건강하세요.",
		Gloss:  "Happy birthday, from the bottom of my heart!\nThank you always for sharing your wonderful music.\nPlease stay healthy.",
	},
	"shorter": {
		Korean: "생일 축하드려요!\n늘 감사해요.",
		Gloss:  "Happy birthday!\nThank you always.",
	},
	"warmer": {
		Korean: "생일 정말 많이 축하드려요!\n노래 덕분에 매일 행복해요.\n언제나 마음 깊이 응원할게요.",
		Gloss:  "The very happiest of birthdays!\nYour songs make me happy every day.\nI will always support you with all my heart.",
	},
	"formal": {
		Korean: "생일을 진심으로 축하드립니다.\n좋은 음악을 들려주셔서 감사합니다.\n늘 건강하시기를 바랍니다.",
		Gloss:  "My sincere congratulations on your birthday.\nThank you for sharing your wonderful music.\nI wish you good health always.",
	},
}

var hangulByRecipient = map[string]string{
	"hana":     "하나",
	"haneul":   "하늘",
	"jungkook": "정국",
	"mina":     "미나",
	"minji":    "민지",
	"minjun":   "민준",
	"yuna":     "유나",
}

// EngineFunc adapts a function to translation.Engine.
type EngineFunc func(ctx context.Context, message translation.Message) (translation.Output, error)

// Translate implements translation.Engine.
func (f EngineFunc) Translate(ctx context.Context, message translation.Message) (translation.Output, error) {
	return f(ctx, message)
}

// NewEngines returns the fake engine of each mode.
func NewEngines() translation.Engines {
	return translation.Engines{
		translation.ModeAI:    EngineFunc(TranslatePolitely),
		translation.ModePlain: EngineFunc(translateLiterally),
	}
}

// TranslatePolitely returns the fixed polite Korean of the message's tone adjustment.
func TranslatePolitely(_ context.Context, message translation.Message) (translation.Output, error) {
	output := outputsByToneAdjustment[message.ToneAdjustment]
	output.RecipientHangul = cmp.Or(hangulByRecipient[strings.ToLower(message.Recipient)], defaultRecipientHangul)
	return output, nil
}

// translateLiterally has a casual ending and 당신, as literal engines do, so the tone check shows.
func translateLiterally(context.Context, translation.Message) (translation.Output, error) {
	return translation.Output{
		Korean: "생일 축하해.\n당신의 음악에 감사합니다.",
		Gloss:  "Happy birthday.\nThank you for your music.",
	}, nil
}
