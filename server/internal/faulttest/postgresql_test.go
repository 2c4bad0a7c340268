package faulttest

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func TestPostgreSQLFaultGives503AndRecovers(t *testing.T) {
	t.Parallel()
	for name, injectFault := range map[string]func(tcpProxy, *testing.T){
		"connections dropped": tcpProxy.dropConnections,
		"no replies":          tcpProxy.discardReplies,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			d := startDeployment(t)
			pass := d.CreateActivePass(t, model.PassTypeBlue)
			scan := d.ScanPass(t, pass.ID)
			socket := d.Delegate.OpenSocket(t)

			injectFault(d.databaseProxy, t)

			socketOpenedDuringFault := d.Delegate.DialSocket(t)
			d.requireRoutesUnavailable(t, scan)
			d.NewClient().Get(t, "/healthz").RequireStatus(t, http.StatusNoContent)
			socketOpenedDuringFault.RequireClose(t, websocket.CloseTryAgainLater)
			socket.RequireClose(t, websocket.CloseTryAgainLater)

			d.databaseProxy.removeFaults(t)

			d.server.waitForLog(t, `(?s)event listener failed.*event listener started`)
			d.NewClient().Get(t, "/readyz").RequireStatus(t, http.StatusNoContent)
			d.Gate.RecordPickup(t, scan.ID, model.IdentityCheckPassed)
			assert.Equal(t, "pickup.recorded", d.apns.WaitForPush(t, d.deviceToken).Data["type"])
			socket = d.Delegate.OpenSocket(t)
			d.Parent.RevokePass(t, pass.ID)
			socket.WaitForPassState(t, pass, model.PassStateRevoked)
		})
	}
}

func (d *deployment) requireRoutesUnavailable(t *testing.T, scan model.Scan) {
	t.Helper()
	anonymous := d.NewClient()
	requests := []struct {
		client       *servertest.Client
		method, path string
		body         any
	}{
		{anonymous, http.MethodGet, "/readyz", nil},
		{anonymous, http.MethodPost, "/auth/code", model.SignInCodeRequest{Phone: d.Delegate.Phone}},
		{anonymous, http.MethodPost, "/auth/verify", model.SignInRequest{Phone: d.Delegate.Phone, Code: "000000"}},
		{d.Delegate.Client, http.MethodGet, "/passes", nil},
		{d.Delegate.Client, http.MethodPut, "/me/selfie", nil},
		{d.Parent.Client, http.MethodPost, "/parent/passes/" + scan.Pass.ID.String() + "/revoke", nil},
		{d.Gate.Client, http.MethodPost, "/staff/pickups", model.PickupRequest{ScanID: scan.ID, IdentityCheck: "passed"}},
		{d.Admin.Client, http.MethodGet, "/staff/school", nil},
	}
	responses := servertest.RunConcurrently(len(requests), func(index int) *servertest.Response {
		request := requests[index]
		return request.client.Send(t, request.method, request.path, request.body)
	})
	for _, response := range responses {
		response.RequireError(t, http.StatusServiceUnavailable, model.ErrorCodeUnavailable)
	}
}
