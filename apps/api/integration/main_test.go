// Package integration tests the whole server over HTTP, on a real PostgreSQL database.
package integration

import (
	"context"
	"errors"
	"fmt"
	"os"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"

	"ttobak/api"
	"ttobak/api/dev/devdatabase"
)

var (
	// testDatabase is created for this run. Each test has its own schema in it.
	testDatabase devdatabase.Database
	spec         *openapi3.T
	specRouter   routers.Router
)

func TestMain(m *testing.M) {
	run := func() error { return runTests(m) }
	if os.Getenv(serverProcessVariable) != "" {
		run = runServerProcess
	}
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runTests(m *testing.M) (err error) {
	ctx := context.Background()
	if spec, err = openapi3.NewLoader().LoadFromData(api.Spec); err != nil {
		return err
	}
	if specRouter, err = gorillamux.NewRouter(spec); err != nil {
		return err
	}
	openapi3filter.RegisterBodyDecoder("image/jpeg", openapi3filter.FileBodyDecoder)

	if testDatabase, err = devdatabase.CreateTemporary(ctx, "ttobak_test"); err != nil {
		return err
	}
	if m.Run() != 0 {
		err = errors.New("tests failed")
	}
	return errors.Join(err, testDatabase.Drop(ctx))
}
