package model

import "gorm.io/gorm"

// ScopePublicStores selects the rows of stores that viewer can find and order from. A store whose
// owner lost the merchant role is hidden, because nobody could accept its orders.
// The role check is a scalar subquery: with EXISTS the planner expects few owners to be merchants and scans all users.
func ScopePublicStores(viewer Viewer) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("stores.taken_down_at IS NULL").
			Where("(SELECT 'merchant' = ANY (merchants.roles) FROM users merchants WHERE merchants.id = stores.owner_id)").
			Where(BuildVisibleUserCondition("stores.owner_id", viewer))
	}
}
