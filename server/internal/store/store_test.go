package store_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/servertest"
)

func TestReplicasCanMigrateAtTheSameTime(t *testing.T) {
	databaseURL := servertest.CreateEmptyDatabase(t)

	results := servertest.RunConcurrently(3, func(int) error { return servertest.OpenStore(t, databaseURL).Migrate(t.Context()) })

	require.NoError(t, errors.Join(results...))
	assert.Empty(t, servertest.QueryColumn[int](t, databaseURL,
		`SELECT version_id FROM goose_db_version GROUP BY version_id HAVING count(*) > 1`))
}

func TestEveryForeignKeyLeadsAnIndex(t *testing.T) {
	databaseURL, _ := servertest.CreateDatabase(t)

	unindexedConstraints := servertest.QueryColumn[string](t, databaseURL, `
		SELECT conname FROM pg_constraint WHERE contype = 'f' AND NOT EXISTS (
			SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1] AND indpred IS NULL)`)

	assert.Empty(t, unindexedConstraints)
}
