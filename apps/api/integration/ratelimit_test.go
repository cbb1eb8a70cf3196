package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ttobak/api/dev/fakes"
	"ttobak/api/internal/entitlement"
	"ttobak/api/internal/httpapi/contract"
)

func TestFailedAttemptsAreLimitedPerSubject(t *testing.T) {
	env := newEnvironment(t)
	env.setEngine(newFaultyEngine(fakes.Fault{Failure: "error"}))
	guest := env.startInstance().newGuest()
	for range 120 {
		guest.translateMessage().requireError(http.StatusBadGateway, contract.ErrorCodeEngineFailed)
	}

	guest.translateMessage().requireError(http.StatusTooManyRequests, contract.ErrorCodeRateLimited)
}

func TestIPLimitCoversAllInstallsAndInstances(t *testing.T) {
	requestsByVariable := map[string]func(client) response{
		"TRANSLATE_LIMIT_PER_IP": client.translateMessage,
		"CODE_LIMIT_PER_IP":      func(c client) response { return c.requestCode(c.installID.String() + "@example.com") },
		"RECEIPT_LIMIT_PER_IP":   func(c client) response { return c.submitReceipt(c.newReceipt(entitlement.OfferPass)) },
		"EVENT_LIMIT_PER_IP":     func(c client) response { return c.postEvents(appOpenedEvent) },
	}
	for variable, send := range requestsByVariable {
		t.Run(variable, func(t *testing.T) {
			env := newEnvironment(t)
			env.variables[variable] = "1"
			send(env.startInstance().newGuest()).requireSuccess()

			send(env.startInstance().newGuest()).requireError(http.StatusTooManyRequests, contract.ErrorCodeRateLimited)
		})
	}
}

func TestRateLimitStatesRemainingTime(t *testing.T) {
	guest := startServer(t).newGuest()
	guest.requestCode(fanEmail).requireSuccess()
	guest.advanceTime(18 * time.Second)

	actual := guest.requestCode(fanEmail)

	assert.Equal(t, new(42), decodeJSON[contract.Error](t, actual.body).RetryAfterSeconds)
	assert.Equal(t, "42", actual.header.Get("Retry-After"))
}

func TestClientAddressSelection(t *testing.T) {
	cases := map[string]struct {
		trustedProxies string
		firstAddress   string
		secondAddress  string
		expected       contract.ErrorCode
	}{
		"header is ignored by default":     {"", "192.0.2.1", "192.0.2.2", contract.ErrorCodeRateLimited},
		"trusted proxy separates clients":  {"10.0.0.0/8, 127.0.0.1", "192.0.2.1", "192.0.2.2", codeSuccess},
		"one IPv6 /64 counts as one":       {"127.0.0.1", "2001:db8::1", "2001:db8::2", contract.ErrorCodeRateLimited},
		"two IPv6 prefixes count as two":   {"127.0.0.1", "2001:db8:0:1::1", "2001:db8:0:2::1", codeSuccess},
		"client-supplied entry is ignored": {"127.0.0.1", "192.0.2.7, 192.0.2.1", "192.0.2.8, 192.0.2.1", contract.ErrorCodeRateLimited},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			env := newEnvironment(t)
			env.variables["TRANSLATE_LIMIT_PER_IP"] = "1"
			env.variables["TRUSTED_PROXIES"] = testCase.trustedProxies
			guest := env.startInstance().newGuest()
			guest.postTranslation(nil, headers{"X-Forwarded-For": testCase.firstAddress}).requireSuccess()

			actual := guest.postTranslation(nil, headers{"X-Forwarded-For": testCase.secondAddress})

			assert.Equal(t, testCase.expected, actual.getCode())
		})
	}
}
