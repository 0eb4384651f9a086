package loadcurve

import (
	"cmp"
	"errors"
	"iter"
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

// curveParser reads the rows of a table whose layout is known.
type curveParser struct {
	source       table
	header       header
	order        dateOrder
	wattsPerUnit float64
}

func parseCurve(source table, header header) (curve, error) {
	if header.valueColumn == noColumn {
		return curve{}, refuseFile(api.ErrorCodeLoadCurveDaily, "the table holds meter indexes")
	}
	order, orderErr := detectDateOrder(source, header)
	parser := curveParser{source: source, header: header, order: order}
	otherRows := parser.listOtherRows()
	meterNumber := header.applyMetadata(otherRows)
	wattsPerUnit, unitErr := header.getWattsPerUnit()
	if err := cmp.Or(unitErr, parser.checkOtherRows(otherRows), orderErr); err != nil {
		return curve{}, err
	}
	parser.wattsPerUnit = wattsPerUnit

	parseRows := parser.parseEndStampedRows
	if header.startColumn != noColumn {
		parseRows = parser.parseIntervalRows
	}
	readings, err := parseRows()
	if err != nil {
		return curve{}, err
	}
	isMissing := func(reading Reading) bool { return math.IsNaN(reading.Watts) }
	return curve{slices.DeleteFunc(readings, isMissing), meterNumber}, nil
}

// parseEnds returns nil for a row that is not a reading.
func (p curveParser) parseEnds(candidate row) []time.Time {
	ends, err := parseTimestamp(candidate.getCell(p.header.endColumn), p.order)
	if err != nil || p.header.isTitle(candidate) {
		return nil
	}
	return ends
}

func (p curveParser) iterateDatedRows() iter.Seq[datedRow] {
	return func(yield func(datedRow) bool) {
		for candidate := range p.source.iterateRows() {
			if ends := p.parseEnds(candidate); ends != nil && !yield(datedRow{candidate, ends}) {
				return
			}
		}
	}
}

// listOtherRows returns the rows that are not readings, and stops once they exceed the limit.
func (p curveParser) listOtherRows() []row {
	var otherRows []row
	for candidate := range p.source.iterateRows() {
		if p.parseEnds(candidate) == nil {
			otherRows = append(otherRows, row{candidate.lineNumber, slices.Clone(candidate.cells)})
		}
		if len(otherRows) > maxOtherRowCount {
			break
		}
	}
	return otherRows
}

func startsWithDigit(text string) bool {
	return text != "" && text[0] >= '0' && text[0] <= '9'
}

// checkOtherRows tells a reading with an unreadable timestamp from a note or a total.
func (p curveParser) checkOtherRows(otherRows []row) error {
	for _, other := range otherRows {
		timestamp := other.getCell(p.header.endColumn)
		hasValue := startsWithDigit(other.getCell(p.header.valueColumn))
		if other.lineNumber > p.header.lineNumber && hasValue && strings.ContainsAny(timestamp, "0123456789") {
			_, err := parseTimestamp(timestamp, p.order)
			return refuseRow(other.lineNumber, err)
		}
	}
	if len(otherRows) > maxOtherRowCount {
		return refuseFile(api.ErrorCodeLoadCurveUnknownFormat, "more than %d rows are not readings", maxOtherRowCount)
	}
	return nil
}

// parseEndStampedRows reads the CSV layout, where the step is the time since the previous row.
func (p curveParser) parseEndStampedRows() ([]Reading, error) {
	points := make([]Reading, 0, p.source.rowCount)
	seenEnds := map[int64]bool{}
	for dated := range p.iterateDatedRows() {
		watts, err := parseWatts(dated.getCell(p.header.valueColumn), p.wattsPerUnit)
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

	// The first row has no previous one, and takes the step of the second.
	points[0].Start = points[0].End.Add(-points[1].End.Sub(points[0].End))
	for index := 1; index < len(points); index++ {
		points[index].Start = points[index-1].End
	}
	readings := slices.DeleteFunc(points, func(point Reading) bool { return point.End.Sub(point.Start) > maxStep })
	if len(readings) == 0 {
		return nil, refuseFile(api.ErrorCodeLoadCurveDaily, "all %d rows are more than %s apart", len(points), maxStep)
	}
	return readings, nil
}

// parseIntervalRows reads the XLSX layout, where each row has its start and its end.
func (p curveParser) parseIntervalRows() ([]Reading, error) {
	readings := make([]Reading, 0, p.source.rowCount)
	seenStarts := map[int64]bool{}
	for dated := range p.iterateDatedRows() {
		starts, startErr := parseTimestamp(dated.getCell(p.header.startColumn), p.order)
		watts, valueErr := parseWatts(dated.getCell(p.header.valueColumn), p.wattsPerUnit)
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
		if len(candidates) > 1 {
			if seenStarts[reading.Start.Unix()] {
				reading = candidates[len(candidates)-1]
			}
			seenStarts[reading.Start.Unix()] = true
		}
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
