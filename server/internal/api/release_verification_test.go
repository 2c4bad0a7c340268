package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func TestPassedCheckVerifiesTheSelfieAtThatSchoolOnly(t *testing.T) {
	s := startParallelScenario(t)
	otherSchool := s.CreateParticipants(t)
	otherSchool.Delegate = s.Delegate

	pickup := s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeBlue).ID)

	assert.False(t, s.Delegate.GetPass(t, pickup.PassID).Pass.IsSelfieUnverified)
	assert.False(t, s.CreateActivePass(t, model.PassTypeRed).IsSelfieUnverified)
	assert.True(t, otherSchool.CreateActivePass(t, model.PassTypeRed).IsSelfieUnverified)
}

func TestInvitationReportsTheVerificationOfItsCaller(t *testing.T) {
	s := startParallelScenario(t)
	path := "/invitations/" + s.IssuePass(t, model.PassTypeRed).Invitation.Token
	assert.True(t, servertest.Fetch[model.Invitation](t, s.Delegate.Client, path).Pass.IsSelfieUnverified)

	s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeBlue).ID)

	assert.False(t, servertest.Fetch[model.Invitation](t, s.Delegate.Client, path).Pass.IsSelfieUnverified)
}

func TestRetakeMakesAVerifiedSelfieUnverifiedAgain(t *testing.T) {
	s := startParallelScenario(t)
	s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeRed).ID)
	pass := s.CreateActivePass(t, model.PassTypeBlue)

	account := s.Delegate.UploadSelfie(t)

	scan := s.ScanPass(t, pass.ID)
	assert.True(t, scan.Pass.IsSelfieUnverified)
	assert.Equal(t, account.SelfieURL, scan.Delegate.SelfieURL)
}

func TestRetakeBetweenScanAndReleaseStaysUnverified(t *testing.T) {
	s := startParallelScenario(t)
	scan := s.ScanPass(t, s.CreateActivePass(t, model.PassTypeBlue).ID)

	s.Delegate.UploadSelfie(t)
	s.Gate.RecordPickup(t, scan.ID, model.IdentityCheckPassed)

	assert.True(t, s.Delegate.GetPass(t, scan.Pass.ID).Pass.IsSelfieUnverified)
}
