package store

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hometime/server/internal/model"
)

const (
	pickupColumns = `id, pass_id, school_id, staff_id, recorded_at, identity_check, flagged_off_hours,
		review_state, pass_type, child_ids, children, school_name, school_timezone, delegate_name`
	selectPickups    = `SELECT ` + pickupColumns + ` FROM pickups`
	orderNewestFirst = ` ORDER BY recorded_at DESC, id DESC`
	// pickupPageClause ends a WHERE clause. listPickups supplies $1 to $3.
	pickupPageClause = ` AND (recorded_at, id) < ($1, $2)` + orderNewestFirst + ` LIMIT $3`
)

func readPickup(row pgx.CollectableRow) (pickup model.Pickup, err error) {
	err = row.Scan(&pickup.ID, &pickup.PassID, &pickup.SchoolID, &pickup.StaffID, &pickup.At,
		&pickup.IdentityCheck, &pickup.FlaggedOffHours, &pickup.ReviewState, &pickup.PassType,
		&pickup.ChildIDs, &pickup.Children, &pickup.SchoolName, &pickup.SchoolTimezone, &pickup.DelegateName)
	return pickup, err
}

// ListDelegatePickups returns one page of the delegate's history.
func (s *Store) ListDelegatePickups(ctx context.Context, delegateID uuid.UUID, page model.Page) (model.PickupList, error) {
	return s.listPickups(ctx, page, selectPickups+` WHERE delegate_id = $4`+pickupPageClause, delegateID)
}

// ListParentPickups returns one page of the pickups of the parent's families. It reads at most one
// page from each family's index range and merges them.
func (s *Store) ListParentPickups(ctx context.Context, parentPhone string, page model.Page) (model.PickupList, error) {
	return s.listPickups(ctx, page, `
		SELECT `+pickupColumns+` FROM family_parents fp,
			LATERAL (`+selectPickups+` WHERE family_id = fp.family_id`+pickupPageClause+`) AS family_pickups
		WHERE fp.phone = $4`+orderNewestFirst+` LIMIT $3`, parentPhone)
}

// ListSchoolPickups returns one page of the school's log. An empty reviewState selects every state.
func (s *Store) ListSchoolPickups(
	ctx context.Context, schoolID uuid.UUID, reviewState model.ReviewState, page model.Page,
) (model.PickupList, error) {
	const selectSchoolPickups = selectPickups + ` WHERE school_id = $4`
	if reviewState == "" {
		return s.listPickups(ctx, page, selectSchoolPickups+pickupPageClause, schoolID)
	}
	return s.listPickups(ctx, page, selectSchoolPickups+` AND review_state = $5`+pickupPageClause, schoolID, reviewState)
}

func (s *Store) listPickups(ctx context.Context, page model.Page, sql string, filterArguments ...any) (model.PickupList, error) {
	bound := getUpperBound(page)
	arguments := append([]any{bound.At, bound.ID, page.Limit + 1}, filterArguments...)
	pickups, err := queryAll(ctx, s.pool, readPickup, sql, arguments...)
	pickups, nextCursor := trimPage(pickups, page, func(pickup model.Pickup) model.Cursor {
		return model.Cursor{At: pickup.At, ID: pickup.ID}
	})
	return model.PickupList{Pickups: pickups, NextCursor: nextCursor}, err
}

// ReviewPickup sets the review state of one of the school's pickups.
func (s *Store) ReviewPickup(ctx context.Context, schoolID, pickupID uuid.UUID, reviewState model.ReviewState) (model.Pickup, error) {
	return queryOne(ctx, s.pool, readPickup,
		`UPDATE pickups SET review_state = $3 WHERE id = $1 AND school_id = $2 RETURNING `+pickupColumns,
		pickupID, schoolID, reviewState)
}
