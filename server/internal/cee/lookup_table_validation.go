package cee

import (
	"cmp"
	"fmt"
	"maps"
	"math"
	"slices"

	"adret/server/api"
)

type locatedRow struct {
	api.LookupRow
	path string
}

func (v *validator) checkLookupTable(path string, table api.LookupTable) {
	if len(table.Rows) == 0 {
		v.addIssue(issueMissingAmount, path, "table has no rows")
		return
	}
	issueCount := len(v.issues)
	v.checkConditions(path, table.Conditions...)
	if table.BandField != nil {
		v.checkNumericField(path, *table.BandField)
	}
	rows := make([]locatedRow, len(table.Rows))
	for index, row := range table.Rows {
		rows[index] = locatedRow{row, fmt.Sprintf("%s.rows.%d", path, index)}
		v.checkRow(rows[index], table)
	}
	if len(v.issues) == issueCount {
		v.checkCoverage(rows)
	}
}

func (v *validator) checkRow(row locatedRow, table api.LookupTable) {
	choiceFields := slices.Sorted(maps.Keys(row.Choices))
	switch {
	case (row.Value == nil) == (row.ValueByZone == nil):
		v.addIssue(issueMissingAmount, row.path, "row needs exactly one of value and valueByZone")
	case (row.Band == nil) != (table.BandField == nil):
		v.addIssue(issueInvalidBand, row.path, "band and bandField must be present together")
	case row.Band != nil && !isBandValid(*row.Band):
		v.addIssue(issueInvalidBand, row.path, "band needs at most one lower bound, below at most one upper bound")
	case !slices.Equal(choiceFields, slices.Sorted(maps.Keys(table.Rows[0].Choices))):
		v.addIssue(issueInvalidValue, row.path, "choices %v are not the fields of the first row", choiceFields)
	default:
		for _, field := range choiceFields {
			v.checkConditions(row.path, api.Condition{Field: field, Op: api.OperatorEq, Value: row.Choices[field]})
		}
	}
}

func (v *validator) checkCoverage(rows []locatedRow) {
	slices.SortStableFunc(rows, func(first, second locatedRow) int {
		return cmp.Compare(getLowerBound(first.Band), getLowerBound(second.Band))
	})
	previousByChoices := map[string]locatedRow{}
	for _, row := range rows {
		key := fmt.Sprintf("%q", row.Choices)
		if previous, isFound := previousByChoices[key]; isFound {
			v.checkAdjacentRows(previous, row)
		}
		previousByChoices[key] = row
	}
}

// checkAdjacentRows checks that next starts exactly where previous ends, with the boundary in one of them.
func (v *validator) checkAdjacentRows(previous, next locatedRow) {
	if next.Band == nil {
		v.addIssue(issueDuplicateRow, next.path, "row has the choices of %s", previous.path)
		return
	}
	end, start := getUpperBound(previous.Band), getLowerBound(next.Band)
	includesEnd, includesStart := previous.Band.Lte != nil, next.Band.Gte != nil
	switch {
	case end < start || (end == start && !includesEnd && !includesStart):
		v.addIssue(issueBandGap, next.path, "no band covers %g to %g", end, start)
	case end > start || (includesEnd && includesStart):
		v.addIssue(issueBandOverlap, next.path, "band overlaps %s from %g", previous.path, start)
	}
}

func isBandValid(band api.Band) bool {
	hasTwoLowerBounds := band.Gte != nil && band.Gt != nil
	hasTwoUpperBounds := band.Lte != nil && band.Lt != nil
	return !hasTwoLowerBounds && !hasTwoUpperBounds && getLowerBound(&band) < getUpperBound(&band)
}

func getLowerBound(band *api.Band) float64 {
	if band == nil {
		return math.Inf(-1)
	}
	return *cmp.Or(band.Gte, band.Gt, new(math.Inf(-1)))
}

func getUpperBound(band *api.Band) float64 {
	return *cmp.Or(band.Lte, band.Lt, new(math.Inf(1)))
}
