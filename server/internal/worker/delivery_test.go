package worker_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
	"hometime/server/internal/store"
)

func (f *fixture) insertPushRows(t *testing.T, rowCount, attemptCount int) {
	t.Helper()
	require.NoError(t, servertest.ExecuteSQL(f.Config.DatabaseURL,
		`INSERT INTO outbox (notification, attempt_count) SELECT $1, $2 FROM generate_series(1, $3)`,
		model.NewInvitationPush(f.Delegate.ID, "Priya Shah", model.GenerateInvitationToken()), attemptCount, rowCount))
}

func (f *fixture) listDeviceTokens(t *testing.T) []string {
	t.Helper()
	return servertest.QueryColumn[string](t, f.Config.DatabaseURL, `SELECT token FROM device_tokens`)
}

func TestTwoWorkersDeliverEachRowOnce(t *testing.T) {
	t.Parallel()
	const rowCount = 450
	f := newFixtureWithWorker(t)
	f.startWorker(t)

	f.insertPushRows(t, rowCount, 0)

	f.waitUntilNoRows(t, "outbox")
	require.Equal(t, rowCount, f.apns.CountUnreadPushes(f.deviceToken))
	collapseIDs := map[string]bool{}
	for range rowCount {
		collapseIDs[f.waitForPush(t).CollapseID] = true
	}
	assert.Len(t, collapseIDs, rowCount)
}

func TestTemporaryFailureRetriesOnlyTheFailedRowOfATask(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.apns.FailDevice(f.deviceToken, http.StatusTooManyRequests, "TooManyRequests")
	f.insertPushRows(t, 1, 0)
	f.Delegate = f.CreateDelegate(t)
	otherDeviceToken := f.Delegate.RegisterDevice(t, model.PlatformIOS)
	f.insertPushRows(t, 1, 0)
	f.startWorker(t)
	f.waitUntilNoRows(t, "outbox WHERE notification ->> 'delegateId' = '"+f.Delegate.ID.String()+"'")

	f.apns.RestoreDevice(f.deviceToken)
	f.Clock.Advance(store.OutboxLease)

	f.waitUntilNoRows(t, "outbox")
	assert.Equal(t, 1, f.apns.CountUnreadPushes(f.deviceToken))
	assert.Equal(t, 1, f.apns.CountUnreadPushes(otherDeviceToken))
}

func TestRetriesEndWithThe100thAttempt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.apns.FailDevice(f.deviceToken, http.StatusServiceUnavailable, "ServiceUnavailable")
	f.insertPushRows(t, 1, 98)
	f.insertPushRows(t, 1, 99)

	f.startWorker(t)

	f.waitUntilNoRows(t, "outbox WHERE attempt_count <> 99")
	assert.Equal(t, []int{99}, servertest.QueryColumn[int](t, f.Config.DatabaseURL, `SELECT attempt_count FROM outbox`))
}

func TestUnregisteredDeviceTokenIsDeleted(t *testing.T) {
	t.Parallel()
	f := newFixtureWithWorker(t)
	f.apns.FailDevice(f.deviceToken, http.StatusGone, "Unregistered")

	f.insertPushRows(t, 1, 0)

	f.waitUntilNoRows(t, "outbox")
	assert.Empty(t, f.listDeviceTokens(t))
}

func TestRejectedPushAndSMSAreDroppedAndKeepTheDeviceToken(t *testing.T) {
	t.Parallel()
	f := newFixtureWithWorker(t)
	f.apns.FailDevice(f.deviceToken, http.StatusBadRequest, "BadDeviceToken")
	f.SMS.RejectRecipients(550)

	f.IssuePass(t, model.PassTypeBlue, sendBySMS)

	f.waitUntilNoRows(t, "outbox")
	assert.Equal(t, []string{f.deviceToken}, f.listDeviceTokens(t))
}

func TestQueuedPushDoesNotReachSignedOutPhone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CompletePickup(t, f.CreateActivePass(t, model.PassTypeBlue).ID)
	f.Delegate.Delete(t, "/auth/session").RequireStatus(t, http.StatusNoContent)

	f.startWorker(t)

	f.waitUntilNoRows(t, "outbox")
	assert.Zero(t, f.apns.CountUnreadPushes(f.deviceToken))
}

func TestRotationPushIsSkippedOnceThePassIsRevoked(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pass := f.CreateActivePass(t, model.PassTypeBlue)
	f.Admin.Post(t, "/staff/rotations", model.RotationRequest{}).RequireStatus(t, http.StatusOK)
	f.Parent.RevokePass(t, pass.ID)

	f.startWorker(t)

	f.waitUntilNoRows(t, "outbox")
	assert.Equal(t, 1, f.apns.CountUnreadPushes(f.deviceToken))
	assert.Equal(t, "Pass revoked", f.waitForPush(t).Title)
}
