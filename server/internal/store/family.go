package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hometime/server/internal/model"
)

const (
	familyChildrenColumn = `
		(SELECT coalesce(json_agg(` + childJSON + ` ORDER BY c.id), '[]') FROM children c
		WHERE c.family_id = f.id AND c.removed_at IS NULL) AS children`
	selectFamilies = `
		SELECT f.id, f.parent_display_name, ` + familyChildrenColumn + `,
			(SELECT json_agg(json_build_object('name', name, 'phone', phone) ORDER BY position)
			FROM family_parents WHERE family_id = f.id) AS parents
		FROM families f WHERE f.removed_at IS NULL`
)

var readFamily = pgx.RowToStructByName[model.Family]

// ListFamilies returns one page of the school's roster.
func (s *Store) ListFamilies(ctx context.Context, schoolID uuid.UUID, page model.Page) (model.FamilyList, error) {
	families, err := queryAll(ctx, s.pool, readFamily, selectFamilies+`
		AND f.school_id = $1 AND f.id > $2 ORDER BY f.id LIMIT $3`, schoolID, getLowerBoundID(page), page.Limit+1)
	families, nextCursor := trimPage(families, page, func(family model.Family) model.Cursor {
		return model.Cursor{ID: family.ID}
	})
	return model.FamilyList{Families: families, NextCursor: nextCursor}, err
}

// ListParentFamilies returns the families, at any school, that list parentPhone.
func (s *Store) ListParentFamilies(ctx context.Context, parentPhone string) (model.ParentFamilyList, error) {
	readRow := func(row pgx.CollectableRow) (family model.ParentFamily, err error) {
		err = row.Scan(append(listSchoolTargets(&family.School), &family.ID, &family.ParentDisplayName, &family.Children)...)
		return family, err
	}
	families, err := queryAll(ctx, s.pool, readRow, `
		SELECT `+schoolColumns+`, f.id, f.parent_display_name, `+familyChildrenColumn+`
		FROM family_parents fp JOIN families f ON f.id = fp.family_id JOIN schools s ON s.id = f.school_id
		WHERE fp.phone = $1 ORDER BY f.id`, parentPhone)
	return model.ParentFamilyList{Families: families}, err
}

// CreateFamily adds a family with its parents and children to the school's roster.
func (s *Store) CreateFamily(
	ctx context.Context, schoolID uuid.UUID, request model.FamilyRequest, now time.Time,
) (family model.Family, err error) {
	err = s.runTransaction(ctx, now, func(tx *transaction) (err error) {
		familyID := generateID()
		batch := &pgx.Batch{}
		batch.Queue(`INSERT INTO families (id, school_id, parent_display_name) VALUES ($1, $2, $3)`,
			familyID, schoolID, request.ParentDisplayName)
		queueParentReplacement(batch, familyID, request.Parents)
		for _, child := range request.Children {
			batch.Queue(insertChild, generateID(), familyID, child.FirstName, child.LastInitial, child.ClassLabel)
		}
		family, err = tx.writeFamily(ctx, familyID, batch)
		return err
	})
	return family, err
}

// UpdateFamily renames a family or replaces its parents. It revokes the passes that a removed parent
// issued.
func (s *Store) UpdateFamily(
	ctx context.Context, schoolID, familyID uuid.UUID, update model.FamilyUpdate, now time.Time,
) (family model.Family, err error) {
	err = s.runFamilyTransaction(ctx, schoolID, familyID, now, func(tx *transaction) error {
		// This locks every live pass of the family in one statement, and so in id order.
		if err := tx.touchLivePasses(ctx, newPassFilter(`p.family_id = $1`, familyID)); err != nil {
			return err
		}
		batch := &pgx.Batch{}
		batch.Queue(`UPDATE families SET parent_display_name = coalesce($2, parent_display_name) WHERE id = $1`,
			familyID, update.ParentDisplayName)
		if update.Parents != nil {
			queueParentReplacement(batch, familyID, *update.Parents)
		}
		if family, err = tx.writeFamily(ctx, familyID, batch); err != nil {
			return err
		}
		return tx.revokeLivePasses(ctx, newPassFilter(`p.family_id = $1
			AND p.issuer_phone NOT IN (SELECT phone FROM family_parents WHERE family_id = $1)`, familyID),
			model.RevocationReasonSchool)
	})
	return family, err
}

// RemoveFamily takes a family off the roster, revokes its passes and ends its parents' access.
func (s *Store) RemoveFamily(ctx context.Context, schoolID, familyID uuid.UUID, now time.Time) error {
	return s.runFamilyTransaction(ctx, schoolID, familyID, now, func(tx *transaction) error {
		if err := tx.revokeLivePasses(ctx, newPassFilter(`p.family_id = $1`, familyID), model.RevocationReasonSchool); err != nil {
			return err
		}
		batch := &pgx.Batch{}
		batch.Queue(`UPDATE families SET removed_at = $2 WHERE id = $1`, familyID, now)
		queueParentReplacement(batch, familyID, nil)
		return tx.SendBatch(ctx, batch).Close()
	})
}

// runFamilyTransaction locks a family of the school, or returns a notFound refusal.
func (s *Store) runFamilyTransaction(
	ctx context.Context, schoolID, familyID uuid.UUID, now time.Time, work func(*transaction) error,
) error {
	return s.runTransaction(ctx, now, func(tx *transaction) error {
		_, err := queryOne(ctx, tx, pgx.RowTo[uuid.UUID], `
			SELECT id FROM families WHERE id = $1 AND school_id = $2 AND removed_at IS NULL FOR NO KEY UPDATE`,
			familyID, schoolID)
		if err != nil {
			return err
		}
		return work(tx)
	})
}

// writeFamily sends batch and returns the family as it then is.
func (tx *transaction) writeFamily(ctx context.Context, familyID uuid.UUID, batch *pgx.Batch) (model.Family, error) {
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return model.Family{}, err
	}
	return queryOne(ctx, tx, readFamily, selectFamilies+` AND f.id = $1`, familyID)
}

func queueParentReplacement(batch *pgx.Batch, familyID uuid.UUID, parents []model.Parent) {
	batch.Queue(`DELETE FROM family_parents WHERE family_id = $1`, familyID)
	for position, parent := range parents {
		batch.Queue(`INSERT INTO family_parents (family_id, phone, name, position) VALUES ($1, $2, $3, $4)`,
			familyID, parent.Phone, parent.Name, position)
	}
}
