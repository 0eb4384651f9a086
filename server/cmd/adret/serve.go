package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"

	"adret/server/internal/auth"
	"adret/server/internal/clock"
	"adret/server/internal/config"
	"adret/server/internal/httpapi"
	"adret/server/internal/release"
)

func runServe(ctx context.Context, logger *slog.Logger) error {
	settings, err := config.Load[config.Server]()
	if err != nil {
		return err
	}
	associatedApps := settings.GetAssociatedApps()
	passkeyVerifier, err := auth.NewPasskeyVerifier(associatedApps.NewRelyingParty(settings.PublicDomain))
	if err != nil {
		return err
	}
	database, err := openMigratedStore(ctx, settings.Database)
	if err != nil {
		return err
	}
	defer database.Close()
	if err := release.ApplyReferenceData(ctx, database, clock.Today(clock.System{})); err != nil {
		return err
	}

	app := httpapi.NewApp(logger, settings.TrustedProxies)
	err = httpapi.RegisterRoutes(ctx, app, httpapi.Dependencies{
		Store:           database,
		Clock:           clock.System{},
		Logger:          logger,
		Mailer:          settings.Mail.NewMailer(),
		PasskeyVerifier: passkeyVerifier,
		AssociatedApps:  associatedApps,
		AuthSettings: auth.Settings{
			Secret:              []byte(settings.AuthSecret),
			AccessTokenLifetime: auth.DefaultAccessTokenLifetime,
			AddressRequestLimit: auth.DefaultAddressRequestLimit,
		},
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("LISTEN_ADDRESS: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	config.ApplyDefaultMemoryLimit()
	return httpapi.Serve(ctx, app, listener)
}
