package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hometime/server/internal/model"
)

const selectGatePasses = `
	SELECT ` + passColumns + `,
		p.delegate_id, p.rotation_secret, p.previous_rotation_secret, d.selfie_id, d.selfie_captured_at,
		ARRAY(SELECT c.last_pickup_id FROM ` + passChildRows + ` AND c.last_pickup_id IS NOT NULL)
	FROM ` + heldPassTables

func newGatePassReader(now time.Time) pgx.RowToFunc[model.GatePass] {
	return func(row pgx.CollectableRow) (pass model.GatePass, err error) {
		err = readPass(row, now, &pass.Pass, &pass.DelegateID, &pass.Secret, &pass.PreviousSecret,
			&pass.SelfieID, &pass.SelfieCapturedAt, &pass.ChildPickupIDs)
		return pass, err
	}
}

// attachEarlierPickup adds the release that caused a passUsed or alreadyReleased refusal: the pickup
// conflictID when another release overtook the scan, and otherwise the latest release on the pass.
// It returns other refusals unchanged.
func attachEarlierPickup(ctx context.Context, db querier, refusal error, passID uuid.UUID, conflictID *uuid.UUID) error {
	var pickup *model.Pickup
	var err error
	code := model.GetErrorCode(refusal)
	switch {
	case code == model.ErrorCodeAlreadyReleased && conflictID != nil:
		pickup, err = queryOptional(ctx, db, readPickup, selectPickups+` WHERE id = $1`, conflictID)
	case code == model.ErrorCodeAlreadyReleased || code == model.ErrorCodePassUsed:
		pickup, err = queryOptional(ctx, db, readPickup,
			selectPickups+` WHERE pass_id = $1 AND identity_check = 'passed'`+orderNewestFirst+` LIMIT 1`, passID)
	default:
		return refusal
	}
	if err != nil {
		return err
	}
	return &model.Error{Code: code, Pickup: pickup}
}
