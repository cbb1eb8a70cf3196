package backup

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const maxUnreferencedPhotoCount = 20

// PutPhoto stores a JPEG that a later document will reference. A stored photoID keeps its first
// content. The user's oldest unreferenced photos beyond maxUnreferencedPhotoCount are removed.
func (s *Service) PutPhoto(ctx context.Context, key CardKey, photoID uuid.UUID, photo []byte) error {
	if contentType := http.DetectContentType(photo); contentType != "image/jpeg" {
		return fmt.Errorf("%w: photo is %s, expected image/jpeg", ErrInvalidContent, contentType)
	}
	fileID, err := s.Files.writeFile(key.UserID, photo)
	if err != nil {
		return err
	}

	return s.runTransaction(ctx, key.UserID, []uuid.UUID{fileID}, func(tx *transaction) error {
		stored, err := lockCard(ctx, tx, key)
		if err != nil {
			return err
		}
		if stored.IsDeleted {
			return ErrCardDeleted
		}

		result, err := tx.Exec(ctx, `
			INSERT INTO card_photos (user_id, card_id, photo_id, file_id, byte_count, created_at)
			VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
			key.UserID, key.CardID, photoID, fileID, len(photo), s.Now())
		if err != nil {
			return fmt.Errorf("insert photo: %w", err)
		}
		if result.RowsAffected() == 0 {
			tx.obsoleteFileIDs = append(tx.obsoleteFileIDs, fileID)
			return nil
		}

		err = tx.deleteFileRows(ctx, `
			DELETE FROM card_photos WHERE user_id = $1 AND file_id IN (
				SELECT file_id FROM card_photos WHERE user_id = $1 AND NOT is_referenced
				ORDER BY created_at DESC OFFSET $2
			) RETURNING file_id`,
			key.UserID, maxUnreferencedPhotoCount)
		if err != nil {
			return err
		}
		return tx.checkLimits(ctx, key.UserID)
	})
}

// GetPhoto returns the bytes of a photo.
func (s *Service) GetPhoto(ctx context.Context, key CardKey, photoID uuid.UUID) ([]byte, error) {
	var photo []byte
	// The row lock keeps a concurrent write from removing the file before it is read.
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		var fileID uuid.UUID
		err := tx.QueryRow(ctx, `
			SELECT file_id FROM card_photos WHERE user_id = $1 AND card_id = $2 AND photo_id = $3 FOR SHARE`,
			key.UserID, key.CardID, photoID,
		).Scan(&fileID)
		if errors.Is(err, pgx.ErrNoRows) {
			return fmt.Errorf("%w: photoId=%s", ErrNotFound, photoID)
		}
		if err != nil {
			return fmt.Errorf("select photo: %w", err)
		}
		photo, err = s.Files.readFile(key.UserID, fileID)
		return err
	})
	return photo, err
}

// setReferencedPhoto makes photoID, which may be nil, the card's only referenced photo.
func (t *transaction) setReferencedPhoto(ctx context.Context, key CardKey, photoID *uuid.UUID) error {
	if photoID != nil {
		result, err := t.Exec(ctx, `
			UPDATE card_photos SET is_referenced = true WHERE user_id = $1 AND card_id = $2 AND photo_id = $3`,
			key.UserID, key.CardID, photoID)
		if err != nil {
			return fmt.Errorf("reference photo: %w", err)
		}
		if result.RowsAffected() == 0 {
			return fmt.Errorf("%w: photoId=%s", ErrPhotoMissing, photoID)
		}
	}
	return t.deleteFileRows(ctx, `
		DELETE FROM card_photos
		WHERE user_id = $1 AND card_id = $2 AND is_referenced AND photo_id IS DISTINCT FROM $3
		RETURNING file_id`,
		key.UserID, key.CardID, photoID)
}
