package store_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
	"hometime/server/internal/store"
)

func startScenarioWithQueuedPush(t *testing.T) *servertest.Scenario {
	t.Helper()
	s := servertest.StartScenario(t)
	s.Parent.RevokePass(t, s.CreateActivePass(t, model.PassTypeBlue).ID)
	return s
}

func claimPushRows(t *testing.T, s *servertest.Scenario) store.OutboxClaim {
	t.Helper()
	claim, err := s.Store.ClaimOutboxRows(t.Context(), model.NotificationChannelPush, 10, s.Now())
	require.NoError(t, err)
	return claim
}

func startDeliveries(t *testing.T, s *servertest.Scenario, claim store.OutboxClaim) []model.Delivery {
	t.Helper()
	deliveries, err := s.Store.StartDeliveries(t.Context(), claim, s.Now())
	require.NoError(t, err)
	return deliveries
}

func TestOutboxRowMovesToANewTaskWhenItsLeaseExpires(t *testing.T) {
	t.Parallel()
	s := startScenarioWithQueuedPush(t)
	expiredClaim := claimPushRows(t, s)
	require.Empty(t, claimPushRows(t, s).RowIDs)

	s.Clock.Advance(store.OutboxLease)
	currentClaim := claimPushRows(t, s)

	assert.Empty(t, startDeliveries(t, s, expiredClaim))
	assert.Len(t, startDeliveries(t, s, currentClaim), 1)
}

func TestOutboxReleasedClaimIsDueAtOnce(t *testing.T) {
	t.Parallel()
	s := startScenarioWithQueuedPush(t)

	require.NoError(t, s.Store.ReleaseOutboxClaim(t.Context(), claimPushRows(t, s)))

	assert.Len(t, claimPushRows(t, s).RowIDs, 1)
}

func TestOutboxRetryDelayDoublesUpTo15Minutes(t *testing.T) {
	t.Parallel()
	s := startScenarioWithQueuedPush(t)

	for _, expectedDelaySeconds := range []int{15, 30, 60, 120, 240, 480, 900, 900} {
		require.Len(t, startDeliveries(t, s, claimPushRows(t, s)), 1)

		s.Clock.Advance(time.Duration(expectedDelaySeconds-1) * time.Second)
		require.Empty(t, claimPushRows(t, s).RowIDs)
		s.Clock.Advance(time.Second)
	}
}

func TestOutboxKeepsDeviceTokenThatWasRegisteredAgainDuringTheAttempt(t *testing.T) {
	t.Parallel()
	s := servertest.StartScenario(t)
	startedAt := s.Now()
	s.Clock.Advance(time.Second)
	expected := []string{s.Delegate.RegisterDevice(t, model.PlatformIOS)}

	require.NoError(t, s.Store.FinishDeliveries(t.Context(), nil, expected, startedAt))

	assert.Equal(t, expected, servertest.QueryColumn[string](t, s.Config.DatabaseURL, `SELECT token FROM device_tokens`))
}
