package api_test

import (
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server"
	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func TestRouterContractAndAuthorizationTableListTheSameRoutes(t *testing.T) {
	s := startParallelScenario(t)
	var served, documented, tested []string
	for _, route := range s.Router.Routes() {
		served = append(served, route.Method+" "+regexp.MustCompile(`:(\w+)`).ReplaceAllString(route.Path, "{$1}"))
	}
	for path, item := range server.Contract.Paths.Map() {
		for method := range item.Operations() {
			documented = append(documented, method+" "+path)
		}
	}
	for _, testCase := range append(listPublicRouteCases(), createRouteCases(t, s)...) {
		tested = append(tested, testCase.route)
		method, path, _ := strings.Cut(testCase.route, " ")
		isDocumentedAsPublic := server.Contract.Paths.Find(path).GetOperation(method).Security != nil
		assert.Equal(t, isDocumentedAsPublic, testCase.roles == "public", testCase.route)
	}

	assert.ElementsMatch(t, served, documented, "openapi.yaml")
	assert.ElementsMatch(t, served, tested, "the route cases")
}

func TestEveryRouteServesItsOwner(t *testing.T) {
	s := startParallelScenario(t)
	for _, testCase := range createRouteCases(t, s) {
		response := testCase.send(t, testCase.selectClient(s.Participants))
		assert.Less(t, response.Status, http.StatusMultipleChoices, "%s: %s", testCase.route, response.Body)
	}
}

func TestEveryRouteRefusesAMissingOrMalformedToken(t *testing.T) {
	s := startParallelScenario(t)
	for _, testCase := range createRouteCases(t, s) {
		validToken := testCase.selectClient(s.Participants).Token
		requireUnauthorized(t, testCase.send(t, s.NewClient()))
		for _, authorization := range []string{"Bearer", "Bearer " + validToken + "x", "Basic " + validToken} {
			requireUnauthorized(t, testCase.send(t, s.NewClient().WithHeader("Authorization", authorization)))
		}
	}
}

func TestEveryRouteRefusesEachWrongRole(t *testing.T) {
	s := startParallelScenario(t)
	for _, testCase := range createRouteCases(t, s) {
		for role, client := range mapClientsByRole(s.Participants) {
			if role != "public" && !strings.Contains(testCase.roles, role) {
				testCase.send(t, client).RequireError(t, http.StatusForbidden, model.ErrorCodeForbidden)
			}
		}
	}
}

// readOwnedData returns the bodies of every GET route, as the scenario's participants see them.
func readOwnedData(t *testing.T, s *servertest.Scenario, testCases []routeCase) string {
	t.Helper()
	var bodies strings.Builder
	for _, testCase := range testCases {
		if strings.HasPrefix(testCase.route, http.MethodGet) {
			bodies.Write(testCase.send(t, testCase.selectClient(s.Participants)).Body)
		}
	}
	return bodies.String()
}

// assertOutsidersAreIsolated checks that outsiders can neither read nor change the scenario's data.
func assertOutsidersAreIsolated(t *testing.T, s *servertest.Scenario, outsiders *servertest.Participants, testCases []routeCase) {
	t.Helper()
	expectedData := readOwnedData(t, s, testCases)
	ownedIDs := regexp.MustCompile(`[0-9a-f-]{36}`).FindAllString(expectedData, -1)
	require.NotEmpty(t, ownedIDs)

	for _, testCase := range testCases {
		response := testCase.send(t, testCase.selectClient(outsiders))
		if testCase.outsiderCode == "" {
			assert.Less(t, response.Status, http.StatusMultipleChoices, "%s: %s", testCase.route, response.Body)
		} else {
			assert.Equal(t, testCase.outsiderCode, servertest.Decode[model.ErrorResponse](t, response, response.Status).Code, testCase.route)
		}
		assert.NotRegexp(t, strings.Join(ownedIDs, "|"), string(response.Body), testCase.route)
	}

	assert.Equal(t, expectedData, readOwnedData(t, s, testCases))
}

func TestEveryRouteIsolatesAnotherSchoolFamilyAndDelegate(t *testing.T) {
	s := startParallelScenario(t)

	assertOutsidersAreIsolated(t, s, s.CreateParticipants(t), createRouteCases(t, s))
}

func TestEveryRouteIsolatesAnotherFamilyAndDelegateOfTheSameSchool(t *testing.T) {
	s := startParallelScenario(t)
	outsiders := *s.Participants
	outsiders.Family, outsiders.Parent = s.CreateFamily(t, s.Admin)
	outsiders.Delegate = s.CreateDelegate(t)
	testCases := slices.DeleteFunc(createRouteCases(t, s), func(testCase routeCase) bool {
		// Both families rightly see the id of their school.
		return testCase.roles != "parent" && testCase.roles != "delegate" || testCase.route == "GET /parent/families"
	})

	assertOutsidersAreIsolated(t, s, &outsiders, testCases)
	assert.Len(t, listParentFamilies(t, outsiders.Parent), 1)
}
