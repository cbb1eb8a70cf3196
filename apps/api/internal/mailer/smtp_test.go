package mailer_test

import (
	"io"
	"mime"
	"net"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/wneessen/go-mail"

	"ttobak/api/internal/auth"
	"ttobak/api/internal/config"
	"ttobak/api/internal/mailer"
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

func sendToInbox(t *testing.T, session inbox, tlsMode string) error {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { assert.NoError(t, server.Close()) })

	smtpMailer, err := mailer.NewSMTPMailer(config.SMTP{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port,
		From: "Ttobak <no-reply@example.com>", TLSMode: tlsMode, Timeout: time.Minute,
	})
	require.NoError(t, err)
	return smtpMailer.SendCode(t.Context(), recipient, "012345", "ja")
}

func deliverMessage(t *testing.T) *mail.Msg {
	session := inbox{messages: make(chan string, 1)}
	require.NoError(t, sendToInbox(t, session, config.TLSModeNone))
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
		assert.ErrorContains(t, sendToInbox(t, inbox{}, tlsMode), expected)
	}
}

func TestUnknownMailboxIsInvalidEmail(t *testing.T) {
	session := inbox{recipientErr: &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "No such user"}}

	assert.ErrorIs(t, sendToInbox(t, session, config.TLSModeNone), auth.ErrInvalidEmail)
}

func TestErrorOmitsRecipient(t *testing.T) {
	session := inbox{recipientErr: &smtp.SMTPError{Code: 451, Message: recipient + " is greylisted"}}

	err := sendToInbox(t, session, config.TLSModeNone)

	require.ErrorContains(t, err, "451")
	assert.NotContains(t, err.Error(), recipient)
}
