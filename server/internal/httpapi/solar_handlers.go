package httpapi

import (
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/loadcurve"
	"adret/server/internal/proposal"
	"adret/server/internal/referencedata"
	"adret/server/internal/store"
)

// loadCurveQueue belongs to the process, whose memory it bounds.
var loadCurveQueue = loadcurve.NewQueue()

func (s *server) UploadProposalFile(c fiber.Ctx, id uuid.UUID) error {
	defer releaseUpload(c)
	err := s.store.WithTenantTransaction(c.Context(), getTenant(c), func(tx *store.Tx) error {
		return proposal.SavePDF(tx, id, c.Request().Body())
	})
	if err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (s *server) DownloadProposalFile(c fiber.Ctx, id uuid.UUID) error {
	var content []byte
	err := s.store.WithTenantSnapshot(c.Context(), getTenant(c), func(tx *store.Tx) (err error) {
		content, err = proposal.ReadPDF(tx, id)
		return err
	})
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderContentType, proposal.PDFContentType)
	c.Set(fiber.HeaderContentDisposition, "attachment")
	return c.Send(content)
}

func (s *server) SummariseLoadCurve(c fiber.Ctx) error {
	defer releaseUpload(c)
	if err := s.store.RequireMember(c.Context(), getTenant(c), api.RoleEditor); err != nil {
		return err
	}
	return loadCurveQueue.Run(c.Context(), len(c.Request().Body()), func() error { return sendLoadCurveSummary(c) })
}

// releaseUpload frees the request's copy of an upload, which fasthttp would keep for reuse.
func releaseUpload(c fiber.Ctx) {
	c.Request().ReleaseBody(0)
}

func sendLoadCurveSummary(c fiber.Ctx) error {
	files, err := readFormFiles(c, "files")
	if err != nil {
		return err
	}
	releaseUpload(c)

	readings, err := loadcurve.ReadFiles(files)
	if err != nil {
		return err
	}
	summary, err := loadcurve.Summarise(readings, referencedata.GetBundle().Data.Solar.ConsumptionProfile)
	if err != nil {
		return err
	}
	return c.JSON(summary)
}
