package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"hometime/server/internal/model"
)

// RotateSecrets rotates the school's pass passID, or every active pass of the school when passID
// is nil. A pass that is not active keeps its secret.
func (s *Store) RotateSecrets(ctx context.Context, schoolID uuid.UUID, passID *uuid.UUID, now time.Time) (result model.RotationResult, err error) {
	err = s.runTransaction(ctx, now, func(tx *transaction) (err error) {
		if passID == nil {
			result.RotatedPassCount, err = tx.rotateSchoolSecrets(ctx, schoolID)
			return err
		}
		filter := newPassFilter(`p.id = $1 AND p.school_id = $2`, passID, schoolID)
		if _, err := tx.lockPass(ctx, filter); err != nil {
			return err
		}
		result.RotatedPassCount, err = tx.rotateSecrets(ctx, filter)
		return err
	})
	return result, err
}

// rotateSchoolSecrets rotates every active pass of the school and restarts its rotation interval.
func (tx *transaction) rotateSchoolSecrets(ctx context.Context, schoolID uuid.UUID) (passCount int, err error) {
	if _, err := tx.Exec(ctx, `UPDATE schools SET last_rotated_at = $2 WHERE id = $1`, schoolID, tx.now); err != nil {
		return 0, err
	}
	return tx.rotateSecrets(ctx, newPassFilter(`p.school_id = $1`, schoolID))
}

// rotateSecrets is replaceSecrets with a push for each pass.
func (tx *transaction) rotateSecrets(ctx context.Context, filter passFilter) (passCount int, err error) {
	passes, err := tx.replaceSecrets(ctx, filter)
	if err != nil {
		return 0, err
	}
	pushes := make([]model.Notification, len(passes))
	for index, pass := range passes {
		pushes[index] = model.NewSecretRotatedPush(*pass.delegateID, pass.id)
	}
	return len(passes), insertNotifications(ctx, tx, pushes...)
}

// replaceSecrets gives each active pass that matches filter a new secret, and returns those passes.
func (tx *transaction) replaceSecrets(ctx context.Context, filter passFilter) ([]lockedPass, error) {
	filter.condition += ` AND p.state = 'active'`
	passes, err := tx.lockLivePasses(ctx, filter)
	if err != nil {
		return nil, err
	}
	secrets := make([][]byte, len(passes))
	for index, pass := range passes {
		secrets[index] = model.GenerateRotationSecret()
		tx.publishPassState(pass, pass.state)
	}
	_, err = tx.Exec(ctx, `
		UPDATE passes SET previous_rotation_secret = rotation_secret, rotation_secret = replacement.secret,
			rotation_epoch = rotation_epoch + 1, `+advanceUpdatedAt+`
		FROM unnest($2::uuid[], $3::bytea[]) AS replacement (pass_id, secret)
		WHERE id = replacement.pass_id`, tx.now, listPassIDs(passes), secrets)
	return passes, err
}
