package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hometime/server/internal/model"
)

const delegateColumns = `id, phone, display_name, selfie_id, selfie_captured_at, biometric_lock, language, created_at`

func readDelegate(row pgx.CollectableRow) (delegate model.Delegate, err error) {
	var selfieID *uuid.UUID
	err = row.Scan(&delegate.ID, &delegate.Phone, &delegate.DisplayName, &selfieID,
		&delegate.SelfieCapturedAt, &delegate.BiometricLock, &delegate.Language, &delegate.CreatedAt)
	delegate.SelfieURL = model.BuildSelfieURL(selfieID)
	return delegate, err
}

// runDelegateTransaction locks the delegate of session, and then checks the session again. A request
// that was in flight during a new sign-in or the account's deletion therefore changes nothing.
func (s *Store) runDelegateTransaction(ctx context.Context, session model.Session, now time.Time, work func(*transaction) error) error {
	return s.runTransaction(ctx, now, func(tx *transaction) error {
		if _, err := tx.Exec(ctx, `SELECT FROM delegates WHERE id = $1 FOR NO KEY UPDATE`, session.DelegateID); err != nil {
			return err
		}
		_, err := queryOne(ctx, tx, pgx.RowTo[uuid.UUID], `SELECT id FROM sessions WHERE id = $1 FOR KEY SHARE`, session.ID)
		if err != nil {
			return replaceNotFound(err, model.ErrorCodeUnauthorized)
		}
		return work(tx)
	})
}

// GetDelegate returns the account, or an unauthorized refusal when it has been deleted.
func (s *Store) GetDelegate(ctx context.Context, delegateID uuid.UUID) (model.Delegate, error) {
	delegate, err := queryOne(ctx, s.pool, readDelegate,
		`SELECT `+delegateColumns+` FROM delegates WHERE id = $1 AND deleted_at IS NULL`, delegateID)
	return delegate, replaceNotFound(err, model.ErrorCodeUnauthorized)
}

// UpdateDelegate changes the settings that update holds.
func (s *Store) UpdateDelegate(ctx context.Context, delegateID uuid.UUID, update model.DelegateUpdate) (model.Delegate, error) {
	delegate, err := queryOne(ctx, s.pool, readDelegate, `
		UPDATE delegates SET
			biometric_lock = coalesce($2, biometric_lock),
			display_name = coalesce($3, display_name),
			language = coalesce($4, language)
		WHERE id = $1 AND deleted_at IS NULL
		RETURNING `+delegateColumns, delegateID, update.BiometricLock, update.DisplayName, update.Language)
	return delegate, replaceNotFound(err, model.ErrorCodeUnauthorized)
}

// DeleteDelegate revokes the account's passes, ends its session and erases its personal data.
// It returns the id of the selfie file that the caller must remove, or nil.
func (s *Store) DeleteDelegate(ctx context.Context, session model.Session, now time.Time) (selfieID *uuid.UUID, err error) {
	err = s.runDelegateTransaction(ctx, session, now, func(tx *transaction) error {
		err := tx.QueryRow(ctx, `SELECT selfie_id FROM delegates WHERE id = $1`, session.DelegateID).Scan(&selfieID)
		if err != nil {
			return err
		}
		if err := tx.endCurrentSession(ctx, session.Phone, model.RoleDelegate); err != nil {
			return err
		}
		err = tx.revokeLivePasses(ctx, filterByDelegate(session.DelegateID), model.RevocationReasonAccountDeleted)
		if err != nil {
			return err
		}
		// Updating a unique column blocks the foreign key check of a running release. Before the pass
		// locks, that would be a deadlock.
		_, err = tx.Exec(ctx, `
			UPDATE delegates
			SET phone = NULL, display_name = '', selfie_id = NULL, selfie_captured_at = NULL, deleted_at = $2
			WHERE id = $1`, session.DelegateID, now)
		return err
	})
	return selfieID, err
}
