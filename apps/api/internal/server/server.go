// Package server wires the packages together and runs them as one process.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"sync"
	"syscall"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"ttobak/api/internal/auth"
	"ttobak/api/internal/backup"
	"ttobak/api/internal/config"
	"ttobak/api/internal/database"
	"ttobak/api/internal/entitlement"
	"ttobak/api/internal/httpapi"
	"ttobak/api/internal/jobs"
	"ttobak/api/internal/realtime"
	"ttobak/api/internal/translation"
)

const (
	readHeaderTimeout  = 10 * time.Second
	idleTimeout        = 2 * time.Minute
	shutdownTimeout    = 30 * time.Second
	maxHeaderByteCount = 16 << 10
)

// Dependencies are what an entry point hands to the server.
type Dependencies struct {
	Engines         translation.Engines
	Mailer          auth.Mailer
	ReceiptVerifier entitlement.ReceiptVerifier
	Logger          *slog.Logger
	Now             func() time.Time
	RouterOptions   []httpapi.RouterOption
}

// Server is one instance of the API.
type Server struct {
	// Jobs is the scheduled work that Serve runs.
	Jobs []jobs.Job

	httpServer *http.Server
	files      *backup.FileStore
	publisher  *realtime.Publisher
	listener   *realtime.Listener
	logger     *slog.Logger
}

// Run migrates the database and serves on settings.Port until ctx ends or the process receives
// SIGINT or SIGTERM.
func Run(ctx context.Context, settings config.Server, dependencies Dependencies) error {
	ctx, stopSignals := signal.NotifyContext(ctx, os.Interrupt, syscall.SIGTERM)
	defer stopSignals()

	pool, err := database.Open(ctx, settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}
	instance, err := New(pool, settings, dependencies)
	if err != nil {
		return err
	}
	tcpListener, err := new(net.ListenConfig).Listen(ctx, "tcp", fmt.Sprintf(":%d", settings.Port))
	if err != nil {
		return fmt.Errorf("listen on PORT=%d: %w", settings.Port, err)
	}
	return instance.Serve(ctx, tcpListener)
}

// New returns a server on a migrated database.
func New(pool *pgxpool.Pool, settings config.Server, dependencies Dependencies) (*Server, error) {
	logger := dependencies.Logger
	files, err := backup.OpenFileStore(settings.StorageDirectory, logger)
	if err != nil {
		return nil, err
	}
	publisher := &realtime.Publisher{Pool: pool, Logger: logger}
	handlers := newHandlers(pool, files, publisher, settings, dependencies)
	router, err := httpapi.NewRouter(handlers, settings, logger, dependencies.RouterOptions...)
	if err != nil {
		return nil, errors.Join(err, files.Close())
	}

	return &Server{
		Jobs: listJobs(handlers),
		httpServer: &http.Server{
			Handler:           router,
			ReadHeaderTimeout: readHeaderTimeout,
			ReadTimeout:       httpapi.UploadTimeout,
			WriteTimeout:      httpapi.UploadTimeout,
			IdleTimeout:       idleTimeout,
			MaxHeaderBytes:    maxHeaderByteCount,
			ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
		},
		files:     files,
		publisher: publisher,
		listener:  &realtime.Listener{ConnectionConfig: pool.Config().ConnConfig, Hub: handlers.Hub, Logger: logger},
		logger:    logger,
	}, nil
}

// Serve accepts requests until ctx ends, then lets those in flight finish. Call it once.
func (s *Server) Serve(ctx context.Context, tcpListener net.Listener) error {
	defer s.files.Close()

	stopJobs, err := jobs.Start(ctx, s.Jobs, s.logger)
	if err != nil {
		return err
	}
	defer stopJobs()
	stopLiveUpdates, err := s.startLiveUpdates(ctx)
	if err != nil {
		return err
	}
	defer stopLiveUpdates()

	s.logger.InfoContext(ctx, "listening", "address", tcpListener.Addr().String())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- s.httpServer.Serve(tcpListener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
		return s.drainRequests(context.WithoutCancel(ctx))
	}
}

// startLiveUpdates outlives ctx, so that the requests that finish during shutdown still notify.
func (s *Server) startLiveUpdates(ctx context.Context) (stop func(), err error) {
	ctx = context.WithoutCancel(ctx)
	if err := s.listener.Connect(ctx); err != nil {
		return nil, err
	}
	ctx, cancel := context.WithCancel(ctx)
	var workers sync.WaitGroup
	workers.Go(func() { s.listener.Run(ctx) })
	workers.Go(func() { s.publisher.Run(ctx) })
	return func() {
		s.listener.Hub.InterruptAll()
		cancel()
		workers.Wait()
	}, nil
}

func (s *Server) drainRequests(ctx context.Context) error {
	s.logger.InfoContext(ctx, "shutting down")
	ctx, cancel := context.WithTimeout(ctx, shutdownTimeout)
	defer cancel()
	if err := s.httpServer.Shutdown(ctx); err != nil {
		return errors.Join(fmt.Errorf("drain requests: timeout=%s: %w", shutdownTimeout, err), s.httpServer.Close())
	}
	return nil
}
