package servertest

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/store"
)

const maxConnectionsPerStore = 6

// buildDatabaseURL keeps the host and credentials of DATABASE_URL and replaces its database.
func buildDatabaseURL(databaseName string) (string, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432/hometime_dev?sslmode=disable"))
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/" + databaseName
	return databaseURL.String(), nil
}

func executeMaintenanceSQL(sql string) error {
	maintenanceURL, err := buildDatabaseURL("postgres")
	if err != nil {
		return err
	}
	return ExecuteSQL(maintenanceURL, sql)
}

// CreateNamedDatabase creates a database without tables, and returns its URL.
func CreateNamedDatabase(name string) (databaseURL string, err error) {
	if err := executeMaintenanceSQL("CREATE DATABASE " + name); err != nil {
		return "", fmt.Errorf("PostgreSQL is required; set DATABASE_URL to its address: %w", err)
	}
	return buildDatabaseURL(name)
}

// DropDatabase drops a database and closes its connections.
func DropDatabase(name string) error {
	return executeMaintenanceSQL("DROP DATABASE " + name + " WITH (FORCE)")
}

type testDatabase struct {
	name, url string
}

func createTestDatabase(t testing.TB) testDatabase {
	t.Helper()
	name := "hometime_test_" + strings.ToLower(rand.Text())
	databaseURL, err := CreateNamedDatabase(name)
	require.NoError(t, err)
	return testDatabase{name: name, url: databaseURL}
}

// CreateEmptyDatabase creates a database without tables that is dropped when the test ends, and
// returns its URL.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	database := createTestDatabase(t)
	t.Cleanup(func() { assert.NoError(t, DropDatabase(database.name)) })
	return database.url
}

// CreateDatabase returns the URL of a migrated database without rows, which no other test uses until
// this one ends, and an open store.
func CreateDatabase(t testing.TB) (databaseURL string, database *store.Store) {
	t.Helper()
	databaseURL = sharedDatabases.leaseDatabase(t).url
	require.NoError(t, ExecuteSQL(databaseURL, truncateTablesSQL))
	database = OpenStore(t, databaseURL)
	require.NoError(t, database.Migrate(t.Context()))
	return databaseURL, database
}

// OpenStore opens a store that is closed when the test ends.
func OpenStore(t testing.TB, databaseURL string, options ...store.Option) *store.Store {
	t.Helper()
	database, err := store.Open(t.Context(), databaseURL, maxConnectionsPerStore, options...)
	require.NoError(t, err)
	t.Cleanup(database.Close)
	return database
}

// ExecuteSQL runs one statement on a connection of its own.
func ExecuteSQL(databaseURL, sql string, arguments ...any) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, sql, arguments...)
	return err
}

// QueryColumn returns the only column of each row, for assertions on what the API does not expose.
func QueryColumn[T any](t testing.TB, databaseURL, sql string, arguments ...any) []T {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	rows, err := connection.Query(t.Context(), sql, arguments...)
	require.NoError(t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[T])
	require.NoError(t, err)
	return values
}
