package store

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hometime/server/internal/model"
)

// advanceUpdatedAt is the assignment that every update of a pass includes, with the request's time
// as $1. Clients order versions by it, so it grows even if that time is older than the last change.
const advanceUpdatedAt = `updated_at = greatest($1, updated_at + interval '1 millisecond')`

// passFilter is an SQL condition on "passes p" and the arguments of its placeholders.
type passFilter struct {
	condition string
	arguments []any
}

func newPassFilter(condition string, arguments ...any) passFilter {
	return passFilter{condition: condition, arguments: arguments}
}

func filterByDelegate(delegateID uuid.UUID) passFilter {
	return newPassFilter(`p.delegate_id = $1`, delegateID)
}

// lockedPass is a pass whose row the transaction has locked.
type lockedPass struct {
	id uuid.UUID
	// delegateID is nil until the invitation is accepted.
	delegateID *uuid.UUID
	state      model.PassState
}

// lockPasses locks the passes that match filter, in id order, and returns their states at tx.now.
func (tx *transaction) lockPasses(ctx context.Context, filter passFilter) ([]lockedPass, error) {
	readRow := func(row pgx.CollectableRow) (pass lockedPass, err error) {
		var expiresAt *time.Time
		err = row.Scan(&pass.id, &pass.delegateID, &pass.state, &expiresAt)
		pass.state = pass.state.ApplyExpiry(expiresAt, tx.now)
		return pass, err
	}
	return queryAll(ctx, tx, readRow, `
		SELECT p.id, p.delegate_id, p.state,
			CASE p.state WHEN 'pending' THEN (SELECT expires_at FROM invitations WHERE pass_id = p.id)
			ELSE p.valid_until END
		FROM passes p WHERE `+filter.condition+` ORDER BY p.id FOR NO KEY UPDATE`, filter.arguments...)
}

// lockLivePasses is lockPasses for the passes that are pending or active.
func (tx *transaction) lockLivePasses(ctx context.Context, filter passFilter) ([]lockedPass, error) {
	filter.condition += ` AND p.state IN ('pending', 'active')`
	passes, err := tx.lockPasses(ctx, filter)
	return slices.DeleteFunc(passes, func(pass lockedPass) bool { return pass.state.HasEnded() }), err
}

// lockPass locks the one pass that matches filter, or returns a notFound refusal.
func (tx *transaction) lockPass(ctx context.Context, filter passFilter) (lockedPass, error) {
	passes, err := tx.lockPasses(ctx, filter)
	if err != nil {
		return lockedPass{}, err
	}
	if len(passes) == 0 {
		return lockedPass{}, model.NewError(model.ErrorCodeNotFound)
	}
	return passes[0], nil
}

// revokeLivePasses revokes the pending and active passes that match filter.
func (tx *transaction) revokeLivePasses(ctx context.Context, filter passFilter, reason model.RevocationReason) error {
	passes, err := tx.lockLivePasses(ctx, filter)
	if err != nil {
		return err
	}
	return tx.revokePasses(ctx, reason, passes...)
}

// revokePasses revokes passes and informs their delegates.
func (tx *transaction) revokePasses(ctx context.Context, reason model.RevocationReason, passes ...lockedPass) error {
	var pushes []model.Notification
	for _, pass := range passes {
		tx.publishPassState(pass, model.PassStateRevoked)
		if pass.state == model.PassStateActive && reason.IsImposed() {
			pushes = append(pushes, model.NewPassRevokedPush(*pass.delegateID, pass.id))
		}
	}
	batch := &pgx.Batch{}
	batch.Queue(`
		UPDATE passes SET state = 'revoked', revoked_at = $1, revocation_reason = $3, `+advanceUpdatedAt+`
		WHERE id = ANY($2)`, tx.now, listPassIDs(passes), reason)
	queueNotifications(batch, pushes...)
	return tx.SendBatch(ctx, batch).Close()
}

// touchLivePasses marks the pending and active passes that match filter as changed, because data
// that they embed has changed.
func (tx *transaction) touchLivePasses(ctx context.Context, filter passFilter) error {
	passes, err := tx.lockLivePasses(ctx, filter)
	if err != nil {
		return err
	}
	for _, pass := range passes {
		tx.publishPassState(pass, pass.state)
	}
	_, err = tx.Exec(ctx, `UPDATE passes SET `+advanceUpdatedAt+` WHERE id = ANY($2)`, tx.now, listPassIDs(passes))
	return err
}

func (tx *transaction) publishPassState(pass lockedPass, state model.PassState) {
	if pass.delegateID != nil {
		tx.publishAfterCommit(model.NewPassUpdatedEvent(*pass.delegateID, pass.id, state))
	}
}

func listPassIDs(passes []lockedPass) []uuid.UUID {
	passIDs := make([]uuid.UUID, len(passes))
	for index, pass := range passes {
		passIDs[index] = pass.id
	}
	return passIDs
}

func (tx *transaction) getPass(ctx context.Context, passID uuid.UUID) (model.Pass, error) {
	return queryOne(ctx, tx, newPassReader(tx.now),
		`SELECT `+passColumns+` FROM `+heldPassTables+` WHERE p.id = $1`, passID)
}
