package faulttest

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func TestLogOfFailedDeliveriesHoldsNoPersonalDataOrSecret(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	code := d.RequestCode(t, d.Gate.Phone)
	d.SMS.RejectRecipients(550)
	d.apns.FailDevice(d.deviceToken, http.StatusBadRequest, "BadDeviceToken")

	d.NewClient().Post(t, "/auth/code", model.SignInCodeRequest{Phone: d.Parent.Phone})
	token := d.IssuePass(t, model.PassTypeBlue, sendBySMS).Invitation.Token
	d.NewClient().Get(t, "/invite/"+token)
	pass := d.Delegate.AcceptInvitation(t, token)
	secret := servertest.Fetch[model.PassSecret](t, d.Delegate.Client, "/passes/"+pass.ID.String()+"/secret").Secret
	d.CompletePickup(t, pass.ID)
	d.waitForEmptyOutbox(t)

	log := d.server.readLog(t)
	assert.Contains(t, log, "SMTP reply code 550")
	assert.NotRegexp(t, `[" ]`+code, log)
	for _, sensitiveValue := range []string{
		token, secret, d.Delegate.Token, d.deviceToken, pass.Children[0].FirstName,
		strings.TrimPrefix(d.Delegate.Phone, "+1"), strings.TrimPrefix(d.Parent.Phone, "+1"),
	} {
		assert.NotContains(t, log, sensitiveValue)
	}
}

func TestRequestIDLeadsFromResponseToCause(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	d.SMS.RejectRecipients(451)

	response := d.NewClient().Post(t, "/auth/code", model.SignInCodeRequest{Phone: d.Parent.Phone})

	assert.Regexp(t, `SMTP reply code 451.*"requestId":"`+response.Header.Get("X-Request-Id")+`"`, d.server.readLog(t))
}

func TestMetricsShowBacklogOnTheirOwnAddress(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	resumeAPNs := d.apns.PauseRequests(t)
	d.Delegate.OpenSocket(t)

	d.CompletePickup(t, d.CreateActivePass(t, model.PassTypeBlue).ID)

	assert.EqualValues(t, 1, d.server.readMetric(t, "hometime_open_sockets"))
	assert.EqualValues(t, 1, d.server.readMetric(t, "hometime_outbox_rows"))
	resumeAPNs()
	d.waitForEmptyOutbox(t)
	assert.EqualValues(t, 1, d.server.readMetric(t, `hometime_deliveries_total{channel="push",result="sent"}`))
	d.NewClient().SendUnvalidated(t, http.MethodGet, "/metrics", nil).RequireStatus(t, http.StatusNotFound)
}
