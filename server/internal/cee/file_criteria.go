package cee

import (
	"cmp"
	"slices"
	"strconv"
	"time"

	"adret/server/api"
)

// The criteria that the evaluator adds to a sheet's own.
const (
	criterionSheetVersion   = "sheet_version"
	criterionVolume         = "volume"
	criterionSignatureDate  = "signature_date"
	criterionCompletionDate = "completion_date"
	criterionBuildingAge    = "building_age"
	criterionQualification  = "qualification"
	criterionVisitDate      = "visit_date"
	criterionOfferDate      = "offer_date"
	criterionWorksStart     = "works_start"
	criterionCumulation     = "cumulation"
)

const (
	minBuildingAgeYears = 2
	maxOfferDelayDays   = 14
	secondsPerDay       = 24 * 60 * 60
)

// fileChecker checks the rules of the case file. A value that breaks one fails it; a missing one warns.
type fileChecker struct {
	input          Input
	details        api.SheetDetails
	values         fieldValues
	engagementDate string

	results  []api.CriterionResult
	warnings []api.OperationWarning
}

func (checker *fileChecker) checkAll() {
	checker.checkRequiredDates()
	checker.checkBuildingAge()
	checker.checkQualifications()
	checker.checkVisit()
	checker.checkOffer()
	checker.checkWorksStart()
	checker.checkCumulation()
	checker.checkRelatedRecords()
}

func (checker *fileChecker) addResult(criterion string, pass bool) {
	checker.results = append(checker.results, createResult(criterion, pass))
}

func (checker *fileChecker) addRequiredDateResult(criterion, date string, pass bool) {
	if date == "" {
		checker.results = append(checker.results, createFailure(criterion, api.FailureReasonMissing))
		return
	}
	checker.addResult(criterion, pass)
}

func (checker *fileChecker) addWarning(code api.WarningCode) {
	checker.warnings = append(checker.warnings, api.OperationWarning{Code: code})
}

func (checker *fileChecker) checkRequiredDates() {
	operation := checker.input.Operation
	checker.addRequiredDateResult(criterionSignatureDate, operation.SignedAt, true)
	isInOrder := max(operation.SignedAt, operation.WorksStartedAt) <= operation.CompletedAt
	checker.addRequiredDateResult(criterionCompletionDate, operation.CompletedAt, isInOrder)
}

// checkBuildingAge knows only the year of construction, so a difference of exactly two years proves nothing.
func (checker *fileChecker) checkBuildingAge() {
	constructionYear := checker.input.Project.ConstructionYear
	engagementYear, _ := strconv.Atoi(checker.engagementDate[:4])
	switch yearCount := engagementYear - constructionYear; {
	case constructionYear == 0:
		checker.addWarning(api.WarningCodeConstructionYearMissing)
	case yearCount == minBuildingAgeYears:
		checker.addWarning(api.WarningCodeBuildingAgeUncertain)
	default:
		checker.addResult(criterionBuildingAge, yearCount > minBuildingAgeYears)
	}
}

func (checker *fileChecker) checkQualifications() {
	isRequired, isQualified := false, true
	for _, requirement := range checker.details.Qualifications {
		if checker.values.meetAll(requirement.Conditions) {
			isRequired = true
			isQualified = isQualified && slices.ContainsFunc(requirement.Categories, checker.holdsCategory)
		}
	}
	switch {
	case !isRequired:
	case len(checker.input.Qualifications) == 0:
		checker.addWarning(api.WarningCodeQualificationMissing)
	default:
		checker.addResult(criterionQualification, isQualified)
	}
}

func (checker *fileChecker) holdsCategory(category int) bool {
	return slices.ContainsFunc(checker.input.Qualifications, func(qualification api.Qualification) bool {
		validTo := qualification.ValidTo.Format(time.DateOnly)
		return slices.Contains(qualification.Categories, category) &&
			isInPeriod(checker.engagementDate, qualification.ValidFrom.Format(time.DateOnly), &validTo)
	})
}

func (checker *fileChecker) checkVisit() {
	switch operation := checker.input.Operation; {
	case !checker.details.RequiresVisit:
	case operation.VisitedAt == "":
		checker.addWarning(api.WarningCodeVisitDateMissing)
	case operation.SignedAt != "":
		checker.addResult(criterionVisitDate, operation.VisitedAt <= operation.SignedAt)
	}
}

func (checker *fileChecker) checkOffer() {
	switch operation := checker.input.Operation; {
	case operation.IncentiveOfferedAt == "":
		checker.addWarning(api.WarningCodeOfferDateMissing)
	case operation.SignedAt != "":
		latestWorksStart := cmp.Or(operation.WorksStartedAt, operation.CompletedAt)
		checker.addResult(criterionOfferDate,
			countDaysBetween(operation.SignedAt, operation.IncentiveOfferedAt) <= maxOfferDelayDays &&
				(latestWorksStart == "" || operation.IncentiveOfferedAt <= latestWorksStart))
	}
}

func (checker *fileChecker) checkWorksStart() {
	switch operation := checker.input.Operation; {
	case operation.WorksStartedAt == "":
		checker.addWarning(api.WarningCodeWorksStartMissing)
	case operation.SignedAt != "":
		dayCount := countDaysBetween(operation.SignedAt, operation.WorksStartedAt)
		checker.addResult(criterionWorksStart, dayCount >= checker.details.MinDaysBeforeWorks)
	}
}

func (checker *fileChecker) checkCumulation() {
	var excludedCodes []string
	for _, exclusion := range checker.details.Exclusions {
		if checker.values.meetAll(exclusion.Conditions) {
			excludedCodes = append(excludedCodes, exclusion.SheetCodes...)
		}
	}
	if len(excludedCodes) == 0 {
		return
	}
	isExcluded := func(code string) bool { return slices.Contains(excludedCodes, code) }
	checker.addResult(criterionCumulation, !slices.ContainsFunc(checker.input.SiblingSheetCodes, isExcluded))
}

func (checker *fileChecker) checkRelatedRecords() {
	input := checker.input
	if input.DuplicateOperationID != "" {
		checker.warnings = append(checker.warnings, api.OperationWarning{
			Code:        api.WarningCodeDuplicateOperation,
			OperationID: input.DuplicateOperationID,
		})
	}
	latestWorksStart := cmp.Or(input.Operation.WorksStartedAt, input.Operation.CompletedAt)
	if latestWorksStart != "" && latestWorksStart < input.GrantSubmittedAt {
		checker.addWarning(api.WarningCodeWorksBeforeGrantSubmission)
	}
}

// countDaysBetween takes dates that the API or the database has validated.
func countDaysBetween(startDate, endDate string) int {
	start, _ := time.Parse(time.DateOnly, startDate)
	end, _ := time.Parse(time.DateOnly, endDate)
	return int((end.Unix() - start.Unix()) / secondsPerDay)
}
