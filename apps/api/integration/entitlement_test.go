package integration

import (
	"context"
	"errors"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttobak/api/internal/entitlement"
	"ttobak/api/internal/httpapi/contract"
)

const afterFirstPeriod = 40 * 24 * time.Hour

// switchableVerifier lets a test change the store's answer after a purchase.
type switchableVerifier struct {
	entitlement.ReceiptVerifier
	isLapsed  atomic.Bool
	isOffline atomic.Bool
}

func (v *switchableVerifier) VerifyReceipt(ctx context.Context, receipt string) (entitlement.Purchase, error) {
	if v.isOffline.Load() {
		return entitlement.Purchase{}, errors.New("store is offline")
	}
	purchase, err := v.ReceiptVerifier.VerifyReceipt(ctx, receipt)
	purchase.IsLapsed = v.isLapsed.Load()
	return purchase, err
}

func newGuestWithVerifier(t *testing.T) (client, *switchableVerifier) {
	env := newEnvironment(t)
	verifier := &switchableVerifier{ReceiptVerifier: env.dependencies.ReceiptVerifier}
	env.dependencies.ReceiptVerifier = verifier
	return env.startInstance().newGuest(), verifier
}

func TestPassExpires168HoursAfterPurchaseTime(t *testing.T) {
	guest := startServer(t).newGuest()
	receipt := guest.newReceipt(entitlement.OfferPass)
	guest.advanceTime(3 * time.Hour)

	actual := guest.submitReceipt(receipt)

	assert.JSONEq(t, `{"tier":"premium","source":"pass7","expiresAt":"2026-03-17T10:00:00Z"}`, string(actual.body))
}

func TestLimitReturnsToFiveWhenPassExpires(t *testing.T) {
	guest := startServer(t).newGuest()
	guest.buyOffer(entitlement.OfferPass)

	guest.setTime(time.Date(2026, time.March, 17, 9, 59, 0, 0, time.UTC))
	assert.Equal(t, 30, guest.getQuota().Limit)
	guest.setTime(time.Date(2026, time.March, 17, 10, 1, 0, 0, time.UTC))
	assert.Equal(t, 5, guest.getQuota().Limit)
}

func TestPremiumDeliversExactlyThirty(t *testing.T) {
	guest := startServer(t).newGuest()
	guest.buyOffer(entitlement.OfferMonthly)

	actual := sendConcurrently(40, func(int) response { return guest.translateMessage() })

	assert.Equal(t, codeCounts{codeSuccess: 30, contract.ErrorCodeQuotaExhausted: 10}, actual)
}

func TestSubscriptionIsReportedBeforePass(t *testing.T) {
	guest := startServer(t).newGuest()
	guest.buyOffer(entitlement.OfferMonthly)
	guest.advanceTime(30 * 24 * time.Hour)

	guest.buyOffer(entitlement.OfferPass)

	assert.Equal(t, new(contract.OfferIDMonthly), guest.getQuota().Entitlement.Source)
}

func TestLapsedReceiptEndsSubscription(t *testing.T) {
	guest := startServer(t).newGuest()
	receipt := guest.buyOffer(entitlement.OfferMonthly)
	receipt.IsLapsed = true

	actual := decodeBody[contract.Entitlement](guest.submitReceipt(receipt))

	assert.Equal(t, contract.TierFree, actual.Tier)
}

func TestJobRenewsSubscriptionAtPeriodEnd(t *testing.T) {
	guest := startServer(t).newGuest()
	guest.buyOffer(entitlement.OfferMonthly)
	guest.advanceTime(afterFirstPeriod)

	guest.runJobs()

	assert.Equal(t, new(startTime.AddDate(0, 2, 0)), guest.getQuota().Entitlement.ExpiresAt)
}

func TestJobEndsSubscriptionThatStoreReportsLapsed(t *testing.T) {
	guest, verifier := newGuestWithVerifier(t)
	guest.buyOffer(entitlement.OfferMonthly)
	guest.advanceTime(afterFirstPeriod)
	verifier.isLapsed.Store(true)

	guest.runJobs()

	assert.Equal(t, 5, guest.getQuota().Limit)
}

func TestSubscriptionOutlivesPeriodEndWhileStoreIsOffline(t *testing.T) {
	guest, verifier := newGuestWithVerifier(t)
	guest.buyOffer(entitlement.OfferMonthly)
	guest.advanceTime(afterFirstPeriod)
	verifier.isOffline.Store(true)

	require.ErrorIs(t, guest.attemptJobs(), entitlement.ErrStoreUnavailable)

	assert.Equal(t, 30, guest.getQuota().Limit)
}

func TestStoreOutageIsNotReportedAsInvalidReceipt(t *testing.T) {
	guest, verifier := newGuestWithVerifier(t)
	verifier.isOffline.Store(true)

	actual := guest.submitReceipt(guest.newReceipt(entitlement.OfferPass))

	actual.requireError(http.StatusServiceUnavailable, contract.ErrorCodeServiceUnavailable)
}

func TestRestoreMovesPurchaseToNewInstall(t *testing.T) {
	api := startServer(t)
	oldInstall, newInstall := api.newGuest(), api.newGuest()
	receipt := oldInstall.buyOffer(entitlement.OfferPass)

	newInstall.submitReceipt(receipt).requireSuccess()

	assert.Equal(t, 30, newInstall.getQuota().Limit)
	assert.Equal(t, 5, oldInstall.getQuota().Limit)
}

func TestPremiumFollowsAccountToSecondPhone(t *testing.T) {
	api := startServer(t)
	guest := api.newGuest()
	guest.buyOffer(entitlement.OfferPass)

	guest.signIn(fanEmail)

	assert.Equal(t, 30, api.newFan().getQuota().Limit)
	assert.Equal(t, 5, guest.getQuota().Limit)
}

func TestProductionVerifierRefusesFakeReceipt(t *testing.T) {
	env := newEnvironment(t)
	env.dependencies.ReceiptVerifier = entitlement.RejectingVerifier{}
	guest := env.startInstance().newGuest()

	guest.submitReceipt(env.newReceipt(entitlement.OfferPass)).requireError(http.StatusUnprocessableEntity, contract.ErrorCodeInvalidReceipt)

	assert.Equal(t, 5, guest.getQuota().Limit)
}
