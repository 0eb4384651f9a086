package main

import (
	"context"
	"fmt"
	"log/slog"

	"adret/server/internal/config"
	"adret/server/internal/store"
)

func runMigrate(ctx context.Context, logger *slog.Logger) error {
	settings, err := config.Load[config.Database]()
	if err != nil {
		return err
	}
	database, err := openStore(ctx, settings)
	if err != nil {
		return err
	}
	defer database.Close()
	if err := database.Migrate(ctx); err != nil {
		return err
	}
	logger.Info("database migrated")
	return nil
}

// openMigratedStore refuses a database whose schema is older than this binary.
func openMigratedStore(ctx context.Context, settings config.Database) (*store.Store, error) {
	database, err := openStore(ctx, settings)
	if err != nil {
		return nil, err
	}
	if err := database.RequireMigrated(ctx); err != nil {
		_ = database.Close()
		return nil, err
	}
	return database, nil
}

func openStore(ctx context.Context, settings config.Database) (*store.Store, error) {
	database, err := store.Open(ctx, settings.URL, settings.MaxConnections)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL: %w", err)
	}
	return database, nil
}
