package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype/zeronull"

	"hometime/server/internal/model"
)

// ScanPass validates the text of a QR and logs the outcome. It takes no lock, because it releases
// nobody: RecordPickup checks the live state again.
func (s *Store) ScanPass(ctx context.Context, staff model.Session, qrText string, now time.Time) (model.Scan, error) {
	payload, refusal := model.ParseQRPayload(qrText)
	if refusal != nil {
		return model.Scan{}, s.refuseScan(ctx, staff, uuid.Nil, refusal, now)
	}
	pass, err := queryOptional(ctx, s.pool, newGatePassReader(now), selectGatePasses+` WHERE p.id = $1`, payload.PassID)
	if err != nil {
		return model.Scan{}, err
	}
	if pass == nil {
		return model.Scan{}, s.refuseScan(ctx, staff, uuid.Nil, model.NewError(model.ErrorCodeInvalidQR), now)
	}
	if refusal := model.ValidateScan(*pass, payload, staff.SchoolID, now); refusal != nil {
		return model.Scan{}, s.refuseScan(ctx, staff, pass.ID, refusal, now)
	}
	return s.acceptScan(ctx, staff, *pass, now)
}

// refuseScan logs refusal and returns it. The log names the pass only when its holder presented it
// at its own school.
func (s *Store) refuseScan(ctx context.Context, staff model.Session, passID uuid.UUID, refusal error, now time.Time) error {
	code := model.GetErrorCode(refusal)
	if code == model.ErrorCodeInvalidQR || code == model.ErrorCodeWrongSchool {
		passID = uuid.Nil
	}
	_, err := s.pool.Exec(ctx, `
		INSERT INTO scans (id, school_id, staff_id, scanned_at, pass_id, refusal_code, delegate_name)
		VALUES ($1, $2, $3, $4, $5, $6, (SELECT delegate_name FROM passes WHERE id = $5))`,
		generateID(), staff.SchoolID, staff.StaffID, now, zeronull.UUID(passID), code)
	if err != nil {
		return err
	}
	return attachEarlierPickup(ctx, s.pool, refusal, passID, nil)
}

// acceptScan logs what the scan observed. Today's pickups are read after pass, so staff see every
// release that does not later count as a conflict.
func (s *Store) acceptScan(ctx context.Context, staff model.Session, pass model.GatePass, now time.Time) (model.Scan, error) {
	scan := model.Scan{
		ID:        generateID(),
		ExpiresAt: now.Add(model.ScanLifetime),
		Pass:      pass.Pass,
		Delegate: model.ScanDelegate{
			Name:             pass.DelegateName,
			SelfieURL:        model.BuildSelfieURL(pass.SelfieID),
			SelfieCapturedAt: pass.SelfieCapturedAt,
		},
		// This flags every orange pass, because ValidateScan accepts one only off-hours.
		FlaggedOffHours: pass.School.IsOffHours(now),
	}
	batch := &pgx.Batch{}
	batch.Queue(`
		INSERT INTO scans (id, school_id, staff_id, scanned_at, pass_id,
			delegate_name, rotation_epoch, selfie_id, flagged_off_hours, observed_pickup_ids)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
		scan.ID, staff.SchoolID, staff.StaffID, now, pass.ID,
		pass.DelegateName, pass.RotationEpoch, pass.SelfieID, scan.FlaggedOffHours, pass.ChildPickupIDs)
	batch.Queue(selectPickups+` WHERE family_id = $1 AND recorded_at >= $2 AND child_ids && $3`+orderNewestFirst,
		pass.Family.ID, pass.School.ComputeStartOfDay(now), pass.ListChildIDs(),
	).Query(collectInto(&scan.PickupsToday, readPickup))
	err := s.pool.SendBatch(ctx, batch).Close()
	return scan, err
}

// ListScans returns one page of the school's scan log, refusals included.
func (s *Store) ListScans(ctx context.Context, schoolID uuid.UUID, page model.Page) (model.ScanList, error) {
	bound := getUpperBound(page)
	scans, err := queryAll(ctx, s.pool, pgx.RowToStructByName[model.ScanLogEntry], `
		SELECT id, scanned_at AS at, staff_id, pass_id, refusal_code, delegate_name
		FROM scans WHERE school_id = $1 AND (scanned_at, id) < ($2, $3)
		ORDER BY scanned_at DESC, id DESC LIMIT $4`, schoolID, bound.At, bound.ID, page.Limit+1)
	scans, nextCursor := trimPage(scans, page, func(scan model.ScanLogEntry) model.Cursor {
		return model.Cursor{At: scan.At, ID: scan.ID}
	})
	return model.ScanList{Scans: scans, NextCursor: nextCursor}, err
}
