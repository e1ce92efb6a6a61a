package order

import (
	"slices"
	"time"

	"zhenhao/server/internal/model"
)

// Action is something that a party can do to an order.
type Action string

// Actions, grouped by party.
const (
	ActionPay               Action = "pay"
	ActionCancel            Action = "cancel"
	ActionEscalate          Action = "escalate"
	ActionRequestAfterSale  Action = "requestAfterSale"
	ActionEscalateAfterSale Action = "escalateAfterSale"

	ActionAccept          Action = "accept"
	ActionReject          Action = "reject"
	ActionMarkReady       Action = "markReady"
	ActionSelfDeliver     Action = "selfDeliver"
	ActionComplete        Action = "complete"
	ActionCancelAsStore   Action = "cancelAsStore"
	ActionUnassignRider   Action = "unassignRider"
	ActionDecideAfterSale Action = "decideAfterSale"

	ActionClaim   Action = "claim"
	ActionRelease Action = "release"
	ActionPickUp  Action = "pickUp"
	ActionDeliver Action = "deliver"

	ActionCancelAsModerator  Action = "cancelAsModerator"
	ActionDismissEscalation  Action = "dismissEscalation"
	ActionArbitrateAfterSale Action = "arbitrateAfterSale"
	ActionResolveRefund      Action = "resolveRefund"
)

// condition reports whether the order's state allows an action at the given time.
type condition func(order *model.Order, now time.Time) bool

// rule says which party may take an action, and when. target is empty if the status does not change.
type rule struct {
	action    Action
	party     party
	target    model.OrderStatus
	isAllowed condition
}

// rules is the transition table. It authorizes every request and yields the actions in every response.
var rules = []rule{
	{ActionCancel, partyCustomer, model.OrderCancelled, whenStatus(model.OrderPending)},
	{ActionAccept, partyStore, model.OrderAccepted, whenStatus(model.OrderPending)},
	{ActionReject, partyStore, model.OrderCancelled, whenStatus(model.OrderPending)},
	{ActionMarkReady, partyStore, model.OrderReady, whenStatus(model.OrderAccepted)},
	{ActionPickUp, partyAssignedRider, model.OrderDelivering, whenStatus(model.OrderReady)},
	{ActionDeliver, partyAssignedRider, model.OrderCompleted, whenStatus(model.OrderDelivering)},
	{ActionSelfDeliver, partyStore, model.OrderDelivering, when(isReadyWithoutRider)},
	{ActionComplete, partyStore, model.OrderCompleted, when(isHandedOverByStore)},
	{ActionCancelAsStore, partyStore, model.OrderCancelled, when(isInProgress)},
	{ActionCancelAsModerator, partyModerator, model.OrderCancelled, when(isEscalated)},

	{ActionPay, partyCustomer, "", when(isAwaitingPayment)},
	{ActionClaim, partyCandidateRider, "", when(isClaimable)},
	{ActionRelease, partyAssignedRider, "", when(hasRiderBeforePickup)},
	{ActionUnassignRider, partyStore, "", when(hasRiderBeforePickup)},
	{ActionEscalate, partyCustomer, "", isOverdue},
	{ActionDismissEscalation, partyModerator, "", when(isEscalated)},
	{ActionRequestAfterSale, partyCustomer, "", isAfterSaleRequestable},
	{ActionDecideAfterSale, partyStore, "", whenAfterSale(model.AfterSaleOpen)},
	{ActionEscalateAfterSale, partyCustomer, "", isAfterSaleEscalatable},
	{ActionArbitrateAfterSale, partyModerator, "", whenAfterSale(model.AfterSaleEscalated)},
	{ActionResolveRefund, partyModerator, "", when(hasFailingRefund)},
}

// listActions returns what the parties may do to the order now.
func listActions(order *model.Order, parties partySet, now time.Time) []Action {
	actions := []Action{}
	for _, rule := range rules {
		if parties.has(rule.party) && rule.isAllowed(order, now) {
			actions = append(actions, rule.action)
		}
	}
	return actions
}

// selectAction returns the first of the candidates that the parties may take now. The error is
// 404 for no party, 403 if no candidate belongs to the parties, and 409 if the state forbids it.
func selectAction(order *model.Order, parties partySet, now time.Time, candidates []Action) (Action, error) {
	if len(parties) == 0 {
		return "", errOrderNotFound
	}
	err := error(errActionForbidden)
	for _, rule := range rules {
		if !parties.has(rule.party) || !slices.Contains(candidates, rule.action) {
			continue
		}
		if rule.isAllowed(order, now) {
			return rule.action, nil
		}
		err = newConflictError(rule.action, order)
	}
	return "", err
}

// listActionsWithTarget returns the actions that move an order to the target status.
func listActionsWithTarget(target model.OrderStatus) []Action {
	var actions []Action
	for _, rule := range rules {
		if rule.target == target {
			actions = append(actions, rule.action)
		}
	}
	return actions
}

func when(predicate func(*model.Order) bool) condition {
	return func(order *model.Order, _ time.Time) bool { return predicate(order) }
}

func whenStatus(status model.OrderStatus) condition {
	return func(order *model.Order, _ time.Time) bool { return order.Status == status }
}

func whenAfterSale(state model.AfterSaleState) condition {
	return func(order *model.Order, _ time.Time) bool {
		return order.AfterSale != nil && order.AfterSale.State == state
	}
}
