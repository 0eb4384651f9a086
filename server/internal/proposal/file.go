package proposal

import (
	"bytes"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/store"
)

// PDFContentType is the media type of a proposal's file.
const PDFContentType = "application/pdf"

const pdfFileName = "proposal.pdf"

// SavePDF stores the printed file of a version. A version is immutable, so the first file is kept.
func SavePDF(tx *store.Tx, proposalID uuid.UUID, content []byte) error {
	if err := tx.RequireRole(api.RoleEditor); err != nil {
		return err
	}
	if !bytes.HasPrefix(content, []byte("%PDF-")) || !bytes.Contains(content, []byte("%%EOF")) {
		return apperror.Invalid("body", apperror.FieldInvalid, "the body is not a complete PDF file")
	}
	var stored store.Proposal
	if err := tx.Select("file_uri").Take(&stored, "id = ?", proposalID).Error; errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.NotFound("proposal %s does not exist", proposalID)
	} else if err != nil {
		return fmt.Errorf("read proposal %s: %w", proposalID, err)
	}
	if stored.FileURI != nil {
		return nil
	}
	file := store.StoredFile{ProposalID: &proposalID, Name: pdfFileName, ContentType: PDFContentType, Content: content}
	if err := tx.Create(&file).Error; err != nil {
		return fmt.Errorf("store the file of proposal %s: %w", proposalID, err)
	}
	return tx.Model(&store.Proposal{}).Where("id = ?", proposalID).
		UpdateColumn("file_uri", fmt.Sprintf("/proposals/%s/file", proposalID)).Error
}

// ReadPDF returns the file that a device uploaded for a version.
func ReadPDF(tx *store.Tx, proposalID uuid.UUID) ([]byte, error) {
	var file store.StoredFile
	if err := tx.Take(&file, "proposal_id = ?", proposalID).Error; errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.NotFound("proposal %s has no file", proposalID)
	} else if err != nil {
		return nil, fmt.Errorf("read the file of proposal %s: %w", proposalID, err)
	}
	return file.Content, nil
}
