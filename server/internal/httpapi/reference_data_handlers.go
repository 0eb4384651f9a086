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
	// The ETag is weak, because the compressed and the plain body share it.
	c.Set(fiber.HeaderETag, "W/"+etag)
	if params.IfNoneMatch != nil && strings.Contains(*params.IfNoneMatch, etag) {
		return c.Status(fiber.StatusNotModified).Send(nil)
	}
	return sendCompressedJSON(c, bundle.JSON)
}
