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

// requireInvitationRefused expects the same refusal, without family data, from all three routes.
func requireInvitationRefused(
	t *testing.T, delegate *servertest.Delegate, issued model.IssuedPass, expectedStatus int, expectedCode model.ErrorCode,
) (refusal model.ErrorResponse) {
	t.Helper()
	path := "/invitations/" + issued.Invitation.Token
	for _, response := range []*servertest.Response{
		delegate.Get(t, path), delegate.Post(t, path+"/accept", nil), delegate.Post(t, path+"/decline", nil),
	} {
		refusal = response.RequireError(t, expectedStatus, expectedCode)
		require.NotRegexp(t, "Maya|Shah|Maple", string(response.Body))
	}
	return refusal
}

func declineInvitation(t *testing.T, s *servertest.Scenario, issued model.IssuedPass) {
	t.Helper()
	s.Delegate.Post(t, "/invitations/"+issued.Invitation.Token+"/decline", nil).RequireStatus(t, http.StatusNoContent)
}

func TestInvitationShowsItsPassUntilTheLastMillisecond(t *testing.T) {
	s := startParallelScenario(t)
	issued := s.IssuePass(t, model.PassTypeBlue)
	link := issued.Invitation
	s.Clock.Set(link.ExpiresAt.Add(-time.Millisecond))

	actual := servertest.Fetch[model.Invitation](t, s.Delegate.Client, "/invitations/"+link.Token)

	assert.Equal(t, model.Invitation{Token: link.Token, ExpiresAt: link.ExpiresAt, Pass: issued.Pass}, actual)
	assert.Empty(t, listWallet(t, s.Delegate))
}

func TestAcceptedInvitationPutsAnActivePassInTheWallet(t *testing.T) {
	s := startParallelScenario(t)
	issued := s.IssuePass(t, model.PassTypeBlue)

	pass := s.Delegate.AcceptInvitation(t, issued.Invitation.Token)

	assert.Equal(t, model.PassStateActive, pass.State)
	assert.Equal(t, []model.Pass{pass}, listWallet(t, s.Delegate))
	assert.Equal(t, model.InvitationStateAccepted, s.Parent.GetPass(t, pass.ID).InvitationState)
	requireInvitationRefused(t, s.Delegate, issued, http.StatusConflict, model.ErrorCodeAlreadyAccepted)
}

func TestOnlyTheFirstAcceptedInvitationNamesTheDelegate(t *testing.T) {
	s := startParallelScenario(t)

	s.CreateActivePass(t, model.PassTypeBlue)
	second := s.CreateActivePass(t, model.PassTypeBlue, func(request *model.PassRequest) { request.DelegateName = "Nana" })

	assert.Equal(t, "Rosa Alvarez", servertest.Fetch[model.Delegate](t, s.Delegate.Client, "/me").DisplayName)
	assert.Equal(t, "Nana", second.DelegateName)
}

func TestParentSeesThatAnInvitationWasDeclined(t *testing.T) {
	s := startParallelScenario(t)
	issued := s.IssuePass(t, model.PassTypeBlue)

	declineInvitation(t, s, issued)

	s.Clock.Set(issued.Invitation.ExpiresAt)
	pass := s.Parent.GetPass(t, issued.Pass.ID)
	assertRevoked(t, pass.Pass, model.RevocationReasonDeclined)
	assert.Equal(t, model.InvitationStateDeclined, pass.InvitationState)
	assert.Empty(t, listWallet(t, s.Delegate))
	requireInvitationRefused(t, s.Delegate, issued, http.StatusConflict, model.ErrorCodeInvitationDeclined)
}

func TestInvitationRefusesAnotherNumberAndStaysPending(t *testing.T) {
	s := startParallelScenario(t)
	issued := s.IssuePass(t, model.PassTypeBlue)

	refusal := requireInvitationRefused(t, s.CreateDelegate(t), issued, http.StatusForbidden, model.ErrorCodeWrongNumber)

	assert.Equal(t, "This pass was sent to another number", refusal.Message)
	assert.Equal(t, new(true), refusal.WrongNumber)
	assert.Equal(t, issued.Pass, s.Parent.GetPass(t, issued.Pass.ID).Pass)
}

func TestRevokedInvitationSaysWhoRevokedIt(t *testing.T) {
	s := startParallelScenario(t)
	byParent, bySchool := s.IssuePass(t, model.PassTypeBlue), s.IssuePass(t, model.PassTypeBlue)

	s.Parent.RevokePass(t, byParent.Pass.ID)
	s.Admin.Delete(t, "/staff/families/"+s.Family.ID.String()).RequireStatus(t, http.StatusNoContent)

	for expectedMessage, issued := range map[string]model.IssuedPass{"Revoked by parent": byParent, "Revoked by the school": bySchool} {
		refusal := requireInvitationRefused(t, s.Delegate, issued, http.StatusForbidden, model.ErrorCodePassRevoked)
		assert.Equal(t, expectedMessage, refusal.Message)
	}
}

func TestRemovedPassCannotBeAcceptedAgain(t *testing.T) {
	s := startParallelScenario(t)
	issued := s.IssuePass(t, model.PassTypeBlue)
	s.Delegate.AcceptInvitation(t, issued.Invitation.Token)

	s.Delegate.Delete(t, "/passes/"+issued.Pass.ID.String()).RequireStatus(t, http.StatusNoContent)

	requireInvitationRefused(t, s.Delegate, issued, http.StatusConflict, model.ErrorCodeAlreadyAccepted)
}

func TestInvitationExpiresAfterSevenDaysOrWithItsPass(t *testing.T) {
	const week = 7 * 24 * time.Hour
	s := startParallelScenario(t)
	for passLifetime, expectedLifetime := range map[time.Duration]time.Duration{time.Hour: time.Hour, 2 * week: week} {
		s.Clock.Set(servertest.StartTime)
		issued := s.IssuePass(t, model.PassTypeBlue, setEndAfter(passLifetime))

		s.Clock.Advance(expectedLifetime)

		assert.Equal(t, s.Now(), issued.Invitation.ExpiresAt)
		requireInvitationRefused(t, s.Delegate, issued, http.StatusGone, model.ErrorCodeInvitationExpired)
		pass := s.Parent.GetPass(t, issued.Pass.ID)
		assert.Equal(t, model.PassStateExpired, pass.State)
		assert.Equal(t, model.InvitationStateExpired, pass.InvitationState)
	}
}

func TestInvitationListHasOnlyOpenSMSInvitationsOfTheCaller(t *testing.T) {
	s := startParallelScenario(t)
	expected := s.IssuePass(t, model.PassTypeBlue, sendBySMS)
	s.IssuePass(t, model.PassTypeBlue)
	s.IssuePass(t, model.PassTypeBlue, sendBySMS, func(request *model.PassRequest) { request.DelegatePhone = testPhone })
	s.IssuePass(t, model.PassTypeBlue, sendBySMS, setEndAfter(time.Hour))
	s.CreateActivePass(t, model.PassTypeBlue, sendBySMS)
	declineInvitation(t, s, s.IssuePass(t, model.PassTypeBlue, sendBySMS))
	s.Parent.RevokePass(t, s.IssuePass(t, model.PassTypeBlue, sendBySMS).Pass.ID)
	s.Clock.Advance(time.Hour)

	invitations := servertest.Fetch[model.InvitationList](t, s.Delegate.Client, "/invitations").Invitations

	require.Len(t, invitations, 1)
	assert.Equal(t, expected.Invitation.Token, invitations[0].Token)
}
