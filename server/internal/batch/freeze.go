package batch

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"adret/server/internal/evaluation"
	"adret/server/internal/store"
)

// The snapshot has the shape of api.OperationSnapshot. Recording the acknowledged warnings on the
// row gives each acknowledgement its audit entry.
const freezeOperationsSQL = `
UPDATE operations operation SET
  acknowledged_warnings = CASE
    WHEN acknowledged_warnings @> jsonb_path_query_array(warnings, '$[*].code') THEN acknowledged_warnings
    ELSE (SELECT jsonb_agg(DISTINCT warning -> 'code') FROM jsonb_array_elements(warnings) warning)
  END,
  snapshot = (
    SELECT jsonb_strip_nulls(jsonb_build_object(
      'clientName', project.client_name,
      'clientFirstName', project.client_first_name,
      'address', project.address,
      'postcode', project.postcode,
      'city', project.city,
      'phone', project.phone,
      'email', project.email,
      'climateZone', project.climate_zone,
      'incomeBracket', project.income_bracket,
      'householdSize', project.household_size,
      'housingType', project.housing_type,
      'contractorName', contractor.name,
      'contractorSiren', contractor.siren,
      'contractorSiret', contractor.siret,
      'rgeNumbers', (
        SELECT jsonb_agg(qualification -> 'number') FROM jsonb_array_elements(contractor.qualifications) qualification
        WHERE operation.signed_at BETWEEN (qualification ->> 'validFrom')::date AND (qualification ->> 'validTo')::date
      ),
      'sheetTitle', $3::jsonb -> operation.sheet_id::text
    ))
    FROM projects project
    LEFT JOIN contractors contractor ON (contractor.org_id, contractor.id) = (operation.org_id, operation.contractor_id)
    WHERE (project.org_id, project.id) = (operation.org_id, operation.project_id)
  )
WHERE org_id = $1 AND batch_id = $2`

// The snapshot has the shape of api.PartySnapshot.
const freezeBatchSQL = `
UPDATE batches batch SET status = 'closed', closed_at = $3, closed_by = $4,
  party_snapshot = jsonb_build_object(
    'name', party.name,
    'siren', party.siren,
    'registryAccountId', party.registry_account_id,
    'pricePerMWhc', trim_scale(party.price_per_mwhc)::text,
    'precarityPricePerMWhc', trim_scale(party.precarity_price_per_mwhc)::text
  )
FROM obligated_parties party
WHERE batch.org_id = $1 AND batch.id = $2 AND (party.org_id, party.id) = (batch.org_id, batch.obligated_party_id)`

// freeze snapshots an open batch and closes it. From then on the database refuses changes to it.
func freeze(tx *store.Tx, batchID uuid.UUID, now time.Time) error {
	referenceData, err := evaluation.LoadReferenceData(tx)
	if err != nil {
		return err
	}
	titlesByID := map[string]string{}
	for _, sheet := range referenceData.Sheets {
		titlesByID[sheet.ID] = sheet.Details.Title.Fr
	}
	sheetTitles, err := toJSONText(titlesByID)
	if err != nil {
		return err
	}
	if err := tx.Execute(freezeOperationsSQL, tx.OrgID, batchID, sheetTitles); err != nil {
		return fmt.Errorf("snapshot the operations of batch %s: %w", batchID, err)
	}
	if err := tx.Execute(freezeBatchSQL, tx.OrgID, batchID, now, tx.Email); err != nil {
		return fmt.Errorf("close batch %s: %w", batchID, err)
	}
	return nil
}

func toJSONText(value any) (string, error) {
	text, err := json.Marshal(value)
	return string(text), err
}
