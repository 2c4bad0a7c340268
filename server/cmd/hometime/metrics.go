package main

import (
	"context"
	"math"
	"net/http"
	"net/http/pprof"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"hometime/server/internal/events"
	"hometime/server/internal/store"
)

const metricsQueryTimeout = 2 * time.Second

// newMetricsRegistry holds the values that are read at each scrape. Packages api and worker
// register their own counters.
func newMetricsRegistry(ctx context.Context, database *store.Store, hub *events.Hub) *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	metrics := promauto.With(registry)

	metrics.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "hometime_open_sockets", Help: "WebSocket connections of this replica.",
	}, func() float64 { return float64(hub.CountSockets()) })

	metrics.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "hometime_database_connections_in_use", Help: "Acquired connections of the PostgreSQL pool.",
	}, func() float64 { return float64(database.GetPoolStatistics().AcquiredConns()) })

	metrics.NewCounterFunc(prometheus.CounterOpts{
		Name: "hometime_database_wait_seconds_total", Help: "Time spent waiting for a connection of the PostgreSQL pool.",
	}, func() float64 { return database.GetPoolStatistics().EmptyAcquireWaitTime().Seconds() })

	metrics.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "hometime_outbox_rows", Help: "Undelivered pushes and SMS of all replicas; NaN while PostgreSQL is down.",
	}, func() float64 {
		ctx, cancel := context.WithTimeout(ctx, metricsQueryTimeout)
		defer cancel()
		rowCount, err := database.CountOutboxRows(ctx)
		if err != nil {
			return math.NaN()
		}
		return float64(rowCount)
	})
	return registry
}

func newMetricsHandler(registry *prometheus.Registry) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{}))
	mux.HandleFunc("GET /debug/pprof/", pprof.Index)
	mux.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	return mux
}
