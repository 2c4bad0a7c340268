package store

import (
	"time"

	"github.com/google/uuid"

	"hometime/server/internal/model"
)

// Paged queries compare their sort key with a bound and read page.Limit+1 rows. The first page has
// a bound beyond every row, so that all pages share one statement and one index plan.

// getUpperBound returns the exclusive bound of a newest-first page.
func getUpperBound(page model.Page) model.Cursor {
	if page.Cursor == nil {
		return model.Cursor{At: time.Date(9999, time.December, 31, 0, 0, 0, 0, time.UTC)}
	}
	return *page.Cursor
}

// getLowerBoundID returns the exclusive bound of a page in id order.
func getLowerBoundID(page model.Page) uuid.UUID {
	if page.Cursor == nil {
		return uuid.Nil
	}
	return page.Cursor.ID
}

// trimPage drops the row beyond page.Limit. If there was one, it also returns the next cursor.
func trimPage[T any](items []T, page model.Page, getCursor func(T) model.Cursor) ([]T, *string) {
	if len(items) <= page.Limit {
		return items, nil
	}
	return items[:page.Limit], new(getCursor(items[page.Limit-1]).Encode())
}
