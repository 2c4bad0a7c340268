package api_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

const simultaneousRequestCount = 50

// releaseSimultaneously submits a passed identity check for every scan at once.
func releaseSimultaneously(t *testing.T, staff *servertest.Staff, scans []model.Scan) map[string]int {
	t.Helper()
	return countOutcomes(t, servertest.RunConcurrently(len(scans), func(index int) *servertest.Response {
		return staff.PostPickup(t, scans[index].ID, model.IdentityCheckPassed)
	}))
}

func TestRace50ReleasesOfOneRedPassGiveOnePickup(t *testing.T) {
	s := startParallelScenario(t)
	qrText := s.Delegate.BuildQR(t, s.CreateActivePass(t, model.PassTypeRed).ID)
	scans := servertest.RunConcurrently(simultaneousRequestCount, func(int) model.Scan { return s.Gate.ScanQR(t, qrText) })

	outcomes := releaseSimultaneously(t, s.Gate, scans)

	assert.Equal(t, map[string]int{"201": 1, "passUsed": 49}, outcomes)
	assert.Len(t, listPickups(t, s.Gate.Client, "/staff/pickups"), 1)
}

func TestRace50RetriesOfOneReleaseGiveOnePickupAndOnePush(t *testing.T) {
	s := startParallelScenario(t)
	scan := s.ScanPass(t, s.CreateActivePass(t, model.PassTypeRed).ID)

	outcomes := releaseSimultaneously(t, s.Gate, slices.Repeat([]model.Scan{scan}, simultaneousRequestCount))

	assert.Equal(t, map[string]int{"201": 1, "200": 49}, outcomes)
	assert.Len(t, s.ListNotifications(t), 1)
}

func TestRaceGroupPassesWithOppositeChildOrdersReleaseOnce(t *testing.T) {
	s := startParallelScenario(t)
	var scans []model.Scan
	for range 10 {
		slices.Reverse(s.Family.Children)
		scans = append(scans, s.ScanPass(t, s.CreateActivePass(t, model.PassTypeIndigo).ID))
	}

	assert.Equal(t, map[string]int{"201": 1, "alreadyReleased": 9}, releaseSimultaneously(t, s.Gate, scans))
}

func TestRace50WrongCodesGetFiveTries(t *testing.T) {
	s := startParallelServer(t)
	code := s.RequestCode(t, testPhone)

	responses := servertest.RunConcurrently(simultaneousRequestCount, func(int) *servertest.Response {
		return postCode(t, s, findWrongCode(code))
	})

	assert.Equal(t, map[string]int{"wrongCode": 5, "codeExpired": 45}, countOutcomes(t, responses))
	requireCodeRefused(t, postCode(t, s, code), model.ErrorCodeCodeExpired, 0)
}

func TestRace50CodeRequestsSendOneSMS(t *testing.T) {
	s := startParallelServer(t)

	responses := servertest.RunConcurrently(simultaneousRequestCount, func(int) *servertest.Response {
		return postCodeRequest(t, s.NewClient(), testPhone)
	})

	assert.Equal(t, map[string]int{"204": 1, "rateLimited": 49}, countOutcomes(t, responses))
	assert.Equal(t, 1, s.SMS.CountUnreadTexts(testPhone))
}

// A deadlock would abort one of the transactions, whose request would get a 503.
func TestRaceEveryKindOfWriteOnOneFamilyFinishesWithoutDeadlock(t *testing.T) {
	s := startParallelScenario(t)
	for range 10 {
		s.Family, s.Parent = s.CreateFamily(t, s.Admin)
		s.Delegate = s.CreateDelegate(t)
		groupScan := s.ScanPass(t, s.CreateActivePass(t, model.PassTypeIndigo).ID)
		singleScan := s.ScanPass(t, s.CreateActivePass(t, model.PassTypeBlue).ID)
		token := s.IssuePass(t, model.PassTypeBlue).Invitation.Token
		signIn := model.SignInRequest{Phone: s.Delegate.Phone, Code: s.RequestCode(t, s.Delegate.Phone)}
		familyPath, childPath := "/staff/families/"+s.Family.ID.String(), "/staff/children/"+s.Family.Children[0].ID.String()
		requests := []pendingRequest{
			func() *servertest.Response { return s.Gate.PostPickup(t, groupScan.ID, model.IdentityCheckPassed) },
			func() *servertest.Response { return s.Gate.PostPickup(t, singleScan.ID, model.IdentityCheckFailed) },
			func() *servertest.Response { return s.Delegate.PutSelfie(t, servertest.EncodeJPEG(t, 16, 16)) },
			prepareRequest(t, s.Parent.Client, "POST /parent/passes/"+singleScan.Pass.ID.String()+"/revoke", nil),
			prepareRequest(t, s.Parent.Client, "POST /parent/passes", s.NewPassRequest(model.PassTypeIndigo, sendBySMS)),
			prepareRequest(t, s.Delegate.Client, "POST /invitations/"+token+"/accept", nil),
			prepareRequest(t, s.Delegate.Client, "DELETE /me", nil),
			prepareRequest(t, s.NewClient(), "POST /auth/verify", signIn),
			prepareRequest(t, s.Admin.Client, "POST /staff/rotations", nil),
			prepareRequest(t, s.Admin.Client, "PATCH /staff/school", object{"address": "1 Oak St"}),
			prepareRequest(t, s.Admin.Client, "PATCH "+familyPath, object{"parents": s.Family.Parents}),
			prepareRequest(t, s.Admin.Client, "PATCH "+childPath, object{"classLabel": "4A"}),
			prepareRequest(t, s.Admin.Client, "DELETE "+childPath, nil),
		}

		responses := servertest.RunConcurrently(len(requests), func(index int) *servertest.Response { return requests[index]() })

		require.NotContains(t, countOutcomes(t, responses), "unavailable")
		for _, pass := range servertest.Fetch[model.ParentPassList](t, s.Parent.Client, "/parent/passes").Passes {
			require.Equal(t, model.PassStateRevoked, pass.State, "a pass outlived the removal of its child")
		}
	}
}
