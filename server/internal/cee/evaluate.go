// Package cee computes the volume and eligibility of operations from sheet data. It does no I/O.
// src/domain/cee is its twin, and both run the vectors of testdata/cee.
package cee

import (
	"cmp"
	"slices"

	"adret/server/api"
)

// Operation holds YYYY-MM-DD dates. An empty date has no value.
type Operation struct {
	SheetCode          string              `json:"sheetCode"`
	Params             api.OperationParams `json:"params"`
	VisitedAt          string              `json:"visitedAt"`
	IncentiveOfferedAt string              `json:"incentiveOfferedAt"`
	SignedAt           string              `json:"signedAt"`
	WorksStartedAt     string              `json:"worksStartedAt"`
	CompletedAt        string              `json:"completedAt"`
}

// Project is the dwelling and the household. ConstructionYear is 0 when unknown.
type Project struct {
	Departement      string            `json:"departement"`
	HousingType      api.HousingType   `json:"housingType"`
	IncomeBracket    api.IncomeBracket `json:"incomeBracket"`
	IsMainResidence  bool              `json:"isMainResidence"`
	ConstructionYear int               `json:"constructionYear"`
}

// Input is everything that the result of one operation depends on, besides reference data and the date.
type Input struct {
	Operation      Operation           `json:"operation"`
	Project        Project             `json:"project"`
	Qualifications []api.Qualification `json:"qualifications"`
	// SiblingSheetCodes are those of the project's other operations, without the rejected ones.
	SiblingSheetCodes []string `json:"siblingSheetCodes"`
	// DuplicateOperationID is another operation under the same sheet at the same address.
	DuplicateOperationID string `json:"duplicateOperationId"`
	GrantSubmittedAt     string `json:"grantSubmittedAt"`
}

// Result holds the fields of an operation that its evaluation sets.
type Result struct {
	SheetID          *string                `json:"sheetId"`
	SheetVersion     *string                `json:"sheetVersion"`
	BaseCumac        *string                `json:"baseCumac"`
	PrecarityFactor  *string                `json:"precarityFactor"`
	FinalCumac       *string                `json:"finalCumac"`
	BonusCode        *string                `json:"bonusCode"`
	CertificateClass api.CertificateClass   `json:"certificateClass"`
	Eligibility      []api.CriterionResult  `json:"eligibility"`
	Warnings         []api.OperationWarning `json:"warnings"`
	IsEligible       bool                   `json:"isEligible"`
}

// Evaluate computes the volume and eligibility of one operation. Before the signature, the figures
// are those of a signature on today.
func Evaluate(input Input, data *api.ReferenceData, today string) Result {
	engagementDate := cmp.Or(input.Operation.SignedAt, today)
	bracket := input.Project.IncomeBracket
	result := Result{
		CertificateClass: getCertificateClass(data, bracket, engagementDate),
		Warnings:         []api.OperationWarning{},
	}
	departement := findDepartement(data, input.Project.Departement)
	sheet := findSheetVersion(data.Sheets, input.Operation.SheetCode, engagementDate)
	if sheet == nil || departement == nil {
		result.Eligibility = []api.CriterionResult{createResult(criterionSheetVersion, false)}
		return result
	}

	contextValues := createContextValues(input, departement, engagementDate)
	parameters := resolveParameters(sheet, input.Operation.Params, contextValues)
	applied := selectFactor(sheet.PrecarityFactors, parameters.values, bracket, engagementDate)
	result.SheetID, result.SheetVersion = &sheet.ID, &sheet.Version
	result.PrecarityFactor, result.BonusCode = new(applied.factor.String()), applied.bonusCode

	result.Eligibility = checkSheetCriteria(sheet, parameters)
	baseCumac, hasVolume := computeBaseCumac(sheet.ForfaitTable, parameters.values, departement.ClimateZone)
	if hasVolume {
		result.BaseCumac = new(baseCumac.String())
		result.FinalCumac = new(computeFinalCumac(baseCumac, applied).String())
	} else if areAllPassing(result.Eligibility) {
		// A failed criterion usually explains the absence of a volume. Otherwise it needs its own result.
		result.Eligibility = append(result.Eligibility, createResult(criterionVolume, false))
	}

	checker := fileChecker{input: input, details: sheet.Details, values: parameters.values, engagementDate: engagementDate}
	checker.checkAll()
	result.Eligibility = append(result.Eligibility, checker.results...)
	result.Warnings = append(result.Warnings, checker.warnings...)
	result.IsEligible = areAllPassing(result.Eligibility)
	return result
}

// createContextValues returns the fields that a sheet can read besides its own parameters.
func createContextValues(input Input, departement *api.Departement, engagementDate string) fieldValues {
	values := fieldValues{
		"climateZone":     string(departement.ClimateZone),
		"isOverseas":      departement.IsOverseas,
		"isZni":           departement.IsZni,
		"housingType":     string(input.Project.HousingType),
		"incomeBracket":   string(input.Project.IncomeBracket),
		"isMainResidence": input.Project.IsMainResidence,
		"signedAt":        engagementDate,
	}
	if input.Operation.CompletedAt != "" {
		values["completedAt"] = input.Operation.CompletedAt
	}
	return values
}

func getCertificateClass(data *api.ReferenceData, bracket api.IncomeBracket, date string) api.CertificateClass {
	for _, period := range data.CertificateClasses {
		if isInPeriod(date, period.ValidFrom, period.ValidTo) && slices.Contains(period.PrecarityBrackets, bracket) {
			return api.CertificateClassPrecarity
		}
	}
	return api.CertificateClassStandard
}
