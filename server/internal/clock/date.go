package clock

import (
	"database/sql/driver"
	"fmt"
	"time"
)

// Date is a calendar date in the format YYYY-MM-DD. Dates compare correctly with < and ==.
type Date string

// DateOf returns the date in Europe/Paris at instant.
func DateOf(instant time.Time) Date {
	return Date(instant.In(Paris).Format(time.DateOnly))
}

// ToTime returns midnight UTC on the date, or the zero time if the date is malformed.
func (d Date) ToTime() time.Time {
	midnight, _ := time.Parse(time.DateOnly, string(d))
	return midnight
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date {
	return Date(d.ToTime().AddDate(0, 0, dayCount).Format(time.DateOnly))
}

// Scan implements sql.Scanner for columns of type date.
func (d *Date) Scan(source any) error {
	midnight, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("cannot scan %T into clock.Date", source)
	}
	*d = Date(midnight.Format(time.DateOnly))
	return nil
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	return string(d), nil
}
