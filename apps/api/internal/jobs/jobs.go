// Package jobs runs scheduled work inside the server process.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

// Job is scheduled work. Every instance runs every job, so Run must be idempotent.
type Job struct {
	Name string
	// Schedule is a cron expression in UTC.
	Schedule string
	Run      func(context.Context) error
}

// Start schedules jobs. The returned function cancels the running jobs and waits for them.
func Start(ctx context.Context, jobs []Job, logger *slog.Logger) (stop func(), err error) {
	ctx, cancel := context.WithCancel(ctx)
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	scheduler := cron.New(
		cron.WithLocation(time.UTC),
		cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)),
	)
	for _, job := range jobs {
		_, err := scheduler.AddFunc(job.Schedule, func() {
			if err := job.Run(ctx); err != nil {
				logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			cancel()
			return nil, fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}
	scheduler.Start()
	return func() {
		cancel()
		<-scheduler.Stop().Done()
	}, nil
}
