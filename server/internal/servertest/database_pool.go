package servertest

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
)

const truncateTablesSQL = `
	DO $$ BEGIN
		EXECUTE (SELECT coalesce('TRUNCATE ' || string_agg(tablename, ', ') || ' RESTART IDENTITY', '')
			FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'goose_db_version');
	END $$`

var sharedDatabases databasePool

// databasePool passes the database of a finished test to the next parallel test, because each
// DROP DATABASE forces a checkpoint. It drops its databases as soon as no test holds one.
type databasePool struct {
	mutex         sync.Mutex
	idleDatabases []testDatabase
	leaseCount    int
}

// leaseDatabase returns a database that is the test's until it ends.
func (p *databasePool) leaseDatabase(t testing.TB) testDatabase {
	t.Helper()
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if len(p.idleDatabases) == 0 {
		p.idleDatabases = []testDatabase{createTestDatabase(t)}
	}
	database := p.idleDatabases[0]
	p.idleDatabases = p.idleDatabases[1:]
	p.leaseCount++
	t.Cleanup(func() { p.releaseDatabase(t, database) })
	return database
}

func (p *databasePool) releaseDatabase(t testing.TB, database testDatabase) {
	t.Helper()
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.idleDatabases = append(p.idleDatabases, database)
	p.leaseCount--
	if p.leaseCount > 0 {
		return
	}
	for _, idleDatabase := range p.idleDatabases {
		assert.NoError(t, DropDatabase(idleDatabase.name))
	}
	p.idleDatabases = nil
}
