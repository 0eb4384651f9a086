package proposal

import (
	"fmt"
	"slices"

	"adret/server/api"
)

const (
	monthlyChartHeightMM = 82
	dayChartWidthMM      = 85
	dayChartHeightMM     = 60
	hourLabelInterval    = 6
)

var shortMonthNames = [12]string{
	"janv.", "févr.", "mars", "avr.", "mai", "juin", "juil.", "août", "sept.", "oct.", "nov.", "déc.",
}

type energyView struct {
	SurplusKWh   float64
	PurchasedKWh float64
	// SelfConsumedPct is a part of the production, and SolarCoverPct a part of the consumption.
	SelfConsumedPct float64
	SolarCoverPct   float64
	MonthlyChart    *chart
	SummerChart     *chart
	WinterChart     *chart
}

func newEnergyView(document Document) energyView {
	content := document.Content
	highestKW := slices.Max(slices.Concat(
		content.SummerDay.ProductionKW, content.SummerDay.ConsumptionKW,
		content.WinterDay.ProductionKW, content.WinterDay.ConsumptionKW,
	))
	return energyView{
		SurplusKWh:      max(0, document.AnnualKWh-content.SelfConsumedKWh),
		PurchasedKWh:    max(0, content.ConsumptionKWh-content.SelfConsumedKWh),
		SelfConsumedPct: computePct(content.SelfConsumedKWh, document.AnnualKWh),
		SolarCoverPct:   computePct(content.SelfConsumedKWh, content.ConsumptionKWh),
		MonthlyChart:    newMonthlyChart(content),
		SummerChart:     newDayChart(content.SummerDay, highestKW),
		WinterChart:     newDayChart(content.WinterDay, highestKW),
	}
}

func computePct(part, whole float64) float64 {
	if whole == 0 {
		return 0
	}
	return min(100, part/whole*100)
}

func newMonthlyChart(content api.ProposalContent) *chart {
	monthCount := len(shortMonthNames)
	frame := newChart(contentWidthMM, monthlyChartHeightMM, 0, slices.Max(content.MonthlyKWh))
	for index, producedKWh := range content.MonthlyKWh {
		selfConsumedKWh := min(producedKWh, content.MonthlySelfConsumedKWh[index])
		frame.addBar(index, monthCount, 0, selfConsumedKWh, "self")
		frame.addBar(index, monthCount, selfConsumedKWh, producedKWh, "surplus")
		frame.addValueLabel(index, monthCount, producedKWh)
		frame.addAxisLabel(index, monthCount, shortMonthNames[index])
	}
	return frame
}

func newDayChart(day api.TypicalDay, highestKW float64) *chart {
	frame := newChart(dayChartWidthMM, dayChartHeightMM, 0, highestKW)
	hourCount := len(day.ProductionKW)
	for hour := 0; hour < hourCount; hour += hourLabelInterval {
		frame.addAxisLabel(hour, hourCount, fmt.Sprintf("%d%sh", hour, noBreakSpace))
	}
	frame.addLine(day.ProductionKW, "surplus")
	frame.addLine(day.SelfConsumedKW, "self")
	frame.addLine(day.ConsumptionKW, "consumption")
	return frame
}
