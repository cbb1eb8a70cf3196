package integration

import (
	"context"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ttobak/api/dev/fakes"
	"ttobak/api/internal/httpapi/contract"
	"ttobak/api/internal/translation"
)

const leaseDuration = 45 * time.Second

func TestNewGuestHasFiveTranslations(t *testing.T) {
	actual := startServer(t).newGuest().requestQuota("2026-03-10")

	expected := `{"day":"2026-03-10","used":0,"limit":5,"entitlement":{"tier":"free","source":null,"expiresAt":null}}`
	assert.JSONEq(t, expected, string(actual.body))
}

func TestSixthTranslationIsRefused(t *testing.T) {
	guest := startServer(t).newGuest()
	guest.useTranslations(5)

	guest.translateMessage().requireError(http.StatusTooManyRequests, contract.ErrorCodeQuotaExhausted)
}

func TestConcurrentRequestsOnTwoInstancesDeliverExactlyFive(t *testing.T) {
	env := newEnvironment(t)
	instances := []*instance{env.startInstance(), env.startInstance()}

	for range 10 {
		guest := instances[0].newGuest()

		actual := sendConcurrently(64, func(index int) response { return guest.withInstance(instances[index%2]).translateMessage() })

		assert.Equal(t, codeCounts{codeSuccess: 5, contract.ErrorCodeQuotaExhausted: 59}, actual)
		assert.Equal(t, 5, guest.getQuota().Used)
	}
}

func TestQuotaResetsAtLocalMidnightInEveryTimeZone(t *testing.T) {
	api := startServer(t)
	for offsetHours := -12; offsetHours <= 14; offsetHours++ {
		guest := api.newGuest()
		api.setTime(time.Date(2026, time.March, 10, 23, 59, 59, 0, time.FixedZone("", offsetHours*3600)))
		before := decodeBody[contract.TranslateResponse](guest.postTranslation(fields{"localDate": "2026-03-10"}, nil)).Quota

		api.advanceTime(time.Second)
		after := decodeBody[contract.Quota](guest.requestQuota("2026-03-11"))

		assert.Equal(t, []int{1, 0}, []int{before.Used, after.Used}, "offsetHours=%d", offsetHours)
	}
}

func TestGuestCannotUseUserIDAsInstallID(t *testing.T) {
	api := startServer(t)
	fan := api.newFan()
	guest := api.newGuest()
	guest.installID = fan.session.User.ID

	guest.useTranslations(1)

	assert.Zero(t, fan.getQuota().Used)
}

func TestLostResponseIsReplayedOnAnotherInstanceAndCountedOnce(t *testing.T) {
	env := newEnvironment(t)
	env.setFirstEngineCall(func(context.Context, translation.Message) (translation.Output, error) {
		return translation.Output{Korean: "처음이에요.", Gloss: "It is the first."}, nil
	})
	guest, key := env.startInstance().newGuest(), uuid.New()
	expected := decodeBody[contract.TranslateResponse](guest.translateWithKey(key))

	actual := decodeBody[contract.TranslateResponse](guest.withInstance(env.startInstance()).translateWithKey(key))

	assert.Equal(t, expected, actual)
	assert.Equal(t, 1, guest.getQuota().Used)
}

func TestReplayWorksWithNoTranslationLeft(t *testing.T) {
	guest, key := startServer(t).newGuest(), uuid.New()
	guest.translateWithKey(key).requireSuccess()
	guest.useTranslations(4)

	actual := decodeBody[contract.TranslateResponse](guest.translateWithKey(key))

	assert.Equal(t, 5, actual.Quota.Used)
}

func TestReplayIsScopedToSubject(t *testing.T) {
	api, key := startServer(t), uuid.New()
	api.newGuest().postTranslation(fields{"mode": "plain"}, headers{"Idempotency-Key": key.String()}).requireSuccess()

	actual := decodeBody[contract.TranslateResponse](api.newGuest().translateWithKey(key))

	assert.Equal(t, contract.EngineAi, actual.Engine)
}

func TestReplayEndsAfter24Hours(t *testing.T) {
	guest, key := startServer(t).newGuest(), uuid.New()
	guest.translateWithKey(key).requireSuccess()
	guest.advanceTime(24 * time.Hour)

	guest.translateWithKey(key).requireSuccess()

	assert.Equal(t, 1, guest.getQuota().Used)
}

func TestKeyCanBeReusedAfterFailure(t *testing.T) {
	env := newEnvironment(t)
	env.setFirstEngineCall(newFaultyEngine(fakes.Fault{Failure: "timeout"}))
	guest, key := env.startInstance().newGuest(), uuid.New()
	guest.translateWithKey(key).requireError(http.StatusGatewayTimeout, contract.ErrorCodeEngineTimeout)

	actual := decodeBody[contract.TranslateResponse](guest.translateWithKey(key))

	assert.Equal(t, 1, actual.Quota.Used)
}

func TestDuplicateInFlightIsRefused(t *testing.T) {
	env := newEnvironment(t)
	call := env.blockFirstEngineCall()
	guest, key := env.startInstance().newGuest(), uuid.New()
	firstResponse := call.startTranslation(guest, key)

	guest.translateWithKey(key).requireError(http.StatusConflict, contract.ErrorCodeDuplicateInFlight)

	call.releaseEngine()
	receiveValue(t, firstResponse).requireSuccess()
}

func TestDisconnectBeforeEngineReturnsCountsNothing(t *testing.T) {
	env := newEnvironment(t)
	call := env.blockFirstEngineCall()
	guest := env.startInstance().newGuest()
	ctx, disconnect := context.WithCancel(t.Context())
	call.startTranslation(client{instance: guest.instance, ctx: ctx, installID: guest.installID}, uuid.New())

	disconnect()

	waitUntil(t, func() bool { return env.countRows("quota_reservations") == 0 })
	assert.Zero(t, guest.getQuota().Used)
}

func TestResultAfterLeaseExpiryCannotExceedLimit(t *testing.T) {
	env := newEnvironment(t)
	call := env.blockFirstEngineCall()
	guest := env.startInstance().newGuest()
	lateResponse := call.startTranslation(guest, uuid.New())
	env.advanceTime(leaseDuration)
	guest.useTranslations(5)

	call.releaseEngine()

	receiveValue(t, lateResponse).requireError(http.StatusServiceUnavailable, contract.ErrorCodeServiceUnavailable)
	assert.Equal(t, 5, guest.getQuota().Used)
}

func TestEngineCallsHoldNoDatabaseConnection(t *testing.T) {
	const requestCount = 4 * testPoolSize
	env := newEnvironment(t)
	var engineCalls sync.WaitGroup
	engineCalls.Add(requestCount)
	env.setEngine(func(ctx context.Context, message translation.Message) (translation.Output, error) {
		engineCalls.Done()
		engineCalls.Wait()
		return fakes.TranslatePolitely(ctx, message)
	})
	api := env.startInstance()

	actual := sendConcurrently(requestCount, func(int) response { return api.newGuest().translateMessage() })

	assert.Equal(t, codeCounts{codeSuccess: requestCount}, actual)
}
