package config

import (
	"errors"
	"fmt"
	"io/fs"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/joho/godotenv"
)

// dotenvPath is the repository's .env file, relative to apps/api.
const dotenvPath = "../../.env"

// ReadLocalVariables returns the environment over the repository's optional .env file. It serves the
// commands that run from a checkout; the production server reads only its environment.
func ReadLocalVariables() (Variables, error) {
	if err := godotenv.Load(dotenvPath); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("read .env: %w", err)
	}
	return env.ToMap(os.Environ()), nil
}
