package local

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
)

// CreateDatabase creates the database that url names, unless it exists.
func CreateDatabase(ctx context.Context, url string) error {
	return runMaintenance(ctx, url, func(connection *pgx.Conn, name string) error {
		var exists bool
		err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT 1 FROM pg_database WHERE datname = $1)", name).Scan(&exists)
		if err != nil || exists {
			return err
		}
		_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
		return err
	})
}

// DropDatabase drops the database that url names, closing its connections.
func DropDatabase(ctx context.Context, url string) error {
	return runMaintenance(ctx, url, func(connection *pgx.Conn, name string) error {
		_, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
		return err
	})
}

// runMaintenance calls run with a connection to the postgres database of url's server and url's database name.
func runMaintenance(ctx context.Context, url string, run func(connection *pgx.Conn, name string) error) error {
	config, err := pgx.ParseConfig(url)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := config.Database
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("cannot connect to PostgreSQL at %s:%d as %s: start it, or set DATABASE_URL", config.Host, config.Port, config.User)
	}
	defer connection.Close(ctx)
	return run(connection, name)
}
