package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype/zeronull"

	"hometime/server/internal/model"
)

func readSession(row pgx.CollectableRow) (session model.Session, err error) {
	err = row.Scan(&session.ID, &session.Role, &session.Phone, &session.DelegateID,
		&session.StaffID, &session.SchoolID, &session.StaffRole)
	return session, err
}

// GetSession returns the session, or an unauthorized refusal when it has ended.
func (s *Store) GetSession(ctx context.Context, sessionID uuid.UUID) (model.Session, error) {
	session, err := queryOne(ctx, s.pool, readSession, `
		SELECT s.id, s.role, s.phone, s.delegate_id, s.staff_id, m.school_id, coalesce(m.role, '')
		FROM sessions s LEFT JOIN staff_members m ON m.id = s.staff_id
		WHERE s.id = $1`, sessionID)
	return session, replaceNotFound(err, model.ErrorCodeUnauthorized)
}

// EndSession deletes the session with its device token, and closes its sockets.
func (s *Store) EndSession(ctx context.Context, sessionID uuid.UUID) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, sessionID); err != nil {
		return err
	}
	s.publishEvents(ctx, model.NewSessionEndedEvent(sessionID))
	return nil
}

// endCurrentSession ends the session that phone has in role, if any.
func (tx *transaction) endCurrentSession(ctx context.Context, phone string, role model.Role) error {
	sessionID, err := queryOptional(ctx, tx, pgx.RowTo[uuid.UUID],
		`DELETE FROM sessions WHERE phone = $1 AND role = $2 RETURNING id`, phone, role)
	if sessionID != nil {
		tx.publishAfterCommit(model.NewSessionEndedEvent(*sessionID))
	}
	return err
}

func (tx *transaction) replaceSession(ctx context.Context, session model.Session) error {
	if err := tx.endCurrentSession(ctx, session.Phone, session.Role); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO sessions (id, phone, role, delegate_id, staff_id, created_at) VALUES ($1, $2, $3, $4, $5, $6)`,
		session.ID, session.Phone, session.Role, zeronull.UUID(session.DelegateID), zeronull.UUID(session.StaffID), tx.now)
	return err
}

// RegisterDevice makes device the session's only push target. A token that another session holds
// moves to this one, because it identifies a phone on which someone else has now signed in.
func (s *Store) RegisterDevice(ctx context.Context, session model.Session, device model.DeviceRegistration, now time.Time) error {
	return s.runDelegateTransaction(ctx, session, now, func(tx *transaction) error {
		batch := &pgx.Batch{}
		batch.Queue(`DELETE FROM device_tokens WHERE session_id = $1 AND token <> $2`, session.ID, device.Token)
		batch.Queue(`
			INSERT INTO device_tokens (token, session_id, delegate_id, platform, updated_at)
			VALUES ($1, $2, $3, $4, $5)
			ON CONFLICT (token) DO UPDATE SET session_id = $2, delegate_id = $3, platform = $4, updated_at = $5`,
			device.Token, session.ID, session.DelegateID, device.Platform, now)
		return tx.SendBatch(ctx, batch).Close()
	})
}
