package loadcurve

import (
	"cmp"
	"slices"
	"time"

	"adret/server/api"
)

// dateOrder says how to read a date whose day and month could be either way round.
type dateOrder int

const (
	// dayFirst is what Enedis and French spreadsheets write.
	dayFirst dateOrder = iota
	// monthFirst is what a US spreadsheet writes.
	monthFirst
	// swappedSerials is a day-first file that a US spreadsheet opened and saved as a workbook: it
	// made the days up to the 12th into serial dates, with the day as their month.
	swappedSerials
)

// dateSequence is what the timestamps of a table mean in one order.
type dateSequence struct {
	order           dateOrder
	dayNumbers      []int64
	unreadableCount int
	// consecutiveCount counts the changes of date that are of one day, forwards or backwards.
	consecutiveCount int
}

func (s *dateSequence) addTimestamp(text string) {
	instants, err := parseTimestamp(text, s.order)
	if err != nil {
		s.unreadableCount++
		return
	}
	dayNumber := getDayNumber(instants[0])
	if len(s.dayNumbers) > 0 {
		switch dayNumber - s.dayNumbers[len(s.dayNumbers)-1] {
		case 0:
			return
		case 1, -1:
			s.consecutiveCount++
		}
	}
	s.dayNumbers = append(s.dayNumbers, dayNumber)
}

func getDayNumber(instant time.Time) int64 {
	return getParisDate(instant).Unix() / int64(hoursPerDay*time.Hour/time.Second)
}

// compareFit is negative when a explains the table better than b.
func compareFit(a, b dateSequence) int {
	return cmp.Or(cmp.Compare(a.unreadableCount, b.unreadableCount), cmp.Compare(b.consecutiveCount, a.consecutiveCount))
}

// detectDateOrder returns the order in which the dates exist and follow one another.
func detectDateOrder(source table, header header) (dateOrder, error) {
	sequences := []dateSequence{{order: dayFirst}, {order: monthFirst}, {order: swappedSerials}}
	previousDate := ""
	for current := range source.iterateRows() {
		timestamp := current.getCell(header.endColumn)
		if date := getDatePart(timestamp); date != previousDate && !header.isTitle(current) {
			previousDate = date
			for index := range sequences {
				sequences[index].addTimestamp(timestamp)
			}
		}
	}
	best := slices.MinFunc(sequences, compareFit)
	rival := sequences[monthFirst]
	if compareFit(best, rival) == 0 && !slices.Equal(best.dayNumbers, rival.dayNumbers) {
		return dayFirst, refuseFile(api.ErrorCodeLoadCurveAmbiguousDates, "the dates can be read day first or month first")
	}
	return best.order, nil
}
