package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gofiber/fiber/v3"

	"adret/server/api"
	"adret/server/internal/apperror"
)

const readinessTimeout = 2 * time.Second

func (s *server) GetHealth(c fiber.Ctx) error {
	return c.JSON(api.Health{Status: api.HealthStatusOk})
}

func (s *server) GetReadiness(c fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.Context(), readinessTimeout)
	defer cancel()
	if err := s.store.Ping(ctx); err != nil {
		return apperror.New(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable, "the database is unavailable").WithCause(err)
	}
	return s.GetHealth(c)
}
