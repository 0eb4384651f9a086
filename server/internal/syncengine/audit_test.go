package syncengine

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
)

// replayAuditEntries rebuilds an operation from its entries.
func replayAuditEntries(t *testing.T, entries []api.AuditEntry) Fields {
	var record Fields
	require.NoError(t, json.Unmarshal([]byte(*entries[0].NewValue), &record))
	for _, entry := range entries[1:] {
		if entry.IsSuperseded {
			continue
		}
		var value any
		require.NoError(t, json.Unmarshal([]byte(*entry.NewValue), &value))
		if key, isParam := strings.CutPrefix(*entry.Field, paramsPrefix); isParam {
			record[paramsField] = mergeParams(record[paramsField].(map[string]any), map[string]any{key: value})
		} else {
			record[*entry.Field] = value
		}
	}
	return record
}

func TestAuditLogReplaysToTheFinalRecord(t *testing.T) {
	f := newConflictFixture(t)
	f.online.pushAccepted(f.online.newUpdate(api.EntityNameOperation, f.operationID,
		Fields{"params": Fields{"surface": 70.1, "resistance": 7}, "costAmount": "1200.50", "signedAt": "2026-12-01"}))
	f.pushInReverseOrder(api.EntityNameOperation, f.operationID,
		Fields{"costAmount": "1", "params": Fields{"resistance": nil}}, Fields{"costAmount": "1300.10"})

	replayed := replayAuditEntries(t, f.online.listAuditEntries(f.operationID))

	expected := f.online.getRecord(api.EntityNameOperation, f.operationID)
	for _, unaudited := range []string{"syncVersion", "updatedAt", "eligibility", "warnings", "snapshot"} {
		delete(expected, unaudited)
		delete(replayed, unaudited)
	}
	assert.Equal(t, expected, replayed)
}

func TestAuditEntriesFilterByProjectWithItsChildren(t *testing.T) {
	device := newAdminDevice(t)
	projectID := device.insertProject()
	device.createRecord(api.EntityNameRoofFace, newRoofFaceFields(projectID))
	device.insertProject()

	page, err := device.engine.ListAuditEntries(t.Context(), device.tenant, api.ListAuditEntriesParams{ProjectID: &projectID})

	require.NoError(t, err)
	require.Len(t, page.Entries, 2)
	assert.Equal(t, api.EntityNameRoofFace, page.Entries[0].Entity)
}

func TestAuditEntriesFilterByBatchWithItsOperations(t *testing.T) {
	device := newAdminDevice(t)
	operation := device.insertClosedOperation()
	device.insertClosedOperation()

	page, err := device.engine.ListAuditEntries(t.Context(), device.tenant, api.ListAuditEntriesParams{BatchID: operation.BatchID})

	require.NoError(t, err)
	entityIDs := map[string]bool{}
	for _, entry := range page.Entries {
		entityIDs[entry.EntityID.String()] = true
	}
	assert.Equal(t, map[string]bool{operation.ID.String(): true, operation.BatchID.String(): true}, entityIDs)
}

func TestAuditEntriesPageBackwards(t *testing.T) {
	device := newAdminDevice(t)
	olderID, newerID := device.insertProject(), device.insertProject()

	page, err := device.engine.ListAuditEntries(t.Context(), device.tenant,
		api.ListAuditEntriesParams{Before: &device.listAuditEntries(newerID)[0].Sequence, Limit: new(1)})

	require.NoError(t, err)
	assert.True(t, page.HasMore)
	assert.Equal(t, olderID, page.Entries[0].EntityID)
}
