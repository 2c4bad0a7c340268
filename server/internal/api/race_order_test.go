package api_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

type pendingRequest func() *servertest.Response

// prepareRequest defers a request to route, which is "<method> <path>".
func prepareRequest(t *testing.T, client *servertest.Client, route string, body any) pendingRequest {
	method, path, _ := strings.Cut(route, " ")
	return func() *servertest.Response { return client.Send(t, method, path, body) }
}

// overlapRequests forces one interleaving. It locks every row of table, starts first and then second,
// each until it waits for a lock, and then lets both continue. PostgreSQL serves them in that order.
func overlapRequests(t *testing.T, s *servertest.Scenario, table string, first, second pendingRequest) (_, _ *servertest.Response) {
	t.Helper()
	var group sync.WaitGroup
	defer group.Wait()
	connection, err := pgx.Connect(t.Context(), s.Config.DatabaseURL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	_, err = connection.Exec(t.Context(), "BEGIN; SELECT FROM "+table+" FOR NO KEY UPDATE")
	require.NoError(t, err)

	var responses [2]*servertest.Response
	for index, send := range []pendingRequest{first, second} {
		group.Go(func() { responses[index] = send() })
		servertest.WaitUntil(t, "the request waits for a lock", func() bool {
			return len(servertest.QueryColumn[int](t, s.Config.DatabaseURL,
				`SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`)) > index
		})
	}
	_, err = connection.Exec(t.Context(), "ROLLBACK")
	require.NoError(t, err)
	group.Wait()
	return responses[0], responses[1]
}

func prepareRelease(t *testing.T, staff *servertest.Staff, qrText string) pendingRequest {
	t.Helper()
	request := model.PickupRequest{ScanID: staff.ScanQR(t, qrText).ID, IdentityCheck: model.IdentityCheckPassed}
	return prepareRequest(t, staff.Client, "POST /staff/pickups", request)
}

func TestRaceTwoPassesForOneChildAtTwoGatesReleaseOnce(t *testing.T) {
	s := startParallelScenario(t)
	firstRelease := prepareRelease(t, s.Gate, s.Delegate.BuildQR(t, s.CreateActivePass(t, model.PassTypeBlue).ID))
	s.Delegate = s.CreateDelegate(t)
	secondRelease := prepareRelease(t, s.Admin, s.Delegate.BuildQR(t, s.CreateActivePass(t, model.PassTypeRed).ID))

	first, second := overlapRequests(t, s, "children", firstRelease, secondRelease)

	pickup := servertest.Decode[model.Pickup](t, first, http.StatusCreated)
	assert.Equal(t, &pickup, requireGateRefusal(t, second, model.ErrorCodeAlreadyReleased).Pickup)
	assert.Equal(t, []model.Pickup{pickup}, listPickups(t, s.Gate.Client, "/staff/pickups"))
}

func TestRaceReleaseInFlightBehindARevocationIsRefused(t *testing.T) {
	s := startParallelScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeBlue)

	revocation, release := overlapRequests(t, s, "passes",
		prepareRequest(t, s.Parent.Client, "POST /parent/passes/"+pass.ID.String()+"/revoke", nil),
		prepareRelease(t, s.Gate, s.Delegate.BuildQR(t, pass.ID)))

	revocation.RequireStatus(t, http.StatusOK)
	requireGateRefusal(t, release, model.ErrorCodePassRevoked)
	assert.Empty(t, listPickups(t, s.Parent.Client, "/parent/pickups"))
}

func TestRaceNoReleaseCommitsAfterARevocationHasReturned(t *testing.T) {
	s := startParallelScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeBlue)

	release, pickupsAfterRevocation := overlapRequests(t, s, "children",
		prepareRelease(t, s.Gate, s.Delegate.BuildQR(t, pass.ID)),
		func() *servertest.Response {
			s.Parent.RevokePass(t, pass.ID)
			return s.Parent.Get(t, "/parent/pickups")
		})

	expected := []model.Pickup{servertest.Decode[model.Pickup](t, release, http.StatusCreated)}
	assert.Equal(t, expected, servertest.Decode[model.PickupList](t, pickupsAfterRevocation, http.StatusOK).Pickups)
	assertRevoked(t, s.Delegate.GetPass(t, pass.ID).Pass, model.RevocationReasonParent)
}

