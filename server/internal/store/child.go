package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hometime/server/internal/model"
)

const (
	childColumns = `id, first_name, last_initial, class_label`
	// childJSON is the model.Child of the row "children c".
	childJSON = `json_build_object(
		'id', c.id, 'firstName', c.first_name, 'lastInitial', c.last_initial, 'classLabel', c.class_label)`
	insertChild = `
		INSERT INTO children (id, family_id, first_name, last_initial, class_label) VALUES ($1, $2, $3, $4, $5)
		RETURNING ` + childColumns
)

var readChild = pgx.RowToStructByName[model.Child]

// CreateChild adds a child to a family of the school.
func (s *Store) CreateChild(
	ctx context.Context, schoolID, familyID uuid.UUID, request model.ChildRequest, now time.Time,
) (child model.Child, err error) {
	err = s.runFamilyTransaction(ctx, schoolID, familyID, now, func(tx *transaction) (err error) {
		child, err = queryOne(ctx, tx, readChild, insertChild,
			generateID(), familyID, request.FirstName, request.LastInitial, request.ClassLabel)
		return err
	})
	return child, err
}

// UpdateChild changes the fields that update holds.
func (s *Store) UpdateChild(
	ctx context.Context, schoolID, childID uuid.UUID, update model.ChildUpdate, now time.Time,
) (child model.Child, err error) {
	err = s.runChildTransaction(ctx, schoolID, childID, now, func(tx *transaction) (err error) {
		if err := tx.touchLivePasses(ctx, filterByChild(childID)); err != nil {
			return err
		}
		child, err = queryOne(ctx, tx, readChild, `
			UPDATE children SET
				first_name = coalesce($2, first_name),
				last_initial = coalesce($3, last_initial),
				class_label = coalesce($4, class_label)
			WHERE id = $1 AND removed_at IS NULL
			RETURNING `+childColumns, childID, update.FirstName, update.LastInitial, update.ClassLabel)
		return err
	})
	return child, err
}

// RemoveChild takes a child off the roster and revokes every pass that lists the child.
func (s *Store) RemoveChild(ctx context.Context, schoolID, childID uuid.UUID, now time.Time) error {
	return s.runChildTransaction(ctx, schoolID, childID, now, func(tx *transaction) error {
		if err := tx.revokeLivePasses(ctx, filterByChild(childID), model.RevocationReasonSchool); err != nil {
			return err
		}
		_, err := queryOne(ctx, tx, pgx.RowTo[uuid.UUID],
			`UPDATE children SET removed_at = $2 WHERE id = $1 AND removed_at IS NULL RETURNING id`, childID, now)
		return err
	})
}

// runChildTransaction is runFamilyTransaction for the family of a child, which never changes.
func (s *Store) runChildTransaction(
	ctx context.Context, schoolID, childID uuid.UUID, now time.Time, work func(*transaction) error,
) error {
	familyID, err := queryOne(ctx, s.pool, pgx.RowTo[uuid.UUID], `SELECT family_id FROM children WHERE id = $1`, childID)
	if err != nil {
		return err
	}
	return s.runFamilyTransaction(ctx, schoolID, familyID, now, work)
}

func filterByChild(childID uuid.UUID) passFilter {
	return newPassFilter(`p.id IN (SELECT pass_id FROM pass_children WHERE child_id = $1)`, childID)
}
