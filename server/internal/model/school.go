package model

import (
	"cmp"
	"slices"
)

// Validate checks the time zone and the regular hours.
func (s School) Validate() error {
	if _, err := LoadTimezone(s.Timezone); err != nil {
		return NewFieldError("timezone", "timezone")
	}
	// Zero-padded HH:MM values sort as text.
	if s.RegularHoursStart >= s.RegularHoursEnd {
		return NewFieldError("regularHoursEnd", "regularHours")
	}
	return nil
}

// ApplyUpdate overwrites the fields that update holds. Days and dates end up sorted and distinct.
func (s *SchoolSettings) ApplyUpdate(update SchoolUpdate) {
	assignIfPresent(&s.Name, update.Name)
	assignIfPresent(&s.Timezone, update.Timezone)
	assignIfPresent(&s.RegularHoursStart, update.RegularHoursStart)
	assignIfPresent(&s.RegularHoursEnd, update.RegularHoursEnd)
	assignIfPresent(&s.SchoolDays, update.SchoolDays)
	assignIfPresent(&s.ClosedDates, update.ClosedDates)
	assignIfPresent(&s.Address, update.Address)
	assignIfPresent(&s.Phone, update.Phone)
	s.SchoolDays = sortDistinct(s.SchoolDays)
	s.ClosedDates = sortDistinct(s.ClosedDates)

	if update.RotationIntervalDays.IsNull() {
		s.RotationIntervalDays = nil
	} else if update.RotationIntervalDays.IsSpecified() {
		s.RotationIntervalDays = new(update.RotationIntervalDays.MustGet())
	}
}

func assignIfPresent[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}

func sortDistinct[T cmp.Ordered](values []T) []T {
	slices.Sort(values)
	return slices.Compact(values)
}
