// Package store opens the PostgreSQL database and runs transactions on behalf of a tenant.
package store

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	connectTimeout        = 5 * time.Second
	connectionIdleTimeout = 5 * time.Minute
)

// Store is a pool of connections to the database.
type Store struct {
	database *gorm.DB
	pool     *sql.DB
	config   *pgx.ConnConfig
}

// Open connects to the database at databaseURL with at most maxConnections pooled connections.
func Open(ctx context.Context, databaseURL string, maxConnections int) (*Store, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		// The parser's error quotes the URL, which can hold a password.
		return nil, errors.New("the database URL is not a valid PostgreSQL connection string")
	}
	if config.ConnectTimeout == 0 {
		config.ConnectTimeout = connectTimeout
	}
	// PostgreSQL renders the timestamps of pulled records in the session's time zone.
	config.RuntimeParams["timezone"] = "UTC"
	// Compiling a query takes longer than any query of this server runs.
	config.RuntimeParams["jit"] = "off"

	pool := stdlib.OpenDB(*config)
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(connectionIdleTimeout)

	database, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's log would hold client data. Callers log the errors that they receive.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
	if err == nil {
		err = pool.PingContext(ctx)
	}
	if err != nil {
		_ = pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return &Store{database: database, pool: pool, config: config}, nil
}

// AsOwner returns a session of the schema owner, which bypasses row-level security. It is for
// tables that belong to no organisation, such as users.
func (s *Store) AsOwner(ctx context.Context) *gorm.DB {
	return s.database.WithContext(ctx)
}

// Ping reports whether the database answers.
func (s *Store) Ping(ctx context.Context) error {
	return TranslateError(s.pool.PingContext(ctx))
}

// Close closes every pooled connection.
func (s *Store) Close() error {
	return s.pool.Close()
}
