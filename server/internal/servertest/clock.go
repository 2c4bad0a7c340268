package servertest

import (
	"sync/atomic"
	"time"
)

// SchoolTimezone is the zone of every test school. Its regular hours are 07:30 to 16:00.
const SchoolTimezone = "America/Chicago"

// StartTime is the initial time of a Clock: a Tuesday, during regular hours.
var StartTime = BuildSchoolTime(15, 0)

// BuildSchoolTime returns a local time of the test schools on the day of StartTime, in UTC.
func BuildSchoolTime(hour, minute int) time.Time {
	return time.Date(2027, time.January, 12, hour, minute, 0, 0, time.FixedZone("CST", -6*60*60)).UTC()
}

// Clock moves only when a test moves it. The zero value is at StartTime.
type Clock struct {
	elapsed atomic.Int64
}

// Now returns the current time.
func (c *Clock) Now() time.Time {
	return StartTime.Add(time.Duration(c.elapsed.Load()))
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.elapsed.Add(int64(duration))
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.elapsed.Store(int64(instant.Sub(StartTime)))
}
