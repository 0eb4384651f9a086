package cee

import (
	"math"
	"slices"

	"adret/server/api"
)

type parameterState int

const (
	// parameterAccepted is a valid value, or an optional parameter with no value.
	parameterAccepted parameterState = iota
	parameterMissing
	parameterInvalid
	parameterInapplicable
)

type resolvedParameters struct {
	// values holds the context values, plus each parameter that applies and is valid.
	values fieldValues
	states map[string]parameterState
}

// resolveParameters validates params against the sheet's schema, and adds the valid ones to values.
// Keys that the schema lacks are ignored.
func resolveParameters(sheet *api.SheetDefinition, params api.OperationParams, values fieldValues) resolvedParameters {
	states := make(map[string]parameterState, len(sheet.Params.Fields))
	for _, definition := range sheet.Params.Fields {
		value := params[definition.Name]
		if value == nil && definition.Default != nil {
			value = *definition.Default
		}
		switch {
		case !values.meetAll(definition.Conditions):
			states[definition.Name] = parameterInapplicable
		case value == nil && definition.IsOptional:
			states[definition.Name] = parameterAccepted
		case value == nil:
			states[definition.Name] = parameterMissing
		case isParameterValueValid(definition, value):
			states[definition.Name] = parameterAccepted
			values[definition.Name] = value
		default:
			states[definition.Name] = parameterInvalid
		}
	}
	return resolvedParameters{values: values, states: states}
}

func isParameterValueValid(definition api.ParameterDefinition, value any) bool {
	switch definition.Type {
	case api.ParameterTypeBoolean:
		_, isBoolean := value.(bool)
		return isBoolean
	case api.ParameterTypeChoice:
		return slices.ContainsFunc(definition.Options, func(option api.ParameterOption) bool {
			return value == option.Value
		})
	}
	number, isNumber := value.(float64)
	if !isNumber || (definition.Type == api.ParameterTypeInteger && number != math.Trunc(number)) {
		return false
	}
	return isInBand(number, api.Band{Gte: definition.Minimum, Lte: definition.Maximum})
}
