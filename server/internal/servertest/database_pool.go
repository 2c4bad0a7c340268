package servertest

import (
	"sync"
	"testing"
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
	mutex      sync.Mutex
	idleNames  []string
	leaseCount int
}

// leaseDatabase returns the name of a database that is the test's until it ends.
func (p *databasePool) leaseDatabase(t testing.TB) string {
	t.Helper()
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if len(p.idleNames) == 0 {
		p.idleNames = []string{createNamedDatabase(t)}
	}
	name := p.idleNames[0]
	p.idleNames = p.idleNames[1:]
	p.leaseCount++
	t.Cleanup(func() { p.releaseDatabase(t, name) })
	return name
}

func (p *databasePool) releaseDatabase(t testing.TB, name string) {
	t.Helper()
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.idleNames = append(p.idleNames, name)
	p.leaseCount--
	if p.leaseCount > 0 {
		return
	}
	for _, idleName := range p.idleNames {
		dropDatabase(t, idleName)
	}
	p.idleNames = nil
}
