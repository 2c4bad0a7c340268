package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hometime/server/internal/model"
)

// isPassOfParent is true for the passes of the families that list the phone number $1.
const isPassOfParent = `p.family_id IN (SELECT family_id FROM family_parents WHERE phone = $1)`

// ListParentPasses returns the passes of every family of the parent, in any state.
func (s *Store) ListParentPasses(ctx context.Context, parentPhone string, now time.Time) (model.ParentPassList, error) {
	readRow := func(row pgx.CollectableRow) (model.ParentPass, error) {
		var selfieID *uuid.UUID
		var issuerPhone string
		invitation, err := readInvitation(row, now, &selfieID, &issuerPhone)
		pass := model.ParentPass{Pass: invitation.Pass, InvitationState: invitation.State}
		if pass.State == model.PassStateActive {
			pass.SelfieURL = model.BuildSelfieURL(selfieID)
		}
		if issuerPhone == parentPhone {
			pass.DelegatePhone = &invitation.Phone
		}
		return pass, err
	}
	passes, err := queryAll(ctx, s.pool, readRow, `
		SELECT `+invitationColumns+`, d.selfie_id, p.issuer_phone
		FROM `+heldPassTables+` JOIN invitations i ON i.pass_id = p.id
		WHERE `+isPassOfParent+` ORDER BY p.id DESC`, parentPhone)
	return model.ParentPassList{Passes: passes}, err
}

// RevokePass revokes a pass of one of the parent's families. A revoked pass stays unchanged.
// It takes the lock that a release takes, so no release commits after it has returned.
func (s *Store) RevokePass(ctx context.Context, parentPhone string, passID uuid.UUID, now time.Time) (pass model.Pass, err error) {
	err = s.runTransaction(ctx, now, func(tx *transaction) error {
		locked, err := tx.lockPass(ctx, newPassFilter(isPassOfParent+` AND p.id = $2`, parentPhone, passID))
		if err != nil {
			return err
		}
		if locked.state != model.PassStateRevoked {
			if err := tx.revokePasses(ctx, model.RevocationReasonParent, locked); err != nil {
				return err
			}
		}
		pass, err = tx.getPass(ctx, passID)
		return err
	})
	return pass, err
}
