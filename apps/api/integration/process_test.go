package integration

import (
	"bufio"
	"context"
	"io"
	"log/slog"
	"net"
	"os"
	"os/exec"
	"syscall"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttobak/api/dev/fakes"
	"ttobak/api/internal/config"
	"ttobak/api/internal/server"
	"ttobak/api/internal/translation"
)

const (
	// serverProcessVariable makes the test binary run a server in place of the tests.
	serverProcessVariable = "TTOBAK_TEST_SERVER_PROCESS"
	engineCalledMessage   = "engine called"
)

// runServerProcess serves with an engine that blocks until standard input closes.
func runServerProcess() error {
	settings, err := config.Load[config.Server](env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	engine := func(ctx context.Context, message translation.Message) (translation.Output, error) {
		logger.InfoContext(ctx, engineCalledMessage)
		if _, err := io.ReadAll(os.Stdin); err != nil {
			return translation.Output{}, err
		}
		return fakes.TranslatePolitely(ctx, message)
	}
	return server.Run(context.Background(), settings, server.Dependencies{
		Engines: translation.Engines{translation.ModeAI: fakes.EngineFunc(engine)},
		Logger:  logger,
		Now:     func() time.Time { return startTime },
	})
}

// A serverProcess is an instance in a child process, which a test can signal.
type serverProcess struct {
	*instance
	command  *exec.Cmd
	stdin    io.Closer
	logLines *bufio.Scanner
}

type logRecord struct {
	Message string `json:"msg"`
	Address string `json:"address"`
}

func (e *environment) startProcess() serverProcess {
	ctx, cancel := context.WithTimeout(e.t.Context(), waitTimeout)
	e.t.Cleanup(cancel)
	command := exec.CommandContext(ctx, os.Args[0])
	command.Env = append(os.Environ(), serverProcessVariable+"=1", "PORT=0", "DATABASE_POOL_SIZE=2")
	for name, value := range e.variables {
		command.Env = append(command.Env, name+"="+value)
	}
	command.Stderr = os.Stderr
	stdin, err := command.StdinPipe()
	require.NoError(e.t, err)
	stdout, err := command.StdoutPipe()
	require.NoError(e.t, err)
	require.NoError(e.t, command.Start())

	process := serverProcess{instance: &instance{environment: e}, command: command, stdin: stdin, logLines: bufio.NewScanner(stdout)}
	_, port, err := net.SplitHostPort(process.waitForLog("listening").Address)
	require.NoError(e.t, err)
	process.baseURL = "http://127.0.0.1:" + port
	return process
}

func (p serverProcess) waitForLog(message string) logRecord {
	for {
		require.True(p.t, p.logLines.Scan(), "process exited before logging %q", message)
		if record := decodeJSON[logRecord](p.t, p.logLines.Bytes()); record.Message == message {
			return record
		}
	}
}

func (p serverProcess) killProcess() {
	require.NoError(p.t, p.command.Process.Kill())
	require.Error(p.t, p.command.Wait())
}

func TestKilledServerCountsNothing(t *testing.T) {
	guest := startServer(t).newGuest()
	process := guest.startProcess()
	lostResponse := startRequest(guest.withInstance(process.instance).translateMessage)
	process.waitForLog(engineCalledMessage)

	process.killProcess()

	require.Error(t, receiveValue(t, lostResponse).transportErr)
	assert.Zero(t, guest.getQuota().Used)
	guest.advanceTime(leaseDuration)
	guest.useTranslations(5)
}

func TestSIGTERMLetsRequestInFlightFinish(t *testing.T) {
	guest := startServer(t).newGuest()
	process := guest.startProcess()
	pendingResponse := startRequest(guest.withInstance(process.instance).translateMessage)
	process.waitForLog(engineCalledMessage)

	require.NoError(t, process.command.Process.Signal(syscall.SIGTERM))
	process.waitForLog("shutting down")
	require.NoError(t, process.stdin.Close())

	receiveValue(t, pendingResponse).requireSuccess()
	require.NoError(t, process.command.Wait())
	assert.Equal(t, 1, guest.getQuota().Used)
}

func TestServerKilledDuringUploadLeavesPreviousBackupWhole(t *testing.T) {
	fan := startServer(t).newFan()
	cardID := fan.createCard()
	process := fan.startProcess()
	// The lock stops the upload after its file is written and before its row is.
	blocker, err := fan.pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { _ = blocker.Rollback(t.Context()) }()
	_, err = blocker.Exec(t.Context(), `SELECT FROM card_backups FOR UPDATE`)
	require.NoError(t, err)
	lostResponse := startRequest(func() response { return fan.withInstance(process.instance).putCard(cardID, 1, secondContent, nil) })
	waitUntil(t, func() bool { return len(fan.listStoredFiles()) == 2 })

	process.killProcess()
	require.NoError(t, blocker.Commit(t.Context()))

	require.Error(t, receiveValue(t, lostResponse).transportErr)
	assert.JSONEq(t, firstContent, fan.getCardContent(cardID))
}
