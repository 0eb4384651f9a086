package syncengine

import (
	"context"
	"encoding/json"

	"github.com/shopspring/decimal"

	"adret/server/api"
	"adret/server/internal/store"
)

const (
	defaultAuditLimit = 200
	// The log shows that a logo changed. The image stays in the database.
	logoField       = "logo"
	logoPlaceholder = `"(image)"`
)

// AuditPage is the response of GET /audit-entries.
type AuditPage struct {
	Entries []api.AuditEntry `json:"entries"`
	HasMore bool             `json:"hasMore"`
}

// ListAuditEntries returns entries in ascending order if params.After is set, otherwise descending.
func (e *Engine) ListAuditEntries(ctx context.Context, tenant store.Tenant, params api.ListAuditEntriesParams) (AuditPage, error) {
	limit := getValueOr(params.Limit, defaultAuditLimit)
	entries := []api.AuditEntry{}
	err := e.dependencies.Store.WithTenantSnapshot(ctx, tenant, func(tx *store.Tx) error {
		query := tx.Table("audit_entries").Limit(limit + 1)
		if params.After != nil {
			query = query.Where("sequence > ?", *params.After).Order("sequence")
		} else {
			query = query.Order("sequence DESC")
		}
		if params.Before != nil {
			query = query.Where("sequence < ?", *params.Before)
		}
		if params.ProjectID != nil {
			query = query.Where("project_id = ?", *params.ProjectID)
		}
		if params.BatchID != nil {
			query = query.Where("batch_id = ?", *params.BatchID)
		}
		return query.Find(&entries).Error
	})
	if err != nil {
		return AuditPage{}, err
	}
	page := AuditPage{Entries: entries[:min(len(entries), limit)], HasMore: len(entries) > limit}
	for index := range page.Entries {
		if err := e.convertAuditEntry(&page.Entries[index]); err != nil {
			return AuditPage{}, err
		}
	}
	return page, nil
}

// convertAuditEntry turns the column names and values that the triggers log into the wire format.
func (e *Engine) convertAuditEntry(entry *api.AuditEntry) error {
	entity, err := e.getEntity(entry.Entity)
	if err != nil {
		return err
	}
	entry.At = entry.At.UTC()
	field := entity.fieldsByColumn[getValueOr(entry.Field, "")]
	if field != nil {
		entry.Field = &field.name
	}
	for _, text := range []*string{entry.OldValue, entry.NewValue} {
		switch {
		case text == nil:
		case entry.Field == nil:
			*text, err = entity.convertAuditedRow(*text)
		default:
			*text, err = toJSONText(convertAuditedValue(field, json.RawMessage(*text)))
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func (entity *entitySchema) convertAuditedRow(text string) (string, error) {
	var row map[string]json.RawMessage
	if err := json.Unmarshal([]byte(text), &row); err != nil {
		return "", err
	}
	record := make(map[string]json.RawMessage, len(row))
	for column, value := range row {
		if field := entity.fieldsByColumn[column]; field != nil {
			record[field.name] = convertAuditedValue(field, value)
		}
	}
	return toJSONText(record)
}

// convertAuditedValue takes a nil field for a parameter, or for a column that the API does not show.
func convertAuditedValue(field *fieldSchema, value json.RawMessage) json.RawMessage {
	if field == nil || string(value) == "null" {
		return value
	}
	if field.name == logoField {
		return json.RawMessage(logoPlaceholder)
	}
	var amount decimal.Decimal
	if field.isDecimal() && amount.UnmarshalJSON(value) == nil {
		return json.RawMessage(`"` + amount.String() + `"`)
	}
	return value
}
