package worker

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"hometime/server/internal/store"
)

func (w *Worker) newTaskServer(queue queue) *asynq.Server {
	return asynq.NewServer(w.redisConnector, asynq.Config{
		Queues:            map[string]int{queue.name: 1},
		Concurrency:       queue.concurrentTaskCount,
		TaskCheckInterval: pollInterval,
		ShutdownTimeout:   store.OutboxLease,
		Logger:            libraryLogger{},
		LogLevel:          asynq.ErrorLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			slog.ErrorContext(ctx, "task failed", "task", task.Type(), "error", err)
		}),
	})
}

// redisConnector is an asynq.RedisConnOpt. asynq.ParseRedisURI would drop the URL's user name.
type redisConnector struct {
	options redis.Options
}

func (c redisConnector) MakeRedisClient() any {
	return redis.NewClient(&c.options)
}

// RedirectRedisLog sends the process-wide log of the Redis client to slog.
func RedirectRedisLog() {
	redis.SetLogger(libraryLogger{})
}

// libraryLogger adapts slog to the logger interfaces of asynq and go-redis.
type libraryLogger struct{}

func (libraryLogger) Debug(arguments ...any) { slog.Debug(fmt.Sprint(arguments...)) }
func (libraryLogger) Info(arguments ...any)  { slog.Info(fmt.Sprint(arguments...)) }
func (libraryLogger) Warn(arguments ...any)  { slog.Warn(fmt.Sprint(arguments...)) }
func (libraryLogger) Error(arguments ...any) { slog.Error(fmt.Sprint(arguments...)) }
func (libraryLogger) Fatal(arguments ...any) { panic(fmt.Sprint(arguments...)) }

func (libraryLogger) Printf(ctx context.Context, format string, arguments ...any) {
	slog.WarnContext(ctx, fmt.Sprintf(format, arguments...))
}
