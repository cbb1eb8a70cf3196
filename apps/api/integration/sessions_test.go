package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttobak/api/internal/httpapi/contract"
)

const sessionLifetime = 90 * 24 * time.Hour

func (c client) requireInvalidSession() {
	c.t.Helper()
	c.requestQuota(c.getUTCDate()).requireError(http.StatusUnauthorized, contract.ErrorCodeInvalidSession)
}

func TestInvalidAuthorizationIsNeverGuestAccess(t *testing.T) {
	fan := startServer(t).newFan()
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(fan.session.Token, claims)
	require.NoError(t, err)
	buildHeader := func(method jwt.SigningMethod, claims jwt.MapClaims, key any) string {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return "Bearer " + token
	}
	authorizations := map[string]string{
		"malformed token": "Bearer abc",
		"other scheme":    "Basic " + fan.session.Token,
		"other secret":    buildHeader(jwt.SigningMethodHS256, claims, []byte("another-secret-of-at-least-32-bytes")),
		"other algorithm": buildHeader(jwt.SigningMethodHS512, claims, []byte(testSecret)),
		"no signature":    buildHeader(jwt.SigningMethodNone, claims, jwt.UnsafeAllowNoneSignatureType),
		"no expiry":       buildHeader(jwt.SigningMethodHS256, jwt.MapClaims{"sid": claims["sid"]}, []byte(testSecret)),
	}

	for name, authorization := range authorizations {
		actual := fan.postTranslation(nil, headers{"Authorization": authorization})

		assert.Equal(t, contract.ErrorCodeInvalidSession, actual.getCode(), name)
	}
}

func TestRequestWithoutInstallIDIsRefused(t *testing.T) {
	actual := startServer(t).newGuest().postTranslation(nil, headers{"X-Install-Id": ""})

	actual.requireError(http.StatusBadRequest, contract.ErrorCodeInvalidRequest)
}

func TestGuestCannotUseSignedInOperations(t *testing.T) {
	guest := startServer(t).newGuest()
	id := guest.installID

	responses := []response{
		guest.sendRequest(http.MethodDelete, "/account", nil, nil),
		guest.sendRequest(http.MethodDelete, "/auth/session", nil, nil),
		guest.sendRequest(http.MethodGet, "/cards", nil, nil),
		guest.requestCard(id),
		guest.putCard(id, 0, `{}`, nil),
		guest.deleteCard(id, 1),
		guest.requestPhoto(id, id),
		guest.putPhoto(id, id, buildJPEG("")),
	}

	for _, actual := range responses {
		actual.requireError(http.StatusUnauthorized, contract.ErrorCodeInvalidSession)
	}
}

func TestSessionExpiresAfter90Days(t *testing.T) {
	fan := startServer(t).newFan()
	fan.advanceTime(sessionLifetime - time.Second)
	fan.requestQuota(fan.getUTCDate()).requireSuccess()

	fan.advanceTime(time.Second)

	fan.requireInvalidSession()
}

func TestExpiredTokenDoesNotBlockSignIn(t *testing.T) {
	fan := startServer(t).newFan()
	fan.advanceTime(sessionLifetime)

	actual := fan.signIn(fanEmail)

	assert.Equal(t, fan.session.User, actual.session.User)
}

func TestSignOutRevokesTokenOnEveryInstance(t *testing.T) {
	env := newEnvironment(t)
	fan, otherInstance := env.startInstance().newFan(), env.startInstance()

	fan.signOut()

	fan.withInstance(otherInstance).requireInvalidSession()
}

func TestSignOutKeepsOtherPhoneSignedIn(t *testing.T) {
	api := startServer(t)
	firstPhone, secondPhone := api.newFan(), api.newFan()

	firstPhone.signOut()

	secondPhone.translateMessage().requireSuccess()
}
