package backup

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"reflect"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttobak/api/internal/realtime"
	"ttobak/api/internal/subject"
)

// Document is a card as the app sends it. Content is valid JSON, and is not interpreted.
type Document struct {
	Content json.RawMessage
	PhotoID *uuid.UUID
}

// PutCard creates a card, or replaces it if its revision is expectedRevision. A document identical
// to the stored one changes nothing and succeeds, so a retry after a lost response is no conflict.
func (s *Service) PutCard(ctx context.Context, key CardKey, expectedRevision int64, document Document) (Summary, error) {
	if !bytes.HasPrefix(document.Content, []byte("{")) {
		return Summary{}, fmt.Errorf("%w: content is not a JSON object", ErrInvalidContent)
	}
	fileID, err := s.Files.writeFile(key.UserID, document.Content)
	if err != nil {
		return Summary{}, err
	}
	contentHash := sha256.Sum256(document.Content)

	var summary Summary
	isChanged := false
	err = s.runTransaction(ctx, key.UserID, []uuid.UUID{fileID}, func(tx *transaction) error {
		stored, err := lockCard(ctx, tx, key)
		switch {
		case err != nil:
			return err
		case stored.IsDeleted:
			return ErrCardDeleted
		case bytes.Equal(stored.ContentHash, contentHash[:]) && reflect.DeepEqual(stored.PhotoID, document.PhotoID):
			summary = stored.Summary
			tx.obsoleteFileIDs = append(tx.obsoleteFileIDs, fileID)
			return nil
		}
		if err := tx.supersedeCard(stored, expectedRevision); err != nil {
			return err
		}
		if err := tx.setReferencedPhoto(ctx, key, document.PhotoID); err != nil {
			return err
		}

		rows, _ := tx.Query(ctx, `
			INSERT INTO card_backups (user_id, card_id, revision, file_id, content_hash, byte_count, photo_id, updated_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
			ON CONFLICT (user_id, card_id) DO UPDATE
			SET revision = $3, file_id = $4, content_hash = $5, byte_count = $6, photo_id = $7, updated_at = $8
			RETURNING `+summaryColumns,
			key.UserID, key.CardID, stored.Revision+1, fileID, contentHash[:], len(document.Content), document.PhotoID, s.Now())
		if summary, err = pgx.CollectOneRow(rows, pgx.RowToStructByName[Summary]); err != nil {
			return fmt.Errorf("upsert card: %w", err)
		}
		isChanged = true
		return tx.checkLimits(ctx, key.UserID)
	})
	if err != nil {
		return Summary{}, err
	}
	if isChanged {
		s.Publisher.PublishChange(subject.ForUser(key.UserID), realtime.TopicBackup)
	}
	return summary, nil
}

// DeleteCard replaces a card whose revision is expectedRevision with a tombstone. It succeeds for
// a tombstone and for a card that is not stored.
func (s *Service) DeleteCard(ctx context.Context, key CardKey, expectedRevision int64) error {
	err := s.runTransaction(ctx, key.UserID, nil, func(tx *transaction) error {
		stored, err := lockCard(ctx, tx, key)
		if err != nil {
			return err
		}
		if err := tx.supersedeCard(stored, expectedRevision); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `
			UPDATE card_backups
			SET revision = revision + 1, file_id = NULL, content_hash = NULL, byte_count = 0, photo_id = NULL, updated_at = $3
			WHERE user_id = $1 AND card_id = $2 AND file_id IS NOT NULL`,
			key.UserID, key.CardID, s.Now())
		if err != nil {
			return fmt.Errorf("write tombstone: %w", err)
		}
		return tx.deleteFileRows(ctx, `DELETE FROM card_photos WHERE user_id = $1 AND card_id = $2 RETURNING file_id`,
			key.UserID, key.CardID)
	})
	if err != nil {
		return err
	}
	s.Publisher.PublishChange(subject.ForUser(key.UserID), realtime.TopicBackup)
	return nil
}

// supersedeCard marks the stored document obsolete, or returns ErrRevisionConflict if the client has
// not seen it. Without a stored document there is nothing to lose, so any expectedRevision passes.
func (t *transaction) supersedeCard(stored cardRow, expectedRevision int64) error {
	if stored.FileID == nil {
		return nil
	}
	if stored.Revision != expectedRevision {
		return fmt.Errorf("%w: If-Match=%d revision=%d", ErrRevisionConflict, expectedRevision, stored.Revision)
	}
	t.obsoleteFileIDs = append(t.obsoleteFileIDs, *stored.FileID)
	return nil
}
