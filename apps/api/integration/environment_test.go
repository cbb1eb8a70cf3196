package integration

import (
	"crypto/rand"
	"errors"
	"io"
	"log/slog"
	"net"
	"net/http"
	"net/url"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttobak/api/dev/fakes"
	"ttobak/api/internal/config"
	"ttobak/api/internal/database"
	"ttobak/api/internal/server"
)

const (
	// waitTimeout bounds a wait for something that must happen. Only a failing test reaches it.
	waitTimeout  = 60 * time.Second
	pollInterval = 20 * time.Millisecond
	testPoolSize = 4
	testSecret   = "a-test-secret-of-at-least-32-bytes"
)

var (
	startTime = time.Date(2026, time.March, 10, 10, 0, 0, 0, time.UTC)
	// environmentSlots bounds the connections to PostgreSQL, whatever the number of cores.
	environmentSlots = make(chan struct{}, 3)
	// migrationMutex keeps tests from polling for goose's database-wide lock.
	migrationMutex sync.Mutex
)

// An environment is one deployment: a schema, a storage directory, a clock and fakes. A test changes
// variables and dependencies before it starts a server.
type environment struct {
	t            *testing.T
	schema       string
	pool         *pgxpool.Pool
	variables    config.Variables
	dependencies server.Dependencies
	mailer       *fakes.Mailer
	httpClient   *http.Client
	logPath      string
	now          atomic.Pointer[time.Time]
}

// An instance is a running server.
type instance struct {
	*environment
	server  *server.Server
	baseURL string
}

// startServer starts one instance in a new environment.
func startServer(t *testing.T) *instance {
	return newEnvironment(t).startInstance()
}

func newEnvironment(t *testing.T) *environment {
	env := newUnmigratedEnvironment(t)
	env.migrateSchema()
	return env
}

func newUnmigratedEnvironment(t *testing.T) *environment {
	t.Parallel()
	environmentSlots <- struct{}{}
	t.Cleanup(func() { <-environmentSlots })

	env := &environment{t: t, schema: "test_" + strings.ToLower(rand.Text()), mailer: &fakes.Mailer{Output: io.Discard}}
	env.setTime(startTime)
	env.httpClient = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 64}, Timeout: waitTimeout}
	env.variables = config.Variables{"DATABASE_URL": env.createSchema(), "STORAGE_DIRECTORY": t.TempDir(), "JWT_SECRET": testSecret}
	env.dependencies = server.Dependencies{
		Engines:         fakes.NewEngines(),
		Mailer:          env.mailer,
		ReceiptVerifier: fakes.ReceiptVerifier{Now: env.getTime},
		Logger:          env.createLogger(),
		Now:             env.getTime,
	}
	return env
}

// createSchema returns a URL whose connections use the new schema, and carry its name.
func (e *environment) createSchema() string {
	address, err := url.Parse(testDatabase.URL)
	require.NoError(e.t, err)
	parameters := address.Query()
	parameters.Set("search_path", e.schema)
	parameters.Set("application_name", e.schema)
	parameters.Set("synchronous_commit", "off")
	address.RawQuery = parameters.Encode()

	e.pool, err = database.Open(e.t.Context(), address.String(), 1)
	require.NoError(e.t, err)
	e.t.Cleanup(e.pool.Close)
	e.executeSQL("CREATE SCHEMA " + e.schema)
	return address.String()
}

func (e *environment) migrateSchema() {
	migrationMutex.Lock()
	defer migrationMutex.Unlock()
	require.NoError(e.t, database.Migrate(e.t.Context(), e.pool))
}

func (e *environment) createLogger() *slog.Logger {
	e.logPath = filepath.Join(e.t.TempDir(), "server.log")
	file, err := os.Create(e.logPath)
	require.NoError(e.t, err)
	e.t.Cleanup(func() {
		assert.NoError(e.t, file.Close())
		for line := range strings.Lines(e.readLog()) {
			if strings.Contains(line, "internal_error") {
				e.t.Error("server logged an internal error:", line)
			}
		}
	})
	return slog.New(slog.NewTextHandler(file, nil))
}

func (e *environment) readLog() string {
	content, err := os.ReadFile(e.logPath)
	require.NoError(e.t, err)
	return string(content)
}

func (e *environment) startInstance() *instance {
	pool, err := database.Open(e.t.Context(), e.variables["DATABASE_URL"], testPoolSize)
	require.NoError(e.t, err)
	return e.startInstanceWithPool(pool)
}

func (e *environment) startInstanceWithPool(pool *pgxpool.Pool) *instance {
	e.t.Cleanup(pool.Close)
	settings, err := config.Load[config.Server](e.variables)
	require.NoError(e.t, err)
	created, err := server.New(pool, settings, e.dependencies)
	require.NoError(e.t, err)

	listener := listenOnLoopback(e.t)
	var serving sync.WaitGroup
	serving.Go(func() { assert.NoError(e.t, created.Serve(e.t.Context(), listener)) })
	e.t.Cleanup(func() {
		e.httpClient.CloseIdleConnections() // Shutdown waits 5 s for a connection that has sent no request.
		serving.Wait()
	})
	return &instance{environment: e, server: created, baseURL: "http://" + listener.Addr().String()}
}

func (i *instance) runJobs() {
	require.NoError(i.t, i.attemptJobs())
}

func (i *instance) attemptJobs() (err error) {
	for _, job := range i.server.Jobs {
		err = errors.Join(err, job.Run(i.t.Context()))
	}
	return err
}

func (e *environment) getTime() time.Time {
	return *e.now.Load()
}

func (e *environment) setTime(now time.Time) {
	e.now.Store(&now)
}

func (e *environment) advanceTime(duration time.Duration) {
	e.setTime(e.getTime().Add(duration))
}

func (e *environment) executeSQL(sql string, arguments ...any) {
	_, err := e.pool.Exec(e.t.Context(), sql, arguments...)
	require.NoError(e.t, err)
}

func (e *environment) countRows(table string) int {
	var rowCount int
	require.NoError(e.t, e.pool.QueryRow(e.t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
	return rowCount
}

func (e *environment) listStoredFiles() []string {
	paths, err := filepath.Glob(filepath.Join(e.variables["STORAGE_DIRECTORY"], "*", "*"))
	require.NoError(e.t, err)
	return paths
}

func listenOnLoopback(t *testing.T) net.Listener {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, waitTimeout, pollInterval)
}

func receiveValue[T any](t *testing.T, values <-chan T) (value T) {
	t.Helper()
	select {
	case value = <-values:
	case <-time.After(waitTimeout):
		t.Fatalf("received no value: timeout=%s", waitTimeout)
	}
	return value
}
