package store

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"adret/server/api"
	"adret/server/internal/clock"
)

// ObligatedParty is a buyer of certificates.
type ObligatedParty struct {
	Record
	Name                  string
	Siren                 string
	RegistryAccountID     string
	PricePerMWhc          decimal.Decimal  `gorm:"column:price_per_mwhc"`
	PrecarityPricePerMWhc *decimal.Decimal `gorm:"column:precarity_price_per_mwhc"`
	IncentivePricePerMWhc *decimal.Decimal `gorm:"column:incentive_price_per_mwhc"`
}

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

// Settlement is a payment on a batch that is not open.
type Settlement struct {
	Record
	BatchID    uuid.UUID
	Amount     decimal.Decimal
	PaidAt     clock.Date
	Reference  string
	VoidReason *string
	VoidedAt   *time.Time
}
