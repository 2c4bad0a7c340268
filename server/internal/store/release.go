package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hometime/server/internal/model"
)

// lockedScan is an accepted scan whose pass and children the transaction has locked.
type lockedScan struct {
	model.AcceptedScan
	pass model.GatePass
	// pickup is what an earlier request recorded for the scan, or nil.
	pickup *model.Pickup
}

// RecordPickup records the identity check of a scan that staffID made. A passed check releases the
// children. When the same request was recorded before, it returns that pickup and isNew is false.
func (s *Store) RecordPickup(
	ctx context.Context, staffID uuid.UUID, request model.PickupRequest, now time.Time,
) (pickup model.Pickup, isNew bool, err error) {
	err = s.runTransaction(ctx, now, func(tx *transaction) error {
		scan, err := tx.lockScan(ctx, staffID, request.ScanID)
		switch {
		case err != nil:
			return err
		case scan.pickup == nil:
			isNew = true
			pickup, err = tx.insertPickup(ctx, scan, request.IdentityCheck)
			return err
		case scan.pickup.IdentityCheck != request.IdentityCheck:
			return &model.Error{Code: model.ErrorCodeScanAlreadyRecorded, Pickup: scan.pickup}
		}
		pickup = *scan.pickup
		return nil
	})
	return pickup, isNew, err
}

// lockScan takes the locks and reads the live state in one round trip. Each statement of the batch
// has its own snapshot, so the reads see whatever committed while the locks were awaited.
func (tx *transaction) lockScan(ctx context.Context, staffID, scanID uuid.UUID) (lockedScan, error) {
	const (
		fromScan      = ` FROM scans WHERE id = $1 AND staff_id = $2 AND refusal_code IS NULL`
		scannedPassID = `(SELECT pass_id` + fromScan + `)`
	)
	var scans []model.AcceptedScan
	var passes []model.GatePass
	var pickups []model.Pickup
	batch := &pgx.Batch{}
	batch.Queue(`SELECT FROM passes WHERE id = `+scannedPassID+` FOR NO KEY UPDATE`, scanID, staffID)
	batch.Queue(`
		SELECT FROM children WHERE id IN (SELECT child_id FROM pass_children WHERE pass_id = `+scannedPassID+`)
		ORDER BY id FOR NO KEY UPDATE`, scanID, staffID)
	batch.Queue(`
		SELECT id, staff_id, scanned_at AS at, rotation_epoch, selfie_id, flagged_off_hours, observed_pickup_ids`+fromScan,
		scanID, staffID).Query(collectInto(&scans, pgx.RowToStructByName[model.AcceptedScan]))
	batch.Queue(selectGatePasses+` WHERE p.id = `+scannedPassID, scanID, staffID).
		Query(collectInto(&passes, newGatePassReader(tx.now)))
	batch.Queue(selectPickups+` WHERE scan_id = $1`, scanID).Query(collectInto(&pickups, readPickup))
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return lockedScan{}, err
	}
	if len(scans) == 0 {
		return lockedScan{}, model.NewError(model.ErrorCodeNotFound)
	}
	return lockedScan{AcceptedScan: scans[0], pass: passes[0], pickup: getFirstOrNil(pickups)}, nil
}

func (tx *transaction) insertPickup(ctx context.Context, scan lockedScan, identityCheck model.IdentityCheck) (model.Pickup, error) {
	pass := scan.pass
	pickup := model.NewPickup(generateID(), pass.Pass, scan.AcceptedScan, identityCheck, tx.now)
	batch := &pgx.Batch{}
	if identityCheck == model.IdentityCheckPassed {
		if refusal := model.ValidateRelease(pass, scan.AcceptedScan, tx.now); refusal != nil {
			return model.Pickup{}, attachEarlierPickup(ctx, tx, refusal, pass.ID, pass.FindReleaseSince(scan.AcceptedScan))
		}
		tx.queueRelease(batch, scan, pickup)
	}
	batch.Queue(`
		INSERT INTO pickups (scan_id, family_id, delegate_id, `+pickupColumns+`)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)`,
		scan.ID, pass.Family.ID, pass.DelegateID, pickup.ID, pickup.PassID, pickup.SchoolID, pickup.StaffID,
		pickup.At, pickup.IdentityCheck, pickup.FlaggedOffHours, pickup.ReviewState, pickup.PassType,
		pickup.ChildIDs, pickup.Children, pickup.SchoolName, pickup.SchoolTimezone, pickup.DelegateName)
	queueNotifications(batch, model.NewPickupPush(pass.DelegateID, pickup))
	tx.publishAfterCommit(model.NewPickupRecordedEvent(pass.DelegateID, pickup.ID))
	return pickup, tx.SendBatch(ctx, batch).Close()
}

// queueRelease adds the effects of a passed identity check to batch.
func (tx *transaction) queueRelease(batch *pgx.Batch, scan lockedScan, pickup model.Pickup) {
	pass := scan.pass
	state := pass.Type.GetStateAfterRelease()
	batch.Queue(`UPDATE passes SET state = $3, last_pickup_at = $1, `+advanceUpdatedAt+` WHERE id = $2`,
		tx.now, pass.ID, state)
	batch.Queue(`UPDATE children SET last_pickup_id = $2 WHERE id = ANY($1)`, pickup.ChildIDs, pickup.ID)
	tx.publishAfterCommit(model.NewPassUpdatedEvent(pass.DelegateID, pass.ID, state))
	if !pass.IsSelfieVerifiedBy(scan.AcceptedScan) {
		return
	}

	batch.Queue(`INSERT INTO selfie_verifications (school_id, selfie_id) VALUES ($1, $2) ON CONFLICT DO NOTHING`,
		pass.School.ID, scan.SelfieID)
	// isSelfieUnverified also changes on the delegate's other passes at this school. Waiting for them
	// would break the lock order, and a pass that is locked is being updated anyway.
	batch.Queue(`
		UPDATE passes SET `+advanceUpdatedAt+` WHERE id IN (
			SELECT id FROM passes WHERE delegate_id = $2 AND school_id = $3 AND state = 'active' AND id <> $4
			FOR NO KEY UPDATE SKIP LOCKED)`, tx.now, pass.DelegateID, pass.School.ID, pass.ID)
}
