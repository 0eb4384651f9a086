package loadcurve

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/clock"
	"adret/server/internal/referencedata"
)

var nationalProfile = referencedata.GetBundle().Data.Solar.ConsumptionProfile

// createReadings returns hourly readings from midnight on the first day of a month of 2025.
func createReadings(month time.Month, hourCount int, getWatts func(start time.Time) float64) []Reading {
	readings := make([]Reading, hourCount)
	for index := range readings {
		start := time.Date(2025, month, 1, 0, 0, 0, 0, clock.Paris).Add(time.Duration(index) * time.Hour)
		readings[index] = Reading{start.UTC(), start.Add(time.Hour).UTC(), getWatts(start)}
	}
	return readings
}

func getConstantWatts(time.Time) float64 { return 500 }

func summariseReadings(t *testing.T, readings []Reading) api.LoadCurveSummary {
	t.Helper()
	summary, err := Summarise(readings, nationalProfile)
	require.NoError(t, err)
	return summary
}

func TestTwoYearsAreAveragedToOne(t *testing.T) {
	summary := summariseReadings(t, createReadings(time.January, 2*365*24, getConstantWatts))

	assert.Equal(t, 8760.0, summary.MeasuredKWh)
	assert.Equal(t, 4380.0, summary.AnnualKWh)
	assert.Empty(t, summary.FilledMonths)
}

func TestPeriodEndsOnTheDayBeforeTheLastMidnight(t *testing.T) {
	summary := summariseReadings(t, createReadings(time.July, 7*24, getConstantWatts))

	assert.Equal(t, []string{"2025-07-01", "2025-07-07"}, []string{summary.FirstDate.String(), summary.LastDate.String()})
}

func TestMonthWithUnderThreeDaysIsFilled(t *testing.T) {
	summary := summariseReadings(t, createReadings(time.July, 33*24, getConstantWatts))

	assert.Equal(t, []int{1, 2, 3, 4, 5, 6, 8, 9, 10, 11, 12}, summary.FilledMonths)
}

func TestOneMonthIsScaledToAYearByItsShareOfTheProfile(t *testing.T) {
	summary := summariseReadings(t, createReadings(time.July, 31*24, getConstantWatts))

	assert.InEpsilon(t, summary.MeasuredKWh/nationalProfile.MonthlyShares[6], summary.AnnualKWh, 0.001)
}

func TestLevelsAreTheQuintileMeansOfTheLegalHour(t *testing.T) {
	readings := createReadings(time.July, 10*24, func(start time.Time) float64 {
		if start.Hour() != 13 {
			return 0
		}
		return float64(start.Day() * 100)
	})

	assert.Equal(t, []int{150, 350, 550, 750, 950}, summariseReadings(t, readings).LevelsW[6][13])
}

func TestQuintilesWeighReadingsByDuration(t *testing.T) {
	samples := []sample{{watts: 2000, hours: 0.25}, {watts: 100, hours: 1}}

	assert.Equal(t, []int{100, 100, 100, 100, 2000}, computeQuintileMeans(samples))
}

func TestLessThanADayIsRefused(t *testing.T) {
	_, err := Summarise(createReadings(time.July, 22, getConstantWatts), nationalProfile)

	assert.Equal(t, api.ErrorCodeLoadCurveTooShort, apperror.From(err).Code)
}
