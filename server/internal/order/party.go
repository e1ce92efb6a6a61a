package order

import (
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zhenhao/server/internal/model"
)

// party is a relation between a viewer and an order. One viewer can be several parties.
type party int

const (
	partyCustomer party = iota
	partyStore
	partyAssignedRider
	// partyCandidateRider is any rider, while the order can be claimed.
	partyCandidateRider
	// partyModerator is any moderator, for an order that was sent to the moderators.
	partyModerator
)

type partySet []party

func (p partySet) has(member party) bool {
	return slices.Contains(p, member)
}

// getParties returns the viewer's relations to the order. A viewer with none may not see it.
func getParties(order *model.Order, viewer model.Viewer) partySet {
	var parties partySet
	if isSameUser(order.UserID, viewer.ID) {
		parties = append(parties, partyCustomer)
	}
	if viewer.HasRole(model.RoleMerchant) && isSameUser(order.MerchantID, viewer.ID) && order.ReceivedAt != nil {
		parties = append(parties, partyStore)
	}
	if viewer.HasRole(model.RoleRider) && isSameUser(order.RiderID, viewer.ID) {
		parties = append(parties, partyAssignedRider)
	}
	if viewer.HasRole(model.RoleRider) && isClaimable(order) {
		parties = append(parties, partyCandidateRider)
	}
	if viewer.HasRole(model.RoleModerator) && isModeratorCase(order) {
		parties = append(parties, partyModerator)
	}
	return parties
}

func isSameUser(id *uuid.UUID, userID uuid.UUID) bool {
	return id != nil && *id == userID
}

// getPartyIDs returns the users that the order names: customer, merchant and rider.
func getPartyIDs(order *model.Order) []uuid.UUID {
	return collectIDs(order.UserID, order.MerchantID, order.RiderID)
}

func collectIDs(optionalIDs ...*uuid.UUID) []uuid.UUID {
	return lo.Uniq(lo.FromSlicePtr(lo.Compact(optionalIDs)))
}
