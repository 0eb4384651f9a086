package evaluation

import (
	"encoding/json"
	"errors"
	"maps"
	"slices"

	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/cee"
	"adret/server/internal/store"
)

// derivedFields are the columns of an operation that this package writes.
type derivedFields struct {
	ID          uuid.UUID `json:"id"`
	GrantAmount *string   `json:"grantAmount"`
	cee.Result
}

type storedOperation struct {
	Input              cee.Input
	Stored             derivedFields
	CurrentGrantAmount *string
	// IsLocked operations are in a closed batch. They still count for cumulation and duplicates.
	IsLocked bool
	link     cee.OperationLink
}

const selectOperations = `
SELECT o.id, o.project_id, o.is_rejected, coalesce(b.status <> 'open', false),
  o.sheet_code, o.params, coalesce(c.qualifications, '[]'),
  coalesce(to_char(o.visited_at, 'YYYY-MM-DD'), ''), coalesce(to_char(o.incentive_offered_at, 'YYYY-MM-DD'), ''),
  coalesce(to_char(o.signed_at, 'YYYY-MM-DD'), ''), coalesce(to_char(o.works_started_at, 'YYYY-MM-DD'), ''),
  coalesce(to_char(o.completed_at, 'YYYY-MM-DD'), ''), coalesce(to_char(g.submitted_at, 'YYYY-MM-DD'), ''),
  CASE WHEN g.status NOT IN ('refused', 'withdrawn') THEN trim_scale(g.amount)::text END,
  trim_scale(o.grant_amount)::text, o.sheet_id::text, o.sheet_version, trim_scale(o.base_cumac)::text,
  trim_scale(o.precarity_factor)::text, trim_scale(o.final_cumac)::text, o.bonus_code, o.certificate_class,
  o.eligibility, o.warnings, o.is_eligible
FROM operations o
LEFT JOIN batches b ON b.org_id = o.org_id AND b.id = o.batch_id
LEFT JOIN contractors c ON c.org_id = o.org_id AND c.id = o.contractor_id
LEFT JOIN grant_applications g ON g.org_id = o.org_id AND g.operation_id = o.id
WHERE o.org_id = $1 AND o.project_id = ANY($2)`

func loadOperations(tx *store.Tx, projects projectChunk) ([]storedOperation, error) {
	rows, err := tx.Query(selectOperations, tx.OrgID, slices.Collect(maps.Keys(projects)))
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	var operations []storedOperation
	// Many operations share a contractor, or have the same list of results.
	qualificationsCache := decodingCache[[]api.Qualification]{}
	eligibilityCache := decodingCache[[]api.CriterionResult]{}
	warningsCache := decodingCache[[]api.OperationWarning]{}
	for rows.Next() {
		var row storedOperation
		var params, qualifications, eligibility, warnings []byte
		operation, stored := &row.Input.Operation, &row.Stored
		err := rows.Scan(&stored.ID, &row.link.ProjectID, &row.link.IsRejected, &row.IsLocked,
			&operation.SheetCode, &params, &qualifications,
			&operation.VisitedAt, &operation.IncentiveOfferedAt, &operation.SignedAt, &operation.WorksStartedAt,
			&operation.CompletedAt, &row.Input.GrantSubmittedAt, &row.CurrentGrantAmount,
			&stored.GrantAmount, &stored.SheetID, &stored.SheetVersion, &stored.BaseCumac,
			&stored.PrecarityFactor, &stored.FinalCumac, &stored.BonusCode, &stored.CertificateClass,
			&eligibility, &warnings, &stored.IsEligible)
		if err != nil {
			return nil, err
		}
		err = errors.Join(
			json.Unmarshal(params, &operation.Params),
			qualificationsCache.decode(qualifications, &row.Input.Qualifications),
			eligibilityCache.decode(eligibility, &stored.Eligibility),
			warningsCache.decode(warnings, &stored.Warnings),
		)
		if err != nil {
			return nil, err
		}
		project := projects[row.link.ProjectID]
		row.Input.Project = project.Project
		row.link.ID, row.link.AddressKey, row.link.SheetCode = stored.ID.String(), project.addressKey, operation.SheetCode
		operations = append(operations, row)
	}
	return operations, rows.Err()
}

// decodingCache decodes each distinct JSON text once. Callers share the values and must not modify them.
type decodingCache[T any] map[string]T

func (cache decodingCache[T]) decode(text []byte, target *T) error {
	if value, isCached := cache[string(text)]; isCached {
		*target = value
		return nil
	}
	if err := json.Unmarshal(text, target); err != nil {
		return err
	}
	cache[string(text)] = *target
	return nil
}

const updateOperations = `
UPDATE operations o SET
  grant_amount = u."grantAmount", sheet_id = u."sheetId", sheet_version = u."sheetVersion",
  base_cumac = u."baseCumac", precarity_factor = u."precarityFactor", final_cumac = u."finalCumac",
  bonus_code = u."bonusCode", certificate_class = u."certificateClass", eligibility = u.eligibility,
  warnings = u.warnings, is_eligible = u."isEligible"
FROM jsonb_to_recordset($2) AS u(
  id uuid, "grantAmount" numeric, "sheetId" uuid, "sheetVersion" text, "baseCumac" numeric,
  "precarityFactor" numeric, "finalCumac" numeric, "bonusCode" text, "certificateClass" text,
  eligibility jsonb, warnings jsonb, "isEligible" boolean)
WHERE o.org_id = $1 AND o.id = u.id`

func saveUpdates(tx *store.Tx, updates []derivedFields) error {
	if len(updates) == 0 {
		return nil
	}
	text, err := json.Marshal(updates)
	if err != nil {
		return err
	}
	return tx.Execute(updateOperations, tx.OrgID, string(text))
}
