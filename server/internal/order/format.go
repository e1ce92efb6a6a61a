package order

import (
	"fmt"

	"zhenhao/server/internal/model"
)

func formatOrderLabel(order *model.Order) string {
	return order.StoreName + " #" + formatPickupNumber(order)
}

func formatPickupNumber(order *model.Order) string {
	return fmt.Sprintf("%03d", order.PickupNumber)
}

func formatFen(fen int64) string {
	return fmt.Sprintf("¥%d.%02d", fen/100, fen%100)
}
