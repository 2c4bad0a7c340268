package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hometime/server/internal/model"
)

const (
	invitationColumns = passColumns + `, i.token, i.expires_at, i.phone, i.state`
	selectInvitations = `SELECT ` + invitationColumns + ` FROM ` + invitedPassTables
)

// readInvitation reads invitationColumns, with the states at now, and later columns into extraTargets.
func readInvitation(row pgx.CollectableRow, now time.Time, extraTargets ...any) (record model.InvitationRecord, err error) {
	targets := append([]any{&record.Token, &record.ExpiresAt, &record.Phone, &record.State}, extraTargets...)
	err = readPass(row, now, &record.Pass, targets...)
	record.ApplyExpiry(now)
	return record, err
}

// ListInvitations returns the invitations that were sent to phone by SMS and can still be accepted.
func (s *Store) ListInvitations(ctx context.Context, phone string, now time.Time) (model.InvitationList, error) {
	readRow := func(row pgx.CollectableRow) (model.Invitation, error) {
		record, err := readInvitation(row, now)
		return record.Invitation, err
	}
	invitations, err := queryAll(ctx, s.pool, readRow, selectInvitations+`
		WHERE i.phone = $1 AND i.sent_via = 'sms' AND i.state = 'pending' AND i.expires_at > $2
			AND p.state = 'pending'
		ORDER BY p.id DESC`, phone, now)
	return model.InvitationList{Invitations: invitations}, err
}

// GetInvitation returns the invitation if phone can accept it, and otherwise the reason.
func (s *Store) GetInvitation(ctx context.Context, phone, token string, now time.Time) (model.Invitation, error) {
	return getOpenInvitation(ctx, s.pool, phone, token, now)
}

func getOpenInvitation(ctx context.Context, db querier, phone, token string, now time.Time) (model.Invitation, error) {
	readRow := func(row pgx.CollectableRow) (model.InvitationRecord, error) { return readInvitation(row, now) }
	record, err := queryOne(ctx, db, readRow, selectInvitations+` WHERE i.token = $1`, token)
	if err != nil {
		return model.Invitation{}, err
	}
	if err := record.ValidateAccess(phone); err != nil {
		return model.Invitation{}, err
	}
	return record.Invitation, nil
}

// AcceptInvitation activates the invitation's pass for the delegate of session. The name that the
// parent typed becomes the display name of a delegate who has none.
func (s *Store) AcceptInvitation(ctx context.Context, session model.Session, token string, now time.Time) (pass model.Pass, err error) {
	err = s.runDelegateTransaction(ctx, session, now, func(tx *transaction) error {
		invitedPass, err := tx.answerInvitation(ctx, session.Phone, token, model.InvitationStateAccepted)
		if err != nil {
			return err
		}
		pass, err = tx.activatePass(ctx, invitedPass.id, session.DelegateID)
		return err
	})
	return pass, err
}

func (tx *transaction) activatePass(ctx context.Context, passID, delegateID uuid.UUID) (model.Pass, error) {
	batch := &pgx.Batch{}
	batch.Queue(`UPDATE passes SET state = 'active', delegate_id = $3, `+advanceUpdatedAt+` WHERE id = $2`,
		tx.now, passID, delegateID)
	batch.Queue(`
		UPDATE delegates SET display_name = (SELECT delegate_name FROM passes WHERE id = $2)
		WHERE id = $1 AND display_name = ''`, delegateID, passID)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return model.Pass{}, err
	}
	tx.publishAfterCommit(model.NewPassUpdatedEvent(delegateID, passID, model.PassStateActive))
	return tx.getPass(ctx, passID)
}

// DeclineInvitation revokes the invitation's pass with the reason "declined".
func (s *Store) DeclineInvitation(ctx context.Context, phone, token string, now time.Time) error {
	return s.runTransaction(ctx, now, func(tx *transaction) error {
		pass, err := tx.answerInvitation(ctx, phone, token, model.InvitationStateDeclined)
		if err != nil {
			return err
		}
		return tx.revokePasses(ctx, model.RevocationReasonDeclined, pass)
	})
}

// answerInvitation locks the invitation's pass, checks that phone can answer, and stores answer.
func (tx *transaction) answerInvitation(ctx context.Context, phone, token string, answer model.InvitationState) (lockedPass, error) {
	pass, err := tx.lockPass(ctx, newPassFilter(`p.id = (SELECT pass_id FROM invitations WHERE token = $1)`, token))
	if err != nil {
		return lockedPass{}, err
	}
	if _, err := getOpenInvitation(ctx, tx, phone, token, tx.now); err != nil {
		return lockedPass{}, err
	}
	_, err = tx.Exec(ctx, `UPDATE invitations SET state = $2 WHERE token = $1`, token, answer)
	return pass, err
}
