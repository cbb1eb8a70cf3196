package httpapi

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"ttobak/api/internal/backup"
	"ttobak/api/internal/httpapi/contract"
)

const defaultPageSize = 200

// ListCards handles GET /cards.
func (h *Handlers) ListCards(ctx context.Context, request contract.ListCardsRequestObject) (contract.ListCardsResponseObject, error) {
	ctx, sender := getCaller(ctx)
	page, err := h.Backups.ListCards(ctx, sender.session.UserID, request.Params.Cursor, dereference(request.Params.Limit, defaultPageSize))
	if err != nil {
		return nil, err
	}
	cards := make([]contract.CardSummary, len(page.Summaries))
	for index, summary := range page.Summaries {
		cards[index] = convertSummary(summary)
	}
	return contract.ListCards200JSONResponse{Cards: cards, NextCursor: page.NextCursor}, nil
}

// GetCard handles GET /cards/{id}.
func (h *Handlers) GetCard(ctx context.Context, request contract.GetCardRequestObject) (contract.GetCardResponseObject, error) {
	ctx, key := getCardKey(ctx, request.ID)
	summary, content, err := h.Backups.GetCard(ctx, key)
	if err != nil {
		return nil, err
	}
	return contract.GetCard200JSONResponse{
		ID:        summary.CardID,
		Revision:  summary.Revision,
		Content:   content,
		PhotoID:   summary.PhotoID,
		UpdatedAt: summary.UpdatedAt.UTC(),
	}, nil
}

// PutCard handles PUT /cards/{id}.
func (h *Handlers) PutCard(ctx context.Context, request contract.PutCardRequestObject) (contract.PutCardResponseObject, error) {
	ctx, key := getCardKey(ctx, request.ID)
	expectedRevision, err := parseRevision(request.Params.IfMatch)
	if err != nil {
		return nil, err
	}
	document := backup.Document{Content: request.Body.Content}
	if json.Unmarshal(request.Body.PhotoID, &document.PhotoID) != nil {
		return nil, fmt.Errorf("%w: photoId must be a UUID or null", errInvalidRequest)
	}
	summary, err := h.Backups.PutCard(ctx, key, expectedRevision, document)
	if err != nil {
		return nil, err
	}
	return contract.PutCard200JSONResponse(convertSummary(summary)), nil
}

// DeleteCard handles DELETE /cards/{id}.
func (h *Handlers) DeleteCard(ctx context.Context, request contract.DeleteCardRequestObject) (contract.DeleteCardResponseObject, error) {
	ctx, key := getCardKey(ctx, request.ID)
	expectedRevision, err := parseRevision(request.Params.IfMatch)
	if err != nil {
		return nil, err
	}
	return contract.DeleteCard204Response{}, h.Backups.DeleteCard(ctx, key, expectedRevision)
}

// GetCardPhoto handles GET /cards/{id}/photo.
func (h *Handlers) GetCardPhoto(ctx context.Context, request contract.GetCardPhotoRequestObject) (contract.GetCardPhotoResponseObject, error) {
	ctx, key := getCardKey(ctx, request.ID)
	photo, err := h.Backups.GetPhoto(ctx, key, request.Params.PhotoID)
	if err != nil {
		return nil, err
	}
	return contract.GetCardPhoto200ImageJpegResponse{Body: bytes.NewReader(photo), ContentLength: int64(len(photo))}, nil
}

// PutCardPhoto handles PUT /cards/{id}/photo.
func (h *Handlers) PutCardPhoto(ctx context.Context, request contract.PutCardPhotoRequestObject) (contract.PutCardPhotoResponseObject, error) {
	ctx, key := getCardKey(ctx, request.ID)
	photo, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, fmt.Errorf("%w: read photo: %w", errInvalidRequest, err)
	}
	return contract.PutCardPhoto204Response{}, h.Backups.PutPhoto(ctx, key, request.Params.PhotoID, photo)
}

// getCardKey scopes cardID to the caller, so that no request can name another user's card.
func getCardKey(ginContext context.Context, cardID uuid.UUID) (context.Context, backup.CardKey) {
	ctx, sender := getCaller(ginContext)
	return ctx, backup.CardKey{UserID: sender.session.UserID, CardID: cardID}
}

func parseRevision(ifMatch string) (int64, error) {
	revision, err := strconv.ParseInt(strings.Trim(ifMatch, `"`), 10, 64)
	if err != nil {
		return 0, fmt.Errorf("%w: header If-Match: %w", errInvalidRequest, err)
	}
	return revision, nil
}

func convertSummary(summary backup.Summary) contract.CardSummary {
	return contract.CardSummary{
		ID:        summary.CardID,
		Revision:  summary.Revision,
		Deleted:   summary.IsDeleted,
		PhotoID:   summary.PhotoID,
		UpdatedAt: summary.UpdatedAt.UTC(),
	}
}
