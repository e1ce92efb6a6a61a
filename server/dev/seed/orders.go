package seed

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"zhenhao/server/internal/address"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/order"
)

// orderSample is an order at the test merchant's store, paid at handover.
type orderSample struct {
	// customerNickname is empty for the resident test login.
	customerNickname string
	isDelivery       bool
	// address is the new address of a customer other than the resident.
	address string
	// quantities has one entry for each of the store's first available dishes.
	quantities      []int
	note            string
	status          model.OrderStatus
	hasRider        bool
	afterSaleReason string
	isDisputed      bool
}

var orderSamples = []orderSample{
	{isDelivery: true, quantities: []int{1, 0, 1}, status: model.OrderCompleted, hasRider: true},
	{quantities: []int{0, 2}, status: model.OrderCancelled},
	{
		customerNickname: "缝纫小周", isDelivery: true, address: "富民路 45 号 4 楼车间", quantities: []int{2, 1}, status: model.OrderCompleted,
		hasRider: true, afterSaleReason: "点了两份套餐，只收到一份。", isDisputed: true,
	},
	{customerNickname: "辅料老陈", quantities: []int{0, 2, 1}, status: model.OrderCompleted, afterSaleReason: "面汤洒了一半，袋子里全是汤。"},
	{isDelivery: true, quantities: []int{0, 1, 1}, status: model.OrderDelivering, hasRider: true},
	{customerNickname: "熨烫小杨", quantities: []int{1}, status: model.OrderReady},
	{customerNickname: "版房刘姐", isDelivery: true, address: "棉布城 3 区 18 号", quantities: []int{3, 0, 2}, note: "不要香菜，多给两双筷子", status: model.OrderAccepted},
	{customerNickname: "绣花阿芳", isDelivery: true, address: "童装城 A 区 206", quantities: []int{0, 2}, note: "少辣", status: model.OrderPending},
}

func (s *seeder) seedOrders(ctx context.Context) error {
	var dishes []model.MenuItem
	err := s.DB.WithContext(ctx).
		Where("available AND store_id = (SELECT id FROM stores WHERE owner_id = ?)", s.merchant.ID).Order("id").Find(&dishes).Error
	if err != nil {
		return fmt.Errorf("find the test merchant's menu: %w", err)
	}
	for index, sample := range orderSamples {
		if err := s.createOrder(ctx, sample, dishes, index); err != nil {
			return fmt.Errorf("create order sample %d: %w", index, err)
		}
	}
	return nil
}

func (s *seeder) createOrder(ctx context.Context, sample orderSample, dishes []model.MenuItem, index int) (err error) {
	customer := s.resident
	if sample.customerNickname != "" {
		if customer, err = s.createUser(ctx, sample.customerNickname); err != nil {
			return err
		}
	}
	cart := order.Cart{StoreID: dishes[0].StoreID, Mode: model.ModePickup, PayMethod: model.PayOnPickup, Note: &sample.note}
	for dishIndex, quantity := range sample.quantities {
		if quantity > 0 {
			cart.Lines = append(cart.Lines, order.Line{ItemID: dishes[dishIndex].ID, Quantity: quantity})
		}
	}
	if sample.isDelivery {
		addressID, err := s.findOrCreateAddress(ctx, customer, sample, index)
		if err != nil {
			return err
		}
		cart.Mode, cart.AddressID = model.ModeDelivery, &addressID
	}
	placed, err := s.Services.Orders.PlaceOrder(ctx, customer, cart)
	if err != nil {
		return err
	}
	if err := s.advanceOrder(ctx, placed.ID, sample); err != nil || sample.afterSaleReason == "" {
		return err
	}
	return s.createAfterSale(ctx, customer, placed.ID, sample)
}

func (s *seeder) findOrCreateAddress(ctx context.Context, customer model.Viewer, sample orderSample, index int) (uuid.UUID, error) {
	if sample.address == "" {
		var existing model.Address
		err := s.DB.WithContext(ctx).Last(&existing, "user_id = ?", customer.ID).Error
		return existing.ID, err
	}
	created, err := s.Services.Addresses.CreateAddress(ctx, customer, address.Input{
		ContactName: sample.customerNickname,
		Phone:       fmt.Sprintf("1370000%04d", index),
		Detail:      sample.address,
		Lat:         new(s.Town.Lat + 0.002*float64(index)),
		Lng:         new(s.Town.Lng - 0.003),
	})
	return created.ID, err
}

func (s *seeder) advanceOrder(ctx context.Context, orderID uuid.UUID, sample orderSample) error {
	orders := s.Services.Orders
	if sample.status == model.OrderCancelled {
		_, err := orders.UpdateStatus(ctx, s.merchant, orderID, sample.status, new("雪菜用完了，抱歉"))
		return err
	}
	statuses := []model.OrderStatus{model.OrderAccepted, model.OrderReady, model.OrderDelivering, model.OrderCompleted}
	if !sample.isDelivery {
		statuses = []model.OrderStatus{model.OrderAccepted, model.OrderReady, model.OrderCompleted}
	}
	actor := s.merchant
	for _, status := range statuses[:slices.Index(statuses, sample.status)+1] {
		if status == model.OrderDelivering && sample.hasRider {
			actor = s.rider
			if _, err := orders.ClaimOrder(ctx, actor, orderID); err != nil {
				return err
			}
		}
		if _, err := orders.UpdateStatus(ctx, actor, orderID, status, nil); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) createAfterSale(ctx context.Context, customer model.Viewer, orderID uuid.UUID, sample orderSample) error {
	orders := s.Services.Orders
	photoURLs, err := s.uploadPictures(ctx, customer.ID, "steaming-bowl")
	if err != nil {
		return err
	}
	if _, err := orders.RequestAfterSale(ctx, customer, orderID, sample.afterSaleReason, photoURLs); err != nil || !sample.isDisputed {
		return err
	}
	if _, err := orders.DecideAfterSale(ctx, s.merchant, orderID, order.Decision{Reason: new("出餐时核对过，是两份。")}); err != nil {
		return err
	}
	_, err = orders.EscalateAfterSale(ctx, customer, orderID)
	return err
}
