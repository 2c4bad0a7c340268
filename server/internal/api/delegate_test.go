package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func TestAccountUpdateChangesOnlyTheGivenSettings(t *testing.T) {
	delegate := startParallelServer(t).CreateDelegate(t)
	expected := servertest.Fetch[model.Delegate](t, delegate.Client, "/me")

	for _, update := range []object{{"biometricLock": true}, {"displayName": "Rosa"}, {"language": "es"}, {}} {
		delegate.Put(t, "/me", update).RequireStatus(t, http.StatusOK)
	}

	expected.BiometricLock, expected.DisplayName, expected.Language = true, "Rosa", model.LanguageEs
	assert.Equal(t, expected, servertest.Fetch[model.Delegate](t, delegate.Client, "/me"))
}

func TestAccountDeletionRevokesItsPasses(t *testing.T) {
	s := startParallelScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeBlue)
	cachedQR := s.Delegate.BuildQR(t, pass.ID)

	s.Delegate.Delete(t, "/me").RequireStatus(t, http.StatusNoContent)

	assertRevoked(t, s.Parent.GetPass(t, pass.ID).Pass, model.RevocationReasonAccountDeleted)
	requireGateRefusal(t, s.Gate.PostScan(t, cachedQR), model.ErrorCodePassRevoked)
}

func TestAccountDeletionErasesTheSessionSelfieAndPersonalData(t *testing.T) {
	s := startParallelServer(t)
	delegate := s.CreateDelegate(t)
	delegate.Put(t, "/me", object{"displayName": "Rosa"}).RequireStatus(t, http.StatusOK)
	registerDevice(t, delegate, "device-1")
	selfieID := servertest.QueryColumn[uuid.UUID](t, s.Config.DatabaseURL, `SELECT selfie_id FROM delegates`)[0]
	_, err := s.Selfies.Read(selfieID)
	require.NoError(t, err)

	delegate.Delete(t, "/me").RequireStatus(t, http.StatusNoContent)

	requireUnauthorized(t, delegate.Get(t, "/me"))
	assert.Empty(t, listDeviceTokens(t, s, delegate))
	_, err = s.Selfies.Read(selfieID)
	assert.Error(t, err)
	assert.Equal(t, []string{""}, servertest.QueryColumn[string](t, s.Config.DatabaseURL,
		`SELECT concat(phone, display_name, selfie_id) FROM delegates`))
}

func TestAccountDeletionKeepsPickupsForTheSchoolAndTheParent(t *testing.T) {
	s := startParallelScenario(t)
	expected := []model.Pickup{s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeBlue).ID)}

	s.Delegate.Delete(t, "/me").RequireStatus(t, http.StatusNoContent)

	assert.Equal(t, expected, listPickups(t, s.Gate.Client, "/staff/pickups"))
	assert.Equal(t, expected, listPickups(t, s.Parent.Client, "/parent/pickups"))
}

func TestSignInAfterDeletionStartsAnEmptyAccount(t *testing.T) {
	s := startParallelScenario(t)
	s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeBlue).ID)
	s.Delegate.Delete(t, "/me").RequireStatus(t, http.StatusNoContent)

	newAccount := s.SignInDelegate(t, s.Delegate.Phone)

	assert.NotEqual(t, s.Delegate.ID, newAccount.ID)
	assert.Empty(t, listWallet(t, newAccount))
	assert.Empty(t, listPickups(t, newAccount.Client, "/pickups"))
}
