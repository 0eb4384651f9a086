package loadcurve

import (
	"archive/zip"
	"bytes"
	"cmp"
	"encoding/csv"
	"errors"
	"io"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"adret/server/api"
)

// These bound the memory that a file of short or empty cells could take.
const (
	maxRowCount  = 400_000
	maxCellCount = 2_000_000
	maxLineBytes = 64 << 10
)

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

// rowCollector keeps the rows that have content, with their cells trimmed.
type rowCollector struct {
	rows      []row
	cellCount int
}

func (c *rowCollector) addRow(lineNumber int, cells []string) error {
	c.cellCount += max(1, len(cells))
	if c.cellCount > maxCellCount || len(c.rows) >= maxRowCount {
		return refuseFile(api.ErrorCodeLoadCurveTooLarge, "more than %d rows or %d cells", maxRowCount, maxCellCount)
	}
	usedCount := 0
	for index, cell := range cells {
		cells[index] = strings.Trim(cell, " \t\n\u00a0\u202f\u200b\ufeff\"")
		if cells[index] != "" {
			usedCount = index + 1
		}
	}
	if usedCount > 0 {
		c.rows = append(c.rows, row{lineNumber, slices.Clone(cells[:usedCount])})
	}
	return nil
}

func readFile(content []byte) (curve, error) {
	if bytes.HasPrefix(content, zipSignature) {
		return readWorkbook(content)
	}
	return readCSV(content)
}

// readCSV takes the first separator that reveals a header row.
func readCSV(content []byte) (curve, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(unicode.UTF8.NewDecoder()), content)
	if err != nil {
		return curve{}, refuseFile(api.ErrorCodeLoadCurveUnknownFormat, "not text: %v", err)
	}
	text := lineEndNormaliser.Replace(string(decoded))
	for line := range strings.Lines(text) {
		if len(line) > maxLineBytes {
			return curve{}, refuseFile(api.ErrorCodeLoadCurveUnknownFormat, "a line exceeds %d bytes", maxLineBytes)
		}
	}
	for _, separator := range csvSeparators {
		rows, err := splitCSV(text, separator)
		if err != nil {
			return curve{}, err
		}
		if header, isFound := findHeader(rows); isFound {
			return parseCurve(rows, header)
		}
	}
	return curve{}, errNoHeader
}

func splitCSV(text string, separator rune) ([]row, error) {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	reader.LazyQuotes = true
	reader.ReuseRecord = true
	var collector rowCollector
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return collector.rows, nil
		}
		if err != nil {
			return nil, refuseFile(api.ErrorCodeLoadCurveUnknownFormat, "not CSV: %v", err)
		}
		lineNumber, _ := reader.FieldPos(0)
		if err := collector.addRow(lineNumber, cells); err != nil {
			return nil, err
		}
	}
}

// measureUnzippedBytes returns the size that an archive declares, which archive/zip enforces on
// reading. It returns 0 for anything else.
func measureUnzippedBytes(content []byte) uint64 {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return 0
	}
	var byteCount uint64
	for _, entry := range archive.File {
		byteCount += min(entry.UncompressedSize64, maxTotalUnzippedBytes+1)
	}
	return byteCount
}

// readWorkbook merges the sheets that are consumption load curves. A workbook can also hold daily
// totals or production, and their refusal is returned only if no sheet is usable.
func readWorkbook(content []byte) (curve, error) {
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{
		UnzipSizeLimit:    maxTotalUnzippedBytes,
		UnzipXMLSizeLimit: maxTotalUnzippedBytes,
	})
	if err != nil {
		return curve{}, refuseFile(api.ErrorCodeLoadCurveUnknownFormat, "not an XLSX workbook: %v", err)
	}
	defer workbook.Close()

	var collector rowCollector
	var merged curve
	unusableErr := errNoHeader
	for _, sheetName := range workbook.GetSheetList() {
		collector.rows = nil
		if err := collectSheet(workbook, sheetName, &collector); err != nil {
			return curve{}, err
		}
		header, isFound := findHeader(collector.rows)
		if !isFound {
			continue
		}
		header.isProduction = strings.Contains(strings.ToLower(sheetName), "production")
		sheet, err := parseCurve(collector.rows, header)
		if cause, isRefusal := errors.AsType[*refusal](err); isRefusal && cause.lineNumber > 0 {
			return curve{}, err
		}
		unusableErr = cmp.Or(err, errNoReading)
		merged = curve{append(merged.readings, sheet.readings...), cmp.Or(merged.meterNumber, sheet.meterNumber)}
	}
	if len(merged.readings) == 0 {
		return curve{}, unusableErr
	}
	return merged, nil
}

func collectSheet(workbook *excelize.File, sheetName string, collector *rowCollector) error {
	rows, err := workbook.Rows(sheetName)
	if err != nil {
		return refuseFile(api.ErrorCodeLoadCurveUnknownFormat, "unreadable sheet: %v", err)
	}
	defer rows.Close()
	for lineNumber := 1; rows.Next(); lineNumber++ {
		cells, err := rows.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return refuseRow(lineNumber, err)
		}
		if err := collector.addRow(lineNumber, cells); err != nil {
			return err
		}
	}
	return nil
}
