// Package translation turns a fan's message into Korean, within the daily quota.
package translation

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"ttobak/api/internal/quota"
	"ttobak/api/internal/ratelimit"
)

// Errors of an engine call. None of them counts against the quota.
var (
	ErrEngineTimeout = errors.New("translation engine timed out")
	ErrEngineRefused = errors.New("translation engine refused the message")
	ErrEngineFailed  = errors.New("translation engine failed")
	ErrOutputTooLong = errors.New("translation is too long")
)

// attemptRule bounds the cost of failed attempts, which the quota does not count.
var attemptRule = ratelimit.Rule{Name: "translate-per-subject", MaxCount: 120, Window: time.Hour}

// Mode selects an engine.
type Mode string

// The two modes.
const (
	ModeAI    Mode = "ai"
	ModePlain Mode = "plain"
)

// Engine is a translation service.
type Engine interface {
	// Translate returns ErrEngineRefused if the service declines. Its errors are logged, so they
	// must hold no part of the message or the reply.
	Translate(ctx context.Context, message Message) (Output, error)
}

// Engines holds the engine of each mode.
type Engines map[Mode]Engine

// Result is a delivered translation. Its JSON form is stored for replay.
type Result struct {
	Output
	Mode Mode `json:"mode"`
}

// Service validates messages and calls the engines.
type Service struct {
	Engines       Engines
	EngineTimeout time.Duration
	Quotas        *quota.Service
	Limiter       *ratelimit.Limiter
}

// Translate returns the translation of message and the quota after counting it.
func (s *Service) Translate(ctx context.Context, claim quota.Claim, mode Mode, message Message) (Result, quota.Quota, error) {
	message, err := NormalizeMessage(message)
	if err != nil {
		return Result{}, quota.Quota{}, err
	}
	if err := s.Limiter.CountAttempt(ctx, attemptRule, string(claim.Owner)); err != nil {
		return Result{}, quota.Quota{}, err
	}

	resultJSON, currentQuota, err := s.Quotas.Consume(ctx, claim, func() (string, error) {
		output, err := s.callEngine(ctx, mode, message)
		if err != nil {
			return "", err
		}
		encoded, err := json.Marshal(Result{Output: output, Mode: mode})
		return string(encoded), err
	})
	if err != nil {
		return Result{}, quota.Quota{}, err
	}

	var result Result
	if err := json.Unmarshal([]byte(resultJSON), &result); err != nil {
		return Result{}, quota.Quota{}, fmt.Errorf("decode stored result: %w", err)
	}
	return result, currentQuota, nil
}

func (s *Service) callEngine(ctx context.Context, mode Mode, message Message) (Output, error) {
	ctx, cancel := context.WithTimeout(ctx, s.EngineTimeout)
	defer cancel()

	output, err := s.Engines[mode].Translate(ctx, message)
	switch {
	case err == nil:
		return NormalizeOutput(message, output)
	case errors.Is(err, context.DeadlineExceeded):
		return Output{}, fmt.Errorf("%w: mode=%s timeout=%s", ErrEngineTimeout, mode, s.EngineTimeout)
	case errors.Is(err, context.Canceled), errors.Is(err, ErrEngineRefused):
		return Output{}, err
	default:
		return Output{}, fmt.Errorf("%w: mode=%s: %w", ErrEngineFailed, mode, err)
	}
}
