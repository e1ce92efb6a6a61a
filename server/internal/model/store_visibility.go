package model

import "gorm.io/gorm"

// ScopePublicStores selects the rows of stores that viewer can find and order from. A store whose
// owner lost the merchant role is hidden, because nobody could accept its orders.
func ScopePublicStores(viewer Viewer) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("stores.taken_down_at IS NULL").
			Where("EXISTS (SELECT 1 FROM users merchants WHERE merchants.id = stores.owner_id AND 'merchant' = ANY (merchants.roles))").
			Where(BuildVisibleUserCondition("stores.owner_id", viewer))
	}
}
