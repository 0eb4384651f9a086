package httpapi

import (
	"strings"

	"github.com/gofiber/fiber/v3"

	"adret/server/api"
	"adret/server/internal/referencedata"
)

func (s *server) GetReferenceData(c fiber.Ctx, params api.GetReferenceDataParams) error {
	if err := s.store.RequireMember(c.Context(), getTenant(c), api.RoleViewer); err != nil {
		return err
	}
	bundle := referencedata.GetBundle()
	etag := `"` + bundle.Checksum + `"`
	c.Set(fiber.HeaderETag, etag)
	// A proxy that compresses the body prefixes the ETag with W/.
	if params.IfNoneMatch != nil && strings.Contains(*params.IfNoneMatch, etag) {
		return c.Status(fiber.StatusNotModified).Send(nil)
	}
	c.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSON)
	return c.Send(bundle.JSON)
}
