package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"ttobak/api/internal/secret"
)

const sessionLifetime = 90 * 24 * time.Hour

// ErrInvalidSession means that a token is missing, malformed, expired or revoked.
var ErrInvalidSession = errors.New("session token is missing, malformed, expired or revoked")

// Session is one sign-in on one phone.
type Session struct {
	ID     uuid.UUID
	UserID uuid.UUID
}

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

// Sessions issues JWTs, each backed by a row so that it can be revoked.
type Sessions struct {
	Pool   *pgxpool.Pool
	Secret secret.Key
	Now    func() time.Time
}

// CreateSession starts a session for userID and returns its token.
func (s *Sessions) CreateSession(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (string, error) {
	sessionID, expiresAt := uuid.New(), s.Now().Add(sessionLifetime)
	_, err := tx.Exec(ctx, `INSERT INTO sessions (id, user_id, expires_at) VALUES ($1, $2, $3)`, sessionID, userID, expiresAt)
	if err != nil {
		return "", fmt.Errorf("insert session: %w", err)
	}
	claims := tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{Subject: userID.String(), ExpiresAt: jwt.NewNumericDate(expiresAt)},
		SessionID:        sessionID,
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.Secret))
	if err != nil {
		return "", fmt.Errorf("sign token: %w", err)
	}
	return token, nil
}

// VerifyToken returns the live session of token, or ErrInvalidSession.
func (s *Sessions) VerifyToken(ctx context.Context, token string) (Session, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return []byte(s.Secret), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Now),
	)
	if err != nil {
		return Session{}, ErrInvalidSession
	}

	session := Session{ID: claims.SessionID}
	err = s.Pool.QueryRow(ctx, `SELECT user_id FROM sessions WHERE id = $1`, session.ID).Scan(&session.UserID)
	if errors.Is(err, pgx.ErrNoRows) {
		return Session{}, ErrInvalidSession
	}
	if err != nil {
		return Session{}, fmt.Errorf("select session: %w", err)
	}
	return session, nil
}

// DeleteSession revokes one session.
func (s *Sessions) DeleteSession(ctx context.Context, sessionID uuid.UUID) error {
	if _, err := s.Pool.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, sessionID); err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

// DeleteUserSessions revokes all sessions of userID and returns their ids.
func (s *Sessions) DeleteUserSessions(ctx context.Context, tx pgx.Tx, userID uuid.UUID) ([]uuid.UUID, error) {
	rows, _ := tx.Query(ctx, `DELETE FROM sessions WHERE user_id = $1 RETURNING id`, userID)
	sessionIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return nil, fmt.Errorf("delete user sessions: %w", err)
	}
	return sessionIDs, nil
}

// DeleteExpired removes the expired sessions.
func (s *Sessions) DeleteExpired(ctx context.Context) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM sessions WHERE expires_at <= $1`, s.Now())
	return err
}
