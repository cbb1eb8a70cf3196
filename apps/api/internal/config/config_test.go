package config_test

import (
	"errors"
	"os"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttobak/api/internal/config"
)

func newRequiredVariables() config.Variables {
	return config.Variables{
		"DATABASE_URL":      "postgres:///ttobak",
		"STORAGE_DIRECTORY": "storage",
		"JWT_SECRET":        "0123456789abcdef0123456789abcdef",
		"AI_BASE_URL":       "https://ai.example.com/v1",
		"AI_MODEL":          "model",
		"SMTP_HOST":         "mail.example.com",
		"SMTP_FROM":         "Ttobak <no-reply@example.com>",
	}
}

func loadAllSections(variables config.Variables) error {
	_, serverErr := config.Load[config.Server](variables)
	_, aiErr := config.Load[config.AI](variables)
	_, plainErr := config.Load[config.PlainTranslator](variables)
	_, smtpErr := config.Load[config.SMTP](variables)
	return errors.Join(serverErr, aiErr, plainErr, smtpErr)
}

func TestRequiredVariablesSuffice(t *testing.T) {
	assert.NoError(t, loadAllSections(newRequiredVariables()))
}

func TestEmptyValueSelectsDefault(t *testing.T) {
	variables := newRequiredVariables()
	variables["PORT"] = ""

	actual, err := config.Load[config.Server](variables)

	require.NoError(t, err)
	assert.Equal(t, uint16(8080), actual.Port)
}

func TestErrorNamesInvalidVariable(t *testing.T) {
	invalidValues := config.Variables{
		"JWT_SECRET":           "short",
		"PORT":                 "http",
		"DATABASE_POOL_SIZE":   "0",
		"ENGINE_TIMEOUT":       "40s",
		"CODE_LIMIT_PER_IP":    "-1",
		"AI_BASE_URL":          "ai.example.com/v1",
		"AI_TOKEN_LIMIT_FIELD": "tokens",
		"PLAIN_TRANSLATOR_URL": "localhost:5000",
		"SMTP_TLS":             "ssl",
		"SMTP_FROM":            "Ttobak",
		"SMTP_TIMEOUT":         "10",
	}

	for name, value := range invalidValues {
		variables := newRequiredVariables()
		variables[name] = value

		assert.ErrorContains(t, loadAllSections(variables), name)
	}
}

func TestExampleFileListsEveryVariable(t *testing.T) {
	example, err := os.ReadFile("../../../../.env.example")
	require.NoError(t, err)

	for _, section := range []any{&config.Server{}, &config.AI{}, &config.PlainTranslator{}, &config.SMTP{}} {
		variables, err := env.GetFieldParams(section)
		require.NoError(t, err)
		for _, variable := range variables {
			assert.Contains(t, string(example), "\n"+variable.Key+"=")
		}
	}
}
