package syncengine

import (
	"cmp"
	"errors"
	"slices"

	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/cee"
	"adret/server/internal/clock"
	"adret/server/internal/evaluation"
	"adret/server/internal/referencedata"
)

// evaluatedFields lists, by entity, the fields on which the result of an operation depends.
var evaluatedFields = map[api.EntityName][]string{
	api.EntityNameProject: {
		"address", "postcode", "departement", "housingType", "incomeBracket", "isMainResidence", "constructionYear",
	},
	api.EntityNameOperation: {
		"sheetCode", "params", "contractorId", "visitedAt", "incentiveOfferedAt", "signedAt", "worksStartedAt",
		"completedAt", "isRejected",
	},
	api.EntityNameContractor:       {"qualifications"},
	api.EntityNameGrantApplication: {"status", "submittedAt", "amount"},
}

func getCEERules() map[api.EntityName]entityRules {
	return map[api.EntityName]entityRules{
		api.EntityNameProject:           {beforeWrite: deriveClimateZone},
		api.EntityNameOperation:         {beforeWrite: checkOperation, afterWrite: checkOperationFiling},
		api.EntityNameContractor:        {beforeWrite: checkQualificationDates},
		api.EntityNameGrantApplication:  {beforeWrite: inheritGrantProject},
		api.EntityNameSheet:             {beforeWrite: checkSheetChange},
		api.EntityNameReferenceOverride: {beforeWrite: checkReferenceOverride},
	}
}

func deriveClimateZone(_ *writeContext, change *Change) error {
	if !change.Fields.Has("postcode") && !change.Fields.Has("departement") {
		return nil
	}
	postcode, chosenCode := change.GetRecord().GetString("postcode"), change.Fields.GetString("departement")
	if postcode == change.Previous.GetString("postcode") {
		chosenCode = cmp.Or(chosenCode, change.Previous.GetString("departement"))
	}
	departement, err := cee.ResolveDepartement(referencedata.GetBundle().Data, postcode, chosenCode)
	switch {
	case errors.Is(err, cee.ErrUnknownPostcode):
		return apperror.Invalid("postcode", "unknown_postcode", "%v", err)
	case errors.Is(err, cee.ErrDepartementRequired):
		return apperror.Invalid("departement", "departement_required", "%v", err)
	case err != nil:
		return apperror.Invalid("departement", "departement_mismatch", "%v", err)
	}
	change.Fields["departement"] = departement.Code
	change.Fields["climateZone"] = string(departement.ClimateZone)
	return nil
}

func checkOperation(w *writeContext, change *Change) error {
	if err := checkOperationBatchRules(w, change); err != nil {
		return err
	}
	return checkSheetCode(w, change)
}

func checkSheetCode(w *writeContext, change *Change) error {
	code := change.Fields.GetString("sheetCode")
	hasCode := func(sheet api.SheetDefinition) bool { return sheet.Code == code }
	if code == "" || slices.ContainsFunc(referencedata.GetBundle().Data.Sheets, hasCode) {
		return nil
	}
	data, err := evaluation.LoadReferenceData(w.tx)
	if err != nil {
		return err
	}
	if !slices.ContainsFunc(data.Sheets, hasCode) {
		return apperror.Invalid("sheetCode", apperror.FieldInvalid, "no sheet has the code %q", code)
	}
	return nil
}

func checkQualificationDates(_ *writeContext, change *Change) error {
	var contractor struct{ Qualifications []api.Qualification }
	if err := change.Fields.Decode(&contractor); err != nil {
		return err
	}
	for index, qualification := range contractor.Qualifications {
		if qualification.ValidTo.Before(qualification.ValidFrom.Time) {
			return apperror.Invalid("qualifications", "dates_reversed", "validTo of item %d is before its validFrom", index)
		}
	}
	return nil
}

func inheritGrantProject(w *writeContext, change *Change) error {
	if change.Action != api.MutationActionCreate {
		return nil
	}
	return inheritProjectID(w, change, "operationId", "operations")
}

// reevaluateOperations recomputes the operations that changes affect, and returns the ids of those
// whose result changed.
func reevaluateOperations(w *writeContext, changes []*Change) ([]uuid.UUID, error) {
	var scope evaluation.Scope
	for _, change := range changes {
		extendEvaluationScope(&scope, change)
	}
	return evaluation.Reevaluate(w.tx, scope, clock.DateOf(w.now))
}

func extendEvaluationScope(scope *evaluation.Scope, change *Change) {
	if change.Entity == api.EntityNameSheet {
		scope.SheetCodes = append(scope.SheetCodes, change.GetRecord().GetString("code"))
		return
	}
	isUpdate := change.Action == api.MutationActionUpdate
	if isUpdate && !slices.ContainsFunc(evaluatedFields[change.Entity], change.Fields.Has) {
		return
	}
	switch change.Entity {
	case api.EntityNameOperation, api.EntityNameGrantApplication:
		scope.ProjectIDs = append(scope.ProjectIDs, change.GetRecord().GetUUID("projectId"))
	case api.EntityNameContractor:
		if isUpdate {
			scope.ContractorIDs = append(scope.ContractorIDs, change.ID)
		}
	case api.EntityNameProject:
		if change.Action != api.MutationActionCreate {
			scope.ProjectIDs = append(scope.ProjectIDs, change.ID)
			scope.FormerAddresses = append(scope.FormerAddresses, evaluation.Address{
				Postcode: change.Previous.GetString("postcode"),
				Street:   change.Previous.GetString("address"),
			})
		}
	}
}
