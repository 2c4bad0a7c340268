package store

import (
	"context"
	"time"

	"hometime/server/internal/model"
)

var (
	codeResendLimit    = rateLimit{scope: "codeResend", maxHitCount: 1, window: 30 * time.Second}
	codesPerPhoneLimit = rateLimit{scope: "codesPerPhone", maxHitCount: 10, window: 24 * time.Hour}
)

type rateLimitCounter struct {
	limit   rateLimit
	subject string
}

// listCodeCounters puts the longest window first, so that a refusal reports the full wait.
func listCodeCounters(code model.SignInCode, codesPerIPPerHour int) []rateLimitCounter {
	return []rateLimitCounter{
		{codesPerPhoneLimit, code.Phone},
		{rateLimit{scope: "codesPerIP", maxHitCount: codesPerIPPerHour, window: time.Hour}, code.ClientIP},
		{codeResendLimit, code.Phone},
	}
}

// CreateSignInCode stores code, unless its number or client address has reached a limit.
func (s *Store) CreateSignInCode(ctx context.Context, code model.SignInCode, codesPerIPPerHour int, now time.Time) error {
	return s.runPhoneTransaction(ctx, code.Phone, now, func(tx *transaction) error {
		for _, counter := range listCodeCounters(code, codesPerIPPerHour) {
			if err := tx.consumeRateLimit(ctx, counter.limit, counter.subject); err != nil {
				return err
			}
		}
		_, err := tx.Exec(ctx, `
			INSERT INTO sign_in_codes (id, phone, code_hash, tries_left, expires_at) VALUES ($1, $2, $3, $4, $5)`,
			code.ID, code.Phone, code.Hash, model.SignInCodeTryCount, now.Add(model.SignInCodeLifetime))
		return err
	})
}

// CancelSignInCode undoes CreateSignInCode, limits included, for a code that could not be sent.
func (s *Store) CancelSignInCode(ctx context.Context, code model.SignInCode, codesPerIPPerHour int, now time.Time) error {
	return s.runPhoneTransaction(ctx, code.Phone, now, func(tx *transaction) error {
		if _, err := tx.Exec(ctx, `DELETE FROM sign_in_codes WHERE id = $1`, code.ID); err != nil {
			return err
		}
		for _, counter := range listCodeCounters(code, codesPerIPPerHour) {
			if err := tx.refundRateLimit(ctx, counter.limit, counter.subject); err != nil {
				return err
			}
		}
		return nil
	})
}

// runPhoneTransaction serialises the sign-in steps of one number, which may have no row to lock.
func (s *Store) runPhoneTransaction(ctx context.Context, phone string, now time.Time, work func(*transaction) error) error {
	return s.runTransaction(ctx, now, func(tx *transaction) error {
		if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, phone); err != nil {
			return err
		}
		return work(tx)
	})
}

// consumeSignInCode counts a try against every usable code of phone. If one has codeHash, it
// deletes them all and lifts the resend limit.
func (tx *transaction) consumeSignInCode(ctx context.Context, phone string, codeHash []byte) error {
	var isCorrect bool
	var triesLeft *int
	err := tx.QueryRow(ctx, `
		WITH tried AS (
			UPDATE sign_in_codes SET tries_left = tries_left - 1
			WHERE phone = $1 AND expires_at > $3 AND tries_left > 0
			RETURNING code_hash, tries_left)
		SELECT coalesce(bool_or(code_hash = $2), false), max(tries_left) FROM tried`,
		phone, codeHash, tx.now).Scan(&isCorrect, &triesLeft)
	switch {
	case err != nil:
		return err
	case triesLeft == nil:
		return &model.Error{Code: model.ErrorCodeCodeExpired, TriesLeft: new(0)}
	case !isCorrect:
		return &model.Error{Code: model.ErrorCodeWrongCode, TriesLeft: triesLeft}
	}
	if _, err := tx.Exec(ctx, `DELETE FROM sign_in_codes WHERE phone = $1`, phone); err != nil {
		return err
	}
	return tx.refundRateLimit(ctx, codeResendLimit, phone)
}
