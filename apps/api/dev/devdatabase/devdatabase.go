// Package devdatabase creates databases for the dev server, the tests and the benchmark.
package devdatabase

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	defaultURL          = "postgres:///ttobak_dev"
	maintenanceDatabase = "postgres"
)

// Database is a database that may not exist yet.
type Database struct {
	URL  string
	Name string
}

// ReadFromEnvironment returns the database of DATABASE_URL, or ttobak_dev on the local server.
func ReadFromEnvironment() (Database, error) {
	databaseURL := cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return Database{}, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	return Database{URL: databaseURL, Name: connectionConfig.Database}, nil
}

// CreateTemporary creates a database with a random name on the server of DATABASE_URL.
func CreateTemporary(ctx context.Context, namePrefix string) (Database, error) {
	address, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
	if err != nil || address.Scheme == "" {
		return Database{}, errors.New("DATABASE_URL is not a postgres:// URL")
	}
	name := namePrefix + "_" + strings.ToLower(rand.Text())
	address.Path = "/" + name
	created := Database{URL: address.String(), Name: name}
	return created, created.CreateIfMissing(ctx)
}

// CreateIfMissing creates the database unless it accepts a connection. Its error is one line.
func (d Database) CreateIfMissing(ctx context.Context) error {
	connection, err := pgx.Connect(ctx, d.URL)
	if err == nil {
		return connection.Close(ctx)
	}
	if serverError, isServerError := errors.AsType[*pgconn.PgError](err); isServerError && serverError.Code == pgerrcode.InvalidCatalogName {
		err = d.executeMaintenanceSQL(ctx, "CREATE DATABASE "+pgx.Identifier{d.Name}.Sanitize())
	}
	if err != nil {
		cause := strings.Join(strings.Fields(err.Error()), " ")
		return fmt.Errorf("cannot open database %s: start PostgreSQL or set DATABASE_URL (%s)", d.Name, cause)
	}
	return nil
}

// Drop removes the database and closes its connections.
func (d Database) Drop(ctx context.Context) error {
	return d.executeMaintenanceSQL(ctx, "DROP DATABASE "+pgx.Identifier{d.Name}.Sanitize()+" WITH (FORCE)")
}

func (d Database) executeMaintenanceSQL(ctx context.Context, sql string) error {
	connectionConfig, err := pgx.ParseConfig(d.URL)
	if err != nil {
		return err
	}
	connectionConfig.Database = maintenanceDatabase
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, sql)
	return errors.Join(err, connection.Close(ctx))
}
