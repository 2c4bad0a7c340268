package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func TestEventsReachSocketsOfEveryReplica(t *testing.T) {
	t.Parallel()
	s := servertest.StartScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeBlue)
	replicaClient := &servertest.Client{URL: s.StartReplica(t).URL, Token: s.Delegate.Token}
	localSocket, replicaSocket := s.Delegate.OpenSocket(t), replicaClient.OpenSocket(t)

	s.Parent.RevokePass(t, pass.ID)

	localSocket.WaitForPassState(t, pass, model.PassStateRevoked)
	replicaSocket.WaitForPassState(t, pass, model.PassStateRevoked)
}

func TestEventsReachOnlyTheirDelegate(t *testing.T) {
	t.Parallel()
	s := servertest.StartScenario(t)
	otherPass := s.CreateActivePass(t, model.PassTypeBlue)
	s.Delegate = s.CreateDelegate(t)
	ownPass := s.CreateActivePass(t, model.PassTypeBlue)
	socket := s.Delegate.OpenSocket(t)

	s.Parent.RevokePass(t, otherPass.ID)
	s.Parent.RevokePass(t, ownPass.ID)

	for _, event := range socket.WaitForPassState(t, ownPass, model.PassStateRevoked) {
		assert.NotEqual(t, otherPass.ID, event.PassID)
	}
}

func TestEventsReportFailedAndPassedIdentityChecks(t *testing.T) {
	t.Parallel()
	s := servertest.StartScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeRed)
	socket := s.Delegate.OpenSocket(t)

	failedPickup := s.Gate.RecordPickup(t, s.ScanPass(t, pass.ID).ID, model.IdentityCheckFailed)
	pickup := s.CompletePickup(t, pass.ID)

	socket.WaitForEvent(t, model.EventMessage{Type: "pickup.recorded", PickupID: failedPickup.ID})
	socket.WaitForEvent(t, model.EventMessage{Type: "pickup.recorded", PickupID: pickup.ID})
}

func TestEventsReportThatARedPassIsUsed(t *testing.T) {
	t.Parallel()
	s := servertest.StartScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeRed)
	socket := s.Delegate.OpenSocket(t)

	s.CompletePickup(t, pass.ID)

	socket.WaitForPassState(t, pass, model.PassStateUsed)
}

func TestEventsReportSMSInvitation(t *testing.T) {
	t.Parallel()
	s := servertest.StartScenario(t)
	socket := s.Delegate.OpenSocket(t)

	s.IssuePass(t, model.PassTypeBlue, func(request *model.PassRequest) { request.SentVia = model.SentViaSMS })

	socket.WaitForEvent(t, model.EventMessage{Type: "invitation.created"})
}

func TestEventsCloseWith4401OnEveryReplicaWhenTheSessionEnds(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	replicaURL := server.StartReplica(t).URL
	for _, endSession := range []func(*servertest.Delegate){
		func(delegate *servertest.Delegate) { delegate.Delete(t, "/auth/session") },
		func(delegate *servertest.Delegate) { delegate.Delete(t, "/me") },
		func(delegate *servertest.Delegate) { server.SignInDelegate(t, delegate.Phone) },
	} {
		delegate := server.CreateDelegate(t)
		socket := (&servertest.Client{URL: replicaURL, Token: delegate.Token}).OpenSocket(t)

		endSession(delegate)

		socket.RequireClose(t, 4401)
	}
}

func TestEventsRefuseTokensWithoutDelegateSession(t *testing.T) {
	t.Parallel()
	s := servertest.StartScenario(t)

	for _, token := range []string{"", "not.a.token", s.Parent.Token, s.Gate.Token} {
		(&servertest.Client{URL: s.URL, Token: token}).DialSocket(t).RequireClose(t, 4401)
	}
}

func TestEventsRefuseMessageOver4KB(t *testing.T) {
	t.Parallel()
	socket := servertest.StartServer(t).CreateDelegate(t).OpenSocket(t)

	require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(strings.Repeat("a", 4097))))

	socket.RequireClose(t, websocket.CloseMessageTooBig)
}

func TestEventsRefuseRequestWithoutUpgrade(t *testing.T) {
	t.Parallel()
	client := servertest.StartServer(t).NewClient()

	client.Get(t, "/events").RequireError(t, http.StatusBadRequest, model.ErrorCodeInvalidRequest)
}
