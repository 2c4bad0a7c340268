package model

import (
	"crypto/rand"
	"regexp"
	"time"
)

const (
	invitationLifetime      = 7 * 24 * time.Hour
	invitationTokenLength   = 32
	invitationTokenAlphabet = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789"
)

var invitationTokenPattern = regexp.MustCompile(`^[A-Za-z0-9]{32}$`)

// InvitationRecord is an Invitation with the fields that the delegate does not see.
type InvitationRecord struct {
	Invitation
	Phone string
	State InvitationState
}

// GenerateInvitationToken returns 32 uniformly random letters and digits.
func GenerateInvitationToken() string {
	token := make([]byte, 0, invitationTokenLength)
	for len(token) < invitationTokenLength {
		// Rejection sampling: reducing a byte modulo 62 would favour the first characters.
		if index := int(generateRandomBytes(1)[0] % 64); index < len(invitationTokenAlphabet) {
			token = append(token, invitationTokenAlphabet[index])
		}
	}
	return string(token)
}

func generateRandomBytes(byteCount int) []byte {
	randomBytes := make([]byte, byteCount)
	rand.Read(randomBytes)
	return randomBytes
}

// IsInvitationToken reports whether text has the form of a generated token.
func IsInvitationToken(text string) bool {
	return invitationTokenPattern.MatchString(text)
}

// BuildInvitationURL returns the link that opens the invitation. publicURL has no trailing slash.
func BuildInvitationURL(publicURL, token string) string {
	return publicURL + "/invite/" + token
}

// ComputeInvitationExpiry returns the sooner of 7 days from now and validUntil.
func ComputeInvitationExpiry(validUntil *time.Time, now time.Time) time.Time {
	expiresAt := now.Add(invitationLifetime)
	if validUntil != nil && validUntil.Before(expiresAt) {
		return *validUntil
	}
	return expiresAt
}

// ApplyExpiry expires an unanswered invitation and its pass once ExpiresAt is reached.
func (r *InvitationRecord) ApplyExpiry(now time.Time) {
	if r.State == InvitationStatePending && !now.Before(r.ExpiresAt) {
		r.State = InvitationStateExpired
	}
	if r.Pass.State == PassStatePending {
		r.Pass.ApplyExpiry(&r.ExpiresAt, now)
	}
}

// ValidateAccess returns the first reason why phone cannot view, accept or decline the invitation.
func (r *InvitationRecord) ValidateAccess(phone string) error {
	switch {
	case r.Phone != phone:
		return NewError(ErrorCodeWrongNumber)
	case r.Pass.State == PassStateRevoked && r.Pass.RevocationReason.IsImposed():
		return &Error{Code: ErrorCodePassRevoked, Detail: string(*r.Pass.RevocationReason), IsForbidden: true}
	case r.State == InvitationStateAccepted:
		return NewError(ErrorCodeAlreadyAccepted)
	case r.State == InvitationStateDeclined:
		return NewError(ErrorCodeInvitationDeclined)
	case r.Pass.State != PassStatePending:
		return NewError(ErrorCodeInvitationExpired)
	}
	return nil
}
