package export

import (
	"encoding/xml"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func renderXML(t require.TestingT, document Document) string {
	var content strings.Builder
	require.NoError(t, WriteRegistryXML(&content, document))
	return content.String()
}

func parseXML(t require.TestingT, content string) xmlBatch {
	var root xmlBatch
	require.NoError(t, xml.Unmarshal([]byte(content), &root))
	return root
}

// scripts/validate-export-schema.sh validates the same file against the XSD.
func TestRegistryXMLMatchesGoldenFile(t *testing.T) {
	expected, err := os.ReadFile("testdata/batch.xml")
	require.NoError(t, err)

	assert.Equal(t, string(expected), renderXML(t, createDocument()))
}

func TestRegistryXMLKeepsLeadingZeros(t *testing.T) {
	content := renderXML(t, createDocument())

	assert.Contains(t, content, "<siren>069805133</siren>")
	assert.Contains(t, content, "<codePostal>01000</codePostal>")
}

func TestRegistryXMLKeepsNamesAsTyped(t *testing.T) {
	operations := parseXML(t, renderXML(t, createDocument())).Operations

	assert.EqualValues(t, "Lefèvre-Müller", operations[0].ClientName)
	assert.EqualValues(t, "Dupont & Fils <SARL>", operations[1].ClientName)
}

func TestRegistryXMLRemovesControlCharacters(t *testing.T) {
	operations := parseXML(t, renderXML(t, createDocument())).Operations

	assert.EqualValues(t, "Lyon 3e", operations[1].City)
}

func TestRegistryXMLRoundTripsAnyText(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		text := rapid.String().Draw(t, "text")
		document := createDocument()
		document.Operations[0].Snapshot.Address = text
		document.Operations[0].Parameters = map[string]string{text: text}

		operation := parseXML(t, renderXML(t, document)).Operations[0]

		expected := xmlText(removeControlCharacters(text))
		assert.Equal(t, expected, operation.Address)
		assert.Equal(t, []xmlParameter{{Name: expected, Value: expected}}, operation.Parameters)
	})
}
