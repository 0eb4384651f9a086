package httpapi_test

import (
	"encoding/json"
	"flag"
	"maps"
	"math/rand/v2"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"pgregory.net/rapid"
)

var malformedSeed = flag.Uint64("malformed.seed", 1, "seed of the malformed request tests")

// extremeTexts are wrong for most strings, and awkward for the rest.
var extremeTexts = []string{
	"", " ", "\x00", "a\x00b", "\u202e\U0001F3E0", "'; --", "?", "$1", "@orgID", "%", "null", "NaN", "Infinity",
	"-1", "1e400", "1e999999999", "0.0000000000000000000000001", "99999999999999999999999999",
	"0000-00-00", "0000-01-01", "0001-01-01", "2026-02-30", "9999-12-31", "+275760-09-13",
	"0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "2026-12-01T25:61:61Z",
	"00000000-0000-0000-0000-000000000000", "urn:uuid:00000000-0000-0000-0000-000000000001", strings.Repeat("é", 1000),
}

// extremeValues are JSON values of the other types.
var extremeValues = []json.RawMessage{
	[]byte(`null`), []byte(`true`), []byte(`0`), []byte(`-0`), []byte(`-1`), []byte(`0.5`), []byte(`2147483648`),
	[]byte(`9223372036854775808`), []byte(`1e308`), []byte(`-1e308`), []byte(`1e400`), []byte(`5e-324`),
	[]byte(`"\ud800"`), []byte("\"\xff\""), []byte(`[]`), []byte(`[null]`), []byte(`[[]]`), []byte(`{}`),
	[]byte(`{"\u0000":1}`), []byte(`{"":{"":null}}`), []byte(strings.Repeat("[", 2000) + strings.Repeat("]", 2000)),
}

// valueGenerator builds JSON values that match a schema, and corrupts them.
type valueGenerator struct {
	*rand.Rand
	// idsByField gives fields such as projectId an existing record, so that a value reaches the rules.
	idsByField map[string]string
}

func pickOne[T any](g valueGenerator, options []T) T {
	return options[g.IntN(len(options))]
}

func (g valueGenerator) generateValid(name string, schema *openapi3.Schema) any {
	switch alternatives := slices.Concat(schema.AllOf, schema.OneOf, schema.AnyOf); {
	case len(schema.Enum) > 0:
		return pickOne(g, schema.Enum)
	case len(alternatives) > 0:
		return g.generateValid(name, pickOne(g, alternatives).Value)
	case schema.Type.Is(openapi3.TypeObject):
		return g.generateObject(schema)
	case schema.Type.Is(openapi3.TypeArray):
		items := make([]any, max(schema.MinItems, 1))
		for index := range items {
			items[index] = g.generateValid(name, schema.Items.Value)
		}
		return items
	case schema.Type.Is(openapi3.TypeString):
		return g.generateText(name, schema)
	case schema.Type.Is(openapi3.TypeBoolean):
		return g.IntN(2) == 0
	}
	if bound := pickOne(g, []*float64{schema.Min, schema.Max}); bound != nil {
		return *bound
	}
	return 1
}

func (g valueGenerator) generateObject(schema *openapi3.Schema) map[string]any {
	object := map[string]any{}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		if property := schema.Properties[name].Value; !property.ReadOnly {
			object[name] = g.generateValid(name, property)
		}
	}
	return object
}

func (g valueGenerator) generateText(name string, schema *openapi3.Schema) string {
	switch {
	case schema.Format == "uuid" && g.idsByField[name] != "":
		return g.idsByField[name]
	case schema.Format == "uuid":
		return rapid.StringMatching(`[0-9a-f]{8}-0000-4000-8000-[0-9a-f]{12}`).Example(g.Int())
	case schema.Format == "date":
		return pickOne(g, []string{"1900-01-01", "2026-12-01", "2200-12-31"})
	case schema.Format == "date-time":
		return "2026-12-01T09:00:00Z"
	case schema.Format == "email":
		return "someone@example.com"
	case schema.Pattern != "":
		return rapid.StringMatching(schema.Pattern).Example(g.Int())
	}
	return "text"
}

// corruptOneNode returns a copy of value in which one descendant is replaced or removed.
func (g valueGenerator) corruptOneNode(value any) any {
	switch parent := value.(type) {
	case map[string]any:
		if len(parent) > 0 {
			object, key := maps.Clone(parent), pickOne(g, slices.Sorted(maps.Keys(parent)))
			object[key] = g.corruptChild(parent[key])
			if g.IntN(20) == 0 {
				delete(object, key)
			}
			return object
		}
	case []any:
		if len(parent) > 0 {
			items, index := slices.Clone(parent), g.IntN(len(parent))
			items[index] = g.corruptChild(parent[index])
			return items
		}
	}
	return g.generateExtreme()
}

func (g valueGenerator) corruptChild(child any) any {
	if g.IntN(8) == 0 {
		return g.generateExtreme()
	}
	return g.corruptOneNode(child)
}

func (g valueGenerator) generateExtreme() any {
	if g.IntN(2) == 0 {
		return pickOne(g, extremeTexts)
	}
	return pickOne(g, extremeValues)
}

func (g valueGenerator) generateBytes() []byte {
	return rapid.SliceOfN(rapid.Byte(), 1, 200).Example(g.Int())
}
