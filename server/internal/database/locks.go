package database

import "gorm.io/gorm/clause"

// Row locks for gorm.DB.Clauses. Each lasts until the transaction ends.
var (
	// ForUpdate excludes updates, deletion and inserts that reference the row.
	ForUpdate = clause.Locking{Strength: clause.LockingStrengthUpdate}
	// ForNoKeyUpdate excludes updates and deletion.
	ForNoKeyUpdate = clause.Locking{Strength: "NO KEY UPDATE"}
	// ForKeyShare excludes deletion.
	ForKeyShare = clause.Locking{Strength: "KEY SHARE"}
)
