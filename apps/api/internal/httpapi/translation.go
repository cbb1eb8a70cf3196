package httpapi

import (
	"context"

	"github.com/google/uuid"

	"ttobak/api/internal/httpapi/contract"
	"ttobak/api/internal/quota"
	"ttobak/api/internal/translation"
)

// TranslateMessage handles POST /translate.
func (h *Handlers) TranslateMessage(ctx context.Context, request contract.TranslateMessageRequestObject) (contract.TranslateMessageResponseObject, error) {
	ctx, sender := getCaller(ctx)
	body := request.Body
	claim := quota.Claim{
		Owner:          sender.subject,
		LocalDate:      body.LocalDate.Time,
		IdempotencyKey: dereference(request.Params.IdempotencyKey, uuid.New()),
	}
	result, currentQuota, err := h.Translations.Translate(ctx, claim, translation.Mode(body.Mode), translation.Message{
		SourceLang:     string(body.SourceLang),
		SourceText:     body.SourceText,
		Recipient:      dereference(body.Recipient, ""),
		AddressTerm:    string(dereference(body.AddressTerm, "")),
		Occasion:       string(dereference(body.Occasion, "")),
		ToneAdjustment: string(dereference(body.ToneAdjustment, "")),
	})
	if err != nil {
		return nil, err
	}

	response := contract.TranslateMessage200JSONResponse{
		Korean: result.Korean,
		Gloss:  result.Gloss,
		Engine: contract.Engine(result.Mode),
		Quota:  convertQuota(currentQuota),
	}
	if result.RecipientHangul != "" {
		response.RecipientHangul = &result.RecipientHangul
	}
	return response, nil
}
