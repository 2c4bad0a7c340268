package api_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

// unusualJSONValues replace each value of each valid body in turn.
var unusualJSONValues = []string{
	`null`, `true`, `-1`, `1.5`, `1e30`, `1e999`, `[]`, `[null]`, `{}`,
	`""`, `" "`, `"a\u0000b"`, `"\ud800"`, "\"\xff\"", `"'; --"`, `"` + strings.Repeat("9", 5000) + `"`,
	`"0000-01-01"`, `"0000-01-01T00:00:00+14:00"`, `"9999-12-31T23:59:59-14:00"`, `"2027-06-30T23:59:60Z"`,
	`"00000000-0000-0000-0000-000000000000"`,
}

// listBodyVariants returns one copy of the JSON value original for each value within it, itself
// included, with that value replaced.
func listBodyVariants(t *testing.T, original []byte, replacement string) [][]byte {
	t.Helper()
	variants := [][]byte{[]byte(replacement)}
	decoder := json.NewDecoder(bytes.NewReader(original))
	opening, err := decoder.Token()
	require.NoError(t, err)
	for decoder.More() {
		if opening == json.Delim('{') {
			_, err = decoder.Token()
			require.NoError(t, err)
		}
		var child json.RawMessage
		require.NoError(t, decoder.Decode(&child))
		end := int(decoder.InputOffset())
		for _, variant := range listBodyVariants(t, child, replacement) {
			variants = append(variants, slices.Concat(original[:end-len(child)], variant, original[end:]))
		}
	}
	return variants
}

func listRouteCasesWithBody(t *testing.T, s *servertest.Scenario) []routeCase {
	t.Helper()
	return slices.DeleteFunc(append(listPublicRouteCases(), createRouteCases(t, s)...),
		func(testCase routeCase) bool { return testCase.body == nil })
}

func TestNoValueInAnyFieldOfAnyBodyCausesAServerError(t *testing.T) {
	s := startParallelScenario(t)
	for _, testCase := range listRouteCasesWithBody(t, s) {
		validBody := servertest.EncodeJSON(t, testCase.body)
		for _, value := range unusualJSONValues {
			variants := listBodyVariants(t, validBody, value)
			require.Greater(t, len(variants), 1)
			for _, testCase.body = range variants {
				response := testCase.send(t, testCase.selectClient(s.Participants))
				require.Less(t, response.Status, http.StatusInternalServerError, "%s %.300s", testCase.route, testCase.body)
				require.NotContains(t, string(response.Body), `"error.`, "the message has no translation")
			}
		}
	}
}

func TestBodyThatIsNotAJSONObjectIsRefusedOnEveryRoute(t *testing.T) {
	s := startParallelScenario(t)
	for _, testCase := range listRouteCasesWithBody(t, s) {
		for _, body := range []string{" ", "null", "[]", "{", "{}{}", "phone=1", "\x00", "{\"\xff\":1}", strings.Repeat("[", 60_000)} {
			testCase.body = []byte(body)
			requireInvalidField(t, testCase.send(t, testCase.selectClient(s.Participants)), "body")
		}
	}
}

func TestBodyIsLimitedTo64KBOnEveryRoute(t *testing.T) {
	s := startParallelScenario(t)
	for _, testCase := range listRouteCasesWithBody(t, s) {
		client := testCase.selectClient(s.Participants)

		testCase.body = bytes.Repeat([]byte(" "), 64<<10)
		requireInvalidField(t, testCase.send(t, client), "body")
		testCase.body = bytes.Repeat([]byte(" "), 64<<10+1)
		testCase.send(t, client).RequireError(t, http.StatusRequestEntityTooLarge, model.ErrorCodePayloadTooLarge)
	}
}

func TestMalformedOrUnknownPathParameterIsRefusedOnEveryRoute(t *testing.T) {
	s := startParallelScenario(t)
	for _, testCase := range createRouteCases(t, s) {
		if testCase.parameter == nil {
			continue
		}
		client := testCase.selectClient(s.Participants)
		for _, testCase.parameter = range []string{"42", "%00", "%ff", "undefined", strings.Repeat("z", 32), strings.Repeat("a", 5000)} {
			if strings.Contains(testCase.route, "{id}") {
				requireInvalidField(t, testCase.send(t, client), "id")
			} else {
				requireNotFound(t, testCase.send(t, client))
			}
		}
		for _, testCase.parameter = range []uuid.UUID{uuid.New(), uuid.Nil} {
			requireNotFound(t, testCase.send(t, client))
		}
	}
}

func TestValidityOutsideTheRepresentableYearsIsAnInvalidPass(t *testing.T) {
	s := startParallelScenario(t)
	validBody := string(servertest.EncodeJSON(t, s.NewPassRequest(model.PassTypeBlue)))

	for field, timestamp := range map[string]string{"validFrom": "0001-01-01T00:00:00+14:00", "validUntil": "9999-12-31T23:59:59-14:00"} {
		body := strings.Replace(validBody, fmt.Sprintf(`%q:null`, field), fmt.Sprintf(`%q:%q`, field, timestamp), 1)
		refusal := s.Parent.Post(t, "/parent/passes", []byte(body)).RequireError(t, http.StatusUnprocessableEntity, model.ErrorCodeInvalidPass)
		assert.Equal(t, &field, refusal.Field)
	}
}
