package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/hibiken/asynq"
)

// DefaultQueue is the asynq queue of the worker command.
const DefaultQueue = "adret"

// Worker schedules and processes jobs. Several workers can share one Redis and queue.
type Worker struct {
	RedisURL string
	Queue    string
	Jobs     []Job
	Logger   *slog.Logger
}

// Run returns when ctx is done. While Redis is down, it logs and keeps trying.
func (w Worker) Run(ctx context.Context) error {
	connection, err := asynq.ParseRedisURI(w.RedisURL)
	if err != nil {
		// The parser's error quotes the URL, which can hold a password.
		return errors.New("REDIS_URL must be a redis:// or rediss:// URL")
	}
	scheduler := asynq.NewScheduler(connection, &asynq.SchedulerOpts{Logger: asynqLogger{w.Logger}, LogLevel: asynq.WarnLevel})
	handlers := asynq.NewServeMux()
	for _, job := range w.Jobs {
		handlers.HandleFunc(job.Name, w.newHandler(job))
		// Every worker's scheduler enqueues: Unique keeps one task of a job pending or running.
		options := []asynq.Option{asynq.Queue(w.Queue), asynq.Unique(job.Interval), asynq.Timeout(job.Interval), asynq.MaxRetry(0)}
		if _, err := scheduler.Register("@every "+job.Interval.String(), asynq.NewTask(job.Name, nil), options...); err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}

	server := asynq.NewServer(connection, asynq.Config{
		Concurrency: len(w.Jobs),
		Queues:      map[string]int{w.Queue: 1},
		Logger:      asynqLogger{w.Logger},
		LogLevel:    asynq.WarnLevel,
	})
	if err := server.Start(handlers); err != nil {
		return fmt.Errorf("start the task server: %w", err)
	}
	defer server.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start the scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	w.Logger.Info("worker started", "job_count", len(w.Jobs))
	<-ctx.Done()
	return nil
}

// newHandler logs a failure and completes the task, because the next interval is the retry.
func (w Worker) newHandler(job Job) asynq.HandlerFunc {
	return func(ctx context.Context, _ *asynq.Task) error {
		if err := job.Run(ctx); err != nil {
			w.Logger.Error("job failed", "job", job.Name, "error", err)
		}
		return nil
	}
}
