package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func TestOffHoursFlagAndOrangePassFollowTheSchoolCalendar(t *testing.T) {
	s := startParallelScenario(t)
	updateSchool(t, s, object{"closedDates": []string{"2027-01-18"}})

	for _, testCase := range []struct {
		name, at           string
		expectedIsOffHours bool
	}{
		{"last second of regular hours", "2027-01-12T15:59:59-06:00", false},
		{"end of regular hours", "2027-01-12T16:00:00-06:00", true},
		{"start of regular hours", "2027-01-13T07:30:00-06:00", false},
		{"Saturday morning", "2027-01-16T10:00:00-06:00", true},
		{"closed date", "2027-01-18T10:00:00-06:00", true},
		{"21:30 UTC in standard time", "2027-03-12T21:30:00Z", false},
		{"21:30 UTC in daylight saving time", "2027-03-15T21:30:00Z", true},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			at, err := time.Parse(time.RFC3339, testCase.at)
			require.NoError(t, err)
			s.Clock.Set(at)

			bluePickup := s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeBlue).ID)
			orangeResponse := s.Gate.PostScan(t, s.Delegate.BuildQR(t, s.CreateActivePass(t, model.PassTypeOrange).ID))

			assert.Equal(t, testCase.expectedIsOffHours, bluePickup.FlaggedOffHours)
			assert.Equal(t, testCase.expectedIsOffHours, bluePickup.ReviewState == model.ReviewStatePending)
			if testCase.expectedIsOffHours {
				assert.True(t, servertest.Decode[model.Scan](t, orangeResponse, http.StatusCreated).FlaggedOffHours)
			} else {
				refusal := requireGateRefusal(t, orangeResponse, model.ErrorCodeOrangePassDuringRegularHours)
				assert.Equal(t, "Use a blue or red pass during school hours", refusal.Message)
			}
		})
	}
}

func TestScanAndNotTheReleaseDecidesTheOffHoursFlag(t *testing.T) {
	s := startParallelScenario(t)
	s.Clock.Set(servertest.BuildSchoolTime(7, 29))
	scan := s.ScanPass(t, s.CreateActivePass(t, model.PassTypeOrange).ID)

	s.Clock.Set(servertest.BuildSchoolTime(7, 31))

	assert.True(t, s.Gate.RecordPickup(t, scan.ID, model.IdentityCheckPassed).FlaggedOffHours)
}

func TestReviewMovesAPickupBetweenTheFiltersOfTheLog(t *testing.T) {
	s := startParallelScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeBlue)
	s.CompletePickup(t, pass.ID)
	s.Clock.Set(servertest.BuildSchoolTime(19, 30))
	expected := s.CompletePickup(t, pass.ID)
	require.Equal(t, []model.Pickup{expected}, listPickups(t, s.Gate.Client, "/staff/pickups?reviewState=pending"))

	for _, reviewState := range []model.ReviewState{model.ReviewStateEscalated, model.ReviewStateCleared} {
		response := s.Gate.Put(t, "/staff/pickups/"+expected.ID.String()+"/review", model.ReviewRequest{ReviewState: reviewState})

		expected.ReviewState = reviewState
		assert.Equal(t, expected, servertest.Decode[model.Pickup](t, response, http.StatusOK))
		assert.Equal(t, []model.Pickup{expected}, listPickups(t, s.Gate.Client, "/staff/pickups?reviewState="+string(reviewState)))
		assert.Empty(t, listPickups(t, s.Gate.Client, "/staff/pickups?reviewState=pending"))
	}
}

func TestReviewCannotResetAPickup(t *testing.T) {
	s := startParallelScenario(t)
	pickup := s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeBlue).ID)

	for _, reviewState := range []string{"none", "pending"} {
		response := s.Gate.Put(t, "/staff/pickups/"+pickup.ID.String()+"/review", object{"reviewState": reviewState})
		requireInvalidField(t, response, "reviewState")
	}
}

func TestDatabaseKeepsPickupsAppendOnly(t *testing.T) {
	s := startParallelScenario(t)
	s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeBlue).ID)

	for _, statement := range []string{`UPDATE pickups SET delegate_name = 'Someone Else'`, `DELETE FROM pickups`} {
		assert.ErrorContains(t, servertest.ExecuteSQL(s.Config.DatabaseURL, statement), "append-only")
	}
}
