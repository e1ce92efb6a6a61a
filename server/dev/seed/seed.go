// Package seed fills an empty development database with a sample town.
package seed

import (
	"context"
	"fmt"

	"zhenhao/server/internal/app"
	"zhenhao/server/internal/model"
)

// seeder carries the accounts that the per-area steps share.
type seeder struct {
	*app.App

	// The test logins.
	resident       model.Viewer
	productManager model.Viewer
	merchant       model.Viewer
	rider          model.Viewer
	moderator      model.Viewer

	createdUserCount int
}

// SeedIfEmpty seeds the database unless it has users.
func SeedIfEmpty(ctx context.Context, instance *app.App) error {
	var userCount int64
	if err := instance.DB.WithContext(ctx).Model(&model.User{}).Count(&userCount).Error; err != nil || userCount > 0 {
		return err
	}
	s := &seeder{App: instance}
	steps := []func(context.Context) error{
		s.seedTestLogins, s.seedProfiles, s.seedListings, s.seedProducts, s.seedNews,
		s.seedStores, s.seedOrders, s.seedCourierPoints, s.seedModeration,
	}
	for _, step := range steps {
		if err := step(ctx); err != nil {
			return fmt.Errorf("seed the database (drop it before the next start): %w", err)
		}
	}
	return nil
}
