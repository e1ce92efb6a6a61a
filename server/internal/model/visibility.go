package model

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// The table and column arguments in this file are SQL identifiers and must be constants.

// BuildVisibleUserCondition matches rows whose userColumn names an account that is not
// suspended, not awaiting deletion and not blocked by viewer.
func BuildVisibleUserCondition(userColumn string, viewer Viewer) clause.Expr {
	condition := `NOT EXISTS (SELECT 1 FROM users hidden_users WHERE hidden_users.id = ` + userColumn +
		` AND (hidden_users.suspended_at IS NOT NULL OR hidden_users.deletion_requested_at IS NOT NULL))`
	if viewer.IsGuest() {
		return gorm.Expr(condition)
	}
	condition += ` AND NOT EXISTS (SELECT 1 FROM blocks WHERE blocks.blocker_id = ? AND blocks.blocked_id = ` + userColumn + `)`
	return gorm.Expr(condition, viewer.ID)
}

// BuildPublicCondition matches the rows of a moderated table that viewer may see as a member of the public.
// The status is a literal so that prepared statements can use the partial indexes.
func BuildPublicCondition(table string, viewer Viewer) clause.Expr {
	owner := BuildVisibleUserCondition(table+".owner_id", viewer)
	return gorm.Expr(table+".status = 'approved' AND "+table+".taken_down_at IS NULL AND "+owner.SQL, owner.Vars...)
}

// ScopeVisibleOwner applies BuildVisibleUserCondition to the owner_id column of table.
func ScopeVisibleOwner(table string, viewer Viewer) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB { return db.Where(BuildVisibleUserCondition(table+".owner_id", viewer)) }
}

// ScopePublic applies BuildPublicCondition.
func ScopePublic(table string, viewer Viewer) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB { return db.Where(BuildPublicCondition(table, viewer)) }
}

// ScopeReadable matches the rows of a moderated table that viewer may open: public ones, and their own in any state.
func ScopeReadable(table string, viewer Viewer) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("("+table+".owner_id = ? OR (?))", viewer.ID, BuildPublicCondition(table, viewer))
	}
}
