package loadcurve

import (
	"archive/zip"
	"bytes"
	"cmp"
	"encoding/csv"
	"errors"
	"fmt"
	"strings"

	"github.com/xuri/excelize/v2"

	"adret/server/api"
)

const (
	// excelize moves a larger sheet or string table to a temporary file, which Close removes.
	maxInMemoryXMLBytes = 1 << 20
	// Cells can share one string, so the text of a workbook can exceed its unzipped size.
	maxWorkbookTextBytes = 16 << 20
)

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
		UnzipXMLSizeLimit: maxInMemoryXMLBytes,
	})
	if err != nil {
		return curve{}, refuseFile(api.ErrorCodeLoadCurveUnknownFormat, "not an XLSX workbook: %v", err)
	}
	defer workbook.Close()

	reader := sheetReader{workbook: workbook}
	var merged curve
	unusableErr := errNoHeader
	for _, sheetName := range workbook.GetSheetList() {
		sheetTable, err := reader.readTable(sheetName)
		if err != nil {
			return curve{}, err
		}
		header, isFound := findHeader(sheetTable)
		if !isFound {
			continue
		}
		header.isProduction = strings.Contains(strings.ToLower(sheetName), "production")
		sheet, err := parseCurve(sheetTable, header)
		if cause, isRefusal := errors.AsType[*refusal](err); isRefusal && cause.lineNumber > 0 {
			return curve{}, err
		}
		unusableErr = cmp.Or(err, errNoReading)
		merged = curve{concatReadings(merged.readings, sheet.readings), cmp.Or(merged.meterNumber, sheet.meterNumber)}
	}
	if len(merged.readings) == 0 {
		return curve{}, unusableErr
	}
	return merged, nil
}

// sheetReader converts sheets to CSV, and applies the limits to all of them together.
type sheetReader struct {
	workbook  *excelize.File
	cellCount int
	byteCount int
}

// readTable writes one line per row of the sheet, so that line numbers are row numbers.
func (r *sheetReader) readTable(sheetName string) (table, error) {
	rows, err := r.workbook.Rows(sheetName)
	if err != nil {
		return table{}, refuseFile(api.ErrorCodeLoadCurveUnknownFormat, "unreadable sheet: %v", err)
	}
	defer rows.Close()

	var text strings.Builder
	writer := csv.NewWriter(&text)
	for lineNumber := 1; rows.Next(); lineNumber++ {
		cells, err := rows.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return table{}, refuseRow(lineNumber, err)
		}
		r.cellCount += max(1, len(cells))
		for index, cell := range cells {
			r.byteCount += len(cell)
			cells[index] = strings.ReplaceAll(cell, "\n", " ")
		}
		if r.cellCount > maxCellCount || r.byteCount > maxWorkbookTextBytes {
			return table{}, refuseFile(api.ErrorCodeLoadCurveTooLarge,
				"the sheets hold more than %d cells or %d bytes of text", maxCellCount, maxWorkbookTextBytes)
		}
		if err := writer.Write(cells); err != nil {
			return table{}, fmt.Errorf("convert row %d to CSV: %w", lineNumber, err)
		}
	}
	writer.Flush()
	return newTable(text.String(), writer.Comma)
}
