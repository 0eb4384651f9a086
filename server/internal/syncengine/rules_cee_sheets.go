package syncengine

import (
	"net/http"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/cee"
	"adret/server/internal/evaluation"
	"adret/server/internal/referencedata"
)

func checkSheetChange(w *writeContext, change *Change) error {
	var sheet api.SheetDefinition
	if err := change.GetRecord().Decode(&sheet); err != nil {
		return err
	}
	data, err := evaluation.LoadReferenceData(w.tx)
	if err != nil {
		return err
	}
	if change.Action != api.MutationActionDelete {
		return refuseIssues(cee.ValidateSheet(sheet, data.Sheets))
	}
	// The bundled version that the sheet replaces comes back, so its dates must be free.
	for _, bundled := range referencedata.GetBundle().Data.Sheets {
		if bundled.Code == sheet.Code && bundled.Version == sheet.Version {
			return refuseIssues(cee.ValidateSheet(bundled, data.Sheets))
		}
	}
	return requireUnusedSheet(w, change)
}

func requireUnusedSheet(w *writeContext, change *Change) error {
	if err := w.recomputeDerivedFields(); err != nil {
		return err
	}
	var isInUse bool
	err := w.tx.QueryRow("SELECT EXISTS (SELECT FROM operations WHERE sheet_id = $1)", change.ID).Scan(&isInUse)
	if err != nil {
		return err
	}
	if isInUse {
		return apperror.New(http.StatusConflict, api.ErrorCodeRecordInUse, "sheet %s is used by an operation", change.ID)
	}
	return nil
}

func checkReferenceOverride(w *writeContext, change *Change) error {
	if !change.Fields.Has("value") {
		return nil
	}
	record := change.GetRecord()
	tableName, rowKey := api.ReferenceTableName(record.GetString("tableName")), record.GetString("rowKey")
	value, _ := record["value"].(map[string]any)
	switch tableName {
	case api.ReferenceTableNameIncome:
		var row api.IncomeRow
		if err := decodeTableRow("IncomeRow", rowKey, value, &row); err != nil {
			return err
		}
		return refuseIssues(cee.ValidateIncomeRow(row))
	case api.ReferenceTableNameGrant:
		return checkGrantRow(w, rowKey, value)
	}
	return referencedata.ValidateSolarOverride(tableName, rowKey, value)
}

func checkGrantRow(w *writeContext, rowKey string, value Fields) error {
	var row api.GrantRow
	if err := decodeTableRow("GrantRow", rowKey, value, &row); err != nil {
		return err
	}
	data, err := evaluation.LoadReferenceData(w.tx)
	if err != nil {
		return err
	}
	rows, err := evaluation.LoadGrantRows(w.tx)
	if err != nil {
		return err
	}
	return refuseIssues(cee.ValidateGrantRow(row, data.Sheets, rows))
}

// decodeTableRow checks value against the OpenAPI schema schemaName and against rowKey, then decodes it.
func decodeTableRow(schemaName, rowKey string, value Fields, target any) error {
	contract, err := loadContract()
	if err != nil {
		return err
	}
	schema := contract.schemas[schemaName].Value
	if issue := validateValue("value", schema, map[string]any(value)); issue != nil {
		return refuseIssues([]api.FieldError{*issue})
	}
	if key := value.GetString("key"); key != rowKey {
		return apperror.Invalid("rowKey", apperror.FieldInvalid, "rowKey %q is not value.key %q", rowKey, key)
	}
	return value.Decode(target)
}

// refuseIssues returns a 422 error with one field error per issue, or nil if there is none.
func refuseIssues(issues []api.FieldError) error {
	if len(issues) == 0 {
		return nil
	}
	refusal := apperror.Invalid(issues[0].Field, issues[0].Code, "%s", issues[0].Message)
	refusal.FieldErrors = issues
	return refusal
}
