package mailer

import (
	"crypto/tls"
	"io"
	"mime"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/wneessen/go-mail"

	"ttobak/api/internal/auth"
	"ttobak/api/internal/config"
)

const recipient = "fan@example.com"

// An inbox is the session of a local SMTP server. It answers RCPT TO with recipientErr.
type inbox struct {
	recipientErr error
	messages     chan string
}

func (inbox) Mail(string, *smtp.MailOptions) error   { return nil }
func (i inbox) Rcpt(string, *smtp.RcptOptions) error { return i.recipientErr }
func (inbox) Reset()                                 {}
func (inbox) Logout() error                          { return nil }

func (i inbox) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	i.messages <- string(content)
	return err
}

// An authenticatingInbox also offers AUTH PLAIN, and reports the credentials that it receives.
type authenticatingInbox struct {
	inbox
	credentials chan string
}

func (authenticatingInbox) AuthMechanisms() []string { return []string{sasl.Plain} }

func (i authenticatingInbox) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		i.credentials <- username + ":" + password
		return nil
	}), nil
}

// newTLSConfigs returns a server configuration for 127.0.0.1, and a client one that trusts it.
func newTLSConfigs() (serverConfig, clientConfig *tls.Config) {
	certificateSource := httptest.NewTLSServer(nil)
	defer certificateSource.Close()
	rootCAs := certificateSource.Client().Transport.(*http.Transport).TLSClientConfig.RootCAs
	return &tls.Config{Certificates: certificateSource.TLS.Certificates}, &tls.Config{RootCAs: rootCAs, ServerName: "127.0.0.1"}
}

// sendToServer mails a code to a local SMTP server that offers serverTLSMode.
func sendToServer(t *testing.T, session smtp.Session, serverTLSMode string, settings config.SMTP) error {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	serverConfig, clientConfig := newTLSConfigs()
	switch serverTLSMode {
	case config.TLSModeStartTLS:
		server.TLSConfig = serverConfig
	case config.TLSModeImplicit:
		listener = tls.NewListener(listener, serverConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { assert.NoError(t, server.Close()) })

	settings.Host, settings.Port = "127.0.0.1", listener.Addr().(*net.TCPAddr).Port
	settings.From, settings.Timeout = "Ttobak <no-reply@example.com>", time.Minute
	smtpMailer, err := NewSMTPMailer(settings)
	require.NoError(t, err)
	require.NoError(t, smtpMailer.client.SetTLSConfig(clientConfig))
	return smtpMailer.SendCode(t.Context(), recipient, "012345", "ja")
}

func sendToPlaintextServer(t *testing.T, session inbox, clientTLSMode string) error {
	return sendToServer(t, session, config.TLSModeNone, config.SMTP{TLSMode: clientTLSMode})
}

func deliverMessage(t *testing.T) *mail.Msg {
	session := inbox{messages: make(chan string, 1)}
	require.NoError(t, sendToPlaintextServer(t, session, config.TLSModeNone))
	message, err := mail.EMLToMsgFromString(<-session.messages)
	require.NoError(t, err)
	return message
}

func TestMessageHasAddressesAndLocalizedSubject(t *testing.T) {
	message := deliverMessage(t)

	subject, err := new(mime.WordDecoder).DecodeHeader(message.GetGenHeader(mail.HeaderSubject)[0])
	require.NoError(t, err)
	assert.Equal(t, "Ttobakのログインコード：012345", subject)
	assert.Equal(t, []string{`"Ttobak" <no-reply@example.com>`}, message.GetFromString())
	assert.Equal(t, []string{"<" + recipient + ">"}, message.GetToString())
}

func TestTextAndHTMLPartsHoldCodeAndExpiry(t *testing.T) {
	parts := deliverMessage(t).GetParts()

	require.Len(t, parts, 2)
	for _, part := range parts {
		content, err := part.GetContent()
		require.NoError(t, err)
		assert.Contains(t, string(content), "012345")
		assert.Contains(t, string(content), "コードの有効期限は10分です。")
	}
}

func TestEncryptedModesRefusePlaintextServer(t *testing.T) {
	for tlsMode, expected := range map[string]string{config.TLSModeStartTLS: "STARTTLS", config.TLSModeImplicit: "TLS handshake"} {
		assert.ErrorContains(t, sendToPlaintextServer(t, inbox{}, tlsMode), expected)
	}
}

func TestUnknownMailboxIsInvalidEmail(t *testing.T) {
	session := inbox{recipientErr: &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "No such user"}}

	assert.ErrorIs(t, sendToPlaintextServer(t, session, config.TLSModeNone), auth.ErrInvalidEmail)
}

func TestErrorOmitsRecipient(t *testing.T) {
	session := inbox{recipientErr: &smtp.SMTPError{Code: 451, Message: recipient + " is greylisted"}}

	err := sendToPlaintextServer(t, session, config.TLSModeNone)

	require.ErrorContains(t, err, "451")
	assert.NotContains(t, err.Error(), recipient)
}

func TestEncryptedModesAuthenticate(t *testing.T) {
	for _, tlsMode := range []string{config.TLSModeStartTLS, config.TLSModeImplicit} {
		session := authenticatingInbox{inbox: inbox{messages: make(chan string, 1)}, credentials: make(chan string, 1)}

		err := sendToServer(t, session, tlsMode, config.SMTP{TLSMode: tlsMode, Username: "user", Password: "password"})

		require.NoError(t, err, tlsMode)
		require.Len(t, session.credentials, 1, tlsMode)
		assert.Equal(t, "user:password", <-session.credentials)
	}
}
