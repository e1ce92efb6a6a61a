package order

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/model"
	"zhenhao/server/internal/realtime"
)

// audience is everyone who can see an order in one state.
type audience struct {
	userIDs []*uuid.UUID
	roles   []model.Role
}

func getAudience(order *model.Order) audience {
	result := audience{userIDs: []*uuid.UUID{order.UserID, order.RiderID}}
	if order.ReceivedAt != nil {
		result.userIDs = append(result.userIDs, order.MerchantID)
	}
	if isClaimable(order) {
		result.roles = append(result.roles, model.RoleRider)
	}
	if isModeratorCase(order) {
		result.roles = append(result.roles, model.RoleModerator)
	}
	return result
}

// publishOrder sends the order's ID to the users that it names. A role only learns that its list changed.
func publishOrder(tx *gorm.DB, orderID uuid.UUID, audiences ...audience) error {
	var merged audience
	for _, part := range audiences {
		merged.userIDs = append(merged.userIDs, part.userIDs...)
		merged.roles = append(merged.roles, part.roles...)
	}
	// PostgreSQL delivers identical notifications of one transaction once, so a repeated role is harmless.
	for _, role := range merged.roles {
		if err := realtime.Publish(tx, realtime.Event{Topic: realtime.TopicOrder}, realtime.Audience{Role: role}); err != nil {
			return err
		}
	}
	event := realtime.Event{Topic: realtime.TopicOrder, ID: orderID}
	return realtime.Publish(tx, event, realtime.Audience{UserIDs: collectIDs(merged.userIDs...)})
}
