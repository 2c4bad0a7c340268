package faulttest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func TestSMTPHangFailsSignInClearlyAndAllowsImmediateRetry(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	phone := servertest.GeneratePhone()
	d.smtpProxy.discardReplies(t)

	response := d.NewClient().Post(t, "/auth/code", model.SignInCodeRequest{Phone: phone})

	refusal := response.RequireError(t, http.StatusServiceUnavailable, model.ErrorCodeUnavailable)
	assert.Contains(t, refusal.Message, "text message")
	d.smtpProxy.removeFaults(t)
	d.SignInDelegate(t, phone)
}

func TestSMTPHangDelaysInvitationSMSButNotItsPush(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	d.smtpProxy.discardReplies(t)

	invitation := d.IssuePass(t, model.PassTypeBlue, sendBySMS).Invitation

	assert.Equal(t, invitation.Token, d.apns.WaitForPush(t, d.deviceToken).Data["invitationToken"])
	d.server.waitForLog(t, "delivery failed")
	d.smtpProxy.removeFaults(t)
	assert.Contains(t, d.SMS.WaitForText(t, d.Delegate.Phone), invitation.URL)
}

func sendBySMS(request *model.PassRequest) {
	request.SentVia = model.SentViaSMS
}
