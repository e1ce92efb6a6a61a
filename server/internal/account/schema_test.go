package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
)

// detachedColumns are the references whose rows outlive the user. deleteUserData must redact
// those rows, so a new one belongs here only once it does.
var detachedColumns = []string{
	"audit_entries.moderator_id", "audit_entries.subject_id",
	"orders.merchant_id", "orders.rider_id", "orders.user_id",
	"reports.owner_id",
}

// polymorphicColumns hold the ID of a row in any table and therefore have no foreign key.
var polymorphicColumns = []string{
	"approved_snapshots.target_id", "audit_entries.target_id", "favorites.listing_id", "idempotency_keys.resource_id",
	"jobs.subject_id", "media_references.target_id", "notifications.target_id", "reports.target_id",
}

func queryColumnNames(t *testing.T, query string) []string {
	var names []string
	require.NoError(t, apptest.NewServer(t).DB.Raw(query).Scan(&names).Error)
	return names
}

const userReferencesQuery = `
	SELECT conrelid::regclass || '.' || attname FROM pg_constraint
	JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY (conkey)
	WHERE confrelid = 'users'::regclass`

func TestEveryReferenceToUsersHasDeletionRule(t *testing.T) {
	assert.Empty(t, queryColumnNames(t, userReferencesQuery+` AND confdeltype NOT IN ('c', 'n')`))
}

func TestEveryRowThatOutlivesUserIsKnown(t *testing.T) {
	assert.ElementsMatch(t, detachedColumns, queryColumnNames(t, userReferencesQuery+` AND confdeltype = 'n'`))
}

func TestEveryOtherIDColumnHasForeignKey(t *testing.T) {
	unconstrained := queryColumnNames(t, `
		SELECT relname || '.' || attname FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
		WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace AND attname <> 'id'
			AND atttypid IN ('uuid'::regtype, 'uuid[]'::regtype)
			AND NOT EXISTS (SELECT 1 FROM pg_constraint WHERE contype = 'f' AND conrelid = attrelid AND attnum = ANY (conkey))`)

	assert.ElementsMatch(t, polymorphicColumns, unconstrained)
}
