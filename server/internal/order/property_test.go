package order_test

import (
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/payment"
)

const (
	sequenceCount = 30
	stepCount     = 50
)

// legalTransitions restates the specification, independently of the table under test.
var legalTransitions = map[openapi.OrderStatus][]openapi.OrderStatus{
	"pending":    {"accepted", "cancelled"},
	"accepted":   {"ready", "cancelled"},
	"ready":      {"delivering", "completed", "cancelled"},
	"delivering": {"completed", "cancelled"},
}

// scenario is one order and the payments that were started and collected for it.
type scenario struct {
	*fixture
	order        openapi.Order
	paymentIDs   []uuid.UUID
	collectedFen map[uuid.UUID]int64
}

// actorSelector returns the user who normally runs an operation.
type actorSelector func(s *scenario) *apptest.Client

// operation is something that can happen to an order. number is a random argument.
type operation struct {
	name        string
	weight      int
	selectActor actorSelector
	run         func(s *scenario, actor *apptest.Client, number int)
}

// step is one operation. If actorIndex is within the test's actors, that user runs it instead of the usual one.
type step struct {
	operation  operation
	actorIndex int
	number     int
}

func selectCustomer(s *scenario) *apptest.Client  { return s.customer }
func selectMerchant(s *scenario) *apptest.Client  { return s.merchant }
func selectRider(s *scenario) *apptest.Client     { return s.rider }
func selectModerator(s *scenario) *apptest.Client { return s.moderator }

func selectCarrier(s *scenario) *apptest.Client {
	return lo.Ternary(s.order.Rider == nil, s.merchant, s.rider)
}

func selectArbiter(s *scenario) *apptest.Client {
	return lo.Ternary(lo.FromPtr(s.order.AfterSale).EscalatedAt == nil, s.merchant, s.moderator)
}

func newStatusOperation(status openapi.OrderStatus, weight int, selectActor actorSelector) operation {
	return operation{string(status), weight, selectActor, func(s *scenario, actor *apptest.Client, _ int) {
		s.checkResponse(setStatus(actor, s.order.ID, status))
	}}
}

func newRequestOperation(method, suffix string, body any, weight int, selectActor actorSelector) operation {
	return operation{method + suffix, weight, selectActor, func(s *scenario, actor *apptest.Client, _ int) {
		s.checkResponse(actor.SendJSON(method, buildPath(s.order.ID, suffix), body))
	}}
}

var operations = []operation{
	newStatusOperation("accepted", 12, selectMerchant),
	newStatusOperation("ready", 12, selectMerchant),
	newStatusOperation("delivering", 10, selectCarrier),
	newStatusOperation("completed", 12, selectCarrier),
	newStatusOperation("cancelled", 1, selectMerchant),
	newStatusOperation("cancelled", 1, selectCustomer),
	newStatusOperation("pending", 1, selectMerchant),
	newRequestOperation(http.MethodPost, "/claim", nil, 6, selectRider),
	newRequestOperation(http.MethodDelete, "/claim", nil, 1, selectRider),
	newRequestOperation(http.MethodPost, "/escalation", nil, 1, selectCustomer),
	newRequestOperation(http.MethodDelete, "/escalation", nil, 1, selectModerator),
	newRequestOperation(http.MethodPost, "/after-sale", apptest.JSON{"reason": "汤洒了"}, 12, selectCustomer),
	newRequestOperation(http.MethodPost, "/after-sale/decision", denial, 4, selectArbiter),
	newRequestOperation(http.MethodPost, "/after-sale/escalation", nil, 5, selectCustomer),
	{"approve", 12, selectArbiter, func(s *scenario, actor *apptest.Client, number int) {
		s.checkResponse(decideAfterSale(actor, s.order.ID, apptest.JSON{"decision": "approve", "refundFen": number}))
	}},
	{"succeed payment", 16, selectCustomer, func(s *scenario, _ *apptest.Client, number int) {
		s.finishPayment(payment.PaymentSucceeded, number)
	}},
	{"fail payment", 6, selectCustomer, func(s *scenario, _ *apptest.Client, number int) {
		s.finishPayment(payment.PaymentFailed, number)
	}},
	{"wait", 2, selectCustomer, func(s *scenario, _ *apptest.Client, number int) {
		s.runJobsAfter(time.Duration(number) * 3 * time.Second)
	}},
}

