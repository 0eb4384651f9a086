package cee

import (
	"fmt"
	"slices"

	"adret/server/api"
)

var fileCriterionIDs = []string{
	criterionSheetVersion, criterionVolume, criterionSignatureDate, criterionCompletionDate, criterionBuildingAge,
	criterionQualification, criterionVisitDate, criterionOfferDate, criterionWorksStart, criterionCumulation,
}

// ValidateSheet lists the reasons to refuse sheet. sheets are the versions in force, overlays included.
func ValidateSheet(sheet api.SheetDefinition, sheets []api.SheetDefinition) []api.FieldError {
	v := validator{fields: slices.Clone(contextFields)}
	v.checkVersionDates(sheet, sheets)
	v.addParameters(sheet.Params.Fields)
	v.checkForfaitTable(sheet.ForfaitTable)
	v.checkCriteria(sheet.Criteria)
	v.checkFactorRules(sheet.PrecarityFactors)
	for _, requirement := range sheet.Details.Qualifications {
		v.checkConditions("details", requirement.Conditions...)
	}
	for _, exclusion := range sheet.Details.Exclusions {
		v.checkConditions("details", exclusion.Conditions...)
	}
	return v.issues
}

func (v *validator) checkVersionDates(sheet api.SheetDefinition, sheets []api.SheetDefinition) {
	if !v.checkPeriod("validTo", sheet.ValidFrom, sheet.ValidTo) {
		return
	}
	period := conditionalRule{validFrom: sheet.ValidFrom, validTo: sheet.ValidTo}
	for _, other := range sheets {
		isOtherVersion := other.Code == sheet.Code && other.Version != sheet.Version
		if isOtherVersion && period.overlaps(conditionalRule{validFrom: other.ValidFrom, validTo: other.ValidTo}) {
			v.addIssue(issueOverlappingDates, "validFrom", "dates overlap those of version %s", other.Version)
		}
	}
}

// addParameters checks each parameter against the earlier fields only, then makes it readable.
func (v *validator) addParameters(definitions []api.ParameterDefinition) {
	for index, definition := range definitions {
		path := fmt.Sprintf("params.fields.%d", index)
		if _, isTaken := v.findField(definition.Name); isTaken {
			v.addIssue(issueDuplicateName, path, "field %q is already defined", definition.Name)
		}
		if definition.Type == api.ParameterTypeChoice && len(definition.Options) == 0 {
			v.addIssue(issueInvalidValue, path, "choice field %q has no options", definition.Name)
		}
		v.checkConditions(path, definition.Conditions...)
		v.fields = append(v.fields, definition)
	}
}

func (v *validator) checkForfaitTable(forfait api.ForfaitTable) {
	isAmount := func(table api.LookupTable) bool { return table.Kind == api.LookupTableKindAmount }
	if !slices.ContainsFunc(forfait.Tables, isAmount) {
		v.addIssue(issueMissingAmount, "forfaitTable", "no table has the kind amount")
		return
	}
	for index, table := range forfait.Tables {
		v.checkLookupTable(fmt.Sprintf("forfaitTable.tables.%d", index), table)
	}
	for index, quantity := range forfait.Quantities {
		v.checkQuantity(fmt.Sprintf("forfaitTable.quantities.%d", index), quantity)
	}
}

// checkQuantity requires bounds, so that a volume is neither negative nor unlimited.
func (v *validator) checkQuantity(path string, quantity api.Quantity) {
	switch field, isNumeric := v.checkNumericField(path, quantity.Field); {
	case !isNumeric:
	case field.Minimum == nil || *field.Minimum < 0 || field.Maximum == nil:
		v.addIssue(issueInvalidValue, path, "field %q needs a minimum of 0 or more and a maximum", field.Name)
	default:
		v.checkConditions(path, quantity.Conditions...)
	}
}

func (v *validator) checkCriteria(criteria []api.Criterion) {
	usedIDs := slices.Clone(fileCriterionIDs)
	for index, criterion := range criteria {
		path := fmt.Sprintf("criteria.%d", index)
		if slices.Contains(usedIDs, criterion.ID) {
			v.addIssue(issueDuplicateName, path, "criterion id %q is already used", criterion.ID)
		}
		usedIDs = append(usedIDs, criterion.ID)
		v.checkConditions(path, getComparison(criterion))
		v.checkConditions(path, criterion.Conditions...)
		v.checkConditions(path, slices.Concat(criterion.AnyOf...)...)
	}
}

func (v *validator) checkFactorRules(rules []api.FactorRule) {
	var earlierRules []conditionalRule
	for index, rule := range rules {
		path := fmt.Sprintf("precarityFactors.%d", index)
		v.checkPeriod(path, rule.ValidFrom, rule.ValidTo)
		v.checkConditions(path, rule.Conditions...)
		current := conditionalRule{rule.ValidFrom, rule.ValidTo, rule.Conditions}
		if slices.ContainsFunc(earlierRules, current.conflictsWith) {
			v.addIssue(issueOverlappingDates, path, "an earlier rule has the same conditions on these dates")
		}
		earlierRules = append(earlierRules, current)
	}
}
