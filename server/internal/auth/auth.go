// Package auth signs users in: it parses phone numbers, sends and checks codes, and issues tokens.
package auth

import (
	"context"
	"time"

	"hometime/server/internal/config"
	"hometime/server/internal/model"
	"hometime/server/internal/sms"
	"hometime/server/internal/store"
)

// Authenticator connects sign-in codes and tokens to the store and the SMS gateway.
type Authenticator struct {
	store             *store.Store
	smsSender         *sms.Sender
	secret            []byte
	codesPerIPPerHour int
}

// NewAuthenticator keys both tokens and code hashes with settings.JWTSecret.
func NewAuthenticator(settings config.Config, database *store.Store, smsSender *sms.Sender) *Authenticator {
	return &Authenticator{
		store:             database,
		smsSender:         smsSender,
		secret:            []byte(settings.JWTSecret),
		codesPerIPPerHour: settings.AuthCodesPerIPPerHour,
	}
}

// Authenticate returns the live session of token, or an unauthorized refusal. Any other error is a
// database failure, which must not sign the user out.
func (a *Authenticator) Authenticate(ctx context.Context, token string, now time.Time) (model.Session, error) {
	sessionID, err := a.parseToken(token, now)
	if err != nil {
		return model.Session{}, model.NewError(model.ErrorCodeUnauthorized)
	}
	return a.store.GetSession(ctx, sessionID)
}
