package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hometime/server/internal/model"
)

const (
	// OutboxLease is how long a row waits for its task before it is claimed again. It is also the
	// first retry delay, which doubles with each attempt.
	OutboxLease         = 15 * time.Second
	maxOutboxRetryDelay = 15 * time.Minute

	// replanEachTime avoids a prepared statement, which would keep the sequential scan that suited an
	// empty outbox after a burst has filled it.
	replanEachTime = pgx.QueryExecModeCacheDescribe
)

// OutboxClaim assigns outbox rows to one task. It is the task's payload, so Redis holds only ids.
type OutboxClaim struct {
	TaskID uuid.UUID `json:"taskId"`
	RowIDs []int64   `json:"rowIds"`
}

// ClaimOutboxRows leases up to maxRowCount due rows of channel, new rows before retries.
func (s *Store) ClaimOutboxRows(
	ctx context.Context, channel model.NotificationChannel, maxRowCount int, now time.Time,
) (claim OutboxClaim, err error) {
	claim.TaskID = generateID()
	claim.RowIDs, err = queryAll(ctx, s.pool, pgx.RowTo[int64], `
		UPDATE outbox SET task_id = $1, next_attempt_at = $2
		WHERE id = ANY(ARRAY(
			SELECT id FROM outbox WHERE next_attempt_at <= $3 AND notification ->> 'channel' = $4
			ORDER BY next_attempt_at, id LIMIT $5 FOR UPDATE SKIP LOCKED))
		RETURNING id`, replanEachTime, claim.TaskID, now.Add(OutboxLease), now, channel, maxRowCount)
	return claim, err
}

// ReleaseOutboxClaim makes the rows of a task that could not be enqueued due again.
func (s *Store) ReleaseOutboxClaim(ctx context.Context, claim OutboxClaim) error {
	_, err := s.pool.Exec(ctx, `
		UPDATE outbox SET task_id = NULL, next_attempt_at = DEFAULT WHERE id = ANY($1) AND task_id = $2`,
		replanEachTime, claim.RowIDs, claim.TaskID)
	return err
}

// StartDeliveries returns the rows that still belong to claim. It schedules their next attempt
// beforehand, so a temporary failure or a crash needs no further write.
func (s *Store) StartDeliveries(ctx context.Context, claim OutboxClaim, now time.Time) ([]model.Delivery, error) {
	return queryAll(ctx, s.pool, pgx.RowToStructByPos[model.Delivery], `
		WITH started AS (
			UPDATE outbox SET attempt_count = attempt_count + 1,
				next_attempt_at = $3::timestamptz + make_interval(secs => least($4 * 2 ^ attempt_count, $5))
			WHERE id = ANY($1) AND task_id = $2
			RETURNING id, attempt_count, notification)
		SELECT o.id, o.attempt_count, o.notification,
			coalesce(o.notification ->> 'language', d.language, ''),
			coalesce(t.platform, ''), coalesce(t.token, ''), coalesce(p.state, ''),
			coalesce(o.notification -> 'childNames',
				(SELECT jsonb_agg(c.first_name ORDER BY pc.position) FROM `+passChildRows+`))
		FROM started o
		LEFT JOIN delegates d ON d.id = (o.notification ->> 'delegateId')::uuid
		LEFT JOIN device_tokens t ON t.delegate_id = d.id
		LEFT JOIN passes p ON p.id = (o.notification ->> 'passId')::uuid`,
		replanEachTime, claim.RowIDs, claim.TaskID, now, OutboxLease.Seconds(), maxOutboxRetryDelay.Seconds())
}

// FinishDeliveries deletes the outbox rows rowIDs, and the device tokens that a push service
// reported as unregistered, unless the app has registered them again since startedAt.
func (s *Store) FinishDeliveries(ctx context.Context, rowIDs []int64, unregisteredTokens []string, startedAt time.Time) error {
	if len(unregisteredTokens) > 0 {
		_, err := s.pool.Exec(ctx, `DELETE FROM device_tokens WHERE token = ANY($1) AND updated_at <= $2`,
			unregisteredTokens, startedAt)
		if err != nil {
			return err
		}
	}
	_, err := s.pool.Exec(ctx, `DELETE FROM outbox WHERE id = ANY($1)`, replanEachTime, rowIDs)
	return err
}

// CountOutboxRows returns the number of notifications that have not been delivered.
func (s *Store) CountOutboxRows(ctx context.Context) (int, error) {
	return queryOne(ctx, s.pool, pgx.RowTo[int], `SELECT count(*) FROM outbox`)
}
