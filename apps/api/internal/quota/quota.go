// Package quota counts translations per subject and local day.
package quota

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttobak/api/internal/entitlement"
	"ttobak/api/internal/realtime"
	"ttobak/api/internal/subject"
)

const (
	freeDailyLimit    = 5
	premiumDailyLimit = 30
	usageRetention    = 7 * 24 * time.Hour
)

// Quota is a subject's usage on one local day.
type Quota struct {
	Day         time.Time
	UsedCount   int
	Limit       int
	Entitlement entitlement.Entitlement
}

// Service stores usage, reservations and results.
type Service struct {
	Pool         *pgxpool.Pool
	Entitlements *entitlement.Service
	Publisher    *realtime.Publisher
	Now          func() time.Time
}

// GetQuota returns owner's quota on localDate.
func (s *Service) GetQuota(ctx context.Context, owner subject.Key, localDate time.Time) (Quota, error) {
	quota, err := s.getUnusedQuota(ctx, owner, localDate)
	if err != nil {
		return Quota{}, err
	}
	err = s.Pool.QueryRow(ctx, selectUsedCountSQL, owner, localDate).Scan(&quota.UsedCount)
	if err != nil {
		return Quota{}, fmt.Errorf("select usage: %w", err)
	}
	return quota, nil
}

const selectUsedCountSQL = `SELECT coalesce(max(used_count), 0) FROM quota_usage WHERE subject_key = $1 AND day = $2`

// getUnusedQuota returns owner's quota on localDate with a UsedCount of 0.
func (s *Service) getUnusedQuota(ctx context.Context, owner subject.Key, localDate time.Time) (Quota, error) {
	if err := ValidateLocalDate(localDate, s.Now()); err != nil {
		return Quota{}, err
	}
	active, err := s.Entitlements.GetEntitlement(ctx, s.Pool, owner)
	if err != nil {
		return Quota{}, err
	}
	return Quota{Day: localDate, Limit: getDailyLimit(active), Entitlement: active}, nil
}

// MergeGuest adds the guest's usage on localDate to the user's, capped at the user's limit, and
// moves the guest's stored results. The guest keeps its count, and each translation is added once,
// so signing out and in again neither resets nor doubles the usage.
func (s *Service) MergeGuest(ctx context.Context, tx pgx.Tx, guest, user subject.Key, localDate time.Time) error {
	active, err := s.Entitlements.GetEntitlement(ctx, tx, user)
	if err != nil {
		return err
	}
	batch := newLockedBatch(guest, user)
	batch.Queue(`
		INSERT INTO quota_usage AS stored (subject_key, day, used_count, daily_limit)
		SELECT $2, day, least(used_count - merged_count, $4), $4
		FROM quota_usage WHERE subject_key = $1 AND day = $3
		ON CONFLICT (subject_key, day) DO UPDATE SET
			used_count = greatest(stored.used_count, least(stored.used_count + excluded.used_count, $4)),
			daily_limit = $4`,
		guest, user, localDate, getDailyLimit(active))
	batch.Queue(`UPDATE quota_usage SET merged_count = used_count WHERE subject_key = $1 AND day = $2`, guest, localDate)
	batch.Queue(`
		WITH moved AS (DELETE FROM stored_results WHERE subject_key = $1 RETURNING *)
		INSERT INTO stored_results (subject_key, idempotency_key, result, expires_at)
		SELECT $2, idempotency_key, result, expires_at FROM moved
		ON CONFLICT DO NOTHING`,
		guest, user)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("merge guest usage: %w", err)
	}
	return nil
}

// DeleteUsage removes owner's usage, reservations and stored results.
func (s *Service) DeleteUsage(ctx context.Context, tx pgx.Tx, owner subject.Key) error {
	batch := newLockedBatch(owner)
	batch.Queue(`DELETE FROM quota_usage WHERE subject_key = $1`, owner)
	batch.Queue(`DELETE FROM quota_reservations WHERE subject_key = $1`, owner)
	batch.Queue(`DELETE FROM stored_results WHERE subject_key = $1`, owner)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("delete usage: %w", err)
	}
	return nil
}

// DeleteExpired removes old usage rows, ended leases and expired results.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.Now()
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM quota_usage WHERE day < $1`, truncateToDate(now.Add(-usageRetention)))
	batch.Queue(`DELETE FROM quota_reservations WHERE expires_at <= $1`, now)
	batch.Queue(`DELETE FROM stored_results WHERE expires_at <= $1`, now)
	return s.Pool.SendBatch(ctx, batch).Close()
}

// newLockedBatch returns a batch that first locks owners, in order, until its transaction ends.
// The lock is its own statement, so that the next one's snapshot includes the previous holder's
// writes. A guest is always locked before a user, which excludes deadlocks.
func newLockedBatch(owners ...subject.Key) *pgx.Batch {
	batch := &pgx.Batch{}
	for _, owner := range owners {
		batch.Queue(`SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, owner)
	}
	return batch
}

func getDailyLimit(active entitlement.Entitlement) int {
	if active.IsPremium() {
		return premiumDailyLimit
	}
	return freeDailyLimit
}
