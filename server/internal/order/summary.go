package order

import (
	"context"
	"database/sql"
	"fmt"

	"zhenhao/server/internal/model"
)

// CashTotal is what one rider collected at handover for one store. Name is the other party's.
type CashTotal struct {
	Name       string
	OrderCount int
	AmountFen  int64
}

// MerchantSummary is a store's waiting work and its totals for today.
type MerchantSummary struct {
	PendingCount       int
	OpenAfterSaleCount int
	CompletedCount     int
	CancelledCount     int
	SalesFen           int64
	OnlineFen          int64
	StoreCashFen       int64
	RefundFen          int64
	RiderCash          []CashTotal `gorm:"-"`
}

// RiderSummary is a rider's totals for today.
type RiderSummary struct {
	CompletedCount int
	DeliveryFen    int64
	StoreCash      []CashTotal `gorm:"-"`
}

const merchantTotalsQuery = `
	SELECT
		(SELECT count(*) FROM orders
			WHERE merchant_id = @user AND finished_at IS NULL AND status = 'pending' AND received_at IS NOT NULL
		) AS pending_count,
		(SELECT count(*) FROM after_sales JOIN orders ON orders.id = order_id
			WHERE merchant_id = @user AND state = 'open'
		) AS open_after_sale_count,
		(SELECT coalesce(sum(refund_fen), 0) FROM after_sales JOIN orders ON orders.id = order_id
			WHERE merchant_id = @user AND state = 'approved' AND decided_at >= @since
		) AS refund_fen,
		count(*) FILTER (WHERE status = 'completed') AS completed_count,
		count(*) FILTER (WHERE status = 'cancelled') AS cancelled_count,
		coalesce(sum(total_fen) FILTER (WHERE status = 'completed'), 0) AS sales_fen,
		coalesce(sum(total_fen) FILTER (WHERE status = 'completed' AND pay_method = 'online'), 0) AS online_fen,
		coalesce(sum(total_fen) FILTER (WHERE collector = 'store'), 0) AS store_cash_fen
	FROM orders
	WHERE merchant_id = @user AND finished_at >= @since AND received_at IS NOT NULL`

const cashPerRiderQuery = `
	SELECT coalesce(users.nickname, '') AS name, count(*) AS order_count, sum(total_fen) AS amount_fen
	FROM orders LEFT JOIN users ON users.id = rider_id
	WHERE merchant_id = @user AND finished_at >= @since AND collector = 'rider'
	GROUP BY users.id
	ORDER BY amount_fen DESC, users.id`

const riderTotalsQuery = `
	SELECT count(*) AS completed_count, coalesce(sum(delivery_fen), 0) AS delivery_fen
	FROM orders
	WHERE rider_id = @user AND finished_at >= @since AND status = 'completed'`

const cashPerStoreQuery = `
	SELECT max(store_name) AS name, count(*) AS order_count, sum(total_fen) AS amount_fen
	FROM orders
	WHERE rider_id = @user AND finished_at >= @since AND collector = 'rider'
	GROUP BY store_id
	ORDER BY amount_fen DESC, store_id`

// GetMerchantSummary returns the summary of the viewer's store.
func (s *Service) GetMerchantSummary(ctx context.Context, viewer model.Viewer) (MerchantSummary, error) {
	var summary MerchantSummary
	if err := s.queryToday(ctx, viewer, merchantTotalsQuery, &summary); err != nil {
		return summary, err
	}
	err := s.queryToday(ctx, viewer, cashPerRiderQuery, &summary.RiderCash)
	return summary, err
}

// GetRiderSummary returns the summary of the viewer's deliveries.
func (s *Service) GetRiderSummary(ctx context.Context, viewer model.Viewer) (RiderSummary, error) {
	var summary RiderSummary
	if err := s.queryToday(ctx, viewer, riderTotalsQuery, &summary); err != nil {
		return summary, err
	}
	err := s.queryToday(ctx, viewer, cashPerStoreQuery, &summary.StoreCash)
	return summary, err
}

// queryToday runs query with @user as the viewer and @since as the last midnight in the town.
func (s *Service) queryToday(ctx context.Context, viewer model.Viewer, query string, destination any) error {
	midnight := s.Town.GetStartOfDay(s.Clock.Now())
	err := s.DB.WithContext(ctx).Raw(query, sql.Named("user", viewer.ID), sql.Named("since", midnight)).Scan(destination).Error
	if err != nil {
		return fmt.Errorf("query today's totals of user %s: %w", viewer.ID, err)
	}
	return nil
}
