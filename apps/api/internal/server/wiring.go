package server

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"ttobak/api/internal/account"
	"ttobak/api/internal/analytics"
	"ttobak/api/internal/auth"
	"ttobak/api/internal/backup"
	"ttobak/api/internal/config"
	"ttobak/api/internal/entitlement"
	"ttobak/api/internal/httpapi"
	"ttobak/api/internal/jobs"
	"ttobak/api/internal/quota"
	"ttobak/api/internal/ratelimit"
	"ttobak/api/internal/realtime"
	"ttobak/api/internal/secret"
	"ttobak/api/internal/translation"
)

const (
	// An interval counts from each instance's start, which spreads the instances' runs apart.
	frequentSchedule = "@every 10m"
	dailySchedule    = "17 3 * * *"
)

func newHandlers(pool *pgxpool.Pool, files *backup.FileStore, publisher *realtime.Publisher, settings config.Server, dependencies Dependencies) *httpapi.Handlers {
	now, secretKey := dependencies.Now, secret.Key(settings.JWTSecret)
	limiter := &ratelimit.Limiter{Pool: pool, Secret: secretKey, Now: now}
	codes := &auth.Codes{Pool: pool, Mailer: dependencies.Mailer, Limiter: limiter, Secret: secretKey, Now: now}
	sessions := &auth.Sessions{Pool: pool, Secret: secretKey, Now: now}
	entitlements := &entitlement.Service{Pool: pool, Verifier: dependencies.ReceiptVerifier, Publisher: publisher, Now: now}
	quotas := &quota.Service{Pool: pool, Entitlements: entitlements, Publisher: publisher, Now: now}
	backups := &backup.Service{Pool: pool, Files: files, Publisher: publisher, Now: now}

	return &httpapi.Handlers{
		Pool: pool,
		Accounts: &account.Service{
			Pool:         pool,
			Codes:        codes,
			Sessions:     sessions,
			Quotas:       quotas,
			Entitlements: entitlements,
			Backups:      backups,
			Publisher:    publisher,
			Now:          now,
		},
		Analytics:    &analytics.Service{Pool: pool, Now: now},
		Backups:      backups,
		Codes:        codes,
		Entitlements: entitlements,
		Hub:          realtime.NewHub(),
		Limiter:      limiter,
		Quotas:       quotas,
		Sessions:     sessions,
		Translations: &translation.Service{
			Engines:       dependencies.Engines,
			EngineTimeout: settings.EngineTimeout,
			Quotas:        quotas,
			Limiter:       limiter,
		},
	}
}

func listJobs(services *httpapi.Handlers) []jobs.Job {
	return []jobs.Job{
		{Name: "delete-expired-codes", Schedule: frequentSchedule, Run: services.Codes.DeleteExpired},
		{Name: "delete-expired-sessions", Schedule: frequentSchedule, Run: services.Sessions.DeleteExpired},
		{Name: "delete-expired-quota-rows", Schedule: frequentSchedule, Run: services.Quotas.DeleteExpired},
		{Name: "delete-expired-rate-limits", Schedule: frequentSchedule, Run: services.Limiter.DeleteExpired},
		{Name: "delete-expired-photos", Schedule: frequentSchedule, Run: services.Backups.DeleteExpired},
		{Name: "refresh-subscriptions", Schedule: frequentSchedule, Run: services.Entitlements.RefreshSubscriptions},
		{Name: "delete-expired-purchases", Schedule: dailySchedule, Run: services.Entitlements.DeleteExpired},
		{Name: "delete-expired-events", Schedule: dailySchedule, Run: services.Analytics.DeleteExpired},
		{Name: "delete-orphaned-files", Schedule: dailySchedule, Run: services.Backups.DeleteOrphanedFiles},
	}
}
