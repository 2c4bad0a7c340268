package push_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/config"
	"hometime/server/internal/model"
	"hometime/server/internal/push"
	"hometime/server/internal/servertest"
)

const deviceToken = "740f4707bebcf74f9b7c25d48e3358945f6aa01da5ddb387462c7eaf61bb78ad"

var (
	apps    = config.Apps{AppleTeamID: servertest.AppleTeamID, IOSBundleID: servertest.IOSBundleID}
	message = push.Message{
		CollapseID: "42",
		Title:      "Hometime",
		Body:       `Pickup confirmed: Zoë "Z" at 3:05 PM`,
		Data:       map[string]string{"type": "pickup.recorded", "pickupId": "a", "passId": "b"},
	}
)

type pushServer interface {
	FailDevice(deviceToken string, statusCode int, reason string)
	WaitForPush(t testing.TB, deviceToken string) servertest.Push
}

func newSender(t *testing.T, platform model.Platform, settings config.Config, now func() time.Time) push.Sender {
	t.Helper()
	senders, err := push.NewSenders(settings, now)
	require.NoError(t, err)
	return senders[platform]
}

func runOnEachPlatform(t *testing.T, test func(t *testing.T, sender push.Sender, server pushServer)) {
	t.Helper()
	t.Run("APNs", func(t *testing.T) {
		server := servertest.StartAPNsServer(t, time.Now)
		test(t, newSender(t, model.PlatformIOS, config.Config{APNs: server.Settings, Apps: apps}, time.Now), server)
	})
	t.Run("FCM", func(t *testing.T) {
		server := servertest.StartFCMServer(t)
		test(t, newSender(t, model.PlatformAndroid, config.Config{FCM: server.Settings}, time.Now), server)
	})
}

func requireTemporaryError(t *testing.T, err error) {
	t.Helper()
	require.Error(t, err)
	require.NotErrorIs(t, err, push.ErrRejected)
	require.NotErrorIs(t, err, push.ErrUnregistered)
}

func TestSendDeliversTextAndData(t *testing.T) {
	runOnEachPlatform(t, func(t *testing.T, sender push.Sender, server pushServer) {
		require.NoError(t, sender.Send(t.Context(), deviceToken, message))

		actual := server.WaitForPush(t, deviceToken)
		assert.Equal(t, message,
			push.Message{CollapseID: actual.CollapseID, Title: actual.Title, Body: actual.Body, Data: actual.Data})
	})
}

func TestSendReusesCredential(t *testing.T) {
	runOnEachPlatform(t, func(t *testing.T, sender push.Sender, server pushServer) {
		require.NoError(t, sender.Send(t.Context(), deviceToken, message))
		require.NoError(t, sender.Send(t.Context(), deviceToken, message))

		first, second := server.WaitForPush(t, deviceToken), server.WaitForPush(t, deviceToken)
		assert.Equal(t, first.Authorization, second.Authorization)
	})
}

func TestSendTruncatesBodyToFitPayloadLimit(t *testing.T) {
	runOnEachPlatform(t, func(t *testing.T, sender push.Sender, server pushServer) {
		for _, character := range []string{"<", "𠮷"} {
			longMessage := message
			longMessage.Body = strings.Repeat(character, 1100)

			require.NoError(t, sender.Send(t.Context(), deviceToken, longMessage))
			assert.Equal(t, strings.Repeat(character, 255)+"…", server.WaitForPush(t, deviceToken).Body)
		}
	})
}

func TestSendReportsThrottlingAndServerErrorsAsTemporary(t *testing.T) {
	runOnEachPlatform(t, func(t *testing.T, sender push.Sender, server pushServer) {
		for _, statusCode := range []int{429, 500, 503} {
			server.FailDevice(deviceToken, statusCode, "Busy")
			requireTemporaryError(t, sender.Send(t.Context(), deviceToken, message))
		}
	})
}

func TestSendReportsOtherClientErrorsAsRejected(t *testing.T) {
	runOnEachPlatform(t, func(t *testing.T, sender push.Sender, server pushServer) {
		for _, statusCode := range []int{400, 403, 404} {
			server.FailDevice(deviceToken, statusCode, "ExampleReason")

			err := sender.Send(t.Context(), deviceToken, message)
			require.ErrorIs(t, err, push.ErrRejected)
			assert.ErrorContains(t, err, "ExampleReason")
		}
	})
}

func TestConnectionFailureIsTemporaryAndOmitsDeviceToken(t *testing.T) {
	http1Server := httptest.NewServer(http.NotFoundHandler())
	t.Cleanup(http1Server.Close)
	settings := config.Config{APNs: servertest.StartAPNsServer(t, time.Now).Settings, Apps: apps}
	settings.APNs.URL = http1Server.URL

	err := newSender(t, model.PlatformIOS, settings, time.Now).Send(t.Context(), deviceToken, message)

	requireTemporaryError(t, err)
	assert.NotContains(t, err.Error(), deviceToken)
}

func TestNewSendersOmitsUnconfiguredPlatforms(t *testing.T) {
	senders, err := push.NewSenders(config.Config{}, time.Now)

	require.NoError(t, err)
	assert.Empty(t, senders)
}

func TestNewSendersNamesEachInvalidCredentialVariable(t *testing.T) {
	_, err := push.NewSenders(config.Config{
		APNs: config.APNs{PrivateKeyPEM: "not a key"},
		FCM:  config.FCM{CredentialsJSON: `{"project_info": {}}`},
	}, time.Now)

	require.ErrorContains(t, err, "APNS_KEY_FILE")
	require.ErrorContains(t, err, "FCM_CREDENTIALS_FILE")
}
