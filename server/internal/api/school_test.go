package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func TestSchoolUpdateStoresEveryFieldInItsCleanForm(t *testing.T) {
	s := startParallelScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeBlue)

	actual := updateSchool(t, s, object{
		"name": " Colegio Arce ", "timezone": "Europe/Madrid", "regularHoursStart": "09:00", "regularHoursEnd": "17:15",
		"schoolDays": []int{6, 1, 1}, "closedDates": []string{"2027-05-01", "2027-01-06", "2027-05-01"},
		"address": "Calle Mayor 1\nMadrid", "phone": "+34 912 34 56 78", "rotationIntervalDays": 30,
	})

	expected := model.SchoolSettings{RotationIntervalDays: new(30), School: model.School{
		ID: s.Admin.SchoolID, Name: "Colegio Arce", Timezone: "Europe/Madrid", RegularHoursStart: "09:00", RegularHoursEnd: "17:15",
		SchoolDays: []int{1, 6}, ClosedDates: []string{"2027-01-06", "2027-05-01"},
		Address: "Calle Mayor 1\nMadrid", Phone: "+34912345678",
	}}
	assert.Equal(t, expected, actual)
	assert.Equal(t, expected, servertest.Fetch[model.SchoolSettings](t, s.Admin.Client, "/staff/school"))
	assert.Equal(t, expected.School, s.Delegate.GetPass(t, pass.ID).Pass.School)
}

func TestSchoolUpdateKeepsAbsentFieldsAndClearsEmptyOnes(t *testing.T) {
	s := startParallelScenario(t)
	original := servertest.Fetch[model.SchoolSettings](t, s.Admin.Client, "/staff/school")
	require.Nil(t, original.RotationIntervalDays, "scheduled rotation is off by default")
	changed := updateSchool(t, s, object{"rotationIntervalDays": 7, "phone": testPhone, "closedDates": []string{"2027-01-18"}})

	assert.Equal(t, changed, updateSchool(t, s, object{}))
	updateSchool(t, s, object{"rotationIntervalDays": nil, "phone": "", "closedDates": []string{}})
	assert.Equal(t, original, servertest.Fetch[model.SchoolSettings](t, s.Admin.Client, "/staff/school"))
}

func TestInvalidSchoolUpdateNamesTheFieldAndChangesNothing(t *testing.T) {
	admin := startParallelServer(t).CreateSchool(t)
	expected := servertest.Fetch[model.SchoolSettings](t, admin.Client, "/staff/school")

	for expectedField, update := range map[string]object{
		"timezone":             {"timezone": "America/Springfield", "name": "Renamed"},
		"regularHoursStart":    {"regularHoursStart": "24:00"},
		"regularHoursEnd":      {"regularHoursStart": "16:00"},
		"schoolDays.1":         {"schoolDays": []int{1, 8}},
		"closedDates.0":        {"closedDates": []string{"2027-02-30"}},
		"rotationIntervalDays": {"rotationIntervalDays": 0},
	} {
		requireInvalidField(t, admin.Patch(t, "/staff/school", update), expectedField)
	}

	assert.Equal(t, expected, servertest.Fetch[model.SchoolSettings](t, admin.Client, "/staff/school"))
}
