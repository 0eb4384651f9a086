package batch

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/batch/export"
	"adret/server/internal/store"
)

const xlsxContentType = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

var exportFormats = map[api.ExportFormat]struct {
	contentType string
	write       func(io.Writer, export.Document) error
}{
	api.ExportFormatXML:  {"application/xml", export.WriteRegistryXML},
	api.ExportFormatXlsx: {xlsxContentType, export.WriteAnnexTable},
}

// Export returns the file of a closed batch. The first call for a format stores the file, and the
// first call of all marks the batch exported.
func (s Service) Export(ctx context.Context, tenant store.Tenant, batchID uuid.UUID, format api.ExportFormat) (*store.StoredFile, error) {
	// A closed batch cannot change, so its file is rendered without the organisation's write lock.
	var file *store.StoredFile
	err := s.Store.WithTenantSnapshot(ctx, tenant, func(tx *store.Tx) (err error) {
		if err := tx.RequireRole(api.RoleEditor); err != nil {
			return err
		}
		file, err = findOrRenderExport(tx, batchID, format)
		return err
	})
	if err != nil || file.ID != uuid.Nil {
		return file, err
	}
	err = s.Store.WithTenantTransaction(ctx, tenant, func(tx *store.Tx) error {
		concurrentFile, err := findStoredFile(tx, batchID, file.Name)
		if err != nil || concurrentFile != nil {
			file = concurrentFile
			return err
		}
		return s.storeExport(tx, file, format)
	})
	return file, err
}

// GetStoredExport returns a file that Export has stored. It writes nothing, so viewers may call it.
func (s Service) GetStoredExport(ctx context.Context, tenant store.Tenant, batchID uuid.UUID, format api.ExportFormat) (file *store.StoredFile, err error) {
	err = s.Store.WithTenantSnapshot(ctx, tenant, func(tx *store.Tx) error {
		batch, err := Get(tx, batchID)
		if err != nil {
			return err
		}
		if file, err = findStoredFile(tx, batchID, getExportName(batch, format)); err != nil || file != nil {
			return err
		}
		return apperror.New(http.StatusConflict, api.ErrorCodeBatchNotExported, "batch %s has no %s export", batchID, format)
	})
	return file, err
}

// findOrRenderExport returns a file with a zero ID when it is not stored yet.
func findOrRenderExport(tx *store.Tx, batchID uuid.UUID, format api.ExportFormat) (*store.StoredFile, error) {
	batch, err := GetClosed(tx, batchID)
	if err != nil {
		return nil, err
	}
	name := getExportName(batch, format)
	if file, err := findStoredFile(tx, batchID, name); err != nil || file != nil {
		return file, err
	}
	document, err := loadDocument(tx, batch)
	if err != nil {
		return nil, err
	}
	var content bytes.Buffer
	if err := exportFormats[format].write(&content, document); err != nil {
		return nil, err
	}
	return &store.StoredFile{BatchID: &batchID, Name: name, ContentType: exportFormats[format].contentType, Content: content.Bytes()}, nil
}

func (s Service) storeExport(tx *store.Tx, file *store.StoredFile, format api.ExportFormat) error {
	batchID := *file.BatchID
	if err := tx.Create(file).Error; err != nil {
		return fmt.Errorf("store %s: %w", file.Name, err)
	}
	columns := map[string]any{"exported_at": gorm.Expr("coalesce(exported_at, ?)", s.Clock.Now())}
	if format == api.ExportFormatXML {
		columns["xml_file_uri"] = fmt.Sprintf("/batches/%s/export", batchID)
	}
	if err := tx.Model(&store.Batch{}).Where("id = ?", batchID).Updates(columns).Error; err != nil {
		return fmt.Errorf("mark batch %s exported: %w", batchID, err)
	}
	return RefreshStatuses(tx, nil, []uuid.UUID{batchID})
}

// findStoredFile returns nil when the batch has no file of that name.
func findStoredFile(tx *store.Tx, batchID uuid.UUID, name string) (*store.StoredFile, error) {
	var files []*store.StoredFile
	if err := tx.Find(&files, "batch_id = ? AND name = ?", batchID, name).Error; err != nil || len(files) == 0 {
		return nil, err
	}
	return files[0], nil
}

func getExportName(batch *store.Batch, format api.ExportFormat) string {
	return fmt.Sprintf("%s.%s", *batch.Reference, format)
}
