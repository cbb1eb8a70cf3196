package entitlement

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttobak/api/internal/database"
	"ttobak/api/internal/realtime"
	"ttobak/api/internal/subject"
)

const endedPurchaseRetention = 30 * 24 * time.Hour

// Service stores verified purchases.
type Service struct {
	Pool      *pgxpool.Pool
	Verifier  ReceiptVerifier
	Publisher *realtime.Publisher
	Now       func() time.Time
}

// GetEntitlement returns the owner's subscription if one is active, else its longest active pass.
func (s *Service) GetEntitlement(ctx context.Context, db database.RowQuerier, owner subject.Key) (Entitlement, error) {
	var active Entitlement
	err := db.QueryRow(ctx, `
		SELECT offer_id, expires_at FROM purchases
		WHERE subject_key = $1 AND NOT is_lapsed AND (offer_id = 'monthly' OR expires_at > $2)
		ORDER BY offer_id = 'monthly' DESC, expires_at DESC
		LIMIT 1`,
		owner, s.Now(),
	).Scan(&active.Source, &active.ExpiresAt)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return Entitlement{}, fmt.Errorf("select entitlement: %w", err)
	}
	return active, nil
}

// SubmitReceipt verifies receipt, assigns its purchase to owner and returns owner's entitlement.
func (s *Service) SubmitReceipt(ctx context.Context, owner subject.Key, receipt string) (Entitlement, error) {
	purchase, err := s.verifyReceipt(ctx, receipt)
	if err != nil {
		return Entitlement{}, err
	}

	// The subquery reads the snapshot from before the upsert.
	var previousOwner subject.Key
	err = s.Pool.QueryRow(ctx, `
		INSERT INTO purchases (store, purchase_id, subject_key, offer_id, expires_at, is_lapsed, receipt)
		VALUES ($1, $2, $3, $4, $5, $6, $7)
		ON CONFLICT (store, purchase_id) DO UPDATE
		SET subject_key = $3, offer_id = $4, expires_at = $5, is_lapsed = $6, receipt = $7
		RETURNING coalesce((SELECT subject_key FROM purchases WHERE store = $1 AND purchase_id = $2), $3)`,
		purchase.Store, purchase.ID, owner, purchase.OfferID, purchase.getExpiryTime(), purchase.IsLapsed, receipt,
	).Scan(&previousOwner)
	if err != nil {
		return Entitlement{}, fmt.Errorf("store purchase: %w", err)
	}

	s.Publisher.PublishChange(owner, realtime.TopicEntitlement)
	if previousOwner != owner {
		s.Publisher.PublishChange(previousOwner, realtime.TopicEntitlement)
	}
	return s.GetEntitlement(ctx, s.Pool, owner)
}

// TransferPurchases moves all of a guest's purchases to a user.
func (s *Service) TransferPurchases(ctx context.Context, tx pgx.Tx, guest, user subject.Key) error {
	if _, err := tx.Exec(ctx, `UPDATE purchases SET subject_key = $2 WHERE subject_key = $1`, guest, user); err != nil {
		return fmt.Errorf("transfer purchases: %w", err)
	}
	return nil
}

// DeletePurchases removes the server's copy of owner's purchases. The store keeps its own.
func (s *Service) DeletePurchases(ctx context.Context, tx pgx.Tx, owner subject.Key) error {
	if _, err := tx.Exec(ctx, `DELETE FROM purchases WHERE subject_key = $1`, owner); err != nil {
		return fmt.Errorf("delete purchases: %w", err)
	}
	return nil
}

// RefreshSubscriptions asks the verifier about each subscription whose period has ended. One that
// the verifier cannot decide stays active, and is asked about again on the next run.
func (s *Service) RefreshSubscriptions(ctx context.Context) error {
	rows, _ := s.Pool.Query(ctx, `
		SELECT receipt FROM purchases WHERE offer_id = 'monthly' AND NOT is_lapsed AND expires_at <= $1`,
		s.Now())
	receipts, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return fmt.Errorf("select due subscriptions: %w", err)
	}
	var failures []error
	for _, receipt := range receipts {
		failures = append(failures, s.refreshSubscription(ctx, receipt))
	}
	return errors.Join(failures...)
}

func (s *Service) refreshSubscription(ctx context.Context, receipt string) error {
	purchase, err := s.verifyReceipt(ctx, receipt)
	if err != nil {
		return err
	}
	var owner subject.Key
	err = s.Pool.QueryRow(ctx, `
		UPDATE purchases SET expires_at = $3, is_lapsed = $4 WHERE store = $1 AND purchase_id = $2
		RETURNING subject_key`,
		purchase.Store, purchase.ID, purchase.getExpiryTime(), purchase.IsLapsed,
	).Scan(&owner)
	if err != nil {
		return fmt.Errorf("update subscription: %w", err)
	}
	s.Publisher.PublishChange(owner, realtime.TopicEntitlement)
	return nil
}

// DeleteExpired removes the purchases that ended more than endedPurchaseRetention ago.
func (s *Service) DeleteExpired(ctx context.Context) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM purchases WHERE (is_lapsed OR offer_id = 'pass7') AND expires_at <= $1`,
		s.Now().Add(-endedPurchaseRetention))
	return err
}

func (s *Service) verifyReceipt(ctx context.Context, receipt string) (Purchase, error) {
	purchase, err := s.Verifier.VerifyReceipt(ctx, receipt)
	if err != nil && !errors.Is(err, ErrInvalidReceipt) {
		return Purchase{}, fmt.Errorf("%w: %w", ErrStoreUnavailable, err)
	}
	return purchase, err
}
