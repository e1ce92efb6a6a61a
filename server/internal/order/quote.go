package order

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/geo"
	"zhenhao/server/internal/model"
)

const (
	maxTotalFen = 100_000_000_000
	// distanceStepMeters keeps the distance, which every rider sees, from locating the address.
	distanceStepMeters = 100
)

// Quote is a cart at the store's current prices.
type Quote struct {
	model.OrderFees
	Store            model.Store
	Items            []model.OrderItem
	UnavailableItems []UnavailableItem
	// Blockers lists why the cart cannot be ordered, most important first.
	Blockers []Blocker

	address *model.Address
}

// UnavailableItem is a sold-out item, or a deleted one if Name is nil.
type UnavailableItem struct {
	ItemID uuid.UUID
	Name   *string
}

// QuoteCart prices the cart without placing an order.
func (s *Service) QuoteCart(ctx context.Context, viewer model.Viewer, cart Cart) (Quote, error) {
	cart, err := cleanCart(cart)
	if err != nil {
		return Quote{}, err
	}
	return s.buildQuote(s.DB.WithContext(ctx), viewer, cart)
}

func (s *Service) buildQuote(db *gorm.DB, viewer model.Viewer, cart Cart) (Quote, error) {
	var quote Quote
	if err := db.Scopes(model.ScopePublicStores(viewer)).Take(&quote.Store, "stores.id = ?", cart.StoreID).Error; err != nil {
		return Quote{}, database.ReplaceNotFound(err, errStoreNotFound)
	}
	if cart.Mode == model.ModeDelivery && cart.AddressID != nil {
		if err := db.Take(&quote.address, "id = ? AND user_id = ?", *cart.AddressID, viewer.ID).Error; err != nil {
			return Quote{}, database.ReplaceNotFound(err, errForeignAddress)
		}
	}
	if err := quote.loadItems(db, cart.Lines); err != nil {
		return Quote{}, err
	}
	quote.OrderFees = calculateFees(quote.Store, quote.Items, cart.Mode)
	if quote.TotalFen > maxTotalFen {
		return Quote{}, errTotalTooLarge
	}
	quote.Blockers = s.listBlockers(quote, cart)
	return quote, nil
}

func (q *Quote) loadItems(db *gorm.DB, lines []Line) error {
	itemIDs := lo.Map(lines, func(line Line, _ int) uuid.UUID { return line.ItemID })
	var rows []model.MenuItem
	if err := db.Find(&rows, "id IN ?", itemIDs).Error; err != nil {
		return fmt.Errorf("find menu items: %w", err)
	}
	menuItems := lo.KeyBy(rows, func(item model.MenuItem) uuid.UUID { return item.ID })
	for _, line := range lines {
		item, exists := menuItems[line.ItemID]
		switch {
		case !exists:
			q.UnavailableItems = append(q.UnavailableItems, UnavailableItem{ItemID: line.ItemID})
		case item.StoreID != q.Store.ID:
			return errForeignItem
		case !item.Available:
			q.UnavailableItems = append(q.UnavailableItems, UnavailableItem{ItemID: item.ID, Name: &item.Name})
		default:
			q.Items = append(q.Items, model.OrderItem{ItemID: item.ID, Name: item.Name, PriceFen: item.PriceFen, Quantity: line.Quantity})
		}
	}
	return nil
}

// calculateFees charges packaging once per order in both modes, and delivery only for delivery.
func calculateFees(store model.Store, items []model.OrderItem, mode model.OrderMode) model.OrderFees {
	fees := model.OrderFees{PackagingFen: store.PackagingFeeFen}
	for _, item := range items {
		fees.ItemsFen += item.PriceFen * int64(item.Quantity)
	}
	if mode == model.ModeDelivery {
		fees.DeliveryFen = store.DeliveryFeeFen
	}
	fees.TotalFen = fees.ItemsFen + fees.PackagingFen + fees.DeliveryFen
	return fees
}

// measureDistance returns the meters from the store to the address; ok is false if either has no pin.
func (q *Quote) measureDistance() (meters float64, ok bool) {
	if q.address == nil || q.address.Lat == nil || q.Store.Lat == nil {
		return 0, false
	}
	return geo.MeasureDistanceMeters(geo.Point{Lat: *q.Store.Lat, Lng: *q.Store.Lng}, geo.Point{Lat: *q.address.Lat, Lng: *q.address.Lng}), true
}

func (q *Quote) getRoundedDistance() *int {
	meters, ok := q.measureDistance()
	if !ok {
		return nil
	}
	return new(int(math.Round(meters/distanceStepMeters)) * distanceStepMeters)
}