// generateSteps returns the same sequence for the same seed. A quarter of the steps get one of actorCount random actors.
func generateSteps(seed, actorCount int) []step {
	random := rand.New(rand.NewPCG(uint64(seed), 0))
	weighted := lo.FlatMap(operations, func(candidate operation, _ int) []operation {
		return slices.Repeat([]operation{candidate}, candidate.weight)
	})
	return lo.Times(stepCount, func(int) step {
		return step{operation: weighted[random.IntN(len(weighted))], actorIndex: random.IntN(4 * actorCount), number: random.IntN(6000)}
	})
}

func TestRandomActionSequencesKeepTheInvariants(t *testing.T) {
	f := newFixture(t)
	actors := []*apptest.Client{f.merchant, f.customer, f.rider, f.moderator, f.NewUser(model.RoleRider)}
	var outcomes []string

	for seed := range sequenceCount {
		cart := buildLines(f.noodleID, 2+seed%3)
		cart["mode"] = []string{"delivery", "pickup"}[seed%2]
		cart["payMethod"] = []string{"online", "online", "online", "onPickup", "onPickup"}[seed%5]
		s := &scenario{fixture: f, order: apptest.Decode[openapi.Order](f.postOrder(cart)), collectedFen: map[uuid.UUID]int64{}}

		for index, step := range generateSteps(seed, len(actors)) {
			previous := s.order
			step.operation.run(s, lo.NthOr(actors, step.actorIndex, step.operation.selectActor(s)), step.number)
			s.order = getOrder(f.customer, previous.ID)
			s.checkInvariants(previous, []any{"seed %d, step %d: %s", seed, index, step.operation.name})
		}
		f.RunJobs()
		s.order = getOrder(f.customer, s.order.ID)
		s.checkSettlement([]any{"seed %d", seed})

		outcomes = append(outcomes, string(s.order.Status))
		for _, refund := range s.order.Refunds {
			outcomes = append(outcomes, string(refund.Cause))
		}
	}
	assert.Subset(t, outcomes, []string{"completed", "cancelled", "cancellation", "afterSale", "duplicatePayment"}, "the sequences must reach every outcome")
}

// finishPayment starts a payment if the order allows one, then reports the result of any started payment.
func (s *scenario) finishPayment(eventType payment.EventType, number int) {
	if slices.Contains(s.order.Actions, openapi.OrderActionPay) {
		s.paymentIDs = append(s.paymentIDs, s.startPayment(s.order.ID))
	}
	if len(s.paymentIDs) == 0 {
		return
	}
	paymentID := s.paymentIDs[number%len(s.paymentIDs)]
	s.sendCallback(payment.Event{Type: eventType, ID: paymentID, AmountFen: s.order.TotalFen}).RequireSuccess()
	if eventType == payment.PaymentSucceeded {
		s.collectedFen[paymentID] = s.order.TotalFen
	}
}

func (s *scenario) checkResponse(response *apptest.Response) {
	require.Less(s.t, response.Status, http.StatusInternalServerError, string(response.Body))
}

func (s *scenario) checkInvariants(previous openapi.Order, message []any) {
	current := s.order
	if current.Status != previous.Status {
		require.Contains(s.t, legalTransitions[previous.Status], current.Status, message...)
	}
	wasDelivered := current.StatusTimes.Delivering != nil
	if current.Status == openapi.OrderStatusCompleted || wasDelivered {
		require.Equal(s.t, current.Mode == openapi.OrderModeDelivery, wasDelivered, message...)
	}
	if current.PayMethod == openapi.PayMethodOnline && current.StatusTimes.Accepted != nil {
		require.NotEmpty(s.t, s.collectedFen, message...)
	}
	require.Equal(s.t, current.ItemsFen+current.PackagingFen+current.DeliveryFen, current.TotalFen, message...)
	require.Equal(s.t, previous.TotalFen, current.TotalFen, message...)
	require.LessOrEqual(s.t, current.RefundedFen, current.TotalFen, message...)
}

// checkSettlement compares the money that the gateway kept with what the customer owes.
func (s *scenario) checkSettlement(message []any) {
	var keptFen int64
	for paymentID, balanceFen := range s.collectedFen {
		for _, refund := range s.Payments.GetMessages() {
			if refund.PaymentID == paymentID {
				balanceFen -= refund.AmountFen
			}
		}
		require.GreaterOrEqual(s.t, balanceFen, int64(0), message...)
		keptFen += balanceFen
	}
	var owedFen int64
	if len(s.collectedFen) > 0 && s.order.Status != openapi.OrderStatusCancelled {
		owedFen = s.order.TotalFen
		if s.order.AfterSale != nil {
			owedFen -= lo.FromPtr(s.order.AfterSale.RefundFen)
		}
	}
	require.Equal(s.t, owedFen, keptFen, message...)
}
