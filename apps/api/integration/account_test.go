package integration

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ttobak/api/internal/entitlement"
)

func TestSignInMergesGuestUsage(t *testing.T) {
	cases := map[string]struct {
		userCount, guestCount, expected int
		hasPass                         bool
	}{
		"sum":                     {userCount: 1, guestCount: 2, expected: 3},
		"new user":                {userCount: 0, guestCount: 2, expected: 2},
		"unused guest":            {userCount: 2, guestCount: 0, expected: 2},
		"capped at the limit":     {userCount: 4, guestCount: 3, expected: 5},
		"guest's pass raises cap": {userCount: 4, guestCount: 3, expected: 7, hasPass: true},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			api := startServer(t)
			api.newFan().useTranslations(testCase.userCount)
			guest := api.newGuest()
			guest.useTranslations(testCase.guestCount)
			if testCase.hasPass {
				guest.buyOffer(entitlement.OfferPass)
			}

			fan := guest.signIn(fanEmail)

			assert.Equal(t, testCase.expected, fan.getQuota().Used)
		})
	}
}

func TestSigningOutDoesNotResetGuestUsage(t *testing.T) {
	guest := startServer(t).newGuest()
	guest.useTranslations(2)

	guest.signIn(fanEmail).signOut()

	assert.Equal(t, 2, guest.getQuota().Used)
}

func TestSigningInAgainMergesOnlyNewUsage(t *testing.T) {
	guest := startServer(t).newGuest()
	guest.useTranslations(2)
	guest.signIn(fanEmail).signOut()
	guest.useTranslations(1)

	fan := guest.signIn(fanEmail)

	assert.Equal(t, 3, fan.getQuota().Used)
}

func TestGuestResultIsReplayedAfterSignIn(t *testing.T) {
	guest, key := startServer(t).newGuest(), uuid.New()
	guest.translateWithKey(key).requireSuccess()
	fan := guest.signIn(fanEmail)

	fan.translateWithKey(key).requireSuccess()

	assert.Equal(t, 1, fan.getQuota().Used)
}

func TestDeletionRemovesAllRowsAndFiles(t *testing.T) {
	api := startServer(t)
	fan := api.newFan()
	fan.useTranslations(1)
	fan.buyOffer(entitlement.OfferMonthly)
	fan.createCardWithPhoto()
	fan.receiveCode(fanEmail)

	fan.deleteAccount()

	for _, table := range []string{"users", "sessions", "sign_in_codes", "quota_usage", "stored_results", "purchases", "card_backups", "card_photos"} {
		assert.Zero(t, api.countRows(table), table)
	}
	assert.Empty(t, api.listStoredFiles())
}

func TestDeletionRevokesEveryToken(t *testing.T) {
	api := startServer(t)
	firstPhone, secondPhone := api.newFan(), api.newFan()

	firstPhone.deleteAccount()

	firstPhone.requireInvalidSession()
	secondPhone.requireInvalidSession()
}

func TestDeletionKeepsOtherUsersData(t *testing.T) {
	api := startServer(t)
	otherUser := api.newGuest().signIn(otherEmail)
	otherUser.useTranslations(1)
	cardID := otherUser.createCard()

	api.newFan().deleteAccount()

	assert.Equal(t, 1, otherUser.getQuota().Used)
	assert.JSONEq(t, firstContent, otherUser.getCardContent(cardID))
}

func TestSameAddressStartsNewAccountAfterDeletion(t *testing.T) {
	fan := startServer(t).newFan()
	fan.createCard()
	fan.deleteAccount()

	actual := fan.signIn(fanEmail)

	assert.NotEqual(t, fan.session.User.ID, actual.session.User.ID)
	assert.Empty(t, actual.listCards("").Cards)
}

func TestTranslationInFlightWritesNothingAfterDeletion(t *testing.T) {
	env := newEnvironment(t)
	call := env.blockFirstEngineCall()
	fan := env.startInstance().newFan()
	lateResponse := call.startTranslation(fan, uuid.New())
	fan.deleteAccount()

	call.releaseEngine()
	receiveValue(t, lateResponse)

	assert.Zero(t, env.countRows("quota_usage"))
	assert.Zero(t, env.countRows("stored_results"))
}
