package store

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hometime/server/internal/model"
)

// SignIn checks the code of attempt, and replaces the number's session for that role.
func (s *Store) SignIn(ctx context.Context, attempt model.SignInAttempt, now time.Time) (model.SignInResult, error) {
	var result model.SignInResult
	var refusal error
	err := s.runPhoneTransaction(ctx, attempt.Phone, now, func(tx *transaction) (err error) {
		result, err = tx.signIn(ctx, attempt)
		if model.GetErrorCode(err) != "" {
			// A refusal commits too: a rollback would give the try back.
			refusal = err
			return nil
		}
		return err
	})
	return result, cmp.Or(err, refusal)
}

func (tx *transaction) signIn(ctx context.Context, attempt model.SignInAttempt) (model.SignInResult, error) {
	if err := tx.consumeSignInCode(ctx, attempt.Phone, attempt.CodeHash); err != nil {
		return model.SignInResult{}, err
	}
	session := model.Session{ID: uuid.New(), Role: attempt.Role, Phone: attempt.Phone}
	result := model.SignInResult{SessionID: session.ID}
	var err error
	switch attempt.Role {
	case model.RoleDelegate:
		result.Delegate, err = tx.signInDelegate(ctx, session, attempt.Language)
	case model.RoleParent:
		err = tx.signInParent(ctx, session)
	case model.RoleStaff:
		err = tx.signInStaff(ctx, session)
	}
	return result, err
}

// signInDelegate creates or locks the account, and rotates its secrets so that the previous phone
// stops working even while it is offline.
func (tx *transaction) signInDelegate(ctx context.Context, session model.Session, language string) (model.Delegate, error) {
	delegate, err := queryOne(ctx, tx, readDelegate, `
		INSERT INTO delegates (id, phone, language, created_at) VALUES ($1, $2, $3, $4)
		ON CONFLICT (phone) DO UPDATE SET language = delegates.language
		RETURNING `+delegateColumns, generateID(), session.Phone, language, tx.now)
	if err != nil {
		return model.Delegate{}, err
	}
	session.DelegateID = delegate.ID
	if err := tx.replaceSession(ctx, session); err != nil {
		return model.Delegate{}, err
	}
	_, err = tx.replaceSecrets(ctx, filterByDelegate(delegate.ID))
	return delegate, err
}

func (tx *transaction) signInParent(ctx context.Context, session model.Session) error {
	_, err := queryOne(ctx, tx, pgx.RowTo[uuid.UUID],
		`SELECT family_id FROM family_parents WHERE phone = $1 LIMIT 1`, session.Phone)
	if err != nil {
		return explainUnregisteredPhone(err)
	}
	return tx.replaceSession(ctx, session)
}

func (tx *transaction) signInStaff(ctx context.Context, session model.Session) (err error) {
	// The lock makes a concurrent removal wait, and then delete the new session too.
	session.StaffID, err = queryOne(ctx, tx, pgx.RowTo[uuid.UUID],
		`SELECT id FROM staff_members WHERE phone = $1 FOR KEY SHARE`, session.Phone)
	if err != nil {
		return explainUnregisteredPhone(err)
	}
	return tx.replaceSession(ctx, session)
}

func explainUnregisteredPhone(err error) error {
	if model.GetErrorCode(err) == model.ErrorCodeNotFound {
		return &model.Error{Code: model.ErrorCodeForbidden, Detail: "unregisteredPhone"}
	}
	return err
}
