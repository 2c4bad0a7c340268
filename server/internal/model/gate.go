package model

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

const (
	// ScanLifetime is the time that staff have for the identity check.
	ScanLifetime = 5 * time.Minute
	// minReleaseInterval separates two releases on one pass. It outlasts a QR, so it stops replays.
	minReleaseInterval = 5 * time.Minute
)

// GatePass is a Pass with the server-only fields that a scan or a release needs.
type GatePass struct {
	Pass
	// DelegateID is uuid.Nil until the invitation is accepted.
	DelegateID       uuid.UUID
	Secret           []byte
	PreviousSecret   []byte
	SelfieID         *uuid.UUID
	SelfieCapturedAt *time.Time
	// ChildPickupIDs holds each listed child's latest release, on any pass.
	ChildPickupIDs []uuid.UUID
}

// AcceptedScan is what a scan observed. The release compares it with the live pass.
type AcceptedScan struct {
	ID                uuid.UUID
	StaffID           uuid.UUID
	At                time.Time
	RotationEpoch     int
	SelfieID          *uuid.UUID
	FlaggedOffHours   bool
	ObservedPickupIDs []uuid.UUID
}

// ValidateScan returns the first reason why staff of schoolID must refuse payload.
func ValidateScan(pass GatePass, payload QRPayload, schoolID uuid.UUID, now time.Time) error {
	hasCurrentSecret := payload.isSignedWith(pass.Secret)
	isAuthentic := hasCurrentSecret || payload.isSignedWith(pass.PreviousSecret)
	switch {
	case !isAuthentic || payload.DelegateID != pass.DelegateID:
		return NewError(ErrorCodeInvalidQR)
	case pass.School.ID != schoolID:
		return NewError(ErrorCodeWrongSchool)
	case pass.State != PassStateActive:
		return newInactivePassError(pass.State)
	case now.Before(pass.ValidFrom):
		return NewError(ErrorCodePassNotYetValid)
	case !hasCurrentSecret:
		return NewError(ErrorCodeStaleSecret)
	case !payload.isFresh(now):
		return NewError(ErrorCodeQRExpired)
	case pass.Type == PassTypeOrange && !pass.School.IsOffHours(now):
		return NewError(ErrorCodeOrangePassDuringRegularHours)
	case pass.hasRecentRelease(now):
		return NewError(ErrorCodeAlreadyReleased)
	}
	return nil
}

// ValidateRelease returns the first reason why scan can no longer release the children of pass.
func ValidateRelease(pass GatePass, scan AcceptedScan, now time.Time) error {
	switch {
	case !now.Before(scan.At.Add(ScanLifetime)):
		return NewError(ErrorCodeScanExpired)
	case pass.State != PassStateActive:
		return newInactivePassError(pass.State)
	case pass.RotationEpoch != scan.RotationEpoch:
		return NewError(ErrorCodeStaleSecret)
	case pass.hasRecentRelease(now) || pass.FindReleaseSince(scan) != nil:
		return NewError(ErrorCodeAlreadyReleased)
	}
	return nil
}

func newInactivePassError(state PassState) error {
	switch state {
	case PassStateRevoked:
		return NewError(ErrorCodePassRevoked)
	case PassStateUsed:
		return NewError(ErrorCodePassUsed)
	default:
		return NewError(ErrorCodePassExpired)
	}
}

func (p GatePass) hasRecentRelease(now time.Time) bool {
	return p.LastPickupAt != nil && now.Before(p.LastPickupAt.Add(minReleaseInterval))
}

// FindReleaseSince returns the id of a pickup that released a listed child after scan, or nil.
// It compares ids, not times: a release can read its clock before a scan and commit after it.
func (p GatePass) FindReleaseSince(scan AcceptedScan) *uuid.UUID {
	for _, pickupID := range p.ChildPickupIDs {
		if !slices.Contains(scan.ObservedPickupIDs, pickupID) {
			return &pickupID
		}
	}
	return nil
}

// IsSelfieVerifiedBy reports whether a passed identity check after scan is the school's first against
// the delegate's current selfie. It is false after a retake since the scan: staff saw the old image.
func (p GatePass) IsSelfieVerifiedBy(scan AcceptedScan) bool {
	return p.IsSelfieUnverified && p.SelfieID != nil && scan.SelfieID != nil && *p.SelfieID == *scan.SelfieID
}
