package fakes

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"ttobak/api/internal/entitlement"
)

// StoreName is the store of every fake receipt.
const StoreName = "fake"

// Receipt is the JSON that the app's fake Billing issues.
type Receipt struct {
	Store       string              `json:"store"`
	PurchaseID  uuid.UUID           `json:"purchaseId"`
	OfferID     entitlement.OfferID `json:"offerId"`
	PurchasedAt time.Time           `json:"purchasedAt"`
	IsLapsed    bool                `json:"lapsed"`
}

// ReceiptVerifier implements entitlement.ReceiptVerifier by trusting every well-formed Receipt.
type ReceiptVerifier struct {
	Now func() time.Time
}

// VerifyReceipt implements entitlement.ReceiptVerifier. A subscription renews every month.
func (v ReceiptVerifier) VerifyReceipt(_ context.Context, receiptJSON string) (entitlement.Purchase, error) {
	var receipt Receipt
	if err := json.Unmarshal([]byte(receiptJSON), &receipt); err != nil {
		return entitlement.Purchase{}, fmt.Errorf("%w: %w", entitlement.ErrInvalidReceipt, err)
	}
	isKnownOffer := receipt.OfferID == entitlement.OfferPass || receipt.OfferID == entitlement.OfferMonthly
	if receipt.Store != StoreName || receipt.PurchaseID == uuid.Nil || !isKnownOffer || receipt.PurchasedAt.IsZero() {
		return entitlement.Purchase{}, fmt.Errorf("%w: expected store=fake, purchaseId, offerId and purchasedAt", entitlement.ErrInvalidReceipt)
	}

	periodEndsAt := receipt.PurchasedAt.AddDate(0, 1, 0)
	for !periodEndsAt.After(v.Now()) {
		periodEndsAt = periodEndsAt.AddDate(0, 1, 0)
	}
	return entitlement.Purchase{
		Store:        StoreName,
		ID:           receipt.PurchaseID.String(),
		OfferID:      receipt.OfferID,
		PurchasedAt:  receipt.PurchasedAt,
		PeriodEndsAt: periodEndsAt,
		IsLapsed:     receipt.IsLapsed,
	}, nil
}
