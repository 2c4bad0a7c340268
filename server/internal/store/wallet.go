package store

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hometime/server/internal/model"
)

const selectWalletPasses = `SELECT ` + passColumns + ` FROM ` + heldPassTables + `
	WHERE p.delegate_id = $1 AND p.hidden_at IS NULL`

// ListWalletPasses returns every pass that the delegate has accepted and not removed.
func (s *Store) ListWalletPasses(ctx context.Context, delegateID uuid.UUID, now time.Time) (model.PassList, error) {
	passes, err := queryAll(ctx, s.pool, newPassReader(now), selectWalletPasses+` ORDER BY p.id DESC`, delegateID)
	return model.PassList{Passes: passes, ServerTime: now}, err
}

// GetWalletPass returns one pass of the delegate's wallet and its latest pickup.
func (s *Store) GetWalletPass(ctx context.Context, delegateID, passID uuid.UUID, now time.Time) (model.PassDetail, error) {
	var passes []model.Pass
	var pickups []model.Pickup
	batch := &pgx.Batch{}
	// The pass is read last, so that its state is never older than the pickup.
	batch.Queue(selectPickups+` WHERE pass_id = $1`+orderNewestFirst+` LIMIT 1`, passID).
		Query(collectInto(&pickups, readPickup))
	batch.Queue(selectWalletPasses+` AND p.id = $2`, delegateID, passID).Query(collectInto(&passes, newPassReader(now)))
	if err := s.pool.SendBatch(ctx, batch).Close(); err != nil {
		return model.PassDetail{}, err
	}
	if len(passes) == 0 {
		return model.PassDetail{}, model.NewError(model.ErrorCodeNotFound)
	}
	return model.PassDetail{Pass: passes[0], LatestPickup: getFirstOrNil(pickups), ServerTime: now}, nil
}

// GetPassSecret returns the secret of an active pass to a delegate who has a selfie.
func (s *Store) GetPassSecret(ctx context.Context, session model.Session, passID uuid.UUID, now time.Time) (model.PassSecret, error) {
	var secret model.PassSecret
	var state model.PassState
	var validUntil *time.Time
	var hasSelfie, hasSession bool
	// The session is checked again in the snapshot of the secret. Otherwise a request that is in
	// flight during a new sign-in could hand the previous phone the rotated secret.
	err := s.pool.QueryRow(ctx, `
		SELECT encode(p.rotation_secret, 'hex'), p.rotation_epoch, p.state, p.valid_until,
			d.selfie_id IS NOT NULL, EXISTS (SELECT FROM sessions WHERE id = $3)
		FROM passes p JOIN delegates d ON d.id = p.delegate_id
		WHERE p.id = $1 AND p.delegate_id = $2 AND p.hidden_at IS NULL`, passID, session.DelegateID, session.ID,
	).Scan(&secret.Secret, &secret.RotationEpoch, &state, &validUntil, &hasSelfie, &hasSession)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return model.PassSecret{}, model.NewError(model.ErrorCodeNotFound)
	case err != nil:
		return model.PassSecret{}, err
	case !hasSession:
		return model.PassSecret{}, model.NewError(model.ErrorCodeUnauthorized)
	case !hasSelfie:
		return model.PassSecret{}, model.NewError(model.ErrorCodeSelfieRequired)
	case state.ApplyExpiry(validUntil, now) != model.PassStateActive:
		return model.PassSecret{}, model.NewError(model.ErrorCodePassNotActive)
	}
	return secret, nil
}

// RemoveWalletPass hides a pass from the delegate, and revokes it unless it has already ended.
func (s *Store) RemoveWalletPass(ctx context.Context, delegateID, passID uuid.UUID, now time.Time) error {
	return s.runTransaction(ctx, now, func(tx *transaction) error {
		pass, err := tx.lockPass(ctx, newPassFilter(`p.id = $1 AND p.delegate_id = $2`, passID, delegateID))
		if err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `UPDATE passes SET hidden_at = $2 WHERE id = $1 AND hidden_at IS NULL`, passID, now)
		if err != nil || pass.state.HasEnded() {
			return err
		}
		return tx.revokePasses(ctx, model.RevocationReasonRemoved, pass)
	})
}
