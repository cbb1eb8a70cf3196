package httpapi

import (
	"context"

	"ttobak/api/internal/entitlement"
	"ttobak/api/internal/httpapi/contract"
	"ttobak/api/internal/quota"
)

// GetQuota handles GET /quota.
func (h *Handlers) GetQuota(ctx context.Context, request contract.GetQuotaRequestObject) (contract.GetQuotaResponseObject, error) {
	ctx, sender := getCaller(ctx)
	current, err := h.Quotas.GetQuota(ctx, sender.subject, request.Params.LocalDate.Time)
	if err != nil {
		return nil, err
	}
	return contract.GetQuota200JSONResponse(convertQuota(current)), nil
}

// SubmitReceipt handles POST /entitlement.
func (h *Handlers) SubmitReceipt(ctx context.Context, request contract.SubmitReceiptRequestObject) (contract.SubmitReceiptResponseObject, error) {
	ctx, sender := getCaller(ctx)
	active, err := h.Entitlements.SubmitReceipt(ctx, sender.subject, request.Body.Receipt)
	if err != nil {
		return nil, err
	}
	return contract.SubmitReceipt200JSONResponse(convertEntitlement(active)), nil
}

func convertQuota(current quota.Quota) contract.Quota {
	return contract.Quota{
		Day:         contract.LocalDate{Time: current.Day},
		Used:        current.UsedCount,
		Limit:       current.Limit,
		Entitlement: convertEntitlement(current.Entitlement),
	}
}

func convertEntitlement(active entitlement.Entitlement) contract.Entitlement {
	if !active.IsPremium() {
		return contract.Entitlement{Tier: contract.TierFree}
	}
	return contract.Entitlement{
		Tier:      contract.TierPremium,
		Source:    new(contract.OfferID(active.Source)),
		ExpiresAt: new(active.ExpiresAt.UTC()),
	}
}
