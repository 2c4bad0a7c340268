package store

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"

	"hometime/server/internal/model"
)

// transaction is a database transaction, the time of its request, and the events that it causes.
type transaction struct {
	pgx.Tx
	now    time.Time
	events []model.Event
}

// runTransaction commits when work returns nil, and then publishes the transaction's events.
func (s *Store) runTransaction(ctx context.Context, now time.Time, work func(*transaction) error) error {
	tx := &transaction{now: now}
	err := pgx.BeginFunc(ctx, s.pool, func(pgxTx pgx.Tx) error {
		tx.Tx = pgxTx
		return work(tx)
	})
	if err != nil {
		return err
	}
	s.publishEvents(ctx, tx.events...)
	return nil
}

func (tx *transaction) publishAfterCommit(event model.Event) {
	tx.events = append(tx.events, event)
}
