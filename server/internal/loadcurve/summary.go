package loadcurve

import (
	"cmp"
	"math"
	"net/http"
	"slices"
	"time"

	openapitypes "github.com/oapi-codegen/runtime/types"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/clock"
)

const (
	hoursPerDay = 24
	monthCount  = 12
	levelCount  = 5
	// The day on which summer time starts has 23 hours.
	minMeasuredHours = 23
	// A month counts as measured when each hour of the day has readings on about three days.
	minCellHours = 2.5
)

var daysPerMonth = [monthCount]float64{31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31}

// sample is a reading without its date, in a third of the memory.
type sample struct {
	watts, hours float64
}

// monthCells holds the readings of a month, of any year, by hour of the day.
type monthCells [hoursPerDay][]sample

// Summarise reduces readings in time order to five consumption levels per month and hour. Months
// with too few readings follow profile, scaled to agree with the readings that exist.
func Summarise(readings []Reading, profile api.ConsumptionProfile) (api.LoadCurveSummary, error) {
	measuredHours := 0.0
	for _, reading := range readings {
		measuredHours += reading.getHours()
	}
	if measuredHours < minMeasuredHours {
		return api.LoadCurveSummary{}, apperror.New(http.StatusUnprocessableEntity, api.ErrorCodeLoadCurveTooShort,
			"the readings cover %.1f hours, expected at least %d", measuredHours, minMeasuredHours)
	}
	var months [monthCount]monthCells
	measuredShareOfYear := 0.0
	for _, reading := range readings {
		middle := reading.Start.Add(reading.End.Sub(reading.Start) / 2).In(clock.Paris)
		monthIndex, hour := int(middle.Month())-1, middle.Hour()
		months[monthIndex][hour] = append(months[monthIndex][hour], sample{reading.Watts, reading.getHours()})
		measuredShareOfYear += getProfileShare(profile, monthIndex, hour) * reading.getHours()
	}
	measuredKWh := SumKWh(readings)

	summary := api.LoadCurveSummary{
		FirstDate:        getParisDate(readings[0].Start),
		LastDate:         getParisDate(readings[len(readings)-1].End.Add(-time.Second)),
		MeasuredDayCount: int(math.Round(measuredHours / hoursPerDay)),
		MeasuredKWh:      math.Round(measuredKWh*10) / 10,
		FilledMonths:     []int{},
	}
	for monthIndex, cells := range months {
		if cells.isMeasured() {
			summary.LevelsW = append(summary.LevelsW, cells.computeLevels())
		} else {
			summary.LevelsW = append(summary.LevelsW, computeProfileLevels(profile, monthIndex, measuredKWh/measuredShareOfYear))
			summary.FilledMonths = append(summary.FilledMonths, monthIndex+1)
		}
	}
	summary.AnnualKWh = math.Round(sumAnnualKWh(summary.LevelsW))
	return summary, nil
}

func getParisDate(instant time.Time) openapitypes.Date {
	return openapitypes.Date{Time: clock.DateOf(instant).ToTime()}
}

func sumHours(samples []sample) float64 {
	hours := 0.0
	for _, current := range samples {
		hours += current.hours
	}
	return hours
}

func (m monthCells) isMeasured() bool {
	return !slices.ContainsFunc(m[:], func(cell []sample) bool { return sumHours(cell) < minCellHours })
}

func (m monthCells) computeLevels() [][]int {
	levels := make([][]int, hoursPerDay)
	for hour, cell := range m {
		levels[hour] = computeQuintileMeans(cell)
	}
	return levels
}

// computeQuintileMeans weights samples by their duration. One that spans two quintiles is split.
func computeQuintileMeans(samples []sample) []int {
	slices.SortFunc(samples, func(a, b sample) int { return cmp.Compare(a.watts, b.watts) })
	quintileHours := sumHours(samples) / levelCount
	levels := make([]int, levelCount)
	for index := range levels {
		quintileStart := float64(index) * quintileHours
		wattHours, position := 0.0, 0.0
		for _, current := range samples {
			end := position + current.hours
			wattHours += current.watts * max(0, min(end, quintileStart+quintileHours)-max(position, quintileStart))
			position = end
		}
		levels[index] = int(math.Round(wattHours / quintileHours))
	}
	return levels
}

// getProfileShare returns the part of a year's consumption that falls in one hour of one day.
func getProfileShare(profile api.ConsumptionProfile, monthIndex, hour int) float64 {
	return profile.MonthlyShares[monthIndex] / daysPerMonth[monthIndex] * profile.HourlyShares[monthIndex][hour]
}

func computeProfileLevels(profile api.ConsumptionProfile, monthIndex int, annualKWh float64) [][]int {
	levels := make([][]int, hoursPerDay)
	for hour := range levels {
		meanWatts := annualKWh * 1000 * getProfileShare(profile, monthIndex, hour)
		for _, factor := range profile.LevelFactors {
			levels[hour] = append(levels[hour], int(math.Round(factor*meanWatts)))
		}
	}
	return levels
}

func sumAnnualKWh(levelsW [][][]int) float64 {
	wattHours := 0.0
	for monthIndex, month := range levelsW {
		for _, watts := range slices.Concat(month...) {
			wattHours += float64(watts) / levelCount * daysPerMonth[monthIndex]
		}
	}
	return wattHours / 1000
}
