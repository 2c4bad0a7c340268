package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func TestObservabilityGivesEachResponseItsOwnRequestID(t *testing.T) {
	t.Parallel()
	client := servertest.StartServer(t).NewClient()

	firstID := client.Get(t, "/healthz").Header.Get("X-Request-Id")
	secondID := client.Get(t, "/me").Header.Get("X-Request-Id")

	assert.NotEmpty(t, firstID)
	assert.NotEmpty(t, secondID)
	assert.NotEqual(t, firstID, secondID)
}

func TestObservabilityLabelsHoldNoClientText(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	server.NewClient().Get(t, "/invitations/"+model.GenerateInvitationToken())
	server.NewClient().SendUnvalidated(t, http.MethodGet, "/unknown", nil)
	server.NewClient().SendUnvalidated(t, "UNKNOWN", "/me", nil)

	families, err := server.Metrics.Gather()

	require.NoError(t, err)
	countsByLabels := map[[2]string]uint64{}
	for _, metric := range families[0].GetMetric() {
		labels := metric.GetLabel()
		countsByLabels[[2]string{labels[0].GetValue(), labels[1].GetValue()}] = metric.GetHistogram().GetSampleCount()
	}
	assert.Equal(t, map[[2]string]uint64{{"GET /invitations/:token", "401"}: 1, {"unmatched", "404"}: 2}, countsByLabels)
}
