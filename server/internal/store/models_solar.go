package store

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"adret/server/internal/clock"
)

// Proposal is an immutable snapshot of a solar study. Only FileURI can be updated.
type Proposal struct {
	Record
	ProjectID    uuid.UUID
	SimulationID uuid.UUID
	InputsHash   string
	KWp          float64 `gorm:"column:kwp"`
	AnnualKWh    float64 `gorm:"column:annual_kwh"`
	SystemCost   *decimal.Decimal
	Version      *int
	ValidUntil   *clock.Date
	CreatedBy    *string
	FileURI      *string
	HTML         *string
}
