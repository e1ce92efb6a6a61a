package order

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"zhenhao/server/internal/model"
)

// Contact is the current contact data of a store or a rider. A rider has only a name and a phone.
type Contact struct {
	ID          uuid.UUID
	Name        string
	Phone       *string
	ImageURL    *string
	AddressText *string
	Lat         *float64
	Lng         *float64
}

// findContacts reads the stores and riders of orders in one statement and returns them by ID.
func findContacts(db *gorm.DB, orders []model.Order) (map[uuid.UUID]Contact, error) {
	var storeIDs, riderIDs []*uuid.UUID
	for _, order := range orders {
		storeIDs, riderIDs = append(storeIDs, order.StoreID), append(riderIDs, order.RiderID)
	}
	var contacts []Contact
	err := db.Raw(`SELECT id, name, phone, image_url, address_text, lat, lng FROM stores WHERE id IN ?
		UNION ALL SELECT id, nickname, phone, NULL, NULL, NULL, NULL FROM users WHERE id IN ?`,
		collectIDs(storeIDs...), collectIDs(riderIDs...)).Find(&contacts).Error
	if err != nil {
		return nil, fmt.Errorf("find stores and riders of orders: %w", err)
	}
	return lo.KeyBy(contacts, func(contact Contact) uuid.UUID { return contact.ID }), nil
}
