package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/sethvargo/go-retry"
)

const reconnectInterval = 500 * time.Millisecond

// Listener passes every instance's notifications to a hub. Its connection is outside the pool.
type Listener struct {
	ConnectionConfig *pgx.ConnConfig
	Hub              *Hub
	Logger           *slog.Logger

	connection *pgx.Conn
}

// Connect starts listening. Call it before Run and before the hub has subscribers.
func (l *Listener) Connect(ctx context.Context) error {
	connection, err := pgx.ConnectConfig(ctx, l.ConnectionConfig)
	if err != nil {
		return fmt.Errorf("connect notification listener: %w", err)
	}
	if _, err := connection.Exec(ctx, "LISTEN "+channelName); err != nil {
		_ = connection.Close(ctx)
		return fmt.Errorf("listen on channel %s: %w", channelName, err)
	}
	l.connection = connection
	return nil
}

// Run receives notifications until ctx ends, and reconnects when the connection drops.
func (l *Listener) Run(ctx context.Context) {
	for {
		err := l.receiveNotifications(ctx)
		if ctx.Err() != nil {
			return
		}
		l.Logger.WarnContext(ctx, "notification listener disconnected", "error", err)

		reconnect := func(ctx context.Context) error { return retry.RetryableError(l.Connect(ctx)) }
		if err := retry.Constant(ctx, reconnectInterval, reconnect); err != nil {
			return
		}
		// Notifications sent in between are lost, so subscribers must authenticate and refetch again.
		l.Hub.InterruptAll()
	}
}

func (l *Listener) receiveNotifications(ctx context.Context) error {
	defer l.connection.Close(ctx)
	for {
		message, err := l.connection.WaitForNotification(ctx)
		if err != nil {
			return fmt.Errorf("wait for notification: %w", err)
		}
		var received notification
		if err := json.Unmarshal([]byte(message.Payload), &received); err != nil {
			return fmt.Errorf("decode notification: %w", err)
		}
		l.Hub.dispatchNotification(received)
	}
}
