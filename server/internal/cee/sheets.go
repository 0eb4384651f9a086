package cee

import (
	"slices"

	"adret/server/api"
)

// OverlaySheets returns a copy of bundled in which each of ownSheets replaces the bundled sheet with
// the same code and version.
func OverlaySheets(bundled *api.ReferenceData, ownSheets []api.SheetDefinition) *api.ReferenceData {
	overlaid := *bundled
	overlaid.Sheets = slices.Clone(ownSheets)
	for _, sheet := range bundled.Sheets {
		if !ContainsSheetVersion(ownSheets, sheet.Code, sheet.Version) {
			overlaid.Sheets = append(overlaid.Sheets, sheet)
		}
	}
	return &overlaid
}

// ContainsSheetVersion reports whether one of sheets has this code and version.
func ContainsSheetVersion(sheets []api.SheetDefinition, code, version string) bool {
	return slices.ContainsFunc(sheets, func(sheet api.SheetDefinition) bool {
		return sheet.Code == code && sheet.Version == version
	})
}

func findSheetVersion(sheets []api.SheetDefinition, code, date string) *api.SheetDefinition {
	for index := range sheets {
		if sheet := &sheets[index]; sheet.Code == code && isInPeriod(date, sheet.ValidFrom, sheet.ValidTo) {
			return sheet
		}
	}
	return nil
}
