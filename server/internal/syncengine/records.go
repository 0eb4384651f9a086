package syncengine

import (
	"bytes"
	"context"
	"database/sql"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/store"
)

// Write is one change that does not come from a device's queue.
type Write struct {
	Entity api.EntityName
	Action api.MutationAction
	ID     uuid.UUID
	// Fields holds values as encoding/json decodes them.
	Fields Fields
}

// WriteRecord applies write as an edit made now, with the same rules as Push. It returns the
// resulting record in the wire format, or nil after a delete.
func (e *Engine) WriteRecord(ctx context.Context, tenant store.Tenant, write Write) (record json.RawMessage, err error) {
	w := &writeContext{Dependencies: e.dependencies, now: e.dependencies.Clock.Now()}
	m := &mutation{ID: uuid.New(), Entity: write.Entity, EntityID: write.ID, Action: write.Action, Fields: write.Fields, EditedAt: w.now}
	err = e.dependencies.Store.WithTenantTransaction(ctx, tenant, func(tx *store.Tx) error {
		w.tx = tx
		if _, err := e.applyMutation(w, m); err != nil {
			return err
		}
		if err := w.recomputeDerivedFields(); err != nil || write.Action == api.MutationActionDelete {
			return err
		}
		record, err = e.readRecord(tx, write.Entity, write.ID)
		return err
	})
	if err != nil {
		return nil, err
	}
	runCommitHooks(ctx, w.commitHooks)
	return record, nil
}

// GetRecord returns one record in the wire format.
func (e *Engine) GetRecord(ctx context.Context, tenant store.Tenant, name api.EntityName, id uuid.UUID) (record json.RawMessage, err error) {
	err = e.dependencies.Store.WithTenantSnapshot(ctx, tenant, func(tx *store.Tx) error {
		record, err = e.readRecord(tx, name, id)
		return err
	})
	return record, err
}

// readRecord is GetRecord inside the caller's tenant transaction.
func (e *Engine) readRecord(tx *store.Tx, name api.EntityName, id uuid.UUID) (json.RawMessage, error) {
	entity, err := e.getEntity(name)
	if err != nil {
		return nil, err
	}
	var record bytes.Buffer
	if err := entity.appendRecords(tx, &record, "WHERE id = $1", id); err != nil {
		return nil, err
	}
	if record.Len() == 0 {
		return nil, entity.newNotFoundError(id)
	}
	return record.Bytes(), nil
}

// ListRecords returns a JSON array of at most limit records whose id is greater than after, in id order.
func (e *Engine) ListRecords(ctx context.Context, tenant store.Tenant, name api.EntityName, after uuid.UUID, limit int) (json.RawMessage, error) {
	entity, err := e.getEntity(name)
	if err != nil {
		return nil, err
	}
	page := bytes.NewBufferString("[")
	err = e.dependencies.Store.WithTenantSnapshot(ctx, tenant, func(tx *store.Tx) error {
		return entity.appendRecords(tx, page, "WHERE id > $1 ORDER BY id LIMIT $2", after, limit)
	})
	page.WriteByte(']')
	return page.Bytes(), err
}

// appendRecords writes the rows that clauses select, in the wire format and separated by commas.
// PostgreSQL renders the JSON, and the server copies it without decoding it.
func (entity *entitySchema) appendRecords(tx *store.Tx, output *bytes.Buffer, clauses string, arguments ...any) error {
	query := fmt.Sprintf("SELECT row_to_json(record) FROM (SELECT %s FROM %s %s) record", entity.projection, entity.table, clauses)
	return appendJSONRows(tx, output, query, arguments...)
}

func appendJSONRows(tx *store.Tx, output *bytes.Buffer, query string, arguments ...any) error {
	rows, err := tx.Query(query, arguments...)
	if err != nil {
		return err
	}
	defer rows.Close()
	var text sql.RawBytes
	for separator := ""; rows.Next(); separator = "," {
		if err := rows.Scan(&text); err != nil {
			return err
		}
		output.WriteString(separator)
		output.Write(text)
	}
	return rows.Err()
}
