package quota

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttobak/api/internal/database"
)

const (
	// leaseDuration is how long a reservation outlives a server that crashed while holding it.
	leaseDuration   = 45 * time.Second
	resultRetention = 24 * time.Hour
)

// A reservation is one unit of a quota, held during an engine call. Each operation on it is
// idempotent, because a dropped connection leaves unknown whether its transaction committed.
type reservation struct {
	Claim
	id    uuid.UUID
	limit int
}

type reservationOutcome struct {
	usedCount    int
	storedResult *string
	isDuplicate  bool
	isReserved   bool
}

const createReservationSQL = `
	WITH state AS (
		SELECT
			(` + selectUsedCountSQL + `) AS used_count,
			(SELECT result FROM stored_results
			 WHERE subject_key = $1 AND idempotency_key = $3 AND expires_at > $6) AS stored_result,
			count(*) FILTER (WHERE idempotency_key = $3) > 0 AS is_duplicate,
			count(*) FILTER (WHERE day = $2) AS reserved_count
		FROM quota_reservations WHERE subject_key = $1 AND id <> $4 AND expires_at > $6
	), decision AS (
		SELECT *, stored_result IS NULL AND NOT is_duplicate AND used_count + reserved_count < $5 AS is_reserved
		FROM state
	), inserted AS (
		INSERT INTO quota_reservations (subject_key, day, idempotency_key, id, expires_at)
		SELECT $1, $2, $3, $4, $7 FROM decision WHERE is_reserved
		ON CONFLICT DO NOTHING
	)
	SELECT used_count, stored_result, is_duplicate, is_reserved FROM decision`

func (s *Service) createReservation(ctx context.Context, unit reservation) (reservationOutcome, error) {
	var outcome reservationOutcome
	err := database.RetryDetached(ctx, func(ctx context.Context) error {
		now := s.Now()
		batch := newLockedBatch(unit.Owner)
		batch.Queue(createReservationSQL,
			unit.Owner, unit.LocalDate, unit.IdempotencyKey, unit.id, unit.limit, now, now.Add(leaseDuration),
		).QueryRow(func(row pgx.Row) error {
			return row.Scan(&outcome.usedCount, &outcome.storedResult, &outcome.isDuplicate, &outcome.isReserved)
		})
		return s.Pool.SendBatch(ctx, batch).Close()
	})
	if err != nil {
		return reservationOutcome{}, fmt.Errorf("create reservation: %w", err)
	}
	return outcome, nil
}

const commitReservationSQL = `
	WITH committed AS (
		DELETE FROM quota_reservations WHERE subject_key = $1 AND id = $2 AND expires_at > $5
		RETURNING subject_key, day, idempotency_key
	), counted AS (
		INSERT INTO quota_usage AS stored (subject_key, day, used_count, daily_limit)
		SELECT subject_key, day, 1, $3 FROM committed
		ON CONFLICT (subject_key, day) DO UPDATE SET used_count = stored.used_count + 1, daily_limit = $3
	)
	INSERT INTO stored_results (subject_key, idempotency_key, result, expires_at)
	SELECT subject_key, idempotency_key, $4, $6 FROM committed
	ON CONFLICT (subject_key, idempotency_key) DO UPDATE SET result = $4, expires_at = $6`

const selectCommitStateSQL = `
	SELECT
		(` + selectUsedCountSQL + `),
		EXISTS (SELECT FROM stored_results WHERE subject_key = $1 AND idempotency_key = $3 AND expires_at > $4)`

// commitReservation counts the unit, stores result and returns the day's used count.
func (s *Service) commitReservation(ctx context.Context, unit reservation, result string) (int, error) {
	var usedCount int
	var isCommitted bool
	err := database.RetryDetached(ctx, func(ctx context.Context) error {
		now := s.Now()
		batch := newLockedBatch(unit.Owner)
		batch.Queue(commitReservationSQL, unit.Owner, unit.id, unit.limit, result, now, now.Add(resultRetention))
		batch.Queue(selectCommitStateSQL, unit.Owner, unit.LocalDate, unit.IdempotencyKey, now).
			QueryRow(func(row pgx.Row) error { return row.Scan(&usedCount, &isCommitted) })
		return s.Pool.SendBatch(ctx, batch).Close()
	})
	if err != nil {
		return 0, fmt.Errorf("commit reservation: %w", err)
	}
	if !isCommitted {
		return 0, ErrReservationLost
	}
	return usedCount, nil
}

func (s *Service) releaseReservation(ctx context.Context, unit reservation) error {
	err := database.RetryDetached(ctx, func(ctx context.Context) error {
		_, err := s.Pool.Exec(ctx, `DELETE FROM quota_reservations WHERE subject_key = $1 AND id = $2`, unit.Owner, unit.id)
		return err
	})
	if err != nil {
		return fmt.Errorf("release reservation: %w", err)
	}
	return nil
}
