// Command dev runs the API with stand-ins for mail and passkeys, and with routes that sign anyone
// in. It is for development and tests only.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"math"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"adret/server/internal/auth"
	"adret/server/internal/clock"
	"adret/server/internal/config"
	"adret/server/internal/httpapi"
	"adret/server/internal/jobs"
	"adret/server/internal/release"
	"adret/server/internal/store"
)

// fixedSecret lets two instances accept each other's tokens. It is too short for "adret serve".
const fixedSecret = "adret-development-secret"

type settings struct {
	config.Database
	AccessTokenLifetime time.Duration `env:"ACCESS_TOKEN_LIFETIME" envDefault:"15m"`
	RedisURL            string        `env:"REDIS_URL"`
}

func main() {
	listenAddress := flag.String("listen", "127.0.0.1:8080", "address to listen on")
	hasDemo := flag.Bool("demo", false, "create the demo organisation and its logins if they are missing")
	flag.Parse()
	if err := runServer(*listenAddress, *hasDemo); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(listenAddress string, hasDemo bool) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	environment, err := config.Load[settings]()
	if err != nil {
		return err
	}
	database, err := store.Open(ctx, environment.URL, environment.MaxConnections)
	if err != nil {
		return err
	}
	defer database.Close()
	if err := database.Migrate(ctx); err != nil {
		return err
	}
	if err := release.ApplyReferenceData(ctx, database, clock.Today(clock.System{})); err != nil {
		return err
	}

	passkeyVerifier, err := newFixedPasskeyVerifier(database)
	if err != nil {
		return err
	}
	mailer := NewConsoleMailer(os.Stdout)
	dependencies := httpapi.Dependencies{
		Store:           database,
		Clock:           clock.System{},
		Logger:          slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Mailer:          mailer,
		PasskeyVerifier: passkeyVerifier,
		AuthSettings: auth.Settings{
			Secret:              []byte(fixedSecret),
			AccessTokenLifetime: environment.AccessTokenLifetime,
			AddressRequestLimit: math.MaxInt32,
		},
	}
	accounts := accountFactory{store: database, auth: dependencies.NewAuthService()}
	if hasDemo {
		if err := accounts.createDemoOrganisation(ctx); err != nil {
			return err
		}
	}

	if environment.RedisURL != "" {
		go runWorker(ctx, environment.RedisURL, dependencies)
	}

	app := httpapi.NewApp(dependencies.Logger, nil)
	registerDevRoutes(app, accounts, mailer)
	if err := httpapi.RegisterRoutes(ctx, app, dependencies); err != nil {
		return err
	}
	listener, err := net.Listen("tcp", listenAddress)
	if err != nil {
		return err
	}
	config.ApplyDefaultMemoryLimit()
	return httpapi.Serve(ctx, app, listener)
}

// runWorker runs the background jobs in this process, so that their mail reaches the console.
func runWorker(ctx context.Context, redisURL string, dependencies httpapi.Dependencies) {
	worker := jobs.Worker{
		RedisURL: redisURL,
		Queue:    jobs.DefaultQueue,
		Jobs:     jobs.NewJobs(dependencies.Store, dependencies.Clock, dependencies.Mailer),
		Logger:   dependencies.Logger,
	}
	if err := worker.Run(ctx); err != nil {
		dependencies.Logger.Error("worker stopped", "error", err)
	}
}
