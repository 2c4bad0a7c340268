package api_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

const testPhone = "+14155550123"

func postCode(t *testing.T, s *servertest.Server, code string) *servertest.Response {
	t.Helper()
	return s.NewClient().Post(t, "/auth/verify", model.SignInRequest{Phone: testPhone, Code: code})
}

// findWrongCode returns six digits that differ from each of codes.
func findWrongCode(codes ...string) string {
	for number := 0; ; number++ {
		if candidate := fmt.Sprintf("%06d", number); !slices.Contains(codes, candidate) {
			return candidate
		}
	}
}

func requireCodeRefused(t *testing.T, response *servertest.Response, expectedCode model.ErrorCode, expectedTriesLeft int) {
	t.Helper()
	require.Equal(t, &expectedTriesLeft, response.RequireError(t, http.StatusUnauthorized, expectedCode).TriesLeft)
}

func TestFirstSignInCreatesAnAccountInTheRequestLanguage(t *testing.T) {
	s := startParallelServer(t)
	request := model.SignInRequest{Phone: testPhone, Code: s.RequestCode(t, testPhone)}

	response := s.NewClient().WithHeader("Accept-Language", "es-MX").Post(t, "/auth/verify", request)

	actual := servertest.Decode[model.DelegateSession](t, response, http.StatusOK).Delegate
	assert.Equal(t, model.Delegate{ID: actual.ID, Phone: testPhone, Language: model.LanguageEs, CreatedAt: s.Now()}, actual)
}

func TestSignInAcceptsAPastedNumberAndASpacedCode(t *testing.T) {
	s := startParallelServer(t)
	existing := s.SignInDelegate(t, testPhone)
	s.NewClient().Post(t, "/auth/code", object{"phone": "\u202a+1 (415) 555-0123\u202c\n"}).RequireStatus(t, http.StatusNoContent)
	code := s.SMS.ReadSignInCode(t, testPhone)

	response := s.NewClient().Post(t, "/auth/verify", object{"phone": "+1 415.555.0123", "code": " " + code[:3] + " " + code[3:]})

	assert.Equal(t, existing.ID, servertest.Decode[model.DelegateSession](t, response, http.StatusOK).Delegate.ID)
}

func TestSignInRefusesAnInvalidNumber(t *testing.T) {
	client := startParallelServer(t).NewClient()

	client.Post(t, "/auth/code", object{"phone": "+1 555"}).
		RequireError(t, http.StatusUnprocessableEntity, model.ErrorCodeInvalidPhone)
	client.Post(t, "/auth/verify", object{"phone": "4155550123", "code": "123456"}).
		RequireError(t, http.StatusUnprocessableEntity, model.ErrorCodeInvalidPhone)
}

func TestCodeAllowsFiveTries(t *testing.T) {
	s := startParallelServer(t)
	code := s.RequestCode(t, testPhone)

	for triesLeft := 4; triesLeft >= 0; triesLeft-- {
		requireCodeRefused(t, postCode(t, s, findWrongCode(code)), model.ErrorCodeWrongCode, triesLeft)
	}

	requireCodeRefused(t, postCode(t, s, code), model.ErrorCodeCodeExpired, 0)
}

func TestCodeWorksOnTheFifthTry(t *testing.T) {
	s := startParallelServer(t)
	code := s.RequestCode(t, testPhone)
	for range 4 {
		postCode(t, s, findWrongCode(code))
	}

	postCode(t, s, code).RequireStatus(t, http.StatusOK)
}

func TestIncompleteCodeUsesNoTry(t *testing.T) {
	s := startParallelServer(t)
	code := s.RequestCode(t, testPhone)

	requireInvalidField(t, postCode(t, s, code[:5]), "code")

	requireCodeRefused(t, postCode(t, s, findWrongCode(code)), model.ErrorCodeWrongCode, 4)
}

func TestCodeLastsTenMinutes(t *testing.T) {
	s := startParallelServer(t)
	code := s.RequestCode(t, testPhone)

	s.Clock.Advance(10*time.Minute - time.Millisecond)
	requireCodeRefused(t, postCode(t, s, findWrongCode(code)), model.ErrorCodeWrongCode, 4)
	s.Clock.Advance(time.Millisecond)
	requireCodeRefused(t, postCode(t, s, code), model.ErrorCodeCodeExpired, 0)
}

func TestCodeOfAnotherNumberIsRefused(t *testing.T) {
	s := startParallelServer(t)

	requireCodeRefused(t, postCode(t, s, s.RequestCode(t, servertest.GeneratePhone())), model.ErrorCodeCodeExpired, 0)
}

func TestEarlierCodeSurvivesAResendAndItsSuccessConsumesBoth(t *testing.T) {
	s := startParallelServer(t)
	firstCode := s.RequestCode(t, testPhone)
	s.Clock.Advance(30 * time.Second)
	secondCode := s.RequestCode(t, testPhone)

	postCode(t, s, firstCode).RequireStatus(t, http.StatusOK)

	requireCodeRefused(t, postCode(t, s, firstCode), model.ErrorCodeCodeExpired, 0)
	requireCodeRefused(t, postCode(t, s, secondCode), model.ErrorCodeCodeExpired, 0)
}

func TestTryCountsAgainstEveryUnexpiredCode(t *testing.T) {
	s := startParallelServer(t)
	codes := []string{s.RequestCode(t, testPhone)}
	s.Clock.Advance(30 * time.Second)
	codes = append(codes, s.RequestCode(t, testPhone))

	for range 5 {
		postCode(t, s, findWrongCode(codes...))
	}

	for _, code := range codes {
		requireCodeRefused(t, postCode(t, s, code), model.ErrorCodeCodeExpired, 0)
	}
}

func TestStoredCodeCannotBeCheckedWithoutTheServerSecret(t *testing.T) {
	s := startParallelServer(t)
	code := s.RequestCode(t, testPhone)

	s.Config.JWTSecret += "changed"

	requireCodeRefused(t, postCode(t, s.StartReplica(t), code), model.ErrorCodeWrongCode, 4)
}

func TestUnregisteredNumberLearnsThatOnlyAfterACorrectCode(t *testing.T) {
	s := startParallelServer(t)
	for _, path := range []string{"/parent/auth/verify", "/staff/auth/verify"} {
		code := s.RequestCode(t, testPhone)

		response := s.NewClient().Post(t, path, model.SignInRequest{Phone: testPhone, Code: findWrongCode(code)})
		requireCodeRefused(t, response, model.ErrorCodeWrongCode, 4)
		response = s.NewClient().Post(t, path, model.SignInRequest{Phone: testPhone, Code: code})
		response.RequireError(t, http.StatusForbidden, model.ErrorCodeForbidden)
	}
}
