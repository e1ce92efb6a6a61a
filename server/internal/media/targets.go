package media

import (
	"gorm.io/gorm"

	"zhenhao/server/internal/model"
)

// target describes a kind of row that can show images.
type target struct {
	table string
	// scopePublic selects the rows of table that a guest can see. It is nil if they are never public.
	scopePublic func(*gorm.DB) *gorm.DB
}

// guest decides what is public. Blocks play no part, because shared caches serve one answer to everybody.
var guest model.Viewer

var targets = map[model.TargetType]target{
	model.TargetListing:   {"listings", model.ScopePublic("listings", guest)},
	model.TargetProduct:   {"products", scopePublicProducts},
	model.TargetNews:      {"news_posts", model.ScopePublic("news_posts", guest)},
	model.TargetUser:      {"users", scopePublicUsers},
	model.TargetStore:     {"stores", model.ScopePublicStores(guest)},
	model.TargetMenuItem:  {"menu_items", scopePublicMenuItems},
	model.TargetProfile:   {"profile_changes", nil},
	model.TargetAfterSale: {"after_sales", nil},
	model.TargetReport:    {"reports", nil},
}

func scopePublicProducts(db *gorm.DB) *gorm.DB {
	return db.Joins("JOIN listings ON listings.id = products.listing_id").
		Where(model.BuildPublicCondition("products", guest)).
		Where(model.BuildPublicCondition("listings", guest))
}

func scopePublicUsers(db *gorm.DB) *gorm.DB {
	return db.Where(model.BuildVisibleUserCondition("users.id", guest))
}

func scopePublicMenuItems(db *gorm.DB) *gorm.DB {
	return model.ScopePublicStores(guest)(db.Joins("JOIN stores ON stores.id = menu_items.store_id"))
}
