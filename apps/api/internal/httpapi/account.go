package httpapi

import (
	"context"

	"ttobak/api/internal/account"
	"ttobak/api/internal/httpapi/contract"
)

// SendCode handles POST /auth/code.
func (h *Handlers) SendCode(ctx context.Context, request contract.SendCodeRequestObject) (contract.SendCodeResponseObject, error) {
	ctx, _ = getCaller(ctx)
	language := dereference(request.Body.UILang, contract.LanguageEn)
	return contract.SendCode204Response{}, h.Codes.SendCode(ctx, request.Body.Email, string(language))
}

// VerifyCode handles POST /auth/verify.
func (h *Handlers) VerifyCode(ctx context.Context, request contract.VerifyCodeRequestObject) (contract.VerifyCodeResponseObject, error) {
	ctx, sender := getCaller(ctx)
	result, err := h.Accounts.SignIn(ctx, account.SignInRequest{
		Email:     request.Body.Email,
		Code:      request.Body.Code,
		Guest:     sender.subject,
		LocalDate: request.Body.LocalDate.Time,
	})
	if err != nil {
		return nil, err
	}
	return contract.VerifyCode200JSONResponse{Token: result.Token, User: contract.User{ID: result.UserID, Email: result.Email}}, nil
}

// DeleteSession handles DELETE /auth/session.
func (h *Handlers) DeleteSession(ctx context.Context, _ contract.DeleteSessionRequestObject) (contract.DeleteSessionResponseObject, error) {
	ctx, sender := getCaller(ctx)
	return contract.DeleteSession204Response{}, h.Accounts.SignOut(ctx, sender.session)
}

// DeleteAccount handles DELETE /account.
func (h *Handlers) DeleteAccount(ctx context.Context, _ contract.DeleteAccountRequestObject) (contract.DeleteAccountResponseObject, error) {
	ctx, sender := getCaller(ctx)
	return contract.DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, sender.session.UserID)
}
