package servertest

import (
	"cmp"
	"context"
	"crypto/rand"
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

// GetRedisURL returns REDIS_URL, or the address of a local Redis.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379/0")
}

// buildDatabaseURL keeps the host and credentials of DATABASE_URL and replaces its database.
func buildDatabaseURL(t testing.TB, databaseName string) string {
	t.Helper()
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432/hometime_dev?sslmode=disable"))
	require.NoError(t, err, "DATABASE_URL")
	databaseURL.Path = "/" + databaseName
	return databaseURL.String()
}

func createNamedDatabase(t testing.TB) (name string) {
	t.Helper()
	name = "hometime_test_" + strings.ToLower(rand.Text())
	require.NoError(t, ExecuteSQL(buildDatabaseURL(t, "postgres"), "CREATE DATABASE "+name),
		"the tests need PostgreSQL; set DATABASE_URL to its address")
	return name
}

func dropDatabase(t testing.TB, name string) {
	t.Helper()
	assert.NoError(t, ExecuteSQL(buildDatabaseURL(t, "postgres"), "DROP DATABASE "+name+" WITH (FORCE)"))
}

// CreateEmptyDatabase creates a database without tables that is dropped when the test ends, and
// returns its URL.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	name := createNamedDatabase(t)
	t.Cleanup(func() { dropDatabase(t, name) })
	return buildDatabaseURL(t, name)
}

// CreateDatabase returns the URL of a migrated database without rows, which no other test uses until
// this one ends, and an open store.
func CreateDatabase(t testing.TB) (databaseURL string, database *store.Store) {
	t.Helper()
	databaseURL = buildDatabaseURL(t, sharedDatabases.leaseDatabase(t))
	require.NoError(t, ExecuteSQL(databaseURL, truncateTablesSQL))
	database = OpenStore(t, databaseURL)
	require.NoError(t, database.Migrate(t.Context()))
	return databaseURL, database
}

// OpenStore opens a store that is closed when the test ends.
func OpenStore(t testing.TB, databaseURL string) *store.Store {
	t.Helper()
	database, err := store.Open(t.Context(), databaseURL, maxConnectionsPerStore)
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
