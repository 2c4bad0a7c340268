package faulttest

import (
	"net/http"
	"testing"

	"hometime/server/internal/servertest"
)

func TestProfilesAreServedOnlyOnTheMetricsAddress(t *testing.T) {
	t.Parallel()
	const path = "/debug/pprof/heap"
	d := startDeployment(t)
	metricsClient := &servertest.Client{URL: d.server.waitForURL(t, "metrics")}

	metricsClient.SendUnvalidated(t, http.MethodGet, path, nil).RequireStatus(t, http.StatusOK)
	d.NewClient().SendUnvalidated(t, http.MethodGet, path, nil).RequireStatus(t, http.StatusNotFound)
}
