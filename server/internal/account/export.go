package account

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"zhenhao/server/internal/model"
)

// exportQueries selects each section of the export. Every query names its columns,
// so that a new column cannot disclose another person's data unnoticed.
var exportQueries = map[string]string{
	"account": `SELECT id, phone, nickname, avatar_url, roles, terms_version, terms_accepted_at, ai_consent_at,
		ai_consent_provider, suspended_at, suspension_reason, created_at FROM users WHERE id = @user`,
	"sessions":       `SELECT created_at, expires_at FROM sessions WHERE user_id = @user`,
	"profileChanges": `SELECT nickname, avatar_url, status, reject_reason, created_at FROM profile_changes WHERE owner_id = @user`,
	"blocks":         `SELECT blocked_id, created_at FROM blocks WHERE blocker_id = @user`,
	"images":         `SELECT '` + model.MediaURLPrefix + `' || id AS url, width, height, created_at FROM media WHERE owner_id = @user`,
	"listings": `SELECT id, category, title, description, contact_phone, price_fen, price_max_fen, price_unit, property_deal,
		area_name, lat, lng, image_urls, status, reject_reason, created_at FROM listings WHERE owner_id = @user`,
	"favorites": `SELECT listing_id, created_at FROM favorites WHERE user_id = @user`,
	"products": `SELECT id, listing_id, name, description, price_min_fen, price_max_fen, image_urls, status, reject_reason,
		created_at FROM products WHERE owner_id = @user`,
	"newsPosts": `SELECT id, text, image_urls, status, reject_reason, created_at FROM news_posts WHERE owner_id = @user`,
	"comments":  `SELECT id, post_id, text, status, reject_reason, created_at FROM comments WHERE owner_id = @user`,
	"likes":     `SELECT post_id, created_at FROM likes WHERE user_id = @user`,
	"reports":   `SELECT target_type, target_id, reason, state, outcome, created_at FROM reports WHERE reporter_id = @user`,
	"addresses": `SELECT contact_name, phone, detail, lat, lng, created_at FROM addresses WHERE user_id = @user`,
	"stores": `SELECT id, name, image_url, license_image_url, hours_text, phone, address_text, lat, lng, delivery_fee_fen,
		packaging_fee_fen, min_order_fen, created_at FROM stores WHERE owner_id = @user`,
	"menuItems": `SELECT name, description, price_fen, is_set_meal, image_url, available, created_at FROM menu_items
		WHERE store_id IN (SELECT id FROM stores WHERE owner_id = @user)`,
	"orders": `SELECT id, store_name, items, mode, recipient, note, items_fen, packaging_fen, delivery_fen, total_fen,
		refunded_fen, pay_method, pay_state, status, created_at, finished_at FROM orders WHERE user_id = @user`,
	"payments": `SELECT order_id, amount_fen, state, created_at, paid_at FROM payments
		WHERE order_id IN (SELECT id FROM orders WHERE user_id = @user)`,
	"refunds": `SELECT order_id, amount_fen, state, created_at, completed_at FROM refunds
		WHERE order_id IN (SELECT id FROM orders WHERE user_id = @user)`,
	"afterSales": `SELECT order_id, reason, image_urls, state, refund_fen, created_at FROM after_sales
		WHERE order_id IN (SELECT id FROM orders WHERE user_id = @user)`,
	"storeOrders":   `SELECT id, items, mode, total_fen, refunded_fen, status, created_at FROM orders WHERE merchant_id = @user`,
	"deliveries":    `SELECT id, store_name, delivery_fen, status, created_at, finished_at FROM orders WHERE rider_id = @user`,
	"notifications": `SELECT title, body, read_at, created_at FROM notifications WHERE user_id = @user`,
	"aiMessages":    `SELECT id, role, text, created_at FROM ai_messages WHERE user_id = @user`,
}

// Export is everything stored about one user, as rows by section name.
type Export struct {
	ExportedAt time.Time
	Sections   map[string][]map[string]any
}

// ExportData reads every section from one database snapshot.
func (s *Service) ExportData(ctx context.Context, userID uuid.UUID) (Export, error) {
	export := Export{ExportedAt: s.Clock.Now(), Sections: map[string][]map[string]any{}}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for name, query := range exportQueries {
			rows, err := readExportRows(tx, query, userID)
			if err != nil {
				return fmt.Errorf("export section %s: %w", name, err)
			}
			export.Sections[name] = rows
		}
		return nil
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return export, err
}

// readExportRows returns the rows of query, oldest first, with the API's camel-case names.
func readExportRows(tx *gorm.DB, query string, userID uuid.UUID) ([]map[string]any, error) {
	var rows model.JSON[[]map[string]any]
	err := tx.Raw(`SELECT jsonb_agg(exported ORDER BY created_at) FROM (`+query+`) exported`, sql.Named("user", userID)).Row().Scan(&rows)
	return lo.Map(rows.Data, func(row map[string]any, _ int) map[string]any {
		return lo.MapKeys(row, func(_ any, column string) string { return lo.CamelCase(column) })
	}), err
}
