package push_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hometime/server/internal/config"
	"hometime/server/internal/model"
	"hometime/server/internal/push"
	"hometime/server/internal/servertest"
)

func sendToFCM(t *testing.T, settings config.FCM) error {
	t.Helper()
	sender := newSender(t, model.PlatformAndroid, config.Config{FCM: settings}, time.Now)
	return sender.Send(t.Context(), deviceToken, message)
}

func TestFCMReportsUnregisteredDevice(t *testing.T) {
	server := servertest.StartFCMServer(t)
	server.FailDevice(deviceToken, http.StatusNotFound, "UNREGISTERED")

	assert.ErrorIs(t, sendToFCM(t, server.Settings), push.ErrUnregistered)
}

func TestFCMUnknownProjectDoesNotUnregisterDevice(t *testing.T) {
	settings := servertest.StartFCMServer(t).Settings
	settings.CredentialsJSON = strings.Replace(settings.CredentialsJSON, `"project_id":"`, `"project_id":"other-`, 1)

	assert.ErrorIs(t, sendToFCM(t, settings), push.ErrRejected)
}

func TestFCMRefusedGrantIsTemporary(t *testing.T) {
	settings := servertest.StartFCMServer(t).Settings
	settings.CredentialsJSON = strings.Replace(settings.CredentialsJSON, `"client_email":"`, `"client_email":"other-`, 1)

	err := sendToFCM(t, settings)

	requireTemporaryError(t, err)
	assert.ErrorContains(t, err, "invalid_grant")
}
