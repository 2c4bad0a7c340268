package api_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/config"
	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

// object is a JSON object that no generated type has to fit.
type object = map[string]any

// startParallelServer marks the test as parallel and starts a server without data.
func startParallelServer(t *testing.T, options ...func(*config.Config)) *servertest.Server {
	t.Helper()
	t.Parallel()
	return servertest.StartServer(t, options...)
}

// startParallelScenario marks the test as parallel and starts a scenario.
func startParallelScenario(t *testing.T) *servertest.Scenario {
	t.Helper()
	t.Parallel()
	return servertest.StartScenario(t)
}

func sendBySMS(request *model.PassRequest) {
	request.SentVia = model.SentViaSMS
}

func setStartAfter(delay time.Duration) servertest.PassOption {
	return func(request *model.PassRequest) { request.ValidFrom = new(servertest.StartTime.Add(delay)) }
}

func setEndAfter(delay time.Duration) servertest.PassOption {
	return func(request *model.PassRequest) { request.ValidUntil = new(servertest.StartTime.Add(delay)) }
}

func setChildren(children ...model.Child) servertest.PassOption {
	return func(request *model.PassRequest) { request.ChildIDs = model.Pass{Children: children}.ListChildIDs() }
}

func requireGateRefusal(t *testing.T, response *servertest.Response, expectedCode model.ErrorCode) model.ErrorResponse {
	t.Helper()
	return response.RequireError(t, http.StatusUnprocessableEntity, expectedCode)
}

func requireInvalidField(t *testing.T, response *servertest.Response, expectedField string) model.ErrorResponse {
	t.Helper()
	refusal := response.RequireError(t, http.StatusBadRequest, model.ErrorCodeInvalidRequest)
	require.Equal(t, &expectedField, refusal.Field, refusal.Message)
	return refusal
}

func requireNotFound(t *testing.T, response *servertest.Response) {
	t.Helper()
	response.RequireError(t, http.StatusNotFound, model.ErrorCodeNotFound)
}

func requireUnauthorized(t *testing.T, response *servertest.Response) {
	t.Helper()
	response.RequireError(t, http.StatusUnauthorized, model.ErrorCodeUnauthorized)
}

func requireRateLimited(t *testing.T, response *servertest.Response, expectedDelay time.Duration) {
	t.Helper()
	response.RequireError(t, http.StatusTooManyRequests, model.ErrorCodeRateLimited)
	require.Equal(t, strconv.Itoa(int(expectedDelay.Seconds())), response.Header.Get("Retry-After"))
}

func assertRevoked(t *testing.T, pass model.Pass, expectedReason model.RevocationReason) {
	t.Helper()
	assert.Equal(t, model.PassStateRevoked, pass.State)
	assert.Equal(t, &expectedReason, pass.RevocationReason)
	assert.NotNil(t, pass.RevokedAt)
}

func listWallet(t *testing.T, delegate *servertest.Delegate) []model.Pass {
	t.Helper()
	return servertest.Fetch[model.PassList](t, delegate.Client, "/passes").Passes
}

func listPickups(t *testing.T, client *servertest.Client, path string) []model.Pickup {
	t.Helper()
	return servertest.Fetch[model.PickupList](t, client, path).Pickups
}

func updateSchool(t *testing.T, s *servertest.Scenario, update object) model.SchoolSettings {
	t.Helper()
	return servertest.Decode[model.SchoolSettings](t, s.Admin.Patch(t, "/staff/school", update), http.StatusOK)
}

func replaceParents(t *testing.T, admin *servertest.Staff, family model.Family, parents ...model.Parent) {
	t.Helper()
	admin.Patch(t, "/staff/families/"+family.ID.String(), model.FamilyUpdate{Parents: &parents}).RequireStatus(t, http.StatusOK)
}

// addSecondParent registers another parent of the scenario's family and signs them in.
func addSecondParent(t *testing.T, s *servertest.Scenario) *servertest.Parent {
	t.Helper()
	parent := model.Parent{Name: "Arjun Shah", Phone: servertest.GeneratePhone()}
	replaceParents(t, s.Admin, s.Family, s.Family.Parents[0], parent)
	return s.SignInParent(t, parent.Phone)
}

// countOutcomes counts responses by their error code, or by their status when they have none.
func countOutcomes(t *testing.T, responses []*servertest.Response) map[string]int {
	t.Helper()
	counts := map[string]int{}
	for _, response := range responses {
		outcome := strconv.Itoa(response.Status)
		if response.Status >= http.StatusBadRequest {
			outcome = string(servertest.Decode[model.ErrorResponse](t, response, response.Status).Code)
		}
		counts[outcome]++
	}
	return counts
}
