package loadcurve

import (
	"fmt"
	"math/rand/v2"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/clock"
)

// createHourlyLines returns rows from 00:00 on 5 February 2025, each with another power.
func createHourlyLines(hourCount int, formatTimestamp func(time.Time) string) []string {
	lines := make([]string, hourCount)
	for index := range lines {
		end := time.Date(2025, time.February, 5, index, 0, 0, 0, clock.Paris)
		lines[index] = fmt.Sprintf("%s;%d", formatTimestamp(end), index)
	}
	return lines
}

func joinLines(lines []string) []byte {
	return []byte("Horodate;Valeur\n" + strings.Join(lines, "\n"))
}

func readLines(t *testing.T, lines []string) []Reading {
	t.Helper()
	readings, err := ReadFiles([][]byte{joinLines(lines)})
	require.NoError(t, err)
	return readings
}

func formatWith(layout string) func(time.Time) string {
	return func(instant time.Time) string { return instant.Format(layout) }
}

func formatSerial(year int, month time.Month, day, hour int) string {
	epoch := time.Date(1899, time.December, 30, 0, 0, 0, 0, time.UTC)
	return fmt.Sprint(time.Date(year, month, day, hour, 0, 0, 0, time.UTC).Sub(epoch).Hours() / hoursPerDay)
}

func TestDateOrderDoesNotChangeTheReadings(t *testing.T) {
	formatters := map[string]func(time.Time) string{
		"day first":                  formatWith("02/01/2006 15:04"),
		"month first":                formatWith("1/2/2006 15:04"),
		"month first, short year":    formatWith("1/2/06 15:04"),
		"month first, 12-hour clock": formatWith("1/2/2006 3:04:05 PM"),
		"serial dates":               func(end time.Time) string { return formatSerial(end.Year(), end.Month(), end.Day(), end.Hour()) },
		"swapped serial dates": func(end time.Time) string {
			if end.Day() > monthCount {
				return end.Format("02/01/2006 15:04")
			}
			return formatSerial(end.Year(), time.Month(end.Day()), int(end.Month()), end.Hour())
		},
	}
	for name, formatTimestamp := range formatters {
		for _, dayCount := range []int{2, 7, 40} {
			t.Run(fmt.Sprintf("%s, %d days", name, dayCount), func(t *testing.T) {
				expected := readLines(t, createHourlyLines(dayCount*hoursPerDay, formatWith(time.RFC3339)))

				assert.Equal(t, expected, readLines(t, createHourlyLines(dayCount*hoursPerDay, formatTimestamp)))
			})
		}
	}
}

func TestMonthFirstDatesAreDetectedInAnyRowOrder(t *testing.T) {
	expected := readLines(t, createHourlyLines(72, formatWith(time.RFC3339)))
	lines := createHourlyLines(72, formatWith("1/2/2006 15:04"))
	rand.New(rand.NewPCG(1, 2)).Shuffle(len(lines), func(i, j int) { lines[i], lines[j] = lines[j], lines[i] })

	assert.Equal(t, expected, readLines(t, lines))
}

func TestSingleDateThatReadsBothWaysIsRefused(t *testing.T) {
	content := joinLines(createHourlyLines(hoursPerDay, formatWith("02/01/2006 15:04")))

	assert.Equal(t, api.ErrorCodeLoadCurveAmbiguousDates, readRefusal(t, content).Code)
}

func TestRowInTheOtherDateOrderIsRefusedWithItsLine(t *testing.T) {
	content := joinLines([]string{"13/01/2025 23:30;500", "14/01/2025 00:00;500", "1/14/2025 00:30;500"})

	assert.Equal(t, "files[0].lines[4]", readRefusal(t, content).FieldErrors[0].Field)
}