func TestRaceAcceptanceCannotReviveARevokedPass(t *testing.T) {
	s := startParallelScenario(t)
	issued := s.IssuePass(t, model.PassTypeBlue)

	_, acceptance := overlapRequests(t, s, "passes",
		prepareRequest(t, s.Parent.Client, "POST /parent/passes/"+issued.Pass.ID.String()+"/revoke", nil),
		prepareRequest(t, s.Delegate.Client, "POST /invitations/"+issued.Invitation.Token+"/accept", nil))

	acceptance.RequireError(t, http.StatusForbidden, model.ErrorCodePassRevoked)
}

func TestRacePassIssuedJustBeforeItsChildIsRemovedIsRevoked(t *testing.T) {
	s := startParallelScenario(t)

	issue, _ := overlapRequests(t, s, "families",
		prepareRequest(t, s.Parent.Client, "POST /parent/passes", s.NewPassRequest(model.PassTypeBlue)),
		prepareRequest(t, s.Admin.Client, "DELETE /staff/children/"+s.Family.Children[0].ID.String(), nil))

	passID := servertest.Decode[model.IssuedPass](t, issue, http.StatusCreated).Pass.ID
	assertRevoked(t, s.Parent.GetPass(t, passID).Pass, model.RevocationReasonSchool)
}

func TestRaceParentCannotIssueAPassBehindTheirOwnRemoval(t *testing.T) {
	s := startParallelScenario(t)
	replacement := object{"parents": servertest.NewFamilyRequest().Parents}

	_, issue := overlapRequests(t, s, "families",
		prepareRequest(t, s.Admin.Client, "PATCH /staff/families/"+s.Family.ID.String(), replacement),
		prepareRequest(t, s.Parent.Client, "POST /parent/passes", s.NewPassRequest(model.PassTypeBlue)))

	requireNotFound(t, issue)
}

func TestRaceDeletedAccountCannotAcceptAnInvitation(t *testing.T) {
	s := startParallelScenario(t)
	issued := s.IssuePass(t, model.PassTypeBlue)

	_, acceptance := overlapRequests(t, s, "delegates",
		prepareRequest(t, s.Delegate.Client, "DELETE /me", nil),
		prepareRequest(t, s.Delegate.Client, "POST /invitations/"+issued.Invitation.Token+"/accept", nil))

	requireUnauthorized(t, acceptance)
	assert.Equal(t, model.PassStatePending, s.Parent.GetPass(t, issued.Pass.ID).State)
}

func TestRaceTwoAdministratorsCannotRemoveEachOther(t *testing.T) {
	s := startParallelScenario(t)
	secondAdmin := s.CreateStaff(t, s.Admin, model.StaffRoleAdmin)

	first, second := overlapRequests(t, s, "schools",
		prepareRequest(t, s.Admin.Client, "DELETE /staff/members/"+secondAdmin.ID.String(), nil),
		prepareRequest(t, secondAdmin.Client, "DELETE /staff/members/"+s.Admin.ID.String(), nil))

	first.RequireStatus(t, http.StatusNoContent)
	second.RequireError(t, http.StatusConflict, model.ErrorCodeLastAdministrator)
}

func TestRaceRequestAuthenticatedBeforeANewSignInDoesNotGetTheNewSecret(t *testing.T) {
	s := startParallelScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeBlue)
	sessionIDs := servertest.QueryColumn[uuid.UUID](t, s.Config.DatabaseURL, `SELECT id FROM sessions WHERE role = 'delegate'`)
	session, err := s.Store.GetSession(t.Context(), sessionIDs[0])
	require.NoError(t, err)

	s.SignInDelegate(t, s.Delegate.Phone)

	_, err = s.Store.GetPassSecret(t.Context(), session, pass.ID, s.Now())
	assert.Equal(t, model.ErrorCodeUnauthorized, model.GetErrorCode(err))
}
