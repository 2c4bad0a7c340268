package store

import (
	"context"
	"time"

	"hometime/server/internal/model"
)

// rateLimit allows maxHitCount hits per subject in a window that starts with the first hit.
// The message of its refusal is "error.rateLimited.<scope>".
type rateLimit struct {
	scope       string
	maxHitCount int
	window      time.Duration
}

// consumeRateLimit counts one hit, or returns a rateLimited refusal. A rollback undoes the hit.
func (tx *transaction) consumeRateLimit(ctx context.Context, limit rateLimit, subject string) error {
	var hitCount int
	var expiresAt time.Time
	err := tx.QueryRow(ctx, `
		INSERT INTO rate_limits AS r (scope, subject, hit_count, expires_at) VALUES ($1, $2, 1, $4)
		ON CONFLICT (scope, subject) DO UPDATE SET
			hit_count = CASE WHEN r.expires_at <= $3 THEN 1 ELSE r.hit_count + 1 END,
			expires_at = CASE WHEN r.expires_at <= $3 OR r.hit_count = 0 THEN $4 ELSE r.expires_at END
		RETURNING hit_count, expires_at`,
		limit.scope, subject, tx.now, tx.now.Add(limit.window)).Scan(&hitCount, &expiresAt)
	if err != nil {
		return err
	}
	if hitCount > limit.maxHitCount {
		return &model.Error{Code: model.ErrorCodeRateLimited, Detail: limit.scope, RetryAfter: expiresAt.Sub(tx.now)}
	}
	return nil
}

// refundRateLimit takes back one hit that an earlier transaction committed.
func (tx *transaction) refundRateLimit(ctx context.Context, limit rateLimit, subject string) error {
	_, err := tx.Exec(ctx, `
		UPDATE rate_limits SET hit_count = hit_count - 1 WHERE scope = $1 AND subject = $2 AND hit_count > 0`,
		limit.scope, subject)
	return err
}
