package backup

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"path"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const (
	unreferencedPhotoRetention = 24 * time.Hour
	// minOrphanAge protects a file whose row is not committed yet.
	minOrphanAge = time.Hour
)

// DeleteExpired removes the rows of photos that no document referenced in time. Their files become
// orphans.
func (s *Service) DeleteExpired(ctx context.Context) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM card_photos WHERE NOT is_referenced AND created_at <= $1`,
		s.Now().Add(-unreferencedPhotoRetention))
	return err
}

// DeleteOrphanedFiles removes the files that no row references, such as those left by a crash.
func (s *Service) DeleteOrphanedFiles(ctx context.Context) error {
	entries, err := fs.ReadDir(s.Files.root.FS(), ".")
	if err != nil {
		return fmt.Errorf("list STORAGE_DIRECTORY: %w", err)
	}
	for _, entry := range entries {
		userID, err := uuid.Parse(entry.Name())
		if err != nil || !entry.IsDir() {
			continue // Not a user directory, such as lost+found.
		}
		if err := s.deleteUserOrphans(ctx, userID); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) deleteUserOrphans(ctx context.Context, userID uuid.UUID) error {
	fileNames, err := s.Files.listFilesBefore(userID, s.Now().Add(-minOrphanAge))
	if err != nil {
		return err
	}
	rows, _ := s.Pool.Query(ctx, `
		SELECT unnest($2::text[])
		EXCEPT SELECT file_id::text FROM card_backups WHERE user_id = $1
		EXCEPT SELECT file_id::text FROM card_photos WHERE user_id = $1`,
		userID, fileNames)
	orphanNames, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return fmt.Errorf("select orphaned files: %w", err)
	}
	for _, name := range orphanNames {
		s.Files.removePath(path.Join(userID.String(), name))
	}
	return nil
}

// listFilesBefore returns the names of the user's files that were last modified before cutoff. It
// skips what a concurrent request removes.
func (f *FileStore) listFilesBefore(userID uuid.UUID, cutoff time.Time) ([]string, error) {
	entries, err := fs.ReadDir(f.root.FS(), userID.String())
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("list user directory: %w", err)
	}
	var names []string
	for _, entry := range entries {
		if info, err := entry.Info(); err == nil && info.ModTime().Before(cutoff) {
			names = append(names, entry.Name())
		}
	}
	return names, nil
}
