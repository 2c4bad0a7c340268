package worker

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"

	"hometime/server/internal/store"
)

const (
	pollInterval    = 200 * time.Millisecond
	relayRetryDelay = time.Second
	relayTimeout    = 5 * time.Second
)

// runRelay moves due outbox rows to queue until ctx ends.
func (w *Worker) runRelay(ctx context.Context, client *asynq.Client, queue queue) {
	for ctx.Err() == nil {
		delay := pollInterval
		rowCount, err := w.relayRows(ctx, client, queue)
		if err != nil {
			slog.ErrorContext(ctx, "outbox relay failed", "channel", queue.channel, "error", err)
			delay = relayRetryDelay
		} else if rowCount == queue.rowsPerTask {
			continue
		}
		select {
		case <-time.After(delay):
		case <-ctx.Done():
		}
	}
}

// relayRows enqueues at most one task. A shutdown does not interrupt it, because claimed rows
// without a task would have to wait for their lease to expire.
func (w *Worker) relayRows(ctx context.Context, client *asynq.Client, queue queue) (rowCount int, err error) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), relayTimeout)
	defer cancel()
	claim, err := w.Store.ClaimOutboxRows(ctx, queue.channel, queue.rowsPerTask, w.Now())
	if err != nil || len(claim.RowIDs) == 0 {
		return 0, err
	}
	payload, err := json.Marshal(claim)
	if err != nil {
		return 0, err
	}
	// The outbox retries each row by itself, so asynq does not retry the task.
	_, err = client.EnqueueContext(ctx, asynq.NewTask(deliveryTaskType, payload),
		asynq.Queue(queue.name), asynq.MaxRetry(0), asynq.Timeout(store.OutboxLease))
	if err != nil {
		return 0, errors.Join(fmt.Errorf("enqueue delivery task: %w", err), w.Store.ReleaseOutboxClaim(ctx, claim))
	}
	return len(claim.RowIDs), nil
}
