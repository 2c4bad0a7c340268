package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hometime/server/internal/model"
)

const staffMemberColumns = `id, name, phone, role`

var readStaffMember = pgx.RowToStructByName[model.StaffMember]

// CreateStaffMember registers a number as staff, or refuses with phoneInUse if any school has.
func (s *Store) CreateStaffMember(ctx context.Context, schoolID uuid.UUID, request model.StaffMemberRequest) (model.StaffMember, error) {
	return insertStaffMember(ctx, s.pool, schoolID, request)
}

func insertStaffMember(ctx context.Context, db querier, schoolID uuid.UUID, request model.StaffMemberRequest) (model.StaffMember, error) {
	member, err := queryOne(ctx, db, readStaffMember, `
		INSERT INTO staff_members (id, school_id, name, phone, role) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (phone) DO NOTHING
		RETURNING `+staffMemberColumns, generateID(), schoolID, request.Name, request.Phone, request.Role)
	return member, replaceNotFound(err, model.ErrorCodePhoneInUse)
}

// GetStaffProfile returns the staff member of a session and their school.
func (s *Store) GetStaffProfile(ctx context.Context, staff model.Session) (model.StaffProfile, error) {
	member, err := queryOne(ctx, s.pool, readStaffMember,
		`SELECT `+staffMemberColumns+` FROM staff_members WHERE id = $1`, staff.StaffID)
	if err != nil {
		return model.StaffProfile{}, replaceNotFound(err, model.ErrorCodeUnauthorized)
	}
	settings, err := s.GetSchool(ctx, staff.SchoolID)
	return model.StaffProfile{Member: member, School: settings.School}, err
}

// ListStaffMembers returns one page of the school's staff.
func (s *Store) ListStaffMembers(ctx context.Context, schoolID uuid.UUID, page model.Page) (model.StaffMemberList, error) {
	members, err := queryAll(ctx, s.pool, readStaffMember,
		`SELECT `+staffMemberColumns+` FROM staff_members WHERE school_id = $1 AND id > $2 ORDER BY id LIMIT $3`,
		schoolID, getLowerBoundID(page), page.Limit+1)
	members, nextCursor := trimPage(members, page, func(member model.StaffMember) model.Cursor {
		return model.Cursor{ID: member.ID}
	})
	return model.StaffMemberList{Members: members, NextCursor: nextCursor}, err
}

// RemoveStaffMember deletes a staff member and their session. The school's lock stops two
// administrators from removing each other.
func (s *Store) RemoveStaffMember(ctx context.Context, schoolID, memberID uuid.UUID, now time.Time) error {
	return s.runTransaction(ctx, now, func(tx *transaction) error {
		if _, err := tx.lockSchool(ctx, schoolID); err != nil {
			return err
		}
		_, err := queryOne(ctx, tx, pgx.RowTo[uuid.UUID],
			`DELETE FROM staff_members WHERE id = $1 AND school_id = $2 RETURNING id`, memberID, schoolID)
		if err != nil {
			return err
		}
		_, err = queryOne(ctx, tx, pgx.RowTo[uuid.UUID],
			`SELECT id FROM staff_members WHERE school_id = $1 AND role = 'admin' LIMIT 1`, schoolID)
		return replaceNotFound(err, model.ErrorCodeLastAdministrator)
	})
}
