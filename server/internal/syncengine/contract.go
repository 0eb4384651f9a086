package syncengine

import (
	"encoding/json"
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"adret/server/api"
)

// contract is the part of the OpenAPI document that drives the engine.
type contract struct {
	schemas  openapi3.Schemas
	entities []*entitySchema
}

// entitySchema is a schema with an x-record extension, and its table.
type entitySchema struct {
	Name       api.EntityName       `json:"entity"`
	Collection string               `json:"collection"`
	WriteRole  api.Role             `json:"writeRole"`
	Actions    []api.MutationAction `json:"actions"`

	table          string
	fields         map[string]*fieldSchema
	fieldsByColumn map[string]*fieldSchema
	// projection is the SQL select list that yields a record in the wire format.
	projection string
}

// fieldSchema is a property of an entity, and its column.
type fieldSchema struct {
	*openapi3.Schema
	name   string
	column string
}

var loadContract = sync.OnceValues(func() (*contract, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.OpenAPIDocument)
	if err != nil {
		return nil, fmt.Errorf("load the OpenAPI document: %w", err)
	}
	schemas := document.Components.Schemas
	loaded := &contract{schemas: schemas}
	for _, schemaName := range slices.Sorted(maps.Keys(schemas)) {
		if _, isRecord := schemas[schemaName].Value.Extensions["x-record"]; !isRecord {
			continue
		}
		entity, err := parseEntitySchema(schemas[schemaName].Value)
		if err != nil {
			return nil, fmt.Errorf("read x-record of schema %s: %w", schemaName, err)
		}
		loaded.entities = append(loaded.entities, entity)
	}
	return loaded, nil
})

func parseEntitySchema(schema *openapi3.Schema) (*entitySchema, error) {
	entity := &entitySchema{fields: map[string]*fieldSchema{}, fieldsByColumn: map[string]*fieldSchema{}}
	if err := convertJSON(schema.Extensions["x-record"], entity); err != nil {
		return nil, err
	}
	entity.table = strings.ReplaceAll(entity.Collection, "-", "_")
	var expressions []string
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		field := &fieldSchema{Schema: schema.Properties[name].Value, name: name, column: toColumnName(name)}
		entity.fields[name] = field
		if !field.WriteOnly {
			entity.fieldsByColumn[field.column] = field
			expressions = append(expressions, field.buildSelectExpression())
		}
	}
	entity.projection = strings.Join(expressions, ", ")
	return entity, nil
}

func (f *fieldSchema) buildSelectExpression() string {
	if f.isDecimal() {
		return fmt.Sprintf(`trim_scale(%q)::text AS %q`, f.column, f.name)
	}
	return fmt.Sprintf(`%q AS %q`, f.column, f.name)
}

// isDecimal reports whether the field is a string whose pattern allows a fraction. Its column is numeric.
func (f *fieldSchema) isDecimal() bool {
	return strings.Contains(f.Pattern, `(\.\d`)
}

// isJSON reports whether the field is an object or an array. Its column is jsonb.
func (f *fieldSchema) isJSON() bool {
	types := f.Type
	if len(f.AllOf) > 0 {
		types = f.AllOf[0].Value.Type
	}
	return types.Is(openapi3.TypeObject) || types.Is(openapi3.TypeArray)
}

func (f *fieldSchema) isImmutable() bool {
	return f.Extensions["x-immutable"] == true
}

func (f *fieldSchema) isRequiredOnCreate() bool {
	isDerived := f.ReadOnly || f.Extensions["x-derived-when-omitted"] == true
	return !isDerived && !f.WriteOnly && !f.Nullable && f.Default == nil
}

var (
	unitReplacer    = strings.NewReplacer("kWp", "kwp", "KWh", "Kwh", "MWhc", "Mwhc")
	uppercaseLetter = regexp.MustCompile(`[A-Z]`)
)

// toColumnName converts a field name to snake case, in which a unit is one word.
func toColumnName(fieldName string) string {
	return strings.ToLower(uppercaseLetter.ReplaceAllString(unitReplacer.Replace(fieldName), "_$0"))
}

func convertJSON(source, target any) error {
	text, err := json.Marshal(source)
	if err != nil {
		return err
	}
	return json.Unmarshal(text, target)
}
