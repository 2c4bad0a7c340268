package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"hometime/server/internal/model"
)

// Ping returns nil when PostgreSQL answers.
func (s *Store) Ping(ctx context.Context) error {
	return s.pool.Ping(ctx)
}

// GetDatabaseName returns the name of the PostgreSQL database.
func (s *Store) GetDatabaseName(ctx context.Context) (string, error) {
	return queryOne(ctx, s.pool, pgx.RowTo[string], `SELECT current_database()`)
}

// GetPoolStatistics returns a snapshot of the connection pool.
func (s *Store) GetPoolStatistics() *pgxpool.Stat {
	return s.pool.Stat()
}

// DeleteExpiredCodes deletes expired sign-in codes and rate limit windows, which hold phone numbers
// and IP addresses. It skips locked rows, so it cannot deadlock with a sign-in.
func (s *Store) DeleteExpiredCodes(ctx context.Context, now time.Time) error {
	batch := &pgx.Batch{}
	batch.Queue(`
		DELETE FROM sign_in_codes WHERE id IN (
			SELECT id FROM sign_in_codes WHERE expires_at <= $1 FOR UPDATE SKIP LOCKED)`, now)
	batch.Queue(`
		DELETE FROM rate_limits WHERE (scope, subject) IN (
			SELECT scope, subject FROM rate_limits WHERE expires_at <= $1 FOR UPDATE SKIP LOCKED)`, now)
	return s.pool.SendBatch(ctx, batch).Close()
}

// ExpireInvitations persists the expiry of unanswered invitations and of their pending passes.
func (s *Store) ExpireInvitations(ctx context.Context, now time.Time) error {
	return s.runTransaction(ctx, now, func(tx *transaction) error {
		passes, err := tx.expirePasses(ctx, newPassFilter(
			`p.id IN (SELECT pass_id FROM invitations WHERE state = 'pending' AND expires_at <= $1)`, now))
		if err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `UPDATE invitations SET state = 'expired' WHERE pass_id = ANY($1) AND state = 'pending'`,
			listPassIDs(passes))
		return err
	})
}

// ExpirePasses persists the expiry of active passes and informs their delegates.
func (s *Store) ExpirePasses(ctx context.Context, now time.Time) error {
	return s.runTransaction(ctx, now, func(tx *transaction) error {
		_, err := tx.expirePasses(ctx, newPassFilter(`p.state = 'active' AND p.valid_until <= $1`, now))
		return err
	})
}

// expirePasses locks and returns the passes that match filter, and updates those that have expired.
func (tx *transaction) expirePasses(ctx context.Context, filter passFilter) ([]lockedPass, error) {
	passes, err := tx.lockPasses(ctx, filter)
	if err != nil {
		return nil, err
	}
	var expiredPassIDs []uuid.UUID
	for _, pass := range passes {
		if pass.state == model.PassStateExpired {
			expiredPassIDs = append(expiredPassIDs, pass.id)
			tx.publishPassState(pass, pass.state)
		}
	}
	_, err = tx.Exec(ctx, `UPDATE passes SET state = 'expired', `+advanceUpdatedAt+` WHERE id = ANY($2)`,
		tx.now, expiredPassIDs)
	return passes, err
}

// RotateDueSchools rotates the secrets of each school whose rotation interval has elapsed, with one
// transaction a school. Concurrent calls rotate a school once.
func (s *Store) RotateDueSchools(ctx context.Context, now time.Time) error {
	for {
		var schoolID *uuid.UUID
		err := s.runTransaction(ctx, now, func(tx *transaction) (err error) {
			schoolID, err = queryOptional(ctx, tx, pgx.RowTo[uuid.UUID], `
				SELECT id FROM schools WHERE last_rotated_at + rotation_interval_days * interval '24 hours' <= $1
				LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED`, now)
			if schoolID != nil {
				_, err = tx.rotateSchoolSecrets(ctx, *schoolID)
			}
			return err
		})
		if err != nil || schoolID == nil {
			return err
		}
	}
}
