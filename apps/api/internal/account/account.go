// Package account signs users in and out and deletes them, across the packages that hold their data.
package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttobak/api/internal/auth"
	"ttobak/api/internal/backup"
	"ttobak/api/internal/entitlement"
	"ttobak/api/internal/quota"
	"ttobak/api/internal/realtime"
	"ttobak/api/internal/subject"
)

// SignInRequest is a guest's attempt to sign in. Email and Code are as typed.
type SignInRequest struct {
	Email     string
	Code      string
	Guest     subject.Key
	LocalDate time.Time
}

// SignInResult is the user and the token of a new session.
type SignInResult struct {
	UserID uuid.UUID
	Email  string
	Token  string
}

// Service owns the users table.
type Service struct {
	Pool         *pgxpool.Pool
	Codes        *auth.Codes
	Sessions     *auth.Sessions
	Quotas       *quota.Service
	Entitlements *entitlement.Service
	Backups      *backup.Service
	Publisher    *realtime.Publisher
	Now          func() time.Time
}

// SignIn exchanges a code for a session, creates the user if needed, and merges the guest into it.
func (s *Service) SignIn(ctx context.Context, request SignInRequest) (SignInResult, error) {
	if err := quota.ValidateLocalDate(request.LocalDate, s.Now()); err != nil {
		return SignInResult{}, err
	}
	email, err := s.Codes.ConsumeCode(ctx, request.Email, request.Code)
	if err != nil {
		return SignInResult{}, err
	}

	result := SignInResult{Email: email}
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) (err error) {
		if result.UserID, err = s.upsertUser(ctx, tx, email); err != nil {
			return err
		}
		if result.Token, err = s.Sessions.CreateSession(ctx, tx, result.UserID); err != nil {
			return err
		}
		// Purchases move first, since they set the limit that caps the merged usage.
		user := subject.ForUser(result.UserID)
		if err := s.Entitlements.TransferPurchases(ctx, tx, request.Guest, user); err != nil {
			return err
		}
		return s.Quotas.MergeGuest(ctx, tx, request.Guest, user, request.LocalDate)
	})
	if err != nil {
		return SignInResult{}, err
	}

	s.Publisher.PublishChange(subject.ForUser(result.UserID), realtime.TopicQuota)
	return result, nil
}

// SignOut revokes session and closes its sockets.
func (s *Service) SignOut(ctx context.Context, session auth.Session) error {
	if err := s.Sessions.DeleteSession(ctx, session.ID); err != nil {
		return err
	}
	s.Publisher.PublishSessionEnd(subject.ForUser(session.UserID), session.ID)
	return nil
}

// DeleteAccount removes the user and everything that the server holds about it.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	user := subject.ForUser(userID)
	var sessionIDs []uuid.UUID
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) (err error) {
		if sessionIDs, err = s.Sessions.DeleteUserSessions(ctx, tx, userID); err != nil {
			return err
		}
		if err := s.deleteUser(ctx, tx, userID); err != nil {
			return err
		}
		if err := s.Entitlements.DeletePurchases(ctx, tx, user); err != nil {
			return err
		}
		return s.Quotas.DeleteUsage(ctx, tx, user)
	})
	if err != nil {
		return err
	}

	for _, sessionID := range sessionIDs {
		s.Publisher.PublishSessionEnd(user, sessionID)
	}
	s.Backups.DeleteUserFiles(userID)
	return nil
}

func (s *Service) upsertUser(ctx context.Context, tx pgx.Tx, email string) (uuid.UUID, error) {
	var userID uuid.UUID
	// DO UPDATE, unlike DO NOTHING, returns the existing row.
	err := tx.QueryRow(ctx, `
		INSERT INTO users (id, email, created_at) VALUES ($1, $2, $3)
		ON CONFLICT (email) DO UPDATE SET email = $2
		RETURNING id`,
		uuid.New(), email, s.Now(),
	).Scan(&userID)
	if err != nil {
		return uuid.Nil, fmt.Errorf("upsert user: %w", err)
	}
	return userID, nil
}

// deleteUser removes the user, its sign-in code and, by cascade, its backup rows.
func (s *Service) deleteUser(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	var email string
	err := tx.QueryRow(ctx, `DELETE FROM users WHERE id = $1 RETURNING email`, userID).Scan(&email)
	if errors.Is(err, pgx.ErrNoRows) {
		return auth.ErrInvalidSession
	}
	if err != nil {
		return fmt.Errorf("delete user: %w", err)
	}
	return s.Codes.DeleteCode(ctx, tx, email)
}
