package httpapi

import (
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/batch"
	"adret/server/internal/store"
	"adret/server/internal/syncengine"
)

func (s *server) getBatchService() batch.Service {
	return batch.Service{Store: s.store, Clock: s.clock}
}

func (s *server) CloseBatch(c fiber.Ctx, id uuid.UUID) error {
	request, err := decodeBody[api.CloseBatchRequest](c)
	if err != nil {
		return err
	}
	if err := s.getBatchService().Close(c.Context(), getTenant(c), id, request); err != nil {
		return err
	}
	record, err := s.engine.GetRecord(c.Context(), getTenant(c), api.EntityNameBatch, id)
	if err != nil {
		return err
	}
	return sendRawJSON(c, record)
}

func (s *server) ExportBatch(c fiber.Ctx, id uuid.UUID, params api.ExportBatchParams) error {
	file, err := s.getBatchService().Export(c.Context(), getTenant(c), id, getExportFormat(params.Format))
	if err != nil {
		return err
	}
	return sendAttachment(c, file)
}

func (s *server) DownloadBatchExport(c fiber.Ctx, id uuid.UUID, params api.DownloadBatchExportParams) error {
	file, err := s.getBatchService().GetStoredExport(c.Context(), getTenant(c), id, getExportFormat(params.Format))
	if err != nil {
		return err
	}
	return sendAttachment(c, file)
}

func (s *server) DownloadBatchHistory(c fiber.Ctx, id uuid.UUID) error {
	file, err := s.getBatchService().RenderHistory(c.Context(), getTenant(c), id)
	if err != nil {
		return err
	}
	return sendAttachment(c, file)
}

func (s *server) RecordSettlement(c fiber.Ctx, batchID uuid.UUID) error {
	request, err := decodeBody[api.RecordSettlementRequest](c)
	if err != nil {
		return err
	}
	if request.ID == nil {
		request.ID = new(uuid.New())
	}
	record, err := s.engine.WriteRecord(c.Context(), getTenant(c), syncengine.Write{
		Entity: api.EntityNameSettlement, Action: api.MutationActionCreate, ID: *request.ID,
		Fields: syncengine.Fields{
			"batchId": batchID.String(), "amount": request.Amount, "paidAt": request.PaidAt.String(), "reference": request.Reference,
		},
	})
	if err != nil {
		return err
	}
	return sendRawJSON(c.Status(fiber.StatusCreated), record)
}

func getExportFormat(format *api.ExportFormat) api.ExportFormat {
	if format == nil {
		return api.ExportFormatXML
	}
	return *format
}

func sendAttachment(c fiber.Ctx, file *store.StoredFile) error {
	c.Attachment(file.Name)
	c.Set(fiber.HeaderContentType, file.ContentType)
	return c.Send(file.Content)
}
