// Package clock provides the injected time source and calendar dates in Europe/Paris.
package clock

import (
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
