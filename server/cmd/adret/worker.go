package main

import (
	"context"
	"errors"
	"log/slog"

	"adret/server/internal/clock"
	"adret/server/internal/config"
	"adret/server/internal/jobs"
)

type workerSettings struct {
	Database config.Database
	Mail     config.Mail
	RedisURL string `env:"REDIS_URL,notEmpty"`
}

func (s workerSettings) Validate() error {
	return errors.Join(s.Database.Validate(), s.Mail.Validate())
}

func runWorker(ctx context.Context, logger *slog.Logger) error {
	settings, err := config.Load[workerSettings]()
	if err != nil {
		return err
	}
	database, err := openMigratedStore(ctx, settings.Database)
	if err != nil {
		return err
	}
	defer database.Close()
	return jobs.Worker{
		RedisURL: settings.RedisURL,
		Queue:    jobs.DefaultQueue,
		Jobs:     jobs.NewJobs(database, clock.System{}, settings.Mail.NewMailer()),
		Logger:   logger,
	}.Run(ctx)
}
