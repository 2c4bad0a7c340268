package main

import (
	"io"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/servertest"
)

func runCreateSchool(t *testing.T, databaseURL string, overrides ...string) error {
	t.Helper()
	arguments := slices.Concat([]string{
		"create-school", "--name", " St. Mary's ", "--timezone", "America/Chicago", "--regular-hours", "07:30-16:00",
		"--admin-name", "Dana Whitfield", "--admin-phone", "+1 (415) 555-0100",
	}, overrides)
	return runCommand(t.Context(), arguments, map[string]string{"DATABASE_URL": databaseURL}, io.Discard)
}

func TestUnknownArgumentsFailWithUsage(t *testing.T) {
	for _, arguments := range [][]string{nil, {"start"}, {"serve", "--port=80"}} {
		assert.ErrorContains(t, runCommand(t.Context(), arguments, map[string]string{}, io.Discard), "Usage:")
	}
}

func TestCommandsNameMissingDatabaseURL(t *testing.T) {
	for _, command := range []string{"migrate", "serve"} {
		assert.ErrorContains(t, runCommand(t.Context(), []string{command}, map[string]string{}, io.Discard), "DATABASE_URL")
	}
}

func TestSimultaneousMigrationsAllSucceed(t *testing.T) {
	databaseURL := servertest.CreateEmptyDatabase(t)

	actual := servertest.RunConcurrently(3, func(int) error {
		return runCommand(t.Context(), []string{"migrate"}, map[string]string{"DATABASE_URL": databaseURL}, io.Discard)
	})

	assert.Equal(t, []error{nil, nil, nil}, actual)
	assert.Equal(t, []int{0}, servertest.QueryColumn[int](t, databaseURL, `SELECT count(*) FROM outbox`))
}

func TestCreateSchoolStoresNormalizedSchoolAndAdministrator(t *testing.T) {
	databaseURL := servertest.CreateEmptyDatabase(t)

	require.NoError(t, runCreateSchool(t, databaseURL))

	assert.Equal(t, []string{"St. Mary's|America/Chicago|07:30:00|16:00:00|Dana Whitfield|+14155550100|admin"},
		servertest.QueryColumn[string](t, databaseURL, `
			SELECT concat_ws('|', s.name, timezone, regular_hours_start, regular_hours_end, m.name, m.phone, role)
			FROM schools s JOIN staff_members m ON m.school_id = s.id`))
}

func TestCreateSchoolWithPhoneInUseChangesNothing(t *testing.T) {
	databaseURL := servertest.CreateEmptyDatabase(t)
	require.NoError(t, runCreateSchool(t, databaseURL))

	require.ErrorContains(t, runCreateSchool(t, databaseURL), "--admin-phone")

	assert.Equal(t, []int{1}, servertest.QueryColumn[int](t, databaseURL, `SELECT count(*) FROM schools`))
}

func TestCreateSchoolNamesInvalidFlag(t *testing.T) {
	for _, override := range [][]string{
		{"--name", " "},
		{"--timezone", ""},
		{"--timezone", "Local"},
		{"--timezone", "Mars/Olympus"},
		{"--regular-hours", "7:30-16:00"},
		{"--regular-hours", "16:00-07:30"},
		{"--admin-name", "Dana\nWhitfield"},
		{"--admin-phone", "415 555 0100"},
	} {
		assert.ErrorContains(t, runCreateSchool(t, "", override...), override[0]+" must be")
	}
}
