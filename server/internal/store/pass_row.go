package store

import (
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"hometime/server/internal/model"
)

// Every query for passes is "SELECT passColumns[, more] FROM heldPassTables" or invitedPassTables,
// which returns complete passes in one statement.
const (
	passColumns = `
		p.id, p.type, p.state, p.valid_from, p.valid_until, p.rotation_epoch, p.revoked_at,
		p.revocation_reason, p.last_pickup_at, p.updated_at, p.delegate_name, p.issuer_name,
		f.id, f.parent_display_name,
		v.selfie_id IS NULL,
		(SELECT json_agg(` + childJSON + ` ORDER BY pc.position) FROM ` + passChildRows + `),
		` + schoolColumns

	passChildRows = `pass_children pc JOIN children c ON c.id = pc.child_id WHERE pc.pass_id = p.id`

	passTables = `passes p
		JOIN families f ON f.id = p.family_id
		JOIN schools s ON s.id = p.school_id`

	verificationJoin = `
		LEFT JOIN selfie_verifications v ON v.school_id = p.school_id AND v.selfie_id = d.selfie_id`

	// In heldPassTables, d is the delegate who accepted the pass.
	heldPassTables = passTables + `
		LEFT JOIN delegates d ON d.id = p.delegate_id` + verificationJoin

	// In invitedPassTables, d is the account of the invited number.
	invitedPassTables = passTables + `
		JOIN invitations i ON i.pass_id = p.id
		LEFT JOIN delegates d ON d.phone = i.phone` + verificationJoin
)

// readPass reads passColumns into pass, with its state at now, and later columns into extraTargets.
func readPass(row pgx.CollectableRow, now time.Time, pass *model.Pass, extraTargets ...any) error {
	passTargets := []any{
		&pass.ID, &pass.Type, &pass.State, &pass.ValidFrom, &pass.ValidUntil, &pass.RotationEpoch, &pass.RevokedAt,
		&pass.RevocationReason, &pass.LastPickupAt, &pass.UpdatedAt, &pass.DelegateName, &pass.IssuerName,
		&pass.Family.ID, &pass.Family.ParentDisplayName,
		&pass.IsSelfieUnverified,
		&pass.Children,
	}
	err := row.Scan(slices.Concat(passTargets, listSchoolTargets(&pass.School), extraTargets)...)
	pass.ApplyExpiry(pass.ValidUntil, now)
	return err
}

func newPassReader(now time.Time) pgx.RowToFunc[model.Pass] {
	return func(row pgx.CollectableRow) (pass model.Pass, err error) {
		err = readPass(row, now, &pass)
		return pass, err
	}
}
