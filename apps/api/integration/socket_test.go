package integration

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttobak/api/internal/entitlement"
	"ttobak/api/internal/httpapi/contract"
)

// A socket validates every message against openapi.yaml.
type socket struct {
	t          *testing.T
	connection *websocket.Conn
}

func (c client) dialSocket(firstMessage fields) socket {
	connection, handshake, err := websocket.DefaultDialer.DialContext(c.ctx, strings.Replace(c.baseURL, "http", "ws", 1)+"/ws", nil)
	require.NoError(c.t, err)
	require.NoError(c.t, handshake.Body.Close())
	c.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(c.t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	require.NoError(c.t, connection.WriteJSON(firstMessage))
	return socket{t: c.t, connection: connection}
}

// openSocket returns an authenticated socket that has received its ready message.
func (c client) openSocket() socket {
	message := fields{"type": "authenticate", "installId": c.installID}
	if c.session.Token != "" {
		message["token"] = c.session.Token
	}
	opened := c.dialSocket(message)
	require.JSONEq(c.t, `{"type":"ready"}`, string(opened.readMessage()))
	return opened
}

func (s socket) readMessage() []byte {
	_, message, err := s.connection.ReadMessage()
	require.NoError(s.t, err)
	assertMatchesSchema(s.t, "SocketServerMessage", message)
	return message
}

func (s socket) readTopic() contract.SocketTopic {
	return decodeJSON[contract.SocketInvalidation](s.t, s.readMessage()).Topic
}

// readTopicAfterSignIn skips the quota invalidations of the sign-ins that preceded the socket.
func (s socket) readTopicAfterSignIn() contract.SocketTopic {
	for {
		if topic := s.readTopic(); topic != contract.SocketTopicQuota {
			return topic
		}
	}
}

func (s socket) readCloseCode() int {
	for {
		if _, _, err := s.connection.ReadMessage(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(s.t, err, &closeError)
			return closeError.Code
		}
	}
}

// openSecondPhoneSocket returns a fan, and the socket of the fan's other phone on another instance.
func openSecondPhoneSocket(t *testing.T) (client, socket) {
	env := newEnvironment(t)
	return env.startInstance().newFan(), env.startInstance().newFan().openSocket()
}

func TestQuotaChangeReachesOtherInstance(t *testing.T) {
	env := newEnvironment(t)
	guest := env.startInstance().newGuest()
	opened := guest.withInstance(env.startInstance()).openSocket()

	guest.useTranslations(1)

	assert.Equal(t, contract.SocketTopicQuota, opened.readTopic())
}

func TestPurchaseReachesSecondPhone(t *testing.T) {
	fan, opened := openSecondPhoneSocket(t)

	fan.buyOffer(entitlement.OfferPass)

	assert.Equal(t, contract.SocketTopicEntitlement, opened.readTopicAfterSignIn())
}

func TestEachBackupChangeReachesSecondPhone(t *testing.T) {
	fan, opened := openSecondPhoneSocket(t)

	cardID := fan.createCard()
	assert.Equal(t, contract.SocketTopicBackup, opened.readTopicAfterSignIn())
	fan.deleteCard(cardID, 1).requireSuccess()
	assert.Equal(t, contract.SocketTopicBackup, opened.readTopicAfterSignIn())
}

func TestRestoreNotifiesPreviousOwner(t *testing.T) {
	api := startServer(t)
	oldInstall := api.newGuest()
	opened := oldInstall.openSocket()
	receipt := oldInstall.buyOffer(entitlement.OfferPass)
	opened.readTopic()

	api.newGuest().submitReceipt(receipt).requireSuccess()

	assert.Equal(t, contract.SocketTopicEntitlement, opened.readTopic())
}

func TestSocketReceivesNoOtherSubjectsChanges(t *testing.T) {
	api := startServer(t)
	guest := api.newGuest()
	opened := guest.openSocket()

	api.newGuest().useTranslations(1)
	guest.buyOffer(entitlement.OfferPass)

	assert.Equal(t, contract.SocketTopicEntitlement, opened.readTopic())
}

func TestAccountDeletionClosesSecondPhoneSocket(t *testing.T) {
	fan, opened := openSecondPhoneSocket(t)

	fan.deleteAccount()

	assert.Equal(t, 4401, opened.readCloseCode())
}

func TestSignOutClosesOnlyItsOwnSocket(t *testing.T) {
	api := startServer(t)
	firstPhone, secondPhone := api.newFan(), api.newFan()
	firstSocket, secondSocket := firstPhone.openSocket(), secondPhone.openSocket()

	firstPhone.signOut()
	secondPhone.createCard()

	assert.Equal(t, 4401, firstSocket.readCloseCode())
	assert.Equal(t, contract.SocketTopicBackup, secondSocket.readTopicAfterSignIn())
}

func TestSocketRefusesInvalidFirstMessage(t *testing.T) {
	guest := startServer(t).newGuest()
	cases := map[string]struct {
		message  fields
		expected int
	}{
		"unknown type":  {fields{"type": "subscribe", "installId": guest.installID}, 4400},
		"no install id": {fields{"type": "authenticate"}, 4400},
		"invalid token": {fields{"type": "authenticate", "installId": guest.installID, "token": "abc"}, 4401},
	}

	for name, testCase := range cases {
		assert.Equal(t, testCase.expected, guest.dialSocket(testCase.message).readCloseCode(), name)
	}
}

func TestSocketRouteRefusesPlainRequest(t *testing.T) {
	actual := startServer(t).newGuest().sendRequest(http.MethodGet, "/ws", nil, nil)

	actual.requireError(http.StatusBadRequest, contract.ErrorCodeInvalidRequest)
}
