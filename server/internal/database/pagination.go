package database

import (
	"encoding/base64"
	"encoding/binary"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/locale"
)

// PageSize is the number of items in a full page of any list.
const PageSize = 20

// PageLimit selects the rows that NewPage takes.
const PageLimit = ConstantLimit(PageSize + 1)

const (
	timestampByteCount = 8
	cursorByteCount    = timestampByteCount + len(uuid.UUID{})
	maxCursorYear      = 9999
)

var errInvalidCursor = apperror.Invalid("cursor", locale.Text{
	Chinese: "列表位置无效，请下拉刷新",
	English: "This list position is not valid. Pull down to refresh.",
})

// Cursor is the sort key of the last row of a page.
type Cursor struct {
	Time time.Time
	ID   uuid.UUID
}

// Encode returns the opaque form that clients send back.
func (c Cursor) Encode() string {
	encoded := binary.BigEndian.AppendUint64(nil, uint64(c.Time.UnixMicro()))
	return base64.RawURLEncoding.EncodeToString(append(encoded, c.ID[:]...))
}

// DecodeCursor reverses Encode and returns a 422 error for any other input.
func DecodeCursor(encoded string) (Cursor, error) {
	decoded, err := base64.RawURLEncoding.DecodeString(encoded)
	if err != nil || len(decoded) != cursorByteCount {
		return Cursor{}, errInvalidCursor
	}
	instant := time.UnixMicro(int64(binary.BigEndian.Uint64(decoded))).UTC()
	if instant.Unix() < 0 || instant.Year() > maxCursorYear {
		return Cursor{}, errInvalidCursor
	}
	return Cursor{Time: instant, ID: uuid.UUID(decoded[timestampByteCount:])}, nil
}

// Order names the sort columns of a list, newest first unless Ascending is set.
type Order struct {
	TimeColumn string
	IDColumn   string
	Ascending  bool
}

// String returns the ORDER BY list.
func (o Order) String() string {
	if o.Ascending {
		return o.TimeColumn + ", " + o.IDColumn
	}
	return o.TimeColumn + " DESC, " + o.IDColumn + " DESC"
}

// SelectAfter restricts query to the rows that follow cursor. A nil cursor restricts nothing.
func (o Order) SelectAfter(query *gorm.DB, cursor *string) (*gorm.DB, error) {
	if cursor == nil {
		return query, nil
	}
	after, err := DecodeCursor(*cursor)
	if err != nil {
		return nil, err
	}
	comparison := lo.Ternary(o.Ascending, ">", "<")
	return query.Where("("+o.TimeColumn+", "+o.IDColumn+") "+comparison+" (?, ?)", after.Time, after.ID), nil
}

// Page is one page of a list. Items is never nil; NextCursor is nil on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor *string
}

// NewPage builds a page from up to PageSize+1 sorted rows; the extra row signals a next page.
func NewPage[T any](rows []T, getCursor func(T) Cursor) Page[T] {
	if len(rows) == 0 {
		return Page[T]{Items: []T{}}
	}
	if len(rows) <= PageSize {
		return Page[T]{Items: rows}
	}
	return Page[T]{Items: rows[:PageSize], NextCursor: new(getCursor(rows[PageSize-1]).Encode())}
}

// FindPage runs query for the page that follows cursor, or for the first page when cursor is nil.
func FindPage[T any](query *gorm.DB, order Order, cursor *string, getCursor func(T) Cursor) (Page[T], error) {
	query, err := order.SelectAfter(query, cursor)
	if err != nil {
		return Page[T]{}, err
	}
	rows := make([]T, 0, PageLimit)
	if err := query.Order(order.String()).Clauses(PageLimit).Find(&rows).Error; err != nil {
		return Page[T]{}, fmt.Errorf("find page ordered by %s: %w", order.TimeColumn, err)
	}
	return NewPage(rows, getCursor), nil
}

// ConstantLimit is a LIMIT clause written as a literal. GORM's Limit binds a parameter,
// which makes PostgreSQL plan the statement again on every execution.
type ConstantLimit int

// Name implements clause.Interface.
func (ConstantLimit) Name() string { return "LIMIT" }

// Build implements clause.Interface.
func (l ConstantLimit) Build(builder clause.Builder) {
	_, _ = builder.WriteString(strconv.Itoa(int(l)))
}

// MergeClause implements clause.Interface.
func (l ConstantLimit) MergeClause(merged *clause.Clause) { merged.Expression = l }
