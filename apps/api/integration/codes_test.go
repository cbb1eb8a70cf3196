package integration

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/width"

	"ttobak/api/internal/httpapi/contract"
)

// wrongCode has seven digits, so it matches no issued code.
const wrongCode = "0000000"

func (c client) sendWrongGuesses(guessCount int) {
	for range guessCount {
		c.verifyCode(fanEmail, wrongCode).requireError(http.StatusBadRequest, contract.ErrorCodeInvalidCode)
	}
}

func TestCodeHasSixDigits(t *testing.T) {
	assert.Regexp(t, `^[0-9]{6}$`, startServer(t).newGuest().receiveCode(fanEmail))
}

func TestCodeIsMailedInUILanguage(t *testing.T) {
	env := newEnvironment(t)
	languages := make(chan string, 1)
	env.dependencies.Mailer = mailerFunc(func(language string) error {
		languages <- language
		return nil
	})

	env.startInstance().newGuest().sendRequest(http.MethodPost, "/auth/code", fields{"email": fanEmail, "uiLang": "th"}, nil).requireSuccess()

	assert.Equal(t, "th", receiveValue(t, languages))
}

func TestAddressCaseAndSpacesNameSameAccount(t *testing.T) {
	api := startServer(t)
	expected := api.newFan().session.User
	guest := api.newGuest()
	guest.requestCode(" Fan@Example.com ").requireSuccess()
	code, _ := api.mailer.GetLastCode(fanEmail)

	actual := decodeBody[contract.Session](guest.verifyCode("FAN@example.com ", code))

	assert.Equal(t, expected, actual.User)
}

func TestSpacedFullWidthCodeIsAccepted(t *testing.T) {
	guest := startServer(t).newGuest()
	digits := strings.Split(guest.receiveCode(fanEmail), "")

	guest.verifyCode(fanEmail, width.Widen.String(strings.Join(digits, " "))).requireSuccess()
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	guest := startServer(t).newGuest()
	expectedByAge := map[time.Duration]contract.ErrorCode{599 * time.Second: codeSuccess, 600 * time.Second: contract.ErrorCodeInvalidCode}

	for age, expected := range expectedByAge {
		code := guest.receiveCode(fanEmail)
		guest.advanceTime(age)

		assert.Equal(t, expected, guest.verifyCode(fanEmail, code).getCode(), "age=%s", age)
	}
}

func TestFifthAttemptCanSucceed(t *testing.T) {
	guest := startServer(t).newGuest()
	code := guest.receiveCode(fanEmail)
	guest.sendWrongGuesses(4)

	guest.verifyCode(fanEmail, code).requireSuccess()
}

func TestSixthAttemptIsRefused(t *testing.T) {
	guest := startServer(t).newGuest()
	code := guest.receiveCode(fanEmail)
	guest.sendWrongGuesses(5)

	guest.verifyCode(fanEmail, code).requireError(http.StatusBadRequest, contract.ErrorCodeInvalidCode)
}

func TestConcurrentGuessesOnTwoInstancesGetFiveAttempts(t *testing.T) {
	env := newEnvironment(t)
	guests := []client{env.startInstance().newGuest(), env.startInstance().newGuest()}
	guests[0].receiveCode(fanEmail)

	sendConcurrently(64, func(index int) response { return guests[index%2].verifyCode(fanEmail, wrongCode) })

	var attemptCount int
	require.NoError(t, env.pool.QueryRow(t.Context(), `SELECT attempt_count FROM sign_in_codes`).Scan(&attemptCount))
	assert.Equal(t, 5, attemptCount)
}

func TestCodeSignsInOnceUnderConcurrency(t *testing.T) {
	guest := startServer(t).newGuest()
	code := guest.receiveCode(fanEmail)

	actual := sendConcurrently(64, func(int) response { return guest.verifyCode(fanEmail, code) })

	assert.Equal(t, codeCounts{codeSuccess: 1, contract.ErrorCodeInvalidCode: 63}, actual)
}

func TestCodeIsBoundToItsAddress(t *testing.T) {
	guest := startServer(t).newGuest()
	code := guest.receiveCode(fanEmail)

	guest.verifyCode(otherEmail, code).requireError(http.StatusBadRequest, contract.ErrorCodeInvalidCode)
}

func TestNewCodeRestoresAttempts(t *testing.T) {
	guest := startServer(t).newGuest()
	guest.receiveCode(fanEmail)
	guest.sendWrongGuesses(5)
	guest.advanceTime(time.Minute)

	guest.verifyCode(fanEmail, guest.receiveCode(fanEmail)).requireSuccess()
}

func TestAddressGetsOneCodeAMinute(t *testing.T) {
	api := startServer(t)

	actual := sendConcurrently(16, func(int) response { return api.newGuest().requestCode(fanEmail) })

	assert.Equal(t, codeCounts{codeSuccess: 1, contract.ErrorCodeRateLimited: 15}, actual)
}

func TestAddressGetsTenCodesADay(t *testing.T) {
	guest := startServer(t).newGuest()
	for range 10 {
		guest.requestCode(fanEmail).requireSuccess()
		guest.advanceTime(time.Minute)
	}

	guest.requestCode(fanEmail).requireError(http.StatusTooManyRequests, contract.ErrorCodeRateLimited)
}

func TestKnownAndUnknownAddressesGetSameResponse(t *testing.T) {
	fan := startServer(t).newFan()

	known, unknown := fan.requestCode(fanEmail), fan.requestCode(otherEmail)

	assert.Equal(t, []int{http.StatusNoContent, http.StatusNoContent}, []int{known.status, unknown.status})
}

func TestMalformedAddressIsRefused(t *testing.T) {
	startServer(t).newGuest().requestCode("fan@example").requireError(http.StatusBadRequest, contract.ErrorCodeInvalidEmail)
}

func TestFailedSendStoresNoCode(t *testing.T) {
	env := newEnvironment(t)
	env.dependencies.Mailer = mailerFunc(func(string) error { return errors.New("mail server is down") })

	env.startInstance().newGuest().requestCode(fanEmail).requireError(http.StatusServiceUnavailable, contract.ErrorCodeServiceUnavailable)

	assert.Zero(t, env.countRows("sign_in_codes"))
}

type mailerFunc func(language string) error

func (f mailerFunc) SendCode(_ context.Context, _, _, language string) error {
	return f(language)
}
