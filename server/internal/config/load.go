package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Settings is a struct with env tags that can check its own values.
type Settings interface {
	Validate() error
}

// Load reads and validates settings from the environment. Each error names its variable.
func Load[S Settings]() (S, error) {
	parsers := map[reflect.Type]env.ParserFunc{
		// List items are often typed with a space after the comma.
		reflect.TypeFor[string](): func(value string) (any, error) { return strings.TrimSpace(value), nil },
	}
	settings, err := env.ParseAsWithOptions[S](env.Options{FuncMap: parsers})
	aggregate, hasFaults := errors.AsType[env.AggregateError](err)
	if !hasFaults {
		return settings, errors.Join(err, settings.Validate())
	}
	faults := aggregate.Errors
	for index, fault := range faults {
		if parseError, isParseError := errors.AsType[env.ParseError](fault); isParseError {
			faults[index] = fmt.Errorf("%s is invalid: %w", findVariableName(reflect.TypeFor[S](), parseError.Name), parseError.Err)
		}
	}
	return settings, errors.Join(faults...)
}

// findVariableName maps a field to its variable, since env's parse errors only name the field.
func findVariableName(settingsType reflect.Type, fieldName string) string {
	for field := range settingsType.Fields() {
		variableName, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		if variableName != "" && field.Name == fieldName {
			return variableName
		}
		if variableName == "" && field.Type.Kind() == reflect.Struct {
			if nestedName := findVariableName(field.Type, fieldName); nestedName != "" {
				return nestedName
			}
		}
	}
	return ""
}
