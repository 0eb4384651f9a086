package export

import (
	"strings"

	"adret/server/api"
)

// parameterLabels holds French labels by audited field: params.<key> for a parameter, and
// params.<key>=<value> for one of its options.
type parameterLabels map[string]string

const parameterFieldPrefix = "params."

func collectParameterLabels(sheets []api.SheetDefinition) parameterLabels {
	labels := parameterLabels{}
	for _, sheet := range sheets {
		for _, parameter := range sheet.Params.Fields {
			field := parameterFieldPrefix + parameter.Name
			labels[field] = parameter.Label.Fr
			for _, option := range parameter.Options {
				labels[field+"="+option.Value] = option.Label.Fr
			}
		}
	}
	return labels
}

// getFieldLabel names a parameter that no sheet defines by its key.
func (labels parameterLabels) getFieldLabel(field string) string {
	if label, isKnown := labels[field]; isKnown {
		return label
	}
	if key, isParameter := strings.CutPrefix(field, parameterFieldPrefix); isParameter {
		return "Paramètre " + key
	}
	return getColumnLabel(field)
}

// getOptionLabel returns value unchanged unless it is an option of field.
func (labels parameterLabels) getOptionLabel(field, value string) string {
	if label, isOption := labels[field+"="+value]; isOption {
		return label
	}
	return value
}
