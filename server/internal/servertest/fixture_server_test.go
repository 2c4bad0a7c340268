package servertest_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

// assertWalletFollowsRevocation makes the requests with which the app loads its wallet and then
// notices a revocation. It runs against both servers, so the fixture cannot drift from the real one.
func assertWalletFollowsRevocation(
	t *testing.T, delegate *servertest.Delegate, clock *servertest.Clock, revokePass func(testing.TB, uuid.UUID) model.Pass,
) {
	t.Helper()
	assert.Equal(t, delegate.ID, servertest.Fetch[model.Delegate](t, delegate.Client, "/me").ID)
	assert.Empty(t, servertest.Fetch[model.PickupList](t, delegate.Client, "/pickups").Pickups)
	expected := servertest.Fetch[model.PassList](t, delegate.Client, "/passes").Passes
	require.Len(t, expected, 2)
	pass := &expected[0]
	assert.Contains(t, delegate.BuildQR(t, pass.ID), pass.ID.String())

	clock.Advance(time.Minute)
	revokePass(t, pass.ID)

	pass.State, pass.RevocationReason = model.PassStateRevoked, new(model.RevocationReasonParent)
	pass.RevokedAt, pass.UpdatedAt = new(clock.Now()), clock.Now()
	assert.Equal(t, model.PassList{Passes: expected, ServerTime: clock.Now()}, servertest.Fetch[model.PassList](t, delegate.Client, "/passes"))
	assert.Equal(t, *pass, delegate.GetPass(t, pass.ID).Pass)
	delegate.Get(t, "/passes/"+pass.ID.String()+"/secret").RequireError(t, http.StatusConflict, model.ErrorCodePassNotActive)
	delegate.Get(t, "/passes/"+uuid.NewString()).RequireError(t, http.StatusNotFound, model.ErrorCodeNotFound)
	delegate.Token = ""
	delegate.Get(t, "/passes").RequireError(t, http.StatusUnauthorized, model.ErrorCodeUnauthorized)
}

func TestWalletFollowsRevocationOnTheFixtureServer(t *testing.T) {
	fixture := servertest.StartFixtureServer(t)

	assertWalletFollowsRevocation(t, fixture.NewDelegate(), &fixture.Clock, fixture.RevokePass)
}

func TestWalletFollowsRevocationOnTheRealServer(t *testing.T) {
	s := servertest.StartScenario(t)
	s.CreateActivePass(t, model.PassTypeIndigo)
	s.CreateActivePass(t, model.PassTypeBlue)

	assertWalletFollowsRevocation(t, s.Delegate, s.Clock, s.Parent.RevokePass)
}
