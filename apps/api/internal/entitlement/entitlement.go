// Package entitlement decides from verified store receipts who has Premium.
package entitlement

import (
	"context"
	"errors"
	"fmt"
	"time"
)

const passDuration = 168 * time.Hour

// ErrInvalidReceipt means that the verifier refused a receipt. Sending it again cannot succeed.
var ErrInvalidReceipt = errors.New("invalid receipt")

// ErrStoreUnavailable means that the verifier could not reach a decision.
var ErrStoreUnavailable = errors.New("receipt verifier is unavailable")

// OfferID names a product.
type OfferID string

// The two offers.
const (
	OfferPass    OfferID = "pass7"
	OfferMonthly OfferID = "monthly"
)

// Entitlement is a subject's active purchase. The zero value is the free tier.
type Entitlement struct {
	Source    OfferID
	ExpiresAt time.Time
}

// IsPremium reports whether a purchase is active.
func (e Entitlement) IsPremium() bool {
	return e.Source != ""
}

// Purchase is the store's current account of a receipt.
type Purchase struct {
	Store string
	// ID is unique within Store, and stays the same across a subscription's renewals.
	ID          string
	OfferID     OfferID
	PurchasedAt time.Time
	// PeriodEndsAt is the end of a subscription's current period. It is unused for a pass.
	PeriodEndsAt time.Time
	// IsLapsed is true for an ended subscription and for a refunded purchase.
	IsLapsed bool
}

func (p Purchase) getExpiryTime() time.Time {
	if p.OfferID == OfferPass {
		return p.PurchasedAt.Add(passDuration)
	}
	return p.PeriodEndsAt
}

// ReceiptVerifier asks a store about a receipt.
type ReceiptVerifier interface {
	// VerifyReceipt returns an error that wraps ErrInvalidReceipt if the store does not know the
	// receipt. Any other error is treated as temporary.
	VerifyReceipt(ctx context.Context, receipt string) (Purchase, error)
}

// RejectingVerifier is the ReceiptVerifier of a server that has no store adapter.
type RejectingVerifier struct{}

// VerifyReceipt refuses every receipt.
func (RejectingVerifier) VerifyReceipt(context.Context, string) (Purchase, error) {
	return Purchase{}, fmt.Errorf("%w: no store adapter is configured", ErrInvalidReceipt)
}
