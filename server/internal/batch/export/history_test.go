package export

import (
	"bytes"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/referencedata"
)

var (
	historyRecordID = uuid.MustParse("00000000-0000-4000-8000-000000000001")
	historyBatchID  = "00000000-0000-4000-8000-000000000002"
	historyNames    = RecordNames{historyRecordID.String(): "OP-000001", historyBatchID: "LOT-0001"}
)

func renderHistoryRow(t *testing.T, entry HistoryEntry) []string {
	var content bytes.Buffer
	entries := func(yield func(HistoryEntry, error) bool) { yield(entry, nil) }
	require.NoError(t, WriteHistory(&content, entries, historyNames, referencedata.GetBundle().Data.Sheets))
	return readRows(t, openWorkbook(t, &content))[1]
}

func createHistoryEntry() HistoryEntry {
	return HistoryEntry{
		ParisTime: time.Date(2027, time.January, 11, 10, 30, 5, 0, time.UTC),
		UserEmail: "agent@example.com",
		Entity:    api.EntityNameOperation,
		EntityID:  historyRecordID,
		Action:    api.MutationActionUpdate,
		Field:     "status",
		OldValue:  []byte(`"eligible"`),
		NewValue:  []byte(`"batched"`),
	}
}

func TestHistorySaysWhoChangedWhatAndWhen(t *testing.T) {
	assert.Equal(t, []string{
		"11/01/2027 10:30:05", "agent@example.com", "Opération", "OP-000001", "Modification", "Statut", "Éligible", "En lot",
	}, renderHistoryRow(t, createHistoryEntry()))
}

func TestHistoryMarksASupersededWrite(t *testing.T) {
	entry := createHistoryEntry()
	entry.IsSuperseded = true

	assert.Equal(t, "Modification non retenue", renderHistoryRow(t, entry)[4])
}

func TestHistoryLabelsAParameterAndItsOptions(t *testing.T) {
	entry := createHistoryEntry()
	entry.Field, entry.OldValue, entry.NewValue = "params.replacedHeating", []byte(`"oil"`), []byte(`"gas"`)

	assert.Equal(t, []string{"Chauffage remplacé", "Fioul", "Gaz"}, renderHistoryRow(t, entry)[5:])
}

func TestHistoryFormatsValuesInFrench(t *testing.T) {
	for _, testCase := range []struct{ field, jsonText, expected string }{
		{"expected_amount", `2200.50`, "2200,50"},
		{"is_rejected", `true`, "Oui"},
		{"acknowledged_warnings", `["qualification_missing"]`, "Qualification RGE manquante"},
		{"validated_at", `"2027-01-04"`, "04/01/2027"},
		{"closed_at", `"2027-01-04T23:30:00+00:00"`, "05/01/2027"},
		{"batch_id", `"` + historyBatchID + `"`, "LOT-0001"},
		{"batch_id", `null`, ""},
		{"batch_id", ``, ""},
		{"", `{"id": "x", "amount": 600, "reference": "VIR 42", "void_reason": null}`, "Référence : VIR 42 ; Montant (€) : 600"},
	} {
		assert.Equal(t, testCase.expected, historyNames.formatJSON(testCase.field, []byte(testCase.jsonText)))
	}
}
