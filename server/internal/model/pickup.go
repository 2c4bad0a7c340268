package model

import (
	"time"

	"github.com/google/uuid"
)

// NewPickup returns the log entry for the identity check that follows scan.
func NewPickup(id uuid.UUID, pass Pass, scan AcceptedScan, identityCheck IdentityCheck, now time.Time) Pickup {
	reviewState := ReviewStateNone
	if scan.FlaggedOffHours || identityCheck == IdentityCheckFailed {
		reviewState = ReviewStatePending
	}
	return Pickup{
		ID:              id,
		At:              now,
		StaffID:         scan.StaffID,
		IdentityCheck:   identityCheck,
		FlaggedOffHours: scan.FlaggedOffHours,
		ReviewState:     reviewState,
		PassID:          pass.ID,
		PassType:        pass.Type,
		ChildIDs:        pass.ListChildIDs(),
		Children:        pass.Children,
		DelegateName:    pass.DelegateName,
		SchoolID:        pass.School.ID,
		SchoolName:      pass.School.Name,
		SchoolTimezone:  pass.School.Timezone,
	}
}
