// Package backup keeps signed-in users' cards: revisions in PostgreSQL, content in files.
//
// Files are immutable. A write stores a new file, commits the row that references it, and only then
// removes the file it replaced, so a crash at any point leaves the previous backup whole.
package backup

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttobak/api/internal/realtime"
)

const (
	// MaxFileByteCount limits one document or photo.
	MaxFileByteCount    = 8 << 20
	maxAccountByteCount = int64(5 << 30)
	maxCardCount        = 5000
)

// Errors of Service.
var (
	ErrNotFound           = errors.New("backup not found")
	ErrCardDeleted        = errors.New("card was deleted")
	ErrUserDeleted        = errors.New("user was deleted")
	ErrRevisionConflict   = errors.New("revision conflict")
	ErrPhotoMissing       = errors.New("photoId is not stored for this card")
	ErrInvalidContent     = errors.New("invalid backup content")
	ErrSizeLimitExceeded  = errors.New("account storage limit exceeded")
	ErrCountLimitExceeded = errors.New("card count limit exceeded")
	ErrStorageUnavailable = errors.New("file storage is unavailable")
)

// Service reads and writes backups. Every operation is scoped to one user.
type Service struct {
	Pool      *pgxpool.Pool
	Files     *FileStore
	Publisher *realtime.Publisher
	Now       func() time.Time
}

// CardKey identifies one user's card.
type CardKey struct {
	UserID uuid.UUID
	CardID uuid.UUID
}

// DeleteUserFiles removes the files of a deleted user.
func (s *Service) DeleteUserFiles(userID uuid.UUID) {
	s.Files.removeUserDirectory(userID)
}

// A transaction changes one user's backups while holding the user's row lock.
type transaction struct {
	pgx.Tx
	// obsoleteFileIDs are removed after the commit.
	obsoleteFileIDs []uuid.UUID
}

// runTransaction applies change. newFileIDs are already stored, and are removed if change fails. They
// stay if the commit fails, since its outcome is then unknown; DeleteOrphanedFiles decides later.
func (s *Service) runTransaction(ctx context.Context, userID uuid.UUID, newFileIDs []uuid.UUID, change func(*transaction) error) error {
	var current transaction
	isCommitAttempted := false
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		current.Tx = tx
		if err := current.lockUser(ctx, userID); err != nil {
			return err
		}
		err := change(&current)
		isCommitAttempted = err == nil
		return err
	})
	switch {
	case err == nil:
		s.Files.removeFiles(userID, current.obsoleteFileIDs)
	case !isCommitAttempted:
		s.Files.removeFiles(userID, newFileIDs)
	}
	return err
}

// lockUser serializes a user's writes with each other and with the deletion of the account.
func (t *transaction) lockUser(ctx context.Context, userID uuid.UUID) error {
	result, err := t.Exec(ctx, `SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE`, userID)
	if err != nil {
		return fmt.Errorf("lock user: %w", err)
	}
	if result.RowsAffected() == 0 {
		return ErrUserDeleted
	}
	return nil
}

// checkLimits checks the user's totals, the transaction's own writes included.
func (t *transaction) checkLimits(ctx context.Context, userID uuid.UUID) error {
	var cardCount, byteCount int64
	err := t.QueryRow(ctx, `
		SELECT
			count(file_id),
			coalesce(sum(byte_count), 0) + (SELECT coalesce(sum(byte_count), 0) FROM card_photos WHERE user_id = $1)
		FROM card_backups WHERE user_id = $1`,
		userID,
	).Scan(&cardCount, &byteCount)
	switch {
	case err != nil:
		return fmt.Errorf("select backup totals: %w", err)
	case cardCount > maxCardCount:
		return fmt.Errorf("%w: maxCardCount=%d", ErrCountLimitExceeded, maxCardCount)
	case byteCount > maxAccountByteCount:
		return fmt.Errorf("%w: byteCount=%d maxByteCount=%d", ErrSizeLimitExceeded, byteCount, maxAccountByteCount)
	}
	return nil
}

// deleteFileRows runs a DELETE that returns file_id, and marks those files obsolete.
func (t *transaction) deleteFileRows(ctx context.Context, sql string, arguments ...any) error {
	rows, _ := t.Query(ctx, sql, arguments...)
	fileIDs, err := pgx.AppendRows(t.obsoleteFileIDs, rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return fmt.Errorf("delete file rows: %w", err)
	}
	t.obsoleteFileIDs = fileIDs
	return nil
}
