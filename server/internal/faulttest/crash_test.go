package faulttest

import (
	"bytes"
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

// scanNewChildren returns scans of red passes that each list a child of their own.
func (d *deployment) scanNewChildren(t *testing.T, childCount int) []model.Scan {
	t.Helper()
	scans := make([]model.Scan, childCount)
	for index := range scans {
		response := d.Admin.Post(t, "/staff/families/"+d.Family.ID.String()+"/children", servertest.NewFamilyRequest().Children[0])
		d.Family.Children = []model.Child{servertest.Decode[model.Child](t, response, http.StatusCreated)}
		scans[index] = d.ScanPass(t, d.CreateActivePass(t, model.PassTypeRed).ID)
	}
	return scans
}

// attemptRelease returns the acknowledged pickup's id, or uuid.Nil when no acknowledgement arrives.
func (d *deployment) attemptRelease(t *testing.T, scanID uuid.UUID) uuid.UUID {
	t.Helper()
	body := servertest.EncodeJSON(t, model.PickupRequest{ScanID: scanID, IdentityCheck: model.IdentityCheckPassed})
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, d.URL+"/staff/pickups", bytes.NewReader(body))
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+d.Gate.Token)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return uuid.Nil
	}
	defer response.Body.Close()
	var pickup model.Pickup
	if json.NewDecoder(response.Body).Decode(&pickup) != nil {
		return uuid.Nil
	}
	return pickup.ID
}

// killDuringReleases kills the server while a push is being sent, one release is inside its
// transaction and others are in flight. It returns the result of attemptRelease for each scan.
func (d *deployment) killDuringReleases(t *testing.T, scans []model.Scan) []uuid.UUID {
	t.Helper()
	acknowledgedIDs := make([]uuid.UUID, len(scans))
	defer d.apns.PauseRequests(t)()
	acknowledgedIDs[0] = d.attemptRelease(t, scans[0].ID)
	d.apns.WaitForRequest(t)

	var releases sync.WaitGroup
	completions := make(chan struct{}, len(scans))
	startRelease := func(index int) {
		releases.Go(func() {
			acknowledgedIDs[index] = d.attemptRelease(t, scans[index].ID)
			completions <- struct{}{}
		})
	}
	defer d.lockPass(t, scans[1].Pass.ID)()
	startRelease(1)
	d.waitForBlockedTransaction(t)
	for index := 2; index < len(scans); index++ {
		startRelease(index)
	}
	for range len(scans) / 4 {
		<-completions
	}
	killCommand(t, d.server.command)
	releases.Wait()
	return acknowledgedIDs
}

func TestKillDuringReleasesLosesNoPickupAndNoPush(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	scans := d.scanNewChildren(t, 16)

	acknowledgedIDs := d.killDuringReleases(t, scans)
	d.startServer(t)

	expectedPickupIDs := map[string]bool{}
	for index, scan := range scans {
		pickupID := d.attemptRelease(t, scan.ID)
		require.NotEqual(t, uuid.Nil, pickupID, "the retry of release %d failed", index)
		assert.Contains(t, []uuid.UUID{uuid.Nil, pickupID}, acknowledgedIDs[index], "an acknowledged pickup was lost")
		expectedPickupIDs[pickupID.String()] = true
	}
	assert.Equal(t, len(scans), d.countRows(t, "pickups"))
	d.waitForEmptyOutbox(t)
	assert.Equal(t, expectedPickupIDs, d.readPushValues(t, "pickupId"))
}
