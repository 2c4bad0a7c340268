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

func rotateSecrets(t *testing.T, admin *servertest.Staff, passID *uuid.UUID) (rotatedPassCount int) {
	t.Helper()
	response := admin.Post(t, "/staff/rotations", model.RotationRequest{PassID: passID})
	return servertest.Decode[model.RotationResult](t, response, http.StatusOK).RotatedPassCount
}

func TestRotationInvalidatesTheOldSecretAtOnce(t *testing.T) {
	s := startParallelScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeBlue)
	cachedQR := s.Delegate.BuildQR(t, pass.ID)

	rotateSecrets(t, s.Admin, &pass.ID)
	requireGateRefusal(t, s.Gate.PostScan(t, cachedQR), model.ErrorCodeStaleSecret)
	rotateSecrets(t, s.Admin, &pass.ID)
	requireGateRefusal(t, s.Gate.PostScan(t, cachedQR), model.ErrorCodeInvalidQR)

	assert.Equal(t, 3, s.ScanPass(t, pass.ID).Pass.RotationEpoch)
}

func TestRotationOfOnePassNotifiesItsDelegateAndLeavesOtherPasses(t *testing.T) {
	s := startParallelScenario(t)
	pass, otherPass := s.CreateActivePass(t, model.PassTypeBlue), s.CreateActivePass(t, model.PassTypeBlue)

	assert.Equal(t, 1, rotateSecrets(t, s.Admin, &pass.ID))

	assert.Equal(t, []model.Notification{model.NewSecretRotatedPush(s.Delegate.ID, pass.ID)}, s.ListNotifications(t))
	assert.Equal(t, otherPass, s.Delegate.GetPass(t, otherPass.ID).Pass)
}

func TestSchoolRotationCoversOnlyItsActivePasses(t *testing.T) {
	s := startParallelScenario(t)
	s.CreateActivePass(t, model.PassTypeBlue)
	s.CreateActivePass(t, model.PassTypeIndigo, setStartAfter(24*time.Hour))
	pending := s.IssuePass(t, model.PassTypeBlue).Pass
	s.CreateActivePass(t, model.PassTypeBlue, setEndAfter(time.Minute))
	s.Parent.RevokePass(t, s.CreateActivePass(t, model.PassTypeBlue).ID)
	s.CreateParticipants(t).CreateActivePass(t, model.PassTypeBlue)
	s.Clock.Advance(time.Minute)

	assert.Equal(t, 2, rotateSecrets(t, s.Admin, nil))
	assert.Zero(t, rotateSecrets(t, s.Admin, &pending.ID))
}
