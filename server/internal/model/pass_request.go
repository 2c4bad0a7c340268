package model

import (
	"slices"
	"time"
)

const (
	minIndigoChildCount = 2
	maxIndigoChildCount = 10
)

// Validate checks the child count and the validity window.
func (r PassRequest) Validate(now time.Time) error {
	if err := r.validateChildren(); err != nil {
		return err
	}
	validFrom, validUntil := r.ResolveValidity(now)
	switch {
	case !isStorableTime(validFrom):
		return NewInvalidPassError("validFrom", "dateRange")
	case validUntil == nil:
		return nil
	case !isStorableTime(*validUntil):
		return NewInvalidPassError("validUntil", "dateRange")
	case !validUntil.After(validFrom) || !validUntil.After(now):
		return NewInvalidPassError("validUntil", "validity")
	}
	return nil
}

func (r PassRequest) validateChildren() error {
	childCount := len(r.ChildIDs)
	if r.Type != PassTypeIndigo && childCount != 1 {
		return NewInvalidPassError("childIds", "singleChild")
	}
	if r.Type == PassTypeIndigo && (childCount < minIndigoChildCount || childCount > maxIndigoChildCount) {
		return NewInvalidPassError("childIds", "groupSize")
	}
	for index, childID := range r.ChildIDs {
		if slices.Contains(r.ChildIDs[:index], childID) {
			return NewInvalidPassError("childIds", "duplicateChild")
		}
	}
	return nil
}

// ResolveValidity returns the window as it is stored: ValidFrom defaults to now, and both ends
// have PostgreSQL's microsecond precision.
func (r PassRequest) ResolveValidity(now time.Time) (validFrom time.Time, validUntil *time.Time) {
	validFrom = now
	assignIfPresent(&validFrom, r.ValidFrom)
	if r.ValidUntil != nil {
		validUntil = new(r.ValidUntil.UTC().Truncate(time.Microsecond))
	}
	return validFrom.UTC().Truncate(time.Microsecond), validUntil
}

// NewInvalidPassError returns an invalidPass refusal that names field.
func NewInvalidPassError(field, detail string) error {
	return &Error{Code: ErrorCodeInvalidPass, Field: field, Detail: detail}
}
