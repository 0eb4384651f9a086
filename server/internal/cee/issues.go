package cee

import (
	"fmt"
	"slices"
	"time"

	"adret/server/api"
)

// The codes of the field errors that validation reports. The app translates them.
const (
	issueDatesReversed      = "dates_reversed"
	issueOverlappingDates   = "overlapping_dates"
	issueUnknownField       = "unknown_field"
	issueInvalidValue       = "invalid_value"
	issueDuplicateName      = "duplicate_name"
	issueMissingAmount      = "missing_amount"
	issueInvalidBand        = "invalid_band"
	issueBandGap            = "band_gap"
	issueBandOverlap        = "band_overlap"
	issueDuplicateRow       = "duplicate_row"
	issueCeilingsOutOfOrder = "ceilings_out_of_order"
)

// parameterTypeDate is the type of the two dates that conditions can read. No parameter has it.
const parameterTypeDate api.ParameterType = "date"

var contextFields = []api.ParameterDefinition{
	createChoiceField("climateZone", "H1", "H2", "H3"),
	createChoiceField("housingType", "house", "apartment"),
	createChoiceField("incomeBracket", "very_modest", "modest", "intermediate", "high"),
	{Name: "isMainResidence", Type: api.ParameterTypeBoolean},
	{Name: "isOverseas", Type: api.ParameterTypeBoolean},
	{Name: "isZni", Type: api.ParameterTypeBoolean},
	{Name: "signedAt", Type: parameterTypeDate},
	{Name: "completedAt", Type: parameterTypeDate},
}

func createChoiceField(name string, values ...string) api.ParameterDefinition {
	field := api.ParameterDefinition{Name: name, Type: api.ParameterTypeChoice}
	for _, value := range values {
		field.Options = append(field.Options, api.ParameterOption{Value: value})
	}
	return field
}

// validator collects the reasons to refuse a sheet or a table row that already fits its API schema.
type validator struct {
	// fields are those that conditions can read.
	fields []api.ParameterDefinition
	issues []api.FieldError
}

func (v *validator) addIssue(code, path, format string, arguments ...any) {
	v.issues = append(v.issues, api.FieldError{Code: code, Field: path, Message: fmt.Sprintf(format, arguments...)})
}

func (v *validator) findField(name string) (api.ParameterDefinition, bool) {
	index := slices.IndexFunc(v.fields, func(field api.ParameterDefinition) bool { return field.Name == name })
	if index < 0 {
		return api.ParameterDefinition{}, false
	}
	return v.fields[index], true
}

func (v *validator) checkPeriod(path, validFrom string, validTo *string) bool {
	if validTo != nil && *validTo < validFrom {
		v.addIssue(issueDatesReversed, path, "validTo %s is before validFrom %s", *validTo, validFrom)
		return false
	}
	return true
}

func (v *validator) checkNumericField(path, name string) (api.ParameterDefinition, bool) {
	field, isKnown := v.findField(name)
	if !isKnown {
		v.addIssue(issueUnknownField, path, "field %q is not defined", name)
	} else if !isNumericField(field) {
		v.addIssue(issueInvalidValue, path, "field %q is not numeric", name)
	}
	return field, isNumericField(field)
}

func (v *validator) checkConditions(path string, conditions ...api.Condition) {
	for _, condition := range conditions {
		field, isKnown := v.findField(condition.Field)
		if !isKnown {
			v.addIssue(issueUnknownField, path, "field %q is not defined", condition.Field)
		} else if !isConditionValid(field, condition) {
			v.addIssue(issueInvalidValue, path, "%s %v does not apply to %s field %q", condition.Op, condition.Value, field.Type, field.Name)
		}
	}
}

func isNumericField(field api.ParameterDefinition) bool {
	return field.Type == api.ParameterTypeNumber || field.Type == api.ParameterTypeInteger
}

func isConditionValid(field api.ParameterDefinition, condition api.Condition) bool {
	switch condition.Op {
	case api.OperatorEq:
		return isValueOfField(field, condition.Value)
	case api.OperatorIn:
		options, _ := condition.Value.([]any)
		isForeign := func(option any) bool { return !isValueOfField(field, option) }
		return field.Type == api.ParameterTypeChoice && len(options) > 0 && !slices.ContainsFunc(options, isForeign)
	}
	return (isNumericField(field) || field.Type == parameterTypeDate) && isValueOfField(field, condition.Value)
}

func isValueOfField(field api.ParameterDefinition, value any) bool {
	if isNumericField(field) {
		_, isNumber := value.(float64)
		return isNumber
	}
	if field.Type == parameterTypeDate {
		text, _ := value.(string)
		_, err := time.Parse(time.DateOnly, text)
		return err == nil
	}
	return isParameterValueValid(field, value)
}

// conditionalRule is a dated rule with conditions: a factor rule or a grant row.
type conditionalRule struct {
	validFrom  string
	validTo    *string
	conditions []api.Condition
}

func (rule conditionalRule) overlaps(other conditionalRule) bool {
	return isInPeriod(rule.validFrom, other.validFrom, other.validTo) || isInPeriod(other.validFrom, rule.validFrom, rule.validTo)
}

// conflictsWith reports whether the rules have the same conditions on a common date.
func (rule conditionalRule) conflictsWith(other conditionalRule) bool {
	return rule.overlaps(other) && slices.Equal(rule.listConditionKeys(), other.listConditionKeys())
}

func (rule conditionalRule) listConditionKeys() []string {
	var keys []string
	for _, condition := range rule.conditions {
		keys = append(keys, fmt.Sprintf("%s %s %v", condition.Field, condition.Op, condition.Value))
	}
	slices.Sort(keys)
	return keys
}
