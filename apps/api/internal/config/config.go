// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"reflect"
	"time"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretByteCount = 32
	// maxEngineTimeout keeps a translation within the app's 30 s timeout and the reservation lease.
	maxEngineTimeout = 25 * time.Second
)

// Variables maps environment variable names to their values. An empty value selects the default.
type Variables = map[string]string

// Section is a group of variables that is loaded together.
type Section interface {
	validate() error
}

// Load parses one section. The error names each missing or invalid variable.
func Load[S Section](variables Variables) (S, error) {
	section, err := env.ParseAsWithOptions[S](env.Options{Environment: variables})
	// A ParseError names the struct field, not the variable.
	if parseError, isParseError := errors.AsType[env.ParseError](err); isParseError {
		field, _ := reflect.TypeFor[S]().FieldByName(parseError.Name)
		return section, fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), err)
	}
	if err != nil {
		return section, err
	}
	return section, section.validate()
}

// Server holds the variables that every entry point needs.
type Server struct {
	DatabaseURL      string        `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int32         `env:"DATABASE_POOL_SIZE" envDefault:"10"`
	Port             uint16        `env:"PORT" envDefault:"8080"`
	StorageDirectory string        `env:"STORAGE_DIRECTORY,notEmpty"`
	JWTSecret        string        `env:"JWT_SECRET,notEmpty"`
	TrustedProxies   List          `env:"TRUSTED_PROXIES"`
	EngineTimeout    time.Duration `env:"ENGINE_TIMEOUT" envDefault:"20s"`

	// Requests an hour per client IP. A concert hall shares one address, so they are high.
	TranslateLimitPerIP int `env:"TRANSLATE_LIMIT_PER_IP" envDefault:"6000"`
	CodeLimitPerIP      int `env:"CODE_LIMIT_PER_IP" envDefault:"300"`
	ReceiptLimitPerIP   int `env:"RECEIPT_LIMIT_PER_IP" envDefault:"1000"`
	EventLimitPerIP     int `env:"EVENT_LIMIT_PER_IP" envDefault:"6000"`
}

func (s Server) validate() error {
	var problems []error
	if len(s.JWTSecret) < minSecretByteCount {
		problems = append(problems, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(s.JWTSecret), minSecretByteCount))
	}
	if s.EngineTimeout > maxEngineTimeout {
		problems = append(problems, fmt.Errorf("ENGINE_TIMEOUT=%s, expected at most %s", s.EngineTimeout, maxEngineTimeout))
	}
	return errors.Join(append(problems,
		validatePositive("ENGINE_TIMEOUT", s.EngineTimeout),
		validatePositive("DATABASE_POOL_SIZE", s.DatabasePoolSize),
		validatePositive("TRANSLATE_LIMIT_PER_IP", s.TranslateLimitPerIP),
		validatePositive("CODE_LIMIT_PER_IP", s.CodeLimitPerIP),
		validatePositive("RECEIPT_LIMIT_PER_IP", s.ReceiptLimitPerIP),
		validatePositive("EVENT_LIMIT_PER_IP", s.EventLimitPerIP),
	)...)
}

// Values of AI_TOKEN_LIMIT_FIELD.
const (
	FieldMaxCompletionTokens = "max_completion_tokens"
	FieldMaxTokens           = "max_tokens"
)

// AI addresses an OpenAI-compatible chat-completions endpoint.
type AI struct {
	BaseURL         string `env:"AI_BASE_URL,notEmpty"`
	APIKey          string `env:"AI_API_KEY"`
	Model           string `env:"AI_MODEL,notEmpty"`
	TokenLimitField string `env:"AI_TOKEN_LIMIT_FIELD" envDefault:"max_completion_tokens"`
}

func (a AI) validate() error {
	return errors.Join(
		validateHTTPURL("AI_BASE_URL", a.BaseURL),
		validateEnum("AI_TOKEN_LIMIT_FIELD", a.TokenLimitField, FieldMaxCompletionTokens, FieldMaxTokens),
	)
}

// PlainTranslator addresses an optional LibreTranslate server.
type PlainTranslator struct {
	URL    string `env:"PLAIN_TRANSLATOR_URL"`
	APIKey string `env:"PLAIN_TRANSLATOR_API_KEY"`
}

func (p PlainTranslator) validate() error {
	if p.URL == "" {
		return nil
	}
	return validateHTTPURL("PLAIN_TRANSLATOR_URL", p.URL)
}

// Values of SMTP_TLS.
const (
	TLSModeStartTLS = "starttls"
	TLSModeImplicit = "tls"
	TLSModeNone     = "none"
)

// SMTP addresses the mail server that sends sign-in codes.
type SMTP struct {
	Host     string        `env:"SMTP_HOST,notEmpty"`
	Port     int           `env:"SMTP_PORT" envDefault:"587"`
	Username string        `env:"SMTP_USERNAME"`
	Password string        `env:"SMTP_PASSWORD"`
	From     string        `env:"SMTP_FROM,notEmpty"`
	TLSMode  string        `env:"SMTP_TLS" envDefault:"starttls"`
	Timeout  time.Duration `env:"SMTP_TIMEOUT" envDefault:"8s"`
}

func (s SMTP) validate() error {
	return errors.Join(
		validateEnum("SMTP_TLS", s.TLSMode, TLSModeStartTLS, TLSModeImplicit, TLSModeNone),
		validateMailbox("SMTP_FROM", s.From),
		validatePositive("SMTP_PORT", s.Port),
		validatePositive("SMTP_TIMEOUT", s.Timeout),
	)
}
