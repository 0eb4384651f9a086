// Package apitest runs the real routes on a loopback port for tests, and checks every response
// against the contract.
package apitest

import (
	"crypto/rand"
	"log/slog"
	"math"
	"net"
	"testing"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/auth"
	"adret/server/internal/clock/clocktest"
	"adret/server/internal/httpapi"
	"adret/server/internal/mail/mailtest"
	"adret/server/internal/store"
	"adret/server/internal/testdatabase"
)

// PasskeyDomain is the relying party ID of the test server.
const PasskeyDomain = "adret.example"

// Server is a running API. Its clock is stopped at the start of the test.
type Server struct {
	URL    string
	App    *fiber.App
	Store  *store.Store
	Clock  *clocktest.Manual
	Mailer *mailtest.Recorder
	Auth   *auth.Service
	t      testing.TB
}

// Start serves the package's test database until the end of the test. Each option can replace
// dependencies. Errors with a 5xx status are written to the test's log.
func Start(t testing.TB, options ...func(*httpapi.Dependencies)) *Server {
	t.Helper()
	mailer := &mailtest.Recorder{}
	dependencies := httpapi.Dependencies{
		Store:        testdatabase.Open(t),
		Clock:        clocktest.NewManual(time.Now().Truncate(time.Second)),
		Logger:       slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
		Mailer:       mailer,
		AuthSettings: auth.Settings{Secret: []byte(rand.Text()), AccessTokenLifetime: auth.DefaultAccessTokenLifetime, AddressRequestLimit: math.MaxInt32},
	}
	for _, option := range options {
		option(&dependencies)
	}
	var err error
	dependencies.PasskeyVerifier, err = auth.NewPasskeyVerifier(dependencies.AssociatedApps.NewRelyingParty(PasskeyDomain))
	require.NoError(t, err)
	manualClock, isManual := dependencies.Clock.(*clocktest.Manual)
	require.True(t, isManual, "the clock must be a *clocktest.Manual")

	app := httpapi.NewApp(dependencies.Logger, []string{"127.0.0.1"})
	require.NoError(t, httpapi.RegisterRoutes(t.Context(), app, dependencies))
	return &Server{
		URL:    serveOnLoopback(t, app),
		App:    app,
		Store:  dependencies.Store,
		Clock:  manualClock,
		Mailer: mailer,
		Auth:   dependencies.NewAuthService(),
		t:      t,
	}
}

// CreateOrganisation creates an organisation, and returns a client of its admin.
func (s *Server) CreateOrganisation() *Client {
	s.t.Helper()
	return s.NewClient(testdatabase.CreateOrganisation(s.t, s.Store))
}

// CreateMember creates a member of an organisation, and returns their client.
func (s *Server) CreateMember(orgID uuid.UUID, role api.Role) *Client {
	s.t.Helper()
	return s.NewClient(testdatabase.CreateMember(s.t, s.Store, orgID, role))
}

// NewClient returns a client of tenant whose access token is valid whatever the clock says.
func (s *Server) NewClient(tenant store.Tenant) *Client {
	return &Client{Tenant: tenant, Server: s}
}

// NewAnonymousClient returns a client that sends no access token.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{Server: s}
}

func serveOnLoopback(t testing.TB, app *fiber.App) (url string) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	serveResult := make(chan error, 1)
	go func() { serveResult <- httpapi.Serve(t.Context(), app, listener) }()
	t.Cleanup(func() { require.NoError(t, <-serveResult) })
	return "http://" + listener.Addr().String()
}
