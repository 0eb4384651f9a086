package loadcurve

import (
	"cmp"
	"errors"
	"math"
	"slices"
	"strings"
	"time"

	"adret/server/api"
)

// Titles, notes and totals take a few rows. A table with many more is something else.
const maxOtherRowCount = 1000

// curve is the content of one file.
type curve struct {
	readings    []Reading
	meterNumber string
}

// datedRow is a row whose end column holds a timestamp.
type datedRow struct {
	row
	// ends has two instants for a wall-clock time in the hour that October repeats.
	ends []time.Time
}

func parseCurve(rows []row, header header) (curve, error) {
	if header.valueColumn == noColumn {
		return curve{}, refuseFile(api.ErrorCodeLoadCurveDaily, "the table holds meter indexes")
	}
	datedRows, otherRows := splitDatedRows(rows, header)
	meterNumber := header.applyMetadata(otherRows)
	wattsPerUnit, err := header.getWattsPerUnit()
	if err != nil {
		return curve{}, err
	}
	if err := checkNoReadingIsLost(otherRows, header, rows[header.rowIndex].lineNumber); err != nil {
		return curve{}, err
	}
	if len(otherRows) > maxOtherRowCount {
		return curve{}, refuseFile(api.ErrorCodeLoadCurveUnknownFormat, "more than %d rows are not readings", maxOtherRowCount)
	}

	parseRows := parseEndStampedRows
	if header.startColumn != noColumn {
		parseRows = parseIntervalRows
	}
	readings, err := parseRows(datedRows, header, wattsPerUnit)
	if err != nil {
		return curve{}, err
	}
	isMissing := func(reading Reading) bool { return math.IsNaN(reading.Watts) }
	return curve{slices.DeleteFunc(readings, isMissing), meterNumber}, nil
}

// splitDatedRows also looks above the header, which sorting a sheet can move.
func splitDatedRows(rows []row, header header) (datedRows []datedRow, otherRows []row) {
	for rowIndex, candidate := range rows {
		ends, err := parseTimestamp(candidate.getCell(header.endColumn))
		isTitle := rowIndex < header.rowIndex && !startsWithDigit(candidate.getCell(header.valueColumn))
		if err != nil || isTitle {
			otherRows = append(otherRows, candidate)
		} else {
			datedRows = append(datedRows, datedRow{candidate, ends})
		}
		if len(otherRows) > maxOtherRowCount {
			break
		}
	}
	return datedRows, otherRows
}

func startsWithDigit(text string) bool {
	return text != "" && text[0] >= '0' && text[0] <= '9'
}

// checkNoReadingIsLost tells a reading with an unreadable timestamp from a note or a total.
func checkNoReadingIsLost(otherRows []row, header header, headerLineNumber int) error {
	for _, other := range otherRows {
		timestamp := other.getCell(header.endColumn)
		hasValue := startsWithDigit(other.getCell(header.valueColumn))
		if other.lineNumber > headerLineNumber && hasValue && strings.ContainsAny(timestamp, "0123456789") {
			_, err := parseTimestamp(timestamp)
			return refuseRow(other.lineNumber, err)
		}
	}
	return nil
}

// parseEndStampedRows reads the CSV layout, where the step is the time since the previous row.
func parseEndStampedRows(rows []datedRow, header header, wattsPerUnit float64) ([]Reading, error) {
	points := make([]Reading, 0, len(rows))
	seenEnds := map[int64]bool{}
	for _, dated := range rows {
		watts, err := parseWatts(dated.getCell(header.valueColumn), wattsPerUnit)
		if err != nil {
			return nil, refuseRow(dated.lineNumber, err)
		}
		end := dated.ends[0]
		if len(dated.ends) > 1 {
			if seenEnds[end.Unix()] {
				end = dated.ends[1]
			}
			seenEnds[end.Unix()] = true
		}
		points = append(points, Reading{End: end, Watts: watts})
	}
	// Among rows with the same timestamp, one that has a value comes first and is kept.
	slices.SortFunc(points, func(a, b Reading) int { return cmp.Or(a.End.Compare(b.End), cmp.Compare(b.Watts, a.Watts)) })
	points = slices.CompactFunc(points, func(a, b Reading) bool { return a.End.Equal(b.End) })
	if len(points) < 2 {
		return nil, nil
	}

	readings := make([]Reading, 0, len(points))
	for index, point := range points {
		// The first row has no previous one, and takes the step of the second.
		stepIndex := max(index, 1)
		if step := points[stepIndex].End.Sub(points[stepIndex-1].End); step <= maxStep {
			point.Start = point.End.Add(-step)
			readings = append(readings, point)
		}
	}
	if len(readings) == 0 {
		return nil, refuseFile(api.ErrorCodeLoadCurveDaily, "all %d rows are more than %s apart", len(points), maxStep)
	}
	return readings, nil
}

// parseIntervalRows reads the XLSX layout, where each row has its start and its end.
func parseIntervalRows(rows []datedRow, header header, wattsPerUnit float64) ([]Reading, error) {
	readings := make([]Reading, 0, len(rows))
	seenStarts := map[int64]bool{}
	for _, dated := range rows {
		starts, startErr := parseTimestamp(dated.getCell(header.startColumn))
		watts, valueErr := parseWatts(dated.getCell(header.valueColumn), wattsPerUnit)
		if err := cmp.Or(startErr, valueErr); err != nil {
			return nil, refuseRow(dated.lineNumber, err)
		}
		candidates := listIntervals(starts, dated.ends, watts)
		if len(candidates) == 0 {
			if math.IsNaN(watts) {
				continue
			}
			return nil, refuseRow(dated.lineNumber, errors.New("the end is not within the hour after the start"))
		}
		reading := candidates[0]
		if seenStarts[reading.Start.Unix()] {
			reading = candidates[len(candidates)-1]
		}
		seenStarts[reading.Start.Unix()] = true
		readings = append(readings, reading)
	}
	return readings, nil
}

// listIntervals returns the pairs of a start and an end that are at most one step apart.
func listIntervals(starts, ends []time.Time, watts float64) []Reading {
	var intervals []Reading
	for _, start := range starts {
		for _, end := range ends {
			if end.After(start) && end.Sub(start) <= maxStep {
				intervals = append(intervals, Reading{start, end, watts})
			}
		}
	}
	return intervals
}
