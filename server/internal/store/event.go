package store

import (
	"context"
	"log/slog"
	"time"

	"hometime/server/internal/model"
)

const (
	eventChannel        = "hometime_events"
	eventPublishTimeout = 2 * time.Second
)

// publishEvents sends events to every replica in one statement. Call it after the commit: NOTIFY
// takes a global lock, which inside the transaction would serialise commits. The change is already
// durable, so it continues when ctx is cancelled, and a failure is only logged; clients also poll.
func (s *Store) publishEvents(ctx context.Context, events ...model.Event) {
	if len(events) == 0 {
		return
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), eventPublishTimeout)
	defer cancel()
	_, err := s.pool.Exec(ctx, `SELECT pg_notify($1, event::text) FROM json_array_elements($2) AS event`,
		eventChannel, events)
	if err != nil {
		slog.ErrorContext(ctx, "publishing events failed", "eventCount", len(events), "error", err)
	}
}
