package fakes

import (
	"context"
	"fmt"
	"io"
	"sync"
)

// Mailer implements auth.Mailer by printing each code to Output.
type Mailer struct {
	Output io.Writer

	codesByEmail sync.Map
}

// SendCode implements auth.Mailer.
func (m *Mailer) SendCode(_ context.Context, email, code, language string) error {
	m.codesByEmail.Store(email, code)
	_, err := fmt.Fprintf(m.Output, "Sign-in code for %s (%s): %s\n", email, language, code)
	return err
}

// GetLastCode returns the last code sent to a normalized address.
func (m *Mailer) GetLastCode(email string) (code string, isFound bool) {
	value, _ := m.codesByEmail.Load(email)
	code, isFound = value.(string)
	return code, isFound
}
