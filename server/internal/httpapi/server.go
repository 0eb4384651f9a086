package httpapi

import (
	"context"
	"log/slog"

	"github.com/gofiber/fiber/v3"

	"adret/server/api"
	"adret/server/internal/auth"
	"adret/server/internal/clock"
	"adret/server/internal/mail"
	"adret/server/internal/store"
)

// Dependencies is what an entry point hands to the handlers.
type Dependencies struct {
	Store           *store.Store
	Clock           clock.Clock
	Logger          *slog.Logger
	Mailer          mail.Mailer
	PasskeyVerifier auth.PasskeyVerifier
	AuthSettings    auth.Settings
	AssociatedApps  auth.AssociatedApps
}

// server implements api.ServerInterface.
type server struct {
	syncServices
	store          *store.Store
	clock          clock.Clock
	logger         *slog.Logger
	mailer         mail.Mailer
	auth           *auth.Service
	associatedApps auth.AssociatedApps
}

// RegisterRoutes adds every route of the contract to router. Background work stops when ctx is done.
func RegisterRoutes(ctx context.Context, router fiber.Router, dependencies Dependencies) error {
	s := &server{
		store:          dependencies.Store,
		clock:          dependencies.Clock,
		logger:         dependencies.Logger,
		mailer:         dependencies.Mailer,
		auth:           dependencies.NewAuthService(),
		associatedApps: dependencies.AssociatedApps,
	}
	if err := s.registerGuards(router); err != nil {
		return err
	}
	api.RegisterHandlers(router, s)
	return s.startSyncServices(ctx, router)
}

// NewAuthService returns the sign-in service that the routes use.
func (d Dependencies) NewAuthService() *auth.Service {
	return &auth.Service{Store: d.Store, Clock: d.Clock, Mailer: d.Mailer, PasskeyVerifier: d.PasskeyVerifier, Settings: d.AuthSettings}
}
