package seed

import (
	"context"
	"fmt"
	"slices"

	"github.com/samber/lo"

	"zhenhao/server/internal/address"
	"zhenhao/server/internal/foodstore"
	"zhenhao/server/internal/model"
)

func (s *seeder) seedStores(ctx context.Context) error {
	// The list shows the newest store first, so the samples are created in reverse.
	for index, sample := range slices.Backward(storeSamples) {
		owner := s.merchant
		if sample.ownerNickname != "" {
			var err error
			if owner, err = s.createUser(ctx, sample.ownerNickname, model.RoleMerchant); err != nil {
				return err
			}
		}
		if err := s.createStore(ctx, owner, sample, index); err != nil {
			return fmt.Errorf("create store %q: %w", sample.name, err)
		}
	}
	return s.seedAddresses(ctx)
}

func (s *seeder) createStore(ctx context.Context, owner model.Viewer, sample storeSample, index int) error {
	imageURL, err := s.uploadOptionalPicture(ctx, owner, sample.picture)
	if err != nil {
		return err
	}
	licenseURL, err := s.uploadOptionalPicture(ctx, owner, lo.Ternary(sample.hasLicense, "page-facing-up", ""))
	if err != nil {
		return err
	}
	store, err := s.Services.Stores.CreateStore(ctx, owner, foodstore.StoreInput{
		Name:                 sample.name,
		ImageURL:             imageURL,
		LicenseImageURL:      licenseURL,
		HoursText:            sample.hours,
		Phone:                new(fmt.Sprintf("0572-300%04d", 1101+index)),
		AddressText:          &sample.address,
		Open:                 new(!sample.isClosed),
		SupportsDelivery:     !sample.isPickupOnly,
		SupportsPickup:       !sample.isDeliveryOnly,
		DeliveryFeeFen:       sample.deliveryFeeFen,
		PackagingFeeFen:      sample.packagingFeeFen,
		MinOrderFen:          sample.minOrderFen,
		DeliveryRadiusMeters: new(5000),
		Lat:                  new(s.Town.Lat + 0.002*float64(index%3-1)),
		Lng:                  new(s.Town.Lng + 0.0015*float64(index-3)),
	})
	if err != nil {
		return err
	}
	for _, dish := range sample.dishes {
		dishImageURL, err := s.uploadOptionalPicture(ctx, owner, dish.picture)
		if err != nil {
			return err
		}
		_, err = s.Services.Stores.CreateItem(ctx, owner, store.ID, foodstore.ItemInput{
			Name:        dish.name,
			Description: &dish.description,
			PriceFen:    dish.priceFen,
			IsSetMeal:   dish.isSetMeal,
			ImageURL:    dishImageURL,
			Available:   new(!dish.isSoldOut),
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// uploadOptionalPicture returns nil for an empty name.
func (s *seeder) uploadOptionalPicture(ctx context.Context, owner model.Viewer, name string) (*string, error) {
	if name == "" {
		return nil, nil
	}
	url, err := s.uploadPicture(ctx, owner.ID, name)
	return &url, err
}

func (s *seeder) seedAddresses(ctx context.Context) error {
	samples := []address.Input{
		{ContactName: "阿强", Phone: "13800000001", Detail: "童装城 B 区 2 楼裁剪车间", Lat: new(s.Town.Lat - 0.006), Lng: new(s.Town.Lng + 0.004)},
		{ContactName: "阿强", Phone: "13800000001", Detail: "珍贝路 88 号 3 楼", Lat: new(s.Town.Lat + 0.004), Lng: new(s.Town.Lng + 0.003)},
	}
	for _, sample := range samples {
		if _, err := s.Services.Addresses.CreateAddress(ctx, s.resident, sample); err != nil {
			return fmt.Errorf("create address %q: %w", sample.Detail, err)
		}
	}
	return nil
}
