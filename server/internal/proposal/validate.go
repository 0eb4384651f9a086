package proposal

import (
	"errors"
	"fmt"
	"math"
	"slices"

	"adret/server/api"
)

// The app rounds the figures that it sends, so totals match within these margins.
const (
	toleranceKWh = 1
	toleranceKWp = 0.001
)

// ValidateFigures checks what the schema cannot: that the figures of a request agree with each other.
func ValidateFigures(kWp, annualKWh float64, content api.ProposalContent) error {
	panelCount := countPanels(content.Faces)
	if panelCount == 0 {
		return errors.New("content.faces has no panel")
	}
	if expectedKWp := float64(panelCount*content.PanelWp) / 1000; math.Abs(kWp-expectedKWp) > toleranceKWp {
		return fmt.Errorf("kWp is %g, but %d panels of %d Wp make %g", kWp, panelCount, content.PanelWp, expectedKWp)
	}
	facesKWh := 0.0
	for _, face := range content.Faces {
		facesKWh += face.AnnualKWh
	}
	if content.SelfConsumedKWh > min(annualKWh, content.ConsumptionKWh)+toleranceKWh {
		return fmt.Errorf("content.selfConsumedKWh %g exceeds annualKWh %g or content.consumptionKWh %g",
			content.SelfConsumedKWh, annualKWh, content.ConsumptionKWh)
	}
	return errors.Join(
		checkTotal("content.faces", facesKWh, annualKWh),
		checkTotal("content.monthlyKWh", sumValues(content.MonthlyKWh), annualKWh),
		checkTotal("content.monthlySelfConsumedKWh", sumValues(content.MonthlySelfConsumedKWh), content.SelfConsumedKWh),
		checkView("content.planView", content.PlanView),
		checkView("content.perspectiveView", content.PerspectiveView),
	)
}

func checkTotal(field string, totalKWh, expectedKWh float64) error {
	if math.Abs(totalKWh-expectedKWh) > toleranceKWh {
		return fmt.Errorf("%s adds up to %g kWh, expected %g", field, totalKWh, expectedKWh)
	}
	return nil
}

func checkView(field string, view api.ProposalView) error {
	hasOddLength := func(polygon []int) bool { return len(polygon)%2 != 0 }
	for shapeIndex, shape := range view.Shapes {
		if slices.ContainsFunc(shape.Polygons, hasOddLength) {
			return fmt.Errorf("%s.shapes[%d] has a polygon with an odd number of coordinates", field, shapeIndex)
		}
	}
	return nil
}

func countPanels(faces []api.ProposalFace) int {
	panelCount := 0
	for _, face := range faces {
		panelCount += face.PanelCount
	}
	return panelCount
}

func sumValues(values []float64) float64 {
	total := 0.0
	for _, value := range values {
		total += value
	}
	return total
}
