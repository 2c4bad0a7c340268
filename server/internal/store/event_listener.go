package store

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"hometime/server/internal/model"
)

const (
	listenerTimeout = 4 * time.Second
	// listenerPingInterval bounds how long a half-open connection goes undetected.
	listenerPingInterval = 5 * time.Second
)

// ListenForEvents opens a connection outside the pool, calls onStart once it is listening, and then
// calls onEvent for each published event. It returns when the connection fails or ctx ends.
func (s *Store) ListenForEvents(ctx context.Context, onStart func(), onEvent func(model.Event)) error {
	connectCtx, cancel := context.WithTimeout(ctx, listenerTimeout)
	defer cancel()
	connection, err := pgx.ConnectConfig(connectCtx, s.pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect listener: %w", err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(connectCtx, "LISTEN "+eventChannel); err != nil {
		return fmt.Errorf("listen on %s: %w", eventChannel, err)
	}
	onStart()

	for {
		event, err := receiveEvent(ctx, connection)
		if pgconn.Timeout(err) {
			err = pingListener(ctx, connection)
		} else if err == nil {
			onEvent(event)
		}
		if err != nil {
			return fmt.Errorf("receive event: %w", err)
		}
	}
}

func receiveEvent(ctx context.Context, connection *pgx.Conn) (model.Event, error) {
	ctx, cancel := context.WithTimeout(ctx, listenerPingInterval)
	defer cancel()
	notification, err := connection.WaitForNotification(ctx)
	if err != nil {
		return model.Event{}, err
	}
	var event model.Event
	err = json.Unmarshal([]byte(notification.Payload), &event)
	return event, err
}

func pingListener(ctx context.Context, connection *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, listenerTimeout)
	defer cancel()
	return connection.Ping(ctx)
}
