package cee

import (
	"fmt"
	"slices"

	"adret/server/api"
)

// ValidateIncomeRow requires ceilings that rise with the household size, and from one bracket to the next.
func ValidateIncomeRow(row api.IncomeRow) []api.FieldError {
	v := validator{}
	if expectedKey := fmt.Sprintf("%d-%s", row.Year, row.Region); row.Key != expectedKey {
		v.addIssue(issueInvalidValue, "key", "key %q must be %q", row.Key, expectedKey)
		return v.issues
	}
	v.checkCeilings(api.IncomeBracketVeryModest, row.VeryModest, api.IncomeCeilings{BySize: make([]int, len(row.VeryModest.BySize))})
	v.checkCeilings(api.IncomeBracketModest, row.Modest, row.VeryModest)
	v.checkCeilings(api.IncomeBracketIntermediate, row.Intermediate, row.Modest)
	return v.issues
}

func (v *validator) checkCeilings(bracket api.IncomeBracket, ceilings, lower api.IncomeCeilings) {
	isInOrder := ceilings.PerExtraPerson >= lower.PerExtraPerson
	previous := 0
	for index, ceiling := range ceilings.BySize {
		isInOrder = isInOrder && ceiling > previous && ceiling > lower.BySize[index]
		previous = ceiling
	}
	if !isInOrder {
		v.addIssue(issueCeilingsOutOfOrder, string(bracket), "ceilings must rise with the household size and exceed those of the lower bracket")
	}
}

// ValidateGrantRow lists the reasons to refuse row. sheets and rows are those in force, overlays included.
func ValidateGrantRow(row api.GrantRow, sheets []api.SheetDefinition, rows []api.GrantRow) []api.FieldError {
	v := validator{}
	for _, sheet := range sheets {
		if sheet.Code == row.SheetCode {
			v.fields = slices.Concat(v.fields, sheet.Params.Fields, contextFields)
		}
	}
	if len(v.fields) == 0 {
		v.addIssue(issueInvalidValue, "sheetCode", "no sheet has the code %q", row.SheetCode)
		return v.issues
	}
	v.checkPeriod("validTo", row.ValidFrom, row.ValidTo)
	v.checkConditions("conditions", row.Conditions...)
	if row.QuantityField != nil {
		v.checkNumericField("quantityField", *row.QuantityField)
	}
	rule := conditionalRule{row.ValidFrom, row.ValidTo, row.Conditions}
	for _, other := range rows {
		isOtherRow := other.Key != row.Key && other.SheetCode == row.SheetCode
		if isOtherRow && rule.conflictsWith(conditionalRule{other.ValidFrom, other.ValidTo, other.Conditions}) {
			v.addIssue(issueOverlappingDates, "validFrom", "row %q has the same conditions on these dates", other.Key)
			break
		}
	}
	return v.issues
}
