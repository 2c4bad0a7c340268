package store

import (
	"context"

	"github.com/jackc/pgx/v5"

	"hometime/server/internal/model"
)

// queueNotifications adds one statement to batch that writes notifications to the outbox.
// Send batch in the transaction that makes the change, so that both commit or neither does.
func queueNotifications(batch *pgx.Batch, notifications ...model.Notification) {
	if len(notifications) > 0 {
		batch.Queue(`INSERT INTO outbox (notification) SELECT jsonb_array_elements($1)`, notifications)
	}
}

// insertNotifications writes notifications to the outbox within tx.
func insertNotifications(ctx context.Context, tx pgx.Tx, notifications ...model.Notification) error {
	if len(notifications) == 0 {
		return nil
	}
	batch := &pgx.Batch{}
	queueNotifications(batch, notifications...)
	return tx.SendBatch(ctx, batch).Close()
}
