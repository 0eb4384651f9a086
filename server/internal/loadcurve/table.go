package loadcurve

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"iter"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"adret/server/api"
)

// These bound the memory and the time that a file of short or empty cells could take.
const (
	maxRowCount  = 400_000
	maxCellCount = 2_000_000
	maxLineBytes = 64 << 10
)

var errTableTooLarge = refuseFile(api.ErrorCodeLoadCurveTooLarge, "more than %d rows or %d cells", maxRowCount, maxCellCount)

var (
	zipSignature      = []byte("PK\x03\x04")
	csvSeparators     = []rune{';', ',', '\t', '|'}
	lineEndNormaliser = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

type row struct {
	lineNumber int
	cells      []string
}

func (r row) getCell(columnIndex int) string {
	if columnIndex >= len(r.cells) {
		return ""
	}
	return r.cells[columnIndex]
}

// table is CSV text that is split again on each pass, because split rows take ten times its size.
type table struct {
	text      string
	separator rune
	rowCount  int
}

// newTable checks that text is CSV within the limits.
func newTable(text string, separator rune) (table, error) {
	checked := table{text: text, separator: separator}
	reader := checked.newReader()
	cellCount := 0
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return checked, nil
		}
		if err != nil {
			return table{}, refuseFile(api.ErrorCodeLoadCurveUnknownFormat, "not CSV: %v", err)
		}
		checked.rowCount++
		cellCount += len(cells)
		if checked.rowCount > maxRowCount || cellCount > maxCellCount {
			return table{}, errTableTooLarge
		}
	}
}

func (t table) newReader() *csv.Reader {
	reader := csv.NewReader(strings.NewReader(t.text))
	reader.Comma = t.separator
	reader.FieldsPerRecord = -1
	reader.LazyQuotes = true
	reader.ReuseRecord = true
	return reader
}

// iterateRows yields the rows that have content. The next row overwrites the cells of the last.
func (t table) iterateRows() iter.Seq[row] {
	return func(yield func(row) bool) {
		reader := t.newReader()
		// newTable has read the same text, so the only error is io.EOF.
		for cells, err := reader.Read(); err == nil; cells, err = reader.Read() {
			lineNumber, _ := reader.FieldPos(0)
			if cells = trimCells(cells); len(cells) > 0 && !yield(row{lineNumber, cells}) {
				return
			}
		}
	}
}

// trimCells trims each cell in place, and drops the empty cells at the end.
func trimCells(cells []string) []string {
	usedCount := 0
	for index, cell := range cells {
		cells[index] = strings.Trim(cell, " \t\n\u00a0\u202f\u200b\ufeff\"")
		if cells[index] != "" {
			usedCount = index + 1
		}
	}
	return cells[:usedCount]
}

func readFile(content []byte) (curve, error) {
	if bytes.HasPrefix(content, zipSignature) {
		return readWorkbook(content)
	}
	return readCSV(content)
}

// readCSV takes the first separator that reveals a header row.
func readCSV(content []byte) (curve, error) {
	text, err := decodeText(content)
	if err != nil {
		return curve{}, err
	}
	for _, separator := range csvSeparators {
		candidate, err := newTable(text, separator)
		if err != nil {
			return curve{}, err
		}
		if header, isFound := findHeader(candidate); isFound {
			return parseCurve(candidate, header)
		}
	}
	return curve{}, errNoHeader
}

// decodeText returns UTF-8 with LF line ends.
func decodeText(content []byte) (string, error) {
	var decoded strings.Builder
	decoded.Grow(len(content))
	reader := transform.NewReader(bytes.NewReader(content), unicode.BOMOverride(unicode.UTF8.NewDecoder()))
	if _, err := io.Copy(&decoded, reader); err != nil {
		return "", refuseFile(api.ErrorCodeLoadCurveUnknownFormat, "not text: %v", err)
	}
	text := decoded.String()
	// encoding/csv reads CRLF itself, so most files need no copy.
	if strings.Count(text, "\r") > strings.Count(text, "\r\n") {
		text = lineEndNormaliser.Replace(text)
	}
	for line := range strings.Lines(text) {
		if len(line) > maxLineBytes {
			return "", refuseFile(api.ErrorCodeLoadCurveUnknownFormat, "a line exceeds %d bytes", maxLineBytes)
		}
	}
	return text, nil
}
