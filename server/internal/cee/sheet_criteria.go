package cee

import (
	"slices"

	"adret/server/api"
)

const parameterCriterionPrefix = "param:"

// checkSheetCriteria checks the criteria that apply. A missing or invalid parameter that no failed
// criterion reports gets a result of its own.
func checkSheetCriteria(sheet *api.SheetDefinition, parameters resolvedParameters) []api.CriterionResult {
	var results []api.CriterionResult
	var reportedFields []string
	for _, criterion := range sheet.Criteria {
		if parameters.states[criterion.Field] == parameterInapplicable || !parameters.values.meetAll(criterion.Conditions) {
			continue
		}
		if isCriterionMet(criterion, parameters.values) {
			results = append(results, createResult(criterion.ID, true))
			continue
		}
		fields := listCriterionFields(criterion)
		reportedFields = append(reportedFields, fields...)
		results = append(results, createFailure(criterion.ID, getFailureReason(fields, parameters)))
	}
	for _, definition := range sheet.Params.Fields {
		name := definition.Name
		state := parameters.states[name]
		if (state == parameterMissing || state == parameterInvalid) && !slices.Contains(reportedFields, name) {
			reason := getFailureReason([]string{name}, parameters)
			results = append(results, createFailure(parameterCriterionPrefix+name, reason))
		}
	}
	return results
}

func getComparison(criterion api.Criterion) api.Condition {
	return api.Condition{Field: criterion.Field, Op: criterion.Op, Value: criterion.Value}
}

func isCriterionMet(criterion api.Criterion, values fieldValues) bool {
	return values.meet(getComparison(criterion)) &&
		(len(criterion.AnyOf) == 0 || slices.ContainsFunc(criterion.AnyOf, values.meetAll))
}

func listCriterionFields(criterion api.Criterion) []string {
	fields := []string{criterion.Field}
	for _, condition := range slices.Concat(criterion.AnyOf...) {
		fields = append(fields, condition.Field)
	}
	return fields
}

func getFailureReason(fields []string, parameters resolvedParameters) api.FailureReason {
	emptyIndex := slices.IndexFunc(fields, parameters.values.isMissing)
	switch {
	case emptyIndex < 0:
		return api.FailureReasonNotMet
	case parameters.states[fields[emptyIndex]] == parameterInvalid:
		return api.FailureReasonInvalid
	}
	return api.FailureReasonMissing
}

func createResult(criterion string, pass bool) api.CriterionResult {
	if !pass {
		return createFailure(criterion, api.FailureReasonNotMet)
	}
	return api.CriterionResult{Criterion: criterion, Pass: true}
}

func createFailure(criterion string, reason api.FailureReason) api.CriterionResult {
	return api.CriterionResult{Criterion: criterion, Message: reason}
}

func areAllPassing(results []api.CriterionResult) bool {
	return !slices.ContainsFunc(results, func(result api.CriterionResult) bool { return !result.Pass })
}
