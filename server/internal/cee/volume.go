package cee

import (
	"cmp"

	"github.com/shopspring/decimal"

	"adret/server/api"
)

// computeBaseCumac multiplies the tables and quantities that apply. The second result is false when
// an input has no value, or when the sheet has no amount for the inputs.
func computeBaseCumac(forfait api.ForfaitTable, values fieldValues, zone api.ClimateZone) (decimal.Decimal, bool) {
	product := decimal.NewFromInt(1)
	hasAmount := false
	for _, table := range forfait.Tables {
		if !values.meetAll(table.Conditions) {
			continue
		}
		value, isFound := lookUpValue(table, values, zone)
		if !isFound {
			return decimal.Zero, false
		}
		product = product.Mul(parseSheetDecimal(value))
		hasAmount = hasAmount || table.Kind == api.LookupTableKindAmount
	}
	for _, quantity := range forfait.Quantities {
		if !values.meetAll(quantity.Conditions) {
			continue
		}
		number, isNumber := values[quantity.Field].(float64)
		if !isNumber {
			return decimal.Zero, false
		}
		product = product.Mul(decimal.NewFromFloat(number))
	}
	return product, hasAmount
}

func lookUpValue(table api.LookupTable, values fieldValues, zone api.ClimateZone) (string, bool) {
	for _, row := range table.Rows {
		if !isRowMatching(table, row, values) {
			continue
		}
		switch {
		case row.ValueByZone != nil:
			return getZoneValue(*row.ValueByZone, zone), true
		case row.Value != nil:
			return *row.Value, true
		}
	}
	return "", false
}

func isRowMatching(table api.LookupTable, row api.LookupRow, values fieldValues) bool {
	for field, option := range row.Choices {
		if values[field] != option {
			return false
		}
	}
	if row.Band == nil || table.BandField == nil {
		return true
	}
	number, isNumber := values[*table.BandField].(float64)
	return isNumber && isInBand(number, *row.Band)
}

func isInBand(value float64, band api.Band) bool {
	return (band.Gte == nil || value >= *band.Gte) &&
		(band.Gt == nil || value > *band.Gt) &&
		(band.Lt == nil || value < *band.Lt) &&
		(band.Lte == nil || value <= *band.Lte)
}

func getZoneValue(values api.ZoneValues, zone api.ClimateZone) string {
	switch zone {
	case api.ClimateZoneH1:
		return values.H1
	case api.ClimateZoneH2:
		return values.H2
	}
	return values.H3
}

func getBracketValue(values api.BracketValues, bracket api.IncomeBracket) string {
	switch bracket {
	case api.IncomeBracketVeryModest:
		return values.VeryModest
	case api.IncomeBracketModest:
		return values.Modest
	case api.IncomeBracketIntermediate:
		return values.Intermediate
	}
	return values.High
}

// parseSheetDecimal relies on the SheetDecimal pattern, which every stored sheet has passed.
func parseSheetDecimal(text api.SheetDecimal) decimal.Decimal {
	return decimal.RequireFromString(text)
}

type appliedFactor struct {
	factor    decimal.Decimal
	addition  decimal.Decimal
	bonusCode *string
}

// selectFactor applies no more than one rule: the highest factor, then the highest addition, then
// the first.
func selectFactor(rules []api.FactorRule, values fieldValues, bracket api.IncomeBracket, date string) appliedFactor {
	best := appliedFactor{factor: decimal.NewFromInt(1)}
	hasRule := false
	for _, rule := range rules {
		if !isInPeriod(date, rule.ValidFrom, rule.ValidTo) || !values.meetAll(rule.Conditions) {
			continue
		}
		candidate := appliedFactor{
			factor:    parseSheetDecimal(getBracketValue(rule.Factors, bracket)),
			bonusCode: rule.BonusCode,
		}
		if rule.Additions != nil {
			candidate.addition = parseSheetDecimal(getBracketValue(*rule.Additions, bracket))
		}
		if !hasRule || cmp.Or(candidate.factor.Cmp(best.factor), candidate.addition.Cmp(best.addition)) > 0 {
			best, hasRule = candidate, true
		}
	}
	return best
}

func computeFinalCumac(baseCumac decimal.Decimal, applied appliedFactor) decimal.Decimal {
	return baseCumac.Mul(applied.factor).Add(applied.addition).Truncate(0)
}
