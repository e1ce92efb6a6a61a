package app

import (
	"context"
	"errors"
	"time"

	"github.com/samber/lo"

	"zhenhao/server/internal/account"
	"zhenhao/server/internal/address"
	"zhenhao/server/internal/assistant"
	"zhenhao/server/internal/courier"
	"zhenhao/server/internal/foodstore"
	"zhenhao/server/internal/httpapi"
	"zhenhao/server/internal/idempotency"
	"zhenhao/server/internal/jobs"
	"zhenhao/server/internal/listing"
	"zhenhao/server/internal/media"
	"zhenhao/server/internal/moderation"
	"zhenhao/server/internal/news"
	"zhenhao/server/internal/notification"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/order"
	"zhenhao/server/internal/product"
	"zhenhao/server/internal/quota"
	"zhenhao/server/internal/session"
	"zhenhao/server/internal/terms"
)

func (a *App) buildServices(config Config, dependencies Dependencies) *httpapi.Server {
	return &httpapi.Server{
		Accounts:      account.NewService(a.Core, config.Account, a.Sessions, dependencies.SMS),
		Addresses:     address.NewService(a.Core, config.Address),
		Assistant:     assistant.NewService(a.Core, config.Assistant, dependencies.ChatModel, dependencies.Transcriber),
		Couriers:      courier.NewService(a.Core, config.Courier),
		Listings:      listing.NewService(a.Core, config.Listing),
		Media:         media.NewService(a.Core, config.Media, dependencies.Bucket),
		Moderation:    moderation.NewService(a.Core, config.Moderation, dependencies.Mailer),
		News:          news.NewService(a.Core, config.News),
		Notifications: notification.NewService(a.Core, dependencies.Push),
		Orders:        order.NewService(a.Core, config.Order, dependencies.Payment, dependencies.SMS),
		Products:      product.NewService(a.Core, config.Product),
		Stores:        foodstore.NewService(a.Core, config.Store),
		PublicConfig:  buildPublicConfig(config, dependencies),
		PingDatabase:  a.pool.PingContext,
	}
}

func buildPublicConfig(config Config, dependencies Dependencies) openapi.AppConfig {
	town := config.Town
	return openapi.AppConfig{
		TermsVersion: terms.CurrentVersion,
		Town:         openapi.TownConfig{Name: town.Name, Lat: town.Lat, Lng: town.Lng, Areas: town.Areas, TimeZone: town.TimeZone.String()},
		Map:          openapi.MapConfig{StyleURL: lo.EmptyableToPtr(config.MapStyleURL), Datum: config.MapDatum},
		Operator: openapi.OperatorConfig{
			Name: config.OperatorName, Contact: config.OperatorContact, IcpNumber: lo.EmptyableToPtr(config.ICPNumber),
		},
		Features: openapi.FeatureConfig{
			OnlinePayment: dependencies.Payment != nil,
			Assistant:     dependencies.ChatModel != nil,
			Transcription: dependencies.ChatModel != nil && dependencies.Transcriber != nil,
			Push:          dependencies.Push != nil,
		},
	}
}

func (a *App) buildJobRegistry() *jobs.Registry {
	registry := jobs.NewRegistry()
	a.Services.Accounts.RegisterJobs(registry)
	a.Services.Listings.RegisterJobs(registry)
	a.Services.Media.RegisterJobs(registry)
	a.Services.Moderation.RegisterJobs(registry)
	a.Services.Notifications.RegisterJobs(registry)
	a.Services.Orders.RegisterJobs(registry)
	registry.Repeat("app.delete_expired_rows", time.Hour, func(ctx context.Context) error {
		db, now := a.DB.WithContext(ctx), a.Clock.Now()
		return errors.Join(session.DeleteExpired(db, now), idempotency.DeleteExpired(db, now), quota.DeleteExpired(db, now))
	})
	return registry
}
