package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/requestid"
)

// logRequests writes one entry per request. It logs the route's pattern and identifiers, and never
// a URL, a body or the message of a 4xx error, since those can hold client data.
func logRequests(logger *slog.Logger) fiber.Handler {
	return func(c fiber.Ctx) error {
		startedAt := time.Now()
		handlerError := c.Next()

		level, status := slog.LevelInfo, c.Response().StatusCode()
		attributes := []any{"requestId", requestid.FromContext(c), "method", c.Method(), "route", c.Route().Path}
		if identity, isAuthenticated := findIdentity(c); isAuthenticated {
			attributes = append(attributes, "userId", identity.UserID, "orgId", identity.OrgID)
		}
		if handlerError != nil {
			codedError := toCodedError(handlerError)
			status = codedError.Status
			attributes = append(attributes, "code", codedError.Code)
			if status >= http.StatusInternalServerError {
				level = slog.LevelError
				attributes = append(attributes, "error", handlerError.Error())
			}
		}
		attributes = append(attributes, "status", status, "durationMs", time.Since(startedAt).Milliseconds())
		logger.Log(context.Background(), level, "request", attributes...)
		return handlerError
	}
}

func recoverFromPanics(c fiber.Ctx) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	return c.Next()
}

// setDefaultHeaders keeps tokens and records out of HTTP caches, which sign-out does not clear.
func setDefaultHeaders(c fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}

// applyHandlerTimeout bounds c.Context(), which a client's disconnection does not cancel.
func applyHandlerTimeout(c fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(context.Background(), getHandlerTimeout(c))
	defer cancel()
	c.SetContext(ctx)
	return c.Next()
}

func getHandlerTimeout(c fiber.Ctx) time.Duration {
	if c.Method() == fiber.MethodPost && c.Path() == "/sync" {
		return pushTimeout
	}
	return handlerTimeout
}
