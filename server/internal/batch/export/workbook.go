package export

import (
	"errors"
	"fmt"
	"io"
	"iter"

	"github.com/shopspring/decimal"
	"github.com/xuri/excelize/v2"
)

// Excel number formats.
const (
	textFormat     = "@"
	integerFormat  = "0"
	amountFormat   = "0.00"
	dateFormat     = "dd/mm/yyyy"
	dateTimeFormat = "dd/mm/yyyy hh:mm:ss"
)

const headerRowHeight = 48

// column describes one column of a table whose rows have type Row.
type column[Row any] struct {
	header string
	width  float64
	format string
	// getValue returns a string, a time.Time, a decimal or a nullable decimal. It is nil for a
	// column that stays empty.
	getValue func(Row) any
}

// writeWorkbook streams rows into a one-sheet workbook with a frozen header row.
func writeWorkbook[Row any](writer io.Writer, sheetName string, columns []column[Row], rows iter.Seq2[Row, error]) (err error) {
	file := excelize.NewFile()
	defer func() { err = errors.Join(err, file.Close()) }()

	stream, err := startSheet(file, sheetName, columns)
	if err != nil {
		return fmt.Errorf("start sheet %q: %w", sheetName, err)
	}
	styleIDs := make([]int, len(columns))
	for index, column := range columns {
		if styleIDs[index], err = file.NewStyle(&excelize.Style{CustomNumFmt: &column.format}); err != nil {
			return fmt.Errorf("create style for format %q: %w", column.format, err)
		}
	}

	rowNumber := 1
	cells := make([]any, len(columns))
	for row, err := range rows {
		if err != nil {
			return err
		}
		for index, column := range columns {
			cells[index] = excelize.Cell{StyleID: styleIDs[index], Value: column.getCellValue(row)}
		}
		rowNumber++
		if err := stream.SetRow(fmt.Sprintf("A%d", rowNumber), cells); err != nil {
			return fmt.Errorf("write row %d: %w", rowNumber, err)
		}
	}
	if err := stream.Flush(); err != nil {
		return fmt.Errorf("flush sheet %q: %w", sheetName, err)
	}
	return file.Write(writer)
}

func startSheet[Row any](file *excelize.File, sheetName string, columns []column[Row]) (*excelize.StreamWriter, error) {
	if err := file.SetSheetName(file.GetSheetName(0), sheetName); err != nil {
		return nil, err
	}
	stream, err := file.NewStreamWriter(sheetName)
	if err != nil {
		return nil, err
	}
	headers := make([]any, len(columns))
	for index, column := range columns {
		headers[index] = column.header
		if err := stream.SetColWidth(index+1, index+1, column.width); err != nil {
			return nil, err
		}
	}
	if err := stream.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return nil, err
	}
	headerStyleID, err := file.NewStyle(&excelize.Style{
		Font:      &excelize.Font{Bold: true},
		Alignment: &excelize.Alignment{WrapText: true, Vertical: "center"},
	})
	if err != nil {
		return nil, err
	}
	return stream, stream.SetRow("A1", headers, excelize.RowOpts{StyleID: headerStyleID, Height: headerRowHeight})
}

// getCellValue returns the value in a type that excelize accepts. A string always becomes a text
// cell, so "01000" keeps its zero and "=1+1" is not a formula.
func (column column[Row]) getCellValue(row Row) any {
	if column.getValue == nil {
		return nil
	}
	switch value := column.getValue(row).(type) {
	case string:
		if value == "" {
			return nil
		}
		return removeControlCharacters(value)
	case decimal.Decimal:
		return value.InexactFloat64()
	case decimal.NullDecimal:
		if !value.Valid {
			return nil
		}
		return value.Decimal.InexactFloat64()
	default:
		return value
	}
}
