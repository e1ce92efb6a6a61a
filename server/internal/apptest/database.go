package apptest

import (
	"cmp"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/goosemigrator"
	"github.com/stretchr/testify/require"

	"zhenhao/server/migrations"
)

// GetServerURL returns the address of the PostgreSQL server that tests create their databases on.
func GetServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres://postgres@127.0.0.1:5432/postgres")
}

// CreateDatabase returns the URL of a migrated, empty database that is dropped when the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	server, err := pgx.ParseConfig(GetServerURL())
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx",
		Host:       server.Host,
		Port:       strconv.Itoa(int(server.Port)),
		User:       server.User,
		Password:   server.Password,
		Database:   "postgres",
		// Test data needs no durability, and waiting for the disk dominates the tests' run time.
		Options:                   "synchronous_commit=off",
		ForceTerminateConnections: true,
	}, goosemigrator.New(".", goosemigrator.WithFS(migrations.Files))).URL()
}
