// Package database opens PostgreSQL, migrates it and provides keyset pagination.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/jonboulle/clockwork"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"zhenhao/server/migrations"
)

// OpenPool returns a pool of at most connectionCount connections to url. It connects on first use.
func OpenPool(url string, connectionCount int) (*sql.DB, error) {
	config, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.ConnectTimeout = 5 * time.Second
	// JIT compilation costs more than any statement of this server takes to run.
	config.RuntimeParams["jit"] = "off"
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(sendUUIDsAsText))
	pool.SetMaxOpenConns(connectionCount)
	pool.SetMaxIdleConns(connectionCount)
	return pool, nil
}

// sendUUIDsAsText passes a uuid.UUID argument in the text form that its Value method returns.
// By default pgx first fails to encode that text as binary, then parses and encodes it again.
func sendUUIDsAsText(_ context.Context, connection *pgx.Conn) error {
	codec := &pgtype.TextFormatOnlyCodec{Codec: pgtype.UUIDCodec{}}
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: codec})
	return nil
}

// NewGORM wraps pool. SQL logging is off because bound values contain personal data.
func NewGORM(pool *sql.DB, clock clockwork.Clock) (*gorm.DB, error) {
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		Logger:                 logger.Discard,
		NowFunc:                clock.Now,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return db, nil
}

// Migrate applies the pending migrations. An advisory lock serialises instances that start together.
func Migrate(ctx context.Context, url string) error {
	pool, err := OpenPool(url, 2)
	if err != nil {
		return err
	}
	defer pool.Close()
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 600))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("migrate DATABASE_URL: %w", err)
	}
	return nil
}
