package syncengine

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"adret/server/api"
	"adret/server/internal/store"
)

const defaultPullLimit = 2000

// Pull returns one page of changes, as the JSON of api.PullPage, read from one snapshot.
func (e *Engine) Pull(ctx context.Context, tenant store.Tenant, params api.PullChangesParams) (json.RawMessage, error) {
	var output bytes.Buffer
	err := e.dependencies.Store.WithTenantSnapshot(ctx, tenant, func(tx *store.Tx) error {
		epoch, latestVersion, err := e.readCursor(tx)
		if err != nil {
			return err
		}
		page := &pullPage{entities: e.selectEntities(params.Entities), lastVersion: latestVersion}
		if params.Since != nil && (params.Epoch == nil || *params.Epoch == epoch) {
			page.since = *params.Since
		}
		if page.since < latestVersion {
			if err := page.plan(tx, getValueOr(params.Limit, defaultPullLimit)); err != nil {
				return err
			}
		}
		fmt.Fprintf(&output, `{"epoch":"%s","version":%d,"hasMore":%t,`, epoch, page.lastVersion, page.hasMore)
		if page.hasMore && page.since == 0 {
			remainingCount, err := page.countRemainingRecords(tx)
			if err != nil {
				return err
			}
			fmt.Fprintf(&output, `"remainingCount":%d,`, remainingCount)
		}
		return page.appendChanges(tx, &output)
	})
	return output.Bytes(), err
}

func (e *Engine) selectEntities(names *[]api.EntityName) []*entitySchema {
	if names == nil || len(*names) == 0 {
		return e.contract.entities
	}
	return slices.DeleteFunc(slices.Clone(e.contract.entities), func(entity *entitySchema) bool {
		return !slices.Contains(*names, entity.Name)
	})
}

func (p *pullPage) appendChanges(tx *store.Tx, output *bytes.Buffer) error {
	const versionRange = "sync_version > $1 AND sync_version <= $2"
	output.WriteString(`"records":{`)
	separator := ""
	for _, entity := range p.entities {
		if !p.changedTables[entity.table] {
			continue
		}
		fmt.Fprintf(output, `%s"%s":[`, separator, entity.Name)
		if err := entity.appendRecords(tx, output, "WHERE "+versionRange+" ORDER BY sync_version", p.since, p.lastVersion); err != nil {
			return err
		}
		output.WriteByte(']')
		separator = ","
	}
	output.WriteString(`},"tombstones":[`)
	if p.changedTables[tombstonesTable] {
		query := "SELECT json_build_object('entity', entity, 'id', id) FROM tombstones WHERE " +
			versionRange + " AND " + p.buildTombstoneFilter() + " ORDER BY sync_version"
		if err := appendJSONRows(tx, output, query, p.since, p.lastVersion); err != nil {
			return err
		}
	}
	output.WriteString("]}")
	return nil
}

func getValueOr[T any](pointer *T, fallback T) T {
	if pointer == nil {
		return fallback
	}
	return *pointer
}
