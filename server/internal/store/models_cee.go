package store

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"adret/server/api"
	"adret/server/internal/clock"
)

// Project is a client and a dwelling.
type Project struct {
	Record
	ClientName       string
	ClientFirstName  *string
	Address          string
	Postcode         string
	City             *string
	Departement      string
	ClimateZone      api.ClimateZone
	Phone            *string
	Email            *string
	IncomeBracket    api.IncomeBracket
	HouseholdSize    int
	ReferenceIncome  *decimal.Decimal
	HousingType      api.HousingType `gorm:"default:house"`
	ConstructionYear *int
	IsMainResidence  bool
	Status           api.ProjectStatus `gorm:"default:lead"`
}

// Contractor is a firm that performs works.
type Contractor struct {
	Record
	Name           string
	Siren          string
	Siret          *string
	Qualifications JSON `gorm:"default:(-)"`
}

// Operation is one renovation measure under one sheet.
type Operation struct {
	Record
	ProjectID            uuid.UUID
	Reference            *string `gorm:"default:(-)"`
	SheetCode            string
	SheetID              *uuid.UUID
	SheetVersion         *string
	Params               JSON `gorm:"default:(-)"`
	ContractorID         *uuid.UUID
	ObligatedPartyID     *uuid.UUID
	VisitedAt            *clock.Date
	IncentiveOfferedAt   *clock.Date
	SignedAt             *clock.Date
	WorksStartedAt       *clock.Date
	CompletedAt          *clock.Date
	FiledAt              *clock.Date
	CostAmount           *decimal.Decimal
	IncentiveAmount      *decimal.Decimal
	GrantAmount          *decimal.Decimal
	BaseCumac            *decimal.Decimal
	PrecarityFactor      *decimal.Decimal
	FinalCumac           *decimal.Decimal
	BonusCode            *string
	CertificateClass     api.CertificateClass `gorm:"default:standard"`
	Eligibility          JSON                 `gorm:"default:(-)"`
	Warnings             JSON                 `gorm:"default:(-)"`
	AcknowledgedWarnings JSON                 `gorm:"default:(-)"`
	IsEligible           bool
	Status               api.OperationStatus `gorm:"default:draft"`
	BatchID              *uuid.UUID
	IsRejected           bool
	RejectionReason      *string
	ResubmittedFromID    *uuid.UUID
	Snapshot             JSON
}
