package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttobak/api/internal/jobs"
)

// countRuns schedules run every 10 minutes, and counts its starts in 35 minutes of virtual time.
func countRuns(t *testing.T, run func(context.Context) error) int32 {
	var runCount atomic.Int32
	synctest.Test(t, func(t *testing.T) {
		job := jobs.Job{Name: "test", Schedule: "@every 10m", Run: func(ctx context.Context) error {
			runCount.Add(1)
			return run(ctx)
		}}
		stop, err := jobs.Start(t.Context(), []jobs.Job{job}, slog.New(slog.DiscardHandler))
		require.NoError(t, err)
		time.Sleep(35 * time.Minute)
		stop()
	})
	return runCount.Load()
}

func TestJobRunsAgainAfterError(t *testing.T) {
	assert.Equal(t, int32(3), countRuns(t, func(context.Context) error { return errors.New("job error") }))
}

func TestJobRunsAgainAfterPanic(t *testing.T) {
	assert.Equal(t, int32(3), countRuns(t, func(context.Context) error { panic("job bug") }))
}

func TestRunningJobIsNotStartedAgain(t *testing.T) {
	actual := countRuns(t, func(ctx context.Context) error {
		<-ctx.Done()
		return nil
	})

	assert.Equal(t, int32(1), actual)
}
