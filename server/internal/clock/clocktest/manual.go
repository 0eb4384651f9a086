// Package clocktest provides a clock that tests control.
package clocktest

import (
	"sync"
	"time"
)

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
