package integration

import (
	"context"
	"net"
	"net/http"
	"os"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttobak/api/dev/fakes"
	"ttobak/api/internal/config"
	"ttobak/api/internal/httpapi/contract"
	"ttobak/api/internal/mailer"
)

// dropConnections terminates the backends of this environment's servers, and returns their number.
func (e *environment) dropConnections() int64 {
	result, err := e.pool.Exec(e.t.Context(), `
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = $1 AND pid <> pg_backend_pid()`,
		e.schema)
	assert.NoError(e.t, err)
	return result.RowsAffected()
}

// translateWithRetries repeats a request with one idempotency key, as the app does.
func (c client) translateWithRetries() response {
	key := uuid.New()
	for {
		if actual := c.translateWithKey(key); actual.status != http.StatusServiceUnavailable {
			return actual
		}
		time.Sleep(pollInterval)
	}
}

func TestCountsStayExactWhileConnectionsDrop(t *testing.T) {
	const guestCount, translationCount = 16, 4
	env := newEnvironment(t)
	instances := []*instance{env.startInstance(), env.startInstance()}
	guests := make([]client, guestCount)
	for index := range guests {
		guests[index] = instances[index%2].newGuest()
		guests[index].getQuota()
	}

	deliveries := make(chan response, guestCount*translationCount)
	var load sync.WaitGroup
	for _, guest := range guests {
		load.Go(func() {
			for range translationCount {
				deliveries <- guest.translateWithRetries()
			}
		})
	}
	var droppedCount int64
	for index := range cap(deliveries) {
		receiveValue(t, deliveries).requireSuccess()
		if index%4 == 0 {
			droppedCount += env.dropConnections()
		}
	}
	load.Wait()

	require.Positive(t, droppedCount)
	for _, guest := range guests {
		actual := decodeBody[contract.TranslateResponse](guest.translateWithRetries())
		assert.Equal(t, translationCount+1, actual.Quota.Used)
	}
}

func TestTranslationSurvivesConnectionLossDuringEngineCall(t *testing.T) {
	env := newEnvironment(t)
	call := env.blockFirstEngineCall()
	pendingResponse := call.startTranslation(env.startInstance().newGuest(), uuid.New())

	require.Positive(t, env.dropConnections())
	call.releaseEngine()

	assert.Equal(t, 1, decodeBody[contract.TranslateResponse](receiveValue(t, pendingResponse)).Quota.Used)
}

func TestLiveUpdatesResumeAfterConnectionLoss(t *testing.T) {
	guest := startServer(t).newGuest()
	interrupted := guest.openSocket()
	guest.dropConnections()
	require.Equal(t, websocket.CloseTryAgainLater, interrupted.readCloseCode())
	reopened := guest.openSocket()

	guest.translateWithRetries().requireSuccess()

	assert.Equal(t, contract.SocketTopicQuota, reopened.readTopic())
}

// startWithDatabaseSwitch returns a guest, and a function that cuts or restores its server's pool.
func startWithDatabaseSwitch(t *testing.T) (guest client, setReachable func(bool)) {
	env := newEnvironment(t)
	var isRefusing atomic.Bool
	poolConfig := env.pool.Config()
	dial := poolConfig.ConnConfig.DialFunc
	poolConfig.ConnConfig.DialFunc = func(ctx context.Context, network, address string) (net.Conn, error) {
		if isRefusing.Load() {
			return nil, syscall.ECONNREFUSED
		}
		return dial(ctx, network, address)
	}
	pool, err := pgxpool.NewWithConfig(t.Context(), poolConfig)
	require.NoError(t, err)
	guest = env.startInstanceWithPool(pool).newGuest()
	guest.sendRequest(http.MethodGet, "/readyz", nil, nil).requireSuccess()
	return guest, func(isReachable bool) {
		isRefusing.Store(!isReachable)
		pool.Reset()
	}
}

func TestDatabaseOutageFailsOnlyReadinessProbe(t *testing.T) {
	guest, setReachable := startWithDatabaseSwitch(t)

	setReachable(false)

	guest.sendRequest(http.MethodGet, "/healthz", nil, nil).requireSuccess()
	guest.sendRequest(http.MethodGet, "/readyz", nil, nil).requireError(http.StatusServiceUnavailable, contract.ErrorCodeServiceUnavailable)
}

func TestSessionSurvivesDatabaseOutage(t *testing.T) {
	guest, setReachable := startWithDatabaseSwitch(t)
	fan := guest.signIn(fanEmail)
	setReachable(false)
	fan.translateMessage().requireError(http.StatusServiceUnavailable, contract.ErrorCodeServiceUnavailable)

	setReachable(true)

	assert.Equal(t, 1, decodeBody[contract.TranslateResponse](fan.translateMessage()).Quota.Used)
}

func TestHangingEngineTimesOutUncounted(t *testing.T) {
	env := newEnvironment(t)
	env.variables["ENGINE_TIMEOUT"] = "50ms"
	env.setEngine(newFaultyEngine(fakes.Fault{DelayMs: int(time.Hour.Milliseconds())}))
	guest := env.startInstance().newGuest()

	guest.translateMessage().requireError(http.StatusGatewayTimeout, contract.ErrorCodeEngineTimeout)

	assert.Zero(t, guest.getQuota().Used)
}

func TestHangingMailServerAllowsImmediateRetry(t *testing.T) {
	env := newEnvironment(t)
	silentServer := listenOnLoopback(t).Addr().(*net.TCPAddr)
	var err error
	env.dependencies.Mailer, err = mailer.NewSMTPMailer(config.SMTP{
		Host: silentServer.IP.String(), Port: silentServer.Port, From: "ttobak@example.com",
		TLSMode: config.TLSModeNone, Timeout: 50 * time.Millisecond,
	})
	require.NoError(t, err)
	guest := env.startInstance().newGuest()

	for range 12 {
		guest.requestCode(fanEmail).requireError(http.StatusServiceUnavailable, contract.ErrorCodeServiceUnavailable)
	}
}

// breakStorage puts a file where the user's directory was. Unlike a permission, it also stops root.
func (c client) breakStorage() (repairStorage func()) {
	directory := c.getUserDirectory()
	require.NoError(c.t, os.Rename(directory, directory+".moved"))
	require.NoError(c.t, os.WriteFile(directory, nil, 0o600))
	return func() {
		require.NoError(c.t, os.Remove(directory))
		require.NoError(c.t, os.Rename(directory+".moved", directory))
	}
}

func TestBackupRecoversFromUnwritableStorage(t *testing.T) {
	fan := startServer(t).newFan()
	cardID := fan.createCard()
	repairStorage := fan.breakStorage()
	fan.putCard(cardID, 1, secondContent, nil).requireError(http.StatusServiceUnavailable, contract.ErrorCodeServiceUnavailable)

	repairStorage()

	assert.JSONEq(t, firstContent, fan.getCardContent(cardID))
	fan.putCard(cardID, 1, secondContent, nil).requireSuccess()
}
