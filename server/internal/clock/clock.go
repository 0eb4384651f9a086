// Package clock provides the injected time source and calendar dates in Europe/Paris.
package clock

import (
	"sync"
	"time"
	_ "time/tzdata" // The container image has no time zone database.
)

// Paris is the time zone of every calendar date.
var Paris = mustLoadLocation("Europe/Paris")

// Clock is a source of the current instant.
type Clock interface {
	Now() time.Time
}

// System reads the operating system's clock.
type System struct{}

// Now returns the current instant.
func (System) Now() time.Time {
	return time.Now()
}

// Manual is a clock that moves only when Advance is called.
type Manual struct {
	mutex sync.Mutex
	now   time.Time
}

// NewManual returns a clock that is stopped at now.
func NewManual(now time.Time) *Manual {
	return &Manual{now: now}
}

// Now returns the instant at which the clock is stopped.
func (m *Manual) Now() time.Time {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return m.now
}

// Advance moves the clock by duration.
func (m *Manual) Advance(duration time.Duration) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.now = m.now.Add(duration)
}

// Today returns the current date in Europe/Paris.
func Today(source Clock) Date {
	return DateOf(source.Now())
}

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}
