package model

import (
	"time"

	"github.com/google/uuid"
)

// HasEnded reports whether a pass in this state can never release a child again.
func (s PassState) HasEnded() bool {
	return s != PassStatePending && s != PassStateActive
}

// ApplyExpiry returns the state at now of a pass that is stored in state s and expires at
// expiresAt. Readers call it so that no decision waits for the job that persists expiry.
func (s PassState) ApplyExpiry(expiresAt *time.Time, now time.Time) PassState {
	if !s.HasEnded() && expiresAt != nil && !now.Before(*expiresAt) {
		return PassStateExpired
	}
	return s
}

// ApplyExpiry is PassState.ApplyExpiry for a whole pass. Expiry is a change, so UpdatedAt advances.
func (p *Pass) ApplyExpiry(expiresAt *time.Time, now time.Time) {
	if p.State.ApplyExpiry(expiresAt, now) == p.State {
		return
	}
	p.State = PassStateExpired
	p.UpdatedAt = p.UpdatedAt.Add(max(expiresAt.Sub(p.UpdatedAt), time.Millisecond))
}

// IsImposed reports whether someone other than the delegate revoked the pass.
func (r RevocationReason) IsImposed() bool {
	return r == RevocationReasonParent || r == RevocationReasonSchool
}

// GetStateAfterRelease returns the state of an active pass of this type once it has been used.
func (t PassType) GetStateAfterRelease() PassState {
	if t == PassTypeRed || t == PassTypeOrange {
		return PassStateUsed
	}
	return PassStateActive
}

// ListChildIDs returns the ids of the pass's children, in order.
func (p Pass) ListChildIDs() []uuid.UUID {
	childIDs := make([]uuid.UUID, len(p.Children))
	for index, child := range p.Children {
		childIDs[index] = child.ID
	}
	return childIDs
}
