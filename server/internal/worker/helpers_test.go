package worker_test

import (
	"sync"
	"testing"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/config"
	"hometime/server/internal/model"
	"hometime/server/internal/push"
	"hometime/server/internal/servertest"
	"hometime/server/internal/sms"
	"hometime/server/internal/worker"
)

// fixture is a scenario whose delegate has an iOS device, with local APNs and FCM servers.
type fixture struct {
	*servertest.Scenario
	apns        *servertest.APNsServer
	fcm         *servertest.FCMServer
	deviceToken string
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	s := servertest.StartScenario(t)
	databaseName, err := s.Store.GetDatabaseName(t.Context())
	require.NoError(t, err)
	require.NoError(t, servertest.PingRedis(t.Context()))
	t.Cleanup(func() { assert.NoError(t, servertest.DeleteTaskQueues(databaseName)) })
	return &fixture{
		Scenario:    s,
		apns:        servertest.StartAPNsServer(t, time.Now),
		fcm:         servertest.StartFCMServer(t),
		deviceToken: s.Delegate.RegisterDevice(t, model.PlatformIOS),
	}
}

func newFixtureWithWorker(t *testing.T) *fixture {
	t.Helper()
	f := newFixture(t)
	f.startWorker(t)
	return f
}

func (f *fixture) startWorker(t *testing.T) {
	t.Helper()
	smsSender, err := sms.NewSender(f.Config.SMTP)
	require.NoError(t, err)
	pushSenders, err := push.NewSenders(config.Config{
		APNs: f.apns.Settings, FCM: f.fcm.Settings,
		Apps: config.Apps{AppleTeamID: servertest.AppleTeamID, IOSBundleID: servertest.IOSBundleID},
	}, time.Now)
	require.NoError(t, err)
	backgroundWorker, err := worker.New(t.Context(), worker.Dependencies{
		RedisURL:    f.Config.RedisURL,
		PublicURL:   f.Config.PublicURL,
		Store:       f.Store,
		Selfies:     f.Selfies,
		SMSSender:   smsSender,
		PushSenders: pushSenders,
		Schedule:    worker.Schedule{ExpiryInterval: time.Second, SelfieCleanupInterval: time.Second},
		Metrics:     prometheus.NewRegistry(),
		Now:         f.Now,
	})
	require.NoError(t, err)
	var group sync.WaitGroup
	group.Go(func() { assert.NoError(t, backgroundWorker.Run(t.Context())) })
	t.Cleanup(group.Wait)
}

func (f *fixture) waitForPush(t *testing.T) servertest.Push {
	t.Helper()
	return f.apns.WaitForPush(t, f.deviceToken)
}

func (f *fixture) waitUntilNoRows(t *testing.T, tableExpression string) {
	t.Helper()
	servertest.WaitUntil(t, "there are no rows in "+tableExpression, func() bool {
		return len(servertest.QueryColumn[int](t, f.Config.DatabaseURL, "SELECT 1 FROM "+tableExpression)) == 0
	})
}

func sendBySMS(request *model.PassRequest) {
	request.SentVia = model.SentViaSMS
}
