package config

import (
	"errors"
	"strings"

	"github.com/jackc/pgx/v5/pgxpool"
)

// defaultMaxConnectionCount replaces the default of pgx, which is as low as 4.
const defaultMaxConnectionCount = 16

// Database is the value of DATABASE_URL.
type Database struct {
	URL string
	// MaxConnectionCount is the URL's pool_max_conns parameter.
	MaxConnectionCount int32
}

// LoadDatabase reads only DATABASE_URL, which every command needs.
func LoadDatabase(environment map[string]string) (Database, error) {
	return parseDatabaseURL(environment["DATABASE_URL"])
}

func parseDatabaseURL(databaseURL string) (Database, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil || databaseURL == "" {
		return Database{}, errors.New("DATABASE_URL must be a URL such as postgres://localhost:5432/hometime")
	}
	if !strings.Contains(databaseURL, "pool_max_conns=") {
		poolConfig.MaxConns = defaultMaxConnectionCount
	}
	return Database{URL: databaseURL, MaxConnectionCount: poolConfig.MaxConns}, nil
}
