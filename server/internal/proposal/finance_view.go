package proposal

import (
	"errors"
	"fmt"

	"github.com/shopspring/decimal"
)

const (
	studyYearCount        = 20
	milestoneInterval     = 5
	cashFlowChartHeightMM = 104
)

type milestone struct {
	Year    int
	Savings decimal.Decimal
	Balance decimal.Decimal
}

type financeView struct {
	BuyPrice               decimal.Decimal
	SellPrice              decimal.Decimal
	SelfConsumptionSavings decimal.Decimal
	SurplusRevenue         decimal.Decimal
	AnnualSavings          decimal.Decimal
	ROI                    string
	HasGain                bool
	Milestones             []milestone
	CashFlowChart          *chart
}

func newFinanceView(document Document) (financeView, error) {
	content := document.Content
	var parseErrors error
	parseAmount := func(text string) decimal.Decimal {
		amount, err := decimal.NewFromString(text)
		parseErrors = errors.Join(parseErrors, err)
		return amount
	}
	view := financeView{
		BuyPrice:               parseAmount(content.BuyPrice),
		SellPrice:              parseAmount(content.SellPrice),
		SelfConsumptionSavings: parseAmount(content.SelfConsumptionSavings),
		SurplusRevenue:         parseAmount(content.SurplusRevenue),
		ROI:                    "—",
	}
	if parseErrors != nil {
		return financeView{}, parseErrors
	}
	if content.RoiPct != nil {
		view.ROI = formatNumber(*content.RoiPct, 0) + noBreakSpace + "%"
	}
	view.AnnualSavings = view.SelfConsumptionSavings.Add(view.SurplusRevenue)

	balances := make([]float64, studyYearCount+1)
	for year := range balances {
		savings := view.AnnualSavings.Mul(decimal.NewFromInt(int64(year)))
		balance := savings.Sub(document.SystemCost)
		balances[year] = balance.InexactFloat64()
		if year > 0 && year%milestoneInterval == 0 {
			view.Milestones = append(view.Milestones, milestone{year, savings, balance})
		}
	}
	view.HasGain = balances[studyYearCount] >= 0
	view.CashFlowChart = newCashFlowChart(balances)
	return view, nil
}

func newCashFlowChart(balances []float64) *chart {
	frame := newChart(contentWidthMM, cashFlowChartHeightMM, balances[0], balances[studyYearCount])
	for year, balance := range balances {
		class := "gain"
		if balance < 0 {
			class = "deficit"
		}
		frame.addBar(year, len(balances), 0, balance, class)
		frame.addAxisLabel(year, len(balances), fmt.Sprint(year))
	}
	return frame
}
