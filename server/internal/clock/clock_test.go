package clock

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"adret/server/internal/clock/clocktest"
)

func TestTodayIsTheDateInParis(t *testing.T) {
	for instant, expected := range map[string]Date{
		"2026-12-31T22:59:59Z": "2026-12-31",
		"2026-12-31T23:00:00Z": "2027-01-01",
		"2026-07-14T21:59:59Z": "2026-07-14",
		"2026-07-14T22:00:00Z": "2026-07-15",
	} {
		now, _ := time.Parse(time.RFC3339, instant)
		assert.Equal(t, expected, Today(clocktest.NewManual(now)), instant)
	}
}

func TestAddDaysCrossesALeapDay(t *testing.T) {
	assert.Equal(t, Date("2028-03-01"), Date("2028-02-28").AddDays(2))
}
