package listing

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"zhenhao/server/internal/input"
	"zhenhao/server/internal/model"
)

// BuildSearchText normalizes each field and joins them with spaces. No term contains a space, so no match spans two fields.
func BuildSearchText(fields ...string) string {
	return strings.Join(lo.Map(fields, func(field string, _ int) string { return input.NormalizeSearchText(field) }), " ")
}

// RefreshSearchText rebuilds the search text of an industry entry, which includes the names of its approved products.
func RefreshSearchText(tx *gorm.DB, id uuid.UUID) error {
	entry, err := LockListing(tx, id)
	if err != nil {
		return err
	}
	var productNames []string
	err = tx.Model(&model.Product{}).Where("listing_id = ? AND status = 'approved' AND taken_down_at IS NULL", id).
		Order("id").Pluck("name", &productNames).Error
	if err != nil {
		return fmt.Errorf("read product names of listing %s: %w", id, err)
	}
	searchText := BuildSearchText(append([]string{entry.Title, entry.Description}, productNames...)...)
	err = tx.Table(table).Where("id = ? AND search_text <> ?", id, searchText).Update("search_text", searchText).Error
	if err != nil {
		return fmt.Errorf("update search text of listing %s: %w", id, err)
	}
	return nil
}
