package cee

import (
	"cmp"
	"slices"

	"adret/server/api"
)

// fieldValues holds what conditions read: float64, string and bool values by field name.
type fieldValues map[string]any

func (values fieldValues) isMissing(field string) bool {
	return values[field] == nil
}

func (values fieldValues) meetAll(conditions []api.Condition) bool {
	for _, condition := range conditions {
		if !values.meet(condition) {
			return false
		}
	}
	return true
}

func (values fieldValues) meet(condition api.Condition) bool {
	actual := values[condition.Field]
	if actual == nil {
		return condition.HoldsIfMissing
	}
	order, isOrdered := compareValues(actual, condition.Value)
	switch condition.Op {
	case api.OperatorEq:
		return actual == condition.Value
	case api.OperatorIn:
		options, _ := condition.Value.([]any)
		return slices.Contains(options, actual)
	case api.OperatorGt:
		return isOrdered && order > 0
	case api.OperatorGte:
		return isOrdered && order >= 0
	case api.OperatorLt:
		return isOrdered && order < 0
	case api.OperatorLte:
		return isOrdered && order <= 0
	}
	return false
}

// compareValues orders numbers by value and YYYY-MM-DD dates by text. Other pairs have no order.
func compareValues(actual, expected any) (order int, isOrdered bool) {
	switch actual := actual.(type) {
	case float64:
		number, isNumber := expected.(float64)
		return cmp.Compare(actual, number), isNumber
	case string:
		text, isText := expected.(string)
		return cmp.Compare(actual, text), isText
	}
	return 0, false
}

// isInPeriod reports whether date is in the inclusive range. A nil validTo has no end.
func isInPeriod(date, validFrom string, validTo *string) bool {
	return validFrom <= date && (validTo == nil || date <= *validTo)
}
