package faulttest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"hometime/server/internal/model"
)

func TestSIGTERMDrainsRunningRequest(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	scan := d.ScanPass(t, d.CreateActivePass(t, model.PassTypeRed).ID)
	unlockPass := d.lockPass(t, scan.Pass.ID)
	pickupIDs := make(chan uuid.UUID, 1)
	go func() { pickupIDs <- d.attemptRelease(t, scan.ID) }()
	d.waitForBlockedTransaction(t)

	d.server.startShutdown(t)
	unlockPass()

	assert.NotEqual(t, uuid.Nil, <-pickupIDs)
	d.server.requireCleanExit(t)
}

func TestSIGTERMClosesSocketsWithGoingAway(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	socket := d.Delegate.OpenSocket(t)

	d.server.startShutdown(t)

	socket.RequireClose(t, websocket.CloseGoingAway)
	d.server.requireCleanExit(t)
}

func TestSIGTERMDrainsRunningTask(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	resumeAPNs := d.apns.PauseRequests(t)
	d.CompletePickup(t, d.CreateActivePass(t, model.PassTypeRed).ID)
	d.apns.WaitForRequest(t)

	d.server.startShutdown(t)
	resumeAPNs()

	d.server.requireCleanExit(t)
	assert.Equal(t, 1, d.apns.CountUnreadPushes(d.deviceToken))
	assert.Zero(t, d.countRows(t, "outbox"))
}
