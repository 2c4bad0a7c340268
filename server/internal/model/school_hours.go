package model

import (
	"fmt"
	"regexp"
	"slices"
	"sync"
	"time"
	_ "time/tzdata" // The host may have no time zone database.
)

var (
	// timezonePattern excludes names that Go resolves but phones do not, such as "Local" and
	// "posix/Europe/Madrid".
	timezonePattern = regexp.MustCompile(`^(UTC|[A-Z][A-Za-z]+(/[\w+-]+)+)$`)
	// locationsByName avoids the file read of time.LoadLocation on every scan.
	locationsByName sync.Map
)

// LoadTimezone returns the location of an IANA time zone name such as "America/Chicago".
func LoadTimezone(name string) (*time.Location, error) {
	if location, ok := locationsByName.Load(name); ok {
		return location.(*time.Location), nil
	}
	if !timezonePattern.MatchString(name) {
		return nil, fmt.Errorf("time zone %q is not of the form Area/Location", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, err
	}
	locationsByName.Store(name, location)
	return location, nil
}

// ConvertToLocalTime returns instant in the school's time zone. It panics when the zone is unknown,
// which Validate rules out for every stored school.
func (s School) ConvertToLocalTime(instant time.Time) time.Time {
	location, err := LoadTimezone(s.Timezone)
	if err != nil {
		panic(fmt.Errorf("school %s: %w", s.ID, err))
	}
	return instant.In(location)
}

// IsOffHours reports whether instant is outside the school's regular hours, which are
// start <= local time < end on a school day that is not a closed date.
func (s School) IsOffHours(instant time.Time) bool {
	localTime := s.ConvertToLocalTime(instant)
	timeOfDay := localTime.Format("15:04")
	return !slices.Contains(s.SchoolDays, getISOWeekday(localTime)) ||
		slices.Contains(s.ClosedDates, localTime.Format(time.DateOnly)) ||
		timeOfDay < s.RegularHoursStart || timeOfDay >= s.RegularHoursEnd
}

// ComputeStartOfDay returns the first instant of the school's local day that contains instant.
func (s School) ComputeStartOfDay(instant time.Time) time.Time {
	localTime := s.ConvertToLocalTime(instant)
	year, month, day := localTime.Date()
	start := time.Date(year, month, day, 0, 0, 0, 0, localTime.Location())
	if start.Day() != day {
		// Daylight saving skipped midnight, as in Santiago, so the day starts at the transition.
		_, start = start.ZoneBounds()
	}
	return start
}

func getISOWeekday(localTime time.Time) int {
	if localTime.Weekday() == time.Sunday {
		return 7
	}
	return int(localTime.Weekday())
}
