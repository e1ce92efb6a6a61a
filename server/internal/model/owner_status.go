package model

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// StatusCounts maps each status to the number of an owner's rows in it.
type StatusCounts map[Status]int

// buildOwnerStatus returns the SQL for the status under which an owner finds a row: a takedown counts as closed.
func buildOwnerStatus(table string) string {
	return "CASE WHEN " + table + ".taken_down_at IS NULL THEN " + table + ".status ELSE 'closed' END"
}

// ScopeOwned matches the rows of a moderated table that belong to ownerID and, unless status is nil, have status.
func ScopeOwned(table string, ownerID uuid.UUID, status *Status) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		db = db.Where(table+".owner_id = ?", ownerID)
		if status == nil {
			return db
		}
		return db.Where(buildOwnerStatus(table)+" = ?", *status)
	}
}

// CountOwnedByStatus counts the rows that ScopeOwned matches for each status.
func CountOwnedByStatus(db *gorm.DB, table string, ownerID uuid.UUID) (StatusCounts, error) {
	var groups []struct {
		OwnerStatus Status
		RowCount    int
	}
	err := db.Table(table).Scopes(ScopeOwned(table, ownerID, nil)).
		Select(buildOwnerStatus(table) + " AS owner_status, count(*) AS row_count").
		Group("owner_status").Find(&groups).Error
	if err != nil {
		return nil, fmt.Errorf("count %s by status: %w", table, err)
	}
	counts := StatusCounts{}
	for _, group := range groups {
		counts[group.OwnerStatus] = group.RowCount
	}
	return counts, nil
}
