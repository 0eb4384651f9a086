package loadcurve

import (
	"fmt"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"

	"adret/server/internal/clock"
)

const (
	maxWatts = 10_000_000
	// A timestamp outside these years is a typing mistake or some other number.
	minYear = 2010
	maxYear = 2100
)

var (
	offsetLayouts = []string{time.RFC3339, "2006-01-02 15:04:05Z07:00", "2006-01-02T15:04Z07:00", "2006-01-02T15:04:05Z0700"}
	// A month-first date is rewritten day first before it is parsed.
	wallClockLayouts = []string{
		"2/1/2006 15:04:05", "2/1/2006 15:04", "2/1/2006", "2/1/06 15:04:05", "2/1/06 15:04",
		"2/1/2006 3:04:05 PM", "2/1/2006 3:04 PM", "2/1/06 3:04:05 PM", "2/1/06 3:04 PM",
		"2.1.2006 15:04:05", "2.1.2006 15:04", "2-1-2006 15:04:05", "2-1-2006 15:04", "2006/1/2 15:04:05", "2006/1/2 15:04",
		"2006-01-02 15:04:05", "2006-01-02T15:04:05", "2006-01-02 15:04", "2006-01-02T15:04", "2006-01-02",
	}
	dayAndMonthPattern = regexp.MustCompile(`^(\d{1,2})([/.-])(\d{1,2})`)
	serialPattern      = regexp.MustCompile(`^\d{2}[\s\pZ]?\d{3}([.,]\d*)?$`)
	parisOffsets       = []time.Duration{2 * time.Hour, time.Hour}
)

var (
	missingValues      = []string{"", "-", "na", "n/a", "#n/a", "nan", "null"}
	numberNormaliser   = strings.NewReplacer(" ", "", "\u00a0", "", "\u202f", "", ",", ".")
	numberPattern      = regexp.MustCompile(`^(\d+\.?\d*|\.\d+)([eE][-+]?\d+)?$`)
	groupedUnitPattern = regexp.MustCompile(`^[1-9]\d{0,2}[.,]\d{3}$`)
)

// parseTimestamp returns the instants that a cell can mean: two in the hour that October repeats.
func parseTimestamp(text string, order dateOrder) ([]time.Time, error) {
	if serialPattern.MatchString(text) {
		if wallClock, isValid := parseSerialDate(text, order); isValid {
			return listParisInstants(wallClock), nil
		}
	}
	if instant, isValid := parseWithLayouts(text, offsetLayouts); isValid {
		return []time.Time{instant.UTC()}, nil
	}
	dayFirstText := text
	if order == monthFirst {
		dayFirstText = dayAndMonthPattern.ReplaceAllString(text, "$3$2$1")
	}
	if wallClock, isValid := parseWithLayouts(dayFirstText, wallClockLayouts); isValid {
		return listParisInstants(wallClock), nil
	}
	return nil, fmt.Errorf("timestamp %.40q is neither ISO 8601 nor a date in the order of the other rows", text)
}

// getDatePart returns a timestamp without its time of day.
func getDatePart(text string) string {
	if index := strings.IndexAny(text, " T"); index >= 0 {
		return text[:index]
	}
	return text
}

func isPlausible(instant time.Time) bool {
	return instant.Year() >= minYear && instant.Year() <= maxYear
}

func parseWithLayouts(text string, layouts []string) (time.Time, bool) {
	if !startsWithDigit(text) {
		return time.Time{}, false
	}
	for _, layout := range layouts {
		if parsed, err := time.Parse(layout, text); err == nil {
			return parsed, isPlausible(parsed)
		}
	}
	return time.Time{}, false
}

// parseSerialDate reads a count of days, which is how a spreadsheet stores a date.
func parseSerialDate(text string, order dateOrder) (time.Time, bool) {
	dayCount, err := strconv.ParseFloat(numberNormaliser.Replace(text), 64)
	if err != nil {
		return time.Time{}, false
	}
	parsed, err := excelize.ExcelDateToTime(dayCount, false)
	parsed = parsed.Round(time.Minute)
	if order == swappedSerials {
		year, month, day := parsed.Date()
		swapped := time.Date(year, time.Month(day), int(month), parsed.Hour(), parsed.Minute(), 0, 0, time.UTC)
		return swapped, err == nil && isPlausible(parsed) && day <= monthCount
	}
	return parsed, err == nil && isPlausible(parsed)
}

// listParisInstants reads the fields of wallClock as French legal time. A time in the hour that
// March skips is read as winter time.
func listParisInstants(wallClock time.Time) []time.Time {
	var instants []time.Time
	for _, offset := range parisOffsets {
		instant := wallClock.Add(-offset)
		if _, offsetSeconds := instant.In(clock.Paris).Zone(); offsetSeconds == int(offset.Seconds()) {
			instants = append(instants, instant)
		}
	}
	if len(instants) == 0 {
		return []time.Time{wallClock.Add(-time.Hour)}
	}
	return instants
}

// parseWatts returns NaN for a missing value.
func parseWatts(text string, wattsPerUnit float64) (float64, error) {
	if slices.Contains(missingValues, strings.ToLower(text)) {
		return math.NaN(), nil
	}
	if wattsPerUnit == 1 && groupedUnitPattern.MatchString(text) {
		return 0, fmt.Errorf("value %q is ambiguous: write watts without a thousands separator", text)
	}
	normalised := numberNormaliser.Replace(text)
	value, err := strconv.ParseFloat(normalised, 64)
	if err != nil || !numberPattern.MatchString(normalised) || value*wattsPerUnit > maxWatts {
		return 0, fmt.Errorf("value %.40q is not a power from 0 to %d W", text, maxWatts)
	}
	return value * wattsPerUnit, nil
}
