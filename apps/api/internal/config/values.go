package config

import (
	"fmt"
	"net/mail"
	"net/url"
	"slices"
	"strings"
)

// List is a variable whose items are separated by commas, spaces or both.
type List []string

// UnmarshalText implements encoding.TextUnmarshaler.
func (l *List) UnmarshalText(text []byte) error {
	*l = strings.Fields(strings.ReplaceAll(string(text), ",", " "))
	return nil
}

func validatePositive[N ~int | ~int32 | ~int64](name string, value N) error {
	if value <= 0 {
		return fmt.Errorf("%s=%v, expected a positive value", name, value)
	}
	return nil
}

func validateEnum(name, value string, allowedValues ...string) error {
	if !slices.Contains(allowedValues, value) {
		return fmt.Errorf("%s=%q, expected one of %s", name, value, strings.Join(allowedValues, ", "))
	}
	return nil
}

// validateHTTPURL omits value from its error, since a URL can hold credentials.
func validateHTTPURL(name, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s is not an http:// or https:// URL", name)
	}
	return nil
}

func validateMailbox(name, value string) error {
	if _, err := mail.ParseAddress(value); err != nil {
		return fmt.Errorf("%s=%q is not an e-mail address: %w", name, value, err)
	}
	return nil
}
