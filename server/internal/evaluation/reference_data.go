package evaluation

import (
	"encoding/json"
	"fmt"

	"adret/server/api"
	"adret/server/internal/cee"
	"adret/server/internal/referencedata"
	"adret/server/internal/store"
)

const selectSheets = `
SELECT coalesce(json_agg(json_build_object(
  'id', id, 'code', code, 'version', version, 'validFrom', valid_from, 'validTo', valid_to, 'params', params,
  'forfaitTable', forfait_table, 'criteria', criteria, 'precarityFactors', precarity_factors, 'details', details)), '[]')
FROM sheets WHERE org_id = $1`

const selectGrantRows = `
SELECT coalesce(json_agg(value), '[]') FROM reference_overrides WHERE org_id = $1 AND table_name = 'grant'`

// LoadReferenceData returns the bundled data with the organisation's sheets in place.
func LoadReferenceData(tx *store.Tx) (*api.ReferenceData, error) {
	ownSheets, err := queryJSONArray[api.SheetDefinition](tx, selectSheets)
	if err != nil {
		return nil, fmt.Errorf("load sheets: %w", err)
	}
	return cee.OverlaySheets(referencedata.GetBundle().Data, ownSheets), nil
}

// LoadGrantRows returns the bundled grant table with the organisation's rows in place.
func LoadGrantRows(tx *store.Tx) ([]api.GrantRow, error) {
	rows, err := queryJSONArray[api.GrantRow](tx, selectGrantRows)
	if err != nil {
		return nil, fmt.Errorf("load grant rows: %w", err)
	}
	isOverridden := map[string]bool{}
	for _, row := range rows {
		isOverridden[row.Key] = true
	}
	for _, row := range referencedata.GetBundle().Data.Grant {
		if !isOverridden[row.Key] {
			rows = append(rows, row)
		}
	}
	return rows, nil
}

func queryJSONArray[T any](tx *store.Tx, query string) ([]T, error) {
	var text []byte
	if err := tx.QueryRow(query, tx.OrgID).Scan(&text); err != nil {
		return nil, err
	}
	var items []T
	err := json.Unmarshal(text, &items)
	return items, err
}
