// Package httpapi serves the routes of api/openapi.yaml. Each handler is a method of server.
package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/requestid"
)

const (
	// The read and write timeouts leave time for a 10 MB file on a slow mobile network.
	readTimeout     = 2 * time.Minute
	writeTimeout    = 2 * time.Minute
	idleTimeout     = 2 * time.Minute
	handlerTimeout  = 25 * time.Second
	shutdownTimeout = handlerTimeout + 3*time.Second
	// One edit to a sheet can re-evaluate every open operation. If it could not finish, it would
	// block its device's queue for good.
	pushTimeout   = 110 * time.Second
	maxHeaderSize = 8 << 10
)

// NewApp returns an app with the limits and middleware that every route shares. X-Forwarded-For
// is read only from trustedProxies, which are IP addresses or CIDR ranges.
func NewApp(logger *slog.Logger, trustedProxies []string) *fiber.App {
	app := fiber.New(fiber.Config{
		Immutable:                    true,
		BodyLimit:                    maxUploadBodySize,
		ReadBufferSize:               maxHeaderSize,
		ReadTimeout:                  readTimeout,
		WriteTimeout:                 writeTimeout,
		IdleTimeout:                  idleTimeout,
		DisableHeadAutoRegister:      true,
		DisablePreParseMultipartForm: true,
		TrustProxy:                   true,
		TrustProxyConfig:             fiber.TrustProxyConfig{Proxies: trustedProxies},
		ProxyHeader:                  fiber.HeaderXForwardedFor,
		EnableIPValidation:           true,
		ErrorHandler:                 writeError,
	})
	app.Use(requestid.New(), logRequests(logger), recoverFromPanics, setDefaultHeaders, applyHandlerTimeout)
	return app
}

// Serve handles requests until ctx is done, then waits for the requests in progress.
func Serve(ctx context.Context, app *fiber.App, listener net.Listener) error {
	serveResult := make(chan error, 1)
	go func() { serveResult <- app.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	select {
	case err := <-serveResult:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	shutdownError := app.ShutdownWithTimeout(shutdownTimeout)
	// The shutdown misses the listener if it ran before the app started accepting connections.
	_ = listener.Close()
	return errors.Join(shutdownError, <-serveResult)
}
