package worker_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func TestPickupPushNamesChildrenAndSchoolTime(t *testing.T) {
	t.Parallel()
	f := newFixtureWithWorker(t)
	f.Clock.Set(servertest.BuildSchoolTime(15, 5))

	pickup := f.CompletePickup(t, f.CreateActivePass(t, model.PassTypeIndigo).ID)

	actual := f.waitForPush(t)
	assert.Equal(t, "Pickup confirmed: Maya, Leo and Zoe at 3:05 PM", actual.Body)
	assert.Equal(t, map[string]string{
		"type": "pickup.recorded", "pickupId": pickup.ID.String(), "passId": pickup.PassID.String(),
	}, actual.Data)
}

func TestPushFollowsLanguageAndPlatformOfDelegate(t *testing.T) {
	t.Parallel()
	f := newFixtureWithWorker(t)
	androidToken := f.Delegate.RegisterDevice(t, model.PlatformAndroid)
	f.Delegate.Put(t, "/me", model.DelegateUpdate{Language: new(model.LanguageEs)}).RequireStatus(t, http.StatusOK)

	f.CompletePickup(t, f.CreateActivePass(t, model.PassTypeIndigo).ID)

	assert.Equal(t, "Recogida confirmada: Maya, Leo y Zoe a las 15:00", f.fcm.WaitForPush(t, androidToken).Body)
}

func TestFailedIdentityCheckNeverReadsPickupConfirmed(t *testing.T) {
	t.Parallel()
	f := newFixtureWithWorker(t)

	f.Gate.RecordPickup(t, f.ScanPass(t, f.CreateActivePass(t, model.PassTypeBlue).ID).ID, model.IdentityCheckFailed)

	actual := f.waitForPush(t)
	assert.Contains(t, actual.Body, "Not released: Maya at 3:00 PM")
	assert.NotContains(t, actual.Title+actual.Body, "confirmed")
	assert.Equal(t, "pickup.recorded", actual.Data["type"])
}

func TestRevocationPushNamesTheChild(t *testing.T) {
	t.Parallel()
	f := newFixtureWithWorker(t)

	pass := f.Parent.RevokePass(t, f.CreateActivePass(t, model.PassTypeBlue).ID)

	actual := f.waitForPush(t)
	assert.Equal(t, "Your pass for Maya was revoked. It no longer works at the gate.", actual.Body)
	assert.Equal(t, map[string]string{"type": "pass.updated", "passId": pass.ID.String(), "state": "revoked"}, actual.Data)
}

func TestSMSInvitationSendsLinkAndPush(t *testing.T) {
	t.Parallel()
	f := newFixtureWithWorker(t)

	invitation := f.IssuePass(t, model.PassTypeBlue, sendBySMS).Invitation

	assert.Equal(t, "Priya Shah sent you a school pickup pass on Hometime: "+invitation.URL,
		f.SMS.WaitForText(t, f.Delegate.Phone))
	assert.Equal(t, map[string]string{"type": "invitation.created", "invitationToken": invitation.Token},
		f.waitForPush(t).Data)
}

func TestRetakeAlertUsesLanguageOfParent(t *testing.T) {
	t.Parallel()
	f := newFixtureWithWorker(t)
	f.Parent.Client = f.Parent.WithHeader("Accept-Language", "es")
	f.CreateActivePass(t, model.PassTypeBlue)

	f.Delegate.UploadSelfie(t)

	assert.Contains(t, f.SMS.WaitForText(t, f.Parent.Phone), "Rosa Alvarez cambió la foto")
}
