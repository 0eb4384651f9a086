package store

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
)

// JSON is the text of a jsonb column. An empty value is SQL NULL.
type JSON json.RawMessage

// Scan implements sql.Scanner.
func (j *JSON) Scan(source any) error {
	switch text := source.(type) {
	case nil:
		*j = nil
	case []byte:
		*j = append(JSON(nil), text...)
	case string:
		*j = JSON(text)
	default:
		return fmt.Errorf("cannot scan %T into store.JSON", source)
	}
	return nil
}

// Value implements driver.Valuer.
func (j JSON) Value() (driver.Value, error) {
	if len(j) == 0 {
		return nil, nil
	}
	return string(j), nil
}

// MarshalJSON implements json.Marshaler.
func (j JSON) MarshalJSON() ([]byte, error) {
	return json.RawMessage(j).MarshalJSON()
}
