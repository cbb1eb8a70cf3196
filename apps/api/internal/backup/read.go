package backup

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const summaryColumns = `card_id, revision, file_id IS NULL AS is_deleted, photo_id, updated_at`

// Summary describes a card backup or its tombstone.
type Summary struct {
	CardID    uuid.UUID
	Revision  int64
	IsDeleted bool
	PhotoID   *uuid.UUID
	UpdatedAt time.Time
}

// Page is one page of a user's backups. NextCursor is nil on the last page.
type Page struct {
	Summaries  []Summary
	NextCursor *uuid.UUID
}

// cardRow is a row of card_backups. The zero value stands for a card that is not stored.
type cardRow struct {
	Summary
	FileID      *uuid.UUID
	ContentHash []byte
}

// ListCards returns up to pageSize backups and tombstones with an id after cursor, ordered by id.
func (s *Service) ListCards(ctx context.Context, userID uuid.UUID, cursor *uuid.UUID, pageSize int) (Page, error) {
	rows, _ := s.Pool.Query(ctx, `
		SELECT `+summaryColumns+` FROM card_backups
		WHERE user_id = $1 AND ($2::uuid IS NULL OR card_id > $2)
		ORDER BY card_id LIMIT $3`,
		userID, cursor, pageSize+1)
	summaries, err := pgx.CollectRows(rows, pgx.RowToStructByName[Summary])
	if err != nil {
		return Page{}, fmt.Errorf("select cards: %w", err)
	}
	if len(summaries) <= pageSize {
		return Page{Summaries: summaries}, nil
	}
	return Page{Summaries: summaries[:pageSize], NextCursor: &summaries[pageSize-1].CardID}, nil
}

// GetCard returns a card's summary and content.
func (s *Service) GetCard(ctx context.Context, key CardKey) (Summary, json.RawMessage, error) {
	var stored cardRow
	var content []byte
	// The row lock keeps a concurrent write from removing the file before it is read.
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) (err error) {
		stored, err = lockCard(ctx, tx, key)
		switch {
		case err != nil:
			return err
		case stored.IsDeleted:
			return ErrCardDeleted
		case stored.FileID == nil:
			return fmt.Errorf("%w: id=%s", ErrNotFound, key.CardID)
		}
		content, err = s.Files.readFile(key.UserID, *stored.FileID)
		return err
	})
	return stored.Summary, content, err
}

func lockCard(ctx context.Context, tx pgx.Tx, key CardKey) (cardRow, error) {
	rows, _ := tx.Query(ctx, `
		SELECT `+summaryColumns+`, file_id, content_hash FROM card_backups
		WHERE user_id = $1 AND card_id = $2 FOR UPDATE`,
		key.UserID, key.CardID)
	stored, err := pgx.CollectOneRow(rows, pgx.RowToStructByName[cardRow])
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return cardRow{}, fmt.Errorf("select card: %w", err)
	}
	return stored, nil
}
