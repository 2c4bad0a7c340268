package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hometime/server/internal/model"
)

var invitationsPerFamilyLimit = rateLimit{scope: "invitationsPerFamily", maxHitCount: 100, window: 24 * time.Hour}

// issuer is the parent who issues a pass, as one family lists them.
type issuer struct {
	phone    string
	name     string
	language string
	familyID uuid.UUID
	schoolID uuid.UUID
}

// IssuePass creates a pending pass and its invitation. language is that of the parent.
func (s *Store) IssuePass(
	ctx context.Context, parentPhone, language string, request model.PassRequest, now time.Time,
) (invitation model.Invitation, err error) {
	if err := request.Validate(now); err != nil {
		return model.Invitation{}, err
	}
	err = s.runTransaction(ctx, now, func(tx *transaction) error {
		parent, err := tx.lockIssuingFamily(ctx, parentPhone, request.ChildIDs)
		if err != nil {
			return err
		}
		parent.language = language
		if err := tx.consumeRateLimit(ctx, invitationsPerFamilyLimit, parent.familyID.String()); err != nil {
			return err
		}
		invitation, err = tx.insertPass(ctx, parent, request)
		if err != nil || request.SentVia != model.SentViaSMS {
			return err
		}
		return tx.announceInvitation(ctx, parent, request.DelegatePhone, invitation.Token)
	})
	return invitation, err
}

// lockIssuingFamily locks the parent's family that has the children. Roster changes take the same
// lock, so a new pass either sees a removal or is revoked by it.
func (tx *transaction) lockIssuingFamily(ctx context.Context, parentPhone string, childIDs []uuid.UUID) (issuer, error) {
	const requestedChildren = `families f
		JOIN family_parents fp ON fp.family_id = f.id AND fp.phone = $1
		JOIN children c ON c.family_id = f.id AND c.id = ANY($2) AND c.removed_at IS NULL`
	familyID, err := queryOne(ctx, tx, pgx.RowTo[uuid.UUID], `
		SELECT f.id FROM `+requestedChildren+` LIMIT 1 FOR NO KEY UPDATE OF f`, parentPhone, childIDs)
	if err != nil {
		return issuer{}, err
	}

	// A second statement has a new snapshot, which shows what committed while the lock was awaited.
	var childCount int
	readRow := func(row pgx.CollectableRow) (parent issuer, err error) {
		err = row.Scan(&parent.phone, &parent.name, &parent.familyID, &parent.schoolID, &childCount)
		return parent, err
	}
	parent, err := queryOne(ctx, tx, readRow, `
		SELECT fp.phone, fp.name, f.id, f.school_id, count(*) FROM `+requestedChildren+`
		WHERE f.id = $3 GROUP BY fp.phone, fp.name, f.id`, parentPhone, childIDs, familyID)
	if err == nil && childCount != len(childIDs) {
		err = model.NewInvalidPassError("childIds", "mixedFamilies")
	}
	return parent, err
}

func (tx *transaction) insertPass(ctx context.Context, parent issuer, request model.PassRequest) (model.Invitation, error) {
	passID := generateID()
	token := model.GenerateInvitationToken()
	validFrom, validUntil := request.ResolveValidity(tx.now)
	expiresAt := model.ComputeInvitationExpiry(validUntil, tx.now)

	batch := &pgx.Batch{}
	batch.Queue(`
		INSERT INTO passes (id, family_id, school_id, issuer_phone, issuer_name, issuer_language,
			delegate_name, type, valid_from, valid_until, rotation_secret, updated_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)`,
		passID, parent.familyID, parent.schoolID, parent.phone, parent.name, parent.language,
		request.DelegateName, request.Type, validFrom, validUntil, model.GenerateRotationSecret(), tx.now)
	batch.Queue(`
		INSERT INTO pass_children (pass_id, child_id, position)
		SELECT $1, * FROM unnest($2::uuid[]) WITH ORDINALITY`, passID, request.ChildIDs)
	batch.Queue(`
		INSERT INTO invitations (id, token, pass_id, phone, sent_via, expires_at) VALUES ($1, $2, $3, $4, $5, $6)`,
		generateID(), token, passID, request.DelegatePhone, request.SentVia, expiresAt)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return model.Invitation{}, err
	}
	pass, err := tx.getPass(ctx, passID)
	return model.Invitation{Token: token, ExpiresAt: expiresAt, Pass: pass}, err
}

// announceInvitation texts the link to phone. A number that has an account gets the text in its own
// language, and also a push and an event.
func (tx *transaction) announceInvitation(ctx context.Context, parent issuer, phone, token string) error {
	delegate, err := queryOptional(ctx, tx, readDelegate, `SELECT `+delegateColumns+` FROM delegates WHERE phone = $1`, phone)
	if err != nil {
		return err
	}
	if delegate == nil {
		return insertNotifications(ctx, tx, model.NewInvitationSMS(phone, parent.language, parent.name, token))
	}
	tx.publishAfterCommit(model.NewInvitationCreatedEvent(delegate.ID))
	return insertNotifications(ctx, tx,
		model.NewInvitationSMS(phone, string(delegate.Language), parent.name, token),
		model.NewInvitationPush(delegate.ID, parent.name, token))
}
