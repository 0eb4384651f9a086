package httpapi

import (
	"context"
	"time"

	"github.com/gofiber/fiber/v3"

	"adret/server/api"
)

const readinessTimeout = 2 * time.Second

func (s *server) GetHealth(c fiber.Ctx) error {
	return c.JSON(api.Health{Status: api.HealthStatusOk})
}

func (s *server) GetReadiness(c fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.Context(), readinessTimeout)
	defer cancel()
	if err := s.store.Ping(ctx); err != nil {
		return err
	}
	return s.GetHealth(c)
}
