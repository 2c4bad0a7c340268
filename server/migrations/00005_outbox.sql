-- +goose Up

-- Pushes and SMS that have not been delivered. A row is written in the transaction that causes it,
-- and deleted when its delivery succeeds or fails permanently.
CREATE TABLE outbox (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    notification    jsonb       NOT NULL,
    -- The only task that may deliver the row. It is replaced when next_attempt_at passes.
    task_id         uuid,
    next_attempt_at timestamptz NOT NULL DEFAULT '-infinity',
    attempt_count   integer     NOT NULL DEFAULT 0,
    created_at      timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX outbox_by_due_time ON outbox ((notification ->> 'channel'), next_attempt_at, id);

-- +goose Down
DROP TABLE outbox;
