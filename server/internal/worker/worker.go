// Package worker runs the background work on asynq: outbox delivery and the periodic jobs.
// PostgreSQL holds all of its state, so losing Redis only delays it.
package worker

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/redis/go-redis/v9"

	"hometime/server/internal/model"
	"hometime/server/internal/push"
	"hometime/server/internal/selfie"
	"hometime/server/internal/sms"
	"hometime/server/internal/store"
)

// Dependencies is everything that a Worker uses.
type Dependencies struct {
	RedisURL    string
	PublicURL   string
	Store       *store.Store
	Selfies     *selfie.Storage
	SMSSender   *sms.Sender
	PushSenders map[model.Platform]push.Sender
	Schedule    Schedule
	Metrics     prometheus.Registerer
	Now         func() time.Time
}

// Worker is the relay, the task handlers and the scheduler of one replica.
type Worker struct {
	Dependencies
	redisConnector  redisConnector
	mainQueue       queue
	smsQueue        queue
	deliveryCounter *prometheus.CounterVec
	jobCounter      *prometheus.CounterVec
}

// queue is an asynq queue and the outbox channel that is relayed to it. A task sends its rows
// concurrently, so at most rowsPerTask * concurrentTaskCount sends are in flight.
type queue struct {
	name                string
	channel             model.NotificationChannel
	rowsPerTask         int
	concurrentTaskCount int
}

// New returns a Worker without connecting to Redis.
func New(ctx context.Context, dependencies Dependencies) (*Worker, error) {
	redisOptions, err := redis.ParseURL(dependencies.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	databaseName, err := dependencies.Store.GetDatabaseName(ctx)
	if err != nil {
		return nil, fmt.Errorf("get database name: %w", err)
	}
	// Installations that share a Redis server must not take each other's tasks.
	queueName := "hometime:" + databaseName
	metrics := promauto.With(dependencies.Metrics)
	return &Worker{
		Dependencies:   dependencies,
		redisConnector: redisConnector{options: *redisOptions},
		mainQueue:      queue{name: queueName, channel: model.NotificationChannelPush, rowsPerTask: 100, concurrentTaskCount: 8},
		// A separate queue, so that a hanging SMTP server does not delay pushes.
		smsQueue: queue{name: queueName + ":sms", channel: model.NotificationChannelSMS, rowsPerTask: 4, concurrentTaskCount: 2},
		deliveryCounter: metrics.NewCounterVec(prometheus.CounterOpts{
			Name: "hometime_deliveries_total", Help: "Delivery attempts of outbox rows.",
		}, []string{"channel", "result"}),
		jobCounter: metrics.NewCounterVec(prometheus.CounterOpts{
			Name: "hometime_job_successes_total", Help: "Successful runs of periodic jobs.",
		}, []string{"task"}),
	}, nil
}

// Run works until ctx ends, and then waits for the running tasks.
func (w *Worker) Run(ctx context.Context) error {
	mux := asynq.NewServeMux()
	mux.HandleFunc(deliveryTaskType, w.handleDeliveryTask)
	scheduler, err := w.newScheduler(mux)
	if err != nil {
		return err
	}
	client := asynq.NewClient(w.redisConnector)
	defer client.Close()

	var goroutines sync.WaitGroup
	defer goroutines.Wait()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()

	for _, queue := range []queue{w.mainQueue, w.smsQueue} {
		server := w.newTaskServer(queue)
		if err := server.Start(mux); err != nil {
			return fmt.Errorf("start task server of queue %s: %w", queue.name, err)
		}
		goroutines.Go(func() {
			defer server.Shutdown()
			w.runRelay(ctx, client, queue)
		})
	}
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start scheduler: %w", err)
	}
	defer scheduler.Shutdown()
	<-ctx.Done()
	return nil
}
