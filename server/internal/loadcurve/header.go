package loadcurve

import (
	"regexp"
	"slices"
	"strings"

	"adret/server/api"
)

const noColumn = -1

var errNoHeader = refuseFile(api.ErrorCodeLoadCurveUnknownFormat,
	"no header row with Horodate and Valeur, or with Début, Fin and Valeur")

var errNoReading = refuseFile(api.ErrorCodeLoadCurveTooShort, "the table holds no reading")

// A dot stands for an accented letter, which Enedis writes with or without its accent.
var (
	startHeaderPattern = regexp.MustCompile(`(?i)^d.{1,2}but$`)
	endHeaderPattern   = regexp.MustCompile(`(?i)^(fin|horodate|date)$`)
	valueHeaderPattern = regexp.MustCompile(`(?i)^valeur(?:[\s\pZ]*\((?:en[\s\pZ]+)?(\w+)\))?$`)
	indexHeaderPattern = regexp.MustCompile(`(?i)^(eas |index)`)
	unitPattern        = regexp.MustCompile(`(?i)^k?(w|wh|va|var|varh)$`)
	meterNumberPattern = regexp.MustCompile(`\b\d{14}\b`)
)

// header locates the columns of a table, and holds what its title rows say about them.
type header struct {
	// startColumn is noColumn when rows give only the end of their interval.
	startColumn int
	endColumn   int
	// valueColumn is noColumn in a table of meter indexes.
	valueColumn  int
	lineNumber   int
	unit         string
	isProduction bool
}

func findHeader(source table) (header, bool) {
	for candidate := range source.iterateRows() {
		found := header{lineNumber: candidate.lineNumber, endColumn: slices.IndexFunc(candidate.cells, endHeaderPattern.MatchString)}
		if found.endColumn == noColumn {
			continue
		}
		found.startColumn = slices.IndexFunc(candidate.cells, startHeaderPattern.MatchString)
		found.valueColumn = slices.IndexFunc(candidate.cells, valueHeaderPattern.MatchString)
		if found.valueColumn != noColumn {
			found.unit = valueHeaderPattern.FindStringSubmatch(candidate.cells[found.valueColumn])[1]
			return found, true
		}
		if slices.ContainsFunc(candidate.cells, indexHeaderPattern.MatchString) {
			return found, true
		}
	}
	return header{}, false
}

// isTitle is false for a reading above the header, where sorting a sheet can move it.
func (h *header) isTitle(candidate row) bool {
	return candidate.lineNumber <= h.lineNumber && !startsWithDigit(candidate.getCell(h.valueColumn))
}

// applyMetadata reads the rows that are not readings, and returns the meter number if they have one.
func (h *header) applyMetadata(rows []row) (meterNumber string) {
	for _, metadata := range rows {
		for _, cell := range metadata.cells {
			if h.unit == "" && unitPattern.MatchString(cell) {
				h.unit = cell
			}
			if meterNumber == "" {
				meterNumber = meterNumberPattern.FindString(cell)
			}
			h.isProduction = h.isProduction || strings.EqualFold(cell, "production")
		}
	}
	return meterNumber
}

// getWattsPerUnit refuses a table whose values are not the active power that a home draws.
func (h *header) getWattsPerUnit() (float64, error) {
	if h.isProduction {
		return 0, refuseFile(api.ErrorCodeLoadCurveProduction, "the curve measures production")
	}
	switch strings.ToLower(h.unit) {
	case "", "w":
		return 1, nil
	case "kw":
		return 1000, nil
	case "wh", "kwh":
		return 0, refuseFile(api.ErrorCodeLoadCurveDaily, "values are energies in %s, expected a power", h.unit)
	default:
		return 0, refuseFile(api.ErrorCodeLoadCurveUnknownFormat, "unit is %.20q, expected W or kW", h.unit)
	}
}
