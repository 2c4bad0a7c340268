package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"hometime/server/internal/model"
	"hometime/server/internal/propertytest"
	"hometime/server/internal/servertest"
)

// passReference predicts the state of one pass from the requests that a test makes.
type passReference struct {
	state        model.PassState
	reason       *model.RevocationReason
	isAccepted   bool
	isSingleUse  bool
	ageDays      int
	lifetimeDays int
}

func (r *passReference) revoke(reason model.RevocationReason) {
	r.state, r.reason = model.PassStateRevoked, &reason
}

// applyAction returns whether the server should grant the request of action.
func (r *passReference) applyAction(action string) (isGranted bool) {
	isPending, isActive := r.state == model.PassStatePending, r.state == model.PassStateActive
	switch {
	case action == "accept" && isPending:
		r.state, r.isAccepted = model.PassStateActive, true
	case action == "decline" && isPending:
		r.revoke(model.RevocationReasonDeclined)
	case action == "remove" && r.isAccepted:
		if isActive {
			r.revoke(model.RevocationReasonRemoved)
		}
	case action == "revoke":
		if r.state != model.PassStateRevoked {
			r.revoke(model.RevocationReasonParent)
		}
	case action == "release" && isActive:
		if r.isSingleUse {
			r.state = model.PassStateUsed
		}
	default:
		return action == "rotate"
	}
	return true
}

func (r *passReference) advanceDays(dayCount int) {
	r.ageDays += dayCount
	if r.state == model.PassStatePending && r.ageDays >= min(7, r.lifetimeDays) ||
		r.state == model.PassStateActive && r.ageDays >= r.lifetimeDays {
		r.state = model.PassStateExpired
	}
}

func sendPassAction(t *testing.T, s *servertest.Scenario, issued model.IssuedPass, action string) *servertest.Response {
	t.Helper()
	passPath := "/passes/" + issued.Pass.ID.String()
	switch action {
	case "remove":
		return s.Delegate.Delete(t, passPath)
	case "revoke":
		return s.Parent.Post(t, "/parent"+passPath+"/revoke", nil)
	case "rotate":
		return s.Admin.Post(t, "/staff/rotations", model.RotationRequest{PassID: &issued.Pass.ID})
	case "release":
		if response := s.Delegate.Get(t, passPath+"/secret"); response.Status != http.StatusOK {
			return response
		}
		return s.Gate.PostPickup(t, s.ScanPass(t, issued.Pass.ID).ID, model.IdentityCheckPassed)
	default:
		return s.Delegate.Post(t, "/invitations/"+issued.Invitation.Token+"/"+action, nil)
	}
}

func TestPassStateFollowsTheReferenceForAnySequenceOfRequests(t *testing.T) {
	s := startParallelScenario(t)
	s.Clock.Set(servertest.BuildSchoolTime(19, 30)) // Every pass type works off-hours.
	passTypes := rapid.SampledFrom([]model.PassType{"blue", "red", "orange", "indigo"})
	// Repeated entries make an active pass, which has the most transitions, more likely.
	actions := rapid.SampledFrom([]string{"accept", "release", "accept", "release", "rotate", "remove", "revoke", "decline"})

	propertytest.Check(t, func(check *rapid.T) {
		s.Admin, s.Gate = s.SignInStaff(t, s.Admin.Phone), s.SignInStaff(t, s.Gate.Phone)
		s.Family, s.Parent = s.CreateFamily(t, s.Admin)
		s.Delegate = s.CreateDelegate(t)
		passType := passTypes.Draw(check, "passType")
		expected := passReference{
			state:        model.PassStatePending,
			isSingleUse:  passType == model.PassTypeRed || passType == model.PassTypeOrange,
			lifetimeDays: rapid.SampledFrom([]int{30, 9, 3}).Draw(check, "lifetimeDays"),
		}
		issued := s.IssuePass(t, passType, func(request *model.PassRequest) {
			request.ValidUntil = new(s.Now().AddDate(0, 0, expected.lifetimeDays))
		})

		for _, action := range rapid.SliceOfN(actions, 2, 6).Draw(check, "actions") {
			response := sendPassAction(t, s, issued, action)
			require.Equal(check, expected.applyAction(action), response.Status < http.StatusBadRequest, "%s: %s", action, response.Body)

			dayCount := rapid.SampledFrom([]int{1, 2, 7}).Draw(check, "dayCount")
			s.Clock.Set(s.Now().AddDate(0, 0, dayCount))
			expected.advanceDays(dayCount)
			actual := s.Parent.GetPass(t, issued.Pass.ID)
			require.Equal(check, expected.state, actual.State)
			require.Equal(check, expected.reason, actual.RevocationReason)
		}
	})
}
