package order

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
)

// maxQueueLength bounds the work queues, which are returned whole so that no waiting order is on a later page.
const maxQueueLength = 300

// Filter selects one list of a console.
type Filter string

// The merchant's filters are open, openAfterSale and finished; the rider's are available, assigned and finished.
const (
	FilterOpen          Filter = "open"
	FilterOpenAfterSale Filter = "openAfterSale"
	FilterAvailable     Filter = "available"
	FilterAssigned      Filter = "assigned"
	FilterFinished      Filter = "finished"
)

// ListCustomerOrders returns the viewer's own orders, newest first.
func (s *Service) ListCustomerOrders(ctx context.Context, viewer model.Viewer, cursor *string) (database.Page[View], error) {
	page, err := database.FindPage(s.selectOrders(ctx).Where("user_id = ?", viewer.ID),
		database.Order{TimeColumn: "orders.created_at", IDColumn: "orders.id"}, cursor,
		func(order model.Order) database.Cursor { return database.Cursor{Time: order.CreatedAt, ID: order.ID} })
	if err != nil {
		return database.Page[View]{}, err
	}
	return s.buildPage(ctx, viewer, page)
}

// ListMerchantOrders returns orders that have reached the viewer's store.
func (s *Service) ListMerchantOrders(ctx context.Context, viewer model.Viewer, filter Filter, cursor *string) (database.Page[View], error) {
	query := s.selectOrders(ctx).Where("merchant_id = ? AND received_at IS NOT NULL", viewer.ID)
	switch filter {
	case FilterOpen:
		return s.findQueue(ctx, viewer, query.Where("finished_at IS NULL"))
	case FilterOpenAfterSale:
		return s.findQueue(ctx, viewer, query.Where("orders.id IN (SELECT order_id FROM after_sales WHERE state = 'open')"))
	default:
		return s.findFinished(ctx, viewer, query, cursor)
	}
}

// ListRiderOrders returns orders that the viewer can claim or has claimed.
func (s *Service) ListRiderOrders(ctx context.Context, viewer model.Viewer, filter Filter, cursor *string) (database.Page[View], error) {
	query := s.selectOrders(ctx)
	switch filter {
	case FilterAvailable:
		return s.findQueue(ctx, viewer, query.Where("mode = 'delivery' AND rider_id IS NULL AND status IN ('accepted', 'ready')"))
	case FilterAssigned:
		return s.findQueue(ctx, viewer, query.Where("rider_id = ? AND finished_at IS NULL", viewer.ID))
	default:
		return s.findFinished(ctx, viewer, query.Where("rider_id = ?", viewer.ID), cursor)
	}
}

// ListCases returns the orders that await a moderator.
func (s *Service) ListCases(ctx context.Context, viewer model.Viewer) (database.Page[View], error) {
	return s.findQueue(ctx, viewer, s.selectOrders(ctx).Where(`orders.id IN (
		SELECT id FROM orders WHERE escalated_at IS NOT NULL
		UNION SELECT order_id FROM after_sales WHERE state = 'escalated'
		UNION SELECT order_id FROM refunds WHERE state = 'pending' AND failing)`))
}

func (s *Service) selectOrders(ctx context.Context) *gorm.DB {
	return s.DB.WithContext(ctx).Model(&model.Order{}).Joins("AfterSale").Scopes(preloadRefunds)
}

func (s *Service) findQueue(ctx context.Context, viewer model.Viewer, query *gorm.DB) (database.Page[View], error) {
	var orders []model.Order
	if err := query.Order("received_at, orders.id").Clauses(database.ConstantLimit(maxQueueLength)).Find(&orders).Error; err != nil {
		return database.Page[View]{}, fmt.Errorf("find order queue: %w", err)
	}
	return s.buildPage(ctx, viewer, database.Page[model.Order]{Items: orders})
}

func (s *Service) findFinished(ctx context.Context, viewer model.Viewer, query *gorm.DB, cursor *string) (database.Page[View], error) {
	page, err := database.FindPage(query.Where("finished_at IS NOT NULL"),
		database.Order{TimeColumn: "finished_at", IDColumn: "orders.id"}, cursor,
		func(order model.Order) database.Cursor { return database.Cursor{Time: *order.FinishedAt, ID: order.ID} })
	if err != nil {
		return database.Page[View]{}, err
	}
	return s.buildPage(ctx, viewer, page)
}

func (s *Service) buildPage(ctx context.Context, viewer model.Viewer, page database.Page[model.Order]) (database.Page[View], error) {
	views, err := s.buildViews(ctx, viewer, page.Items)
	return database.Page[View]{Items: views, NextCursor: page.NextCursor}, err
}
