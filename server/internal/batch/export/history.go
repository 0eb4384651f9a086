package export

import (
	"bytes"
	"cmp"
	"encoding/json"
	"io"
	"iter"
	"strings"
	"time"

	"github.com/google/uuid"

	"adret/server/api"
)

// HistoryEntry is an audit entry of a batch, of one of its operations or of one of its settlements.
type HistoryEntry struct {
	// ParisTime is the wall-clock time in Europe/Paris, since a spreadsheet has no time zones.
	ParisTime time.Time
	UserEmail string
	Entity    api.EntityName
	EntityID  uuid.UUID
	Action    api.MutationAction
	// Field is a column name or params.<key>. It is empty for a creation or a deletion, whose
	// value is the whole record.
	Field        string
	OldValue     []byte
	NewValue     []byte
	IsSuperseded bool
}

// RecordNames maps record ids to the reference or name under which users know them.
type RecordNames map[string]string

// WriteHistory writes entries as an XLSX workbook in French. sheets give the labels of parameters.
func WriteHistory(writer io.Writer, entries iter.Seq2[HistoryEntry, error], names RecordNames, sheets []api.SheetDefinition) error {
	labels := collectParameterLabels(sheets)
	formatCell := func(field string, jsonText []byte) string {
		return labels.getOptionLabel(field, names.formatJSON(field, jsonText))
	}
	columns := []column[HistoryEntry]{
		{"Date (heure de Paris)", 20, dateTimeFormat, func(row HistoryEntry) any { return row.ParisTime }},
		{"Auteur", 30, textFormat, func(row HistoryEntry) any { return row.UserEmail }},
		{"Objet", 12, textFormat, func(row HistoryEntry) any { return entityLabels[row.Entity] }},
		{"Référence", 18, textFormat, func(row HistoryEntry) any { return names.getName(row.EntityID.String()) }},
		{"Action", 26, textFormat, func(row HistoryEntry) any { return getActionLabel(row) }},
		{"Champ", 30, textFormat, func(row HistoryEntry) any { return labels.getFieldLabel(row.Field) }},
		{"Ancienne valeur", 40, textFormat, func(row HistoryEntry) any { return formatCell(row.Field, row.OldValue) }},
		{"Nouvelle valeur", 40, textFormat, func(row HistoryEntry) any { return formatCell(row.Field, row.NewValue) }},
	}
	return writeWorkbook(writer, "Historique", columns, entries)
}

func getActionLabel(entry HistoryEntry) string {
	if entry.IsSuperseded {
		return "Modification non retenue"
	}
	return actionLabels[entry.Action]
}

func (names RecordNames) getName(id string) string {
	if name, isKnown := names[id]; isKnown {
		return name
	}
	return "(élément supprimé)"
}

// formatJSON returns the French text of the JSON value of field.
func (names RecordNames) formatJSON(field string, jsonText []byte) string {
	decoder := json.NewDecoder(bytes.NewReader(jsonText))
	decoder.UseNumber()
	var value any
	if err := decoder.Decode(&value); err != nil {
		return string(jsonText)
	}
	return names.formatValue(field, value)
}

func (names RecordNames) formatValue(field string, value any) string {
	switch value := value.(type) {
	case bool:
		if value {
			return "Oui"
		}
		return "Non"
	case json.Number:
		return strings.Replace(value.String(), ".", ",", 1)
	case string:
		return names.formatString(field, value)
	case []any:
		items := make([]string, len(value))
		for index, item := range value {
			items[index] = names.formatValue(field, item)
		}
		return strings.Join(items, ", ")
	case map[string]any:
		return names.formatObject(value)
	default:
		return ""
	}
}

func (names RecordNames) formatString(field, value string) string {
	switch {
	case field == "status" || field == "certificate_class":
		return valueLabels[value]
	case field == "acknowledged_warnings":
		return cmp.Or(warningLabels[api.WarningCode(value)], value)
	case strings.HasSuffix(field, "_id"):
		return names.getName(value)
	case strings.HasSuffix(field, "_at"):
		return formatDateOrInstant(value)
	default:
		return value
	}
}

// formatObject lists the labelled, non-empty fields of a whole record or of a party snapshot.
func (names RecordNames) formatObject(object map[string]any) string {
	var parts []string
	for _, field := range historyFields {
		if text := names.formatValue(field.name, object[field.name]); text != "" {
			parts = append(parts, field.label+" : "+text)
		}
	}
	return strings.Join(parts, " ; ")
}
