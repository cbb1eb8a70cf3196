package integration

import (
	"context"
	"sync/atomic"

	"github.com/google/uuid"

	"ttobak/api/dev/fakes"
	"ttobak/api/internal/translation"
)

func (e *environment) setEngine(engine fakes.EngineFunc) {
	e.dependencies.Engines[translation.ModeAI] = engine
}

// setFirstEngineCall serves the first ai call with engine, and later ones with the polite fake.
func (e *environment) setFirstEngineCall(engine fakes.EngineFunc) {
	var callCount atomic.Int32
	e.setEngine(func(ctx context.Context, message translation.Message) (translation.Output, error) {
		if callCount.Add(1) == 1 {
			return engine(ctx, message)
		}
		return fakes.TranslatePolitely(ctx, message)
	})
}

func newFaultyEngine(fault fakes.Fault) fakes.EngineFunc {
	return fakes.InjectFault(fakes.EngineFunc(fakes.TranslatePolitely), fault)
}

// A blockedCall is an engine call that succeeds once it is released or its context ends.
type blockedCall struct {
	started  chan struct{}
	released chan struct{}
}

func (e *environment) blockFirstEngineCall() blockedCall {
	call := blockedCall{started: make(chan struct{}), released: make(chan struct{})}
	e.setFirstEngineCall(func(ctx context.Context, message translation.Message) (translation.Output, error) {
		close(call.started)
		select {
		case <-call.released:
		case <-ctx.Done():
		}
		return fakes.TranslatePolitely(ctx, message)
	})
	return call
}

// startTranslation sends a translation in the background, and waits until it is in the engine.
func (b blockedCall) startTranslation(sender client, idempotencyKey uuid.UUID) <-chan response {
	responses := startRequest(func() response { return sender.translateWithKey(idempotencyKey) })
	receiveValue(sender.t, b.started)
	return responses
}

func (b blockedCall) releaseEngine() {
	close(b.released)
}
