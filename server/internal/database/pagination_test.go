package database_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/database"
)

func TestCursorKeepsMicroseconds(t *testing.T) {
	expected := database.Cursor{Time: time.Date(2027, 3, 1, 2, 0, 0, 123456000, time.UTC), ID: uuid.New()}

	decoded, err := database.DecodeCursor(expected.Encode())

	require.NoError(t, err)
	assert.Equal(t, expected, decoded)
}

func FuzzDecodeCursor(f *testing.F) {
	f.Add(database.Cursor{Time: time.Unix(1800000000, 0)}.Encode())
	f.Add("f_______________________________")
	f.Fuzz(func(t *testing.T, encoded string) {
		if cursor, err := database.DecodeCursor(encoded); err == nil {
			assert.WithinRange(t, cursor.Time, time.Unix(0, 0), time.Date(10000, 1, 1, 0, 0, 0, 0, time.UTC))
		}
	})
}
