package faulttest

import (
	"net/http"
	"testing"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func TestRedisOutageDelaysOnlyNotifications(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	d.redis.killProcess(t)

	d.Delegate = d.CreateDelegate(t)
	d.deviceToken = d.Delegate.RegisterDevice(t, model.PlatformIOS)
	pass := d.CreateActivePass(t, model.PassTypeBlue)
	d.CompletePickup(t, pass.ID)
	socket := d.Delegate.OpenSocket(t)
	d.Parent.RevokePass(t, pass.ID)
	socket.WaitForPassState(t, pass, model.PassStateRevoked)
	d.server.waitForLog(t, "outbox relay failed")

	d.redis.startProcess(t)

	d.waitForEmptyOutbox(t)
	assert.Equal(t, map[string]bool{"pickup.recorded": true, "pass.updated": true}, d.readPushValues(t, "type"))
}

func TestTaskThatRedisLostIsEnqueuedAgain(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	databaseName, err := d.Store.GetDatabaseName(t.Context())
	require.NoError(t, err)
	queueName := "hometime:" + databaseName
	inspector := asynq.NewInspector(asynq.RedisClientOpt{Network: "unix", Addr: d.redis.socketPath})
	defer inspector.Close()
	require.NoError(t, inspector.PauseQueue(queueName))
	pickup := d.CompletePickup(t, d.CreateActivePass(t, model.PassTypeBlue).ID)
	servertest.WaitUntil(t, "Redis holds the task", func() bool {
		tasks, err := inspector.ListPendingTasks(queueName)
		return err == nil && len(tasks) > 0
	})

	d.redis.killProcess(t)
	d.redis.startProcess(t)

	assert.Equal(t, pickup.ID.String(), d.apns.WaitForPush(t, d.deviceToken).Data["pickupId"])
}

func TestServerStopsAndStartsWithoutRedis(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	d.redis.killProcess(t)

	d.server.startShutdown(t)
	d.server.requireCleanExit(t)
	d.startServer(t)

	d.NewClient().Get(t, "/readyz").RequireStatus(t, http.StatusNoContent)
}
