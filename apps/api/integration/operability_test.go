package integration

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ttobak/api/internal/httpapi/contract"
	"ttobak/api/internal/translation"
)

func TestSpecIsValid(t *testing.T) {
	assert.NoError(t, spec.Validate(t.Context()))
}

func TestProbesNeedNoCredentials(t *testing.T) {
	guest := startServer(t).newGuest()

	for _, path := range []string{"/healthz", "/readyz"} {
		guest.sendRequest(http.MethodGet, path, nil, headers{"X-Install-Id": ""}).requireSuccess()
	}
}

func TestServerHasNoDevRoutes(t *testing.T) {
	guest := startServer(t).newGuest()
	guest.receiveCode(fanEmail)

	guest.sendRequest(http.MethodGet, "/dev/code?email="+fanEmail, nil, nil).requireError(http.StatusNotFound, contract.ErrorCodeNotFound)
}

func TestLogHoldsRequestID(t *testing.T) {
	guest := startServer(t).newGuest()

	requestID := guest.translateMessage().header.Get("X-Request-Id")

	assert.Contains(t, guest.readLog(), "requestId="+requestID+" method=POST route=/translate status=200")
}

func TestLogHoldsNoPersonalData(t *testing.T) {
	fan := startServer(t).newFan()

	fan.postTranslation(fields{"recipient": "Jimin"}, nil).requireSuccess()
	fan.postTranslation(fields{"localDate": sourceText}, nil).requireError(http.StatusBadRequest, contract.ErrorCodeInvalidRequest)

	code, _ := fan.mailer.GetLastCode(fanEmail)
	assert.NotRegexp(t, `[= "]`+code+`\b`, fan.readLog())
	for _, value := range []string{sourceText, "Jimin", "생일", fanEmail, fan.session.Token, fan.installID.String()} {
		assert.NotContains(t, fan.readLog(), value)
	}
}

func TestServerErrorBodyOmitsCause(t *testing.T) {
	env := newEnvironment(t)
	env.setEngine(func(context.Context, translation.Message) (translation.Output, error) {
		return translation.Output{}, errors.New("internal host name")
	})

	actual := env.startInstance().newGuest().translateMessage()

	assert.JSONEq(t, `{"code":"engine_failed","message":"translation engine failed"}`, string(actual.body))
}

func TestPanicBecomesCodedError(t *testing.T) {
	env := newEnvironment(t)
	env.dependencies.Logger = slog.New(slog.DiscardHandler)
	env.setEngine(func(context.Context, translation.Message) (translation.Output, error) { panic("engine bug") })

	actual := env.startInstance().newGuest().translateMessage()

	actual.requireError(http.StatusInternalServerError, contract.ErrorCodeInternalError)
}
