package quota

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"ttobak/api/internal/realtime"
	"ttobak/api/internal/subject"
)

// Errors of Consume. None of them counts against the quota.
var (
	ErrExhausted         = errors.New("daily quota is exhausted")
	ErrDuplicateInFlight = errors.New("a request with this Idempotency-Key is in flight")
	ErrReservationLost   = errors.New("quota reservation expired or was deleted before its commit")
)

// Claim identifies one use of a quota.
type Claim struct {
	Owner          subject.Key
	LocalDate      time.Time
	IdempotencyKey uuid.UUID
}

// Consume reserves one unit of the quota, calls produceResult, and counts the unit only if that
// succeeds while ctx is live. No connection is held during the call. If the claim's idempotency key
// has a stored result, Consume returns it without calling produceResult or counting.
func (s *Service) Consume(ctx context.Context, claim Claim, produceResult func() (string, error)) (string, Quota, error) {
	quota, err := s.getUnusedQuota(ctx, claim.Owner, claim.LocalDate)
	if err != nil {
		return "", Quota{}, err
	}

	unit := reservation{Claim: claim, id: uuid.New(), limit: quota.Limit}
	outcome, err := s.createReservation(ctx, unit)
	switch {
	case err != nil:
		return "", Quota{}, err
	case outcome.storedResult != nil:
		quota.UsedCount = outcome.usedCount
		return *outcome.storedResult, quota, nil
	case outcome.isDuplicate:
		return "", Quota{}, ErrDuplicateInFlight
	case !outcome.isReserved:
		return "", Quota{}, fmt.Errorf("%w: limit=%d", ErrExhausted, quota.Limit)
	}

	result, err := produceResult()
	if err == nil {
		err = ctx.Err()
	}
	if err != nil {
		if releaseErr := s.releaseReservation(ctx, unit); releaseErr != nil {
			return "", Quota{}, releaseErr
		}
		return "", Quota{}, err
	}

	quota.UsedCount, err = s.commitReservation(ctx, unit, result)
	if err != nil {
		return "", Quota{}, err
	}
	s.Publisher.PublishChange(claim.Owner, realtime.TopicQuota)
	return result, quota, nil
}
