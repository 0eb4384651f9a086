package export

import (
	"time"

	"github.com/shopspring/decimal"

	"adret/server/api"
)

// createDocument returns a fully filled precarity operation, then a standard one that has only
// the required values and text that a careless export would corrupt.
func createDocument() Document {
	heatPump := Operation{
		Reference: "OP-00001", SheetCode: "BAR-TH-171", SheetVersion: "A78-4",
		Parameters:       map[string]string{"heatedArea": "100", "etas": "130", "isApprovedModel": "true"},
		SignedAt:         time.Date(2026, time.December, 1, 0, 0, 0, 0, time.UTC),
		CompletedAt:      time.Date(2027, time.January, 4, 0, 0, 0, 0, time.UTC),
		FinalCumac:       decimal.NewFromInt(545400),
		CertificateClass: api.CertificateClassPrecarity,
		BonusCode:        "CDP",
		CostAmount:       decimal.NewNullDecimal(decimal.RequireFromString("14500.5")),
		IncentiveAmount:  decimal.NewNullDecimal(decimal.NewFromInt(5000)),
		GrantAmount:      decimal.NewNullDecimal(decimal.Zero),
		Snapshot: api.OperationSnapshot{
			ClientName: "Lefèvre-Müller", ClientFirstName: "Éric",
			Address: "12 rue des Tilleuls", Postcode: "01000", City: "Bourg-en-Bresse",
			Phone: "0612345678", Email: "eric@example.com",
			ContractorName: "Soleil du Rhône", ContractorSiren: "012345674", ContractorSiret: "01234567400015",
		},
	}
	insulation := Operation{
		Reference: "OP-00002", SheetCode: "BAR-EN-101", SheetVersion: "A64-6",
		SignedAt:         time.Date(2026, time.October, 5, 0, 0, 0, 0, time.UTC),
		CompletedAt:      time.Date(2026, time.November, 2, 0, 0, 0, 0, time.UTC),
		FinalCumac:       decimal.NewFromInt(119170),
		CertificateClass: api.CertificateClassStandard,
		Snapshot: api.OperationSnapshot{
			ClientName: "Dupont & Fils <SARL>", Address: "=1+1", Postcode: "69003", City: "Ly\x08on\v3e",
		},
	}
	return Document{
		Reference:      "LOT-2027-001",
		ClosedAt:       time.Date(2027, time.January, 11, 9, 30, 0, 0, time.UTC),
		Party:          api.PartySnapshot{Name: "Énergies du Sud", Siren: "069805133", RegistryAccountID: "0042OB"},
		TotalCumac:     decimal.NewFromInt(664570),
		StandardCumac:  decimal.NewFromInt(119170),
		PrecarityCumac: decimal.NewFromInt(545400),
		Operations:     []Operation{heatPump, insulation},
	}
}
