// Package proposaltest builds consistent proposal figures for tests.
package proposaltest

import (
	"slices"

	"adret/server/api"
)

// The totals that go with NewContent.
const (
	KWp       = 4.0
	AnnualKWh = 4800.0
)

// NewContent returns the study of ten panels on one face.
func NewContent() api.ProposalContent {
	repeatValue := func(value float64, count int) []float64 { return slices.Repeat([]float64{value}, count) }
	day := api.TypicalDay{
		ProductionKW:   repeatValue(0.55, 24),
		ConsumptionKW:  repeatValue(0.5, 24),
		SelfConsumedKW: repeatValue(0.2, 24),
	}
	view := api.ProposalView{
		Width:         2000,
		Height:        1000,
		UnitsPerMetre: new(250.0),
		Shapes: []api.ProposalShape{
			{Kind: api.ProposalShapeKindFace, Intensity: 1, Polygons: [][]int{{0, 0, 2000, 0, 2000, 1000, 0, 1000}}},
		},
		Labels: []api.ProposalViewLabel{{FaceNumber: 1, X: 1000, Y: 500}},
	}
	return api.ProposalContent{
		PanelWp:                400,
		SystemLossPct:          14,
		ReferenceYield:         1489.3,
		Faces:                  []api.ProposalFace{{Tilt: 30, AreaM2: 40, PanelCount: 10, AnnualKWh: AnnualKWh}},
		MonthlyKWh:             repeatValue(400, 12),
		ConsumptionKWh:         4500,
		DaytimeSharePct:        40,
		DaytimeShareSource:     api.DaytimeShareSourceManual,
		SelfConsumedKWh:        1800,
		MonthlySelfConsumedKWh: repeatValue(150, 12),
		SummerDay:              day,
		WinterDay:              day,
		BuyPrice:               "0.2001",
		SellPrice:              "0.011",
		SelfConsumptionSavings: "360.18",
		SurplusRevenue:         "33.00",
		PaybackYears:           new(22.89),
		RoiPct:                 new(-12.63),
		PlanView:               view,
		PerspectiveView:        view,
	}
}
