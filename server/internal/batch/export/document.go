// Package export renders a closed batch as the registry XML or the annex 6 table, and its history
// as a workbook. It does no I/O.
package export

import (
	"time"

	"github.com/shopspring/decimal"

	"adret/server/api"
)

// Document is the frozen content of a closed batch. It holds nothing that can change after closure,
// so the files do not depend on when they are rendered.
type Document struct {
	Reference      string
	ClosedAt       time.Time
	Party          api.PartySnapshot
	TotalCumac     decimal.Decimal
	StandardCumac  decimal.Decimal
	PrecarityCumac decimal.Decimal
	Operations     []Operation
}

// Operation is one operation of a Document.
type Operation struct {
	Reference        string
	SheetCode        string
	SheetVersion     string
	Parameters       map[string]string
	SignedAt         time.Time
	CompletedAt      time.Time
	FinalCumac       decimal.Decimal
	CertificateClass api.CertificateClass
	BonusCode        string
	CostAmount       decimal.NullDecimal
	IncentiveAmount  decimal.NullDecimal
	GrantAmount      decimal.NullDecimal
	Snapshot         api.OperationSnapshot
}

// getClassCumac returns the operation's volume if it is of the given class, and zero otherwise.
func (operation Operation) getClassCumac(class api.CertificateClass) decimal.Decimal {
	if operation.CertificateClass != class {
		return decimal.Zero
	}
	return operation.FinalCumac
}

// getIncentiveKind returns the registry's code for the "rôle actif et incitatif".
func (operation Operation) getIncentiveKind() string {
	if !operation.IncentiveAmount.Valid {
		return ""
	}
	return "PRIME"
}
