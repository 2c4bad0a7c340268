// Package store holds all SQL. An exported method owns its transaction and asks package model for
// each decision.
//
// Transactions take row locks in this order, which rules out deadlocks between them:
//
//  1. the one school, family or delegate that the request is about;
//  2. passes, in id order;
//  3. children, in id order.
//
// Locks are FOR NO KEY UPDATE, which does not block the foreign key checks of other transactions.
package store

import (
	"context"
	"fmt"
	"time"

	"github.com/bytedance/sonic"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"

	"hometime/server/migrations"
)

// connectTimeout frees the pool slot of a connection attempt that gets no answer.
const connectTimeout = 4 * time.Second

// Store is the PostgreSQL database.
type Store struct {
	pool *pgxpool.Pool
}

// Option adjusts the connection pool.
type Option func(*pgxpool.Config)

// WithQueryTracer reports every statement to tracer, and batches too if it is a pgx.BatchTracer.
func WithQueryTracer(tracer pgx.QueryTracer) Option {
	return func(poolConfig *pgxpool.Config) { poolConfig.ConnConfig.Tracer = tracer }
}

// Open creates a pool of at most maxConnectionCount connections. It connects on first use.
func Open(ctx context.Context, databaseURL string, maxConnectionCount int32, options ...Option) (*Store, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.MaxConns = maxConnectionCount
	poolConfig.ConnConfig.ConnectTimeout = connectTimeout
	poolConfig.AfterConnect = registerTypes
	for _, applyOption := range options {
		applyOption(poolConfig)
	}
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	return &Store{pool: pool}, nil
}

func registerTypes(_ context.Context, connection *pgx.Conn) error {
	// Without this, pgx formats each uuid.UUID argument as text and parses it again.
	pgxuuid.Register(connection.TypeMap())
	// Every pass and pickup has JSON columns, and encoding/json would dominate the cost of reading them.
	json := sonic.ConfigStd
	connection.TypeMap().RegisterTypes([]*pgtype.Type{
		{Name: "json", OID: pgtype.JSONOID, Codec: &pgtype.JSONCodec{Marshal: json.Marshal, Unmarshal: json.Unmarshal}},
		{Name: "jsonb", OID: pgtype.JSONBOID, Codec: &pgtype.JSONBCodec{Marshal: json.Marshal, Unmarshal: json.Unmarshal}},
	})
	// UTC keeps responses independent of the host's time zone.
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// Close waits for running queries and closes every connection.
func (s *Store) Close() {
	s.pool.Close()
}

// Migrate applies the pending migrations under an advisory lock, so replicas can start together.
func (s *Store) Migrate(ctx context.Context) error {
	const lockRetrySeconds, lockRetryCount = 1, 300
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetrySeconds, lockRetryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	database := stdlib.OpenDBFromPool(s.pool)
	defer database.Close()
	provider, err := goose.NewProvider(goose.DialectPostgres, database, migrations.Files,
		goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
