package worker

import (
	"context"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
)

const jobTimeout = 5 * time.Minute

// Schedule sets how often the periodic jobs run. Each interval is at least one second.
type Schedule struct {
	// ExpiryInterval applies to code, invitation and pass expiry, and to scheduled rotation.
	ExpiryInterval time.Duration
	// SelfieCleanupInterval applies to the removal of unreferenced selfie files.
	SelfieCleanupInterval time.Duration
}

// job is periodic work. Every replica schedules it, so run must be idempotent.
type job struct {
	taskType string
	interval time.Duration
	run      func(ctx context.Context, now time.Time) error
}

func (w *Worker) listJobs() []job {
	return []job{
		{"codes:expire", w.Schedule.ExpiryInterval, w.Store.DeleteExpiredCodes},
		{"invitations:expire", w.Schedule.ExpiryInterval, w.Store.ExpireInvitations},
		{"passes:expire", w.Schedule.ExpiryInterval, w.Store.ExpirePasses},
		{"secrets:rotate", w.Schedule.ExpiryInterval, w.Store.RotateDueSchools},
		{"selfies:clean", w.Schedule.SelfieCleanupInterval, func(ctx context.Context, now time.Time) error {
			return w.Selfies.RemoveOrphans(ctx, w.Store, now)
		}},
	}
}

// newScheduler schedules every job and registers its handler in mux.
func (w *Worker) newScheduler(mux *asynq.ServeMux) (*asynq.Scheduler, error) {
	scheduler := asynq.NewScheduler(w.redisConnector, &asynq.SchedulerOpts{Logger: libraryLogger{}, LogLevel: asynq.ErrorLevel})
	for _, job := range w.listJobs() {
		successCounter := w.jobCounter.WithLabelValues(job.taskType)
		mux.HandleFunc(job.taskType, func(ctx context.Context, _ *asynq.Task) error {
			if err := job.run(ctx, w.Now()); err != nil {
				return err
			}
			successCounter.Inc()
			return nil
		})
		// The next interval is the retry.
		_, err := scheduler.Register("@every "+job.interval.String(), asynq.NewTask(job.taskType, nil),
			asynq.Queue(w.mainQueue.name), asynq.Unique(job.interval), asynq.MaxRetry(0), asynq.Timeout(jobTimeout))
		if err != nil {
			return nil, fmt.Errorf("schedule %s: %w", job.taskType, err)
		}
	}
	return scheduler, nil
}
