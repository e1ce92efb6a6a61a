// Package model holds the GORM structs, their enums and the visibility scope.
package model

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"
)

// NewID returns a time-ordered UUID, which keeps primary key inserts local in the index.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// StringArray maps to a text[] column. A nil slice is stored as the empty array.
type StringArray []string

// GormDataType implements schema.GormDataTypeInterface.
func (StringArray) GormDataType() string { return "text[]" }

// Scan implements sql.Scanner.
func (a *StringArray) Scan(source any) error {
	*a = StringArray{}
	if source == nil {
		return nil
	}
	return (*pq.StringArray)(a).Scan(source)
}

// Value implements driver.Valuer.
func (a StringArray) Value() (driver.Value, error) {
	if a == nil {
		return "{}", nil
	}
	return pq.StringArray(a).Value()
}

// JSON maps Data to a jsonb column. Scanning NULL leaves Data at its zero value.
type JSON[T any] struct {
	Data T
}

// GormDataType implements schema.GormDataTypeInterface.
func (JSON[T]) GormDataType() string { return "jsonb" }

// Scan implements sql.Scanner.
func (j *JSON[T]) Scan(source any) error {
	*j = JSON[T]{}
	switch encoded := source.(type) {
	case nil:
		return nil
	case []byte:
		return json.Unmarshal(encoded, &j.Data)
	default:
		return fmt.Errorf("scan jsonb: unsupported source type %T", source)
	}
}

// Value implements driver.Valuer.
func (j JSON[T]) Value() (driver.Value, error) {
	encoded, err := json.Marshal(j.Data)
	return string(encoded), err
}
