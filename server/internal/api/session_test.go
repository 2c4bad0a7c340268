package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func registerDevice(t *testing.T, delegate *servertest.Delegate, token string) {
	t.Helper()
	device := model.DeviceRegistration{Platform: model.PlatformAndroid, Token: token}
	delegate.Put(t, "/me/device", device).RequireStatus(t, http.StatusNoContent)
}

func listDeviceTokens(t *testing.T, s *servertest.Server, delegate *servertest.Delegate) []string {
	t.Helper()
	return servertest.QueryColumn[string](t, s.Config.DatabaseURL, `SELECT token FROM device_tokens WHERE delegate_id = $1`, delegate.ID)
}

func TestTokenLasts180DaysAndRefreshKeepsTheOldOneValid(t *testing.T) {
	const day = 24 * time.Hour
	s := startParallelServer(t)
	original := s.SignInDelegate(t, testPhone)
	s.Clock.Advance(7 * day)
	renewed := s.NewClient()
	renewed.Token = servertest.Decode[model.SessionToken](t, original.Post(t, "/auth/refresh", nil), http.StatusOK).Token

	s.Clock.Advance(173*day - time.Second)
	original.Get(t, "/me").RequireStatus(t, http.StatusOK)

	s.Clock.Advance(time.Second)
	requireUnauthorized(t, original.Get(t, "/me"))
	renewed.Get(t, "/me").RequireStatus(t, http.StatusOK)
}

func TestTokenNeedsTheServerSecretHS256AndAnExpiry(t *testing.T) {
	s := startParallelServer(t)
	delegate := s.SignInDelegate(t, testPhone)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(delegate.Token, &claims)
	require.NoError(t, err)
	getAccount := func(method jwt.SigningMethod, claims jwt.RegisteredClaims, key any) *servertest.Response {
		delegate.Token, err = jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return delegate.Get(t, "/me")
	}
	secret := []byte(s.Config.JWTSecret)

	getAccount(jwt.SigningMethodHS256, claims, secret).RequireStatus(t, http.StatusOK)
	requireUnauthorized(t, getAccount(jwt.SigningMethodHS256, claims, []byte("another secret")))
	requireUnauthorized(t, getAccount(jwt.SigningMethodHS512, claims, secret))
	requireUnauthorized(t, getAccount(jwt.SigningMethodNone, claims, jwt.UnsafeAllowNoneSignatureType))
	requireUnauthorized(t, getAccount(jwt.SigningMethodHS256, jwt.RegisteredClaims{Subject: claims.Subject}, secret))
}

func TestSignOutEndsTheSessionAndDeletesItsDeviceToken(t *testing.T) {
	s := startParallelServer(t)
	delegate := s.SignInDelegate(t, testPhone)
	registerDevice(t, delegate, "device-1")

	delegate.Delete(t, "/auth/session").RequireStatus(t, http.StatusNoContent)

	requireUnauthorized(t, delegate.Get(t, "/me"))
	assert.Empty(t, listDeviceTokens(t, s, delegate))
}

func TestNewDelegateSignInDisablesThePreviousPhone(t *testing.T) {
	s := startParallelScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeBlue)
	registerDevice(t, s.Delegate, "lost-phone")
	cachedQR := s.Delegate.BuildQR(t, pass.ID)

	newPhone := s.SignInDelegate(t, s.Delegate.Phone)

	requireUnauthorized(t, s.Delegate.Get(t, "/passes"))
	assert.Empty(t, listDeviceTokens(t, s.Server, newPhone))
	requireGateRefusal(t, s.Gate.PostScan(t, cachedQR), model.ErrorCodeStaleSecret)
	s.Gate.PostScan(t, newPhone.BuildQR(t, pass.ID)).RequireStatus(t, http.StatusCreated)
}

func TestSignInReplacesOnlyTheSessionOfItsOwnRole(t *testing.T) {
	s := startParallelScenario(t)
	parentAsDelegate := s.SignInDelegate(t, s.Parent.Phone)

	s.SignInParent(t, s.Parent.Phone)
	s.SignInStaff(t, s.Gate.Phone)

	requireUnauthorized(t, s.Parent.Get(t, "/parent/passes"))
	requireUnauthorized(t, s.Gate.Get(t, "/staff/scans"))
	parentAsDelegate.Get(t, "/me").RequireStatus(t, http.StatusOK)
}

func TestNewDeviceTokenReplacesThePreviousOne(t *testing.T) {
	s := startParallelServer(t)
	delegate := s.SignInDelegate(t, testPhone)

	for _, token := range []string{"device-1", "device-1", "device-2"} {
		registerDevice(t, delegate, token)
	}

	assert.Equal(t, []string{"device-2"}, listDeviceTokens(t, s, delegate))
}

func TestDeviceTokenMovesToTheLatestAccountThatRegistersIt(t *testing.T) {
	s := startParallelServer(t)
	first, second := s.CreateDelegate(t), s.CreateDelegate(t)

	registerDevice(t, first, "shared-phone")
	registerDevice(t, second, "shared-phone")

	assert.Empty(t, listDeviceTokens(t, s, first))
	assert.Equal(t, []string{"shared-phone"}, listDeviceTokens(t, s, second))
}

func TestDatabaseFailureIsA503AndNeverA401(t *testing.T) {
	s := startParallelServer(t)
	delegate := s.SignInDelegate(t, testPhone)

	s.Store.Close()

	delegate.Get(t, "/passes").RequireError(t, http.StatusServiceUnavailable, model.ErrorCodeUnavailable)
	postCode(t, s, "123456").RequireError(t, http.StatusServiceUnavailable, model.ErrorCodeUnavailable)
}
