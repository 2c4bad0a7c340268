package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

// getSelfieStatus returns the status with which viewer is answered for the scenario delegate's selfie.
func getSelfieStatus(t *testing.T, s *servertest.Scenario, viewer *servertest.Client) int {
	t.Helper()
	return viewer.Get(t, *servertest.Fetch[model.Delegate](t, s.Delegate.Client, "/me").SelfieURL).Status
}

// createExpiredPass leaves a pass that is stored as active, and is past its validUntil.
func createExpiredPass(t *testing.T, s *servertest.Scenario) {
	t.Helper()
	validUntil := s.Clock.Now().Add(time.Hour)
	s.CreateActivePass(t, model.PassTypeBlue, func(request *model.PassRequest) { request.ValidUntil = &validUntil })
	s.Clock.Set(validUntil)
}

func TestSelfieIsHiddenFromUnrelatedUsers(t *testing.T) {
	t.Parallel()
	s := servertest.StartScenario(t)
	s.ScanPass(t, s.CreateActivePass(t, model.PassTypeBlue).ID)
	other := s.CreateParticipants(t)

	for _, viewer := range []*servertest.Client{other.Delegate.Client, other.Parent.Client, other.Gate.Client, s.Admin.Client} {
		assert.Equal(t, http.StatusNotFound, getSelfieStatus(t, s, viewer))
	}
	assert.Equal(t, http.StatusUnauthorized, getSelfieStatus(t, s, s.NewClient()))
}

func TestSelfieIsVisibleToParentFromAcceptanceUntilRevocation(t *testing.T) {
	t.Parallel()
	s := servertest.StartScenario(t)

	issued := s.IssuePass(t, model.PassTypeBlue)
	assert.Equal(t, http.StatusNotFound, getSelfieStatus(t, s, s.Parent.Client))

	s.Delegate.AcceptInvitation(t, issued.Invitation.Token)
	assert.Equal(t, http.StatusOK, getSelfieStatus(t, s, s.Parent.Client))

	s.Parent.RevokePass(t, issued.Pass.ID)
	assert.Equal(t, http.StatusNotFound, getSelfieStatus(t, s, s.Parent.Client))
}

func TestSelfieIsHiddenFromParentOfExpiredPass(t *testing.T) {
	t.Parallel()
	s := servertest.StartScenario(t)

	createExpiredPass(t, s)

	assert.Equal(t, http.StatusNotFound, getSelfieStatus(t, s, s.Parent.Client))
}

func TestSelfieIsVisibleToStaffUntilTheirScanExpires(t *testing.T) {
	t.Parallel()
	s := servertest.StartScenario(t)
	scan := s.ScanPass(t, s.CreateActivePass(t, model.PassTypeBlue).ID)

	s.Clock.Set(scan.ExpiresAt.Add(-time.Millisecond))
	assert.Equal(t, http.StatusOK, getSelfieStatus(t, s, s.Gate.Client))

	s.Clock.Set(scan.ExpiresAt)
	assert.Equal(t, http.StatusNotFound, getSelfieStatus(t, s, s.Gate.Client))
}

func TestSelfieIsHiddenFromStaffAfterRefusedScan(t *testing.T) {
	t.Parallel()
	s := servertest.StartScenario(t)
	orangePass := s.CreateActivePass(t, model.PassTypeOrange)

	s.Gate.PostScan(t, s.Delegate.BuildQR(t, orangePass.ID)).RequireStatus(t, http.StatusUnprocessableEntity)

	assert.Equal(t, http.StatusNotFound, getSelfieStatus(t, s, s.Gate.Client))
}
