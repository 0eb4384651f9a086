package testdatabase

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"adret/server/api"
	"adret/server/internal/clock"
	"adret/server/internal/store"
)

// ObligatedParty is a buyer of certificates.
type ObligatedParty struct {
	store.Record
	Name                  string
	Siren                 string
	RegistryAccountID     string
	PricePerMWhc          decimal.Decimal  `gorm:"column:price_per_mwhc"`
	PrecarityPricePerMWhc *decimal.Decimal `gorm:"column:precarity_price_per_mwhc"`
	IncentivePricePerMWhc *decimal.Decimal `gorm:"column:incentive_price_per_mwhc"`
}

// Settlement is a payment on a batch that is not open.
type Settlement struct {
	store.Record
	BatchID    uuid.UUID
	Amount     decimal.Decimal
	PaidAt     clock.Date
	Reference  string
	VoidReason *string
	VoidedAt   *time.Time
}

// ReferenceOverride is an organisation's replacement for one row of a bundled table.
type ReferenceOverride struct {
	store.Record
	TableName api.ReferenceTableName
	RowKey    string
	Value     store.JSON
}

// NewProject returns an unsaved project: a very modest household's house in Lyon.
func NewProject() *store.Project {
	return &store.Project{
		Record: store.Record{ID: uuid.New()}, ClientName: "Martin", Address: "12 rue Garibaldi",
		Postcode: "69003", Departement: "69", ClimateZone: api.ClimateZoneH1,
		IncomeBracket: api.IncomeBracketVeryModest, HouseholdSize: 3, IsMainResidence: true,
	}
}

// NewOperation returns an unsaved draft operation of a project.
func NewOperation(projectID uuid.UUID) *store.Operation {
	return &store.Operation{Record: store.Record{ID: uuid.New()}, ProjectID: projectID, SheetCode: "BAR-EN-101"}
}

// NewObligatedParty returns an unsaved party that pays 8 euros per MWh cumac.
func NewObligatedParty() *ObligatedParty {
	return &ObligatedParty{
		Record: store.Record{ID: uuid.New()}, Name: "Énergie du Sud", Siren: "552081317",
		RegistryAccountID: "0042OB", PricePerMWhc: decimal.NewFromInt(8),
	}
}

// NewBatch returns an unsaved open batch of a party.
func NewBatch(obligatedPartyID uuid.UUID) *store.Batch {
	return &store.Batch{Record: store.Record{ID: uuid.New()}, ObligatedPartyID: obligatedPartyID}
}

// MarkBatchClosed sets only the columns that make the database freeze a batch.
func MarkBatchClosed(tx *store.Tx, batchID uuid.UUID) error {
	return tx.Model(&store.Batch{}).Where("id = ?", batchID).
		Updates(map[string]any{"status": api.BatchStatusClosed, "closed_at": time.Now()}).Error
}
