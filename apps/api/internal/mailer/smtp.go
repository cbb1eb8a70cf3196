// Package mailer sends the localized sign-in e-mail over SMTP.
package mailer

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/wneessen/go-mail"

	"ttobak/api/internal/auth"
	"ttobak/api/internal/config"
)

// badMailboxStatusCodes are the enhanced status codes (RFC 3463) that blame the recipient's address.
var badMailboxStatusCodes = []string{"5.1.1", "5.1.2", "5.1.3"}

// SMTPMailer implements auth.Mailer. It opens one connection per message.
type SMTPMailer struct {
	client *mail.Client
	from   string
}

// NewSMTPMailer returns a mailer without connecting.
func NewSMTPMailer(settings config.SMTP) (*SMTPMailer, error) {
	options := []mail.Option{mail.WithPort(settings.Port), mail.WithTimeout(settings.Timeout)}
	switch settings.TLSMode {
	case config.TLSModeImplicit:
		options = append(options, mail.WithSSL())
	case config.TLSModeNone:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	default:
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	}
	if settings.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(settings.Username),
			mail.WithPassword(settings.Password))
	}
	client, err := mail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPMailer{client: client, from: settings.From}, nil
}

// SendCode implements auth.Mailer.
func (m *SMTPMailer) SendCode(ctx context.Context, email, code, language string) error {
	message, err := composeMessage(code, language)
	if err != nil {
		return err
	}
	if err := message.From(m.from); err != nil {
		return fmt.Errorf("set SMTP_FROM: %w", err)
	}
	if err := message.To(email); err != nil {
		return auth.ErrInvalidEmail
	}
	if err := m.client.DialAndSendWithContext(ctx, message); err != nil {
		return redactError(err)
	}
	return nil
}

// redactError drops the text of an SMTP reply, which quotes the recipient's address.
func redactError(err error) error {
	sendError, isSendError := errors.AsType[*mail.SendError](err)
	if !isSendError {
		return fmt.Errorf("connect to SMTP_HOST: %w", err)
	}
	if sendError.Reason == mail.ErrSMTPRcptTo && slices.Contains(badMailboxStatusCodes, sendError.EnhancedStatusCode()) {
		return auth.ErrInvalidEmail
	}
	return fmt.Errorf("send mail: step=%q replyCode=%d", sendError.Reason, sendError.ErrorCode())
}
