// Package ratelimit counts attempts in fixed windows that all server instances share.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"ttobak/api/internal/secret"
)

// Rule allows MaxCount attempts per key in a window that opens at the key's first attempt.
type Rule struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// ExceededError reports an attempt over a rule's MaxCount.
type ExceededError struct {
	Rule       Rule
	RetryAfter time.Duration
}

func (e *ExceededError) Error() string {
	return fmt.Sprintf("rate limit exceeded: rule=%s maxCount=%d window=%s", e.Rule.Name, e.Rule.MaxCount, e.Rule.Window)
}

// Limiter stores keys as keyed hashes, so its table holds no IP or e-mail address.
type Limiter struct {
	Pool   *pgxpool.Pool
	Secret secret.Key
	Now    func() time.Time
}

// CountAttempt counts one attempt by key, and returns an *ExceededError if it is over the limit.
func (l *Limiter) CountAttempt(ctx context.Context, rule Rule, key string) error {
	now := l.Now()
	var attemptCount int
	var expiresAt time.Time
	err := l.Pool.QueryRow(ctx, `
		INSERT INTO rate_limit_windows AS stored (key_hash, attempt_count, expires_at)
		VALUES ($1, 1, $3)
		ON CONFLICT (key_hash) DO UPDATE SET
			attempt_count = CASE WHEN stored.expires_at > $2 THEN stored.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN stored.expires_at > $2 THEN stored.expires_at ELSE $3 END
		RETURNING attempt_count, expires_at`,
		l.hashKey(rule, key), now, now.Add(rule.Window),
	).Scan(&attemptCount, &expiresAt)
	if err != nil {
		return fmt.Errorf("count attempt: rule=%s: %w", rule.Name, err)
	}
	if attemptCount > rule.MaxCount {
		return &ExceededError{Rule: rule, RetryAfter: expiresAt.Sub(now)}
	}
	return nil
}

// RefundAttempt takes back one allowed attempt by key, and every refused one.
func (l *Limiter) RefundAttempt(ctx context.Context, rule Rule, key string) error {
	_, err := l.Pool.Exec(ctx, `
		UPDATE rate_limit_windows SET attempt_count = least(attempt_count, $2) - 1
		WHERE key_hash = $1 AND attempt_count > 0`,
		l.hashKey(rule, key), rule.MaxCount)
	if err != nil {
		return fmt.Errorf("refund attempt: rule=%s: %w", rule.Name, err)
	}
	return nil
}

// DeleteExpired removes the windows that have ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	_, err := l.Pool.Exec(ctx, `DELETE FROM rate_limit_windows WHERE expires_at <= $1`, l.Now())
	return err
}

func (l *Limiter) hashKey(rule Rule, key string) []byte {
	return l.Secret.Hash("rate-limit", rule.Name, key)
}
