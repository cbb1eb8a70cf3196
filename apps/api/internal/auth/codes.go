// Package auth issues and checks e-mail sign-in codes and session tokens.
package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttobak/api/internal/database"
	"ttobak/api/internal/ratelimit"
	"ttobak/api/internal/secret"
)

const (
	codeLifetime    = 10 * time.Minute
	maxAttemptCount = 5
)

// Errors of Codes.
var (
	ErrInvalidCode     = errors.New("code is wrong, expired, used or out of attempts")
	ErrMailUnavailable = errors.New("mail server is unavailable")
)

var (
	resendRule    = ratelimit.Rule{Name: "code-per-address-minute", MaxCount: 1, Window: time.Minute}
	dailySendRule = ratelimit.Rule{Name: "code-per-address-day", MaxCount: 10, Window: 24 * time.Hour}
)

// Mailer delivers sign-in codes.
type Mailer interface {
	// SendCode returns within its own timeout, with ErrInvalidEmail if the mail server does not know
	// the address. Its errors are logged, so they must hold neither email nor code.
	SendCode(ctx context.Context, email, code, language string) error
}

// Codes keeps one live code per address, stored as a keyed hash.
type Codes struct {
	Pool    *pgxpool.Pool
	Mailer  Mailer
	Limiter *ratelimit.Limiter
	Secret  secret.Key
	Now     func() time.Time
}

// SendCode mails a new code to emailInput, whether or not the address has an account.
func (c *Codes) SendCode(ctx context.Context, emailInput, language string) error {
	email, err := NormalizeEmail(emailInput)
	if err != nil {
		return err
	}
	if err := c.Limiter.CountAttempt(ctx, resendRule, email); err != nil {
		return err
	}
	if err := c.Limiter.CountAttempt(ctx, dailySendRule, email); err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}

	// A client that disconnects must not get a refund for a mail that is delivered anyway.
	ctx = context.WithoutCancel(ctx)
	if err := c.Mailer.SendCode(ctx, email, code, language); err != nil {
		return c.refundSend(ctx, email, err)
	}
	// Stored only after a counted send, so that refunded sends give no further guesses.
	return c.storeCode(ctx, email, code)
}

// refundSend lets the fan retry at once after sendErr, and returns the error to report.
func (c *Codes) refundSend(ctx context.Context, email string, sendErr error) error {
	for _, rule := range []ratelimit.Rule{resendRule, dailySendRule} {
		if err := c.Limiter.RefundAttempt(ctx, rule, email); err != nil {
			return err
		}
	}
	if errors.Is(sendErr, ErrInvalidEmail) {
		return sendErr
	}
	return fmt.Errorf("%w: %w", ErrMailUnavailable, sendErr)
}

func (c *Codes) storeCode(ctx context.Context, email, code string) error {
	err := database.RetryDetached(ctx, func(ctx context.Context) error {
		_, err := c.Pool.Exec(ctx, `
			INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
			ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0, is_consumed = false`,
			email, c.hashCode(email, code), c.Now().Add(codeLifetime))
		return err
	})
	if err != nil {
		return fmt.Errorf("store code: %w", err)
	}
	return nil
}

// ConsumeCode returns the normalized address if codeInput is its live code, else ErrInvalidCode.
// One statement counts the attempt and consumes the code, so concurrent guesses get no extra tries.
func (c *Codes) ConsumeCode(ctx context.Context, emailInput, codeInput string) (string, error) {
	email, err := NormalizeEmail(emailInput)
	if err != nil {
		return "", err
	}
	var isMatch bool
	err = c.Pool.QueryRow(ctx, `
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1, is_consumed = (code_hash = $2)
		WHERE email = $1 AND NOT is_consumed AND attempt_count < $3 AND expires_at > $4
		RETURNING is_consumed`,
		email, c.hashCode(email, NormalizeCode(codeInput)), maxAttemptCount, c.Now(),
	).Scan(&isMatch)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return "", fmt.Errorf("consume code: %w", err)
	}
	if !isMatch {
		return "", ErrInvalidCode
	}
	// The address's owner may sign in on a second phone without waiting for the resend interval.
	return email, c.Limiter.RefundAttempt(ctx, resendRule, email)
}

// DeleteCode removes the code of a normalized address.
func (c *Codes) DeleteCode(ctx context.Context, tx pgx.Tx, email string) error {
	if _, err := tx.Exec(ctx, `DELETE FROM sign_in_codes WHERE email = $1`, email); err != nil {
		return fmt.Errorf("delete code: %w", err)
	}
	return nil
}

// DeleteExpired removes the expired codes.
func (c *Codes) DeleteExpired(ctx context.Context) error {
	_, err := c.Pool.Exec(ctx, `DELETE FROM sign_in_codes WHERE expires_at <= $1`, c.Now())
	return err
}

func (c *Codes) hashCode(email, code string) []byte {
	return c.Secret.Hash("sign-in-code", email, code)
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}
