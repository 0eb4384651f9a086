package store

import (
	"time"

	"github.com/google/uuid"
)

// StoredFile is an immutable file of exactly one proposal or batch, where its Name is unique.
type StoredFile struct {
	ID          uuid.UUID `gorm:"primaryKey;default:gen_random_uuid()"`
	OrgID       uuid.UUID `gorm:"default:current_org_id()"`
	ProposalID  *uuid.UUID
	BatchID     *uuid.UUID
	Name        string
	ContentType string
	Content     []byte
	CreatedAt   time.Time
}
