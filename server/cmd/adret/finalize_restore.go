package main

import (
	"context"
	"log/slog"

	"adret/server/internal/backup"
	"adret/server/internal/config"
)

func runFinalizeRestore(ctx context.Context, logger *slog.Logger) error {
	settings, err := config.Load[config.Database]()
	if err != nil {
		return err
	}
	database, err := openMigratedStore(ctx, settings)
	if err != nil {
		return err
	}
	defer database.Close()
	if err := backup.FinalizeRestore(ctx, database); err != nil {
		return err
	}
	logger.Info("restore finalized: the sync epoch is new and every session is revoked")
	return nil
}
