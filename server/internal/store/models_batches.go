package store

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"adret/server/api"
	"adret/server/internal/clock"
)

// Batch is a set of operations delivered together to one obligated party.
type Batch struct {
	Record
	ObligatedPartyID  uuid.UUID
	Reference         *string `gorm:"default:(-)"`
	Name              *string
	Status            api.BatchStatus `gorm:"default:open"`
	ClosedAt          *time.Time
	ClosedBy          *string
	ExportedAt        *time.Time
	ValidatedAt       *clock.Date
	RegistryReference *string
	OperationCount    int
	TotalCumac        decimal.Decimal
	StandardCumac     decimal.Decimal
	PrecarityCumac    decimal.Decimal
	RejectedCumac     decimal.Decimal
	ExpectedAmount    decimal.Decimal
	SettledAmount     decimal.Decimal
	XMLFileURI        *string `gorm:"column:xml_file_uri"`
	PartySnapshot     JSON
}
