package store

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hometime/server/internal/model"
)

// querier is the pool or a transaction.
type querier interface {
	Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error)
}

// queryAll returns every row. The slice is never nil, so it encodes as a JSON array.
func queryAll[T any](ctx context.Context, db querier, readRow pgx.RowToFunc[T], sql string, arguments ...any) ([]T, error) {
	rows, err := db.Query(ctx, sql, arguments...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, readRow)
}

// queryOptional returns the first row, or nil when there is none.
func queryOptional[T any](ctx context.Context, db querier, readRow pgx.RowToFunc[T], sql string, arguments ...any) (*T, error) {
	items, err := queryAll(ctx, db, readRow, sql, arguments...)
	return getFirstOrNil(items), err
}

func getFirstOrNil[T any](items []T) *T {
	if len(items) == 0 {
		return nil
	}
	return &items[0]
}

// queryOne returns the first row, or a notFound refusal when there is none.
func queryOne[T any](ctx context.Context, db querier, readRow pgx.RowToFunc[T], sql string, arguments ...any) (T, error) {
	rows, _ := db.Query(ctx, sql, arguments...) // CollectOneRow returns the query's error.
	item, err := pgx.CollectOneRow(rows, readRow)
	if errors.Is(err, pgx.ErrNoRows) {
		err = model.NewError(model.ErrorCodeNotFound)
	}
	return item, err
}

// collectInto returns a batch callback that stores the rows of its query in items.
func collectInto[T any](items *[]T, readRow pgx.RowToFunc[T]) func(pgx.Rows) error {
	return func(rows pgx.Rows) (err error) {
		*items, err = pgx.CollectRows(rows, readRow)
		return err
	}
}

// replaceNotFound turns a notFound refusal into one with code, and returns other errors unchanged.
func replaceNotFound(err error, code model.ErrorCode) error {
	if model.GetErrorCode(err) == model.ErrorCodeNotFound {
		return model.NewError(code)
	}
	return err
}

// generateID returns a version 7 UUID. These sort by creation time, which orders lists and keeps
// inserts at the end of each primary key index.
func generateID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
