// Package loadcurve reads the load curves that Enedis exports from Linky meters, and summarises
// them for the app's hourly self-consumption model. It stores nothing.
package loadcurve

import (
	"cmp"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"time"

	"adret/server/api"
	"adret/server/internal/apperror"
)

// Limits of one import.
const (
	maxFileCount          = 60
	maxTotalBytes         = 10 << 20
	maxTotalUnzippedBytes = 64 << 20
)

// A longer difference between two timestamps is a gap.
const maxStep = time.Hour

// Reading is the mean power drawn during an interval.
type Reading struct {
	Start, End time.Time
	Watts      float64
}

func (r Reading) getHours() float64 {
	return r.End.Sub(r.Start).Hours()
}

// refusal is the reason why one file cannot be used.
type refusal struct {
	code api.ErrorCode
	// lineNumber is 0 when the refusal concerns the whole file.
	lineNumber int
	message    string
}

func (r *refusal) Error() string {
	return r.message
}

func refuseFile(code api.ErrorCode, format string, arguments ...any) error {
	return &refusal{code: code, message: fmt.Sprintf(format, arguments...)}
}

func refuseRow(lineNumber int, cause error) error {
	return &refusal{api.ErrorCodeLoadCurveInvalidRow, lineNumber, fmt.Sprintf("line %d: %v", lineNumber, cause)}
}

// toAppError names the file by its index, because Enedis puts the meter number in file names.
func toAppError(err error, fileIndex int) error {
	var cause *refusal
	if !errors.As(err, &cause) {
		return err
	}
	field := fmt.Sprintf("files[%d]", fileIndex)
	if cause.lineNumber > 0 {
		field += fmt.Sprintf(".lines[%d]", cause.lineNumber)
	}
	return apperror.New(http.StatusUnprocessableEntity, cause.code, "files[%d]: %s", fileIndex, cause.message).
		WithField(field, string(cause.code), cause.message)
}

// ReadFiles returns the readings of CSV and XLSX exports in time order. Overlaps count once.
func ReadFiles(files [][]byte) ([]Reading, error) {
	if err := checkLimits(files); err != nil {
		return nil, err
	}
	var readings []Reading
	meterNumber := ""
	for fileIndex, content := range files {
		curve, err := readFile(content)
		if err != nil {
			return nil, toAppError(err, fileIndex)
		}
		meterNumber = cmp.Or(meterNumber, curve.meterNumber)
		if curve.meterNumber != "" && curve.meterNumber != meterNumber {
			return nil, toAppError(refuseFile(api.ErrorCodeLoadCurveMixedMeters, "meter differs from an earlier file"), fileIndex)
		}
		readings = concatReadings(readings, curve.readings)
		if len(readings) > maxRowCount {
			return nil, toAppError(errTableTooLarge, fileIndex)
		}
	}
	if len(readings) == 0 {
		return nil, apperror.New(http.StatusUnprocessableEntity, api.ErrorCodeLoadCurveTooShort, "the files hold no reading")
	}
	return removeOverlaps(readings), nil
}

// concatReadings avoids a copy in the usual case of one file with one sheet.
func concatReadings(first, second []Reading) []Reading {
	if len(first) == 0 {
		return second
	}
	return append(first, second...)
}

func checkLimits(files [][]byte) error {
	byteCount, unzippedByteCount := 0, uint64(0)
	for _, content := range files {
		byteCount += len(content)
		unzippedByteCount += measureUnzippedBytes(content)
	}
	if len(files) > maxFileCount || byteCount > maxTotalBytes || unzippedByteCount > maxTotalUnzippedBytes {
		return apperror.New(http.StatusUnprocessableEntity, api.ErrorCodeLoadCurveTooLarge,
			"got %d files of %d bytes (%d unzipped); the limits are %d files of %d bytes (%d unzipped)",
			len(files), byteCount, unzippedByteCount, maxFileCount, maxTotalBytes, maxTotalUnzippedBytes)
	}
	return nil
}

// removeOverlaps gives the same result whatever the order of the files and of their rows.
func removeOverlaps(readings []Reading) []Reading {
	slices.SortFunc(readings, func(a, b Reading) int {
		return cmp.Or(a.Start.Compare(b.Start), a.End.Compare(b.End), cmp.Compare(a.Watts, b.Watts))
	})
	distinct := readings[:0]
	var coveredUntil time.Time
	for _, reading := range readings {
		if !reading.End.After(coveredUntil) {
			continue
		}
		if reading.Start.Before(coveredUntil) {
			reading.Start = coveredUntil
		}
		distinct = append(distinct, reading)
		coveredUntil = reading.End
	}
	return distinct
}

// SumKWh returns the energy of readings that do not overlap.
func SumKWh(readings []Reading) float64 {
	wattHours := 0.0
	for _, reading := range readings {
		wattHours += reading.Watts * reading.getHours()
	}
	return wattHours / 1000
}
