package model_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"hometime/server/internal/model"
	"hometime/server/internal/propertytest"
)

const quarterDuration = 15 * time.Minute

var timezones = rapid.SampledFrom([]string{
	"UTC", "America/Chicago", "America/St_Johns", "America/Santiago", "Europe/Madrid",
	"Asia/Kolkata", "Asia/Kathmandu", "Australia/Lord_Howe", "Pacific/Kiritimati", "Pacific/Pago_Pago",
})

// drawInstant returns a multiple of 15 minutes between 2025 and 2036.
func drawInstant(t *rapid.T) time.Time {
	quarterCount := rapid.IntRange(0, 400_000).Draw(t, "quarterCount")
	return time.Date(2025, time.January, 1, 0, 0, 0, 0, time.UTC).Add(time.Duration(quarterCount) * quarterDuration)
}

// drawSchool keeps the hours between 04:00 and 22:00, clear of every daylight saving transition.
func drawSchool(t *rapid.T) (school model.School, quartersPerDay int) {
	startQuarter := rapid.IntRange(16, 87).Draw(t, "startQuarter")
	endQuarter := rapid.IntRange(startQuarter+1, 88).Draw(t, "endQuarter")
	formatQuarter := func(quarter int) string { return fmt.Sprintf("%02d:%02d", quarter/4, quarter%4*15) }
	return model.School{
		Timezone:          timezones.Draw(t, "timezone"),
		RegularHoursStart: formatQuarter(startQuarter),
		RegularHoursEnd:   formatQuarter(endQuarter),
		SchoolDays:        rapid.SliceOfDistinct(rapid.IntRange(1, 7), rapid.ID).Draw(t, "schoolDays"),
	}, endQuarter - startQuarter
}

func TestRegularHoursOfAnyWeekAddUpToTheSchedule(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		school, quartersPerDay := drawSchool(t)
		weekStart := school.ComputeStartOfDay(drawInstant(t))

		regularQuarterCount := 0
		for instant := weekStart; instant.Before(weekStart.AddDate(0, 0, 7)); instant = instant.Add(quarterDuration) {
			if !school.IsOffHours(instant.UTC()) {
				regularQuarterCount++
			}
		}

		require.Equal(t, quartersPerDay*len(school.SchoolDays), regularQuarterCount)
	})
}

func TestClosedDateAffectsOnlyItsOwnLocalDay(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		school, _ := drawSchool(t)
		instant := drawInstant(t)
		dayOffset := rapid.IntRange(-1, 1).Draw(t, "dayOffset")
		expected := dayOffset == 0 || school.IsOffHours(instant)

		school.ClosedDates = []string{school.ConvertToLocalTime(instant).AddDate(0, 0, dayOffset).Format(time.DateOnly)}

		require.Equal(t, expected, school.IsOffHours(instant))
	})
}

func TestStartOfDayIsTheFirstInstantOfTheLocalDate(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		school, _ := drawSchool(t)
		localTime := school.ConvertToLocalTime(drawInstant(t))

		start := school.ComputeStartOfDay(localTime.UTC())

		require.Equal(t, localTime.YearDay(), start.YearDay())
		require.NotEqual(t, localTime.YearDay(), start.Add(-time.Nanosecond).YearDay())
	})
}

func TestStartOfDayWhenDaylightSavingSkipsMidnight(t *testing.T) {
	school := model.School{Timezone: "America/Santiago"}

	start := school.ComputeStartOfDay(time.Date(2024, time.September, 8, 18, 0, 0, 0, time.UTC))

	assert.Equal(t, "2024-09-08T01:00:00-03:00", start.Format(time.RFC3339))
}

func TestLoadTimezoneRefusesNamesThatPhonesCannotResolve(t *testing.T) {
	for _, name := range []string{"", "Local", "localtime", "posix/Europe/Madrid", "Mars/Olympus", "America/../UTC", "+02:00"} {
		_, err := model.LoadTimezone(name)
		assert.Error(t, err, name)
	}
}
