package main

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"runtime"
	"time"

	"golang.org/x/sync/errgroup"

	"hometime/server/internal/api"
	"hometime/server/internal/auth"
	"hometime/server/internal/config"
	"hometime/server/internal/events"
	"hometime/server/internal/push"
	"hometime/server/internal/selfie"
	"hometime/server/internal/sms"
	"hometime/server/internal/store"
	"hometime/server/internal/worker"
)

// heapBallastByteCount raises the heap size at which garbage is collected. The live heap is a few
// megabytes, so a loaded server would otherwise collect dozens of times a second. A higher GOGC would
// also multiply the memory of large selfies.
const heapBallastByteCount = 16 << 20

// replica is the long-running parts of one server process.
type replica struct {
	apiHandler     http.Handler
	metricsHandler http.Handler
	hub            *events.Hub
	worker         *worker.Worker
}

// runServer serves until ctx ends, and then drains requests, sockets and tasks.
func runServer(ctx context.Context, environment map[string]string) error {
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	database, err := openMigratedStore(ctx, environment)
	if err != nil {
		return err
	}
	defer database.Close()
	replica, err := newReplica(ctx, settings, database)
	if err != nil {
		return err
	}
	slog.InfoContext(ctx, "starting", "disabledFeatures", settings.ListDisabledFeatures())

	defer runtime.KeepAlive(make([]byte, heapBallastByteCount))
	group, ctx := errgroup.WithContext(ctx)
	// Sockets stay open until the last request has published its events.
	hubCtx, stopHub := context.WithCancel(context.WithoutCancel(ctx))
	group.Go(func() error {
		replica.hub.Run(hubCtx, database)
		return nil
	})
	group.Go(func() error {
		defer stopHub()
		return serveHTTP(ctx, "api", "HTTP_ADDR", settings.HTTPAddress, replica.apiHandler)
	})
	group.Go(func() error { return replica.worker.Run(ctx) })
	if settings.MetricsAddress != "" {
		group.Go(func() error {
			return serveHTTP(ctx, "metrics", "METRICS_ADDR", settings.MetricsAddress, replica.metricsHandler)
		})
	}
	return group.Wait()
}

func newReplica(ctx context.Context, settings config.Config, database *store.Store) (*replica, error) {
	smsSender, smsError := sms.NewSender(settings.SMTP)
	pushSenders, pushError := push.NewSenders(settings, time.Now)
	selfies, selfieError := selfie.NewStorage(settings.SelfieDirectory)
	if err := errors.Join(smsError, pushError, selfieError); err != nil {
		return nil, err
	}
	hub := events.NewHub()
	registry := newMetricsRegistry(ctx, database, hub)

	router, err := api.NewRouter(api.Dependencies{
		Config:        settings,
		Store:         database,
		Authenticator: auth.NewAuthenticator(settings, database, smsSender),
		Selfies:       selfies,
		Hub:           hub,
		Metrics:       registry,
		Now:           time.Now,
	})
	if err != nil {
		return nil, err
	}
	backgroundWorker, err := worker.New(ctx, worker.Dependencies{
		RedisURL:    settings.RedisURL,
		PublicURL:   settings.PublicURL,
		Store:       database,
		Selfies:     selfies,
		SMSSender:   smsSender,
		PushSenders: pushSenders,
		Schedule:    worker.Schedule{ExpiryInterval: time.Minute, SelfieCleanupInterval: time.Hour},
		Metrics:     registry,
		Now:         time.Now,
	})
	if err != nil {
		return nil, err
	}
	return &replica{apiHandler: router, metricsHandler: newMetricsHandler(registry), hub: hub, worker: backgroundWorker}, nil
}
