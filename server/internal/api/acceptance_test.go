package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func TestAcceptanceCheck5RedPassIsUsedConfirmedAndListedAfterRelease(t *testing.T) {
	s := startParallelScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeRed)

	pickup := s.CompletePickup(t, pass.ID)

	detail := s.Delegate.GetPass(t, pass.ID)
	assert.Equal(t, model.PassStateUsed, detail.Pass.State)
	assert.Equal(t, &pickup, detail.LatestPickup)
	assert.Equal(t, []model.Pickup{pickup}, listPickups(t, s.Delegate.Client, "/pickups"))
	pushes := s.ListNotifications(t)
	require.Equal(t, []model.Notification{model.NewPickupPush(s.Delegate.ID, pickup)}, pushes)
	assert.Equal(t, model.NotificationKindPickupConfirmed, pushes[0].Kind)
}

func TestAcceptanceCheck8IndigoScanGivesOnePickupWithThreeChildren(t *testing.T) {
	s := startParallelScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeIndigo)

	s.CompletePickup(t, pass.ID)

	pickups := listPickups(t, s.Gate.Client, "/staff/pickups")
	require.Len(t, pickups, 1)
	children := s.Family.Children
	assert.Equal(t, []uuid.UUID{children[0].ID, children[1].ID, children[2].ID}, pickups[0].ChildIDs)
}

func TestAcceptanceCheck9OrangePickupAt1930IsFlaggedForReview(t *testing.T) {
	s := startParallelScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeOrange)
	require.Equal(t, "16:00", pass.School.RegularHoursEnd)
	s.Clock.Set(servertest.BuildSchoolTime(19, 30))

	s.CompletePickup(t, pass.ID)

	history := listPickups(t, s.Delegate.Client, "/pickups")
	require.Len(t, history, 1)
	assert.True(t, history[0].FlaggedOffHours)
	assert.Equal(t, model.ReviewStatePending, history[0].ReviewState)
}

func TestAcceptanceCheck12InvitationOlderThan7DaysHasExpiredAndAddsNoPass(t *testing.T) {
	s := startParallelScenario(t)
	issued := s.IssuePass(t, model.PassTypeBlue)

	s.Clock.Advance(7*24*time.Hour + time.Minute)

	refusal := requireInvitationRefused(t, s.Delegate, issued, http.StatusGone, model.ErrorCodeInvitationExpired)
	assert.Equal(t, "This invitation has expired", refusal.Message)
	assert.Empty(t, listWallet(t, s.Delegate))
}
