package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func TestRevocationRefusesACachedQRAndQueuesAPush(t *testing.T) {
	s := startParallelScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeBlue)
	cachedQR := s.Delegate.BuildQR(t, pass.ID)

	revoked := s.Parent.RevokePass(t, pass.ID)

	assert.Equal(t, []model.Pass{revoked}, listWallet(t, s.Delegate))
	requireGateRefusal(t, s.Gate.PostScan(t, cachedQR), model.ErrorCodePassRevoked)
	assert.Equal(t, []model.Notification{model.NewPassRevokedPush(s.Delegate.ID, pass.ID)}, s.ListNotifications(t))
}

func TestRevocationIsIdempotent(t *testing.T) {
	s := startParallelScenario(t)
	expected := s.Parent.RevokePass(t, s.CreateActivePass(t, model.PassTypeBlue).ID)
	s.Clock.Advance(time.Minute)

	assert.Equal(t, expected, s.Parent.RevokePass(t, expected.ID))
	assert.Len(t, s.ListNotifications(t), 1)
}

func TestAnyParentOfTheFamilyRevokesAPassInAnyState(t *testing.T) {
	s := startParallelScenario(t)
	pending := s.IssuePass(t, model.PassTypeBlue).Pass
	active := s.CreateActivePass(t, model.PassTypeBlue)
	expired := s.CreateActivePass(t, model.PassTypeBlue, setEndAfter(time.Minute))
	used := s.CreateActivePass(t, model.PassTypeRed)
	s.CompletePickup(t, used.ID)
	s.Clock.Advance(time.Minute)
	secondParent := addSecondParent(t, s)

	for _, pass := range []model.Pass{pending, active, expired, used} {
		assertRevoked(t, secondParent.RevokePass(t, pass.ID), model.RevocationReasonParent)
	}
}

func TestOnlyTheIssuingParentSeesTheDelegatePhone(t *testing.T) {
	s := startParallelScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeBlue)

	assert.Equal(t, &s.Delegate.Phone, s.Parent.GetPass(t, pass.ID).DelegatePhone)
	assert.Nil(t, addSecondParent(t, s).GetPass(t, pass.ID).DelegatePhone)
}

func TestParentListHasTheSelfieOnlyWhileThePassIsActive(t *testing.T) {
	s := startParallelScenario(t)
	selfieURL := servertest.Fetch[model.Delegate](t, s.Delegate.Client, "/me").SelfieURL
	issued := s.IssuePass(t, model.PassTypeBlue, setEndAfter(time.Hour))
	assert.Nil(t, s.Parent.GetPass(t, issued.Pass.ID).SelfieURL)

	s.Delegate.AcceptInvitation(t, issued.Invitation.Token)
	assert.Equal(t, selfieURL, s.Parent.GetPass(t, issued.Pass.ID).SelfieURL)

	s.Clock.Advance(time.Hour)
	assert.Nil(t, s.Parent.GetPass(t, issued.Pass.ID).SelfieURL)
}
