package api_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func TestSchemaViolationNamesItsFieldAndCause(t *testing.T) {
	admin := startParallelServer(t).CreateSchool(t)
	validRequest := servertest.NewFamilyRequest()

	for _, testCase := range []struct {
		change                       object
		expectedField, expectedCause string
	}{
		{object{"parentDisplayName": " \u200b "}, "parentDisplayName", "is required"},
		{object{"parentDisplayName": strings.Repeat("王", 101)}, "parentDisplayName", "at most 100 characters"},
		{object{"parentDisplayName": "Shah\nfamily"}, "parentDisplayName", "line break"},
		{object{"parentDisplayName": "Sh\x00ah"}, "parentDisplayName", "hidden character"},
		{object{"parentDisplayName": 7}, "parentDisplayName", "not allowed"},
		{object{"parents": []object{}}, "parents", "is required"},
		{object{"parents": []object{{"name": "Priya"}}}, "parents.0.phone", "is required"},
		{object{"children": slices.Repeat(validRequest.Children, 17)}, "children", "at most 50 entries"},
		{object{"Children": []object{}}, "Children", "not a field"},
	} {
		body := object{"parentDisplayName": "Shah family", "parents": validRequest.Parents, "children": validRequest.Children}
		maps.Copy(body, testCase.change)

		refusal := requireInvalidField(t, admin.Post(t, "/staff/families", body), testCase.expectedField)

		assert.Contains(t, refusal.Message, testCase.expectedField)
		assert.Contains(t, refusal.Message, testCase.expectedCause)
	}
}

func TestNameLimitCountsCharactersAfterTrimming(t *testing.T) {
	delegate := startParallelServer(t).SignInDelegate(t, testPhone)
	expected := strings.Repeat("𠮷", 100)

	response := delegate.Put(t, "/me", object{"displayName": "  " + expected + "\n"})

	assert.Equal(t, expected, servertest.Decode[model.Delegate](t, response, http.StatusOK).DisplayName)
}

func TestInvalidPhoneNamesItsField(t *testing.T) {
	s := startParallelScenario(t)
	const invalidPhone = "555-0123"
	family, pass := servertest.NewFamilyRequest(), s.NewPassRequest(model.PassTypeBlue)
	family.Parents[0].Phone, pass.DelegatePhone = invalidPhone, invalidPhone

	for response, expectedField := range map[*servertest.Response]string{
		s.Parent.Post(t, "/parent/passes", pass):                                                        "delegatePhone",
		s.Admin.Post(t, "/staff/families", family):                                                      "parents.0.phone",
		s.Admin.Patch(t, "/staff/families/"+s.Family.ID.String(), object{"parents": family.Parents}):    "parents.0.phone",
		s.Admin.Post(t, "/staff/members", object{"name": "Lee", "phone": invalidPhone, "role": "gate"}): "phone",
		s.Admin.Patch(t, "/staff/school", object{"phone": invalidPhone}):                                "phone",
	} {
		assert.Equal(t, &expectedField, response.RequireError(t, http.StatusUnprocessableEntity, model.ErrorCodeInvalidPhone).Field)
	}
}
