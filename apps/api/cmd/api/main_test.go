package main

import (
	"log/slog"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttobak/api/internal/config"
)

func TestErrorNamesEachMissingVariable(t *testing.T) {
	err := runServer(config.Variables{}, slog.New(slog.DiscardHandler))

	for _, name := range []string{"DATABASE_URL", "STORAGE_DIRECTORY", "JWT_SECRET", "AI_BASE_URL", "AI_MODEL", "SMTP_HOST", "SMTP_FROM"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestBinaryLinksNoDevPackage(t *testing.T) {
	packages, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	assert.Contains(t, string(packages), "ttobak/api/internal/server")
	assert.NotContains(t, string(packages), "ttobak/api/dev")
}
