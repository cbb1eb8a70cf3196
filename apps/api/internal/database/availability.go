package database

import (
	"context"
	"errors"
	"io"
	"net"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/sethvargo/go-retry"
)

const (
	retryInterval = 50 * time.Millisecond
	retryTimeout  = 8 * time.Second
)

// IsUnavailable reports whether err is a lost, refused or overloaded connection, which a later
// attempt may not meet.
func IsUnavailable(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if serverError, isServerError := errors.AsType[*pgconn.PgError](err); isServerError {
		return pgerrcode.IsConnectionException(serverError.Code) ||
			pgerrcode.IsInsufficientResources(serverError.Code) ||
			pgerrcode.IsOperatorIntervention(serverError.Code)
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || pgconn.SafeToRetry(err) || errors.Is(err, io.ErrUnexpectedEOF)
}

// RetryDetached runs an idempotent operation even if ctx is cancelled, and repeats it for up to
// retryTimeout while the database is unavailable.
func RetryDetached(ctx context.Context, operation func(context.Context) error) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), retryTimeout)
	defer cancel()
	return retry.Constant(ctx, retryInterval, func(ctx context.Context) error {
		err := operation(ctx)
		if IsUnavailable(err) {
			return retry.RetryableError(err)
		}
		return err
	})
}
