package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hometime/server/internal/model"
)

var selfieUploadLimit = rateLimit{scope: "selfieUploads", maxHitCount: 10, window: 24 * time.Hour}

// StartSelfieUpload counts one upload of the delegate and records its file, or returns a
// rateLimited refusal.
func (s *Store) StartSelfieUpload(ctx context.Context, delegateID, selfieID uuid.UUID, now time.Time) error {
	return s.runTransaction(ctx, now, func(tx *transaction) error {
		if err := tx.consumeRateLimit(ctx, selfieUploadLimit, delegateID.String()); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `INSERT INTO selfie_files (id, created_at) VALUES ($1, $2)`, selfieID, now)
		return err
	})
}

// RefundSelfieUpload takes back the count of StartSelfieUpload after a server failure.
func (s *Store) RefundSelfieUpload(ctx context.Context, delegateID uuid.UUID, now time.Time) error {
	return s.runTransaction(ctx, now, func(tx *transaction) error {
		return tx.refundRateLimit(ctx, selfieUploadLimit, delegateID.String())
	})
}

// ReplaceSelfie makes selfieID the delegate's selfie. After a retake, it alerts the parents and
// returns previousSelfieID, whose file the caller must remove.
func (s *Store) ReplaceSelfie(
	ctx context.Context, session model.Session, selfieID uuid.UUID, now time.Time,
) (delegate model.Delegate, previousSelfieID *uuid.UUID, err error) {
	err = s.runDelegateTransaction(ctx, session, now, func(tx *transaction) error {
		err := tx.QueryRow(ctx, `SELECT selfie_id FROM delegates WHERE id = $1`, session.DelegateID).Scan(&previousSelfieID)
		if err != nil {
			return err
		}
		// isSelfieUnverified changes. As in DeleteDelegate, the pass locks precede the unique column's update.
		if err := tx.touchLivePasses(ctx, filterByDelegate(session.DelegateID)); err != nil {
			return err
		}
		delegate, err = queryOne(ctx, tx, readDelegate, `
			UPDATE delegates SET selfie_id = $2, selfie_captured_at = $3 WHERE id = $1 RETURNING `+delegateColumns,
			session.DelegateID, selfieID, now)
		if err != nil || previousSelfieID == nil {
			return err
		}
		return tx.insertRetakeAlerts(ctx, session.DelegateID)
	})
	return delegate, previousSelfieID, err
}

// isPassActive is the condition that "passes p" is active at the time $1.
const isPassActive = `p.state = 'active' AND (p.valid_until IS NULL OR p.valid_until > $1)`

// insertRetakeAlerts queues one SMS for each parent who issued an active pass of the delegate.
func (tx *transaction) insertRetakeAlerts(ctx context.Context, delegateID uuid.UUID) error {
	readAlert := func(row pgx.CollectableRow) (model.Notification, error) {
		var phone, language, delegateName string
		err := row.Scan(&phone, &language, &delegateName)
		return model.NewSelfieRetakenSMS(phone, language, delegateName), err
	}
	alerts, err := queryAll(ctx, tx, readAlert, `
		SELECT DISTINCT ON (p.issuer_phone) p.issuer_phone, p.issuer_language, p.delegate_name
		FROM passes p WHERE p.delegate_id = $2 AND `+isPassActive+`
		ORDER BY p.issuer_phone, p.id DESC`, tx.now, delegateID)
	if err != nil {
		return err
	}
	return insertNotifications(ctx, tx, alerts...)
}

// AuthorizeSelfieAccess returns a notFound refusal unless selfieID is the current selfie of the
// session's delegate, of the holder of an active pass of the session's parent, or of a delegate
// whose pass the session's staff member has scanned within model.ScanLifetime.
func (s *Store) AuthorizeSelfieAccess(ctx context.Context, session model.Session, selfieID uuid.UUID, now time.Time) error {
	_, err := queryOne(ctx, s.pool, pgx.RowTo[uuid.UUID], `
		SELECT d.id FROM delegates d WHERE d.selfie_id = $2 AND CASE $3::text
			WHEN 'delegate' THEN d.id = $4
			WHEN 'parent' THEN EXISTS (
				SELECT FROM passes p JOIN family_parents fp ON fp.family_id = p.family_id
				WHERE p.delegate_id = d.id AND fp.phone = $5 AND `+isPassActive+`)
			WHEN 'staff' THEN EXISTS (
				SELECT FROM passes p JOIN scans sc ON sc.pass_id = p.id
				WHERE p.delegate_id = d.id AND sc.staff_id = $6 AND sc.refusal_code IS NULL AND sc.scanned_at > $7)
		END`,
		now, selfieID, session.Role, session.DelegateID, session.Phone, session.StaffID, now.Add(-model.ScanLifetime))
	return err
}

// ListUnreferencedSelfieIDs returns the files recorded until maxCreatedAt that are no delegate's
// current selfie.
func (s *Store) ListUnreferencedSelfieIDs(ctx context.Context, maxCreatedAt time.Time) ([]uuid.UUID, error) {
	return queryAll(ctx, s.pool, pgx.RowTo[uuid.UUID], `
		SELECT f.id FROM selfie_files f
		WHERE f.created_at <= $1 AND NOT EXISTS (SELECT FROM delegates WHERE selfie_id = f.id)`, maxCreatedAt)
}

// DeleteSelfieFileRows deletes the records of files that have been removed.
func (s *Store) DeleteSelfieFileRows(ctx context.Context, selfieIDs []uuid.UUID) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM selfie_files WHERE id = ANY($1)`, selfieIDs)
	return err
}
