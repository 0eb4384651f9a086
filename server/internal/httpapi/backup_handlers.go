package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"adret/server/api"
	"adret/server/internal/backup"
	"adret/server/internal/store"
)

func (s *server) GetBackupStatus(c fiber.Ctx) error {
	err := s.store.WithTenantSnapshot(c.Context(), getTenant(c), func(tx *store.Tx) error {
		return tx.RequireRole(api.RoleAdmin)
	})
	if err != nil {
		return err
	}
	status, err := backup.ReadStatus(c.Context(), s.store, s.clock.Now())
	if err != nil {
		return err
	}
	return c.JSON(status)
}
