package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func TestWalletHoldsPassesOfSeveralFamiliesAndSchools(t *testing.T) {
	s := startParallelScenario(t)
	otherSchool := s.CreateParticipants(t)
	otherSchool.Delegate = s.Delegate

	first := s.CreateActivePass(t, model.PassTypeBlue)
	second := otherSchool.CreateActivePass(t, model.PassTypeIndigo)

	actual := servertest.Fetch[model.PassList](t, s.Delegate.Client, "/passes")
	assert.Equal(t, model.PassList{Passes: []model.Pass{second, first}, ServerTime: s.Now()}, actual)
	assert.NotEqual(t, first.Family.ID, second.Family.ID)
}

func TestPassOfEachTypeExpiresAtValidUntilWithoutAJob(t *testing.T) {
	s := startParallelScenario(t)
	for _, passType := range []model.PassType{"blue", "red", "orange", "indigo"} {
		s.Clock.Set(servertest.StartTime)
		pass := s.CreateActivePass(t, passType, setEndAfter(time.Hour))

		s.Clock.Advance(time.Hour - time.Millisecond)
		lastQR := s.Delegate.BuildQR(t, pass.ID)
		s.Clock.Advance(time.Millisecond)

		assert.Equal(t, model.PassStateExpired, s.Delegate.GetPass(t, pass.ID).Pass.State)
		requireGateRefusal(t, s.Gate.PostScan(t, lastQR), model.ErrorCodePassExpired)
	}
}

func TestSecretNeedsASelfie(t *testing.T) {
	s := startParallelScenario(t)
	s.Delegate = s.SignInDelegate(t, testPhone)
	secretPath := "/passes/" + s.CreateActivePass(t, model.PassTypeBlue).ID.String() + "/secret"

	s.Delegate.Get(t, secretPath).RequireError(t, http.StatusForbidden, model.ErrorCodeSelfieRequired)

	s.Delegate.UploadSelfie(t)
	assert.Equal(t, 1, servertest.Fetch[model.PassSecret](t, s.Delegate.Client, secretPath).RotationEpoch)
}

func TestEndedPassHasNoSecret(t *testing.T) {
	s := startParallelScenario(t)
	revokedID := s.Parent.RevokePass(t, s.CreateActivePass(t, model.PassTypeBlue).ID).ID
	usedID := s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeRed).ID).PassID
	expiredID := s.CreateActivePass(t, model.PassTypeBlue, setEndAfter(time.Hour)).ID
	s.Clock.Advance(time.Hour)

	for _, passID := range []uuid.UUID{revokedID, usedID, expiredID} {
		s.Delegate.Get(t, "/passes/"+passID.String()+"/secret").RequireError(t, http.StatusConflict, model.ErrorCodePassNotActive)
	}
}

func TestRemovingAnActivePassRevokesAndHidesIt(t *testing.T) {
	s := startParallelScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeBlue)
	path := "/passes/" + pass.ID.String()

	s.Delegate.Delete(t, path).RequireStatus(t, http.StatusNoContent)

	assert.Empty(t, listWallet(t, s.Delegate))
	requireNotFound(t, s.Delegate.Get(t, path))
	assertRevoked(t, s.Parent.GetPass(t, pass.ID).Pass, model.RevocationReasonRemoved)
	assert.Empty(t, s.ListNotifications(t))
}

func TestRemovingAnEndedPassOnlyHidesIt(t *testing.T) {
	s := startParallelScenario(t)
	pickup := s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeRed).ID)
	expected := s.Parent.GetPass(t, pickup.PassID)

	s.Delegate.Delete(t, "/passes/"+pickup.PassID.String()).RequireStatus(t, http.StatusNoContent)

	assert.Empty(t, listWallet(t, s.Delegate))
	assert.Equal(t, expected, s.Parent.GetPass(t, pickup.PassID))
	assert.Equal(t, []model.Pickup{pickup}, listPickups(t, s.Delegate.Client, "/pickups"))
}

func TestUpdatedAtAdvancesWithEveryChange(t *testing.T) {
	s := startParallelScenario(t)
	otherPass := s.CreateActivePass(t, model.PassTypeRed)
	issued := s.IssuePass(t, model.PassTypeBlue, setEndAfter(time.Hour))
	previous := issued.Pass

	for _, change := range []struct {
		name  string
		apply func()
	}{
		{"acceptance", func() { s.Delegate.AcceptInvitation(t, issued.Invitation.Token) }},
		{"selfie verification on another pass", func() { s.CompletePickup(t, otherPass.ID) }},
		{"release", func() { s.CompletePickup(t, previous.ID) }},
		{"selfie retake", func() { s.Delegate.UploadSelfie(t) }},
		{"rotation", func() { s.Admin.Post(t, "/staff/rotations", nil) }},
		{"child update", func() {
			s.Admin.Patch(t, "/staff/children/"+previous.Children[0].ID.String(), object{"classLabel": "4A"})
		}},
		{"family update", func() {
			s.Admin.Patch(t, "/staff/families/"+s.Family.ID.String(), object{"parentDisplayName": "Shahs"})
		}},
		{"school update", func() { updateSchool(t, s, object{"regularHoursEnd": "17:00"}) }},
		{"expiry", func() { s.Clock.Advance(2 * time.Hour) }},
		{"revocation", func() { s.Parent.RevokePass(t, previous.ID) }},
	} {
		change.apply()
		current := s.Delegate.GetPass(t, previous.ID).Pass
		assert.GreaterOrEqual(t, current.UpdatedAt.Sub(previous.UpdatedAt), time.Millisecond, change.name)
		previous = current
	}
}
