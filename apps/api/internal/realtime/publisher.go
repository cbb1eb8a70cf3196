package realtime

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttobak/api/internal/database"
	"ttobak/api/internal/subject"
)

const flushInterval = 50 * time.Millisecond

// Publisher sends notifications in batches, outside the transactions that cause them: NOTIFY takes
// a cluster-wide lock at commit, which would serialize those transactions.
type Publisher struct {
	Pool   *pgxpool.Pool
	Logger *slog.Logger

	mutex   sync.Mutex
	pending []notification
}

// PublishChange queues a notification for owner's subscribers. Call it after the commit.
func (p *Publisher) PublishChange(owner subject.Key, topic Topic) {
	p.queueNotification(notification{Owner: owner, Topic: topic})
}

// PublishSessionEnd ends the subscriptions of one session. Call it after the commit.
func (p *Publisher) PublishSessionEnd(owner subject.Key, sessionID uuid.UUID) {
	p.queueNotification(notification{Owner: owner, SessionID: sessionID})
}

// Run sends the queued notifications every flushInterval, and once more when ctx ends.
func (p *Publisher) Run(ctx context.Context) {
	ticker := time.NewTicker(flushInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ticker.C:
			p.flushQueue(ctx)
		case <-ctx.Done():
			p.flushQueue(ctx)
			return
		}
	}
}

func (p *Publisher) queueNotification(queued notification) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.pending = append(p.pending, queued)
}

func (p *Publisher) flushQueue(ctx context.Context) {
	p.mutex.Lock()
	batch := p.pending
	p.pending = nil
	p.mutex.Unlock()
	if len(batch) == 0 {
		return
	}

	err := database.RetryDetached(ctx, func(ctx context.Context) error {
		_, err := p.Pool.Exec(ctx, `SELECT pg_notify($1, value::text) FROM json_array_elements($2)`, channelName, batch)
		return err
	})
	if err != nil {
		p.Logger.WarnContext(ctx, "dropped notifications", "count", len(batch), "error", err)
	}
}
