package store

import (
	"context"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"adret/server/migrations"
)

const (
	migrationLockRetrySeconds = 1
	migrationLockRetryCount   = 600
)

// Migrate applies the pending migrations. Concurrent calls on one database run one after another.
func (s *Store) Migrate(ctx context.Context) error {
	provider, err := s.newMigrationProvider()
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// RequireMigrated returns an error if a migration is pending.
func (s *Store) RequireMigrated(ctx context.Context) error {
	provider, err := s.newMigrationProvider()
	if err != nil {
		return err
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read the migration state: %w", err)
	}
	if hasPending {
		return errors.New(`the database has pending migrations: run "adret migrate"`)
	}
	return nil
}

func (s *Store) newMigrationProvider() (*goose.Provider, error) {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockRetrySeconds, migrationLockRetryCount))
	if err != nil {
		return nil, fmt.Errorf("create the migration lock: %w", err)
	}
	// Branches can land in another order than their migrations' timestamps.
	return goose.NewProvider(goose.DialectPostgres, s.pool, migrations.Files,
		goose.WithSessionLocker(locker), goose.WithAllowOutofOrder(true))
}
