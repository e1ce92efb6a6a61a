package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

// ReplaceNotFound returns replacement when err reports a missing row, and err otherwise.
func ReplaceNotFound(err, replacement error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return replacement
	}
	return err
}

// IsUniqueViolation reports whether err is a violation of a unique constraint.
func IsUniqueViolation(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == "23505"
}

// IsForeignKeyViolation reports whether err is a reference to a missing row.
func IsForeignKeyViolation(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == "23503"
}

// transientClasses are the SQLSTATE classes for connection failure, transaction rollback,
// insufficient resources and operator intervention.
var transientClasses = []string{"08", "40", "53", "57"}

// IsTransient reports whether err is a connectivity or concurrency failure that a retry can overcome.
func IsTransient(err error) bool {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.Contains(transientClasses, postgresError.Code[:2])
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	return isNetworkError || isConnectError || pgconn.SafeToRetry(err) ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF)
}
