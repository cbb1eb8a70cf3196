package fakes

import (
	"context"
	"errors"
	"strings"
	"time"

	"ttobak/api/internal/translation"
)

// Fault makes an engine slow, or makes it fail. The zero value changes nothing.
type Fault struct {
	Failure string `json:"failure" binding:"omitempty,oneof=none timeout refusal error too_long"`
	DelayMs int    `json:"delayMs" binding:"min=0,max=600000"`
}

// InjectFault returns engine with fault applied to each call.
func InjectFault(engine translation.Engine, fault Fault) EngineFunc {
	return func(ctx context.Context, message translation.Message) (translation.Output, error) {
		select {
		case <-time.After(time.Duration(fault.DelayMs) * time.Millisecond):
		case <-ctx.Done():
			return translation.Output{}, ctx.Err()
		}

		switch fault.Failure {
		case "timeout":
			return translation.Output{}, context.DeadlineExceeded
		case "refusal":
			return translation.Output{}, translation.ErrEngineRefused
		case "error":
			return translation.Output{}, errors.New("injected engine failure")
		case "too_long":
			return translation.Output{Korean: strings.Repeat("가", translation.MaxKoreanLength+1), Gloss: "Too long."}, nil
		default:
			return engine.Translate(ctx, message)
		}
	}
}
