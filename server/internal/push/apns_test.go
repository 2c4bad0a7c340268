package push_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/config"
	"hometime/server/internal/model"
	"hometime/server/internal/push"
	"hometime/server/internal/servertest"
)

func sendToAPNs(t *testing.T, settings config.APNs, deviceToken string) error {
	t.Helper()
	sender := newSender(t, model.PlatformIOS, config.Config{APNs: settings, Apps: apps}, time.Now)
	return sender.Send(t.Context(), deviceToken, message)
}

func TestAPNsReportsUnregisteredDevice(t *testing.T) {
	server := servertest.StartAPNsServer(t, time.Now)
	server.FailDevice(deviceToken, http.StatusGone, "Unregistered")

	assert.ErrorIs(t, sendToAPNs(t, server.Settings, deviceToken), push.ErrUnregistered)
}

func TestAPNsReportsWrongSigningKey(t *testing.T) {
	settings := servertest.StartAPNsServer(t, time.Now).Settings
	settings.PrivateKeyPEM = servertest.StartAPNsServer(t, time.Now).Settings.PrivateKeyPEM

	assert.ErrorContains(t, sendToAPNs(t, settings, deviceToken), "InvalidProviderToken")
}

func TestAPNsDeviceTokenCannotAlterTheURL(t *testing.T) {
	server := servertest.StartAPNsServer(t, time.Now)

	require.ErrorIs(t, sendToAPNs(t, server.Settings, deviceToken+"?query"), push.ErrRejected)
	assert.Zero(t, server.CountUnreadPushes(deviceToken))
}

func TestAPNsRenewsProviderTokenBetween20And60Minutes(t *testing.T) {
	clock := &servertest.Clock{}
	server := servertest.StartAPNsServer(t, clock.Now)
	sender := newSender(t, model.PlatformIOS, config.Config{APNs: server.Settings, Apps: apps}, clock.Now)
	getAuthorizationAt := func(elapsed time.Duration) string {
		clock.Set(servertest.StartTime.Add(elapsed))
		require.NoError(t, sender.Send(t.Context(), deviceToken, message))
		return server.WaitForPush(t, deviceToken).Authorization
	}

	initialAuthorization := getAuthorizationAt(0)

	assert.Equal(t, initialAuthorization, getAuthorizationAt(20*time.Minute))
	assert.NotEqual(t, initialAuthorization, getAuthorizationAt(59*time.Minute))
}
