package order

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/model"
)

// ReleaseOrdersOfRoles resolves the open orders that userID can no longer advance after losing roles,
// by revocation or suspension. A rider's orders return to their stores. A merchant's orders cancel
// with refunds, except those that a rider is already delivering.
func ReleaseOrdersOfRoles(tx *gorm.DB, userID uuid.UUID, now time.Time, roles ...model.Role) error {
	return changeOpenOrdersOfUser(tx, userID, now, func(c change) error {
		if slices.Contains(roles, model.RoleRider) && isSameUser(c.order.RiderID, userID) {
			if err := c.returnToStore(); err != nil {
				return err
			}
		}
		isWithRider := c.order.Status == model.OrderDelivering && c.order.RiderID != nil
		if slices.Contains(roles, model.RoleMerchant) && isSameUser(c.order.MerchantID, userID) && !isWithRider {
			return c.cancel(model.CancelByModerator, nil)
		}
		return nil
	})
}
