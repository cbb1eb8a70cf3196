// Package analytics stores anonymous usage events.
package analytics

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
)

const eventRetention = 90 * 24 * time.Hour

// Event is one enumerated action. It carries nothing that identifies a user or an install.
type Event struct {
	Name       string
	OccurredAt time.Time
}

// Service stores events.
type Service struct {
	Pool *pgxpool.Pool
	Now  func() time.Time
}

// RecordEvents stores events with their times truncated to the hour, which keeps them from being
// matched to other rows by timestamp.
func (s *Service) RecordEvents(ctx context.Context, events []Event) error {
	names, hours := make([]string, len(events)), make([]time.Time, len(events))
	for index, event := range events {
		names[index], hours[index] = event.Name, event.OccurredAt.Truncate(time.Hour)
	}
	_, err := s.Pool.Exec(ctx, `
		INSERT INTO analytics_events (name, occurred_at, received_on)
		SELECT unnest($1::text[]), unnest($2::timestamptz[]), $3`,
		names, hours, s.Now().UTC())
	if err != nil {
		return fmt.Errorf("insert events: %w", err)
	}
	return nil
}

// DeleteExpired removes the events received eventRetention or longer ago.
func (s *Service) DeleteExpired(ctx context.Context) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM analytics_events WHERE received_on <= $1`, s.Now().UTC().Add(-eventRetention))
	return err
}
