package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hometime/server/internal/model"
)

const (
	schoolColumns = `s.id, s.name, s.timezone,
		to_char(s.regular_hours_start, 'HH24:MI'), to_char(s.regular_hours_end, 'HH24:MI'),
		s.school_days, to_json(s.closed_dates), s.address, s.phone`
	selectSchoolSettings = `SELECT ` + schoolColumns + `, s.rotation_interval_days FROM schools s WHERE s.id = $1`
)

// listSchoolTargets returns the scan targets of schoolColumns.
func listSchoolTargets(school *model.School) []any {
	return []any{
		&school.ID, &school.Name, &school.Timezone, &school.RegularHoursStart, &school.RegularHoursEnd,
		&school.SchoolDays, &school.ClosedDates, &school.Address, &school.Phone,
	}
}

func readSchoolSettings(row pgx.CollectableRow) (settings model.SchoolSettings, err error) {
	err = row.Scan(append(listSchoolTargets(&settings.School), &settings.RotationIntervalDays)...)
	return settings, err
}

// CreateSchool stores the name, time zone and regular hours of school with its first administrator,
// and returns the new id.
func (s *Store) CreateSchool(ctx context.Context, school model.School, adminName, adminPhone string, now time.Time) (uuid.UUID, error) {
	if err := school.Validate(); err != nil {
		return uuid.Nil, err
	}
	schoolID := generateID()
	return schoolID, s.runTransaction(ctx, now, func(tx *transaction) error {
		_, err := tx.Exec(ctx, `
			INSERT INTO schools (id, name, timezone, regular_hours_start, regular_hours_end, last_rotated_at)
			VALUES ($1, $2, $3, $4, $5, $6)`,
			schoolID, school.Name, school.Timezone, school.RegularHoursStart, school.RegularHoursEnd, now)
		if err != nil {
			return err
		}
		_, err = insertStaffMember(ctx, tx, schoolID,
			model.StaffMemberRequest{Name: adminName, Phone: adminPhone, Role: model.StaffRoleAdmin})
		return err
	})
}

// GetSchool returns the settings of a school.
func (s *Store) GetSchool(ctx context.Context, schoolID uuid.UUID) (model.SchoolSettings, error) {
	return queryOne(ctx, s.pool, readSchoolSettings, selectSchoolSettings, schoolID)
}

// UpdateSchool changes the settings that update holds. Turning scheduled rotation on starts its
// first interval, so it rotates nothing at once.
func (s *Store) UpdateSchool(
	ctx context.Context, schoolID uuid.UUID, update model.SchoolUpdate, now time.Time,
) (settings model.SchoolSettings, err error) {
	err = s.runTransaction(ctx, now, func(tx *transaction) (err error) {
		if settings, err = tx.lockSchool(ctx, schoolID); err != nil {
			return err
		}
		settings.ApplyUpdate(update)
		if err := settings.Validate(); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `
			UPDATE schools SET name = $2, timezone = $3, regular_hours_start = $4, regular_hours_end = $5,
				school_days = $6, closed_dates = $7::text[]::date[], address = $8, phone = $9,
				rotation_interval_days = $10,
				last_rotated_at = CASE WHEN rotation_interval_days IS NULL THEN $11 ELSE last_rotated_at END
			WHERE id = $1`,
			schoolID, settings.Name, settings.Timezone, settings.RegularHoursStart, settings.RegularHoursEnd,
			settings.SchoolDays, settings.ClosedDates, settings.Address, settings.Phone,
			settings.RotationIntervalDays, now)
		if err != nil {
			return err
		}
		return tx.touchLivePasses(ctx, newPassFilter(`p.school_id = $1`, schoolID))
	})
	return settings, err
}

func (tx *transaction) lockSchool(ctx context.Context, schoolID uuid.UUID) (model.SchoolSettings, error) {
	return queryOne(ctx, tx, readSchoolSettings, selectSchoolSettings+` FOR NO KEY UPDATE`, schoolID)
}
